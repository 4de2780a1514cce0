import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useRefreshQueries } from './useRefreshQueries';

export function useCancelSubOrder(subOrderId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/sub-orders/{id}/cancel', { params: { path: { id: subOrderId } } })),
    // A refusal means that the seller acted first, so the order has changed either way.
    onSettled: useRefreshQueries(['orders', 'credit', 'invoices']),
  });
}
