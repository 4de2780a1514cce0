import { CLAIM_REASONS } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { AttachmentIdsSchema, MessageSchema } from '../../fields';
import { AttachmentSchema } from '../files/schemas';
import { PaymentModeSchema } from '../orders/checkout-schemas';
import { ClaimSummarySchema } from '../orders/sub-order-schemas';

export const ClaimInputSchema = z
  .object({ reason: z.enum(CLAIM_REASONS), description: MessageSchema, photoIds: AttachmentIdsSchema })
  .openapi('ClaimInput');

export const ClaimSchema = z
  .object({
    ...ClaimSummarySchema.shape,
    orderId: z.uuid(),
    subOrderId: z.uuid(),
    orderReference: z.string(),
    buyerName: z.string(),
    sellerName: z.string(),
    paymentMode: PaymentModeSchema,
    photos: z.array(AttachmentSchema),
  })
  .openapi('Claim');

export type ClaimInput = z.infer<typeof ClaimInputSchema>;
export type Claim = z.infer<typeof ClaimSchema>;
