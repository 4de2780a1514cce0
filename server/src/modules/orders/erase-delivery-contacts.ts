import { inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';

/** The address stays, as the place of supply. Its label can name a person, so the city replaces it. */
export async function eraseDeliveryContacts(tx: Transaction, orderIds: string[]): Promise<void> {
  const deliveryAddress = sql`jsonb_set(${orders.deliveryAddress}, '{label}', ${orders.deliveryAddress} -> 'city')`;
  await tx
    .update(orders)
    .set({ contactName: null, contactPhone: null, deliveryAddress })
    .where(inArray(orders.id, orderIds));
}
