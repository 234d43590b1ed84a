import type { BankSyncClient } from '../imports/sources/bank/bank-sync-client';
import type { StatementFileSource } from '../imports/sources/statement/statement-file-source';
import type { WalletSource } from '../imports/sources/wallet/wallet-source';
import type { NotificationScheduler } from '../integrations/notifications/notification-scheduler';
import type { LocationProvider } from '../domain/payees/location-provider';
import type { ClientIdentityProvider } from '../server/client-certificate';
import type { HttpClient } from '../server/http-client';
import type { AuthBrowser } from '../server/log-in-with-openid';
import type { SecureStore } from '../server/secure-store';
import type { KeyValueStore } from '../storage/settings/settings-store';
import type { DownloadServices } from '../sync/download/store-snapshot';
import type { DirectoryAccess } from '../sync/backups/directory-access';
import type { FileExchange } from '../sync/backups/file-exchange';
import type { ZipArchiver } from '../storage/budget-file/zip-archiver';
import type { InvocationQueue } from '../integrations/shortcuts/invocation';
import type { NotificationCapture } from '../integrations/shortcuts/notification-capture';
import type { ShortcutCatalog } from '../integrations/shortcuts/shortcut-entities';
import type { WidgetHost } from '../integrations/widgets/widget-content';
import type { Database } from '../storage/database/database';
import type { DeviceLocale } from '../foundation/i18n/translator';
import type { LocalNetworkPrompt } from '../server/local-network-prompt';
import type { Appearance } from '../storage/settings/appearance';

export interface NetworkMonitor {
  /** Reports the current state and each change of network. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface AppLifecycle {
  /** Reports each move between the foreground and the background. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

/** `unavailable`: the phone has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'authenticated' | 'denied' | 'unavailable';

export interface DeviceAuthenticator {
  /** Asks for biometrics, and falls back to the phone's passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface AppSwitcherProtection {
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** Resolves with whether it succeeded. */
export type BackgroundTask = () => Promise<boolean>;

export interface BackgroundScheduler {
  /** Call it while the entry module loads, because the system may have launched the app only to run `task`. */
  registerTask(task: BackgroundTask): Promise<void>;
  /** Delays the app's suspension by up to about 30 seconds. Returns a function that ends the delay. */
  requestBackgroundTime(): () => void;
  /** Also runs the task when wallet data changes, where the system supports that. Requires wallet access. */
  enableWalletDelivery(): void;
}

/** Text that another app has sent through Android's share sheet. */
export interface SharedTextSource {
  getSharedText(): string | null;
  clearSharedText(): void;
}

export interface DeviceInfo {
  appVersion: string;
  /** Such as "iOS 18.2". */
  systemVersion: string;
  /** Such as "iPhone" or "Pixel 8". */
  deviceName?: string;
  /** The ISO 4217 code of the device's region. Null when the region has none. */
  getCurrencyCode(): string | null;
  getLocale(): DeviceLocale;
}

/** An open database, and its path relative to the root of the `FileSystem`. */
export interface DatabaseFile {
  database: Database;
  path: string;
}

/** Runs a query that is slow and cannot be split into chunks, without blocking the JavaScript thread. */
export interface BackgroundReader {
  selectRows<Row>(file: DatabaseFile, sql: string): Promise<Row[]>;
}

/** The device capabilities that the core uses. An entry point passes in their implementations. */
export interface CoreServices extends DownloadServices {
  httpClient: HttpClient;
  /** Null in a build that cannot present a client certificate. */
  clientIdentityProvider: ClientIdentityProvider | null;
  authBrowser: AuthBrowser;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  locationProvider: LocationProvider;
  notificationScheduler: NotificationScheduler;
  bankSyncClient: BankSyncClient;
  walletSource: WalletSource;
  /** Keeps the budgets and the settings out of the system's backups. */
  excludeFromCloudBackup(): Promise<void>;
  zipArchiver: ZipArchiver;
  directoryAccess: DirectoryAccess;
  fileExchange: FileExchange;
  statementFileSource: StatementFileSource;
  deviceAuthenticator: DeviceAuthenticator;
  appSwitcherProtection: AppSwitcherProtection;
  widgetHost: WidgetHost;
  invocationQueue: InvocationQueue;
  backgroundScheduler: BackgroundScheduler;
  /** Null on Android. */
  shortcutCatalog: ShortcutCatalog | null;
  /** Null on iOS. */
  notificationCapture: NotificationCapture | null;
  /** Null on iOS. */
  sharedTextSource: SharedTextSource | null;
  deviceInfo: DeviceInfo;
  backgroundReader: BackgroundReader;
  /** Null on Android. */
  localNetworkPrompt: LocalNetworkPrompt | null;
  /** Calls `listener` for each uncaught exception and unhandled rejection until the process ends. */
  reportUncaughtErrors(listener: (error: unknown) => void): void;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  /** Prevents the screen lock. Returns a function that allows it again. */
  keepScreenOn(): () => void;
  /** Applies `appearance` to what the system draws: the tab bar, menus, dialogs, pickers and the keyboard. */
  setNativeAppearance(appearance: Appearance): void;
}
