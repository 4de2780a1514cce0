import { formatOrderReference } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { orderedQuotes, orders, subOrders, trackingEvents, type OrderRow } from '../../db/schema/orders';
import { AppError } from '../../errors';
import { releaseStock } from '../catalog/stock';
import { notify } from '../notifications/notify';
import { lockOrder } from './lock-order';
import { queryPaymentResults } from './record-payment-result';
import { requireBuyerOrder } from './require-buyer-order';

export function assertOrderUnpaid(order: OrderRow): void {
  if (order.confirmedAt !== null) throw new AppError(409, 'order_already_paid', 'The order is paid or on credit');
}

/** Cancels a locked order whole, and frees its stock and quotes. Does nothing unless the order awaits payment. */
export async function cancelUnpaidOrder(
  tx: Transaction,
  order: OrderRow,
  { reason, now }: { reason: 'expired' | 'buyer'; now: Date },
): Promise<void> {
  if (order.status !== 'payment_pending') return;

  const status = 'cancelled' as const;
  await tx.update(orders).set({ status, cancellationReason: reason }).where(eq(orders.id, order.id));
  const cancelledSubOrders = await tx
    .update(subOrders)
    .set({ status })
    .where(eq(subOrders.orderId, order.id))
    .returning({ id: subOrders.id, lines: subOrders.lines });
  await tx.insert(trackingEvents).values(cancelledSubOrders.map(({ id }) => ({ subOrderId: id, status, at: now })));
  await tx.delete(orderedQuotes).where(eq(orderedQuotes.orderId, order.id));
  await releaseStock(
    tx,
    cancelledSubOrders.flatMap((subOrder) => subOrder.lines),
  );

  const to = { companyId: order.buyerCompanyId };
  const reference = formatOrderReference(order.number);
  const notification = { type: 'order.expired', target: { kind: 'order', id: order.id }, reference } as const;
  await notify(tx, now, [
    ...cancelledSubOrders.map(({ id }) => ({
      to,
      event: { name: 'suborder.status', data: { orderId: order.id, subOrderId: id, status } } as const,
    })),
    ...(reason === 'expired' ? [{ to, notification }] : []),
  ]);
}

export async function cancelOrderAsBuyer(context: Context, buyer: Buyer, orderId: string): Promise<void> {
  await requireBuyerOrder(context.db, buyer, orderId);
  await queryPaymentResults(context, orderId);
  await runInTransaction(context.db, async (tx) => {
    const order = await lockOrder(tx, orderId);
    assertOrderUnpaid(order);
    await cancelUnpaidOrder(tx, order, { reason: 'buyer', now: context.clock.now() });
  });
}
