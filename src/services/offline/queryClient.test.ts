import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from './queryClient';

const queryKey = ['orders', 'order-1'];

/** The first request reads `placed`, and any later one `shipped`. */
function createOrderQuery() {
  return { queryKey, queryFn: jest.fn().mockResolvedValueOnce('placed').mockResolvedValue('shipped') };
}

test('a query that is invalidated during its first request is fetched again', async () => {
  const queryClient = createQueryClient({ reportError: jest.fn() });
  new QueryObserver(queryClient, createOrderQuery()).subscribe(jest.fn());

  await queryClient.invalidateQueries({ queryKey });

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('shipped'));
});

test('a prefetch that is invalidated in flight ends stale', async () => {
  const queryClient = createQueryClient({ reportError: jest.fn() });
  const prefetch = queryClient.prefetchQuery(createOrderQuery());

  await queryClient.invalidateQueries({ queryKey });
  await prefetch;

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 'placed', isInvalidated: true }),
  );
});
