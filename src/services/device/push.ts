import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getNotificationLink, type NotificationTarget } from '../../utils/notificationLink';
import type { PushService } from './DeviceServices';

const ANDROID_CHANNEL_ID = 'default';

function subscribeToTaps(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const target = response?.notification.request.content.data?.target as NotificationTarget | undefined;
    if (!target) return;
    // Otherwise the next subscriber would open the same record again.
    Notifications.clearLastNotificationResponse();
    listener(getNotificationLink(target));
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushService({ isConfigured }: { isConfigured: boolean }): PushService {
  return {
    async getPushToken() {
      if (!isConfigured) return null;
      if (Platform.OS === 'android') {
        // Android 13 shows the permission prompt only after a channel exists.
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: 'Dhuri',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }

      const current = await Notifications.getPermissionsAsync();
      const isUnanswered = current.status === Notifications.PermissionStatus.UNDETERMINED;
      const { granted } = isUnanswered ? await Notifications.requestPermissionsAsync() : current;
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    },

    async unregister() {
      if (!isConfigured) return;
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    subscribeToTaps,
  };
}
