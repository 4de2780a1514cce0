import { OPEN_SUB_ORDER_STATUSES } from '@dhuri/domain';
import { and, eq, inArray, notExists, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { pendingContactErasures } from '../../db/schema/privacy';
import type { Person } from '../addresses/erase-addresses';
import { eraseDeliveryContacts } from '../orders/erase-delivery-contacts';

/** Records the orders that the person placed or is the contact of, and every order of a closed company. */
export async function scheduleContactErasure(
  tx: Transaction,
  { userId, phone, name, companyId, isCompanyClosed }: Person & { userId: string; isCompanyClosed: boolean },
): Promise<void> {
  const hasContactName = sql`lower(${orders.contactName}) = lower(${name})`;
  const isAffectedCompanyOrder =
    companyId === null
      ? undefined
      : and(eq(orders.buyerCompanyId, companyId), isCompanyClosed ? undefined : hasContactName);

  await tx.insert(pendingContactErasures).select(
    tx
      .select({ userId: sql`${userId}::uuid`.as('user_id'), orderId: orders.id })
      .from(orders)
      .where(or(eq(orders.placedBy, userId), eq(orders.contactPhone, phone), isAffectedCompanyOrder)),
  );
}

/** Returns the number of orders that still need their contact for a delivery. */
export async function eraseEndedOrderContacts(tx: Transaction, userId: string): Promise<number> {
  const isForUser = eq(pendingContactErasures.userId, userId);
  const openSubOrders = tx
    .select({ id: subOrders.id })
    .from(subOrders)
    .where(
      and(eq(subOrders.orderId, pendingContactErasures.orderId), inArray(subOrders.status, OPEN_SUB_ORDER_STATUSES)),
    );
  const endedOrders = await tx
    .delete(pendingContactErasures)
    .where(and(isForUser, notExists(openSubOrders)))
    .returning();

  await eraseDeliveryContacts(
    tx,
    endedOrders.map(({ orderId }) => orderId),
  );
  return tx.$count(pendingContactErasures, isForUser);
}
