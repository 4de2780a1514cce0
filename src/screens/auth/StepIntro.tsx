import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';

export const STEP_COUNT = 2;

interface StepIntroProps {
  /** Counts from 1. */
  step: number;
  title: string;
  subtitle: string;
}

/** The progress bars, question and explanation at the top of an onboarding step. */
export function StepIntro({ step, title, subtitle }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={styles.bars}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} style={[styles.bar, index < step && styles.reached]} />
        ))}
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  bars: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.lg },
  bar: { flex: 1, height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
});
