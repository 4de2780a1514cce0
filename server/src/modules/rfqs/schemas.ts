import {
  MAX_LINE_COUNT,
  MAX_QUOTE_LEAD_DAYS,
  MAX_QUOTE_VALID_DAYS,
  MAX_RFQ_SPEC_LENGTH,
  QUOTE_LABELS,
  QUOTE_STATUSES,
  RFQ_STATUSES,
} from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import {
  AttachmentIdsSchema,
  CategoryIdSchema,
  createTextSchema,
  CursorQuerySchema,
  DateSchema,
  GstRateSchema,
  HsnSchema,
  InstantSchema,
  LineTextSchema,
  NameSchema,
  PaiseSchema,
  PincodeSchema,
  QuantitySchema,
  StateCodeSchema,
  UnitSchema,
} from '../../fields';
import { TOTALS_FIELDS } from '../cart/schemas';
import { AttachmentSchema } from '../files/schemas';
import { ShippingRuleSchema } from '../shipping/schemas';

export const RfqInputSchema = z
  .object({
    title: NameSchema,
    categoryId: CategoryIdSchema,
    items: z
      .array(
        z.object({
          desc: LineTextSchema,
          spec: createTextSchema(MAX_RFQ_SPEC_LENGTH).default(''),
          qty: QuantitySchema,
          unit: UnitSchema,
        }),
      )
      .min(1)
      .max(MAX_LINE_COUNT),
    attachmentIds: AttachmentIdsSchema,
    neededBy: DateSchema,
    pincode: PincodeSchema,
    stateCode: StateCodeSchema.optional().openapi({
      description: "Defaults to the state of the company's address with this pin code, then to the pin code's state.",
    }),
  })
  .openapi('RfqInput');

const QuoteLineSchema = z.object({
  itemIndex: z.int().min(0),
  unitPaise: PaiseSchema.min(1),
  gstRatePct: GstRateSchema,
  hsn: HsnSchema,
});

export const QuoteInputSchema = z
  .object({
    lines: z.array(QuoteLineSchema).min(1).max(MAX_LINE_COUNT),
    leadDays: z.int().min(0).max(MAX_QUOTE_LEAD_DAYS),
    validDays: z.int().min(1).max(MAX_QUOTE_VALID_DAYS),
  })
  .openapi('QuoteInput');

export const AcceptQuoteInputSchema = z.object({
  version: z.int().min(1).openapi({ description: 'The version that the buyer has seen.' }),
});

export const RfqListQuerySchema = CursorQuerySchema.extend({
  stage: z.enum(['open', 'accepted', 'ended']).optional().openapi({ description: '`ended` is withdrawn or expired.' }),
});

const RfqItemSchema = z
  .object({ desc: z.string(), spec: z.string(), qty: z.int(), unit: UnitSchema })
  .openapi('RfqItem');

const RfqHeadingSchema = z.object({
  id: z.uuid(),
  reference: z.string(),
  title: z.string(),
  categoryId: CategoryIdSchema,
  status: z.enum(RFQ_STATUSES),
  neededBy: DateSchema,
  pincode: z.string(),
  city: z.string().nullable(),
  stateCode: z.string(),
  createdAt: InstantSchema,
});

const RfqSummarySchema = RfqHeadingSchema.extend({ firstItem: RfqItemSchema, itemCount: z.int() });

const RfqContentSchema = RfqHeadingSchema.extend({
  items: z.array(RfqItemSchema),
  attachments: z.array(AttachmentSchema),
});

const QuotePriceSchema = z.object({ ...TOTALS_FIELDS, eta: DateSchema }).openapi('QuotePrice');

const QuoteSchema = z
  .object({
    id: z.uuid(),
    version: z.int(),
    status: z.enum(QUOTE_STATUSES),
    lines: z.array(QuoteLineSchema),
    leadDays: z.int(),
    validUntil: DateSchema,
    sentAt: InstantSchema,
    price: z
      .union([QuotePriceSchema, z.null()])
      .openapi({ description: 'Null when the seller is no longer verified or no longer delivers to the pin code.' }),
  })
  .openapi('Quote');

const ComparedQuoteSchema = z
  .object({
    ...QuoteSchema.shape,
    seller: z.object({ id: z.uuid(), legalName: z.string(), gstin: z.string() }),
    labels: z.array(z.enum(QUOTE_LABELS)),
  })
  .openapi('ComparedQuote');

const AwardSchema = z
  .object({
    quoteId: z.uuid(),
    status: z.enum(['orderable', 'ordered', 'lapsed']),
    orderDeadline: InstantSchema,
    orderId: z.uuid().nullable(),
  })
  .openapi('RfqAward', { description: 'The accepted quote and its progress towards an order.' });

export const BuyerRfqSummarySchema = RfqSummarySchema.extend({
  quoteCount: z.int(),
  award: z.union([AwardSchema, z.null()]),
}).openapi('RfqSummary');

export const BuyerRfqSchema = RfqContentSchema.extend({
  quotes: z.array(ComparedQuoteSchema).openapi({
    description: 'Labelled quotes, then the other competing ones, each by ascending total; then the rest.',
  }),
  lowestUnitPaise: z
    .array(z.int())
    .openapi({ description: 'The lowest price of each item. Empty with fewer than two competing quotes.' }),
  award: z.union([AwardSchema, z.null()]),
}).openapi('Rfq');

export const OpenRfqSchema = RfqSummarySchema.extend({ isDeliverable: z.boolean() }).openapi('OpenRfq');

export const SellerRfqSchema = RfqContentSchema.extend({
  buyerName: z.string(),
  sellerStateCode: z.string(),
  shippingRule: ShippingRuleSchema.nullable().openapi({
    description: 'Null when the seller does not deliver to the pin code.',
  }),
  quote: z.union([QuoteSchema, z.null()]).openapi({ description: "The caller's own quote." }),
}).openapi('SellerRfq');

export const SentQuoteSchema = QuoteSchema.pick({ id: true, status: true, validUntil: true, sentAt: true, price: true })
  .extend({ rfq: RfqSummarySchema })
  .openapi('SentQuote');

export const CreatedRfqSchema = z.object({ id: z.uuid(), reference: z.string() }).openapi('CreatedRfq');
export const QuoteVersionSchema = QuoteSchema.pick({ id: true, version: true }).openapi('QuoteVersion');

export type RfqInput = z.infer<typeof RfqInputSchema>;
export type QuoteInput = z.infer<typeof QuoteInputSchema>;
export type RfqListQuery = z.infer<typeof RfqListQuerySchema>;
export type RfqHeading = z.infer<typeof RfqHeadingSchema>;
export type RfqSummary = z.infer<typeof RfqSummarySchema>;
export type RfqContent = z.infer<typeof RfqContentSchema>;
export type QuotePrice = z.infer<typeof QuotePriceSchema>;
export type Quote = z.infer<typeof QuoteSchema>;
export type ComparedQuote = z.infer<typeof ComparedQuoteSchema>;
export type Award = z.infer<typeof AwardSchema>;
export type BuyerRfqSummary = z.infer<typeof BuyerRfqSummarySchema>;
export type BuyerRfq = z.infer<typeof BuyerRfqSchema>;
export type OpenRfq = z.infer<typeof OpenRfqSchema>;
export type SellerRfq = z.infer<typeof SellerRfqSchema>;
export type SentQuote = z.infer<typeof SentQuoteSchema>;
export type CreatedRfq = z.infer<typeof CreatedRfqSchema>;
export type QuoteVersion = z.infer<typeof QuoteVersionSchema>;
