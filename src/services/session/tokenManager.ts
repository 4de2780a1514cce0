import { ApiError, isApiError } from '../api/ApiError';
import type { DeviceServices } from '../device/DeviceServices';
import { decodeSessionUser, type IssuedTokens } from './tokens';
import { readTokens, toStoredTokens, writeTokens, type StoredTokens } from './tokenStore';

const REFRESH_MARGIN_MS = 60_000;
const HTTP_UNAUTHORIZED = 401;

interface TokenManagerDependencies {
  secureStore: DeviceServices['secureStore'];
  requestRefresh: (refreshToken: string) => Promise<IssuedTokens>;
  onRefreshed: (accessToken: string) => void;
  onUnauthorized: () => void;
}

export interface TokenManager {
  restoreTokens(): Promise<StoredTokens | null>;
  getTokens(): StoredTokens | null;
  /** Null ends the session. */
  setTokens(tokens: IssuedTokens | null): Promise<void>;
  /** Refreshes first if the token is about to expire. Concurrent callers share one refresh. */
  getAccessToken(): Promise<string | null>;
  /** Calls `send` with the Authorization header, or with none while signed out. A 401 response ends the session. */
  sendAuthorized<Result extends { status: number }>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result>;
}

export function createTokenManager(dependencies: TokenManagerDependencies): TokenManager {
  const { secureStore, requestRefresh, onRefreshed, onUnauthorized } = dependencies;
  let tokens: StoredTokens | null = null;
  let pendingRefresh: Promise<void> | undefined;

  function getUserId(): string | null {
    return tokens && decodeSessionUser(tokens.accessToken).id;
  }

  function assertSameUser(userId: string | null): void {
    if (userId !== null && userId !== getUserId()) {
      throw new ApiError(HTTP_UNAUTHORIZED, {
        code: 'session_ended',
        message: 'The session ended during the request.',
      });
    }
  }

  async function setTokens(issued: IssuedTokens | null): Promise<void> {
    tokens = issued && toStoredTokens(issued);
    await writeTokens(secureStore, tokens);
  }

  async function refreshTokens(current: StoredTokens): Promise<void> {
    try {
      const issued = await requestRefresh(current.refreshToken);
      // A sign-out or a sign-in during the request makes its result obsolete.
      if (tokens !== current) return;
      await setTokens(issued);
      onRefreshed(issued.accessToken);
    } catch (error) {
      if (tokens === current && isApiError(error) && error.status === HTTP_UNAUTHORIZED) onUnauthorized();
      throw error;
    }
  }

  async function getAccessToken(): Promise<string | null> {
    if (tokens && tokens.expiresAtMs - Date.now() <= REFRESH_MARGIN_MS) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = undefined));
    }
    // Also waits until a refreshed token is on disk, since its first use invalidates the stored one.
    await pendingRefresh;
    return tokens?.accessToken ?? null;
  }

  return {
    restoreTokens: async () => (tokens = await readTokens(secureStore)),
    getTokens: () => tokens,
    setTokens,
    getAccessToken,

    async sendAuthorized(send) {
      const userId = getUserId();
      const accessToken = await getAccessToken();
      assertSameUser(userId);

      const result = await send(accessToken ? { Authorization: `Bearer ${accessToken}` } : {});
      // One user's late response must not reach the cache of the next.
      assertSameUser(userId);
      if (result.status === HTTP_UNAUTHORIZED && accessToken !== null && accessToken === tokens?.accessToken)
        onUnauthorized();
      return result;
    },
  };
}
