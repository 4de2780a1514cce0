import type { QuoteRow } from '../../db/schema/rfqs';
import type { Award } from './schemas';

interface AwardRow {
  quoteId: string | null;
  /** Only an accepted quote has a deadline. */
  orderDeadline: Date | null;
  orderId: string | null;
}

function getAwardStatus(orderId: string | null, orderDeadline: Date, now: Date): Award['status'] {
  if (orderId) return 'ordered';
  return now < orderDeadline ? 'orderable' : 'lapsed';
}

/** Returns null unless the row is that of an accepted quote. */
export function createAward({ quoteId, orderDeadline, orderId }: AwardRow, now: Date): Award | null {
  if (!quoteId || !orderDeadline) return null;
  const status = getAwardStatus(orderId, orderDeadline, now);
  return { quoteId, status, orderDeadline: orderDeadline.toISOString(), orderId };
}

/** `orderId` is that of the order which holds `quote`, if any. */
export function createQuoteAward(quote: QuoteRow, orderId: string | null, now: Date): Award | null {
  return createAward({ quoteId: quote.id, orderDeadline: quote.orderDeadline, orderId }, now);
}
