import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';

/** A hairline. Also fits a list's `ItemSeparatorComponent`. */
export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** The strip of page between two groups. Also fits a list's `ItemSeparatorComponent`. */
export function GroupGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  divider: { height: sizes.border, backgroundColor: colors.hairline },
  gap: { height: spacing.sm },
});
