import { requireOptionalNativeModule } from 'expo';
import { getStringAsync } from 'expo-clipboard';
import { Storage } from 'expo-sqlite/kv-store';
import { httpBankSyncClient } from '../core/imports/sources/bank/http-bank-sync-client';
import type { Services } from '../hooks/runtime/use-services';
import { confirmWithAlert } from './controls/confirm-with-alert';
import { createDeviceHttpClient } from './network/create-device-http-client';
import { createDeviceIdentityProvider } from './network/create-device-identity-provider';
import type { PinnedHttpModule } from './network/pinned-http-module';
import { createDeviceNetworkMonitor } from './network/create-device-network-monitor';
import { createDeviceWalletSource } from './integrations/create-device-wallet-source';
import { createKeepScreenOn, deviceAppLifecycle, iosLocalNetworkPrompt } from './process/device-app-lifecycle';
import { deviceAuthBrowser } from './network/device-auth-browser';
import { deviceCryptoProvider } from './security/device-crypto-provider';
import { deviceFileSystem } from './storage/device-file-system';
import { deviceHaptics } from './controls/device-haptics';
import { deviceLocationProvider } from './integrations/device-location-provider';
import { deviceNotificationScheduler } from './integrations/device-notification-scheduler';
import { deviceSecureStore } from './storage/device-secure-store';
import { NativeDatePicker } from './controls/native-date-picker';
import { NativeMenu } from './controls/native-menu';
import { NativeTabNavigator } from './controls/native-tab-navigator';
import { deviceBackgroundReader, openDeviceSqliteConnection } from './storage/open-device-sqlite-connection';
import { Paths } from 'expo-file-system';
import { Platform, Appearance, Share } from 'react-native';
import { androidDirectoryAccess } from './storage/android-directory-access';
import { createIosDirectoryAccess, type BackupStorageModule } from './storage/create-ios-directory-access';
import { deviceAppSwitcherProtection, deviceAuthenticator } from './security/device-app-lock';
import { deviceFileExchange } from './storage/device-file-exchange';
import { deviceStatementFileSource } from './storage/device-statement-file-source';
import { deviceZipArchiver } from './storage/device-zip-archiver';
import { createDeviceInvocationQueue } from './integrations/create-device-invocation-queue';
import { createDeviceNotificationCapture } from './integrations/create-device-notification-capture';
import { createDeviceWidgetHost } from './integrations/create-device-widget-host';
import { createDeviceShortcutCatalog, deviceSharedTextSource } from './integrations/device-shortcuts';
import { deviceInfo } from './process/device-info';
import { deviceBackgroundScheduler } from './process/device-background-scheduler';
import { reportUncaughtErrors } from './process/report-uncaught-errors';

export function createDeviceServices(): Services {
  const backupStorage = requireOptionalNativeModule<BackupStorageModule>('BackupStorage');
  const pinnedHttp = requireOptionalNativeModule<PinnedHttpModule>('PinnedHttp');
  return {
    clock: { getCurrentTime: () => Date.now() },
    cryptoProvider: deviceCryptoProvider,
    openSqliteConnection: openDeviceSqliteConnection,
    fileSystem: deviceFileSystem,
    httpClient: createDeviceHttpClient(pinnedHttp),
    clientIdentityProvider: pinnedHttp && createDeviceIdentityProvider(pinnedHttp),
    authBrowser: deviceAuthBrowser,
    secureStore: deviceSecureStore,
    keyValueStore: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
    },
    networkMonitor: createDeviceNetworkMonitor(),
    appLifecycle: deviceAppLifecycle,
    locationProvider: deviceLocationProvider,
    notificationScheduler: deviceNotificationScheduler,
    // The getter keeps the client and its schemas from being evaluated at start-up.
    get bankSyncClient() {
      return httpBankSyncClient;
    },
    walletSource: createDeviceWalletSource(requireOptionalNativeModule('WalletReader')),
    // Android has `allowBackup: false` instead.
    excludeFromCloudBackup: async () => backupStorage?.excludeFromBackup(Paths.document.uri),
    zipArchiver: deviceZipArchiver,
    directoryAccess: Platform.OS === 'ios' ? createIosDirectoryAccess(backupStorage) : androidDirectoryAccess,
    fileExchange: deviceFileExchange,
    statementFileSource: deviceStatementFileSource,
    deviceAuthenticator,
    appSwitcherProtection: deviceAppSwitcherProtection,
    widgetHost: createDeviceWidgetHost(),
    invocationQueue: createDeviceInvocationQueue(),
    backgroundScheduler: deviceBackgroundScheduler,
    shortcutCatalog: createDeviceShortcutCatalog(),
    notificationCapture: createDeviceNotificationCapture(),
    sharedTextSource: Platform.OS === 'android' ? deviceSharedTextSource : null,
    backgroundReader: deviceBackgroundReader,
    localNetworkPrompt: Platform.OS === 'ios' ? iosLocalNetworkPrompt : null,
    reportUncaughtErrors,
    async shareText(text) {
      await Share.share({ message: text });
    },
    setNativeAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    deviceInfo,
    keepScreenOn: createKeepScreenOn(),
    clipboard: { readText: () => getStringAsync() },
    haptics: deviceHaptics,
    controls: {
      TabNavigator: NativeTabNavigator,
      Menu: NativeMenu,
      DatePicker: NativeDatePicker,
      confirmAction: confirmWithAlert,
    },
  };
}
