import { z } from '@hono/zod-openapi';
import { IdSchema, InstantSchema, UnitSchema } from '../../fields';
import { PincodeQuerySchema, ProductSummarySchema } from '../catalog/schemas';

export const ReorderQuerySchema = PincodeQuerySchema.extend({
  orderId: IdSchema.optional().openapi({ description: "Defaults to the company's recent orders." }),
});

const ReorderItemSchema = z
  .object({
    productId: z.uuid(),
    lastPurchase: z.object({
      name: z.string(),
      thumbnailUrl: z.string().nullable(),
      unit: UnitSchema,
      qty: z.int(),
      unitPaise: z.int(),
      orderedAt: InstantSchema,
    }),
    product: z.union([ProductSummarySchema, z.null()]).openapi({ description: 'Null when it is no longer sold.' }),
  })
  .openapi('ReorderItem');

export const ReorderListSchema = z
  .object({
    items: z.array(ReorderItemSchema),
    quotedLineCount: z
      .int()
      .openapi({ description: 'Lines that came from a quote. They have no product to buy again.' }),
  })
  .openapi('ReorderList');

export type ReorderQuery = z.infer<typeof ReorderQuerySchema>;
export type ReorderItem = z.infer<typeof ReorderItemSchema>;
export type ReorderList = z.infer<typeof ReorderListSchema>;
