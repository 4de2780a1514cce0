import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '../services/api/apiClient';
import type { QueryParams, ResponseBody, Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type Order = Schema<'Order'>;
export type OrderSummary = Schema<'OrderSummary'>;
export type OrderFilter = NonNullable<QueryParams<'/orders'>['filter']>;

const PREFETCHED_ORDER_COUNT = 5;

function getOrderQueryKey(id: string): string[] {
  return ['orders', 'detail', id];
}

function getOrderQueryOptions(api: ApiClient, id: string) {
  return {
    queryKey: getOrderQueryKey(id),
    queryFn: ({ signal }: { signal: AbortSignal }) =>
      unwrapResponse(api.GET('/orders/{id}', { params: { path: { id } }, signal })),
  };
}

/** Also prefetches the details of the most recent orders, so that they open offline. */
export function useOrders(filter: OrderFilter): PagedQuery<ResponseBody<'/orders', 'get'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: ['orders', 'list', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/orders', { params: { query: { filter, cursor } }, signal })),
  });

  const recentOrders = query.isFetchedAfterMount ? query.data?.pages[0]?.items : undefined;
  useEffect(() => {
    for (const { id } of recentOrders?.slice(0, PREFETCHED_ORDER_COUNT) ?? []) {
      void queryClient.prefetchQuery(getOrderQueryOptions(api, id));
    }
  }, [api, queryClient, recentOrders]);

  return query;
}

export function useOrder(id: string): UseQueryResult<Order> {
  return useQuery(getOrderQueryOptions(useApi(), id));
}

/** Returns a function that caches an order from a write's response, and refetches the lists that show it. */
export function useCacheOrder(): (order: Order) => Promise<void> {
  const queryClient = useQueryClient();
  return async (order) => {
    await queryClient.cancelQueries({ queryKey: getOrderQueryKey(order.id) });
    queryClient.setQueryData(getOrderQueryKey(order.id), order);
    void queryClient.invalidateQueries({ queryKey: ['orders', 'list'] });
    void queryClient.invalidateQueries({ queryKey: ['rfqs'] });
  };
}

/** Cancels an unpaid order. Its variable is the order's id. */
export function useCancelOrder(): UseMutationResult<Order, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrapResponse(api.POST('/orders/{id}/cancel', { params: { path: { id } } })),
    onSuccess: useCacheOrder(),
    onError: () => queryClient.invalidateQueries({ queryKey: ['orders'] }),
  });
}
