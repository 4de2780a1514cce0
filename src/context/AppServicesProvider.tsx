import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppServices } from '../services/createAppServices';
import { AppServicesContext } from './AppServicesContext';
import { DeviceServicesContext } from './DeviceServicesContext';
import { NetworkContext } from './NetworkContext';
import { SessionContext } from './SessionContext';

interface AppServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function AppServicesProvider({ services, children }: AppServicesProviderProps): ReactElement {
  const { connectivity, device, queryClient, session } = services;

  const networkStatus = useStore(
    connectivity.store,
    useShallow(({ isOffline, slowRequestCount }) => ({ isOffline, isSlow: !isOffline && slowRequestCount > 0 })),
  );
  const { user, hasExpired } = useStore(session.store);
  const sessionValue = useMemo(
    () => ({ user, hasExpired, signIn: session.signIn, signOut: session.signOut }),
    [user, hasExpired, session],
  );

  return (
    <AppServicesContext value={services}>
      <DeviceServicesContext value={device}>
        <NetworkContext value={networkStatus}>
          <SessionContext value={sessionValue}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </SessionContext>
        </NetworkContext>
      </DeviceServicesContext>
    </AppServicesContext>
  );
}
