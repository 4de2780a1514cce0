import { findShippingRule, toIstDate } from '@dhuri/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { orderedQuotes } from '../../db/schema/orders';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { requireFound } from '../../errors';
import { createQuoteAward } from './award';
import { createQuoteView } from './price-quote';
import { loadQuotingSeller } from './quoting-seller';
import { isVisibleToSeller } from './rfq-access';
import { loadRfqContent } from './rfq-views';
import type { SellerRfq } from './schemas';

const getRfqQuery = definePreparedQuery((db) => {
  const sellerId = sql.placeholder('sellerId');
  return db
    .select({ rfq: rfqs, quote: quotes, orderId: orderedQuotes.orderId, buyerName: companies.legalName })
    .from(rfqs)
    .innerJoin(companies, eq(companies.id, rfqs.buyerCompanyId))
    .leftJoin(quotes, and(eq(quotes.rfqId, rfqs.id), eq(quotes.sellerId, sellerId)))
    .leftJoin(orderedQuotes, eq(orderedQuotes.quoteId, quotes.id))
    .where(and(eq(rfqs.id, sql.placeholder('rfqId')), isVisibleToSeller(sellerId, sql.placeholder('today'))))
    .prepare('get_seller_rfq');
});

/** Returns the RFQ with the seller's own quote, and what the quote form needs to price it. */
export async function getSellerRfq({ db, clock }: Context, { companyId }: Seller, rfqId: string): Promise<SellerRfq> {
  const now = clock.now();
  const [row] = await getRfqQuery(db).execute({ rfqId, sellerId: companyId, today: toIstDate(now) });
  const { rfq, quote, orderId, buyerName } = requireFound(row, 'RFQ');
  const [content, seller] = await Promise.all([loadRfqContent(db, rfq, now), loadQuotingSeller(db, companyId)]);

  return {
    ...content,
    buyerName,
    sellerStateCode: seller.stateCode,
    shippingRule: findShippingRule(seller.shippingRules, rfq.pincode),
    quote: quote && createQuoteView({ rfq, quote, seller, now }, createQuoteAward(quote, orderId, now)),
  };
}
