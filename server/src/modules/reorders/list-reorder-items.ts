import { MAX_LINE_COUNT } from '@dhuri/domain';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { orders, subOrders, type OrderLine } from '../../db/schema/orders';
import { createNotFoundError } from '../../errors';
import { getThumbnailUrl } from '../catalog/image-urls';
import { listProductSummaries } from '../catalog/product-summaries';
import type { ReorderItem, ReorderList, ReorderQuery } from './schemas';

const RECENT_ORDER_COUNT = 20;
const MAX_RECENT_ITEM_COUNT = 40;

/** Returns the lines of one order, or of the recent confirmed orders, newest first. */
async function listOrderedLines(
  { db }: Context,
  buyer: Buyer,
  orderId: string | undefined,
): Promise<(OrderLine & { orderedAt: Date })[]> {
  const selectedOrders = db
    .select({ id: orders.id, number: orders.number, createdAt: orders.createdAt })
    .from(orders)
    .where(
      and(eq(orders.buyerCompanyId, buyer.companyId), orderId ? eq(orders.id, orderId) : isNotNull(orders.confirmedAt)),
    )
    .orderBy(desc(orders.number))
    .limit(RECENT_ORDER_COUNT)
    .as('selected_orders');

  const rows = await db
    .select({ lines: subOrders.lines, orderedAt: selectedOrders.createdAt })
    .from(selectedOrders)
    .innerJoin(subOrders, eq(subOrders.orderId, selectedOrders.id))
    .orderBy(desc(selectedOrders.number), subOrders.number);
  if (orderId && rows.length === 0) throw createNotFoundError('Order');
  return rows.flatMap(({ lines, orderedAt }) => lines.map((line) => ({ ...line, orderedAt })));
}

/** Pairs each product's latest purchase with its current price, stock and delivery. */
export async function listReorderItems(
  context: Context,
  buyer: Buyer,
  { orderId, pincode }: ReorderQuery,
): Promise<ReorderList> {
  const lines = await listOrderedLines(context, buyer, orderId);

  const lastPurchases = new Map<string, ReorderItem['lastPurchase']>();
  for (const { productId, name, image, unit, qty, unitPaise, orderedAt } of lines) {
    if (productId === null || lastPurchases.has(productId)) continue;
    lastPurchases.set(productId, {
      name,
      thumbnailUrl: getThumbnailUrl(image),
      unit,
      qty,
      unitPaise,
      orderedAt: orderedAt.toISOString(),
    });
  }

  const purchases = [...lastPurchases].slice(0, orderId ? MAX_LINE_COUNT : MAX_RECENT_ITEM_COUNT);
  const products = await listProductSummaries(
    context,
    purchases.map(([productId]) => productId),
    pincode,
  );
  const productsById = new Map(products.map((product) => [product.id, product]));
  return {
    items: purchases.map(([productId, lastPurchase]) => ({
      productId,
      lastPurchase,
      product: productsById.get(productId) ?? null,
    })),
    quotedLineCount: lines.filter((line) => line.productId === null).length,
  };
}
