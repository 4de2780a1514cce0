import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { LinePreview } from '../../components/shipment/LinePreview';
import { TotalsBreakdown } from '../../components/TotalsBreakdown';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Schema } from '../../services/api/types';
import { ProductLine } from './ProductLine';

interface ShipmentItemsProps {
  order: Schema<'Order'>;
  subOrder: Schema<'SubOrder'>;
}

export function ShipmentItems({ order, subOrder }: ShipmentItemsProps): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(order.subOrders.length === 1);
  const { legalName, gstin } = subOrder.seller;

  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="bodyMedium" style={styles.title}>
          {t('shipment.itemsAndTax')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={sizes.iconMedium} />
      </Touchable>
      {isExpanded && (
        <View style={styles.content}>
          <LinePreview
            lines={subOrder.lines}
            renderLine={(line) => <ProductLine line={line} />}
            onSeeAll={() => navigation.navigate('ShipmentLines', { orderId: order.id, subOrderId: subOrder.id })}
          />
          <Divider />
          <TotalsBreakdown
            totals={subOrder}
            lines={subOrder.lines}
            deliveryStateCode={order.deliveryAddress.stateCode}
          />
          <AppText variant="caption" color="textSecondary">
            {t('shipment.soldBy', { legalName })}
            {gstin ? `\nGSTIN ${gstin}` : null}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
