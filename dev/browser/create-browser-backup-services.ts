import type { BackupServices } from '../../src/core/runtime/backup-services';

export function createBrowserBackupServices(): BackupServices {
  return {};
}
