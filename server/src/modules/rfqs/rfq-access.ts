import { getCurrentRfqStatus, isRfqOpen, OPEN_RFQ_STATUSES, toIstDate } from '@dhuri/domain';
import { and, eq, gte, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { quotes, rfqs, type RfqRow } from '../../db/schema/rfqs';
import { AppError, requireFound } from '../../errors';

type Parameter = string | SQLWrapper;

/** The statuses are inlined, because a prepared statement cannot use the partial index `rfqs_open` with parameters. */
export const HAS_OPEN_STATUS = inArray(rfqs.status, [...OPEN_RFQ_STATUSES]).inlineParams();

export function isOpenOn(today: Parameter): SQL {
  return sql`(${HAS_OPEN_STATUS} and ${gte(rfqs.neededBy, sql`${today}`)})`;
}

export function isInSellerCategories(sellerId: Parameter): SQL {
  return sql`${rfqs.categoryId} in (select unnest(seller.categories) from ${companies} seller where seller.id = ${sellerId})`;
}

export function hasQuoteFrom(sellerId: Parameter): SQL {
  return sql`exists (select from ${quotes} own where own.rfq_id = ${rfqs.id} and own.seller_id = ${sellerId})`;
}

/** A seller sees the open RFQs in its categories, and keeps access to those that it quoted for. */
export function isVisibleToSeller(sellerId: Parameter, today: Parameter): SQL {
  return sql`((${isOpenOn(today)} and ${isInSellerCategories(sellerId)}) or ${hasQuoteFrom(sellerId)})`;
}

/** Every use case that changes an RFQ or its quotes takes this lock first. */
export async function lockRfq(tx: Transaction, rfqId: Parameter, accessCondition: SQL): Promise<RfqRow> {
  const [rfq] = await tx
    .select()
    .from(rfqs)
    .where(and(eq(rfqs.id, rfqId), accessCondition))
    .for('update');
  return requireFound(rfq, 'RFQ');
}

export function assertRfqOpen(rfq: RfqRow, now: Date): void {
  const status = getCurrentRfqStatus(rfq, toIstDate(now));
  if (!isRfqOpen(status)) throw new AppError(409, 'rfq_not_open', `The RFQ is ${status}`, { status });
}
