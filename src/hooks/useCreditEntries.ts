import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ResponseBody } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

type CreditEntryPage = ResponseBody<'/credit/entries', 'get'>;
export type CreditEntry = CreditEntryPage['items'][number];

export function useCreditEntries(): UseInfiniteQueryResult<InfiniteData<CreditEntryPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['credit', 'entries'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/credit/entries', { params: { query: { cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
