import { and, eq, sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { orders, type OrderRow } from '../../db/schema/orders';
import { requireFound } from '../../errors';

const getBuyerOrderQuery = definePreparedQuery((db) =>
  db
    .select({ id: orders.id, paymentDeadline: orders.paymentDeadline })
    .from(orders)
    .where(and(eq(orders.id, sql.placeholder('orderId')), eq(orders.buyerCompanyId, sql.placeholder('companyId'))))
    .prepare('get_buyer_order'),
);

/** Authorises a request before it causes any gateway call. */
export async function requireBuyerOrder(
  db: Queryable,
  buyer: Buyer,
  orderId: string,
): Promise<Pick<OrderRow, 'id' | 'paymentDeadline'>> {
  const [order] = await getBuyerOrderQuery(db).execute({ orderId, companyId: buyer.companyId });
  return requireFound(order, 'Order');
}
