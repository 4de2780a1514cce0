import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';

interface TierPickerProps {
  product: Schema<'Product'>;
  qty: number;
  /** Receives the smallest quantity of the pressed tier. */
  onSelect: (qty: number) => void;
}

export function TierPicker({ product, qty, onSelect }: TierPickerProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { getUnitName, formatQuantity } = useFormatters();

  function describeRange(minQty: number, maxQty: number): string {
    if (maxQty === minQty) return formatQuantity(minQty, product.unit);
    return `${maxQty === Infinity ? `${minQty}+` : `${minQty}–${maxQty}`} ${getUnitName(product.unit, 2)}`;
  }

  return (
    <View role="radiogroup" aria-label={t('price.tiers')} style={styles.row}>
      {product.priceTiers.map(({ minQty, unitPaise }, index) => {
        const maxQty = (product.priceTiers[index + 1]?.minQty ?? Infinity) - 1;
        const isSelected = minQty <= qty && qty <= maxQty;
        const savingPct = Math.floor((100 * (product.unitPaise - unitPaise)) / product.unitPaise);
        return (
          <Touchable
            key={minQty}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(minQty)}
            style={[styles.tier, isSelected && styles.selectedTier]}
          >
            <AppText variant="caption" color="textSecondary" align="center">
              {describeRange(minQty, maxQty)}
            </AppText>
            <AppText variant="heading" color={isSelected ? 'primary' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
              {formatRupees(unitPaise)}
            </AppText>
            {savingPct > 0 && (
              <AppText variant="captionStrong" color="success">
                {t('price.saving', { percent: savingPct })}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tier: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.borderSelected,
    borderColor: colors.hairline,
  },
  selectedTier: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
