import { DATABASE_FILE_NAME, openBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { prepareSnapshotFile } from '../../storage/budget-file/prepare-snapshot';
import type { Budget } from '../../storage/changes/budget';
import { createRandomId } from '../../storage/changes/row-id';
import { NO_GROUP_ID } from '../../storage/changes/sync-state';
import { buildIndexesAndSums } from '../../sync/download/download-budget';
import type { Runtime } from '../runtime';
import {
  BUDGET_ORIGIN,
  createDirectoryPath,
  LOCAL_BUDGETS,
  markAsDisposable,
  unmarkAsDisposable,
  type LocalBudget,
} from './local-budgets';

interface NewLocalBudget extends Pick<LocalBudget, 'name' | 'pendingUpload'> {
  /** Writes a `db.sqlite` in Actual's format to `path`, whose directory does not exist yet. */
  writeDatabase: (path: string) => Promise<void>;
  /** Commits the budget's first changes. Its result is awaited. */
  fillBudget?: (budget: Budget) => unknown;
}

/**
 * Adds a budget without a server to `LOCAL_BUDGETS`, and returns it open. A failure or a killed process leaves either the
 * complete budget or nothing.
 */
export async function addLocalOnlyBudget(
  { services, settings }: Runtime,
  { name, pendingUpload, writeDatabase, fillBudget }: NewLocalBudget,
): Promise<{ localBudget: LocalBudget; budget: Budget }> {
  const { cryptoProvider } = services;
  const fileId = createRandomId(cryptoProvider);
  const directory = createDirectoryPath(cryptoProvider);
  const databasePath = `${directory}/${DATABASE_FILE_NAME}`;
  const localBudget: LocalBudget = { origin: 'local', fileId, name, directory, pendingUpload };
  let budget: Budget | undefined;
  try {
    markAsDisposable(settings, [directory]);
    await writeDatabase(databasePath);
    const identity = { fileId, groupId: NO_GROUP_ID, keyId: null, budgetName: name };
    await prepareSnapshotFile(await services.openSqliteConnection(databasePath), identity, cryptoProvider);
    budget = await openBudgetDirectory(services, directory);
    await buildIndexesAndSums(budget.database);
    await fillBudget?.(budget);
    budget.settings.setValue(BUDGET_ORIGIN, 'local');
    // From here on, a launch lists the directory even if the next write is missing.
    unmarkAsDisposable(settings, directory);
    settings.setValue(LOCAL_BUDGETS, [...settings.getValue(LOCAL_BUDGETS), localBudget]);
    return { localBudget, budget };
  } catch (error) {
    budget?.database.close();
    await services.fileSystem.deleteDirectory(directory);
    throw error;
  }
}
