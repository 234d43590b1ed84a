import type { Database } from '../../storage/database/database';
import { readBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { recordError } from '../logging/error-log';
import type { LocalBudget } from './local-budgets';
import type { Runtime } from '../runtime';

/** Runs `query` on a budget that may be closed, without syncing it. Returns null when its file is unreadable. */
export async function readLocalBudget<Value>(
  runtime: Runtime,
  { directory }: LocalBudget,
  query: (database: Database) => Value,
): Promise<Value | null> {
  const { session } = runtime.state.getState();
  try {
    return session?.localBudget.directory === directory
      ? query(session.budget.database)
      : await readBudgetDirectory(runtime.services, directory, query);
  } catch (error) {
    recordError(runtime, 'Recovery', error);
    return null;
  }
}
