import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../db/database';
import { orders, subOrders, type OrderRow, type SubOrderRow } from '../../db/schema/orders';
import { AppError, createNotFoundError, requireFound } from '../../errors';

export interface LockedSubOrder {
  order: OrderRow;
  subOrder: SubOrderRow;
}

const getLockOrderQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .for('no key update')
    .prepare('lock_order'),
);

/** The order's lock also guards its sub-orders, payments and refunds. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  const [order] = await getLockOrderQuery(tx).execute({ orderId });
  return requireFound(order, 'Order');
}

/** Locks a sub-order of a paid or credit order. The operator passes neither `sellerId` nor `buyerCompanyId`. */
export async function lockOrderAndSubOrder(
  tx: Transaction,
  { subOrderId, sellerId, buyerCompanyId }: { subOrderId: string; sellerId?: string; buyerCompanyId?: string },
): Promise<LockedSubOrder> {
  const [row] = await tx
    .select({ order: orders })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .where(
      and(
        eq(subOrders.id, subOrderId),
        sellerId ? eq(subOrders.sellerId, sellerId) : undefined,
        buyerCompanyId ? eq(orders.buyerCompanyId, buyerCompanyId) : undefined,
      ),
    )
    .for('no key update', { of: orders });
  const { order } = requireFound(row, 'Sub-order');
  if (order.confirmedAt === null) {
    if (sellerId) throw createNotFoundError('Sub-order');
    throw new AppError(409, 'order_not_confirmed', 'The order is not paid, so it can only be cancelled whole');
  }

  // A separate statement sees what the previous holder of the order's lock wrote.
  const subOrder = getOnlyRow(
    await tx.select().from(subOrders).where(eq(subOrders.id, subOrderId)).for('no key update'),
  );
  return { order, subOrder };
}
