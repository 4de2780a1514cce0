import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '4000';

/**
 * In the browser, end-to-end tests set these in localStorage under `dhuri.dev.<name>`.
 * - `apiUrl`: the dev server's URL.
 * - `refreshToken`: starts the app signed in. Each value is used once.
 * - `hidePanel`: `true` hides the dev panel.
 * - `locationPermission`, `cameraPermission`: `denied` or `blocked`.
 */
type SettingName =
  'apiUrl' | 'refreshToken' | 'usedRefreshToken' | 'hidePanel' | 'locationPermission' | 'cameraPermission';

export function readSetting(name: SettingName): string | null {
  return Platform.OS === 'web' ? localStorage.getItem(`dhuri.dev.${name}`) : null;
}

export function writeSetting(name: SettingName, value: string): void {
  localStorage.setItem(`dhuri.dev.${name}`, value);
}

/** The dev server runs on the same host as Metro, which served this bundle. */
export function getDevApiUrl(): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return readSetting('apiUrl') ?? `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
}
