import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { isRecordLink } from './resolveLink';

/** Holds the latest link until a buyer's or a verified seller's navigator can open it. */
export const usePendingLinkStore = create<{ url: string | null }>(() => ({ url: null }));

/** Opens a `dhuri://` link, now or after the user signs in. */
export function openLink(url: string): void {
  // The launch URL often names no record, and must not replace the link of a tapped notification.
  if (isRecordLink(url)) usePendingLinkStore.setState({ url });
}

/** Opens the links that come from other apps and from tapped notifications, including the one that launched the app. */
export function useIncomingLinks(): void {
  const { push } = useDeviceServices();

  useEffect(() => push.subscribeToTaps(openLink), [push]);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && openLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, []);
}
