import { formatRupeesExact, getTradeName, listOrderableLines } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Group } from '../../components/Group';
import { ProductImage } from '../../components/ProductImage';
import { SectionLabel } from '../../components/SectionLabel';
import { TotalsBreakdown } from '../../components/TotalsBreakdown';
import { sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { CartView } from '../../services/offline/cartView';

/** One row for each seller that will ship, above the order's totals. */
export function ShipmentSummary({ cart }: { cart: CartView }): ReactElement {
  const { t } = useTranslation('cart');
  const { formatWeekdayDate } = useFormatters();
  const shipments = cart.groups.flatMap((group) =>
    group.eta ? { ...group, eta: group.eta, lines: listOrderableLines(group) } : [],
  );

  return (
    <>
      <SectionLabel title={t('checkout.shipments', { count: shipments.length })} />
      <Group isPadded>
        {shipments.map(({ seller, lines, eta, totalPaise }) => (
          <View key={seller.id} accessible style={styles.row}>
            <ProductImage url={lines[0]?.thumbnailUrl} size={sizes.touchTarget} />
            <View style={styles.texts}>
              <AppText variant="smallStrong">{getTradeName(seller.legalName)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {`${t('summary.items', { count: lines.length })} · ${t('group.arrives', { date: formatWeekdayDate(eta) })}`}
              </AppText>
            </View>
            <AppText variant="smallStrong" isTabular>
              {formatRupeesExact(totalPaise)}
            </AppText>
          </View>
        ))}
        <Divider />
        <TotalsBreakdown totals={cart} deliveryStateCode={cart.deliveryStateCode} />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
