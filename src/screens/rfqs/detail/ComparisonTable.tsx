import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { colors, sizes, spacing } from '../../../constants/theme';
import { ColumnTrack } from './ColumnTrack';
import { SellerCell, ValueCell } from './ComparisonCells';
import type { Column } from './useComparisonColumns';
import type { ComparisonRow } from './useComparisonRows';

interface ComparisonTableProps {
  rows: ComparisonRow[];
  columns: Column[];
  offset: SharedValue<number>;
  /** Starts the table with each seller's name, labels and radio button. */
  hasSellerRow?: boolean;
}

/** One column per quote. The columns move sideways by `offset`, under row headings that stay in place. */
export function ComparisonTable({ rows, columns, offset, hasSellerRow = false }: ComparisonTableProps): ReactElement {
  return (
    <View role="table">
      {hasSellerRow && (
        <View role="row">
          <ColumnTrack offset={offset}>
            {columns.map((column) => (
              <SellerCell key={column.quote.id} {...column} />
            ))}
          </ColumnTrack>
        </View>
      )}
      {rows.map(({ heading, getContent }, index) => (
        <View key={index} role="row">
          <View role="rowheader" style={styles.heading}>
            <AppText variant="captionStrong" color="textSecondary">
              {heading}
            </AppText>
          </View>
          <ColumnTrack offset={offset}>
            {columns.map((column) => (
              <ValueCell key={column.quote.id} column={column} content={getContent(column.quote)} />
            ))}
          </ColumnTrack>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.imageFill,
    borderColor: colors.hairline,
    borderTopWidth: sizes.border,
    borderBottomWidth: sizes.border,
  },
});
