import { findShippingRule, toIstDate } from '@dhuri/domain';
import { and, desc, not } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { rfqs } from '../../db/schema/rfqs';
import { loadQuotingSeller } from './quoting-seller';
import { hasQuoteFrom, isInSellerCategories, isOpenOn } from './rfq-access';
import { createRfqSummary, RFQ_SUMMARY_COLUMNS } from './rfq-views';
import type { OpenRfq } from './schemas';

/** Lists the open RFQs that await this seller's quote, newest first. `listSentQuotes` has those that it answered. */
export async function listOpenRfqs(
  { db, clock }: Context,
  { companyId }: Seller,
  cursor?: string,
): Promise<Page<OpenRfq> & { totalCount: number }> {
  const now = clock.now();
  const awaitsQuote = and(isOpenOn(toIstDate(now)), isInSellerCategories(companyId), not(hasQuoteFrom(companyId)));
  const [rows, totalCount, seller] = await Promise.all([
    db
      .select(RFQ_SUMMARY_COLUMNS)
      .from(rfqs)
      .where(and(awaitsQuote, isBeforeCursor(rfqs.number, cursor)))
      .orderBy(desc(rfqs.number))
      .limit(PAGE_SIZE + 1),
    db.$count(rfqs, awaitsQuote),
    loadQuotingSeller(db, companyId),
  ]);

  const page = createPage(rows, (rfq) => rfq.number);
  const items = page.items.map((rfq) => ({
    ...createRfqSummary(rfq, now),
    isDeliverable: findShippingRule(seller.shippingRules, rfq.pincode) !== null,
  }));
  return { ...page, items, totalCount };
}
