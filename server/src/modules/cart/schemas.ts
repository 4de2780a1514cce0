import { CART_LINE_ISSUES, MAX_LINE_COUNT, MAX_QUANTITY, PLACE_OF_SUPPLY_WARNINGS, TAX_SPLITS } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { DateSchema, IdSchema, InstantSchema, UnitSchema } from '../../fields';
import { PostalAddressSchema } from '../addresses/schemas';
import { ShippingRuleSchema } from '../shipping/schemas';

export const TaxSplitSchema = z.enum(TAX_SPLITS);

export const TOTALS_FIELDS = {
  subtotalPaise: z.int(),
  shippingPaise: z.int(),
  cgstPaise: z.int(),
  sgstPaise: z.int(),
  igstPaise: z.int(),
  taxPaise: z.int(),
  totalPaise: z.int(),
};

const CartLineSchema = z
  .object({
    id: z.string().openapi({ description: 'The product id, or `quoteId:itemIndex` for a quoted line.' }),
    productId: z.uuid().nullable(),
    quote: z
      .object({ id: z.uuid(), rfqId: z.uuid(), reference: z.string(), leadDays: z.int(), orderDeadline: InstantSchema })
      .nullable(),
    name: z.string(),
    thumbnailUrl: z.string().nullable(),
    unit: UnitSchema,
    hsn: z.string(),
    gstRatePct: z.int(),
    qty: z.int(),
    unitPaise: z.int(),
    priceTiers: z.array(z.object({ minQty: z.int(), unitPaise: z.int() })),
    stock: z.int().nullable(),
    issue: z
      .enum(CART_LINE_ISSUES)
      .nullable()
      .openapi({ description: 'A line with an issue stays in the cart, outside the totals and the order.' }),
  })
  .openapi('CartLine');

const CartGroupSchema = z
  .object({
    seller: z.object({ id: z.uuid(), legalName: z.string(), stateCode: z.string(), isVerified: z.boolean() }),
    shippingRule: ShippingRuleSchema.nullable().openapi({
      description: 'Null when the seller does not deliver to the address. The group is then not ordered.',
    }),
    taxSplit: TaxSplitSchema,
    eta: DateSchema.nullable(),
    freeShippingGapPaise: z.int().nullable(),
    lines: z.array(CartLineSchema),
    ...TOTALS_FIELDS,
  })
  .openapi('CartGroup');

export const CartSchema = z
  .object({
    address: z.object({ id: z.uuid(), label: z.string(), ...PostalAddressSchema.shape }).nullable(),
    buyerStateCode: z.string(),
    groups: z.array(CartGroupSchema),
    ...TOTALS_FIELDS,
    placeOfSupplyWarning: z.enum(PLACE_OF_SUPPLY_WARNINGS),
    nonCreditableTaxPaise: z.int(),
  })
  .openapi('Cart');

export const CartQuerySchema = z.object({
  addressId: IdSchema.optional().openapi({ description: "Defaults to the company's default address." }),
});

export const CartChangesSchema = z.object({
  lines: z.array(z.object({ productId: IdSchema, qty: z.int().min(0).max(MAX_QUANTITY) })).max(MAX_LINE_COUNT),
});

export type Cart = z.infer<typeof CartSchema>;
export type CartLine = z.infer<typeof CartLineSchema>;
export type CartQuery = z.infer<typeof CartQuerySchema>;
export type CartChanges = z.infer<typeof CartChangesSchema>;
