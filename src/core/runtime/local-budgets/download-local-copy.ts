import type { Budget } from '../../storage/changes/budget';
import { deriveId } from '../../storage/changes/row-id';
import { AppError } from '../../foundation/errors/app-error';
import { fetchKeyInfo, type RemoteBudget } from '../../server/file-requests';
import type { ServerConnection } from '../../server/send-server-request';
import { deriveBudgetKey, type BudgetKey } from '../../sync/exchange/budget-key';
import { downloadBudget, type DownloadRequest } from '../../sync/download/download-budget';
import { BUDGET_ORIGIN, createDirectoryPath, DOWNLOAD_DIRECTORIES, type LocalBudget } from './local-budgets';
import type { Runtime } from '../runtime';
import { loadBudgetKey, saveBudgetKey } from '../auth/stored-budget-keys';
import type { AccountConnection } from '../auth/server-profile';

export interface DownloadOptions extends Pick<DownloadRequest, 'signal' | 'onProgress'> {
  keyPassword?: string;
}

/**
 * Downloads a new copy of the budget, or resumes an interrupted download. The caller adds it to `LOCAL_BUDGETS`.
 * Throws `keyRequired` when the download needs a `keyPassword`.
 */
export async function downloadLocalCopy(
  runtime: Runtime,
  connection: AccountConnection,
  remoteBudget: RemoteBudget,
  { keyPassword, signal, onProgress }: DownloadOptions,
): Promise<{ localBudget: LocalBudget; budget: Budget }> {
  const { services } = runtime;
  const origin = { serverId: connection.serverId, serverUrl: connection.serverUrl };
  const { fileId, name } = remoteBudget;
  const key = await getBudgetKey(runtime, connection, remoteBudget, keyPassword);
  const directory = reserveDirectory(runtime, deriveId(origin.serverId, fileId));
  const releaseDirectory = (): void => cancelReservation(runtime, directory);
  // A cancelled download deletes its directory, perhaps after the next attempt has started.
  signal?.addEventListener('abort', releaseDirectory);
  const budget = await downloadBudget(services, { connection, fileId, key, directory, signal, onProgress }).finally(
    () => signal?.removeEventListener('abort', releaseDirectory),
  );
  try {
    if (key !== null) {
      await saveBudgetKey(services.secureStore, key);
    }
    budget.settings.setValue(BUDGET_ORIGIN, origin);
    releaseDirectory();
  } catch (error) {
    budget.database.close();
    throw error;
  }
  return { localBudget: { origin, fileId, name, directory }, budget };
}

/** Deletes what an interrupted recovery of `localBudget` has downloaded. */
export async function deleteInterruptedDownload(runtime: Runtime, { origin, fileId }: LocalBudget): Promise<void> {
  if (origin === 'local') {
    return;
  }
  const directory = runtime.settings.getValue(DOWNLOAD_DIRECTORIES)[deriveId(origin.serverId, fileId)];
  if (directory !== undefined) {
    cancelReservation(runtime, directory);
    await runtime.services.fileSystem.deleteDirectory(directory);
  }
}

/** Returns the same directory for `downloadId`, also after a restart, until the reservation is cancelled. */
function reserveDirectory({ services, settings }: Runtime, downloadId: string): string {
  const directories = settings.getValue(DOWNLOAD_DIRECTORIES);
  const directory = directories[downloadId] ?? createDirectoryPath(services.cryptoProvider);
  settings.setValue(DOWNLOAD_DIRECTORIES, { ...directories, [downloadId]: directory });
  return directory;
}

function cancelReservation({ settings }: Runtime, directory: string): void {
  const reservations = Object.entries(settings.getValue(DOWNLOAD_DIRECTORIES));
  settings.setValue(DOWNLOAD_DIRECTORIES, Object.fromEntries(reservations.filter(([, value]) => value !== directory)));
}

async function getBudgetKey(
  { services }: Runtime,
  connection: ServerConnection,
  { fileId, keyId }: RemoteBudget,
  keyPassword: string | undefined,
): Promise<BudgetKey | null> {
  const storedKey = await loadBudgetKey(services.secureStore, keyId);
  if (keyId === null || storedKey !== null) {
    return storedKey;
  }
  if (keyPassword === undefined) {
    throw new AppError('keyRequired', `keyPassword is required for file ${fileId}`);
  }
  return deriveBudgetKey(services.cryptoProvider, await fetchKeyInfo(connection, fileId), keyPassword);
}
