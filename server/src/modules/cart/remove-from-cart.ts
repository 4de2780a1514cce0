import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { cartLines, cartQuotes } from '../../db/schema/cart';

export async function removeFromCart(
  db: Queryable,
  userId: string,
  { productIds = [], quoteIds = [] }: { productIds?: string[]; quoteIds?: string[] },
): Promise<void> {
  if (productIds.length > 0) {
    await db.delete(cartLines).where(and(eq(cartLines.userId, userId), inArray(cartLines.productId, productIds)));
  }
  if (quoteIds.length > 0) {
    await db.delete(cartQuotes).where(and(eq(cartQuotes.userId, userId), inArray(cartQuotes.quoteId, quoteIds)));
  }
}
