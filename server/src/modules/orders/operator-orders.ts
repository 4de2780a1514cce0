import { formatOrderReference, type OrderStatus } from '@dhuri/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders, type OrderRow } from '../../db/schema/orders';
import { requireFound } from '../../errors';
import { findOrder } from './get-order';
import type { Order } from './order-schemas';

interface OperatorOrderRow extends Pick<OrderRow, 'status' | 'paymentMode' | 'totalPaise' | 'createdAt'> {
  reference: string;
  buyerName: string;
}

/** Newest first. */
export async function listOrdersForOperator(
  { db }: Context,
  { companyId, status, limit }: { companyId?: string; status?: OrderStatus; limit: number },
): Promise<OperatorOrderRow[]> {
  const rows = await db
    .select()
    .from(orders)
    .where(and(companyId ? eq(orders.buyerCompanyId, companyId) : undefined, status && eq(orders.status, status)))
    .orderBy(desc(orders.number))
    .limit(limit);
  return rows.map((order) => ({
    reference: formatOrderReference(order.number),
    buyerName: order.buyer.legalName,
    status: order.status,
    paymentMode: order.paymentMode,
    totalPaise: order.totalPaise,
    createdAt: order.createdAt,
  }));
}

/** `orderNumber` is the number in the reference: 10482 for DH-10482. */
export async function getOrderForOperator({ db }: Context, orderNumber: number): Promise<Order> {
  const [row] = await db.select({ id: orders.id }).from(orders).where(eq(orders.number, orderNumber));
  return requireFound(row && (await findOrder(db, row.id)), `Order ${formatOrderReference(orderNumber)}`);
}
