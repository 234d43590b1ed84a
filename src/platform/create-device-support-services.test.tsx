import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Share } from 'react-native';
import { createDeviceSupportServices } from './create-device-support-services';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'VND' }, { currencyCode: 'USD' }] }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', join: (...parts) => parts.join('/') },
}));
jest.mock('react-native-zip-archive', () => ({}));

const services = createDeviceSupportServices();

it('reads the currency of the first locale', () => {
  expect(services.deviceInfo.getCurrencyCode()).toBe('VND');
});

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('passes the appearance %s to the system as %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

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
