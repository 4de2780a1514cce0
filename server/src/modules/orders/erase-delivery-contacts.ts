import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';

/** The address remains, because it is the GST place of supply. Its label can name a person, so the city replaces it. */
export async function eraseDeliveryContacts(tx: Transaction, orderIds: string[]): Promise<void> {
  const deliveryAddress = sql`jsonb_set(${orders.deliveryAddress}, '{label}', ${orders.deliveryAddress} -> 'city')`;
  await tx
    .update(orders)
    .set({ contactName: null, contactPhone: null, deliveryAddress })
    .where(isAnyOf(orders.id, orderIds));
}
