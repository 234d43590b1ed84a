import { getSyncState } from '../../storage/changes/sync-state';
import { closeBudgetSession } from '../session/budget-session';
import { deleteInterruptedDownload } from '../local-budgets/download-local-copy';
import {
  ACTIVE_BUDGET_DIRECTORY,
  LOCAL_BUDGETS,
  markAsDisposable,
  type LocalBudget,
} from '../local-budgets/local-budgets';
import { listQueuedCaptures, removeCapture, type QueuedCapture } from '../background/queued-captures';
import { readLocalBudget } from '../local-budgets/read-local-budget';
import type { Runtime } from '../runtime';
import { deleteBudgetKey } from '../auth/stored-budget-keys';

/** Deletes this phone's copy, with its unsent changes, its queued payments and its key. The server's copy stays. */
export async function removeLocalBudget(runtime: Runtime, localBudget: LocalBudget): Promise<void> {
  const { services, settings, state } = runtime;
  const { directory } = localBudget;
  const syncState = await readLocalBudget(runtime, localBudget, getSyncState);
  for (const { capture } of await listCapturesErasedWith(runtime, localBudget)) {
    await removeCapture(runtime, capture);
  }
  await deleteInterruptedDownload(runtime, localBudget);
  if (settings.getValue(ACTIVE_BUDGET_DIRECTORY) === directory) {
    await closeBudgetSession(runtime);
    settings.setValue(ACTIVE_BUDGET_DIRECTORY, null);
    state.setState({ startupError: null });
  }

  markAsDisposable(settings, [directory]);
  settings.setValue(
    LOCAL_BUDGETS,
    settings.getValue(LOCAL_BUDGETS).filter((other) => other.directory !== directory),
  );
  // A running backup would create the directory again, with a copy of the budget in it.
  await runtime.enqueueBackupTask(() => services.fileSystem.deleteDirectory(directory));
  const keyId = syncState?.keyId ?? localBudget.pendingUpload?.key?.id;
  if (keyId && !hasOtherCopy(runtime, localBudget)) {
    await deleteBudgetKey(services.secureStore, keyId);
  }
}

/** Returns the queued payments that no budget could receive after the removal of `localBudget`. */
export async function listCapturesErasedWith(runtime: Runtime, localBudget: LocalBudget): Promise<QueuedCapture[]> {
  const captures = hasOtherCopy(runtime, localBudget) ? [] : await listQueuedCaptures(runtime);
  return captures.filter(({ fileId }) => fileId === localBudget.fileId);
}

/** Returns whether the phone also has the same file from another address. Both copies use the same key and payments. */
function hasOtherCopy({ settings }: Runtime, { fileId, directory }: LocalBudget): boolean {
  return settings.getValue(LOCAL_BUDGETS).some((other) => other.fileId === fileId && other.directory !== directory);
}
