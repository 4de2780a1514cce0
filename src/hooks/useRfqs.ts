import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QueryParams, ResponseBody, Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type RfqStage = NonNullable<QueryParams<'/rfqs'>['stage']>;

const RFQS_KEY = ['rfqs'];

export function useRfqs(stage?: RfqStage): PagedQuery<ResponseBody<'/rfqs', 'get'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...RFQS_KEY, 'list', { stage }],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/rfqs', { params: { query: { stage, cursor } }, signal })),
  });
}

export function useRfq(id: string): UseQueryResult<Schema<'Rfq'>> {
  const api = useApi();
  return useQuery({
    queryKey: [...RFQS_KEY, 'detail', id],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/rfqs/{id}', { params: { path: { id } }, signal })),
    // Checkout and the clock also change an RFQ, and neither sends an event for it.
    staleTime: 0,
  });
}

export function useCreateRfq(): UseMutationResult<Schema<'CreatedRfq'>, Error, Schema<'RfqInput'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    operation: 'createRfq',
    mutationFn: (body: Schema<'RfqInput'>, idempotencyKey) =>
      unwrapResponse(api.POST('/rfqs', { params: { header: { 'idempotency-key': idempotencyKey } }, body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: RFQS_KEY }),
  });
}

export function useWithdrawRfq(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/rfqs/{id}/withdraw', { params: { path: { id } } })),
    onSettled: () => queryClient.invalidateQueries({ queryKey: RFQS_KEY }),
  });
}

/** Refetches after a failure too, so that a revised or expired quote shows its current state. */
export function useAcceptQuote(): UseMutationResult<void, Error, Schema<'QuoteVersion'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, version }) =>
      unwrapResponse(api.POST('/quotes/{id}/accept', { params: { path: { id } }, body: { version } })),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: RFQS_KEY }),
        queryClient.invalidateQueries({ queryKey: ['cart'] }),
      ]),
  });
}
