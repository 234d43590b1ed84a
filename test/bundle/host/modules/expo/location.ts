import { createNoOps, type NativeHost } from '../../native-host';

export const DEVICE_COORDINATES = { latitude: 45, longitude: 7 };
const ACCURACY_METERS = 30;

/** Defines both APIs of expo-location. The user grants the permission. */
export function installLocation(host: NativeHost): void {
  const { clock } = host.runtime;
  let permission = { status: 'undetermined', granted: false };

  host.defineExpoModule('ExpoLocation', {
    getForegroundPermissionsAsync: async () => permission,
    requestForegroundPermissionsAsync: async () => (permission = { status: 'granted', granted: true }),
    getCurrentPositionAsync: async () => ({
      coords: { ...DEVICE_COORDINATES, accuracy: ACCURACY_METERS },
      timestamp: clock.currentTime,
    }),
  });
  host.defineExpoModule('LocationModuleNext', {
    LocationProvider: host.createObject('LocationProvider', { Android: () => ({ providerName: 'Android' }) }),
    getPosition: async () => ({
      coordinates: DEVICE_COORDINATES,
      horizontalAccuracy: ACCURACY_METERS,
      timestamp: clock.currentTime,
    }),
    ...createNoOps('setLocationProvider'),
  });
}
