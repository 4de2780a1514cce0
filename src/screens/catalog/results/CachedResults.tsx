import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useCachedProducts } from '../../../hooks/useCachedProducts';
import type { ProductCriteria } from '../../../hooks/useProducts';
import { ProductRow } from './ProductRow';
import { searchCachedProducts } from './searchCachedProducts';

/** The results of a search that is not cached, while the server cannot be reached. */
export function CachedResults({ criteria, onRetry }: { criteria: ProductCriteria; onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const bottomInset = useBottomInset();
  const products = searchCachedProducts(useCachedProducts(), criteria);

  if (products.length === 0) {
    return (
      <EmptyState
        image="caliper"
        title={t('results.offlineEmptyTitle')}
        message={t('results.offlineEmptyMessage')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }

  return (
    <VirtualList
      data={products}
      keyExtractor={(product) => product.id}
      renderItem={({ item }) => <ProductRow product={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.notice}>
          <Notice message={t('results.offlineNotice')} />
        </View>
      }
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, paddingBottom: spacing.xs },
});
