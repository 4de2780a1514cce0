import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` aloud in VoiceOver when it appears or changes. `aria-live` does that on Android only. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
