import { createResponseError } from '../src/services/api/ApiError';
import type { DeviceServices } from '../src/services/device/DeviceServices';
import type { IssuedTokens } from '../src/services/session/tokens';
import { toStoredTokens, writeTokens } from '../src/services/session/tokenStore';
import { getDevApiUrl, readSetting, writeSetting } from './settings';

export interface TestLogin {
  phone: string;
  label: string;
}

export interface TestLogins {
  items: TestLogin[];
  sampleGstin: string;
}

export interface TestSms {
  phone: string;
  code: string;
}

/** Sends a POST when `body` is given. `url` may be a path on the dev server. */
export async function requestJson<Result>(url: string, body?: unknown): Promise<Result> {
  const init = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(new URL(url, getDevApiUrl()).href, body === undefined ? {} : init);
  const text = await response.text();
  const result = text ? JSON.parse(text) : undefined;
  if (!response.ok) throw createResponseError(response.status, result);
  return result;
}

/** Signs in through the real endpoints and stores the tokens, which the app reads when it next mounts. */
export async function storeTestLogin(device: DeviceServices, phone: string): Promise<void> {
  await requestJson('/auth/otp/request', { phone });
  const { code } = await requestJson<TestSms>(`/dev/sms?phone=${encodeURIComponent(phone)}`);
  const tokens = await requestJson<IssuedTokens>('/auth/otp/verify', { phone, code });
  await writeTokens(device.secureStore, toStoredTokens(tokens));
}

/** A test's init script sets the same `refreshToken` on every page load, and reusing a rotated one revokes the session. */
export async function storePresetSession(device: DeviceServices): Promise<void> {
  const refreshToken = readSetting('refreshToken');
  if (refreshToken === null || refreshToken === readSetting('usedRefreshToken')) return;

  const tokens = await requestJson<IssuedTokens>('/auth/refresh', { refreshToken });
  await writeTokens(device.secureStore, toStoredTokens(tokens));
  writeSetting('usedRefreshToken', refreshToken);
}
