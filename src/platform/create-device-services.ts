import { requireOptionalNativeModule } from 'expo';
import { getStringAsync } from 'expo-clipboard';
import { Storage } from 'expo-sqlite/kv-store';
import { httpBankSyncClient } from '../core/imports/sources/bank/http-bank-sync-client';
import type { Services } from '../hooks/use-services';
import { confirmWithAlert } from './confirm-with-alert';
import { createDeviceBackupServices } from './create-device-backup-services';
import { createDeviceHttpClient } from './create-device-http-client';
import { createDeviceIntegrationServices } from './create-device-integration-services';
import { createDeviceNetworkMonitor } from './create-device-network-monitor';
import { createDeviceSupportServices } from './create-device-support-services';
import { createDeviceWalletSource } from './create-device-wallet-source';
import { deviceAppLifecycle } from './device-app-lifecycle';
import { deviceAuthBrowser } from './device-auth-browser';
import { deviceCryptoProvider } from './device-crypto-provider';
import { deviceFileSystem } from './device-file-system';
import { deviceHaptics } from './device-haptics';
import { deviceLocationProvider } from './device-location-provider';
import { deviceNotificationScheduler } from './device-notification-scheduler';
import { deviceSecureStore } from './device-secure-store';
import { NativeDatePicker } from './native-date-picker';
import { NativeMenu } from './native-menu';
import { NativeTabNavigator } from './native-tab-navigator';
import { openDeviceSqliteConnection } from './open-device-sqlite-connection';

export function createDeviceServices(): Services {
  return {
    ...createDeviceBackupServices(),
    ...createDeviceIntegrationServices(),
    ...createDeviceSupportServices(),
    clock: { getCurrentTime: () => Date.now() },
    cryptoProvider: deviceCryptoProvider,
    openSqliteConnection: openDeviceSqliteConnection,
    fileSystem: deviceFileSystem,
    httpClient: createDeviceHttpClient(requireOptionalNativeModule('PinnedHttp')),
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
