import type { Database } from '../database/database';
import { openBudgetDirectory } from '../sync/open-budget-directory';
import type { LocalBudget } from './local-budgets';
import type { Runtime } from './runtime';

/** Runs `query` on a budget that may be closed, without syncing it. Returns null when its file is unreadable. */
export async function readLocalBudget<Value>(
  runtime: Runtime,
  { directory }: LocalBudget,
  query: (database: Database) => Value,
): Promise<Value | null> {
  const { session } = runtime.state.getState();
  if (session?.localBudget.directory === directory) {
    return query(session.budget.database);
  }
  let database: Database | undefined;
  try {
    database = (await openBudgetDirectory(runtime.services, directory)).database;
    return query(database);
  } catch {
    return null;
  } finally {
    database?.close();
  }
}
