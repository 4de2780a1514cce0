import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { ME_QUERY_KEY, type Me } from './useMe';

export function useUpdateName(): UseMutationResult<Me, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (name) => unwrapResponse(api.PATCH('/me', { body: { name } })),
    onSuccess: (me) => {
      queryClient.setQueryData(ME_QUERY_KEY, me);
      void queryClient.invalidateQueries({ queryKey: ['team'] });
      void queryClient.invalidateQueries({ queryKey: ['orders'] });
    },
  });
}
