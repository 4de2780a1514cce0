import { MAX_LINE_COUNT, MAX_PO_NUMBER_LENGTH, ORDER_STATUSES, PAYMENT_MODES } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { createTextSchema, IdSchema, InstantSchema, PaiseSchema, QuantitySchema } from '../../fields';
import { CartSchema } from '../cart/schemas';
import { SubOrderStatusSchema } from './sub-order-schemas';

export const OrderStatusSchema = z.enum(ORDER_STATUSES).openapi('OrderStatus');
export const PaymentModeSchema = z.enum(PAYMENT_MODES).openapi('PaymentMode');

const LinePriceSchema = z.object({ qty: QuantitySchema, unitPaise: PaiseSchema });

export const CheckoutInputSchema = z
  .object({
    addressId: IdSchema,
    paymentMode: PaymentModeSchema,
    poNumber: createTextSchema(MAX_PO_NUMBER_LENGTH).optional(),
    expectedTotalPaise: PaiseSchema,
    expectedShippingPaise: PaiseSchema.optional(),
    expectedTaxPaise: PaiseSchema.optional(),
    expectedLines: z
      .array(z.object({ id: createTextSchema(50), ...LinePriceSchema.shape }))
      .min(1)
      .max(MAX_LINE_COUNT)
      .openapi({ description: 'The lines without an issue, from the groups that have a shipping rule.' }),
  })
  .openapi('CheckoutInput');

export const PlacedOrderSchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    status: OrderStatusSchema,
    totalPaise: z.int(),
    paymentDeadline: InstantSchema.nullable(),
    subOrders: z.array(
      z.object({ id: z.uuid(), sellerId: z.uuid(), status: SubOrderStatusSchema, totalPaise: z.int() }),
    ),
  })
  .openapi('PlacedOrder');

export const PriceChangeSchema = z
  .object({
    lines: z.array(
      z.object({
        id: z.string(),
        name: z.string().nullable().openapi({ description: 'Null when the line has left the cart.' }),
        expected: LinePriceSchema.nullable(),
        current: LinePriceSchema.nullable().openapi({ description: 'Null when the line can no longer be ordered.' }),
      }),
    ),
    expectedShippingPaise: z.int(),
    expectedTaxPaise: z.int(),
    expectedTotalPaise: z.int(),
    totalPaise: z.int(),
    cart: CartSchema,
  })
  .openapi({ description: 'The `details` of a `price_changed` error.' });

export const PaymentAttemptSchema = z.object({ paymentId: z.uuid(), paymentUrl: z.string() }).openapi('PaymentAttempt');

export type CheckoutInput = z.infer<typeof CheckoutInputSchema>;
export type PlacedOrder = z.infer<typeof PlacedOrderSchema>;
export type PriceChange = z.infer<typeof PriceChangeSchema>;
export type PaymentAttempt = z.infer<typeof PaymentAttemptSchema>;
