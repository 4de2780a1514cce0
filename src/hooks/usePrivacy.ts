import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { isApiError } from '../services/api/ApiError';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

export function useGrievanceContact(): UseQueryResult<Schema<'GrievanceContact'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['grievanceContact'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/grievance-contact', { signal })),
  });
}

/** Requests the deletion, then signs out and clears the device. */
export function useRequestDeletion(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useSession();

  return useMutation({
    mutationFn: async () => {
      try {
        await unwrapResponse(api.POST('/me/deletion-request'));
      } catch (error) {
        // A 401 follows an earlier attempt whose response was lost. Expiry alone would keep drafts on the device.
        if (isApiError(error, 'unauthenticated')) await signOut();
        throw error;
      }
      await signOut();
    },
  });
}
