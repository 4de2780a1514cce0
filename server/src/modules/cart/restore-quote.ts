import { and, eq, sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { orderedQuotes } from '../../db/schema/orders';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { AppError, requireFound } from '../../errors';
import { addQuoteToCart } from './add-quote-to-cart';
import { lockCart } from './lock-cart';
import { getQuoteIssue } from './price-cart-data';

export async function assertQuoteOrderable(tx: Transaction, buyer: Buyer, quoteId: string, now: Date): Promise<void> {
  const [quote] = await tx
    .select({
      orderDeadline: quotes.orderDeadline,
      isOrdered: sql<boolean>`${orderedQuotes.orderId} is not null`,
      isSellerVerified: sql<boolean>`${companies.verification} = 'verified'`,
    })
    .from(quotes)
    .innerJoin(rfqs, eq(rfqs.id, quotes.rfqId))
    .innerJoin(companies, eq(companies.id, quotes.sellerId))
    .leftJoin(orderedQuotes, eq(orderedQuotes.quoteId, quotes.id))
    .where(and(eq(quotes.id, quoteId), eq(quotes.status, 'accepted'), eq(rfqs.buyerCompanyId, buyer.companyId)));

  const issue = getQuoteIssue(requireFound(quote, 'Accepted quote'), now);
  if (issue) {
    const code = issue === 'unavailable' ? 'quote_unavailable' : issue;
    throw new AppError(409, code, `Quote ${quoteId} cannot be ordered: ${issue}`);
  }
}

/** Puts an accepted quote of the buyer's company back in the cart. */
export function restoreQuote({ db, clock }: Context, buyer: Buyer, quoteId: string): Promise<void> {
  return runInTransaction(db, async (tx) => {
    await lockCart(tx, buyer.userId);
    await assertQuoteOrderable(tx, buyer, quoteId, clock.now());
    await addQuoteToCart(tx, { userId: buyer.userId, quoteId });
  });
}
