import { screen, userEvent } from '@testing-library/react-native';

import { createFakeDevice } from '../test/fakeDevice';
import { renderApp } from '../test/render';

const failure = new Error('Native module failure');

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a failure during start-up is reported and shows the recovery screen', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.secureStore, 'getItem').mockRejectedValue(failure);

  await renderApp({ device, user: null });

  expect(screen.getByText('Dhuri ran into a problem')).toBeOnTheScreen();
  expect(device.crashReporter.reportError).toHaveBeenCalledWith(failure, expect.anything());
});

test('restarting after a render error returns to the app', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.push, 'subscribeToTaps').mockImplementationOnce(() => {
    throw failure;
  });
  await renderApp({ device, user: null });

  await userEvent.press(await screen.findByRole('button', { name: 'Restart Dhuri' }));

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});
