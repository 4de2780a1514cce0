import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LedgerSummary, type LedgerSummaryProps } from '../../components/LedgerSummary';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';

interface ReportRowProps extends LedgerSummaryProps {
  /** Flags missing invoices. */
  warning?: string;
  /** A download button, which sits beside the pressable part of the row. */
  action: ReactNode;
  onPress: () => void;
}

export function ReportRow({ warning, action, onPress, ...summary }: ReportRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <Touchable onPress={onPress} style={styles.content}>
        <LedgerSummary {...summary} hasChevron />
        {warning ? <StatusPill tone="pending" label={warning} /> : null}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1, gap: spacing.xs, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    marginTop: spacing.md,
  },
});
