import {
  countDaysBetween,
  DEFAULT_GST_RATE_PCT,
  formatRupees,
  isHsn,
  joinQuoteLines,
  MAX_QUOTE_LEAD_DAYS,
  MAX_QUOTE_VALID_DAYS,
  MAX_TOTAL_PAISE,
  parseRupees,
  parseWholeNumber,
  priceSellerGroup,
  removeSeparators,
  toIstDate,
  type SellerGroupPrice,
} from '@dhuri/domain';
import { object } from 'yup';
import { i18next } from '../../../i18n';
import type { Schema } from '../../../services/api/types';
import { createFieldSchema, createWholeNumberSchema, rupeesSchema } from '../../../utils/fieldSchemas';

const DEFAULT_VALID_DAYS = 7;

type Rfq = Schema<'SellerRfq'>;
type QuoteLine = Schema<'QuoteInput'>['lines'][number];

export interface QuoteLineValues {
  unitPrice: string;
  gstRatePct: number;
  hsn: string;
}

export interface QuoteValues {
  lines: QuoteLineValues[];
  leadDays: string;
  validDays: string;
}

/** Tariff books print an HSN as 8207 60 10 or 8207.60.10. */
function normalizeHsn(text: string): string {
  return removeSeparators(text).replaceAll('.', '');
}

export const quoteSchema = object({
  leadDays: createWholeNumberSchema({ min: 0, max: MAX_QUOTE_LEAD_DAYS }),
  validDays: createWholeNumberSchema({ min: 1, max: MAX_QUOTE_VALID_DAYS }),
});

export const quoteLineSchema = object({
  unitPrice: rupeesSchema,
  hsn: createFieldSchema((text) => (isHsn(normalizeHsn(text)) ? null : i18next.t('quotes:form.hsnInvalid'))),
});

/** Starts from the seller's current quote, when it has one. */
export function createQuoteValues({ items, quote }: Rfq): QuoteValues {
  if (!quote) {
    const lines = items.map(() => ({ unitPrice: '', gstRatePct: DEFAULT_GST_RATE_PCT, hsn: '' }));
    return { lines, leadDays: '', validDays: String(DEFAULT_VALID_DAYS) };
  }
  return {
    lines: quote.lines.map(({ unitPaise, gstRatePct, hsn }) => ({
      unitPrice: formatRupees(unitPaise).replace('₹', ''),
      gstRatePct,
      hsn,
    })),
    leadDays: String(quote.leadDays),
    validDays: String(countDaysBetween(toIstDate(new Date(quote.sentAt)), quote.validUntil)),
  };
}

/** Returns null while `text` is not a valid price. */
export function parseUnitPrice(text: string): number | null {
  const unitPaise = parseRupees(text);
  return unitPaise && unitPaise <= MAX_TOTAL_PAISE ? unitPaise : null;
}

function parsePricedLines(values: QuoteValues): QuoteLine[] {
  return values.lines.flatMap(({ unitPrice, gstRatePct, hsn }, itemIndex) => {
    const unitPaise = parseUnitPrice(unitPrice);
    return unitPaise === null ? [] : { itemIndex, unitPaise, gstRatePct, hsn: normalizeHsn(hsn) };
  });
}

interface QuotePreview {
  pricedLines: QuoteLine[];
  /** Null until a line has a price. */
  price: SellerGroupPrice | null;
}

/** Prices the lines that are filled in so far, as the buyer's comparison will. */
export function previewQuote(rfq: Rfq, values: QuoteValues): QuotePreview {
  const pricedLines = parsePricedLines(values);
  if (!rfq.shippingRule || pricedLines.length === 0) return { pricedLines, price: null };

  const price = priceSellerGroup({
    sellerStateCode: rfq.sellerStateCode,
    deliveryStateCode: rfq.stateCode,
    shippingRule: rfq.shippingRule,
    lines: joinQuoteLines(rfq.items, pricedLines),
    now: new Date(),
  });
  return { pricedLines, price };
}

/** `values` must have passed validation. */
export function createQuoteInput(values: QuoteValues): Schema<'QuoteInput'> {
  return {
    lines: parsePricedLines(values),
    leadDays: Number(parseWholeNumber(values.leadDays)),
    validDays: Number(parseWholeNumber(values.validDays)),
  };
}
