import { formatRupees } from '@dhuri/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { colors, sizes, spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';
import { RevealLinesButton } from '../lines/RevealLinesButton';
import { useRevealedLines } from '../lines/useRevealedLines';
import { SellerCell, ValueCell, type Column } from './ComparisonCells';
import { useComparisonRows, type ComparisonRow } from './useComparisonRows';

/** The share of the next column that stays in view, which shows that the table scrolls. */
const PEEK_FRACTION = 0.35;
const MIN_COLUMN_WIDTH = 112;
const AMOUNT_CHARACTER_WIDTH = 10;

function calculateColumnWidth(quotes: Schema<'ComparedQuote'>[], windowWidth: number, fontScale: number): number {
  const longestTotalLength = Math.max(...quotes.map(({ price }) => formatRupees(price?.totalPaise ?? 0).length));
  const contentWidth = Math.max(MIN_COLUMN_WIDTH, longestTotalLength * AMOUNT_CHARACTER_WIDTH + spacing.sm) * fontScale;
  if (quotes.length * contentWidth <= windowWidth) return windowWidth / quotes.length;

  const wholeColumnCount = Math.max(1, Math.floor(windowWidth / contentWidth - PEEK_FRACTION));
  return windowWidth / (wholeColumnCount + PEEK_FRACTION);
}

interface ComparisonTableProps {
  rfq: Schema<'Rfq'>;
  selectedQuoteId: string;
  onSelect: (quoteId: string) => void;
}

/** One column per quote. The columns scroll sideways together, under row headings that stay in place. */
export function ComparisonTable({ rfq, selectedQuoteId, onSelect }: ComparisonTableProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { itemRows, termRows } = useComparisonRows(rfq);
  const lines = useRevealedLines(itemRows.length);
  const scrollX = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  const width = calculateColumnWidth(rfq.quotes, windowWidth, fontScale);
  const columns = rfq.quotes.map((quote): Column => ({
    quote,
    width,
    isSelected: quote.id === selectedQuoteId,
    onSelect: () => onSelect(quote.id),
  }));

  const renderPinnedRow = (content: ReactNode) => (
    <View role="row" style={styles.pinnedRow}>
      <Animated.View role="rowheader" style={[{ width: windowWidth }, pinnedStyle]}>
        {content}
      </Animated.View>
    </View>
  );

  const renderRow = ({ heading, getContent }: ComparisonRow, index: number) => (
    <Fragment key={index}>
      {renderPinnedRow(
        <AppText variant="captionStrong" color="textSecondary" style={styles.heading}>
          {heading}
        </AppText>,
      )}
      <View role="row" style={styles.row}>
        {columns.map((column) => (
          <ValueCell key={column.quote.id} column={column} content={getContent(column.quote)} />
        ))}
      </View>
    </Fragment>
  );

  return (
    <Group>
      <Animated.ScrollView horizontal bounces={false} onScroll={scrollHandler} scrollEventThrottle={1}>
        <View role="table">
          <View role="row" style={styles.row}>
            {columns.map((column) => (
              <SellerCell key={column.quote.id} {...column} />
            ))}
          </View>
          {itemRows.slice(0, lines.revealedCount).map(renderRow)}
          {lines.hiddenCount > 0 && renderPinnedRow(<RevealLinesButton lines={lines} />)}
          {termRows.map(renderRow)}
        </View>
      </Animated.ScrollView>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pinnedRow: {
    backgroundColor: colors.imageFill,
    borderColor: colors.hairline,
    borderTopWidth: sizes.border,
    borderBottomWidth: sizes.border,
  },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
