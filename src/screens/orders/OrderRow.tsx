import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderSummary } from '../../hooks/useOrders';
import { usePaymentMinutesLeft } from '../../hooks/usePaymentMinutesLeft';
import { AppText } from '../../components/AppText';
import { OrderStatusPill } from '../../components/OrderStatusPill';
import { ProductImage } from '../../components/ProductImage';
import { RetryPaymentButton } from '../../components/RetryPaymentButton';
import { Touchable } from '../../components/Touchable';

/** Returns what happens next with the order, or how it ended. */
function useOrderCaption(order: OrderSummary, minutesLeft: number): string {
  const { t } = useTranslation('cart');
  const { formatDate, formatWeekdayDate } = useFormatters();

  if (order.status === 'payment_pending') {
    return minutesLeft > 0 ? t('orderRow.reserved', { count: minutesLeft }) : t('orderRow.expired');
  }
  if (order.nextEta) return t('orderRow.nextDelivery', { date: formatWeekdayDate(order.nextEta) });
  if (order.status === 'completed') return t(order.hasInvoice ? 'orderRow.invoiceReady' : 'orderRow.invoiceAwaited');
  if (order.refund) {
    const { paidAt } = order.refund;
    return paidAt ? t('orderRow.refunded', { date: formatDate(paidAt) }) : t('orderRow.refundPending');
  }
  if (order.cancellationReason)
    return t(order.cancellationReason === 'expired' ? 'orderRow.expired' : 'orderRow.notCharged');
  return t('orderRow.creditReleased');
}

/** An order in a list. It draws no background, so put it in a `Group`. */
export function OrderRow({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatters();
  const minutesLeft = usePaymentMinutesLeft(order);
  const caption = useOrderCaption(order, minutesLeft);
  const name = order.previewLines[0]?.name ?? '';

  return (
    <View>
      <Touchable
        feedback="highlight"
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
        style={styles.content}
      >
        <View style={styles.row}>
          <AppText variant="small" color="textSecondary" style={styles.fill}>
            <AppText variant="strong">{order.reference}</AppText>
            {` · ${formatRelativeDate(order.createdAt)}`}
          </AppText>
          <OrderStatusPill order={order} />
        </View>
        <View style={styles.row}>
          {order.previewLines.map((line, index) => (
            <ProductImage key={index} url={line.thumbnailUrl} />
          ))}
          <View style={styles.fill}>
            <AppText variant="strong" align="right">
              {formatRupees(order.totalPaise)}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="right">
              {caption}
            </AppText>
          </View>
        </View>
        <View style={styles.row}>
          <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {order.lineCount > 1 && (
            <AppText variant="smallMedium" color="textSecondary" style={styles.moreLines}>
              {t('orderRow.moreLines', { count: order.lineCount - 1 })}
            </AppText>
          )}
        </View>
      </Touchable>
      {minutesLeft > 0 && (
        <View style={styles.action}>
          <RetryPaymentButton key={order.id} orderId={order.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  moreLines: { flexShrink: 0 },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
