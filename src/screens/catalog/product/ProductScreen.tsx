import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartButton } from '../../../components/CartButton';
import { GroupGap } from '../../../components/Divider';
import { Group } from '../../../components/Group';
import { Header } from '../../../components/Header';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { ListSkeleton, Skeleton } from '../../../components/Skeleton';
import { colors, spacing } from '../../../constants/theme';
import { useCartQuantity } from '../../../hooks/useCart';
import { useProduct, useRelatedProducts } from '../../../hooks/useProducts';
import type { RouteProps } from '../../../navigation/types';
import { OtherSellers } from './OtherSellers';
import { HERO_HEIGHT, ProductHero } from './ProductHero';
import { ProductPricing } from './ProductPricing';
import { ProductSpecs } from './ProductSpecs';
import { PurchaseFooter } from './PurchaseFooter';
import { SizePicker } from './SizePicker';
import { SupplyRows } from './SupplyRows';

function ProductSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.heroSkeleton} />
      <Group isPadded>
        <Skeleton width="35%" />
        <Skeleton width="85%" height={spacing.xl} />
        <Skeleton width="45%" height={spacing.xxl} />
      </Group>
      <GroupGap />
      <ListSkeleton rowCount={3} imageSize={0} />
    </>
  );
}

export function ProductScreen({ navigation, route }: RouteProps<'Product'>): ReactElement {
  const { t } = useTranslation('catalog');
  const { productId } = route.params;
  const query = useProduct(productId);
  const related = useRelatedProducts(productId).data;
  const cartQty = useCartQuantity(productId);
  const [chosenQty, setChosenQty] = useState<number | null>(null);
  const qty = chosenQty ?? Math.max(cartQty, 1);

  return (
    <Screen
      dataUpdatedAt={query.dataUpdatedAt}
      header={<Header title={query.data?.productType ?? t('product.title')} actions={<CartButton />} />}
      footer={
        query.data && (
          <PurchaseFooter
            product={query.data}
            qty={qty}
            cartQty={cartQty}
            isStale={query.data.id !== productId}
            onChangeQty={setChosenQty}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ProductSkeleton />}>
          {(product) => (
            <>
              <ProductHero key={product.id} product={product} />
              <Group isPadded>
                <ProductPricing product={product} qty={qty} onChangeQty={setChosenQty} />
                {related?.sizes && (
                  <SizePicker
                    sizes={related.sizes}
                    selectedId={productId}
                    onSelect={(id) => navigation.setParams({ productId: id })}
                  />
                )}
              </Group>
              <GroupGap />
              <SupplyRows product={product} qty={qty} />
              <ProductSpecs product={product} />
              <OtherSellers products={related?.otherSellers ?? []} qty={qty} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heroSkeleton: { height: HERO_HEIGHT, backgroundColor: colors.track },
});
