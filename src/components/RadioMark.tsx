import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';

const SELECTED_RING_WIDTH = 7;

/** The circle of a radio option. The enclosing control carries the role and the state. */
export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return <View style={[styles.mark, isSelected && styles.selected]} />;
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.full,
    borderWidth: sizes.borderSelected,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: SELECTED_RING_WIDTH, borderColor: colors.primary },
});
