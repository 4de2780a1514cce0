import { getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { colors, shadows, spacing } from '../../../constants/theme';
import { ColumnTrack } from './ColumnTrack';
import type { Column } from './useComparisonColumns';

interface SellerNamesProps {
  columns: Column[];
  offset: SharedValue<number>;
  /** Floats the names at the top of the screen. */
  isPinned?: boolean;
}

/** Names the comparison's columns. Screen readers get the seller's name from each cell instead. */
export function SellerNames({ columns, offset, isPinned = false }: SellerNamesProps): ReactElement {
  return (
    <View aria-hidden style={isPinned && styles.pinned}>
      <ColumnTrack offset={offset}>
        {columns.map(({ quote, width, isHighlighted }) => (
          <View key={quote.id} style={[styles.cell, { width }, isHighlighted && styles.highlighted]}>
            <AppText variant="captionStrong" align="center" numberOfLines={2}>
              {getTradeName(quote.seller.legalName)}
            </AppText>
          </View>
        ))}
      </ColumnTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none', boxShadow: shadows.raised },
  cell: { justifyContent: 'center', padding: spacing.sm },
  highlighted: { backgroundColor: colors.primaryTint },
});
