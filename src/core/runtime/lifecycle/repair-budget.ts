import { withTemporaryDirectory } from '../../sync/backups/with-temporary-directory';
import type { Budget } from '../../storage/changes/budget';
import { getWritableColumns } from '../../storage/changes/writable-columns';
import { Database } from '../../storage/database/database';
import { copyReadableRows, isDatabaseIntact, salvageDatabase } from '../../storage/budget-file/salvage-database';
import { DATABASE_FILE_NAME, openBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { replayChanges, restoreUnsentCells } from '../../sync/recovery/replay-changes';
import { REPLAY_REPORT } from '../../sync/recovery/replay-report';
import { closeBudgetSession } from '../session/budget-session';
import { createDirectoryPath, markAsDisposable, type LocalBudget } from '../local-budgets/local-budgets';
import { downloadReplacement, replaceLocalCopy, type RecoveryOptions } from './recover-budget';
import type { BudgetSession, Runtime } from '../runtime';

/** `damaged`: rows are unreadable, but the unsent changes are not. `changesLost`: unsent changes may be unreadable. */
export type RepairResult = 'intact' | 'repaired' | 'damaged' | 'changesLost';

/** The readable rows of a damaged budget, in a new file. */
interface SalvagedCopy {
  budget: Budget;
  damagedTables: string[];
}

/** Without these tables the schema version is unknown. */
const VERSION_TABLES = ['__migrations__', 'client_migrations'];

/**
 * Checks the file of `localBudget`, without the network. A damaged file is closed. If all of its rows are readable,
 * it is replaced by a file with new indexes, which is opened.
 */
export async function repairBudget(runtime: Runtime, localBudget: LocalBudget): Promise<RepairResult> {
  if (
    (await hasDatabaseFile(runtime, localBudget)) &&
    (await withDatabase(runtime, localBudget.directory, isDatabaseIntact))
  ) {
    return 'intact';
  }
  const directory = createDisposableDirectoryPath(runtime);
  const copy = await salvageBudget(runtime, localBudget, directory).catch(async (error) => {
    await runtime.services.fileSystem.deleteDirectory(directory);
    throw error;
  });
  if (copy?.damagedTables.length === 0) {
    const newCopy = { localBudget: { ...localBudget, directory }, budget: copy.budget };
    await replaceLocalCopy(runtime, localBudget, newCopy, (commitReplacement) => commitReplacement());
    return 'repaired';
  }
  const result = hasUnreadableChanges(copy) ? 'changesLost' : 'damaged';
  copy?.budget.database.close();
  await runtime.services.fileSystem.deleteDirectory(directory);
  return result;
}

/** Replaces the damaged `localBudget` with a new download that has its readable changes and its backups. */
export async function replaceDamagedBudget(
  runtime: Runtime,
  localBudget: LocalBudget,
  options: RecoveryOptions,
): Promise<BudgetSession> {
  const newCopy = await downloadReplacement(runtime, localBudget, options);
  const { settings } = newCopy.budget;
  return replaceLocalCopy(runtime, localBudget, newCopy, async (commitReplacement) => {
    await withTemporaryDirectory(
      runtime.services.fileSystem,
      createDisposableDirectoryPath(runtime),
      async (directory) => {
        const copy = await salvageBudget(runtime, localBudget, directory);
        try {
          if (copy !== null) {
            await replaySalvagedChanges(copy, newCopy.budget, options);
          }
          const report = settings.getValue(REPLAY_REPORT) ?? { appliedCount: 0, refusedChanges: [] };
          settings.setValue(REPLAY_REPORT, { ...report, hasUnreadableChanges: hasUnreadableChanges(copy) });
        } finally {
          copy?.budget.database.close();
        }
      },
    );
    options.signal?.throwIfAborted();
    commitReplacement();
  });
}

async function replaySalvagedChanges(
  { budget, damagedTables }: SalvagedCopy,
  newBudget: Budget,
  options: RecoveryOptions,
): Promise<void> {
  // The replay would take an unreadable row for a deleted one, so it is rebuilt from the download and the history.
  const syncedTables = damagedTables.filter((table) => getWritableColumns(newBudget.database).has(table));
  for (const table of syncedTables) {
    await copyReadableRows(newBudget.database, budget.database, table);
  }
  restoreUnsentCells(budget.database, syncedTables);
  await replayChanges(budget, newBudget, options);
}

/** Closes `localBudget` and copies its readable rows to `directory`. Returns null when its schema is unreadable. */
async function salvageBudget(
  runtime: Runtime,
  localBudget: LocalBudget,
  directory: string,
): Promise<SalvagedCopy | null> {
  const { services, state } = runtime;
  if (state.getState().session?.localBudget.directory === localBudget.directory) {
    await closeBudgetSession(runtime);
  }
  if (!(await hasDatabaseFile(runtime, localBudget))) {
    return null;
  }
  await services.fileSystem.writeFile(`${directory}/${DATABASE_FILE_NAME}`, new Uint8Array());
  const damagedTables = await withDatabase(runtime, localBudget.directory, (source) =>
    withDatabase(runtime, directory, (target) => salvageDatabase(source, target)),
  );
  if (damagedTables === null || damagedTables.some((table) => VERSION_TABLES.includes(table))) {
    return null;
  }
  return { budget: await openBudgetDirectory(services, directory), damagedTables };
}

/**
 * Returns whether `copy` may have lost unsent changes. Without its outbox, the replay lists every change that the
 * download lacks, so only the history is essential.
 */
function hasUnreadableChanges(copy: SalvagedCopy | null): boolean {
  if (copy === null || ['client_history', 'client_outbox'].every((table) => copy.damagedTables.includes(table))) {
    return true;
  }
  const sql = 'SELECT 1 FROM client_outbox WHERE history_id NOT IN (SELECT id FROM client_history) LIMIT 1';
  return copy.budget.database.selectRow(sql) !== null;
}

function createDisposableDirectoryPath({ services, settings }: Runtime): string {
  const directory = createDirectoryPath(services.cryptoProvider);
  markAsDisposable(settings, [directory]);
  return directory;
}

function hasDatabaseFile({ services }: Runtime, { directory }: LocalBudget): Promise<boolean> {
  return services.fileSystem.hasFile(`${directory}/${DATABASE_FILE_NAME}`);
}

/** Runs `task` on the file in `directory`, without the migrations that opening a budget runs. */
async function withDatabase<Value>(
  { services }: Runtime,
  directory: string,
  task: (database: Database) => Value | Promise<Value>,
): Promise<Value> {
  const database = new Database(await services.openSqliteConnection(`${directory}/${DATABASE_FILE_NAME}`));
  try {
    return await task(database);
  } finally {
    database.close();
  }
}
