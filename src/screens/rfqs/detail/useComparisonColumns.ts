import { formatRupees } from '@dhuri/domain';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';

type Quote = Schema<'ComparedQuote'>;

/** The share of the next column that stays in view, which shows that the table scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.35;
const MIN_COLUMN_WIDTH = 112;
const AMOUNT_CHARACTER_WIDTH = 10;

export interface Column {
  quote: Quote;
  width: number;
  isSelected: boolean;
  /** True for the selected one of several columns. */
  isHighlighted: boolean;
  onSelect: () => void;
}

function calculateColumnWidth(quotes: Quote[], windowWidth: number, fontScale: number): number {
  const longestTotalLength = Math.max(...quotes.map(({ price }) => formatRupees(price?.totalPaise ?? 0).length));
  const contentWidth = Math.max(MIN_COLUMN_WIDTH, longestTotalLength * AMOUNT_CHARACTER_WIDTH + spacing.sm) * fontScale;
  if (quotes.length * contentWidth <= windowWidth) return windowWidth / quotes.length;

  const wholeColumnCount = Math.max(1, Math.floor(windowWidth / contentWidth - PARTIAL_COLUMN_FRACTION));
  return windowWidth / (wholeColumnCount + PARTIAL_COLUMN_FRACTION);
}

export function useComparisonColumns(
  quotes: Quote[],
  selectedQuoteId: string | undefined,
  onSelect: (quoteId: string) => void,
): Column[] {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = calculateColumnWidth(quotes, windowWidth, fontScale);
  return quotes.map((quote) => ({
    quote,
    width,
    isSelected: quote.id === selectedQuoteId,
    isHighlighted: quote.id === selectedQuoteId && quotes.length > 1,
    onSelect: () => onSelect(quote.id),
  }));
}
