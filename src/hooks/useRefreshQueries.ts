import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches the active queries under `queryRoots`, for a screen that shows several. */
export function useRefreshQueries(queryRoots: readonly string[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => Promise.all(queryRoots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
}
