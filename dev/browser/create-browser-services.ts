import { del, get, set } from 'idb-keyval';
import type { NetworkMonitor } from '../../src/core/runtime/services';
import type { Services } from '../../src/hooks/runtime/use-services';
import { deviceAppLifecycle } from '../../src/platform/process/device-app-lifecycle';
import { deviceAuthBrowser } from '../../src/platform/network/device-auth-browser';
import { deviceLocationProvider } from '../../src/platform/integrations/device-location-provider';
import { fetchHttpClient } from '../../src/platform/network/fetch-http-client';
import { FakeBankSyncClient } from '../fakes/fake-bank-sync-client';
import { fakeIdentityProvider } from '../fakes/fake-identity-provider';
import { FakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { FakeWalletSource } from '../fakes/fake-wallet-source';
import { JsMenu } from '../fakes/js-menu';
import { JsTabNavigator } from '../fakes/js-tab-navigator';
import { browserCryptoProvider } from './browser-crypto-provider';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileSystem } from './browser-file-system';
import { browserDirectoryAccess, browserFileExchange } from './browser-pickers';
import { createBrowserStatementFileSource } from './browser-statement-file-source';
import { createJsZipArchiver } from '../fakes/create-js-zip-archiver';
import { createFakeIntegrationServices } from '../fakes/create-fake-integration-services';
import { openBrowserSqliteConnection } from './open-browser-sqlite-connection';
import { inlineBackgroundReader } from '../fakes/inline-background-reader';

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
    ...createFakeIntegrationServices(),
    clock: { getCurrentTime: () => Date.now() },
    cryptoProvider: browserCryptoProvider,
    openSqliteConnection: openBrowserSqliteConnection,
    fileSystem: browserFileSystem,
    httpClient: fetchHttpClient,
    clientIdentityProvider: fakeIdentityProvider,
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
    excludeFromCloudBackup: async () => undefined,
    zipArchiver: createJsZipArchiver(browserFileSystem),
    directoryAccess: browserDirectoryAccess,
    statementFileSource: createBrowserStatementFileSource(),
    fileExchange: browserFileExchange,
    deviceAuthenticator: {
      authenticateUser: async (promptMessage) => (window.confirm(promptMessage) ? 'authenticated' : 'denied'),
    },
    appSwitcherProtection: { setEnabled: async () => undefined },
    // A browser reports no currency, so the preview has that of the sample budgets.
    deviceInfo: {
      appVersion: 'Development',
      systemVersion: 'Browser preview',
      getCurrencyCode: () => 'USD',
      getLocale: () => ({ languageTag: navigator.language, uses24HourClock: false }),
    },
    backgroundReader: inlineBackgroundReader,
    localNetworkPrompt: null,
    reportUncaughtErrors(listener) {
      window.addEventListener('error', ({ error }) => listener(error));
      window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
    },
    keepScreenOn: () => () => undefined,
    async shareText(text) {
      const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
      Object.assign(document.createElement('a'), { href, download: 'shared.txt' }).click();
    },
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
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
