import { requireOptionalNativeModule } from 'expo';
import { getStringAsync } from 'expo-clipboard';
import { Storage } from 'expo-sqlite/kv-store';
import { httpBankSyncClient } from '../core/imports/sources/bank/http-bank-sync-client';
import type { Services } from '../hooks/runtime/use-services';
import { confirmWithAlert } from './controls/confirm-with-alert';
import { createDeviceBackupServices } from './create-device-backup-services';
import { createDeviceHttpClient } from './network/create-device-http-client';
import { createDeviceIntegrationServices } from './create-device-integration-services';
import { createDeviceNetworkMonitor } from './network/create-device-network-monitor';
import { createDeviceSupportServices } from './create-device-support-services';
import { createDeviceWalletSource } from './integrations/create-device-wallet-source';
import { deviceAppLifecycle } from './process/device-app-lifecycle';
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
import { openDeviceSqliteConnection } from './storage/open-device-sqlite-connection';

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
