import { createPreviousCopy, moveBackups } from '../../sync/backups/internal-backups';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Database } from '../../storage/database/database';
import { toAppError } from '../../foundation/errors/app-error';
import { DATABASE_FILE_NAME, readBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { recordError } from '../logging/error-log';
import type { Runtime } from '../runtime';

/** Returns the path inside `directory` at which storage format 1 kept a replaced copy. */
export function getNestedCopyDirectory(directory: string): string {
  return `${directory}/replaced`;
}

/**
 * Turns the closed copy in `oldDirectory` into a backup of the budget in `directory`, which also takes over its other
 * backups. It never rejects: after a failure `oldDirectory` stays, and the next launch repeats the call.
 */
export function archiveReplacedCopy(runtime: Runtime, oldDirectory: string, directory: string): Promise<void> {
  // A running backup still uses the old directory.
  return runtime
    .enqueueBackupTask(() => moveCopyToBackups(runtime, oldDirectory, directory))
    .catch((error) => recordError(runtime, 'Recovery', error));
}

async function moveCopyToBackups(runtime: Runtime, oldDirectory: string, directory: string): Promise<void> {
  const { fileSystem } = runtime.services;
  const hasDatabase = (path: string): Promise<boolean> => fileSystem.hasFile(`${path}/${DATABASE_FILE_NAME}`);
  // This step needs no free space, so the backups are listed even when the next one fails.
  await moveBackups(fileSystem, oldDirectory, directory);
  if (await hasDatabase(getNestedCopyDirectory(oldDirectory))) {
    await moveCopyToBackups(runtime, getNestedCopyDirectory(oldDirectory), directory);
  }
  if (await hasDatabase(oldDirectory)) {
    await exportCopy(runtime, oldDirectory, directory);
  }
  await fileSystem.deleteDirectory(oldDirectory);
}

/** Exports `oldDirectory` as a backup of `directory`. It skips a corrupt copy, which no later attempt could export. */
async function exportCopy(runtime: Runtime, oldDirectory: string, directory: string): Promise<void> {
  const { services } = runtime;
  try {
    const { modifiedAt, ...syncState } = await readBudgetDirectory(services, oldDirectory, (database) => ({
      ...getSyncState(database),
      modifiedAt: getModificationTime(database),
    }));
    await createPreviousCopy(services, { ...syncState, directory: oldDirectory }, { directory, modifiedAt });
  } catch (error) {
    if (toAppError(error).code !== 'corruptDatabase') {
      throw error;
    }
    recordError(runtime, 'Recovery', error);
  }
}

/** Returns the time of the latest sync or edit. */
function getModificationTime(database: Database): number {
  const lastEdit = database.selectRow<{ time: number | null }>('SELECT max(created_at) AS time FROM client_history');
  return Math.max(getSyncState(database).lastSyncedAt ?? 0, lastEdit?.time ?? 0);
}
