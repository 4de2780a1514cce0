import { formatRupeesExact, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProductImage } from '../../components/ProductImage';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { spacing } from '../../constants/theme';
import type { Schema } from '../../services/api/types';

const THUMBNAIL_SIZE = 40;
const MAX_THUMBNAIL_COUNT = 2;

/** The seller, the item count and the total, beside the first thumbnails. */
export function ShipmentSummary({ subOrder }: { subOrder: Schema<'SubOrder'> }): ReactElement {
  const { t } = useTranslation('orders');
  const { seller, lines, totalPaise } = subOrder;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {getTradeName(seller.legalName)}
          </AppText>
          <VerifiedBadge />
        </View>
        <AppText variant="small" color="textSecondary">
          {t('shipment.summary', { count: lines.length, amount: formatRupeesExact(totalPaise) })}
        </AppText>
      </View>
      {lines.slice(0, MAX_THUMBNAIL_COUNT).map((line, index) => (
        <ProductImage key={index} url={line.thumbnailUrl} size={THUMBNAIL_SIZE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, marginRight: spacing.sm },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
