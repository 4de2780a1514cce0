import { formatOrderReference, type SubOrderActor } from '@dhuri/domain';
import type { Transaction } from '../../db/database';
import type { NotificationContent, NotificationType } from '../notifications/notification-content';
import { notify } from '../notifications/notify';
import type { LockedSubOrder } from '../orders/lock-order';

interface Change {
  type: NotificationType;
  actor: SubOrderActor;
  at: Date;
}

/** Sends `suborder.status` to both companies, and a notification to each one that did not make the change. */
export function announceToParties(tx: Transaction, { order, subOrder }: LockedSubOrder, change: Change): Promise<void> {
  const { type, actor, at } = change;
  const reference = formatOrderReference(order.number);
  const data = { orderId: order.id, subOrderId: subOrder.id, status: subOrder.status };
  const event = { name: 'suborder.status', data } as const;

  const forBuyer: NotificationContent = {
    type,
    reference,
    target: { kind: 'order', id: order.id },
    companyName: subOrder.seller.legalName,
  };
  const forSeller: NotificationContent = {
    type,
    reference,
    target: { kind: 'sellerOrder', id: subOrder.id },
    companyName: order.buyer.legalName,
  };
  return notify(tx, at, [
    { to: { companyId: order.buyerCompanyId }, event, notification: actor === 'buyer' ? undefined : forBuyer },
    { to: { companyId: subOrder.sellerId }, event, notification: actor === 'seller' ? undefined : forSeller },
  ]);
}
