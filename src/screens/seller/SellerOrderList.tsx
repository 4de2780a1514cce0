import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { spacing } from '../../constants/theme';
import { useSellerOrders, type SellerOrderFilter } from '../../hooks/useSellerOrders';
import { SellerOrderRow } from './SellerOrderRow';

const FILTERS: SellerOrderFilter[] = ['all', 'to_accept', 'to_ship', 'invoice_due', 'on_the_way'];

interface SellerOrderListProps {
  filter: SellerOrderFilter;
  onFilterChange: (filter: SellerOrderFilter) => void;
  onRefresh: () => Promise<unknown>;
}

export function SellerOrderList({ filter, onFilterChange, onRefresh }: SellerOrderListProps): ReactElement {
  const { t } = useTranslation('seller');
  const query = useSellerOrders(filter);
  const showAllAction = { label: t('inbox.showAll'), onPress: () => onFilterChange('all') };

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {FILTERS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`filters.${value}`)}
            isSelected={value === filter}
            onPress={() => onFilterChange(value)}
          />
        ))}
      </ScrollView>
      <PagedList
        key={filter}
        query={query}
        onRefresh={onRefresh}
        renderItem={({ item }) => <SellerOrderRow order={item} />}
        empty={
          <EmptyState
            image="palletTruck"
            title={t(`inbox.empty.${filter}`)}
            message={filter === 'all' ? t('inbox.emptyMessage') : undefined}
            action={filter === 'all' ? undefined : showAllAction}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.sm },
  filters: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
