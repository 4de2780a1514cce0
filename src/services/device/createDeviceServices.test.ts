import NetInfo from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-haptics');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');

const device = createDeviceServices({ hasMapsKey: false, isPushConfigured: false });

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a NetInfo isConnected of %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  device.network.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the camera permission %j is %s', async (response, expected) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await device.camera.requestPermission()).toBe(expected);
});

test('secrets are stored for this device only', async () => {
  await device.secureStore.setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("the payment sheet closes on the gateway's return URL", async () => {
  await device.paymentSheet.open('https://gateway.test/pay/1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://gateway.test/pay/1',
    'dhuri://payment-return',
    expect.anything(),
  );
});

test('success feedback uses the success pattern', () => {
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();

  device.haptics.playSuccess();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});
