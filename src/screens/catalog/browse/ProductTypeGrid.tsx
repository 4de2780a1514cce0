import type { CategoryId } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ProductImage } from '../../../components/ProductImage';
import { Skeleton } from '../../../components/Skeleton';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';

const IMAGE_HEIGHT = 100;
const SKELETON_TILE_COUNT = 6;

interface ProductTypeGridProps {
  categoryId: CategoryId;
  productTypes: Schema<'Category'>['productTypes'];
}

export function ProductTypeGrid({ categoryId, productTypes }: ProductTypeGridProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useAppNavigation();
  const { getCategoryName } = useFormatters();

  if (productTypes.length === 0) {
    return (
      <EmptyState
        image="caliper"
        title={t('browse.empty')}
        message={t('results.noMatchMessage')}
        action={{ label: t('product.requestQuote'), onPress: () => navigation.navigate('RfqCreate') }}
      />
    );
  }

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {getCategoryName(categoryId)}
        </AppText>
        <TextButton
          label={t('common:actions.seeAll')}
          onPress={() => navigation.navigate('ProductResults', { categoryId })}
        />
      </View>
      <View style={styles.grid}>
        {productTypes.map(({ name, productCount, thumbnailUrl }) => (
          <Touchable
            key={name}
            onPress={() => navigation.navigate('ProductResults', { categoryId, productType: name })}
            style={styles.tile}
          >
            <ProductImage url={thumbnailUrl} size={IMAGE_HEIGHT} style={styles.image} />
            <AppText variant="smallStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('results.count', { count: productCount })}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

export function ProductTypeGridSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Skeleton width="50%" height={spacing.xl} />
      </View>
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={[styles.tile, styles.skeletonTile]}>
            <Skeleton height={IMAGE_HEIGHT} />
            <Skeleton width="70%" />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  tile: { width: '50%', padding: spacing.sm },
  skeletonTile: { gap: spacing.sm },
  image: { width: '100%', marginBottom: spacing.sm },
});
