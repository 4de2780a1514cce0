import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';

const TEAM_QUERY_KEY = ['team'];

export function useTeam(): UseQueryResult<Schema<'Team'>> {
  const api = useApi();
  return useQuery({ queryKey: TEAM_QUERY_KEY, queryFn: ({ signal }) => unwrapResponse(api.GET('/team', { signal })) });
}

function useRefreshTeam(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY });
}

export function useInviteColleague(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useIdempotentMutation({
    operation: 'inviteColleague',
    mutationFn: (phone: string, key) =>
      unwrapResponse(
        api.POST('/team/invitations', { params: { header: { 'idempotency-key': key } }, body: { phone } }),
      ),
    onSuccess: useRefreshTeam(),
  });
}

export function useCancelInvitation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrapResponse(api.DELETE('/team/invitations/{id}', { params: { path: { id } } })),
    onSettled: useRefreshTeam(),
  });
}

export function useRemoveMember(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrapResponse(api.DELETE('/team/members/{id}', { params: { path: { id } } })),
    onSettled: useRefreshTeam(),
  });
}
