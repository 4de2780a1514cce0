import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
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

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  // The server logs its own failures. Any other error is a defect in the app.
  function reportUnexpectedError(error: Error): void {
    if (!isApiError(error)) crashReporter.reportError(error);
  }

  return new QueryClient({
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
