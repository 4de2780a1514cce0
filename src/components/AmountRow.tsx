import { formatRupeesExact } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';

interface AmountRowProps {
  label: string;
  /** Paise, or the text that stands in for an amount. */
  amount: number | string;
  color?: ColorName;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, color, isTotal = false }: AmountRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal || color ? 'strong' : 'body'} color={color} isTabular>
        {typeof amount === 'number' ? formatRupeesExact(amount) : amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  label: { flex: 1 },
});
