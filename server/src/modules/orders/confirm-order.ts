import { formatOrderReference } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';
import { createParameter } from '../../db/parameter';
import { orders, subOrders, trackingEvents, type OrderRow } from '../../db/schema/orders';
import { notify, type Announcement } from '../notifications/notify';

const getConfirmQuery = definePreparedQuery((db) => {
  const orderId = createParameter('orderId');
  const now = createParameter('now');
  const placedOrder = db.$with('placed_order').as(
    db
      .update(orders)
      .set({ status: 'placed', confirmedAt: now, paymentRef: createParameter('paymentRef') })
      .where(eq(orders.id, orderId)),
  );
  const placedEvents = db.$with('placed_events', {}).as(sql`
    insert into ${trackingEvents} (sub_order_id, status, at)
    select ${subOrders.id}, 'placed', ${now}::timestamptz from ${subOrders} where ${subOrders.orderId} = ${orderId}`);
  return db
    .with(placedOrder, placedEvents)
    .update(subOrders)
    .set({ confirmedAt: now })
    .where(eq(subOrders.orderId, orderId))
    .returning({ id: subOrders.id, sellerId: subOrders.sellerId, totalPaise: subOrders.totalPaise })
    .prepare('confirm_order');
});

/** Places an order that was just paid or has its credit reserved, and shows it to its sellers. */
export async function confirmOrder(
  tx: Transaction,
  order: OrderRow,
  { now, paymentRef }: { now: Date; paymentRef: string | null },
): Promise<void> {
  const confirmedSubOrders = await getConfirmQuery(tx).execute({ orderId: order.id, now, paymentRef });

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
