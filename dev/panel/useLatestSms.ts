import { useEffect, useState } from 'react';

import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { readTokens } from '../../src/services/session/tokenStore';
import { requestJson, type TestSms } from '../devServer';

const POLL_INTERVAL_MS = 1500;

/** The latest code that the fake SMS gateway recorded, or null while someone is signed in. */
export function useLatestSms(device: DeviceServices): TestSms | null {
  const [sms, setSms] = useState<TestSms | null>(null);

  useEffect(() => {
    const timer = setInterval(async () => {
      const isSignedIn = (await readTokens(device.secureStore)) !== null;
      setSms(isSignedIn ? null : await requestJson<TestSms>('/dev/sms').catch(() => null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  return sms;
}
