import { getCurrentPositionAsync } from 'expo-location';
import { Location } from 'expo-location/next';
import { deviceLocationProvider } from './device-location-provider';
import { getDevicePosition as getAndroidPosition } from './get-device-position.android';

jest.mock('expo-location', () => ({ Accuracy: { Balanced: 3 }, getCurrentPositionAsync: jest.fn() }));
jest.mock('expo-location/next', () => ({
  Location: { getPosition: jest.fn(), setLocationProvider: jest.fn() },
  LocationProvider: { Android: () => 'LocationManager' },
}));

const COORDINATES = { latitude: 45, longitude: 7 };

function setPosition({ accuracy = 30, ageMs = 0 }) {
  const timestamp = Date.now() - ageMs;
  getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDINATES, accuracy }, timestamp });
  Location.getPosition.mockResolvedValue({ coordinates: COORDINATES, horizontalAccuracy: accuracy, timestamp });
}

describe('deviceLocationProvider', () => {
  it('returns a recent and precise position', async () => {
    setPosition({});

    await expect(deviceLocationProvider.getCurrentLocation()).resolves.toEqual(COORDINATES);
  });

  it.each([
    [{ accuracy: 2000 }, 'exceeds 200 m'],
    [{ ageMs: 600_000 }, 'has no position'],
  ])('rejects a position with %j', async (position, expectedMessage) => {
    setPosition(position);

    await expect(deviceLocationProvider.getCurrentLocation()).rejects.toThrow(expectedMessage);
  });

  it('bypasses Google Play services on Android', async () => {
    await getAndroidPosition();

    expect(Location.setLocationProvider).toHaveBeenLastCalledWith('LocationManager');
  });
});
