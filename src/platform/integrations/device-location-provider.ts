import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationProvider } from '../../core/domain/payees/location-provider';
import { NEARBY_RADIUS_METERS } from '../../core/domain/payees/payee-locations';
import { getDevicePosition } from './get-device-position';

/** After a timeout the system returns its last known position, however old. */
const MAX_POSITION_AGE_MS = 120_000;

export const deviceLocationProvider: LocationProvider = {
  getPermissionStatus: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getCurrentLocation() {
    const position = await getDevicePosition();
    if (position === null || Date.now() - position.timestamp > MAX_POSITION_AGE_MS) {
      throw new Error(`The device has no position from the last ${MAX_POSITION_AGE_MS} ms`);
    }
    // With only approximate access, a position is off by kilometers.
    if ((position.horizontalAccuracy ?? 0) > NEARBY_RADIUS_METERS) {
      throw new Error(`horizontalAccuracy ${position.horizontalAccuracy} m exceeds ${NEARBY_RADIUS_METERS} m`);
    }
    return position.coordinates;
  },
};
