import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

export const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60_000;
// Android cannot read an AsyncStorage value above 2 MB.
export const MAX_CACHE_LENGTH = 1_000_000;
const STORAGE_KEY = 'queryCache';

type DehydratedQuery = DehydratedState['queries'][number];

/** A query opts out with `meta: { persist: false }`. One whose refetch failed keeps its last data. */
function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** Browsing produces most queries, and must not evict the orders, the cart or the account. */
function compareByRetention(first: DehydratedQuery, second: DehydratedQuery): number {
  const getRank = (query: DehydratedQuery): number => (query.queryKey[0] === 'products' ? 1 : 0);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Restored data shows at once and is refetched when a screen uses it, since events were missed while the app was closed. */
function toRestorableQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchFailureCount: 0,
      isInvalidated: true,
    },
  };
}

export function serializeBoundedCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;

  for (const query of [...client.clientState.queries].sort(compareByRetention).map(toRestorableQuery)) {
    if (client.timestamp - query.state.dataUpdatedAt > MAX_CACHE_AGE_MS) continue;
    const length = JSON.stringify(query).length;
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the user's cache and keeps saving it. Returns the function that stops saving. */
export async function startQueryPersistence(queryClient: QueryClient, userId: string): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeBoundedCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so one can still be due after sign-out.
      setItem: async (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  // A cache of another user or another app version is discarded.
  const options = { queryClient, persister, buster: `${userId}:${Constants.expoConfig?.version}` };

  // An unreadable cache is deleted by the library, and the app starts with an empty one.
  await persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
