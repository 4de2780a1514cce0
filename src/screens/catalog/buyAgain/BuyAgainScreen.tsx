import { formatRupees, getTierUnitPaise, sumValues } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { FooterSummary } from '../../../components/FooterSummary';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useOpenTab } from '../../../hooks/useAppNavigation';
import { useReorderItems } from '../../../hooks/useReorderItems';
import type { RouteProps } from '../../../navigation/types';
import type { Schema } from '../../../services/api/types';
import { useCartActions } from '../useCartActions';
import { BuyAgainRow, ROW_IMAGE_SIZE } from './BuyAgainRow';
import { getReorderStatus } from './reorderChanges';

/** An order's items start selected. The items of recent orders start unselected. */
export function BuyAgainScreen({ navigation, route }: RouteProps<'BuyAgain'>): ReactElement {
  const { t } = useTranslation('catalog');
  const openTab = useOpenTab();
  const orderId = route.params?.orderId;
  const query = useReorderItems(orderId);
  const { addOnTopOfCart } = useCartActions();
  const [chosenQuantities, setChosenQuantities] = useState<Record<string, number>>({});

  function getQuantity(item: Schema<'ReorderItem'>): number {
    const status = getReorderStatus(item);
    if (!status.isAvailable) return 0;
    return Math.min(chosenQuantities[item.productId] ?? (orderId ? status.defaultQty : 0), status.product.stock);
  }

  const items = query.data?.items ?? [];
  const lines = items.flatMap((item) =>
    item.product && getQuantity(item) > 0 ? [{ product: item.product, qty: getQuantity(item) }] : [],
  );
  const subtotalPaise = sumValues(lines.map(({ product, qty }) => qty * getTierUnitPaise(product.priceTiers, qty)));
  const quotedLineCount = (orderId && query.data?.quotedLineCount) || 0;

  function addLines(): void {
    addOnTopOfCart(lines);
    navigation.replace('Cart');
  }

  const footer = items.length > 0 && (
    <FooterSummary amount={formatRupees(subtotalPaise)} caption={t('buyAgain.selection', { count: lines.length })}>
      <Button label={t('cart.addToCart')} isDisabled={lines.length === 0} onPress={addLines} />
    </FooterSummary>
  );

  const emptyState =
    quotedLineCount > 0 ? (
      <EmptyState
        image="chuck"
        title={t('buyAgain.quotedLines', { count: quotedLineCount })}
        action={{ label: t('product.requestQuote'), onPress: () => navigation.replace('RfqCreate') }}
      />
    ) : (
      <EmptyState
        image="trolley"
        title={t('buyAgain.empty')}
        action={{ label: t('buyAgain.browse'), onPress: () => openTab('Catalog') }}
      />
    );

  return (
    <Screen header={<Header title={t('buyAgain.title')} />} footer={footer} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} skeleton={<ListSkeleton imageSize={ROW_IMAGE_SIZE} lineCount={3} />}>
        {() =>
          items.length === 0 ? (
            emptyState
          ) : (
            <VirtualList
              data={items}
              extraData={chosenQuantities}
              keyExtractor={(item) => item.productId}
              renderItem={({ item }) => (
                <BuyAgainRow
                  item={item}
                  qty={getQuantity(item)}
                  onChangeQty={(qty) => setChosenQuantities({ ...chosenQuantities, [item.productId]: qty })}
                />
              )}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={
                quotedLineCount > 0 ? (
                  <View style={styles.notice}>
                    <Notice message={t('buyAgain.quotedLines', { count: quotedLineCount })} />
                  </View>
                ) : null
              }
              onRefresh={query.refetch}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg },
});
