import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';

interface AmountCardProps {
  label: string;
  /** Shown opposite the label, such as the period that the amount covers. */
  qualifier: string;
  amount: string;
  children: ReactNode;
}

/** A large amount on the brand gradient, above its details. */
export function AmountCard({ label, qualifier, amount, children }: AmountCardProps): ReactElement {
  return (
    <BrandGradient style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="sectionLabel" color="textInverseSecondary">
          {label}
        </AppText>
        <AppText variant="smallStrong" color="textInverse">
          {qualifier}
        </AppText>
      </View>
      <AppText variant="amount" color="textInverse">
        {amount}
      </AppText>
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
