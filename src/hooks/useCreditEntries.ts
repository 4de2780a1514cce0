import type { ResponseBody } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type CreditEntryPage = ResponseBody<'/credit/entries', 'get'>;
export type CreditEntry = CreditEntryPage['items'][number];

export function useCreditEntries(): PagedQuery<CreditEntryPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['credit', 'entries'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/credit/entries', { params: { query: { cursor } }, signal })),
  });
}
