import { countDaysBetween, formatRupees } from '@dhuri/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import type { CellContent } from './ComparisonCells';

type Quote = Schema<'ComparedQuote'>;

export interface ComparisonRow {
  heading: string;
  getContent: (quote: Quote) => CellContent;
}

const NO_VALUE: CellContent = { text: '—', color: 'textSecondary' };

interface ComparisonRows {
  /** Returns the row of an item's unit prices. */
  getItemRow: (item: Schema<'RfqItem'>, itemIndex: number) => ComparisonRow;
  termRows: ComparisonRow[];
}

export function useComparisonRows(rfq: Schema<'Rfq'>): ComparisonRows {
  const { t } = useTranslation('rfqs');
  const { formatDate, formatQuantity } = useFormatters();

  function getUnitPrice(quote: Quote, itemIndex: number): CellContent {
    const line = quote.lines[itemIndex];
    if (!line) return NO_VALUE;

    const text = formatRupees(line.unitPaise);
    const isCompeting = quote.price !== null && quote.status !== 'expired';
    // A lower price can hide a higher tax, so the rates appear when the sellers disagree on them.
    const hasMixedRates = rfq.quotes.some((other) => other.lines[itemIndex]?.gstRatePct !== line.gstRatePct);
    const caption = hasMixedRates ? `GST ${line.gstRatePct}%` : undefined;
    if (!isCompeting) return { text, caption, color: 'textSecondary' };
    if (line.unitPaise !== rfq.lowestUnitPaise[itemIndex]) return { text, caption };
    return { text, caption, variant: 'strong', color: 'success', spokenNote: t('comparison.lowestPrice') };
  }

  function getArrival({ leadDays, price }: Quote): CellContent {
    const text = leadDays === 0 ? t('readyStock') : t('dayCount', { count: leadDays });
    if (!price) return { text };

    const date = formatDate(price.eta);
    const lateDays = countDaysBetween(rfq.neededBy, price.eta);
    if (lateDays <= 0) return { text, caption: date };
    return { text, caption: t('comparison.late', { date, count: lateDays }), isCaptionWarning: true };
  }

  return {
    getItemRow: (item, itemIndex) => ({
      heading: `${item.desc} · ${formatQuantity(item.qty, item.unit)}`,
      getContent: (quote) => getUnitPrice(quote, itemIndex),
    }),
    termRows: [
      {
        heading: t('comparison.total'),
        getContent: ({ price }) => (price ? { text: formatRupees(price.totalPaise), variant: 'button' } : NO_VALUE),
      },
      { heading: t('comparison.arrival'), getContent: getArrival },
      { heading: t('validUntil'), getContent: ({ validUntil }) => ({ text: formatDate(validUntil) }) },
    ],
  };
}
