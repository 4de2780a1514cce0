import {
  calculateDeliveryDays,
  calculateEta,
  findShippingRule,
  getTierUnitPaise,
  type ShippingRule,
} from '@dhuri/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { products } from '../../db/schema/catalog';
import { companies } from '../../db/schema/companies';
import { selectShippingRules } from '../shipping/shipping-rules';
import { getThumbnailUrl } from './image-urls';
import type { Delivery, ProductSummary } from './schemas';

/** Select these from `products` joined to `companies` on `isSellerOfListedProduct`. */
export const SUMMARY_COLUMNS = {
  id: products.id,
  name: products.name,
  brand: products.brand,
  partNumber: products.partNumber,
  categoryId: products.categoryId,
  productType: products.productType,
  specs: products.specs,
  unit: products.unit,
  priceTiers: products.priceTiers,
  gstRatePct: products.gstRatePct,
  stock: products.stock,
  firstImage: sql<string | null>`${products.images}[1]`,
  seller: {
    id: companies.id,
    name: companies.legalName,
    city: sql<string>`${companies.billingAddress} ->> 'city'`,
    stateCode: companies.stateCode,
  },
  shippingRules: selectShippingRules(companies.id),
};

export const isSellerOfListedProduct = and(
  eq(companies.id, products.sellerId),
  eq(companies.verification, 'verified'),
  eq(products.active, true),
);

const getSummariesQuery = definePreparedQuery((db) =>
  db
    .select(SUMMARY_COLUMNS)
    .from(products)
    .innerJoin(companies, isSellerOfListedProduct)
    .where(sql`${products.id} = any(${sql.placeholder('productIds')})`)
    .prepare('list_product_summaries'),
);

type SummaryRow = Awaited<ReturnType<ReturnType<typeof getSummariesQuery>['execute']>>[number];

function estimateDelivery(rules: ShippingRule[], pincode: string, now: Date): Delivery {
  const rule = findShippingRule(rules, pincode);
  if (!rule) return { isDeliverable: false };
  return { isDeliverable: true, eta: calculateEta(rule, now), days: calculateDeliveryDays(rule), rule };
}

/** Names each field, because an object rest and spread take over ten times as long in Node.js 20. */
export function createSummary(row: SummaryRow, pincode: string | undefined, now: Date): ProductSummary {
  return {
    id: row.id,
    name: row.name,
    brand: row.brand,
    partNumber: row.partNumber,
    categoryId: row.categoryId,
    productType: row.productType,
    specs: row.specs,
    unit: row.unit,
    priceTiers: row.priceTiers,
    gstRatePct: row.gstRatePct,
    stock: row.stock,
    seller: row.seller,
    unitPaise: getTierUnitPaise(row.priceTiers, 1),
    thumbnailUrl: getThumbnailUrl(row.firstImage),
    delivery: pincode === undefined ? null : estimateDelivery(row.shippingRules, pincode, now),
  };
}

/** Returns the listed products among `productIds` in that order, with their current price and stock. */
export async function listProductSummaries(
  context: Context,
  productIds: string[],
  pincode: string | undefined,
): Promise<ProductSummary[]> {
  if (productIds.length === 0) return [];
  const rows = await getSummariesQuery(context.db).execute({ productIds });
  const now = context.clock.now();
  const summariesById = new Map(rows.map((row) => [row.id, createSummary(row, pincode, now)]));
  return productIds.flatMap((id) => summariesById.get(id) ?? []);
}
