import { exportBudgetZip } from '../../sync/backups/export-budget-zip';
import {
  withUnpackedBackup,
  type BackupFile,
  openBackupFile,
  RESTORE_DIRECTORY,
  type OpenBackupResult,
} from '../../sync/backups/open-backup-file';
import { createRandomId } from '../../storage/changes/row-id';
import { AppError } from '../../foundation/errors/app-error';
import { createRemoteBudget } from '../../server/create-remote-budget';
import { listRemoteBudgets, type RemoteBudget } from '../../server/file-requests';
import { DATABASE_FILE_NAME } from '../../storage/budget-file/open-budget-directory';
import type { Runtime } from '../runtime';
import { getAccountConnection, SERVER_PROFILE } from '../auth/server-profile';
import { saveBudgetKey } from '../auth/stored-budget-keys';
import { listBackups } from '../../sync/backups/internal-backups';
import { addLocalOnlyBudget } from '../local-budgets/add-local-only-budget';
import { validateBudgetName, validateLocalBudgetName } from '../local-budgets/budget-name';
import { LOCAL_BUDGETS, type LocalBudget } from '../local-budgets/local-budgets';
import { createBudgetKey } from '../local-budgets/pending-upload';
import { loadBackupPassword } from '../../sync/backups/backup-settings';
import { throwIfRejected } from '../../foundation/errors/result';

const PICKED_ZIP_PATH = `${RESTORE_DIRECTORY}/picked.zip`;

export interface RestoreOptions {
  name: string;
  /** The password of the new budget's key. Required when the original was encrypted. */
  keyPassword?: string;
  signal?: AbortSignal;
}

/** Uploads `file` as a new budget. No existing budget is changed, on the server or on the phone. */
export async function restoreBackup(
  runtime: Runtime,
  file: BackupFile,
  options: RestoreOptions,
): Promise<RemoteBudget> {
  const { services } = runtime;
  const { cryptoProvider, fileSystem, secureStore } = services;
  const { keyPassword, signal } = options;
  const name = options.name.trim();
  const connection = await getAccountConnection(runtime);
  throwIfRejected(validateBudgetName(name, await listRemoteBudgets(connection)));
  const serverVersion = runtime.settings.getValue(SERVER_PROFILE)?.serverVersion;
  const key = file.wasEncrypted ? await createBudgetKey(runtime, keyPassword, serverVersion) : null;
  // The zip is written again, because an official export holds a login token and the log of its old sync group.
  const zipBytes = await withUnpackedBackup(services, file, async (directory) => {
    const zipPath = await exportBudgetZip(services, {
      databasePath: `${directory}/${DATABASE_FILE_NAME}`,
      budgetName: name,
      keyId: key?.id ?? null,
      temporaryDirectory: `${directory}/export`,
    });
    return fileSystem.readFile(zipPath);
  });
  const fileId = createRandomId(cryptoProvider);
  const remoteBudget = await createRemoteBudget(cryptoProvider, connection, { fileId, name, zipBytes, key, signal });
  if (key !== null) {
    await saveBudgetKey(secureStore, key);
  }
  return remoteBudget;
}

/** Adds `file` as a new local-only budget, without the network. No existing budget is changed. */
export async function restoreBackupToPhone(runtime: Runtime, file: BackupFile, name: string): Promise<LocalBudget> {
  const { services } = runtime;
  throwIfRejected(validateLocalBudgetName(runtime, name));
  const { localBudget, budget } = await addLocalOnlyBudget(runtime, {
    name: name.trim(),
    writeDatabase: (path) =>
      withUnpackedBackup(services, file, (directory) =>
        services.fileSystem.moveFile(`${directory}/${DATABASE_FILE_NAME}`, path),
      ),
  });
  budget.database.close();
  return localBudget;
}

/**
 * Opens the backup named `fileName`, or returns null when there is none. The name can come from a link, so it is looked
 * up and never used as a path.
 */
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
  if (!result.isOk && result.rejection === 'passwordRequired') {
    throw new AppError('invalidPassword', `password does not decrypt ${PICKED_ZIP_PATH}`);
  }
  return result;
}
