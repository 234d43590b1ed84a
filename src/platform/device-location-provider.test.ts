const getCurrentPositionAsync = jest.fn();
const Location = { getPosition: jest.fn(), setLocationProvider: jest.fn() };

jest.doMock('expo-location', () => ({ Accuracy: { Balanced: 3 }, getCurrentPositionAsync }));
jest.doMock('expo-location/next', () => ({ Location, LocationProvider: { Android: () => 'LocationManager' } }));

const { deviceLocationProvider } = require('./device-location-provider');
const { getDevicePosition: getAndroidPosition } = require('./get-device-position.android');

const COORDINATES = { latitude: 45, longitude: 7 };

function setPosition({ accuracy = 30, ageMs = 0 }) {
  const timestamp = Date.now() - ageMs;
  getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDINATES, accuracy }, timestamp });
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
