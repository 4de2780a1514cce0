import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { cartLines, cartQuotes } from '../../db/schema/cart';
import { lockCart } from './lock-cart';

export async function clearCart(tx: Transaction, userId: string): Promise<void> {
  await lockCart(tx, userId);
  await tx.delete(cartLines).where(eq(cartLines.userId, userId));
  await tx.delete(cartQuotes).where(eq(cartQuotes.userId, userId));
}
