import type { Services } from '../src/hooks/runtime/use-services';
import { FakeBankSyncClient } from './fakes/fake-bank-sync-client';
import { FakeWalletSource } from './fakes/fake-wallet-source';

/** Uses require(), because native modules throw when they are imported in a browser. */
export function createDevServices(): Services {
  return process.env.EXPO_OS === 'web'
    ? require('./browser/create-browser-services').createBrowserServices()
    : {
        ...require('../src/platform/create-device-services').createDeviceServices(),
        bankSyncClient: new FakeBankSyncClient(),
        walletSource: new FakeWalletSource(),
      };
}
