import * as Location from 'expo-location';

import { getCurrentPosition } from './location';

jest.mock('expo-location');

const location = jest.mocked(Location);
const DELHI = { latitude: 28.63, longitude: 77.22 };

beforeEach(() => {
  jest.resetAllMocks();
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});
afterEach(() => jest.useRealTimers());

test('uses a recent position without waiting for a fix', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue({ coords: DELHI });

  expect(await getCurrentPosition()).toEqual({ status: 'granted', coordinates: DELHI });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a fix when there is no recent position', async () => {
  location.getCurrentPositionAsync.mockResolvedValue({ coords: DELHI });

  expect(await getCurrentPosition()).toEqual({ status: 'granted', coordinates: DELHI });
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain %s is %s', async (canAskAgain, status) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await getCurrentPosition()).toEqual({ status });
});

test('is unavailable when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getCurrentPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no fix arrives within 15 seconds', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
