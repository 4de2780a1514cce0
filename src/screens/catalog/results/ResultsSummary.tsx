import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useDeliveryPincode } from '../../../context/DeliveryPincodeContext';
import type { ProductCriteria } from '../../../hooks/useProducts';

type Sort = NonNullable<ProductCriteria['sort']>;

interface ResultsSummaryProps {
  resultCountText: string;
  criteria: ProductCriteria;
  isUpdating: boolean;
  onChange: (criteria: ProductCriteria) => void;
}

/** The result count, the delivery pin code and the sort order. */
export function ResultsSummary({ resultCountText, criteria, isUpdating, onChange }: ResultsSummaryProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { pincode, openPincodeSheet } = useDeliveryPincode();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  // Relevance needs a query.
  const sorts: Sort[] = criteria.q ? ['relevance', 'price_asc', 'price_desc'] : ['price_asc', 'price_desc'];
  const sort = criteria.sort ?? (criteria.q ? 'relevance' : 'price_asc');

  return (
    <View style={styles.row}>
      <Touchable onPress={openPincodeSheet} style={[styles.control, styles.count]}>
        <AppText aria-live="polite" variant="small" color="textSecondary" style={styles.countText}>
          {resultCountText} ·{' '}
          <AppText variant="smallStrong" color="primary">
            {pincode ? t('results.toPincode', { pincode }) : t('delivery.choosePincode')}
          </AppText>
        </AppText>
        {isUpdating && <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />}
      </Touchable>
      <Touchable
        aria-label={`${t('sort.title')}: ${t(`sort.options.${sort}`)}`}
        onPress={() => setIsSortSheetOpen(true)}
        style={styles.control}
      >
        <Icon name="swap-vertical" size={sizes.iconSmall} />
        <AppText variant="smallStrong">{t(`sort.options.${sort}`)}</AppText>
      </Touchable>
      <OptionSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title={t('sort.title')}
        options={sorts.map((value) => ({ value, label: t(`sort.options.${value}`) }))}
        value={sort}
        onChange={(value) => onChange({ ...criteria, sort: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, backgroundColor: colors.page },
  control: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flex: 1 },
  countText: { flexShrink: 1 },
});
