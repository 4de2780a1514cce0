import { Platform, TextInput } from 'react-native';

import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { createImageService } from '../../src/services/device/images';
import { readSetting } from '../settings';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, readBlob } from './browserFiles';
import { DrawnMap } from './DrawnMap';
import { testPaymentSheet } from './TestPaymentSheet';

function readRefusal(name: 'locationPermission' | 'cameraPermission'): 'denied' | 'blocked' | null {
  const value = readSetting(name);
  return value === 'denied' || value === 'blocked' ? value : null;
}

function createBrowserStandIns(real: DeviceServices): Partial<DeviceServices> {
  return {
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    network: {
      subscribe(listener) {
        const controller = new AbortController();
        const notify = (): void => listener(navigator.onLine);
        addEventListener('online', notify, { signal: controller.signal });
        addEventListener('offline', notify, { signal: controller.signal });
        notify();
        return () => controller.abort();
      },
    },
    location: {
      async getCurrentPosition() {
        const status = readRefusal('locationPermission');
        return status ? { status } : real.location.getCurrentPosition();
      },
    },
    camera: {
      requestPermission: async () => readRefusal('cameraPermission') ?? 'granted',
      Preview: BrowserCameraPreview,
    },
    images: createImageService(async (uri) => (await readBlob(uri)).size),
    files: browserFiles,
    push: { ...real.push, subscribeToTaps: () => () => undefined },
    openSettings: async () => undefined,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}

/** Starts from the real services and replaces only those that need a vendor account or a phone. */
export function createDevDeviceServices(): DeviceServices {
  const real = createDeviceServices({ hasMapsKey: false, isPushConfigured: false });
  return {
    ...real,
    ...(Platform.OS === 'web' && createBrowserStandIns(real)),
    paymentSheet: testPaymentSheet,
    Map: DrawnMap,
  };
}
