import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../../constants/theme';

/** A row of cells, moved sideways by the comparison's `offset`. */
export function ColumnTrack({ offset, children }: { offset: SharedValue<number>; children: ReactNode }): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.cells, offsetStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.surface },
  cells: { flexDirection: 'row' },
});
