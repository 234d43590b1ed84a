import { loadBackupPassword } from '../../sync/backups/backup-password';
import { listBackups } from '../../sync/backups/internal-backups';
import { openBackupFile, RESTORE_DIRECTORY, type OpenBackupResult } from '../../sync/backups/open-backup-file';
import { AppError } from '../../foundation/errors/app-error';
import { LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import type { Runtime } from '../runtime';

const PICKED_ZIP_PATH = `${RESTORE_DIRECTORY}/picked.zip`;

/** `fileName` can come from a link, so it is looked up and never used as a path. Returns null when there is no match. */
export async function openInternalBackup(
  { services, settings }: Runtime,
  fileName: string,
): Promise<OpenBackupResult | null> {
  const localBudgets = settings.getValue(LOCAL_BUDGETS);
  const backups = await Promise.all(localBudgets.map(({ directory }) => listBackups(services.fileSystem, directory)));
  const backup = backups.flat().find((candidate) => candidate.fileName === fileName);
  return backup === undefined ? null : openBackupFile(services, backup.path);
}

/** Tries this phone's backup password on a protected zip. Returns null when the user cancels. */
export async function pickBackup({ services }: Runtime): Promise<OpenBackupResult | null> {
  if (!(await services.fileExchange.pickZip(PICKED_ZIP_PATH))) {
    return null;
  }
  return openBackupFile(services, PICKED_ZIP_PATH, (await loadBackupPassword(services.secureStore)) ?? undefined);
}

/** Opens the zip for which `pickBackup` returned `passwordRequired`. Throws `invalidPassword` for a wrong `password`. */
export async function unlockPickedBackup({ services }: Runtime, password: string): Promise<OpenBackupResult> {
  const result = await openBackupFile(services, PICKED_ZIP_PATH, password);
  if (result.status === 'passwordRequired') {
    throw new AppError('invalidPassword', `password does not decrypt ${PICKED_ZIP_PATH}`);
  }
  return result;
}
