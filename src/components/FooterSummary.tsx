import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface FooterSummaryProps {
  amount: string;
  caption: string;
  /** The screen's main button. */
  children: ReactNode;
}

/** A screen footer with an amount beside the main button. */
export function FooterSummary({ amount, caption, children }: FooterSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="heading">{amount}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { minWidth: '42%', maxWidth: '62%' },
  action: { flex: 1 },
});
