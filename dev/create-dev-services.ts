import { Platform } from 'react-native';
import type { Services } from '../src/hooks/use-services';
import { FakeBankSyncClient } from './fakes/fake-bank-sync-client';
import { FakeWalletSource } from './fakes/fake-wallet-source';

/** Uses require(), because native modules throw when they are imported in a browser. */
export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    return require('./browser/create-browser-services').createBrowserServices();
  }
  return {
    ...require('../src/platform/create-device-services').createDeviceServices(),
    bankSyncClient: new FakeBankSyncClient(),
    walletSource: new FakeWalletSource(),
  };
}
