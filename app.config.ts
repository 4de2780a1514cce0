import type { ExpoConfig } from 'expo/config';

const APP_ID = 'in.dhuri.app';
const NAVY = '#0C1B33';
const COBALT = '#1B5FD6';

function parseApiUrl(value: string | undefined): string {
  if (!value) throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the HTTPS URL of the API server.');
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL, but is "${value}".`);
  }
  return value.trim().replace(/\/+$/, '');
}

export default function createConfig(): ExpoConfig {
  const { env } = process;
  const apiUrl = parseApiUrl(env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Dhuri',
    slug: 'dhuri',
    scheme: 'dhuri',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: COBALT },
      googleServicesFile: env.GOOGLE_SERVICES_FILE,
      // A backup would copy the cached orders and drafts off the device.
      allowBackup: false,
      // Libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Dhuri uses your location to find your delivery pin code.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: 'Dhuri uses the camera to photograph parts, drawings and damaged goods.',
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Dhuri attaches the photos that you choose to your requests and claims.',
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: COBALT, defaultChannel: 'default' }],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY },
      ],
      '@react-native-community/datetimepicker',
    ],
    extra: {
      apiUrl,
      sentryDsn: env.SENTRY_DSN,
      android: {
        hasMapsKey: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
        isPushConfigured: Boolean(env.GOOGLE_SERVICES_FILE),
      },
      ios: { hasMapsKey: Boolean(env.GOOGLE_MAPS_IOS_KEY), isPushConfigured: env.IOS_PUSH_ENABLED === 'true' },
    },
  };
}
