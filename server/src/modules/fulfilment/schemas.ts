import { isInvoiceNumber, MAX_AWB_LENGTH, MAX_NAME_LENGTH, normalizeTypedText } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  CursorQuerySchema,
  DateSchema,
  IdSchema,
  InstantSchema,
  LineTextSchema,
  NameSchema,
  UnitSchema,
} from '../../fields';
import { PostalAddressSchema } from '../addresses/schemas';
import { PaymentModeSchema } from '../orders/checkout-schemas';
import { SubOrderSchema, SubOrderStatusSchema } from '../orders/sub-order-schemas';

const SELLER_ORDER_FILTERS = ['all', 'to_accept', 'to_ship', 'on_the_way', 'invoice_due'] as const;

export const SellerOrderQuerySchema = CursorQuerySchema.extend({
  filter: z.enum(SELLER_ORDER_FILTERS).openapi('SellerOrderFilter').optional(),
});

export const SellerOrderSummarySchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    status: SubOrderStatusSchema,
    orderedAt: InstantSchema,
    eta: z.iso.date(),
    totalPaise: z.int(),
    buyerName: z.string(),
    city: z.string(),
    pincode: z.string(),
    lineCount: z.int(),
    firstLine: z.object({ name: z.string(), qty: z.int(), unit: UnitSchema, thumbnailUrl: z.string().nullable() }),
    hasInvoice: z.boolean(),
    hasOpenClaim: z.boolean(),
  })
  .openapi('SellerOrderSummary');

export const SellerOrderCountsSchema = z
  .object({
    toAccept: z.int(),
    toShip: z.int(),
    invoiceDue: z.int(),
    needingAction: z.int().openapi({ description: 'Sub-orders in at least one of the other counts.' }),
  })
  .openapi('SellerOrderCounts');

export const InvoiceVersionSchema = z
  .object({ version: z.int(), invoiceNo: z.string(), invoiceDate: z.iso.date(), uploadedAt: InstantSchema })
  .openapi('InvoiceVersion');

export const SellerOrderSchema = z
  .object({
    ...SubOrderSchema.shape,
    reference: z.string(),
    orderedAt: InstantSchema,
    paymentMode: PaymentModeSchema,
    poNumber: z.string().nullable(),
    buyer: z.object({ legalName: z.string(), gstin: z.string(), billingAddress: PostalAddressSchema }),
    deliveryAddress: PostalAddressSchema,
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    invoiceVersions: z.array(InvoiceVersionSchema).openapi({ description: 'Newest first.' }),
  })
  .openapi('SellerOrder');

export const RejectionInputSchema = z.object({ reason: LineTextSchema }).openapi('RejectionInput');

export const ShipmentInputSchema = z
  .object({ courier: NameSchema, awb: createTextSchema(MAX_AWB_LENGTH).min(1) })
  .openapi('ShipmentInput');

export const TrackingUpdateInputSchema = z
  .object({ note: LineTextSchema, ...ShipmentInputSchema.partial().shape })
  .openapi('TrackingUpdateInput', { description: '`courier` and `awb` correct the earlier values.' });

export const InvoiceInputSchema = z
  .object({
    fileId: IdSchema,
    invoiceNo: createTextSchema(MAX_NAME_LENGTH)
      .overwrite(normalizeTypedText)
      .refine(isInvoiceNumber, 'must have at most 16 letters, digits, - or /, and start with a letter or digit'),
    invoiceDate: DateSchema,
  })
  .openapi('InvoiceInput');

export const InvoiceQuerySchema = z.object({
  version: z.coerce
    .number()
    .pipe(z.int32().min(1))
    .optional()
    .openapi({ type: 'integer', description: 'Defaults to the current version.' }),
});

export type SellerOrderFilter = (typeof SELLER_ORDER_FILTERS)[number];
export type SellerOrderQuery = z.infer<typeof SellerOrderQuerySchema>;
export type SellerOrderSummary = z.infer<typeof SellerOrderSummarySchema>;
export type SellerOrderCounts = z.infer<typeof SellerOrderCountsSchema>;
export type SellerOrder = z.infer<typeof SellerOrderSchema>;
export type ShipmentInput = z.infer<typeof ShipmentInputSchema>;
export type TrackingUpdateInput = z.infer<typeof TrackingUpdateInputSchema>;
export type InvoiceInput = z.infer<typeof InvoiceInputSchema>;
export type InvoiceVersion = z.infer<typeof InvoiceVersionSchema>;
