import type { DeviceServices } from '../device/DeviceServices';
import type { IssuedTokens } from './tokens';

const STORAGE_KEY = 'dhuri.tokens';

type SecureStore = DeviceServices['secureStore'];

export interface StoredTokens {
  accessToken: string;
  refreshToken: string;
  /** By the device's clock, which can differ from the server's. */
  expiresAtMs: number;
}

export function toStoredTokens({ accessToken, refreshToken, expiresIn }: IssuedTokens): StoredTokens {
  return { accessToken, refreshToken, expiresAtMs: Date.now() + expiresIn * 1000 };
}

export async function readTokens(secureStore: SecureStore): Promise<StoredTokens | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as StoredTokens) : null;
}

export function writeTokens(secureStore: SecureStore, tokens: StoredTokens | null): Promise<void> {
  return tokens ? secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens)) : secureStore.removeItem(STORAGE_KEY);
}
