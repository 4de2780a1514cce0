import { toIstDate, type IsoDate } from '@dhuri/domain';
import { and, desc, eq, ne, not, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { orderedQuotes } from '../../db/schema/orders';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { createAward } from './award';
import { isOpenOn } from './rfq-access';
import { createRfqSummary, RFQ_SUMMARY_COLUMNS } from './rfq-views';
import type { BuyerRfqSummary, RfqListQuery } from './schemas';

const acceptedQuotes = alias(quotes, 'accepted_quotes');

function isInStage(stage: NonNullable<RfqListQuery['stage']>, today: IsoDate): SQL | undefined {
  switch (stage) {
    case 'open':
      return isOpenOn(today);
    case 'accepted':
      return eq(rfqs.status, 'accepted');
    case 'ended':
      return and(ne(rfqs.status, 'accepted'), not(isOpenOn(today)));
  }
}

/** Lists the company's RFQs, newest first. */
export async function listRfqs(
  { db, clock }: Context,
  buyer: Buyer,
  { stage, cursor }: RfqListQuery,
): Promise<Page<BuyerRfqSummary>> {
  const now = clock.now();
  const rows = await db
    .select({
      rfq: RFQ_SUMMARY_COLUMNS,
      quoteCount: db.$count(quotes, eq(quotes.rfqId, rfqs.id)),
      quoteId: acceptedQuotes.id,
      orderDeadline: acceptedQuotes.orderDeadline,
      orderId: orderedQuotes.orderId,
    })
    .from(rfqs)
    .leftJoin(acceptedQuotes, and(eq(acceptedQuotes.rfqId, rfqs.id), eq(acceptedQuotes.status, 'accepted')))
    .leftJoin(orderedQuotes, eq(orderedQuotes.quoteId, acceptedQuotes.id))
    .where(
      and(
        eq(rfqs.buyerCompanyId, buyer.companyId),
        stage && isInStage(stage, toIstDate(now)),
        isBeforeCursor(rfqs.number, cursor),
      ),
    )
    .orderBy(desc(rfqs.number))
    .limit(PAGE_SIZE + 1);

  const page = createPage(rows, (row) => row.rfq.number);
  const items = page.items.map((row) => ({
    ...createRfqSummary(row.rfq, now),
    quoteCount: row.quoteCount,
    award: createAward(row, now),
  }));
  return { ...page, items };
}
