import { dehydrate, QueryClient } from '@tanstack/react-query';

import { MAX_CACHE_AGE_MS, MAX_CACHE_LENGTH, serializeBoundedCache } from './queryPersistence';

const HALF_OF_CACHE = 'x'.repeat(MAX_CACHE_LENGTH * 0.45);

function persistQueries(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return JSON.parse(serializeBoundedCache({ timestamp: Date.now(), buster: '', clientState })).clientState.queries;
}

test('evicts the oldest product query before an older order query', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['orders'], HALF_OF_CACHE, { updatedAt: Date.now() - 3000 });
  queryClient.setQueryData(['products', 'older'], HALF_OF_CACHE, { updatedAt: Date.now() - 2000 });
  queryClient.setQueryData(['products', 'newer'], HALF_OF_CACHE, { updatedAt: Date.now() - 1000 });

  expect(persistQueries(queryClient).map((query) => query.queryKey)).toEqual([['orders'], ['products', 'newer']]);
});

test('drops data that is older than the maximum age', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['orders'], [], { updatedAt: Date.now() - MAX_CACHE_AGE_MS - 1 });

  expect(persistQueries(queryClient)).toEqual([]);
});

test('keeps the last data of a query whose refetch failed', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['orders'], ['order']);
  await queryClient.prefetchQuery({ queryKey: ['orders'], queryFn: () => Promise.reject(new Error('offline')) });

  expect(persistQueries(queryClient)).toMatchObject([{ state: { status: 'success', data: ['order'], error: null } }]);
});
