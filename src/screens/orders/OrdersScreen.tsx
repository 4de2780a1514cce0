import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartButton } from '../../components/CartButton';
import { GroupGap } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useOrders, type OrderFilter, type OrderSummary } from '../../hooks/useOrders';
import { OrderRow } from './OrderRow';

const FILTERS: OrderFilter[] = ['all', 'active', 'completed'];

function renderOrder({ item }: { item: OrderSummary }): ReactElement {
  return (
    <Group>
      <OrderRow order={item} />
    </Group>
  );
}

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const openTab = useOpenTab();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const query = useOrders(filter);

  return (
    <Screen
      header={<Header title={t('common:tabs.Orders')} actions={<CartButton />} />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <View style={styles.filters}>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`orders.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        renderItem={renderOrder}
        ItemSeparatorComponent={GroupGap}
        empty={
          <EmptyState
            image="palletTruck"
            title={t(`orders.empty.${filter}.title`)}
            message={t(`orders.empty.${filter}.message`)}
            action={{ label: t('browse'), onPress: () => openTab('Catalog') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
