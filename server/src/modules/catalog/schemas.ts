import { MAX_LINE_TEXT_LENGTH, MAX_QUANTITY, MAX_TOTAL_PAISE } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import {
  CategoryIdSchema,
  createPageSchema,
  createTextSchema,
  CursorQuerySchema,
  DateSchema,
  IdSchema,
  LineTextSchema,
  PincodeSchema,
  UnitSchema,
} from '../../fields';
import { ShippingRuleSchema } from '../shipping/schemas';

const MAX_FILTER_VALUE_COUNT = 30;
const MAX_SPEC_FILTER_LENGTH = 2 * MAX_LINE_TEXT_LENGTH;

/** A query parameter that may be repeated. */
function createRepeatedSchema(value: z.ZodType<string>): z.ZodOptional<z.ZodType<string[]>> {
  return z.preprocess((input) => [input].flat(), z.array(value).max(MAX_FILTER_VALUE_COUNT)).optional();
}

const PriceFilterSchema = z.coerce.number().int().min(0).max(MAX_TOTAL_PAISE).optional().openapi({ type: 'integer' });

export const SearchTextSchema = createTextSchema(MAX_LINE_TEXT_LENGTH);
export const PincodeQuerySchema = z.object({ pincode: PincodeSchema.optional() });

export const ProductQuerySchema = z.object({
  ...PincodeQuerySchema.shape,
  ...CursorQuerySchema.shape,
  q: SearchTextSchema.optional(),
  categoryId: CategoryIdSchema.optional(),
  productType: LineTextSchema.optional(),
  sellerId: IdSchema.optional(),
  brand: createRepeatedSchema(LineTextSchema).openapi({ description: 'Repeat it to match any of several brands.' }),
  spec: createRepeatedSchema(
    createTextSchema(MAX_SPEC_FILTER_LENGTH).regex(/^[^:]+:.+$/, 'must be name:value'),
  ).openapi({
    description: '`name:value`. A product must have one of the values of each name.',
  }),
  minPricePaise: PriceFilterSchema,
  maxPricePaise: PriceFilterSchema,
  sort: z
    .enum(['relevance', 'price_asc', 'price_desc'])
    .default('relevance')
    .openapi({ description: 'Without `q`, `relevance` is the same as `price_asc`.' }),
});

export const ShippingEstimateQuerySchema = z.object({
  pincode: PincodeSchema,
  qty: z.coerce.number().int().min(1).max(MAX_QUANTITY).default(1).openapi({ type: 'integer' }),
});

const ProductSpecSchema = z.object({ name: z.string(), value: z.string() }).openapi('ProductSpec');

const DeliverySchema = z
  .discriminatedUnion('isDeliverable', [
    z.object({ isDeliverable: z.literal(false) }),
    z.object({
      isDeliverable: z.literal(true),
      eta: DateSchema,
      days: z.int(),
      rule: ShippingRuleSchema,
    }),
  ])
  .openapi('ProductDelivery');

const PRODUCT_SUMMARY_FIELDS = {
  id: z.uuid(),
  name: z.string(),
  brand: z.string(),
  partNumber: z.string().nullable(),
  categoryId: CategoryIdSchema,
  productType: z.string(),
  specs: z.array(ProductSpecSchema).openapi({ description: 'The most decisive first.' }),
  unit: UnitSchema,
  unitPaise: z.int().openapi({ description: 'The price of one unit before tax.' }),
  priceTiers: z.array(z.object({ minQty: z.int(), unitPaise: z.int() })),
  gstRatePct: z.int(),
  stock: z.int(),
  thumbnailUrl: z.string().nullable(),
  seller: z.object({ id: z.uuid(), name: z.string(), city: z.string(), stateCode: z.string() }),
  delivery: z.union([DeliverySchema, z.null()]).openapi({ description: 'Null without `pincode`.' }),
};

export const ProductSummarySchema = z.object(PRODUCT_SUMMARY_FIELDS).openapi('ProductSummary');

export const ProductSchema = z
  .object({
    ...PRODUCT_SUMMARY_FIELDS,
    sku: z.string(),
    description: z.string(),
    hsn: z.string(),
    weightGrams: z.int(),
    countryOfOrigin: z.string(),
    images: z.array(z.object({ url: z.string(), thumbnailUrl: z.string() })),
    deliveryStateCode: z.string().nullable().openapi({ description: 'The state of `pincode`, when it is known.' }),
  })
  .openapi('Product');

const FacetValuesSchema = z.array(z.object({ value: z.string(), count: z.int() }).openapi('FacetValue'));

const FacetsSchema = z
  .object({
    categories: z.array(z.object({ value: CategoryIdSchema, count: z.int() })),
    productTypes: FacetValuesSchema,
    brands: FacetValuesSchema,
    specs: z
      .array(z.object({ name: z.string(), values: FacetValuesSchema }))
      .openapi({ description: 'Present when most results are of one product type.' }),
  })
  .openapi('ProductFacets');

export const ProductPageSchema = createPageSchema(ProductSummarySchema)
  .extend({
    totalCount: z.int().nullable().openapi({ description: 'Null after the first page.' }),
    isCountCapped: z.boolean().openapi({ description: 'More products match than `totalCount` and `facets` count.' }),
    facets: z.union([FacetsSchema, z.null()]).openapi({ description: 'Null after the first page.' }),
    correctedQuery: z.string().nullable().openapi({ description: 'What was searched for, when it is not `q`.' }),
    ignoredWords: z.array(z.string()).openapi({ description: 'The words of `q` that were left out to find a match.' }),
  })
  .openapi('ProductPage');

export const RelatedProductsSchema = z
  .object({
    sizes: z
      .object({
        specName: z.string(),
        options: z.array(z.object({ productId: z.uuid(), value: z.string(), unitPaise: z.int(), stock: z.int() })),
      })
      .nullable()
      .openapi({ description: 'The sizes of this product in ascending order, including its own.' }),
    otherSellers: z.array(ProductSummarySchema).openapi({ description: 'The same specification, cheapest first.' }),
  })
  .openapi('RelatedProducts');

export const ShippingEstimateSchema = z
  .object({ delivery: DeliverySchema, shippingPaise: z.int().nullable() })
  .openapi('ShippingEstimate');

const CATALOG_SECTION_FIELDS = { productCount: z.int(), thumbnailUrl: z.string().nullable() };

export const CategorySchema = z
  .object({
    id: CategoryIdSchema,
    ...CATALOG_SECTION_FIELDS,
    productTypes: z.array(z.object({ name: z.string(), ...CATALOG_SECTION_FIELDS })),
  })
  .openapi('Category');

export const SuggestionsSchema = z
  .object({
    correctedQuery: z.string().nullable(),
    productTypes: FacetValuesSchema,
    products: z.array(ProductSummarySchema),
  })
  .openapi('SearchSuggestions');

export type ProductQuery = z.infer<typeof ProductQuerySchema>;
export type Delivery = z.infer<typeof DeliverySchema>;
export type ProductSummary = z.infer<typeof ProductSummarySchema>;
export type ProductDetail = z.infer<typeof ProductSchema>;
export type Facets = z.infer<typeof FacetsSchema>;
export type ProductPage = z.infer<typeof ProductPageSchema>;
export type RelatedProducts = z.infer<typeof RelatedProductsSchema>;
export type ShippingEstimate = z.infer<typeof ShippingEstimateSchema>;
export type Category = z.infer<typeof CategorySchema>;
export type Suggestions = z.infer<typeof SuggestionsSchema>;
