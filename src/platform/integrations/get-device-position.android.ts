import { Location, LocationProvider, type Position } from 'expo-location/next';

const MAX_CACHED_AGE_SECONDS = 30;

/** Uses the system's `LocationManager`, because the default provider is Google Play services, a third party. */
export function getDevicePosition(): Promise<Position | null> {
  Location.setLocationProvider(LocationProvider.Android());
  return Location.getPosition({ maxCachedAge: MAX_CACHED_AGE_SECONDS });
}
