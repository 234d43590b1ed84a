import { getSyncState } from '../changes/sync-state';
import { closeBudgetSession } from './budget-session';
import { enqueueBackupTask } from './enqueue-backup-task';
import { ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGETS, type LocalBudget } from './local-budgets';
import { readLocalBudget } from './read-local-budget';
import type { Runtime } from './runtime';
import { deleteBudgetKey } from './stored-budget-keys';

/** Deletes this phone's copy, with its unsent changes and its key. The server's copy stays. */
export async function removeLocalBudget(runtime: Runtime, localBudget: LocalBudget): Promise<void> {
  const { services, settings, state } = runtime;
  const { directory, fileId } = localBudget;
  const syncState = await readLocalBudget(runtime, localBudget, getSyncState);
  if (settings.getValue(ACTIVE_BUDGET_DIRECTORY) === directory) {
    await closeBudgetSession(runtime);
    settings.setValue(ACTIVE_BUDGET_DIRECTORY, null);
    state.setState({ startupError: null });
  }

  const otherBudgets = settings.getValue(LOCAL_BUDGETS).filter((other) => other.directory !== directory);
  settings.setValue(LOCAL_BUDGETS, otherBudgets);
  // A running backup would create the directory again, with a copy of the budget in it.
  await enqueueBackupTask(runtime, () => services.fileSystem.deleteDirectory(directory));
  // A copy of the same file from another address uses the same key.
  if (syncState?.keyId && !otherBudgets.some((other) => other.fileId === fileId)) {
    await deleteBudgetKey(services.secureStore, syncState.keyId);
  }
}
