import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { LineList, LineSummary, type OrderLine } from '../../components/shipment/LineList';
import { TotalsBreakdown } from '../../components/TotalsBreakdown';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Schema } from '../../services/api/types';

interface ShipmentItemsProps {
  subOrder: Schema<'SubOrder'>;
  deliveryStateCode: string;
  isInitiallyExpanded: boolean;
}

/** A line from a quote has no product to open. */
function ProductLine({ line }: { line: OrderLine }): ReactElement {
  const navigation = useAppNavigation();
  const { productId } = line;
  if (productId === null) return <LineSummary line={line} />;
  return (
    <Touchable onPress={() => navigation.navigate('Product', { productId })}>
      <LineSummary line={line} />
    </Touchable>
  );
}

export function ShipmentItems({ subOrder, deliveryStateCode, isInitiallyExpanded }: ShipmentItemsProps): ReactElement {
  const { t } = useTranslation('orders');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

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
          <LineList lines={subOrder.lines} renderLine={(line) => <ProductLine line={line} />} />
          <Divider />
          <TotalsBreakdown totals={subOrder} lines={subOrder.lines} deliveryStateCode={deliveryStateCode} />
          <AppText variant="caption" color="textSecondary">
            {t('shipment.soldBy', { legalName: subOrder.seller.legalName, gstin: subOrder.seller.gstin })}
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
