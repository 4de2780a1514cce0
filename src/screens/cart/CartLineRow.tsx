import { formatRupees } from '@dhuri/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProductImage } from '../../components/ProductImage';
import { QuantityStepper } from '../../components/QuantityStepper';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { colors, opacities, sizes, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetCartLines } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import type { CartLineView } from '../../services/offline/cartView';
import { bindMeasurements } from '../../utils/bindMeasurements';
import { CartLineMessage } from './CartLineMessage';

const IMAGE_SIZE = 60;

interface CartLineRowProps {
  line: CartLineView;
  isDeliverable: boolean;
}

function LinePrice({ line, isDeliverable }: CartLineRowProps): ReactElement {
  const { t } = useTranslation('cart');
  const { getUnitName } = useFormatters();
  const isOrderable = isDeliverable && line.issue === null;
  return (
    <View accessible style={styles.price}>
      <AppText variant="strong" color={isOrderable ? 'text' : 'textSecondary'} align="right">
        {formatRupees(line.qty * line.unitPaise)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="right">
        {t('line.unitPrice', { price: formatRupees(line.unitPaise), unit: getUnitName(line.unit) })}
      </AppText>
    </View>
  );
}

function QuotedLine({ line, isDeliverable }: CartLineRowProps): ReactElement {
  const { formatQuantity } = useFormatters();
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <AppText variant="smallStrong">{bindMeasurements(line.name)}</AppText>
        <AppText variant="small" color="textSecondary">
          {formatQuantity(line.qty, line.unit)}
        </AppText>
      </View>
      <LinePrice line={line} isDeliverable={isDeliverable} />
    </View>
  );
}

function ProductLine({ line, isDeliverable }: CartLineRowProps): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const setCartLines = useSetCartLines();
  const [hasExceededStock, setHasExceededStock] = useState(false);
  const { id: productId, name, thumbnailUrl, unit, priceTiers } = line;
  const isOnSale = line.issue !== 'unavailable' && line.stock !== 0;

  function setQuantity(qty: number): void {
    setHasExceededStock(false);
    void setCartLines([{ productId, qty, product: { name, thumbnailUrl, unit, priceTiers } }]);
  }

  function removeLine(): void {
    setQuantity(0);
    const action = isOnSale ? { label: t('undo'), onPress: () => setQuantity(line.qty) } : undefined;
    showToast({ tone: 'info', message: t('line.removed'), action });
  }

  return (
    <View style={styles.row}>
      <Touchable aria-label={name} onPress={() => navigation.navigate('Product', { productId })} style={styles.image}>
        <ProductImage url={thumbnailUrl} size={IMAGE_SIZE} style={!(isOnSale && isDeliverable) && styles.faded} />
      </Touchable>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="smallStrong" style={styles.fill}>
            {bindMeasurements(name)}
          </AppText>
          <View style={styles.remove}>
            <IconButton
              icon="close-outline"
              color="textSecondary"
              label={t('line.remove', { name })}
              onPress={removeLine}
            />
          </View>
        </View>
        {isOnSale && (
          <View style={styles.controls}>
            <QuantityStepper
              itemName={name}
              value={line.qty}
              max={line.stock ?? undefined}
              onChange={setQuantity}
              onExceedMax={() => setHasExceededStock(true)}
            />
            <LinePrice line={line} isDeliverable={isDeliverable} />
          </View>
        )}
        <CartLineMessage line={line} hasExceededStock={hasExceededStock} onSetQuantity={setQuantity} />
      </View>
    </View>
  );
}

/** Memoised, so that typing a quantity renders no other line. */
export const CartLineRow = memo(function CartLineRow(props: CartLineRowProps): ReactElement {
  return props.line.quote ? <QuotedLine {...props} /> : <ProductLine {...props} />;
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  image: { alignSelf: 'flex-start' },
  faded: { opacity: opacities.disabled },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', paddingBottom: spacing.xs },
  remove: { margin: -spacing.md, marginLeft: 0, width: sizes.touchTarget },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  price: { marginLeft: 'auto' },
});
