import { formatRupees, getTierUnitPaise } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProductImage } from '../../../components/ProductImage';
import { SectionLabel } from '../../../components/SectionLabel';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useAppNavigation, useOpenCart } from '../../../hooks/useAppNavigation';
import { useCartQuantity } from '../../../hooks/useCart';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import { useReorderItems } from '../../../hooks/useReorderItems';
import type { Schema } from '../../../services/api/types';
import { bindMeasurements } from '../../../utils/bindMeasurements';
import { useCartActions } from '../useCartActions';
import { ChangePills } from './ChangePills';
import { getReorderStatus } from './reorderChanges';

const CARD_COUNT = 6;
const CARD_WIDTH = 264;
const IMAGE_SIZE = 64;

function BuyAgainCard({ item }: { item: Schema<'ReorderItem'> }): ReactElement | null {
  const { t } = useTranslation('catalog');
  const openCart = useOpenCart();
  const { formatQuantity, getUnitName } = useFormatters();
  const openProduct = useOpenProduct();
  const { addToCart } = useCartActions();
  const isInCart = useCartQuantity(item.productId) > 0;
  const status = getReorderStatus(item);
  if (!status.isAvailable) return null;

  const { product, defaultQty: qty } = status;
  const quantity = formatQuantity(qty, product.unit);
  return (
    <View style={styles.card}>
      <Touchable onPress={() => openProduct(product.id)} style={styles.product}>
        <ProductImage url={product.thumbnailUrl} size={IMAGE_SIZE} />
        <View style={styles.texts}>
          <AppText variant="smallStrong" numberOfLines={2}>
            {bindMeasurements(product.name)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRupees(getTierUnitPaise(product.priceTiers, qty))}{' '}
            {t('price.perUnitPlusGst', { unit: getUnitName(product.unit) })}
          </AppText>
          <ChangePills item={item} />
        </View>
      </Touchable>
      {isInCart ? (
        <Button variant="outline" size="small" icon="checkmark" label={t('cart.inCart')} onPress={openCart} />
      ) : (
        <Button
          variant="tinted"
          size="small"
          label={t('buyAgain.addQuantity', { quantity })}
          aria-label={t('buyAgain.select', { quantity, name: product.name })}
          onPress={() => addToCart({ product, qty })}
        />
      )}
    </View>
  );
}

/** Home's row of products from recent orders. It is absent until there is one to buy again. */
export function BuyAgainSection(): ReactElement | null {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useAppNavigation();
  const items = useReorderItems().data?.items.filter((item) => getReorderStatus(item).isAvailable) ?? [];
  if (items.length === 0) return null;

  return (
    <View>
      <SectionLabel
        title={t('buyAgain.title')}
        action={{
          label: t('common:actions.seeAll'),
          'aria-label': t('buyAgain.seeAll'),
          onPress: () => navigation.navigate('BuyAgain'),
        }}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {items.slice(0, CARD_COUNT).map((item) => (
          <BuyAgainCard key={item.productId} item={item} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: {
    width: CARD_WIDTH,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  product: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
