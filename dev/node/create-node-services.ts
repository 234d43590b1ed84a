import crypto from 'node:crypto';
import path from 'node:path';
import type { CoreServices } from '../../src/core/runtime/services';
import { APP_RETURN_ORIGIN } from '../../src/core/server/log-in-with-openid';
import { createCryptoProvider } from '../../src/platform/security/create-crypto-provider';
import { createFakeIntegrationServices } from '../fakes/create-fake-integration-services';
import { FakeBankSyncClient } from '../fakes/fake-bank-sync-client';
import { FakeEventSource } from '../fakes/fake-event-source';
import { FakeLocationProvider } from '../fakes/fake-location-provider';
import { FakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { FakeWalletSource } from '../fakes/fake-wallet-source';
import { MemoryStore } from '../fakes/memory-store';
import { createStatementFileSource } from './create-statement-file-source';
import { createDirectoryAccess, createFileExchange } from './node-pickers';
import { createNodeZipArchiver } from './create-node-zip-archiver';
import { createNodeFileSystem } from './create-node-file-system';
import { nodeHttpClient } from './node-http-client';
import { createNodeIdentityProvider } from './node-identity-provider';
import { openNodeSqliteConnection } from './open-node-sqlite-connection';
import { inlineBackgroundReader } from '../fakes/inline-background-reader';

export interface NodeServices extends CoreServices {
  secureStore: MemoryStore;
  keyValueStore: MemoryStore;
  networkMonitor: FakeEventSource<boolean>;
  appLifecycle: FakeEventSource<boolean>;
  locationProvider: FakeLocationProvider;
  notificationScheduler: FakeNotificationScheduler;
  bankSyncClient: FakeBankSyncClient;
  walletSource: FakeWalletSource;
}

/** One simulated phone: real files under `rootDirectory`, real HTTP, and settings and secrets in memory. */
export function createNodeServices(rootDirectory: string): NodeServices {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    ...createFakeIntegrationServices(),
    clock: { getCurrentTime: () => Date.now() },
    cryptoProvider: createCryptoProvider(crypto),
    openSqliteConnection: async (relativePath) =>
      openNodeSqliteConnection(path.join(rootDirectory, relativePath), rootDirectory),
    fileSystem,
    httpClient: nodeHttpClient,
    clientIdentityProvider: createNodeIdentityProvider(),
    authBrowser: { returnOrigin: APP_RETURN_ORIGIN, openAuthSession: async () => null },
    secureStore: new MemoryStore(),
    keyValueStore: new MemoryStore(),
    networkMonitor: new FakeEventSource(),
    appLifecycle: new FakeEventSource(),
    locationProvider: new FakeLocationProvider(),
    notificationScheduler: new FakeNotificationScheduler(),
    bankSyncClient: new FakeBankSyncClient(),
    excludeFromCloudBackup: async () => undefined,
    zipArchiver: createNodeZipArchiver(rootDirectory),
    directoryAccess: createDirectoryAccess(rootDirectory),
    statementFileSource: createStatementFileSource(),
    fileExchange: createFileExchange(fileSystem),
    deviceAuthenticator: { authenticateUser: async () => 'authenticated' },
    appSwitcherProtection: { setEnabled: async () => undefined },
    deviceInfo: {
      appVersion: 'Development',
      systemVersion: 'Node.js',
      getCurrencyCode: () => null,
      getLocale: () => ({ languageTag: 'en-US', uses24HourClock: false }),
    },
    backgroundReader: inlineBackgroundReader,
    localNetworkPrompt: null,
    reportUncaughtErrors: () => undefined,
    keepScreenOn: () => () => undefined,
    shareText: async () => undefined,
    setNativeAppearance: () => undefined,
    walletSource: new FakeWalletSource(),
  };
}
