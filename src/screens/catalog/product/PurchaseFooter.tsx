import { formatRupees, formatWholeNumber, getTierUnitPaise } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { spacing } from '../../../constants/theme';
import { useAppNavigation, useOpenCart } from '../../../hooks/useAppNavigation';
import type { Schema } from '../../../services/api/types';
import { getProductTitle } from '../productText';
import { useCartActions } from '../useCartActions';

const RFQ_SPEC_COUNT = 4;

interface PurchaseFooterProps {
  product: Schema<'Product'>;
  qty: number;
  cartQty: number;
  /** True while `product` is the previous size and the chosen one loads. */
  isStale: boolean;
  onChangeQty: (qty: number) => void;
}

/** The quantity may exceed the stock, because a quote can be requested for any quantity. */
export function PurchaseFooter({ product, qty, cartQty, isStale, onChangeQty }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const openCart = useOpenCart();
  const { addToCart } = useCartActions();
  const unitPaise = getTierUnitPaise(product.priceTiers, qty);
  const isOverStock = qty > product.stock;
  const stockText = product.stock === 0 ? t('stock.none') : t('stock.only', { count: product.stock });

  function requestQuote(): void {
    const spec = product.specs
      .slice(0, RFQ_SPEC_COUNT)
      .map(({ name, value }) => `${name}: ${value}`)
      .join(', ');
    const items = [{ desc: getProductTitle(product), spec, qty, unit: product.unit }];
    navigation.navigate('RfqCreate', { prefill: { title: product.name, categoryId: product.categoryId, items } });
  }

  return (
    <>
      <View style={styles.row}>
        <QuantityStepper value={qty} onChange={onChangeQty} />
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText variant="heading" align="right">
            {formatRupees(qty * unitPaise)}
          </AppText>
          <AppText
            variant={isOverStock ? 'captionStrong' : 'caption'}
            color={isOverStock ? 'danger' : 'textSecondary'}
            align="right"
          >
            {isOverStock
              ? stockText
              : t('price.lineBeforeGst', { quantity: formatWholeNumber(qty), price: formatRupees(unitPaise) })}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button variant="tinted" label={t('product.requestQuote')} isDisabled={isStale} onPress={requestQuote} />
        {qty === cartQty ? (
          <Button label={t('cart.view')} onPress={openCart} />
        ) : (
          <Button
            label={cartQty === 0 ? t('cart.addToCart') : t('cart.update')}
            isDisabled={isOverStock || isStale}
            onPress={() => addToCart({ product, qty }, { hasCartAction: false })}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
