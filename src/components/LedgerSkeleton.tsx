import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { ListSkeleton, Skeleton } from './Skeleton';

const CARD_HEIGHT = 112;

/** The shape of an `AmountCard` above the rows of a statement or a report. */
export function LedgerSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.card}>
        <Skeleton height={CARD_HEIGHT} />
      </View>
      <ListSkeleton rowCount={5} imageSize={0} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
});
