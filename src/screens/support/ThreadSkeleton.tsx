import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/Group';
import { Skeleton } from '../../components/Skeleton';
import { sizes, spacing } from '../../constants/theme';

/** The shape of a ticket's header, a question and its reply. */
export function ThreadSkeleton(): ReactElement {
  return (
    <>
      <Group isPadded>
        <Skeleton width="28%" height={spacing.xl} />
        <Skeleton width="55%" height={spacing.xl} />
        <Skeleton width="40%" />
      </Group>
      <View style={styles.ownMessage}>
        <Skeleton width="70%" height={sizes.control + spacing.xl} />
      </View>
      <View style={styles.supportMessage}>
        <Skeleton width="70%" height={sizes.control} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignItems: 'flex-end', padding: spacing.lg },
  supportMessage: { paddingHorizontal: spacing.lg },
});
