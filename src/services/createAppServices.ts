import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, createAuthorizedFetch, createPublicFetch, type ApiClient } from './api/apiClient';
import { createFileTransfer, type FileTransfer } from './api/fileTransfer';
import { createFollowUpSender } from './api/followUp';
import { unwrapResponse } from './api/unwrapResponse';
import type { DeviceServices } from './device/DeviceServices';
import { createConnectivityMonitor, type ConnectivityMonitor } from './offline/connectivityMonitor';
import { createQueryClient, subscribeQueryManagers } from './offline/queryClient';
import { restoreSession, type SessionManager } from './session/sessionManager';
import { createTokenManager, type TokenManager } from './session/tokenManager';

export interface AppServices {
  apiUrl: string;
  device: DeviceServices;
  api: ApiClient;
  fileTransfer: FileTransfer;
  connectivity: ConnectivityMonitor;
  tokens: TokenManager;
  session: SessionManager;
  queryClient: QueryClient;
  /** Stops all background work. Stored data stays. */
  dispose(): void;
}

/** Builds the services that live as long as the app, and restores the stored session. */
export async function createAppServices(apiUrl: string, device: DeviceServices): Promise<AppServices> {
  const connectivity = createConnectivityMonitor(apiUrl, device.network);
  const queryClient = createQueryClient(device.crashReporter);
  const publicFetch = createPublicFetch(connectivity);
  const publicApi = createApiClient(apiUrl, publicFetch);

  const tokens = createTokenManager({
    secureStore: device.secureStore,
    requestRefresh: (refreshToken) => unwrapResponse(publicApi.POST('/auth/refresh', { body: { refreshToken } })),
    onRefreshed: (accessToken) => session.updateUser(accessToken),
    onUnauthorized: () => void session.expireSession(),
  });
  const authorizedFetch = createAuthorizedFetch(publicFetch, tokens);
  const fileTransfer = createFileTransfer({ apiUrl, device, connectivity, tokens });

  const session = await restoreSession({
    device,
    tokens,
    queryClient,
    revokeRefreshToken: (refreshToken) => publicApi.POST('/auth/sign-out', { body: { refreshToken } }),
    uploadDependencies: {
      device,
      connectivity,
      uploadFile: fileTransfer.uploadFile,
      sendFollowUp: createFollowUpSender({ apiUrl, authorizedFetch, queryClient }),
    },
  });

  const stopConnectivityMonitor = connectivity.start();
  const unsubscribeQueryManagers = subscribeQueryManagers(connectivity);

  return {
    apiUrl,
    device,
    api: createApiClient(apiUrl, authorizedFetch),
    fileTransfer,
    connectivity,
    tokens,
    session,
    queryClient,
    dispose() {
      session.store.getState().data.close();
      unsubscribeQueryManagers();
      stopConnectivityMonitor();
      queryClient.clear();
    },
  };
}
