import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createMap } from './createMap';

jest.mock('react-native-maps', () => {
  throw new Error('RNMapsAirModule could not be found');
});

function renderMap(hasApiKey: boolean) {
  const crashReporter = { setUserId: jest.fn(), reportError: jest.fn() };
  const Map = createMap({ hasApiKey, crashReporter });
  render(
    <>
      <Map coordinates={{ latitude: 28.63, longitude: 77.22 }} accessibilityLabel="Map" />
      <Text>Manual entry</Text>
    </>,
  );
  return crashReporter;
}

test('renders nothing without an API key', () => {
  renderMap(false);

  expect(screen.toJSON()).toMatchObject({ type: 'Text' });
});

test('a map that fails to load is reported and leaves the rest of the screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = renderMap(true);

  await waitFor(() => expect(crashReporter.reportError).toHaveBeenCalled());

  expect(screen.getByText('Manual entry')).toBeOnTheScreen();
  consoleError.mockRestore();
});
