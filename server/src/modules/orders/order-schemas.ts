import { z } from '@hono/zod-openapi';
import { unpaidCancellationReason } from '../../db/schema/orders';
import { paymentStatus } from '../../db/schema/payments';
import { CursorQuerySchema, DateSchema, InstantSchema } from '../../fields';
import { PostalAddressSchema } from '../addresses/schemas';
import { TOTALS_FIELDS } from '../cart/schemas';
import { RefundSchema } from '../payments/schemas';
import { OrderStatusSchema, PaymentModeSchema } from './checkout-schemas';
import { PartySchema, SubOrderSchema } from './sub-order-schemas';

const ORDER_FIELDS = {
  id: z.uuid(),
  reference: z.string(),
  status: OrderStatusSchema,
  isFullyShipped: z.boolean().openapi({ description: 'True when every active sub-order has shipped.' }),
  cancellationReason: z
    .enum(unpaidCancellationReason.enumValues)
    .nullable()
    .openapi({ description: 'Set only when the order was cancelled before payment.' }),
  paymentMode: PaymentModeSchema,
  paymentDeadline: InstantSchema.nullable(),
  poNumber: z.string().nullable(),
  totalPaise: z.int(),
  createdAt: InstantSchema,
};

export const OrderSummarySchema = z
  .object({
    ...ORDER_FIELDS,
    lineCount: z.int(),
    previewLines: z.array(z.object({ name: z.string(), thumbnailUrl: z.string().nullable() })),
    nextEta: DateSchema.nullable().openapi({ description: 'The earliest ETA among the sub-orders still to arrive.' }),
    hasInvoice: z.boolean(),
    refund: z
      .object({ amountPaise: z.int(), paidAt: InstantSchema.nullable() })
      .nullable()
      .openapi({ description: "The sum of the order's refunds. `paidAt` is null until all are paid." }),
  })
  .openapi('OrderSummary');

export const OrderSchema = z
  .object({
    ...ORDER_FIELDS,
    ...TOTALS_FIELDS,
    confirmedAt: InstantSchema.nullable().openapi({ description: 'When it was paid or its credit was reserved.' }),
    paymentRef: z.string().nullable(),
    lastPaymentStatus: z.enum(paymentStatus.enumValues).nullable(),
    placedByName: z.string().nullable(),
    isPlacedByDeleted: z.boolean(),
    buyer: PartySchema,
    deliveryAddress: z.object({ label: z.string(), ...PostalAddressSchema.shape }),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    refunds: z
      .array(RefundSchema)
      .openapi({ description: 'Of payments that were late, repeated or of a wrong amount.' }),
    subOrders: z.array(SubOrderSchema),
  })
  .openapi('Order');

export const OrderListQuerySchema = CursorQuerySchema.extend({
  filter: z.enum(['all', 'active', 'completed']).default('all'),
});

export type OrderSummary = z.infer<typeof OrderSummarySchema>;
export type Order = z.infer<typeof OrderSchema>;
export type OrderListQuery = z.infer<typeof OrderListQuerySchema>;
