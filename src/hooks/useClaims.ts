import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useSession } from '../context/SessionContext';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';

/** Cached under the role's orders, which the `suborder.status` event invalidates. */
export function useClaim(claimId: string): UseQueryResult<Schema<'Claim'>> {
  const api = useApi();
  const { user } = useSession();
  return useQuery({
    queryKey: [user?.role === 'seller' ? 'sellerOrders' : 'orders', 'claim', claimId],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/claims/{id}', { params: { path: { id: claimId } }, signal })),
  });
}

export function useOpenClaim(subOrderId: string): UseMutationResult<Schema<'Claim'>, Error, Schema<'ClaimInput'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    operation: `openClaim:${subOrderId}`,
    mutationFn: (body: Schema<'ClaimInput'>, idempotencyKey) =>
      unwrapResponse(
        api.POST('/sub-orders/{id}/claims', {
          params: { path: { id: subOrderId }, header: { 'idempotency-key': idempotencyKey } },
          body,
        }),
      ),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['orders'] }),
  });
}
