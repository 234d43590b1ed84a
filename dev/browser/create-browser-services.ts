import { del, get, set } from 'idb-keyval';
import type { NetworkMonitor } from '../../src/core/runtime/services';
import type { Services } from '../../src/hooks/runtime/use-services';
import { deviceAppLifecycle } from '../../src/platform/process/device-app-lifecycle';
import { deviceAuthBrowser } from '../../src/platform/network/device-auth-browser';
import { deviceLocationProvider } from '../../src/platform/integrations/device-location-provider';
import { fetchHttpClient } from '../../src/platform/network/fetch-http-client';
import { FakeBankSyncClient } from '../fakes/fake-bank-sync-client';
import { FakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { FakeWalletSource } from '../fakes/fake-wallet-source';
import { JsMenu } from '../fakes/js-menu';
import { JsTabNavigator } from '../fakes/js-tab-navigator';
import { browserCryptoProvider } from './browser-crypto-provider';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileSystem } from './browser-file-system';
import { createBrowserBackupServices } from './create-browser-backup-services';
import { createFakeIntegrationServices } from '../fakes/create-fake-integration-services';
import { createBrowserSupportServices } from './create-browser-support-services';
import { openBrowserSqliteConnection } from './open-browser-sqlite-connection';

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createBrowserServices(): Services {
  return {
    ...createBrowserBackupServices(),
    ...createFakeIntegrationServices(),
    ...createBrowserSupportServices(),
    clock: { getCurrentTime: () => Date.now() },
    cryptoProvider: browserCryptoProvider,
    openSqliteConnection: openBrowserSqliteConnection,
    fileSystem: browserFileSystem,
    httpClient: fetchHttpClient,
    // A page cannot receive a custom scheme. The server also accepts http://localhost on any port.
    authBrowser: { ...deviceAuthBrowser, returnOrigin: location.origin },
    secureStore: {
      getSecret: async (key) => (await get<string>(`secret:${key}`)) ?? null,
      setSecret: (key, value) => set(`secret:${key}`, value),
      deleteSecret: (key) => del(`secret:${key}`),
    },
    keyValueStore: localStorage,
    networkMonitor: browserNetworkMonitor,
    appLifecycle: deviceAppLifecycle,
    locationProvider: deviceLocationProvider,
    notificationScheduler: new FakeNotificationScheduler(),
    bankSyncClient: new FakeBankSyncClient(),
    walletSource: new FakeWalletSource(() => window.confirm('Allow “Budget” to read your Wallet accounts?')),
    clipboard: { readText: () => navigator.clipboard.readText() },
    haptics: { playFeedback: () => undefined },
    controls: {
      TabNavigator: JsTabNavigator,
      Menu: JsMenu,
      DatePicker: BrowserDatePicker,
      confirmAction: async ({ title, message = '' }) => window.confirm(`${title}\n${message}`),
    },
  };
}
