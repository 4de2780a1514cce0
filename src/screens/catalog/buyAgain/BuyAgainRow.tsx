import { formatRupees, getTierUnitPaise } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ProductImage } from '../../../components/ProductImage';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { showToast } from '../../../components/toast';
import { colors, spacing } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import { bindMeasurements } from '../../../utils/bindMeasurements';
import { ChangePills } from './ChangePills';
import { getReorderStatus } from './reorderChanges';

export const ROW_IMAGE_SIZE = 64;

interface BuyAgainRowProps {
  item: Schema<'ReorderItem'>;
  /** 0 when the item is not selected. */
  qty: number;
  onChangeQty: (qty: number) => void;
}

function BuyAgainControls({ item, qty, onChangeQty }: BuyAgainRowProps): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const { getUnitName, formatQuantity } = useFormatters();
  const status = getReorderStatus(item);
  const { name } = item.lastPurchase;

  if (!status.isAvailable) {
    return (
      <Button
        variant="outline"
        size="small"
        label={t('buyAgain.findSimilar')}
        onPress={() => navigation.push('ProductResults', { q: name })}
      />
    );
  }

  const { product, defaultQty } = status;
  const unitPaise = getTierUnitPaise(product.priceTiers, qty || defaultQty);
  return (
    <>
      {qty === 0 ? (
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={formatQuantity(defaultQty, product.unit)}
          aria-label={t('buyAgain.select', { quantity: formatQuantity(defaultQty, product.unit), name })}
          onPress={() => onChangeQty(defaultQty)}
        />
      ) : (
        <QuantityStepper
          value={qty}
          max={product.stock}
          itemName={name}
          onChange={onChangeQty}
          onExceedMax={() => showToast({ tone: 'info', message: t('stock.only', { count: product.stock }) })}
        />
      )}
      <View accessible style={styles.fill}>
        <AppText variant="strong" align="right" isTabular>
          {formatRupees((qty || defaultQty) * unitPaise)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right">
          {formatRupees(unitPaise)} / {getUnitName(product.unit)}
        </AppText>
      </View>
    </>
  );
}

export function BuyAgainRow({ item, qty, onChangeQty }: BuyAgainRowProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { formatDate, formatQuantity } = useFormatters();
  const { name, thumbnailUrl, unit, qty: lastQty, unitPaise, orderedAt } = item.lastPurchase;

  return (
    <View style={styles.row}>
      <ProductImage url={thumbnailUrl} size={ROW_IMAGE_SIZE} />
      <View style={[styles.fill, styles.texts]}>
        <AppText variant="strong" numberOfLines={3} style={qty > 0 && styles.nameBesideButton}>
          {bindMeasurements(name)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('buyAgain.lastPurchase', {
            quantity: formatQuantity(lastQty, unit),
            price: formatRupees(unitPaise),
            date: formatDate(orderedAt),
          })}
        </AppText>
        <ChangePills item={item} />
        <View style={styles.controls}>
          <BuyAgainControls item={item} qty={qty} onChangeQty={onChangeQty} />
        </View>
      </View>
      {qty > 0 && (
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('buyAgain.deselect', { name })}
            onPress={() => onChangeQty(0)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  texts: { gap: spacing.xs },
  nameBesideButton: { paddingRight: spacing.xxl },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  removeButton: { position: 'absolute', top: 0, right: spacing.xs },
});
