import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OrderStatusPill } from '../../components/OrderStatusPill';
import { ProductImage } from '../../components/ProductImage';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderSummary } from '../../hooks/useOrders';

export function RecentOrderRow({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation('home');
  const { formatRelativeDate, formatWeekdayDate } = useFormatters();
  const navigation = useAppNavigation();
  const dateText =
    order.nextEta && order.status !== 'payment_pending'
      ? t('orders.arrives', { date: formatWeekdayDate(order.nextEta) })
      : formatRelativeDate(order.createdAt);

  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      style={styles.row}
    >
      <ProductImage url={order.previewLines[0]?.thumbnailUrl} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="strong">{order.reference}</AppText>
          <OrderStatusPill order={order} />
        </View>
        <AppText variant="small" color="textSecondary">
          {`${formatRupees(order.totalPaise)} · ${dateText}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
