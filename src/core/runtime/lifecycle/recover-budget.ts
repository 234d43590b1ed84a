import type { Budget } from '../../storage/changes/budget';
import { getSyncState } from '../../storage/changes/sync-state';
import { AppError } from '../../foundation/errors/app-error';
import { fetchFileInfo } from '../../server/file-requests';
import { replayChanges } from '../../sync/recovery/replay-changes';
import { startBudgetSession } from '../session/budget-session';
import { findUnsentName, renameBudget } from '../local-budgets/budget-name';
import { downloadLocalCopy, type DownloadOptions } from '../local-budgets/download-local-copy';
import {
  markAsDisposable,
  unmarkAsDisposable,
  updateLocalBudget,
  type LocalBudget,
} from '../local-budgets/local-budgets';
import { archiveReplacedCopy } from './replaced-copy';
import type { BudgetSession, Runtime } from '../runtime';
import { getServerConnection } from '../auth/server-profile';
import { deleteBudgetKey } from '../auth/stored-budget-keys';

export interface RecoveryOptions extends DownloadOptions {
  /** When false, the changes that the server's budget lacks are only listed. */
  shouldApplyChanges: boolean;
}

/** An open copy that is not in `LOCAL_BUDGETS` yet. */
interface NewCopy {
  localBudget: LocalBudget;
  budget: Budget;
}

/**
 * Replaces the open budget, after a sync reset or key change, with a new download that has this phone's changes. The
 * old copy stays open and editable until then, and a failure leaves it as it was.
 */
export async function recoverBudget(
  runtime: Runtime,
  oldSession: BudgetSession,
  options: RecoveryOptions,
): Promise<BudgetSession> {
  const { keyId: oldKeyId } = getSyncState(oldSession.budget.database);
  const unsentName = findUnsentName(oldSession.budget);
  const newCopy = await downloadReplacement(runtime, oldSession.localBudget, options);
  const { keyId } = getSyncState(newCopy.budget.database);
  const session = await replaceLocalCopy(runtime, oldSession.localBudget, newCopy, (commitReplacement) => {
    assertSessionIsOpen(runtime, oldSession);
    return replayChanges(oldSession.budget, newCopy.budget, {
      ...options,
      onReplayed() {
        assertSessionIsOpen(runtime, oldSession);
        commitReplacement();
        // A caller that still holds the old copy gets an error, instead of saving an edit that would never sync.
        oldSession.budget.database.runScript('PRAGMA query_only = ON');
      },
    });
  });
  if (oldKeyId !== null && oldKeyId !== keyId) {
    await deleteBudgetKey(runtime.services.secureStore, oldKeyId);
  }
  // A rename writes no row, so `replayChanges` does not repeat it.
  if (unsentName !== null && options.shouldApplyChanges) {
    renameBudget(runtime, session, unsentName);
  }
  return session;
}

/** Downloads the file of `oldCopy` with its current name and key. */
export async function downloadReplacement(
  runtime: Runtime,
  oldCopy: LocalBudget,
  options: DownloadOptions,
): Promise<NewCopy> {
  const { fileId } = oldCopy;
  const connection = await getServerConnection(runtime, oldCopy);
  const { name, encryptMeta } = await fetchFileInfo(connection, fileId, options.signal);
  return downloadLocalCopy(runtime, connection, { fileId, name, keyId: encryptMeta?.keyId ?? null }, options);
}

/**
 * Opens the new copy instead of `oldCopy`, which becomes a backup. `prepareCopy` must end by calling
 * `commitReplacement`, a single write. Until that write, a failure or a killed process discards the new copy.
 */
export async function replaceLocalCopy(
  runtime: Runtime,
  oldCopy: LocalBudget,
  { localBudget, budget }: NewCopy,
  prepareCopy: (commitReplacement: () => void) => Promise<void> | void,
): Promise<BudgetSession> {
  const { services, settings } = runtime;
  const { directory } = localBudget;
  try {
    markAsDisposable(settings, [directory]);
    await prepareCopy(() =>
      updateLocalBudget(settings, oldCopy.directory, { ...localBudget, replacedDirectory: oldCopy.directory }),
    );
  } catch (error) {
    budget.database.close();
    await services.fileSystem.deleteDirectory(directory);
    throw error;
  }
  const session = await startBudgetSession(runtime, localBudget, budget);
  unmarkAsDisposable(settings, directory);
  await archiveReplacedCopy(runtime, oldCopy.directory, directory);
  return session;
}

function assertSessionIsOpen({ state }: Runtime, session: BudgetSession): void {
  if (state.getState().session !== session) {
    throw new AppError('cancelled', `File ${session.localBudget.fileId} was closed during its recovery`);
  }
}
