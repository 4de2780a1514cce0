import { formatOrderReference } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders, subOrders, trackingEvents, type OrderRow } from '../../db/schema/orders';
import { notify, type Announcement } from '../notifications/notify';

/** Places an order that was just paid or has its credit reserved, and shows it to its sellers. */
export async function confirmOrder(
  tx: Transaction,
  order: OrderRow,
  { now, paymentRef }: { now: Date; paymentRef: string | null },
): Promise<void> {
  await tx.update(orders).set({ status: 'placed', confirmedAt: now, paymentRef }).where(eq(orders.id, order.id));
  const confirmedSubOrders = await tx
    .update(subOrders)
    .set({ confirmedAt: now })
    .where(eq(subOrders.orderId, order.id))
    .returning({ id: subOrders.id, sellerId: subOrders.sellerId, totalPaise: subOrders.totalPaise });
  await tx
    .insert(trackingEvents)
    .values(confirmedSubOrders.map(({ id }) => ({ subOrderId: id, status: 'placed' as const, at: now })));

  const announcements = confirmedSubOrders.flatMap(({ id, sellerId, totalPaise }, index): Announcement[] => {
    const event = { name: 'suborder.status', data: { orderId: order.id, subOrderId: id, status: 'placed' } } as const;
    const sellerAnnouncement: Announcement = {
      to: { companyId: sellerId },
      event,
      notification: {
        type: 'order.placed',
        target: { kind: 'sellerOrder', id },
        reference: formatOrderReference(order.number),
        companyName: order.buyer.legalName,
        amountPaise: totalPaise,
      },
    };
    // One event is enough for the buyer's devices to refetch the whole order.
    return index === 0
      ? [sellerAnnouncement, { to: { companyId: order.buyerCompanyId }, event }]
      : [sellerAnnouncement];
  });
  await notify(tx, now, announcements);
}
