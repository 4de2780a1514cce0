import { formatWholeNumber, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandHeader } from '../../components/BrandHeader';
import { Touchable } from '../../components/Touchable';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { colors, radii, spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import type { SellerOrderFilter } from '../../hooks/useSellerOrders';
import type { Schema } from '../../services/api/types';

const TILES = [
  { filter: 'to_accept', countName: 'toAccept' },
  { filter: 'to_ship', countName: 'toShip' },
  { filter: 'invoice_due', countName: 'invoiceDue' },
] as const;

interface InboxHeaderProps {
  counts: Schema<'SellerOrderCounts'> | undefined;
  onSelectFilter: (filter: SellerOrderFilter) => void;
}

export function InboxHeader({ counts, onSelectFilter }: InboxHeaderProps): ReactElement {
  const { t } = useTranslation(['seller', 'common']);
  const legalName = useMe().data?.company?.legalName ?? '';

  return (
    <BrandHeader style={styles.header}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.badgeRow}>
          <VerifiedBadge isOnBrand />
          <AppText variant="sectionLabel" color="textInverseSecondary">
            {t('common:verifiedSeller')}
          </AppText>
        </View>
        <AppText role="heading" variant="title" color="textInverse" numberOfLines={1}>
          {getTradeName(legalName)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {TILES.map(({ filter, countName }) => {
          const count = counts ? formatWholeNumber(counts[countName]) : '–';
          const label = t(`filters.${filter}`);
          return (
            <Touchable
              key={filter}
              aria-label={`${count} ${label}`}
              onPress={() => onSelectFilter(filter)}
              style={styles.tile}
            >
              <AppText variant="title" color="textInverse">
                {count}
              </AppText>
              <AppText variant="small" color="textInverse">
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  identity: { gap: spacing.xs, paddingTop: spacing.xs },
  badgeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceOnBrand,
  },
});
