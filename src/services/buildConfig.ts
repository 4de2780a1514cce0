import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceConfig } from './device/createDeviceServices';

type PlatformConfig = Pick<DeviceConfig, 'hasMapsKey' | 'isPushConfigured'>;

interface ExtraConfig {
  apiUrl: string;
  sentryDsn?: string;
  android: PlatformConfig;
  ios: PlatformConfig;
}

/** Reads the values that `app.config.ts` validated and embedded at build time. */
export function readBuildConfig(): { apiUrl: string; device: DeviceConfig } {
  const { apiUrl, sentryDsn, android, ios } = Constants.expoConfig?.extra as ExtraConfig;
  return { apiUrl, device: { sentryDsn, ...(Platform.OS === 'ios' ? ios : android) } };
}
