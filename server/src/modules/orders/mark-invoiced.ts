import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { subOrders } from '../../db/schema/orders';

export async function markInvoiced(tx: Transaction, subOrderId: string): Promise<void> {
  await tx.update(subOrders).set({ hasInvoice: true }).where(eq(subOrders.id, subOrderId));
}
