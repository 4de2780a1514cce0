import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';

const DOT_SIZE = 6;

interface StatusPillProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function StatusPill({ label, tone, hasDot }: StatusPillProps): ReactElement {
  const { text, fill } = tones[tone];
  // The outer row keeps the pill at its own width in a column, without overriding a parent row's alignment.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[text] }]} />}
        <AppText variant="captionStrong" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
