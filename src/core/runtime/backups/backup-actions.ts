import {
  BACKUP_DIRECTORY,
  LAST_BACKUP_RESULT,
  MIRRORED_FILES,
  UNPROTECTED_FILE_IDS,
} from '../../sync/backups/backup-settings';
import type { BackupDirectory } from '../../sync/backups/directory-access';
import { createProtectedCopy, type Backup } from '../../sync/backups/internal-backups';
import { recordError } from '../logging/error-log';
import { getBackupSource, runDueBackup } from './run-due-backup';
import type { BudgetSession, Runtime } from '../runtime';

/** Copies the open budget's backups to `directory`, or stops copying when it is null. Earlier copies stay. */
export async function setBackupDirectory(runtime: Runtime, directory: BackupDirectory | null): Promise<void> {
  await runtime.enqueueBackupTask(() => replaceBackupDirectory(runtime, directory));
  await runDueBackup(runtime);
}

/** Opens the system's picker and sets the backup directory. Returns false when the user cancels. */
export async function chooseBackupDirectory(runtime: Runtime): Promise<boolean> {
  const directory = await runtime.services.directoryAccess.pickDirectory();
  if (directory !== null) {
    await setBackupDirectory(runtime, directory);
  }
  return directory !== null;
}

async function replaceBackupDirectory(runtime: Runtime, directory: BackupDirectory | null): Promise<void> {
  const { services, settings } = runtime;
  const previousDirectory = settings.getValue(BACKUP_DIRECTORY);
  settings.setValue(BACKUP_DIRECTORY, directory);
  if (previousDirectory !== null && previousDirectory.uri !== directory?.uri) {
    settings.setValue(MIRRORED_FILES, []);
    // A permission that is already gone cannot be released, and that must not stop a sign-out.
    await services.directoryAccess
      .releaseDirectory(previousDirectory)
      .catch((error) => recordError(runtime, 'Backup', error));
  }
}

/** Sets whether the backup directory's copies of the encrypted budget `fileId` have a password. */
export async function setCopyProtection(runtime: Runtime, fileId: string, isProtected: boolean): Promise<void> {
  const otherFileIds = runtime.settings.getValue(UNPROTECTED_FILE_IDS).filter((id) => id !== fileId);
  runtime.settings.setValue(UNPROTECTED_FILE_IDS, isProtected ? otherFileIds : [...otherFileIds, fileId]);
  await runDueBackup(runtime);
}

export async function shareProtectedBackup(
  runtime: Runtime,
  session: BudgetSession,
  backup: Backup,
  password: string,
): Promise<void> {
  const { services } = runtime;
  const source = getBackupSource(session);
  const zipPath = await runtime.enqueueBackupTask(() => createProtectedCopy(services, source, backup, password));
  await services.fileExchange.shareFile(zipPath, 'application/zip');
}

export function deleteBackup(runtime: Runtime, { path }: Backup): Promise<void> {
  return runtime.enqueueBackupTask(() => runtime.services.fileSystem.deleteFile(path));
}

/** Waits for a running backup, and forgets the directory, so that the next user's budgets are not copied there. */
export function resetBackups(runtime: Runtime): Promise<void> {
  return runtime.enqueueBackupTask(async () => {
    await replaceBackupDirectory(runtime, null);
    runtime.settings.setValue(UNPROTECTED_FILE_IDS, []);
    runtime.settings.setValue(LAST_BACKUP_RESULT, null);
  });
}
