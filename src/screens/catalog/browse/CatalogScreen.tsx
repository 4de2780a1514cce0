import { CATEGORY_IDS, type CategoryId } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartButton } from '../../../components/CartButton';
import { Header } from '../../../components/Header';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCategories } from '../../../hooks/useProducts';
import { SearchButton } from '../SearchBox';
import { CategoryRail } from './CategoryRail';
import { ProductTypeGrid, ProductTypeGridSkeleton } from './ProductTypeGrid';

export function CatalogScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useCategories();
  const [categoryId, setCategoryId] = useState<CategoryId>(CATEGORY_IDS[0]);

  return (
    <Screen
      background="surface"
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <Header actions={<CartButton />}>
          <SearchButton onPress={() => navigation.navigate('Search')} />
        </Header>
      }
    >
      <View style={styles.columns}>
        <CategoryRail selectedId={categoryId} onSelect={setCategoryId} />
        <View style={styles.content}>
          <ScrollContent key={categoryId} onRefresh={query.refetch}>
            <QueryContent query={query} skeleton={<ProductTypeGridSkeleton />}>
              {(categories) => (
                <ProductTypeGrid
                  categoryId={categoryId}
                  productTypes={categories.find(({ id }) => id === categoryId)?.productTypes ?? []}
                />
              )}
            </QueryContent>
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
