import { and, eq, sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { selectJsonArray } from '../../db/json';
import { addresses } from '../../db/schema/addresses';
import { cartLines, cartQuotes } from '../../db/schema/cart';
import { products } from '../../db/schema/catalog';
import { companies } from '../../db/schema/companies';
import { orderedQuotes } from '../../db/schema/orders';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { createNotFoundError, requireFound } from '../../errors';
import { selectShippingRules } from '../shipping/shipping-rules';

const userId = sql.placeholder('userId');

const PARTY_COLUMNS = {
  legalName: companies.legalName,
  gstin: companies.gstin,
  stateCode: companies.stateCode,
  billingAddress: companies.billingAddress,
};

const isCartProduct = sql`${products.id} = any(
  array(select ${cartLines.productId} from ${cartLines} where ${cartLines.userId} = ${userId})
  || ${sql.placeholder('extraProductIds')}::uuid[])`;

const cartQuoteSource = sql`from ${cartQuotes}
  join ${quotes} on ${quotes.id} = ${cartQuotes.quoteId} and ${cartQuotes.userId} = ${userId}`;

const productRows = selectJsonArray(
  {
    id: products.id,
    sellerId: products.sellerId,
    name: products.name,
    image: sql<string | null>`${products.images}[1]`,
    unit: products.unit,
    hsn: products.hsn,
    gstRatePct: products.gstRatePct,
    priceTiers: products.priceTiers,
    stock: products.stock,
    active: products.active,
    qty: sql<number>`coalesce(${cartLines.qty}, 0)`,
  },
  sql`from ${products}
    left join ${cartLines} on ${cartLines.productId} = ${products.id} and ${cartLines.userId} = ${userId}
    where ${isCartProduct}
    order by ${cartLines.number}, array_position(${sql.placeholder('extraProductIds')}::uuid[], ${products.id})`,
);

const quoteRows = selectJsonArray(
  {
    id: quotes.id,
    sellerId: quotes.sellerId,
    rfqId: rfqs.id,
    rfqNumber: rfqs.number,
    items: rfqs.items,
    lines: quotes.lines,
    leadDays: quotes.leadDays,
    orderDeadline: quotes.orderDeadline,
    isOrdered: sql<boolean>`exists (select from ${orderedQuotes} where ${orderedQuotes.quoteId} = ${quotes.id})`,
  },
  sql`${cartQuoteSource}
    join ${rfqs} on ${rfqs.id} = ${quotes.rfqId} and ${rfqs.buyerCompanyId} = ${sql.placeholder('companyId')}
    order by ${quotes.number}`,
);

const sellerRows = selectJsonArray(
  {
    id: companies.id,
    ...PARTY_COLUMNS,
    isVerified: sql<boolean>`${companies.verification} = 'verified'`,
    shippingRules: selectShippingRules(companies.id),
  },
  sql`from ${companies} where ${companies.id} = any(
    array(select ${products.sellerId} from ${products} where ${isCartProduct})
    || array(select ${quotes.sellerId} ${cartQuoteSource}))`,
);

const isSelectedAddress = sql`${addresses.id} = coalesce(${sql.placeholder('addressId')}::uuid, ${addresses.id})`;

const getCartQuery = definePreparedQuery((db) =>
  db
    .select({ buyer: PARTY_COLUMNS, address: addresses, products: productRows, quotes: quoteRows, sellers: sellerRows })
    .from(companies)
    .leftJoin(addresses, and(eq(addresses.companyId, companies.id), isSelectedAddress))
    .where(eq(companies.id, sql.placeholder('companyId')))
    .orderBy(addresses.number)
    .limit(1)
    .prepare('get_cart'),
);

export type CartData = Awaited<ReturnType<ReturnType<typeof getCartQuery>['execute']>>[number];

/**
 * Reads everything that prices the cart, in one query.
 * Those of `extraProductIds` that exist and are not in the cart come last, with `qty` 0.
 */
export async function loadCart(
  db: Queryable,
  buyer: Buyer,
  { addressId, extraProductIds = [] }: { addressId?: string; extraProductIds?: string[] },
): Promise<CartData> {
  const [row] = await getCartQuery(db).execute({ ...buyer, addressId: addressId ?? null, extraProductIds });
  const data = requireFound(row, 'Company');
  if (addressId !== undefined && !data.address) throw createNotFoundError('Address');
  return data;
}
