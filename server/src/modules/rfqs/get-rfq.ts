import { and, eq, sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { orderedQuotes } from '../../db/schema/orders';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { requireFound } from '../../errors';
import { createQuoteAward } from './award';
import { compareQuotes } from './compare-quotes';
import { createQuoteView } from './price-quote';
import { QUOTING_SELLER_COLUMNS } from './quoting-seller';
import { loadRfqContent } from './rfq-views';
import type { BuyerRfq } from './schemas';

const getRfqQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(rfqs)
    .where(and(eq(rfqs.id, sql.placeholder('rfqId')), eq(rfqs.buyerCompanyId, sql.placeholder('companyId'))))
    .prepare('get_buyer_rfq'),
);

const getQuotesQuery = definePreparedQuery((db) =>
  db
    .select({ quote: quotes, seller: QUOTING_SELLER_COLUMNS, orderId: orderedQuotes.orderId })
    .from(quotes)
    .innerJoin(companies, eq(companies.id, quotes.sellerId))
    .leftJoin(orderedQuotes, eq(orderedQuotes.quoteId, quotes.id))
    .where(eq(quotes.rfqId, sql.placeholder('rfqId')))
    .orderBy(quotes.number)
    .prepare('list_rfq_quotes'),
);

/** Returns the RFQ with the comparison of its quotes. */
export async function getRfq({ db, clock }: Context, buyer: Buyer, rfqId: string): Promise<BuyerRfq> {
  const now = clock.now();
  const [rfqRow] = await getRfqQuery(db).execute({ rfqId, companyId: buyer.companyId });
  const rfq = requireFound(rfqRow, 'RFQ');
  const [content, quoteRows] = await Promise.all([loadRfqContent(db, rfq, now), getQuotesQuery(db).execute({ rfqId })]);

  const [award = null] = quoteRows.flatMap(({ quote, orderId }) => createQuoteAward(quote, orderId, now) ?? []);
  const quoteViews = quoteRows.map(({ quote, seller }) => ({
    ...createQuoteView({ rfq, quote, seller, now }, award),
    seller: { id: seller.id, legalName: seller.legalName, gstin: seller.gstin },
  }));
  return { ...content, ...compareQuotes(quoteViews, rfq.neededBy), award };
}
