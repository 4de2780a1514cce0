import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

type PagedQueryOptions<Page> = Omit<
  UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, string | undefined>,
  'initialPageParam' | 'getNextPageParam'
>;

/** Reads a list that the API pages by cursor. `queryFn` receives the cursor as `pageParam`. */
export function usePagedQuery<Page extends { nextCursor: string | null }>(
  options: PagedQueryOptions<Page>,
): PagedQuery<Page> {
  return useInfiniteQuery({ ...options, initialPageParam: undefined, getNextPageParam: (page) => page.nextCursor });
}
