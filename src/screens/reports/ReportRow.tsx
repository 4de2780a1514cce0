import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';

interface ReportRowProps {
  title: string;
  subtitle: string;
  amount: string;
  amountCaption: string;
  /** Flags missing invoices. */
  warning?: string;
  /** A download button, which sits beside the pressable part of the row. */
  action: ReactNode;
  onPress: () => void;
}

export function ReportRow({
  title,
  subtitle,
  amount,
  amountCaption,
  warning,
  action,
  onPress,
}: ReportRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={2} style={styles.fill}>
            {title} <Icon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />
          </AppText>
          <AppText variant="strong" isTabular>
            {amount}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="small" color="textSecondary" style={styles.fill}>
            {subtitle}
          </AppText>
          <AppText variant="small" color="textSecondary" isTabular>
            {amountCaption}
          </AppText>
        </View>
        {warning ? <StatusPill tone="pending" label={warning} /> : null}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1, gap: spacing.xs, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  fill: { flex: 1 },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    marginTop: spacing.md,
  },
});
