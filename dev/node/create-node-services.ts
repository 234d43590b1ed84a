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
import { createNodeBackupServices } from './create-node-backup-services';
import { createNodeFileSystem } from './create-node-file-system';
import { createNodeSupportServices } from './create-node-support-services';
import { nodeHttpClient } from './node-http-client';
import { openNodeSqliteConnection } from './open-node-sqlite-connection';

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
  return {
    ...createNodeBackupServices(rootDirectory),
    ...createFakeIntegrationServices(),
    ...createNodeSupportServices(),
    clock: { getCurrentTime: () => Date.now() },
    cryptoProvider: createCryptoProvider(crypto),
    openSqliteConnection: async (relativePath) =>
      openNodeSqliteConnection(path.join(rootDirectory, relativePath), rootDirectory),
    fileSystem: createNodeFileSystem(rootDirectory),
    httpClient: nodeHttpClient,
    authBrowser: { returnOrigin: APP_RETURN_ORIGIN, openAuthSession: async () => null },
    secureStore: new MemoryStore(),
    keyValueStore: new MemoryStore(),
    networkMonitor: new FakeEventSource(),
    appLifecycle: new FakeEventSource(),
    locationProvider: new FakeLocationProvider(),
    notificationScheduler: new FakeNotificationScheduler(),
    bankSyncClient: new FakeBankSyncClient(),
    walletSource: new FakeWalletSource(),
  };
}
