import type { DirectoryAccess } from '../sync/backups/directory-access';
import type { FileExchange } from '../sync/backups/file-exchange';
import type { ZipArchiver } from '../storage/budget-file/zip-archiver';

/** `unavailable`: the phone has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'authenticated' | 'refused' | 'unavailable';

export interface DeviceAuthenticator {
  /** Asks for biometrics, and falls back to the phone's passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface AppSwitcherProtection {
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface BackupServices {
  /** Keeps the budgets and the settings out of the system's backups. */
  excludeFromCloudBackup(): Promise<void>;
  zipArchiver: ZipArchiver;
  directoryAccess: DirectoryAccess;
  fileExchange: FileExchange;
  deviceAuthenticator: DeviceAuthenticator;
  appSwitcherProtection: AppSwitcherProtection;
}
