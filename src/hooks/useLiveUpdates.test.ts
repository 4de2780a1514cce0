import { act, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../test/fakeDevice';
import { getLatestSocket } from '../../test/mocks/socketIoClient';
import { renderAppHook } from '../../test/render';

// `AppProviders` runs the hook.
function renderProviders() {
  const device = createFakeDevice();
  device.push.getPushToken.mockResolvedValue('device-token');
  return renderAppHook(() => null, { device });
}

test('registers the push token of a signed-in user', async () => {
  const { api } = await renderProviders();

  await waitFor(() =>
    expect(api.getRequests('PUT', '/me/push-token')).toMatchObject([{ body: { token: 'device-token' } }]),
  );
});

test('sign-out closes the socket and invalidates the push token', async () => {
  const { device, services } = await renderProviders();

  await act(() => services.session.signOut());

  expect(getLatestSocket().disconnect).toHaveBeenCalled();
  expect(device.push.unregister).toHaveBeenCalled();
});
