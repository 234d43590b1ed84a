import { requireOptionalNativeModule } from 'expo';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupServices } from '../core/runtime/backup-services';
import { androidDirectoryAccess } from './storage/android-directory-access';
import { createIosDirectoryAccess, type BackupStorageModule } from './storage/create-ios-directory-access';
import { deviceAppSwitcherProtection } from './security/device-app-switcher-protection';
import { deviceAuthenticator } from './security/device-authenticator';
import { deviceFileExchange } from './storage/device-file-exchange';
import { deviceZipArchiver } from './storage/device-zip-archiver';

export function createDeviceBackupServices(): BackupServices {
  const backupStorage = requireOptionalNativeModule<BackupStorageModule>('BackupStorage');
  return {
    // Android has `allowBackup: false` instead.
    excludeFromCloudBackup: async () => backupStorage?.excludeFromBackup(Paths.document.uri),
    zipArchiver: deviceZipArchiver,
    directoryAccess: Platform.OS === 'ios' ? createIosDirectoryAccess(backupStorage) : androidDirectoryAccess,
    fileExchange: deviceFileExchange,
    deviceAuthenticator,
    appSwitcherProtection: deviceAppSwitcherProtection,
  };
}
