import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const push = createPushService({ isConfigured: true });

const createResponse = (data: object) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  jest.resetAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
});

test('a build without push configuration asks for no permission', async () => {
  expect(await createPushService({ isConfigured: false }).getPushToken()).toBeNull();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the device token once the user allows notifications', async () => {
  expect(await push.getPushToken()).toBe('device-token');
});

test('creates a channel on Android only', async () => {
  await push.getPushToken();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('does not ask again after a refusal', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await push.getPushToken()).toBeNull();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reports the notification that launched the app', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(
    createResponse({ target: { kind: 'sellerOrder', id: 'sub-1' } }),
  );

  push.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('dhuri://seller-orders/sub-1');
});

test('ignores a tapped notification without a target', () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse({}));

  expect(listener).not.toHaveBeenCalled();
});
