import { and, desc, eq } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { orderedQuotes } from '../../db/schema/orders';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { createQuoteAward } from './award';
import { createQuoteView } from './price-quote';
import { loadQuotingSeller } from './quoting-seller';
import { createRfqSummary, RFQ_SUMMARY_COLUMNS } from './rfq-views';
import type { SentQuote } from './schemas';

/** Lists the seller's quotes, newest first. */
export async function listSentQuotes(
  { db, clock }: Context,
  { companyId }: Seller,
  cursor?: string,
): Promise<Page<SentQuote>> {
  const now = clock.now();
  const [rows, seller] = await Promise.all([
    db
      .select({ quote: quotes, orderId: orderedQuotes.orderId, rfq: { ...RFQ_SUMMARY_COLUMNS, items: rfqs.items } })
      .from(quotes)
      .innerJoin(rfqs, eq(rfqs.id, quotes.rfqId))
      .leftJoin(orderedQuotes, eq(orderedQuotes.quoteId, quotes.id))
      .where(and(eq(quotes.sellerId, companyId), isBeforeCursor(quotes.number, cursor)))
      .orderBy(desc(quotes.number))
      .limit(PAGE_SIZE + 1),
    loadQuotingSeller(db, companyId),
  ]);

  const page = createPage(rows, (row) => row.quote.number);
  const items = page.items.map(({ quote, orderId, rfq }) => {
    const award = createQuoteAward(quote, orderId, now);
    const { id, status, validUntil, sentAt, price } = createQuoteView({ rfq, quote, seller, now }, award);
    return { id, status, validUntil, sentAt, price, rfq: createRfqSummary(rfq, now) };
  });
  return { ...page, items };
}
