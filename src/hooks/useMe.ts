import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import type { ResponseBody } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

export type Me = ResponseBody<'/me', 'get'>;

export const ME_QUERY_KEY = ['me'] as const;

export function useMe(): UseQueryResult<Me> {
  const api = useApi();
  const { user } = useSession();

  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me', { signal })),
    enabled: user !== null,
  });
}
