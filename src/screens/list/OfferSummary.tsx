import { formatRupees, getTierUnitPaise, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProductImage } from '../../components/ProductImage';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { bindMeasurements } from '../../utils/bindMeasurements';
import { getProductTitle } from '../catalog/productText';
import { getBlocker, type ListProduct } from './reviewLines';

export const OFFER_IMAGE_SIZE = 56;

/** A product with its unit price for `qty`, its seller, and its arrival date or why it cannot be ordered. */
export function OfferSummary({ product, qty }: { product: ListProduct; qty: number }): ReactElement {
  const { t } = useTranslation('list');
  const { formatWeekdayDate, getUnitName } = useFormatters();
  const { priceTiers, unit, seller, delivery, stock } = product;
  const blocker = getBlocker(product, qty);
  const price = t('offer.price', { price: formatRupees(getTierUnitPaise(priceTiers, qty)), unit: getUnitName(unit) });
  const arrival = delivery?.isDeliverable ? t('offer.arrival', { date: formatWeekdayDate(delivery.eta) }) : null;

  return (
    <View style={styles.row}>
      <ProductImage url={product.thumbnailUrl} size={OFFER_IMAGE_SIZE} />
      <View style={styles.texts}>
        <AppText variant="strong">{bindMeasurements(getProductTitle(product))}</AppText>
        <AppText variant="small" color="textSecondary">
          {arrival && !blocker ? `${price} · ${arrival}` : price}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {getTradeName(seller.name)}
        </AppText>
        {blocker && (
          <AppText variant="smallStrong" color="danger">
            {t(`offer.blockers.${blocker}`, { stock })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
