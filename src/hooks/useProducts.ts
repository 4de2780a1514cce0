import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDeliveryPincode } from '../context/DeliveryPincodeContext';
import type { QueryParams, Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type ProductCriteria = Omit<QueryParams<'/products'>, 'cursor' | 'pincode'>;
export type ProductPages = InfiniteData<Schema<'ProductPage'>>;

export const PRODUCT_SEARCH_KEY = ['products', 'search'];
export const PRODUCT_DETAIL_KEY = ['products', 'detail'];

export function useCategories(): UseQueryResult<Schema<'Category'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['categories'],
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/categories', { signal }))).items,
  });
}

/** The previous results stay while the next ones load, so that the filters do not disappear under the user's finger. */
export function useProductSearch(criteria: ProductCriteria): PagedQuery<Schema<'ProductPage'>> {
  const api = useApi();
  const { pincode } = useDeliveryPincode();
  return usePagedQuery({
    queryKey: [...PRODUCT_SEARCH_KEY, criteria, pincode],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/products', { params: { query: { ...criteria, pincode, cursor } }, signal })),
    placeholderData: keepPreviousData,
  });
}

export function useSearchSuggestions(q: string): UseQueryResult<Schema<'SearchSuggestions'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['products', 'suggestions', q],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/search-suggestions', { params: { query: { q } }, signal })),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

function useProductQueryOptions() {
  const api = useApi();
  const { pincode } = useDeliveryPincode();
  return (id: string) =>
    queryOptions({
      queryKey: [...PRODUCT_DETAIL_KEY, id, pincode],
      queryFn: ({ signal }) =>
        unwrapResponse(api.GET('/products/{id}', { params: { path: { id }, query: { pincode } }, signal })),
    });
}

export function useProduct(id: string): UseQueryResult<Schema<'Product'>> {
  return useQuery({ ...useProductQueryOptions()(id), placeholderData: keepPreviousData });
}

export function usePrefetchProduct(): (id: string) => void {
  const queryClient = useQueryClient();
  const getQueryOptions = useProductQueryOptions();
  return (id) => void queryClient.prefetchQuery(getQueryOptions(id));
}

export function useRelatedProducts(id: string): UseQueryResult<Schema<'RelatedProducts'>> {
  const api = useApi();
  const { pincode } = useDeliveryPincode();
  return useQuery({
    queryKey: ['products', 'related', id, pincode],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/products/{id}/related', { params: { path: { id }, query: { pincode } }, signal })),
    placeholderData: keepPreviousData,
  });
}
