import { formatWholeNumber } from '@dhuri/domain';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../../components/CartButton';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProductSearch, type ProductCriteria } from '../../../hooks/useProducts';
import type { RouteProps } from '../../../navigation/types';
import { SearchButton } from '../SearchBox';
import { CachedResults } from './CachedResults';
import { FilterBar } from './FilterBar';
import { ProductRow, ROW_IMAGE_SIZE } from './ProductRow';
import { QueryNotice } from './QueryNotice';
import { ResultsSummary } from './ResultsSummary';

const NO_FACETS = { categories: [], productTypes: [], brands: [], specs: [] };

function hasFilters(criteria: ProductCriteria, initialCriteria: ProductCriteria): boolean {
  return hashKey([{ ...criteria, sort: undefined }]) !== hashKey([initialCriteria]);
}

export function ProductResultsScreen({ navigation, route }: RouteProps<'ProductResults'>): ReactElement {
  const { t } = useTranslation('catalog');
  const { getCategoryName } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const { sellerName, brand, ...section } = route.params;
  const initialCriteria: ProductCriteria = { ...section, brand: brand === undefined ? undefined : [brand] };
  const [criteria, setCriteria] = useState(initialCriteria);
  const query = useProductSearch(criteria);

  const { q, productType, categoryId } = criteria;
  const firstPage = query.data?.pages[0];
  const totalCount = firstPage?.totalCount ?? 0;
  const isFiltered = hasFilters(criteria, initialCriteria);
  const searchText = q ?? productType ?? sellerName ?? (categoryId && getCategoryName(categoryId));
  const resultCountText = firstPage?.isCountCapped
    ? t('results.cappedCount', { total: formatWholeNumber(totalCount) })
    : t('results.count', { count: totalCount });

  function requestQuote(): void {
    const items = [{ desc: searchText ?? '', spec: '', qty: 1, unit: 'piece' as const }];
    navigation.navigate('RfqCreate', { prefill: { title: searchText, categoryId, items } });
  }

  const emptyState = isFiltered ? (
    <EmptyState
      image="caliper"
      title={t('results.noFilterMatch')}
      action={{ label: t('filters.clearAll'), onPress: () => setCriteria(initialCriteria) }}
    />
  ) : (
    <EmptyState
      image="caliper"
      title={q ? t('results.noMatch', { q }) : t('browse.empty')}
      message={t('results.noMatchMessage')}
      action={{ label: t('results.requestQuote'), onPress: requestQuote }}
      secondaryAction={{
        label: t('results.askSupport'),
        onPress: () => navigation.navigate('TicketCreate', { topic: 'technical', message: q }),
      }}
    />
  );

  // A filter stays removable when its request fails.
  const filterBar = (totalCount > 0 || isFiltered) && (
    <FilterBar
      criteria={criteria}
      initialCriteria={initialCriteria}
      facets={firstPage?.facets ?? NO_FACETS}
      resultCountText={firstPage && resultCountText}
      onChange={setCriteria}
    />
  );

  return (
    <Screen
      background="surface"
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <Header actions={<CartButton />} bottom={filterBar}>
          <SearchButton text={searchText} onPress={() => navigation.push('Search', { q })} />
        </Header>
      }
    >
      {isOffline && !query.data ? (
        <CachedResults criteria={criteria} onRetry={query.refetch} />
      ) : (
        <>
          {totalCount > 0 && (
            <ResultsSummary
              resultCountText={resultCountText}
              criteria={criteria}
              isUpdating={query.isPlaceholderData}
              onChange={setCriteria}
            />
          )}
          <PagedList
            // A new list starts at its top.
            key={hashKey([criteria])}
            query={query}
            header={
              firstPage && totalCount > 0 ? <QueryNotice page={firstPage} onRequestQuote={requestQuote} /> : undefined
            }
            renderItem={({ item }) => <ProductRow product={item} />}
            skeleton={<ListSkeleton imageSize={ROW_IMAGE_SIZE} lineCount={4} />}
            empty={emptyState}
          />
        </>
      )}
    </Screen>
  );
}
