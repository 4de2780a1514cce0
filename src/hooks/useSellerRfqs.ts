import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ResponseBody, Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const SELLER_RFQS_KEY = ['sellerRfqs'];

export function useOpenRfqs(): PagedQuery<ResponseBody<'/seller/rfqs', 'get'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...SELLER_RFQS_KEY, 'open'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/seller/rfqs', { params: { query: { cursor } }, signal })),
  });
}

/** Undefined until the list has loaded. */
export function useOpenRfqCount(): number | undefined {
  return useOpenRfqs().data?.pages[0]?.totalCount;
}

export function useSentQuotes(): PagedQuery<ResponseBody<'/seller/quotes', 'get'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...SELLER_RFQS_KEY, 'quotes'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/seller/quotes', { params: { query: { cursor } }, signal })),
  });
}

export function useSellerRfq(id: string): UseQueryResult<Schema<'SellerRfq'>> {
  const api = useApi();
  return useQuery({
    queryKey: [...SELLER_RFQS_KEY, 'detail', id],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/seller/rfqs/{id}', { params: { path: { id } }, signal })),
  });
}

export function useSendQuote(rfqId: string): UseMutationResult<Schema<'QuoteVersion'>, Error, Schema<'QuoteInput'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    operation: `sendQuote:${rfqId}`,
    mutationFn: (body: Schema<'QuoteInput'>, idempotencyKey) => {
      const params = { path: { id: rfqId }, header: { 'idempotency-key': idempotencyKey } };
      return unwrapResponse(api.POST('/seller/rfqs/{id}/quote', { params, body }));
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SELLER_RFQS_KEY }),
  });
}
