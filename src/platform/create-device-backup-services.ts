import type { BackupServices } from '../core/runtime/backup-services';

export function createDeviceBackupServices(): BackupServices {
  return {};
}
