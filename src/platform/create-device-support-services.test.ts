const openDatabaseAsync = jest.fn();
const setColorScheme = jest.fn();
const share = jest.fn();

jest.doMock('expo-keep-awake', () => ({}));
jest.doMock('react-native', () => ({ Platform: { OS: 'ios' }, Appearance: { setColorScheme }, Share: { share } }));
jest.doMock('expo-constants', () => ({}));
jest.doMock('expo-sqlite', () => ({ openDatabaseAsync }));
jest.doMock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'VND' }, { currencyCode: 'USD' }] }));
jest.doMock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', join: (...parts) => parts.join('/') },
}));

const { createDeviceSupportServices } = require('./create-device-support-services');

const services = createDeviceSupportServices();

it('reads the currency of the first locale', () => {
  expect(services.deviceInfo.getCurrencyCode()).toBe('VND');
});

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('passes the appearance %s to the system as %s', (appearance, expectedScheme) => {
  services.setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('shares text as a message', async () => {
  await services.shareText('Report');

  expect(share).toHaveBeenCalledWith({ message: 'Report' });
});

it('reads in the background on a new connection, which it closes also after a failure', async () => {
  const connection = { getAllAsync: jest.fn().mockRejectedValue(new Error('malformed')), closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);

  await expect(services.backgroundReader.selectRows({ path: 'budgets/a/db.sqlite' }, 'SELECT 1')).rejects.toThrow(
    'malformed',
  );

  expect(openDatabaseAsync).toHaveBeenCalledWith('budgets/a/db.sqlite', { useNewConnection: true }, '/documents/');
  expect(connection.closeAsync).toHaveBeenCalled();
});
