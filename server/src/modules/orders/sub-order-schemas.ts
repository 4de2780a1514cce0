import { CLAIM_REASONS, CLAIM_STATUSES, SUB_ORDER_STATUSES } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { DateSchema, InstantSchema, UnitSchema } from '../../fields';
import { PostalAddressSchema } from '../addresses/schemas';
import { TaxSplitSchema, TOTALS_FIELDS } from '../cart/schemas';
import { RefundSchema } from '../payments/schemas';

export const SubOrderStatusSchema = z.enum(SUB_ORDER_STATUSES).openapi('SubOrderStatus');

export const PartySchema = z
  .object({
    id: z.uuid(),
    legalName: z.string(),
    gstin: z.string(),
    stateCode: z.string(),
    billingAddress: PostalAddressSchema,
  })
  .openapi('Party');

const OrderLineSchema = z
  .object({
    productId: z.uuid().nullable(),
    quoteId: z.uuid().nullable(),
    name: z.string(),
    thumbnailUrl: z.string().nullable(),
    unit: UnitSchema,
    hsn: z.string(),
    qty: z.int(),
    unitPaise: z.int(),
    gstRatePct: z.int(),
    shippingSharePaise: z.int(),
    taxablePaise: z.int(),
    cgstPaise: z.int(),
    sgstPaise: z.int(),
    igstPaise: z.int(),
  })
  .openapi('OrderLine');

const TrackingEventSchema = z
  .object({ status: SubOrderStatusSchema, note: z.string().nullable(), at: InstantSchema })
  .openapi('TrackingEvent');

export const ClaimSummarySchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    reason: z.enum(CLAIM_REASONS),
    status: z.enum(CLAIM_STATUSES),
    description: z.string(),
    outcome: z.string().nullable(),
    refundPaise: z.int(),
    createdAt: InstantSchema,
    closedAt: InstantSchema.nullable(),
  })
  .openapi('ClaimSummary');

export const SubOrderSchema = z
  .object({
    id: z.uuid(),
    status: SubOrderStatusSchema,
    seller: PartySchema,
    lines: z.array(OrderLineSchema),
    taxSplit: TaxSplitSchema,
    ...TOTALS_FIELDS,
    eta: DateSchema,
    courier: z.string().nullable(),
    awb: z.string().nullable(),
    deliveredAt: InstantSchema.nullable(),
    events: z
      .array(TrackingEventSchema)
      .openapi({ description: 'Oldest first. Empty while the order awaits payment.' }),
    invoice: z.object({ invoiceNo: z.string(), invoiceDate: DateSchema, uploadedAt: InstantSchema }).nullable(),
    refunds: z.array(RefundSchema),
    creditReleasedPaise: z.int(),
    claims: z.array(ClaimSummarySchema).openapi({ description: 'Newest first.' }),
  })
  .openapi('SubOrder');

export type SubOrder = z.infer<typeof SubOrderSchema>;
