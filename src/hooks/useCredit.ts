import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';

/** The buyer's credit terms and open dues. `account` is null for a company that never had credit. */
export function useCredit(): UseQueryResult<Schema<'Credit'>> {
  const api = useApi();
  return useQuery({ queryKey: ['credit'], queryFn: ({ signal }) => unwrapResponse(api.GET('/credit', { signal })) });
}
