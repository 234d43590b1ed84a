import type { Budget } from '../../storage/changes/budget';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Database } from '../../storage/database/database';
import { AppError, toAppError, type ErrorCode } from '../../foundation/errors/app-error';
import { openBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { TRANSACTION_INDEX_STATEMENTS } from '../../storage/budget-file/transaction-indexes';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { SyncContext } from '../exchange/exchange-messages';
import { syncWithoutFinalCheckpoint } from '../exchange/sync-budget';
import { rebuildStoredSumsAsync } from '../../storage/changes/stored-sums';
import { downloadSnapshot, fetchSnapshotInfo, type SnapshotRequest } from './download-snapshot';
import { hasStoredSnapshot, storeSnapshot, type DownloadServices } from './store-snapshot';

export interface DownloadProgress {
  step: 'download' | 'unpack' | 'sync';
  /** From 0 to 1 within the step. */
  fraction: number;
}

export interface DownloadRequest extends SnapshotRequest {
  /** A new directory, or that of an interrupted download of the same file. Never that of a budget in use. */
  directory: string;
  onProgress?: (progress: DownloadProgress) => void;
}

const RESUMABLE_ERROR_CODES: ErrorCode[] = [
  'serverUnreachable',
  'requestTimeout',
  'serverError',
  'tooManyRequests',
  'unexpectedResponse',
];

/** How SQLite reports a file that is damaged, or is not a budget. The drivers have no error codes in common. */
const INVALID_DATABASE_PATTERN = /not a database|malformed|no such (table|column)/;

/**
 * Downloads the snapshot and syncs it. The snapshot alone can be weeks old, so it is never returned unsynced. When the
 * connection fails during that sync, the directory stays for the next attempt. Any other failure deletes it.
 */
export async function downloadBudget(services: DownloadServices, request: DownloadRequest): Promise<Budget> {
  const { fileSystem } = services;
  const { directory, onProgress } = request;
  let budget: Budget | null = null;
  try {
    onProgress?.({ step: 'download', fraction: 0 });
    budget = (await openInterruptedDownload(services, request)) ?? (await openNewSnapshot(services, request));
    onProgress?.({ step: 'sync', fraction: 0 });
    await runFirstSync({ ...request, budget, onProgress: (fraction) => onProgress?.({ step: 'sync', fraction }) });
    return budget;
  } catch (error) {
    const { code } = toAppError(error);
    budget?.database.close();
    if (!RESUMABLE_ERROR_CODES.includes(code) || !(await hasStoredSnapshot(fileSystem, directory))) {
      await fileSystem.deleteDirectory(directory);
    }
    throw INVALID_DATABASE_PATTERN.test(String(error))
      ? new AppError('corruptDownload', `The snapshot of file ${request.fileId} is not a budget`, { cause: error })
      : error;
  }
}

/** Returns null when there is no readable copy to resume, or when the budget has been reset since. */
async function openInterruptedDownload(services: DownloadServices, request: DownloadRequest): Promise<Budget | null> {
  if (!(await hasStoredSnapshot(services.fileSystem, request.directory))) {
    return null;
  }
  const { groupId } = await fetchSnapshotInfo(request);
  let budget: Budget | undefined;
  try {
    budget = await openBudgetDirectory(services, request.directory);
    if (getSyncState(budget.database).groupId === groupId) {
      return budget;
    }
  } catch {
    // The copy has no edits, so a new snapshot replaces it without loss.
  }
  budget?.database.close();
  return null;
}

async function openNewSnapshot(services: DownloadServices, request: DownloadRequest): Promise<Budget> {
  const { fileId, directory, onProgress } = request;
  const snapshot = await downloadSnapshot(services.cryptoProvider, request, (fraction) =>
    onProgress?.({ step: 'download', fraction }),
  );
  onProgress?.({ step: 'unpack', fraction: 0 });
  return storeSnapshot(services, directory, { fileId, ...snapshot }, request.signal);
}

/**
 * Completes a stored snapshot, which nothing else may use until then. Its indexes and sums are built once after the
 * sync, which is cheaper than maintaining them for each chunk. Every step can be repeated after an interruption.
 */
async function runFirstSync(context: SyncContext): Promise<void> {
  await syncWithoutFinalCheckpoint({ ...context, areSumsDeferred: true }).catch(ignoreOutOfSyncError);
  await buildIndexesAndSums(context.budget.database, context.signal);
}

/** Adds the transaction indexes and the stored sums to a prepared snapshot, and flushes it. */
export async function buildIndexesAndSums(database: Database, signal?: AbortSignal): Promise<void> {
  await yieldToEventLoop(signal);
  for (const statement of TRANSACTION_INDEX_STATEMENTS) {
    await database.runUnflushedScriptAsync(statement);
    await yieldToEventLoop(signal);
  }
  await rebuildStoredSumsAsync(database);
  // Once the caller registers the copy, a power loss must not undo any of the unflushed commits above.
  await database.runCheckpoint();
  await yieldToEventLoop(signal);
}

/**
 * Rethrows `error` unless it is `outOfSync`. The copy has every message that the server returns, and another download
 * would end the same way.
 */
function ignoreOutOfSyncError(error: unknown): void {
  if (toAppError(error).code !== 'outOfSync') {
    throw error;
  }
}
