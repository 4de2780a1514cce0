import { and, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { products } from '../../db/schema/catalog';
import { setShippingRules } from '../shipping/shipping-rules';
import { lockListings, updateListings } from './listings/update-listings';
import { lockProducts } from './stock';

const BATCH_SIZE = 2000;

/** Lists or hides all of the seller's products. Call it after a change of the seller's verification. */
export async function refreshSellerListings(tx: Transaction, sellerId: string): Promise<void> {
  await lockListings(tx);
  let lastSku: string | undefined = '';
  while (lastSku !== undefined) {
    const batch = await tx
      .select()
      .from(products)
      .where(and(eq(products.sellerId, sellerId), gt(products.sku, lastSku)))
      .orderBy(products.sku)
      .limit(BATCH_SIZE);
    await updateListings(tx, sellerId, batch);
    lastSku = batch.at(BATCH_SIZE - 1)?.sku;
  }
}

/** Withdraws the seller's products and erases their content. The rows remain, because carts and orders refer to them. */
export async function eraseSellerListings(tx: Transaction, sellerId: string): Promise<void> {
  await lockListings(tx);
  const rows = await tx.select({ id: products.id }).from(products).where(eq(products.sellerId, sellerId));
  await lockProducts(
    tx,
    rows.map(({ id }) => id),
  );
  await tx
    .update(products)
    .set({ active: false, stock: 0, description: '', specs: [], images: [] })
    .where(eq(products.sellerId, sellerId));
  await refreshSellerListings(tx, sellerId);
  await setShippingRules(tx, sellerId, []);
}
