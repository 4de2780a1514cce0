import { formatRupees, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProductImage } from '../../../components/ProductImage';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { showToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { VerifiedBadge } from '../../../components/VerifiedBadge';
import { colors, spacing } from '../../../constants/theme';
import { useCartQuantity } from '../../../hooks/useCart';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import type { Schema } from '../../../services/api/types';
import { bindMeasurements } from '../../../utils/bindMeasurements';
import { describeDelivery, getProductTitle, listKeySpecs } from '../productText';
import { useCartActions } from '../useCartActions';

export const ROW_IMAGE_SIZE = 96;
const ADD_BUTTON_WIDTH = 68;

function KeySpecs({ product }: { product: Schema<'ProductSummary'> }): ReactElement {
  return (
    <View style={styles.specs}>
      {listKeySpecs(product).map(({ name, value }) => (
        <AppText key={name} variant="caption" color="textSecondary" numberOfLines={1}>
          {name} <AppText variant="caption">{value}</AppText>
        </AppText>
      ))}
    </View>
  );
}

function PriceLines({ product }: { product: Schema<'ProductSummary'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const { getUnitName, formatQuantity } = useFormatters();
  const lastTier = product.priceTiers.at(-1);

  return (
    <View style={styles.price}>
      <View style={styles.unitPrice}>
        <AppText variant="heading">{formatRupees(product.unitPaise)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('price.perUnitPlusGst', { unit: getUnitName(product.unit) })}
        </AppText>
      </View>
      {product.stock === 0 && (
        <AppText variant="captionStrong" color="danger">
          {t('stock.none')}
        </AppText>
      )}
      {product.stock > 0 && lastTier && lastTier.unitPaise < product.unitPaise && (
        <AppText variant="captionStrong" color="success">
          {t('price.fromQuantity', {
            price: formatRupees(lastTier.unitPaise),
            quantity: formatQuantity(lastTier.minQty, product.unit),
          })}
        </AppText>
      )}
    </View>
  );
}

function SellerLine({ product }: { product: Schema<'ProductSummary'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const formatters = useFormatters();

  return (
    <View style={styles.seller}>
      <VerifiedBadge />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
        {getTradeName(product.seller.name)}
      </AppText>
      <AppText variant="captionStrong" color={product.delivery?.isDeliverable ? 'text' : 'pending'}>
        {describeDelivery(product, t, formatters)}
      </AppText>
    </View>
  );
}

export function ProductRow({ product }: { product: Schema<'ProductSummary'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const openProduct = useOpenProduct();
  const cartQty = useCartQuantity(product.id);
  const { addToCart, setCartQuantity } = useCartActions();

  return (
    <View style={styles.container}>
      <View>
        <Touchable feedback="highlight" onPress={() => openProduct(product.id)} style={styles.row}>
          <View style={styles.product}>
            <ProductImage url={product.thumbnailUrl} size={ROW_IMAGE_SIZE} />
            <View style={styles.texts}>
              <AppText variant="strong" numberOfLines={3}>
                {bindMeasurements(getProductTitle(product))}
              </AppText>
              <KeySpecs product={product} />
              <PriceLines product={product} />
            </View>
          </View>
          <SellerLine product={product} />
        </Touchable>
        {/* A sibling of the row, because a screen reader cannot reach a button inside another. */}
        {cartQty === 0 && product.stock > 0 && (
          <Button
            variant="tinted"
            size="small"
            label={t('cart.add')}
            aria-label={t('cart.addNamed', { name: getProductTitle(product) })}
            onPress={() => addToCart({ product, qty: 1 })}
            style={styles.addButton}
          />
        )}
      </View>
      {cartQty > 0 && (
        <View style={styles.cartRow}>
          <AppText variant="smallStrong" color="primary" style={styles.fill}>
            {t('cart.inCart')}
          </AppText>
          <QuantityStepper
            value={cartQty}
            max={product.stock}
            itemName={product.name}
            onChange={(qty) => setCartQuantity({ product, qty })}
            onRemove={() => setCartQuantity({ product, qty: 0 })}
            onExceedMax={() => showToast({ tone: 'info', message: t('stock.only', { count: product.stock }) })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.surface },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  product: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  specs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  unitPrice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  price: { marginTop: 'auto', minHeight: spacing.xxl + spacing.sm, paddingRight: ADD_BUTTON_WIDTH },
  seller: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl + spacing.xs,
    minWidth: ADD_BUTTON_WIDTH - spacing.sm,
  },
  cartRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
