import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  type InvalidateOptions,
  type InvalidateQueryFilters,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isApiError } from '../api/ApiError';
import type { CrashReporter } from '../device/DeviceServices';
import type { ConnectivityMonitor } from './connectivityMonitor';
import { MAX_CACHE_AGE_MS } from './queryPersistence';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function shouldRetryRequest(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRY_COUNT && isApiError(error) && error.isTransient && onlineManager.isOnline();
}

/**
 * React Query restarts the request of an invalidated query only if the query is active and has data. Any other request
 * continues, and its response counts as fresh even if it predates the change. This client invalidates that response too.
 */
class AppQueryClient extends QueryClient {
  override invalidateQueries(filters?: InvalidateQueryFilters, options?: InvalidateOptions): Promise<void> {
    for (const query of this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
      if (query.isActive() && query.state.data !== undefined) continue;
      query.promise?.then(
        () => super.invalidateQueries({ queryKey: query.queryKey, exact: true }),
        () => undefined,
      );
    }
    return super.invalidateQueries(filters, options);
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  // The server logs its own failures. Any other error is a defect in the app.
  function reportUnexpectedError(error: Error): void {
    if (!isApiError(error)) crashReporter.reportError(error);
  }

  return new AppQueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      // With `always`, a request made offline fails instead of pausing, so no skeleton or spinner waits indefinitely
      // and no write is sent later without the user's knowledge.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
        retry: shouldRetryRequest,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Makes React Query refetch on reconnect and on foreground. Returns the function that unsubscribes. */
export function subscribeQueryManagers(connectivity: ConnectivityMonitor): () => void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(!connectivity.store.getState().isOffline);
    return connectivity.store.subscribe((state) => setOnline(!state.isOffline));
  });
  const subscription = AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
  return () => subscription.remove();
}
