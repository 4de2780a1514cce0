import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { cancelSubOrderAsOperator } from '../fulfilment/end-sub-order';
import { cancelUnpaidOrder } from '../orders/cancel-unpaid-order';
import { lockOrder } from '../orders/lock-order';

/** The buyer reads it in the shipment's timeline. */
const CANCELLATION_REASON = 'The seller closed its account.';

export async function cancelUnpaidPurchases({ db, clock }: Context, buyerCompanyId: string): Promise<void> {
  const unpaidOrders = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.buyerCompanyId, buyerCompanyId), eq(orders.status, 'payment_pending')));
  for (const { id } of unpaidOrders) {
    await runInTransaction(db, async (tx) =>
      cancelUnpaidOrder(tx, await lockOrder(tx, id), { reason: 'buyer', now: clock.now() }),
    );
  }
}

/** Refunds the seller's unshipped sub-orders. Returns the number that must wait, because a buyer may still pay for them. */
export async function cancelUnshippedSales(context: Context, sellerId: string): Promise<number> {
  const unshippedSubOrders = await context.db
    .select({ id: subOrders.id, confirmedAt: subOrders.confirmedAt })
    .from(subOrders)
    .where(and(eq(subOrders.sellerId, sellerId), inArray(subOrders.status, ['placed', 'accepted'])));
  const confirmedSubOrders = unshippedSubOrders.filter((subOrder) => subOrder.confirmedAt !== null);
  for (const { id } of confirmedSubOrders) {
    await runInTransaction(context.db, (tx) =>
      cancelSubOrderAsOperator(context, tx, { subOrderId: id, reason: CANCELLATION_REASON }),
    );
  }
  return unshippedSubOrders.length - confirmedSubOrders.length;
}
