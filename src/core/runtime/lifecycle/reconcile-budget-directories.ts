import { listBackups } from '../../sync/backups/internal-backups';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Database } from '../../storage/database/database';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import { DATABASE_FILE_NAME, readBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { hasStoredSnapshot } from '../../sync/download/store-snapshot';
import { recordError } from '../logging/error-log';
import {
  ACTIVE_BUDGET_DIRECTORY,
  BUDGET_ORIGIN,
  BUDGETS_DIRECTORY,
  DISPOSABLE_DIRECTORIES,
  DOWNLOAD_DIRECTORIES,
  LOCAL_BUDGETS,
  type LocalBudget,
} from '../local-budgets/local-budgets';
import { archiveReplacedCopy, getNestedCopyDirectory } from './replaced-copy';
import type { Runtime } from '../runtime';
import { findServerUrl, isFromServer, UNKNOWN_SERVER } from '../budget-origin';

/**
 * Makes `LOCAL_BUDGETS` and the directories agree after a killed process, a failed write or an unreadable list. Call
 * it before any budget opens. It does not wait for replaced copies to become backups.
 */
export async function reconcileBudgetDirectories(runtime: Runtime): Promise<void> {
  const { services, settings } = runtime;
  const listedBudgets = settings.getValue(LOCAL_BUDGETS);
  const usedDirectories = [
    ...listedBudgets.map(({ directory }) => directory),
    ...Object.values(settings.getValue(DOWNLOAD_DIRECTORIES)),
  ];
  const unlistedDirectories = (await services.fileSystem.listDirectories(BUDGETS_DIRECTORY))
    .map((name) => `${BUDGETS_DIRECTORY}/${name}`)
    .filter((directory) => !usedDirectories.includes(directory));
  for (const directory of unlistedDirectories) {
    // An unreadable directory stays, because it may hold unsent changes.
    await reconcileDirectory(runtime, directory, listedBudgets).catch((error) => recordError(runtime, 'Launch', error));
  }
  for (const { directory } of listedBudgets) {
    if (await services.fileSystem.hasFile(`${getNestedCopyDirectory(directory)}/${DATABASE_FILE_NAME}`)) {
      void archiveReplacedCopy(runtime, getNestedCopyDirectory(directory), directory);
    }
  }
  const disposableDirectories = settings.getValue(DISPOSABLE_DIRECTORIES);
  const isUnlisted = (directory: string): boolean => unlistedDirectories.includes(directory);
  if (!disposableDirectories.every(isUnlisted)) {
    settings.setValue(DISPOSABLE_DIRECTORIES, disposableDirectories.filter(isUnlisted));
  }
}

/** Deletes the unlisted `directory`, makes it a backup of the budget that replaced it, or lists it again. */
async function reconcileDirectory(runtime: Runtime, directory: string, listedBudgets: LocalBudget[]): Promise<void> {
  const { services, settings } = runtime;
  const knownSuccessor = listedBudgets.find(({ replacedDirectory }) => replacedDirectory === directory);
  if (knownSuccessor !== undefined) {
    return completeReplacement(runtime, directory, knownSuccessor);
  }
  const isDisposable = settings.getValue(DISPOSABLE_DIRECTORIES).includes(directory);
  const copy = isDisposable ? null : await readUnlistedBudget(runtime, directory);
  if (copy === null) {
    return services.fileSystem.deleteDirectory(directory);
  }
  const successor = listedBudgets.find((listedBudget) => isSameFile(copy, listedBudget));
  if (successor !== undefined) {
    return completeReplacement(runtime, directory, successor);
  }
  settings.setValue(LOCAL_BUDGETS, [...settings.getValue(LOCAL_BUDGETS), copy]);
}

/** Only the same file id on two known servers means two files. */
function isSameFile(copy: LocalBudget, { fileId, origin }: LocalBudget): boolean {
  const isFromOtherServer = origin !== 'local' && findServerUrl(copy) !== null && !isFromServer(copy, origin.serverId);
  return copy.fileId === fileId && !isFromOtherServer;
}

function completeReplacement(runtime: Runtime, oldDirectory: string, { directory }: LocalBudget): void {
  if (runtime.settings.getValue(ACTIVE_BUDGET_DIRECTORY) === oldDirectory) {
    runtime.settings.setValue(ACTIVE_BUDGET_DIRECTORY, directory);
  }
  void archiveReplacedCopy(runtime, oldDirectory, directory);
}

/** Returns null when `directory` has no budget, or only a download that was never completed. */
async function readUnlistedBudget({ services }: Runtime, directory: string): Promise<LocalBudget | null> {
  if (!(await hasStoredSnapshot(services.fileSystem, directory))) {
    return null;
  }
  const backups = await listBackups(services.fileSystem, directory);
  return readBudgetDirectory(services, directory, (database) => {
    const { fileId, budgetName } = getSyncState(database);
    const origin = createBudgetSettings(database).getValue(BUDGET_ORIGIN);
    const isComplete = origin !== UNKNOWN_SERVER || backups.length > 0 || hasLocalData(database);
    return isComplete ? { origin, fileId, name: budgetName, directory } : null;
  });
}

function hasLocalData(database: Database): boolean {
  return database.selectRow('SELECT 1 FROM client_history UNION ALL SELECT 1 FROM client_imports LIMIT 1') !== null;
}
