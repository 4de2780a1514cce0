import { SHIPPING_ZONES } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';

export const ShippingRuleSchema = z.object({
  zone: z.enum(SHIPPING_ZONES),
  originPincode: z.string(),
  baseDays: z.int(),
  feePaise: z.int(),
  freeAbovePaise: z.int().nullable(),
});
