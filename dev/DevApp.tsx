import { Suspense, use, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { storePresetSession } from './devServer';
import { DevPanel } from './panel/DevPanel';
import { getDevApiUrl, readSetting } from './settings';
import { createDevDeviceServices } from './standIns/createDevDeviceServices';
import { TestPaymentSheet } from './standIns/TestPaymentSheet';

const apiUrl = getDevApiUrl();
const device = createDevDeviceServices();
const presetSession = storePresetSession(device);

function AppWithDevTools(): ReactElement {
  use(presetSession);
  const [mountCount, setMountCount] = useState(0);

  return (
    <>
      <App key={mountCount} apiUrl={apiUrl} device={device} />
      <TestPaymentSheet />
      {readSetting('hidePanel') !== 'true' && (
        <DevPanel device={device} onSignedIn={() => setMountCount(mountCount + 1)} />
      )}
    </>
  );
}

export function DevApp(): ReactElement {
  return (
    <Suspense>
      <AppWithDevTools />
    </Suspense>
  );
}
