import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

export function useCancelSubOrder(subOrderId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/sub-orders/{id}/cancel', { params: { path: { id: subOrderId } } })),
    // A refusal means that the seller acted first, so the order has changed either way.
    onSettled: () =>
      Promise.all(['orders', 'credit', 'invoices'].map((root) => queryClient.invalidateQueries({ queryKey: [root] }))),
  });
}
