import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface LedgerSummaryProps {
  title: string;
  /** Follows the title, for a row whose right edge holds another control. */
  hasChevron?: boolean;
  subtitle: string;
  amount: string;
  amountColor?: ColorName;
  amountCaption: string;
  amountCaptionColor?: ColorName;
}

/** The two lines of a row in a statement or a report: a title beside its amount, and a caption under each. */
export function LedgerSummary({
  title,
  hasChevron,
  subtitle,
  amount,
  amountColor,
  amountCaption,
  amountCaptionColor = 'textSecondary',
}: LedgerSummaryProps): ReactElement {
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <AppText variant="strong" numberOfLines={2} style={styles.fill}>
          {title} {hasChevron && <Icon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />}
        </AppText>
        <AppText variant="strong" color={amountColor} isTabular>
          {amount}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="small" color="textSecondary" numberOfLines={2} style={styles.fill}>
          {subtitle}
        </AppText>
        <AppText variant="small" color={amountCaptionColor} isTabular>
          {amountCaption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs / 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  fill: { flex: 1 },
});
