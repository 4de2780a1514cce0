import { addMilliseconds, DAY_MS, getIstDayEnd, type IsoDate } from './dates';

/** `closed` means that the buyer withdrew the RFQ. */
export const RFQ_STATUSES = ['open', 'quoted', 'accepted', 'closed', 'expired'] as const;
export const QUOTE_STATUSES = ['sent', 'accepted', 'lost', 'expired'] as const;
export const QUOTE_LABELS = ['lowest_total', 'lowest_on_time', 'fastest'] as const;

export type RfqStatus = (typeof RFQ_STATUSES)[number];
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];
export type QuoteLabel = (typeof QUOTE_LABELS)[number];

export const OPEN_RFQ_STATUSES = ['open', 'quoted'] as const satisfies RfqStatus[];
export const MAX_RFQ_SPEC_LENGTH = 1000;
export const MAX_RFQ_OPEN_DAYS = 365;
export const MAX_QUOTE_LEAD_DAYS = 365;
export const MAX_QUOTE_VALID_DAYS = 90;

export function isRfqOpen(status: RfqStatus): boolean {
  return OPEN_RFQ_STATUSES.some((openStatus) => openStatus === status);
}

/** Applies expiry to the stored status, so that no result depends on when the expiry job last ran. */
export function getCurrentRfqStatus(rfq: { status: RfqStatus; neededBy: IsoDate }, today: IsoDate): RfqStatus {
  return isRfqOpen(rfq.status) && rfq.neededBy < today ? 'expired' : rfq.status;
}

/** A sent quote expires after `validUntil`, or with its RFQ. */
export function getCurrentQuoteStatus(
  quote: { status: QuoteStatus; validUntil: IsoDate },
  neededBy: IsoDate,
  today: IsoDate,
): QuoteStatus {
  return quote.status === 'sent' && (quote.validUntil < today || neededBy < today) ? 'expired' : quote.status;
}

/** Returns the first instant at which an accepted quote can no longer be ordered. */
export function calculateOrderDeadline(validUntil: IsoDate, acceptedAt: Date): Date {
  const validityEnd = getIstDayEnd(validUntil);
  const gracePeriodEnd = addMilliseconds(acceptedAt, DAY_MS);
  return validityEnd > gracePeriodEnd ? validityEnd : gracePeriodEnd;
}

interface Offer {
  totalPaise: number;
  eta: IsoDate;
}

/** `competitors` are the other quotes for the RFQ. Tied quotes share a label, and a sole quote has none. */
export function getQuoteLabels(offer: Offer, competitors: readonly Offer[], neededBy: IsoDate): QuoteLabel[] {
  if (competitors.length === 0) return [];

  const isOnTime = ({ eta }: Offer): boolean => eta <= neededBy;
  const cheaperOffers = competitors.filter((competitor) => competitor.totalPaise < offer.totalPaise);
  const hasLabel: Record<QuoteLabel, boolean> = {
    lowest_total: cheaperOffers.length === 0,
    lowest_on_time: isOnTime(offer) && !cheaperOffers.some(isOnTime),
    fastest: competitors.every((competitor) => competitor.eta >= offer.eta),
  };
  return QUOTE_LABELS.filter((label) => hasLabel[label]);
}

/** Merges each quote line with the RFQ item that it prices. */
export function joinQuoteLines<Item, Line extends { itemIndex: number }>(
  items: readonly Item[],
  lines: readonly Line[],
): (Item & Line)[] {
  return lines.map((line) => {
    const item = items[line.itemIndex];
    if (!item) throw new RangeError(`itemIndex ${line.itemIndex} is outside the RFQ's ${items.length} items`);
    return { ...item, ...line };
  });
}
