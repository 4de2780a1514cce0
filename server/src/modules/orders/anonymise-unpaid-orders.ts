import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { ANONYMOUS_COMPANY } from '../companies/erase-identity';

/** An order that was cancelled before payment is not a tax record, so it keeps nothing that names a closed company. */
export async function anonymiseUnpaidOrders(tx: Transaction, companyId: string): Promise<void> {
  const anonymousParty = sql`${JSON.stringify(ANONYMOUS_COMPANY)}::jsonb`;
  await tx
    .update(orders)
    .set({
      buyer: sql`${orders.buyer} || ${anonymousParty}`,
      deliveryAddress: { ...ANONYMOUS_COMPANY.billingAddress, label: '' },
    })
    .where(and(eq(orders.buyerCompanyId, companyId), eq(orders.status, 'cancelled'), isNull(orders.confirmedAt)));
  await tx
    .update(subOrders)
    .set({ seller: sql`${subOrders.seller} || ${anonymousParty}` })
    .where(and(eq(subOrders.sellerId, companyId), eq(subOrders.status, 'cancelled'), isNull(subOrders.confirmedAt)));
}
