import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { orders, type OrderRow } from '../../db/schema/orders';
import { requireFound } from '../../errors';
import type { Buyer } from '../auth/actors';

/** Authorises a request before it causes any gateway call. */
export async function requireBuyerOrder(
  db: Queryable,
  buyer: Buyer,
  orderId: string,
): Promise<Pick<OrderRow, 'id' | 'paymentDeadline'>> {
  const [order] = await db
    .select({ id: orders.id, paymentDeadline: orders.paymentDeadline })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.buyerCompanyId, buyer.companyId)));
  return requireFound(order, 'Order');
}
