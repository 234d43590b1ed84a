import type { BackupServices } from '../../src/core/runtime/backup-services';

export function createNodeBackupServices(rootDirectory: string): BackupServices {
  return {};
}
