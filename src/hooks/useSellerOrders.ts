import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ResponseBody, Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type SellerOrder = Schema<'SellerOrder'>;
export type SellerOrderFilter = Schema<'SellerOrderFilter'>;
type SellerOrderMutation<Input> = UseMutationResult<SellerOrder, Error, Input>;

export const SELLER_ORDERS_KEY = 'sellerOrders';

function getDetailKey(subOrderId: string): string[] {
  return [SELLER_ORDERS_KEY, 'detail', subOrderId];
}

export function useSellerOrders(filter: SellerOrderFilter): PagedQuery<ResponseBody<'/seller-orders', 'get'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SELLER_ORDERS_KEY, 'list', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/seller-orders', { params: { query: { filter, cursor } }, signal })),
  });
}

export function useSellerOrderCounts(): UseQueryResult<Schema<'SellerOrderCounts'>> {
  const api = useApi();
  return useQuery({
    queryKey: [SELLER_ORDERS_KEY, 'counts'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/seller-order-counts', { signal })),
  });
}

export function useSellerOrder(id: string): UseQueryResult<SellerOrder> {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) => unwrapResponse(api.GET('/seller-orders/{id}', { params: { path: { id } }, signal })),
  });
}

/** Shows the returned sub-order at once. It refetches after a refusal too, which means that the buyer acted first. */
function useCacheUpdate(): { onSettled: (order: SellerOrder | undefined) => void } {
  const queryClient = useQueryClient();
  return {
    onSettled: (order) => {
      if (order) queryClient.setQueryData(getDetailKey(order.id), order);
      void queryClient.invalidateQueries({ queryKey: [SELLER_ORDERS_KEY] });
    },
  };
}

export function useAcceptSubOrder(id: string): SellerOrderMutation<void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/seller-orders/{id}/accept', { params: { path: { id } } })),
    ...useCacheUpdate(),
  });
}

export function useRejectSubOrder(id: string): SellerOrderMutation<Schema<'RejectionInput'>> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/seller-orders/{id}/reject', { params: { path: { id } }, body })),
    ...useCacheUpdate(),
  });
}

export function useShipSubOrder(id: string): SellerOrderMutation<Schema<'ShipmentInput'>> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/seller-orders/{id}/ship', { params: { path: { id } }, body })),
    ...useCacheUpdate(),
  });
}

export function useAddTrackingUpdate(id: string): SellerOrderMutation<Schema<'TrackingUpdateInput'>> {
  const api = useApi();
  return useIdempotentMutation({
    operation: `addTrackingUpdate:${id}`,
    mutationFn: (body: Schema<'TrackingUpdateInput'>, idempotencyKey) =>
      unwrapResponse(
        api.POST('/seller-orders/{id}/tracking-updates', {
          params: { path: { id }, header: { 'idempotency-key': idempotencyKey } },
          body,
        }),
      ),
    ...useCacheUpdate(),
  });
}

export function useDeliverSubOrder(id: string): SellerOrderMutation<void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/seller-orders/{id}/deliver', { params: { path: { id } } })),
    ...useCacheUpdate(),
  });
}
