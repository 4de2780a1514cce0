import { formatRupeesExact } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineSummary, type OrderLine } from '../../components/shipment/LineList';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { SellerOrder } from '../../hooks/useSellerOrders';
import { CopyButton } from './CopyButton';
import { getLineValues } from './invoiceValues';

const COPY_ICON_SIZE = 11;

/** A line with the values that its invoice row needs. A press copies each. */
export function InvoiceLine({ line, order }: { line: OrderLine; order: SellerOrder }): ReactElement {
  const { t } = useTranslation('seller');
  const { getUnitName } = useFormatters();

  return (
    <>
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
              <Icon name="copy-outline" color="primary" size={COPY_ICON_SIZE} />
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
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.imageFill,
  },
  cell: {
    minWidth: '33.3%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
