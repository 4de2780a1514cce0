import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';

import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { createMap } from './createMap';
import { DatePicker } from './DatePicker';
import type { DeviceServices } from './DeviceServices';
import { files } from './files';
import { haptics } from './haptics';
import { createImageService } from './images';
import { getCurrentPosition } from './location';
import { paymentSheet } from './paymentSheet';
import { pickers } from './pickers';
import { createPushService } from './push';

export interface DeviceConfig {
  sentryDsn?: string;
  hasMapsKey: boolean;
  isPushConfigured: boolean;
}

export function createDeviceServices(config: DeviceConfig): DeviceServices {
  const crashReporter = createCrashReporter(config.sentryDsn);
  // The app checks its own server, so NetInfo need not poll a third party's.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    secureStore: {
      getItem: (key) => SecureStore.getItemAsync(key),
      setItem: (key, value) =>
        SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
      removeItem: (key) => SecureStore.deleteItemAsync(key),
    },
    network: {
      // `isConnected` is null while the state is unknown.
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    location: { getCurrentPosition },
    camera,
    pickers,
    images: createImageService(async (uri) => new File(uri).size),
    files,
    paymentSheet,
    push: createPushService({ isConfigured: config.isPushConfigured }),
    haptics,
    clipboard: {
      copyText: async (text) => void (await Clipboard.setStringAsync(text)),
      readText: () => Clipboard.getStringAsync(),
    },
    crashReporter,
    openSettings,
    createUuid: randomUUID,
    getLanguageCode: () => getLocales()[0].languageCode,
    Map: createMap({ hasApiKey: config.hasMapsKey, crashReporter }),
    DatePicker,
    // The library types its ref as gesture-handler's TextInput, which wraps React Native's.
    SheetTextInput: BottomSheetTextInput as DeviceServices['SheetTextInput'],
  };
}
