import { formatRupees, formatWholeNumber, getTradeName, INVOICEABLE_STATUSES, isSubOrderOpen } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProductImage } from '../../components/ProductImage';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { SellerStatusPill } from './SellerStatusPill';

export function SellerOrderRow({ order }: { order: Schema<'SellerOrderSummary'> }): ReactElement {
  const { t } = useTranslation('seller');
  const { formatDate, formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  const { status, firstLine, lineCount } = order;

  const firstItem = `${formatWholeNumber(firstLine.qty)} × ${firstLine.name}`;
  const destination = `${order.city} ${order.pincode}`;
  const isInvoiceDue = INVOICEABLE_STATUSES.includes(status) && !order.hasInvoice;

  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('SellerOrder', { subOrderId: order.id })}
      style={styles.container}
    >
      <View style={styles.row}>
        <AppText variant="small" color="textSecondary" style={styles.fill}>
          <AppText variant="strong">{order.reference}</AppText> · {formatRelativeDate(order.orderedAt)}
        </AppText>
        <SellerStatusPill status={status} />
      </View>
      <View style={styles.row}>
        <ProductImage url={firstLine.thumbnailUrl} />
        <View style={styles.texts}>
          <View style={styles.row}>
            <AppText variant="bodyMedium" numberOfLines={1} style={styles.fill}>
              {getTradeName(order.buyerName)}
            </AppText>
            <AppText variant="strong">{formatRupees(order.totalPaise)}</AppText>
          </View>
          <View style={styles.row}>
            <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.fill}>
              {firstItem}
            </AppText>
            {lineCount > 1 && (
              <AppText variant="small" color="textSecondary">
                {t('inbox.moreItems', { count: lineCount - 1 })}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.destination}>
          <Icon name="location-outline" color="textSecondary" size={sizes.iconSmall} />
          <AppText variant="caption" color="textSecondary" style={styles.shrink}>
            {isSubOrderOpen(status) ? t('inbox.deliverBy', { destination, date: formatDate(order.eta) }) : destination}
          </AppText>
        </View>
        <View style={styles.pills}>
          {isInvoiceDue && <StatusPill tone="neutral" label={t('filters.invoice_due')} />}
          {order.hasOpenClaim && <StatusPill tone="danger" label={t('inbox.problemReported')} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  texts: { flex: 1, gap: spacing.xs / 2 },
  shrink: { flexShrink: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  pills: { flexDirection: 'row', gap: spacing.xs },
  destination: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
