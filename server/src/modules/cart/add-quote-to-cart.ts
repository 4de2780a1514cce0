import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database';
import { cartLines, cartQuotes } from '../../db/schema/cart';
import { quotes } from '../../db/schema/rfqs';
import { assertLineCountAllowed } from './cart-errors';

/** The caller holds the cart's lock, and has checked that the user may order the quote. Adding it again changes nothing. */
export async function addQuoteToCart(tx: Transaction, entry: { userId: string; quoteId: string }): Promise<void> {
  await tx.insert(cartQuotes).values(entry).onConflictDoNothing();

  const productLineCount = tx.$count(cartLines, eq(cartLines.userId, entry.userId));
  const rows = await tx
    .select({ lineCount: sql`sum(jsonb_array_length(${quotes.lines})) + ${productLineCount}`.mapWith(Number) })
    .from(cartQuotes)
    .innerJoin(quotes, eq(quotes.id, cartQuotes.quoteId))
    .where(eq(cartQuotes.userId, entry.userId));
  assertLineCountAllowed(getOnlyRow(rows).lineCount);
}
