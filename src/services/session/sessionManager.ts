import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '../device/DeviceServices';
import type { UploadQueueDependencies } from '../offline/uploadQueue';
import type { TokenManager } from './tokenManager';
import { decodeSessionUser, type IssuedTokens, type SessionUser } from './tokens';
import { deleteCachedData, openUserData, setDataOwner, type UserData } from './userData';

interface SessionState {
  user: SessionUser | null;
  hasExpired: boolean;
  data: UserData;
}

interface SessionDependencies {
  device: DeviceServices;
  tokens: TokenManager;
  queryClient: QueryClient;
  uploadDependencies: UploadQueueDependencies;
  revokeRefreshToken: (refreshToken: string) => Promise<unknown>;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  signIn: (tokens: IssuedTokens) => Promise<void>;
  signOut: () => Promise<void>;
  /** Ends the session after a 401. Drafts and queues stay until another user signs in. */
  expireSession: () => Promise<void>;
  /** Applies a changed role or company from a new access token of the current user. */
  updateUser: (accessToken: string) => void;
}

/** Resolves when the stored session, with its cache and queues, is restored. Needs no network. */
export async function restoreSession(dependencies: SessionDependencies): Promise<SessionManager> {
  const { device, tokens, queryClient, uploadDependencies, revokeRefreshToken } = dependencies;

  async function openSession(accessToken: string | undefined, hasExpired = false): Promise<SessionState> {
    const user = accessToken ? decodeSessionUser(accessToken) : null;
    device.crashReporter.setUserId(user?.id ?? null);
    if (user) await setDataOwner(device.files, user.id);
    return { user, hasExpired, data: await openUserData(user?.id ?? null, queryClient, uploadDependencies) };
  }

  // Nothing refers to the downloads of an earlier run.
  await device.files.deleteAllDownloads();
  const initialState = await openSession((await tokens.restoreTokens())?.accessToken);
  const store = createStore(() => initialState);

  function updateUser(accessToken: string): void {
    const user = decodeSessionUser(accessToken);
    const current = store.getState().user;
    if (current?.id !== user.id || (current.role === user.role && current.companyId === user.companyId)) return;
    store.setState({ user });
    void queryClient.invalidateQueries();
  }

  async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    store.getState().data.close();
    await tokens.setTokens(null);
    await deleteCachedData(device.files);
    if (!hasExpired) await setDataOwner(device.files, null);
    store.setState(await openSession(undefined, hasExpired));
    queryClient.clear();
    // Fails offline. The server then drops the token when the next user of this device registers it.
    device.push.unregister().catch(() => undefined);
  }

  return {
    store,
    updateUser,

    async signIn(issued) {
      await tokens.setTokens(issued);
      if (decodeSessionUser(issued.accessToken).id === store.getState().user?.id) return updateUser(issued.accessToken);

      store.getState().data.close();
      queryClient.clear();
      store.setState(await openSession(issued.accessToken));
    },

    async signOut() {
      const currentTokens = tokens.getTokens();
      // Not awaited, so that signing out works offline. A token that is not revoked expires unused.
      if (currentTokens) revokeRefreshToken(currentTokens.refreshToken).catch(() => undefined);
      await endSession({ hasExpired: false });
    },

    expireSession: () => endSession({ hasExpired: true }),
  };
}
