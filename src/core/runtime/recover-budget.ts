import { getSyncState } from '../changes/sync-state';
import { AppError } from '../errors/app-error';
import { fetchFileInfo } from '../server/file-requests';
import { replayChanges } from '../sync/replay/replay-changes';
import { startBudgetSession } from './budget-session';
import { downloadLocalCopy, type DownloadOptions } from './download-local-copy';
import { LOCAL_BUDGETS, type LocalBudget } from './local-budgets';
import { archiveReplacedCopy } from './replaced-copy';
import type { BudgetSession, Runtime } from './runtime';
import { getServerConnection } from './server-profile';
import { deleteBudgetKey } from './stored-budget-keys';

export interface RecoveryOptions extends DownloadOptions {
  /** When false, the changes that the server's budget lacks are only listed. */
  shouldApplyChanges: boolean;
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
  const { fileSystem, secureStore } = runtime.services;
  const { fileId, keyId: oldKeyId } = getSyncState(oldSession.budget.database);
  const connection = await getServerConnection(runtime);
  const { name, encryptMeta } = await fetchFileInfo(connection, fileId, options.signal);
  const keyId = encryptMeta?.keyId ?? null;
  const { localBudget, budget } = await downloadLocalCopy(runtime, connection, { fileId, name, keyId }, options);
  try {
    assertSessionIsOpen(runtime, oldSession);
    await replayChanges(oldSession.budget, budget, {
      ...options,
      onReplayed: () => replaceLocalBudget(runtime, oldSession, localBudget),
    });
  } catch (error) {
    budget.database.close();
    await fileSystem.deleteDirectory(localBudget.directory);
    throw error;
  }

  const session = await startBudgetSession(runtime, localBudget, budget);
  await archiveReplacedCopy(runtime, oldSession.localBudget.directory, localBudget.directory);
  if (oldKeyId !== null && oldKeyId !== keyId) {
    await deleteBudgetKey(secureStore, oldKeyId);
  }
  return session;
}

function assertSessionIsOpen({ state }: Runtime, session: BudgetSession): void {
  if (state.getState().session !== session) {
    throw new AppError('cancelled', `File ${session.localBudget.fileId} was closed during its recovery`);
  }
}

function replaceLocalBudget(runtime: Runtime, oldSession: BudgetSession, newCopy: LocalBudget): void {
  const { settings } = runtime;
  assertSessionIsOpen(runtime, oldSession);
  const oldDirectory = oldSession.localBudget.directory;
  settings.setValue(
    LOCAL_BUDGETS,
    settings.getValue(LOCAL_BUDGETS).map((copy) => (copy.directory === oldDirectory ? newCopy : copy)),
  );
  // A caller that still holds the old copy gets an error, instead of saving an edit that would never sync.
  oldSession.budget.database.runScript('PRAGMA query_only = ON');
}
