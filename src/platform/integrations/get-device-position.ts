import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import type { Position } from 'expo-location/next';

/** Android has its own implementation in `get-device-position.android.ts`. */
export async function getDevicePosition(): Promise<Pick<
  Position,
  'coordinates' | 'horizontalAccuracy' | 'timestamp'
> | null> {
  const { coords, timestamp } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  const { latitude, longitude, accuracy } = coords;
  return { coordinates: { latitude, longitude }, horizontalAccuracy: accuracy, timestamp };
}
