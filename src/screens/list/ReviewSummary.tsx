import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, sizes, spacing } from '../../constants/theme';
import type { ReviewLine } from './reviewLines';

const TILES = [
  { status: 'ready', color: 'success' },
  { status: 'check', color: 'pending' },
  { status: 'quote', color: 'info' },
] as const;

export function ReviewSummary({ lines }: { lines: ReviewLine[] }): ReactElement {
  const { t } = useTranslation('list');
  return (
    <View style={styles.row}>
      {TILES.map(({ status, color }, index) => {
        const count = lines.filter((line) => line.status === status).length;
        return (
          <View key={status} accessible style={[styles.tile, index > 0 && styles.separated]}>
            <AppText variant="heading" color={count > 0 ? color : 'textSecondary'} align="center" isTabular>
              {count}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {t(`review.counts.${status}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: spacing.xs, paddingBottom: spacing.md },
  tile: { flex: 1, paddingHorizontal: spacing.sm },
  separated: { borderLeftWidth: sizes.border, borderLeftColor: colors.hairline },
});
