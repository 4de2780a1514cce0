import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';

interface DetailHeaderProps {
  /** A status pill. */
  status: ReactNode;
  amount?: string;
  /** For a record that has no amount. */
  title?: string;
  subtitle?: ReactNode;
  /** A small button opposite the status. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Opens a detail screen with the record's status and its amount or title. */
export function DetailHeader({ status, amount, title, subtitle, action, children }: DetailHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.statusRow}>
        <View aria-live="polite" style={styles.status}>
          {status}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {amount ? <AppText variant="amount">{amount}</AppText> : null}
      {title ? <AppText variant="title">{title}</AppText> : null}
      {subtitle ? (
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
      {children ? <View style={styles.children}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    gap: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.hairline,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  status: { flex: 1 },
  action: { marginVertical: -spacing.sm },
  children: { marginTop: spacing.sm, gap: spacing.md },
});
