import { deriveOrderStatus, isSubOrderActive, type SubOrderStatus } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders, subOrders, trackingEvents } from '../../db/schema/orders';
import { removeFromInvoiceTotals } from '../reports/invoice-totals';
import type { LockedSubOrder } from './lock-order';

interface SubOrderTransition {
  status: SubOrderStatus;
  at: Date;
  note?: string | null;
  courier?: string;
  awb?: string;
}

/** Writes the status, its tracking event and the derived order status. The caller has checked that the move is allowed. */
export async function transitionSubOrder(
  tx: Transaction,
  { order, subOrder }: LockedSubOrder,
  { status, at, note, courier, awb }: SubOrderTransition,
): Promise<void> {
  const deliveredAt = status === 'delivered' ? at : undefined;
  await tx.update(subOrders).set({ status, courier, awb, deliveredAt }).where(eq(subOrders.id, subOrder.id));
  await tx.insert(trackingEvents).values({ subOrderId: subOrder.id, status, note, at });
  if (subOrder.hasInvoice && !isSubOrderActive(status)) await removeFromInvoiceTotals(tx, subOrder);

  const siblings = await tx.select({ status: subOrders.status }).from(subOrders).where(eq(subOrders.orderId, order.id));
  const orderStatus = deriveOrderStatus(siblings.map((sibling) => sibling.status));
  await tx.update(orders).set({ status: orderStatus }).where(eq(orders.id, order.id));
}
