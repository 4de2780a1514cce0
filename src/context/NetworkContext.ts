import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

interface NetworkStatus {
  /** There is no network, or the server is unreachable. */
  isOffline: boolean;
  /** A request has been pending for several seconds. Never true while offline. */
  isSlow: boolean;
}

export const NetworkContext = createContext<NetworkStatus | null>(null);

export function useNetworkStatus(): NetworkStatus {
  return useRequiredContext(NetworkContext, 'NetworkContext');
}
