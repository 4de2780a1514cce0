import { calculateTotals, formatRupees, formatWholeNumber, getTierUnitPaise } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StatusPill } from '../../../components/StatusPill';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import { bindMeasurements } from '../../../utils/bindMeasurements';
import { TierPicker } from './TierPicker';

const LOW_STOCK_COUNT = 10;

interface ProductPricingProps {
  product: Schema<'Product'>;
  qty: number;
  onChangeQty: (qty: number) => void;
}

function StockPill({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation('catalog');
  if (stock === 0) return <StatusPill tone="danger" label={t('stock.none')} />;
  if (stock <= LOW_STOCK_COUNT) return <StatusPill tone="pending" label={t('stock.only', { count: stock })} />;
  return <StatusPill tone="success" label={t('stock.available', { total: formatWholeNumber(stock) })} />;
}

/** The name, the stock and the unit price at the chosen quantity. */
export function ProductPricing({ product, qty, onChangeQty }: ProductPricingProps): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const { getUnitName } = useFormatters();
  const { brand, gstRatePct, priceTiers } = product;

  const unitPaise = getTierUnitPaise(priceTiers, qty);
  const unitWithTaxPaise = calculateTotals({
    taxSplit: 'inter',
    shippingPaise: 0,
    lines: [{ qty: 1, unitPaise, gstRatePct }],
  }).totalPaise;
  const nextTier = priceTiers.find((tier) => tier.minQty > qty && tier.minQty <= product.stock);

  return (
    <>
      <View style={styles.identity}>
        <TextButton
          label={brand}
          aria-label={t('product.moreFrom', { name: brand })}
          onPress={() => navigation.push('ProductResults', { brand })}
        />
        <AppText variant="small" color="textSecondary" numberOfLines={1} selectable style={styles.partNumber}>
          {product.partNumber && `· ${product.partNumber}`}
        </AppText>
        <StockPill stock={product.stock} />
      </View>
      <AppText role="heading" variant="heading">
        {bindMeasurements(product.name)}
      </AppText>
      <View accessible style={styles.price}>
        <AppText variant="amount">{formatRupees(unitPaise)}</AppText>
        <AppText variant="small" color="textSecondary">
          {t('price.perUnitWithGst', {
            unit: getUnitName(product.unit),
            price: formatRupees(unitWithTaxPaise),
            rate: gstRatePct,
          })}
        </AppText>
      </View>
      {priceTiers.length > 1 && <TierPicker product={product} qty={qty} onSelect={onChangeQty} />}
      {nextTier && (
        <AppText variant="small" color="textSecondary">
          {t('price.nextTier', {
            extra: formatWholeNumber(nextTier.minQty - qty),
            price: formatRupees(nextTier.unitPaise),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  partNumber: { flex: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
