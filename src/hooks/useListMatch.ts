import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

export type ListLine = Schema<'ListLine'>;

/** Matches a pasted list. The result can be large and is of use only on the review screen, so it is not kept. */
export function useListMatch(text: string, pincode: string | undefined): UseQueryResult<ListLine[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['products', 'listMatch', text, pincode],
    queryFn: async ({ signal }) =>
      (await unwrapResponse(api.POST('/list-matches', { body: { text, pincode }, signal }))).lines,
    gcTime: 0,
    meta: { persist: false },
  });
}
