import { toIstDate } from '@dhuri/domain';
import { and, eq, inArray, lt, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { HAS_OPEN_STATUS } from './rfq-access';

/** Skips rows that a use case has locked, so it cannot deadlock with one. The next run takes them. */
export async function expireRfqsAndQuotes({ db, clock }: Context): Promise<void> {
  const today = toIstDate(clock.now());

  const dueRfqIds = db
    .select({ id: rfqs.id })
    .from(rfqs)
    .where(and(HAS_OPEN_STATUS, lt(rfqs.neededBy, today)))
    .for('update', { skipLocked: true });
  await db.update(rfqs).set({ status: 'expired' }).where(inArray(rfqs.id, dueRfqIds));

  const dueQuoteIds = db
    .select({ id: quotes.id })
    .from(quotes)
    .innerJoin(rfqs, eq(rfqs.id, quotes.rfqId))
    .where(and(eq(quotes.status, 'sent'), or(lt(quotes.validUntil, today), eq(rfqs.status, 'expired'))))
    .for('update', { of: quotes, skipLocked: true });
  await db.update(quotes).set({ status: 'expired' }).where(inArray(quotes.id, dueQuoteIds));
}
