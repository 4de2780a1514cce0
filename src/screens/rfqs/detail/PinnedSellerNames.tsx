import { getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { colors, shadows, spacing } from '../../../constants/theme';
import type { Column } from './useComparisonColumns';

interface PinnedSellerNamesProps {
  columns: Column[];
  /** The horizontal scroll offset of the table. */
  scrollX: SharedValue<number>;
}

/** Names the table's columns at the top of the screen. Screen readers get the seller's name from each cell instead. */
export function PinnedSellerNames({ columns, scrollX }: PinnedSellerNamesProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View aria-hidden style={styles.bar}>
      <Animated.View style={[styles.row, offsetStyle]}>
        {columns.map(({ quote, width, isSelected }) => (
          <View key={quote.id} style={[styles.cell, { width }, isSelected && styles.selected]}>
            <AppText variant="captionStrong" align="center" numberOfLines={2}>
              {getTradeName(quote.seller.legalName)}
            </AppText>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  row: { flexDirection: 'row' },
  cell: { justifyContent: 'center', padding: spacing.sm },
  selected: { backgroundColor: colors.primaryTint },
});
