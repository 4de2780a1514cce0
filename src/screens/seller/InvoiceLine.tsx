import { formatRupeesExact, INVOICEABLE_STATUSES } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineSummary, type OrderLine } from '../../components/shipment/LineSummary';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { SellerOrder } from '../../hooks/useSellerOrders';
import { CopyButton } from './CopyButton';
import { getLineValues } from './invoiceValues';

/** A line with the values that its invoice row needs, while the order can take an invoice. A press copies each. */
export function InvoiceLine({ line, order }: { line: OrderLine; order: SellerOrder }): ReactElement {
  const { t } = useTranslation('seller');
  const { getUnitName } = useFormatters();
  if (!INVOICEABLE_STATUSES.includes(order.status)) return <LineSummary line={line} />;

  return (
    <View style={styles.line}>
      <CopyButton value={{ label: t('values.itemName'), text: line.name }}>
        <LineSummary line={line} />
      </CopyButton>
      <View style={styles.grid}>
        {getLineValues(t, line, order, getUnitName(line.unit, line.qty)).map((value) => (
          <CopyButton key={value.label} value={value} style={styles.cell}>
            <View style={styles.labelRow}>
              <AppText variant="caption" color="textSecondary">
                {value.label}
              </AppText>
              <Icon name="copy-outline" color="primary" size={sizes.iconSmall} />
            </View>
            <AppText variant="smallStrong">{value.text}</AppText>
          </CopyButton>
        ))}
      </View>
      {line.shippingSharePaise > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('values.shippingShare', { amount: formatRupeesExact(line.shippingSharePaise) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm, marginBottom: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.imageFill,
  },
  cell: {
    width: '50%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
