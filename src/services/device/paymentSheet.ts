import { openAuthSessionAsync } from 'expo-web-browser';

import type { DeviceServices } from './DeviceServices';

/** The gateway redirects here when the payment ends, which closes the sheet. */
const PAYMENT_RETURN_URL = 'dhuri://payment-return';

export const paymentSheet: DeviceServices['paymentSheet'] = {
  // On Android, `openBrowserAsync` resolves when the browser opens; an auth session resolves when it closes.
  async open(paymentUrl) {
    // An ephemeral session shares no cookies with Safari, so iOS shows no "wants to sign in" prompt.
    await openAuthSessionAsync(paymentUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
  },
};
