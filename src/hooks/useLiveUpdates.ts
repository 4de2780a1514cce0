import { useEffect } from 'react';

import { useAppServices } from '../context/AppServicesContext';
import { useNetworkStatus } from '../context/NetworkContext';
import { useSession } from '../context/SessionContext';
import { isApiError } from '../services/api/ApiError';
import { connectRealtime } from '../services/api/realtime';
import { registerPushToken } from '../services/session/registerPushToken';

/** Keeps the socket connected and the push token registered while a member of a company is signed in and online. */
export function useLiveUpdates(): void {
  const services = useAppServices();
  const { user } = useSession();
  const { isOffline } = useNetworkStatus();
  const activeUserId = user?.companyId && !isOffline ? user.id : null;

  useEffect(() => (activeUserId === null ? undefined : connectRealtime(services)), [services, activeUserId]);

  useEffect(() => {
    if (activeUserId === null) return;
    // A failed registration is repeated on the next reconnect or start.
    registerPushToken(services.api, services.device.push).catch((error: unknown) => {
      if (!isApiError(error)) services.device.crashReporter.reportError(error);
    });
  }, [services, activeUserId]);
}
