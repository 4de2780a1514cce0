import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { Button } from './Button';
import { Divider } from './Divider';
import { QueryContent } from './QueryContent';
import { ScrollContent } from './ScrollContent';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, 'data' | 'ListHeaderComponent' | 'onRefresh'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Shown when the first page has no items. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the items, and stays in the loading, error and empty states. */
  header?: ReactElement;
  /** Replaces the refetch of `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list over an infinite query, with every query state, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  skeleton,
  header,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {header}
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      </ScrollContent>
    );
  }

  function fetchNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label={t('loading')} color={colors.primary} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button variant="plain" icon="refresh" label={t('actions.retry')} onPress={fetchNextPage} />
          )}
        </View>
      }
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.md },
});
