import * as Haptics from 'expo-haptics';

import type { DeviceServices } from './DeviceServices';

/** A device without a vibration motor rejects, which must not fail the action that the feedback accompanies. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: DeviceServices['haptics'] = {
  playSelection: () => ignoreFailure(Haptics.selectionAsync()),
  playSuccess: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
