import {
  BACKUP_INTERVAL_HOURS,
  BACKUP_KEEP_COUNT,
  LAST_BACKUP_RESULT,
  type BackupFailure,
} from '../../sync/backups/backup-settings';
import {
  createBackup,
  isBackupDue,
  listBackups,
  type Backup,
  type BackupSource,
} from '../../sync/backups/internal-backups';
import { mirrorBackups } from '../../sync/backups/mirror-backups';
import { getSyncState } from '../../storage/changes/sync-state';
import { toAppError } from '../../foundation/errors/app-error';
import { recordError } from '../logging/error-log';
import type { BudgetSession, Runtime } from '../runtime';

/**
 * Backs up the open budget if its interval has passed, and copies whatever the backup directory lacks. It is cheap
 * when there is nothing to do, and calls may overlap. A failure is stored in `LAST_BACKUP_RESULT`, not thrown.
 */
export async function runDueBackup(runtime: Runtime): Promise<void> {
  const { services, settings } = runtime;
  await runtime.enqueueBackupTask(() =>
    runBackup(runtime, (backups) =>
      isBackupDue(backups, settings.getValue(BACKUP_INTERVAL_HOURS), services.clock.getCurrentTime()),
    ),
  );
}

export function backUpNow(runtime: Runtime): Promise<BackupFailure | null> {
  return runtime.enqueueBackupTask(() => runBackup(runtime, () => true));
}

export function getBackupSource({ localBudget, budget }: BudgetSession): BackupSource {
  const { fileId, budgetName, keyId } = getSyncState(budget.database);
  return { directory: localBudget.directory, fileId, budgetName, keyId };
}

async function runBackup(
  runtime: Runtime,
  shouldCreateBackup: (backups: Backup[]) => boolean,
): Promise<BackupFailure | null> {
  const { services, settings, state } = runtime;
  const { session } = state.getState();
  if (session === null) {
    return null;
  }
  const onError = (error: unknown): void => recordError(runtime, 'Backup', error);
  let failure: BackupFailure | null;
  try {
    const source = getBackupSource(session);
    if (shouldCreateBackup(await listBackups(services.fileSystem, source.directory))) {
      await createBackup(services, source, settings.getValue(BACKUP_KEEP_COUNT));
    }
    const backups = await listBackups(services.fileSystem, source.directory);
    failure = await mirrorBackups({ services, settings, source, onError }, backups);
  } catch (error) {
    onError(error);
    const { code } = toAppError(error);
    failure = code === 'diskFull' || code === 'corruptDatabase' ? code : 'backupFailed';
  }
  const finishedAt = services.clock.getCurrentTime();
  settings.setValue(LAST_BACKUP_RESULT, { fileId: session.localBudget.fileId, finishedAt, problem: failure });
  return failure;
}
