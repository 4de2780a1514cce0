import { formatWholeNumber } from '@dhuri/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';

interface RfqRowProps {
  rfq: Pick<Schema<'RfqSummary'>, 'title' | 'firstItem' | 'itemCount'>;
  /** A status pill. */
  status: ReactNode;
  caption: string;
  captionIcon: IconName;
  amount?: string;
  /** A small button beside the caption. */
  action?: ReactNode;
  onPress: () => void;
}

/** A row of the buyer's requests, the seller's open RFQs or the seller's quotes. */
export function RfqRow({ rfq, status, caption, captionIcon, amount, action, onPress }: RfqRowProps): ReactElement {
  const { t } = useTranslation('rfqs');
  const { formatQuantity } = useFormatters();
  const { desc, qty, unit } = rfq.firstItem;
  const item = `${unit === 'piece' ? formatWholeNumber(qty) : formatQuantity(qty, unit)} × ${desc}`;

  const captionLine = (
    <View style={styles.captionLine}>
      <Icon name={captionIcon} color="textSecondary" size={sizes.iconSmall} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {caption}
      </AppText>
      {amount ? (
        <AppText variant="strong" isTabular>
          {amount}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <View style={styles.container}>
      <Touchable feedback="highlight" onPress={() => onPress()} style={[styles.body, !action && styles.wholeRow]}>
        <View style={styles.titleLine}>
          <AppText variant="strong" numberOfLines={2} style={styles.text}>
            {rfq.title}
          </AppText>
          <View style={styles.status}>{status}</View>
        </View>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {rfq.itemCount > 1 ? t('itemAndMore', { item, otherCount: rfq.itemCount - 1 }) : item}
        </AppText>
        {!action && captionLine}
      </Touchable>
      {/* The action is outside the row's own button, because a screen reader cannot reach a nested one. */}
      {action ? (
        <View style={styles.actionLine}>
          <Touchable onPress={() => onPress()} style={styles.captionTarget}>
            {captionLine}
          </Touchable>
          {action}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.surface },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  wholeRow: { paddingBottom: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.xl },
  text: { flex: 1 },
  status: { maxWidth: '45%' },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: spacing.xl },
  actionLine: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  captionTarget: { flex: 1, justifyContent: 'center' },
});
