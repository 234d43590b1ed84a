import type { BankSyncClient } from '../imports/sources/bank/bank-sync-client';
import type { WalletSource } from '../imports/sources/wallet/wallet-source';
import type { NotificationScheduler } from '../integrations/notifications/notification-scheduler';
import type { LocationProvider } from '../domain/payees/location-provider';
import type { HttpClient } from '../server/http-client';
import type { AuthBrowser } from '../server/log-in-with-openid';
import type { SecureStore } from '../server/secure-store';
import type { KeyValueStore } from '../storage/settings/settings-store';
import type { BackupServices } from './backup-services';
import type { IntegrationServices } from './integration-services';
import type { SupportServices } from './support-services';
import type { DownloadServices } from '../sync/download/store-snapshot';

export interface NetworkMonitor {
  /** Reports the current state and each change of network. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface AppLifecycle {
  /** Reports each move between the foreground and the background. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

/** The device capabilities that the core uses. An entry point passes in their implementations. */
export interface CoreServices extends BackupServices, IntegrationServices, SupportServices, DownloadServices {
  httpClient: HttpClient;
  authBrowser: AuthBrowser;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  locationProvider: LocationProvider;
  notificationScheduler: NotificationScheduler;
  bankSyncClient: BankSyncClient;
  walletSource: WalletSource;
}
