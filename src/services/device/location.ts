import * as Location from 'expo-location';

import type { PositionResult } from './DeviceServices';
import { toPermissionStatus } from './permissions';

const MAX_POSITION_AGE_MS = 5 * 60_000;
// Under a factory roof a fix may never arrive, and expo-location has no timeout option.
const POSITION_TIMEOUT_MS = 15_000;

function requestPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function getCurrentPosition(): Promise<PositionResult> {
  try {
    const status = toPermissionStatus(await Location.requestForegroundPermissionsAsync());
    if (status !== 'granted') return { status };

    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ?? (await requestPosition());
    return { status, coordinates: { latitude: coords.latitude, longitude: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}
