import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { colors, sizes, spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';
import { RevealLinesButton } from '../lines/RevealLinesButton';
import { useRevealedLines } from '../lines/useRevealedLines';
import { SellerCell, ValueCell } from './ComparisonCells';
import type { Column } from './useComparisonColumns';
import { useComparisonRows, type ComparisonRow } from './useComparisonRows';

interface ComparisonTableProps {
  rfq: Schema<'Rfq'>;
  columns: Column[];
  /** Receives the horizontal scroll offset. */
  scrollX: SharedValue<number>;
}

/** One column per quote. The columns scroll sideways together, under row headings that stay in place. */
export function ComparisonTable({ rfq, columns, scrollX }: ComparisonTableProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const { itemRows, termRows } = useComparisonRows(rfq);
  const lines = useRevealedLines(itemRows.length);
  const scrollHandler = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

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
