import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTransportError, isApiError } from '../api/ApiError';
import { fetchWithTimeout } from '../api/fetchWithTimeout';
import type { DeviceServices } from '../device/DeviceServices';

const SLOW_REQUEST_MS = 4000;
const HEALTH_CHECK_TIMEOUT_MS = 8000;
const MIN_RECHECK_DELAY_MS = 1000;
const MAX_RECHECK_DELAY_MS = 15_000;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

interface ConnectivityState {
  isOffline: boolean;
  slowRequestCount: number;
}

export interface ConnectivityMonitor {
  store: StoreApi<ConnectivityState>;
  /** Runs `send` and updates the state from its outcome. A long-running transfer never counts as slow. */
  trackRequest<Result extends { status: number }>(
    send: () => Promise<Result>,
    options?: { isLongRunning: boolean },
  ): Promise<Result>;
  /** Returns the function that stops monitoring. */
  start(): () => void;
}

/**
 * The app is offline from the moment the device loses its network or a health check fails, until a health check
 * succeeds. One failed request only triggers a check, so a single broken endpoint cannot take the app offline.
 */
export function createConnectivityMonitor(apiUrl: string, network: DeviceServices['network']): ConnectivityMonitor {
  const store = createStore<ConnectivityState>(() => ({ isOffline: false, slowRequestCount: 0 }));
  let isRunning = false;
  let failedCheckCount = 0;
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingCheck: Promise<void> | undefined;

  function setOffline(isOffline: boolean): void {
    clearTimeout(recheckTimer);
    store.setState({ isOffline });
    if (!isOffline) failedCheckCount = 0;
    if (isOffline && isRunning) {
      recheckTimer = setTimeout(
        checkServer,
        Math.min(MIN_RECHECK_DELAY_MS * 2 ** failedCheckCount++, MAX_RECHECK_DELAY_MS),
      );
    }
  }

  function checkServer(): Promise<void> {
    pendingCheck ??= fetchWithTimeout(new Request(`${apiUrl}/health`), HEALTH_CHECK_TIMEOUT_MS, async ({ ok }) => ok)
      .catch(() => false)
      .then((isReachable) => {
        pendingCheck = undefined;
        setOffline(!isReachable);
      });
    return pendingCheck;
  }

  function addSlowRequests(count: number): void {
    store.setState((state) => ({ slowRequestCount: state.slowRequestCount + count }));
  }

  /** Returns the function to call when the request settles. */
  function startSlowRequestTimer(): () => void {
    let isSlow = false;
    const timer = setTimeout(() => {
      isSlow = true;
      addSlowRequests(1);
    }, SLOW_REQUEST_MS);

    return () => {
      clearTimeout(timer);
      if (isSlow) addSlowRequests(-1);
    };
  }

  return {
    store,

    async trackRequest(send, options) {
      if (store.getState().isOffline) await checkServer();
      if (store.getState().isOffline) throw createTransportError('network_error', 'The server is unreachable.');

      const stopSlowRequestTimer = options?.isLongRunning ? undefined : startSlowRequestTimer();
      try {
        const result = await send();
        if (GATEWAY_ERROR_STATUSES.includes(result.status)) void checkServer();
        return result;
      } catch (error) {
        if (isApiError(error) && error.isNetworkError) void checkServer();
        throw error;
      } finally {
        stopSlowRequestTimer?.();
      }
    },

    start() {
      isRunning = true;
      const unsubscribe = network.subscribe((isConnected) => {
        failedCheckCount = 0;
        if (!isConnected) setOffline(true);
        else if (store.getState().isOffline) void checkServer();
      });

      return () => {
        isRunning = false;
        clearTimeout(recheckTimer);
        unsubscribe();
      };
    },
  };
}
