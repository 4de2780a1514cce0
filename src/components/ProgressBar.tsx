import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../constants/theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'track',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radii.full },
});
