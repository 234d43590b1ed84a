import type { Budget } from '../../storage/changes/budget';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { getSyncState } from '../../storage/changes/sync-state';
import { AppError } from '../../foundation/errors/app-error';
import { fetchFileInfo } from '../../server/file-requests';
import { releaseWithheldColumns } from '../../storage/budget-file/migrate-actual-schema';
import { syncBudget } from '../../sync/exchange/sync-budget';
import { SyncScheduler } from '../../sync/exchange/sync-scheduler';
import { ACTIVE_BUDGET_DIRECTORY, renameLocalCopy, usesServer, type LocalBudget } from '../local-budgets/local-budgets';
import { runAutomations } from './run-automations';
import type { BudgetSession, Runtime } from '../runtime';
import { getServerConnection, SERVER_PROFILE } from '../auth/server-profile';
import { loadBudgetKey } from '../auth/stored-budget-keys';
import { sendBudgetName } from '../local-budgets/budget-name';
import { completeUpload } from '../local-budgets/pending-upload';
import { updateLegacyFormulaSetting } from '../../domain/rules/legacy-formulas';

/** Edits within this time share one request. */
const SYNC_DEBOUNCE_MS = 1000;

/** Makes `budget` the open budget, now and at the next launch, and starts to sync it. */
export async function startBudgetSession(
  runtime: Runtime,
  localBudget: LocalBudget,
  budget: Budget,
): Promise<BudgetSession> {
  const previousSession = runtime.state.getState().session;
  const syncScheduler = new SyncScheduler((signal) => {
    const releaseBackgroundTime = runtime.services.backgroundScheduler.requestBackgroundTime();
    return refreshBudget(runtime, budget, signal).finally(releaseBackgroundTime);
  });
  const unsubscribeFunctions = subscribeToSyncTriggers(runtime, budget, syncScheduler);
  const session: BudgetSession = {
    localBudget,
    budget,
    syncScheduler,
    async close() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      await syncScheduler.stop();
      budget.database.close();
    },
  };
  // A launch writes nothing, so that the budget also opens on a full disk.
  if (runtime.settings.getValue(ACTIVE_BUDGET_DIRECTORY) !== localBudget.directory) {
    runtime.settings.setValue(ACTIVE_BUDGET_DIRECTORY, localBudget.directory);
  }
  runtime.state.setState({ session, startupError: null });
  await previousSession?.close();
  syncScheduler.scheduleSync(0);
  return session;
}

export async function closeBudgetSession(runtime: Runtime): Promise<void> {
  const { session } = runtime.state.getState();
  runtime.state.setState({ session: null });
  await session?.close();
}

/** Makes the open `budget` current and runs its automations. A local-only budget is always current. */
async function refreshBudget(runtime: Runtime, budget: Budget, signal: AbortSignal): Promise<void> {
  const { session } = runtime.state.getState();
  if (session?.budget !== budget) {
    throw new AppError('cancelled', 'budget is no longer open');
  }
  const { pendingUpload } = session.localBudget;
  if (pendingUpload !== undefined) {
    await completeUpload(runtime, session, pendingUpload, signal);
  }
  if (usesServer(session.localBudget)) {
    await syncWithStoredCredentials(runtime, budget, signal);
  }
  await runAutomations(runtime, budget, signal);
}

async function syncWithStoredCredentials(runtime: Runtime, budget: Budget, signal: AbortSignal): Promise<void> {
  const connection = await getServerConnection(runtime);
  const { fileId, groupId, keyId } = getSyncState(budget.database);
  const key = await loadBudgetKey(runtime.services.secureStore, keyId);
  // After a key change no password gives the missing key, so the budget needs a recovery.
  if (keyId !== null && key === null && (await fetchFileInfo(connection, fileId, signal)).groupId !== groupId) {
    throw new AppError('fileHasReset', `File ${fileId} is no longer in group ${groupId}`);
  }
  const serverVersion = runtime.settings.getValue(SERVER_PROFILE)?.serverVersion;
  releaseWithheldColumns(budget.database, serverVersion);
  updateLegacyFormulaSetting(budget.settings, serverVersion);
  await syncBudget({ budget, connection, key, signal });
  await sendBudgetName(budget, connection, signal);
  const name = getSyncState(budget.database).budgetName;
  renameLocalCopy(runtime.settings, connection.serverId, { fileId, name });
}

function subscribeToSyncTriggers(
  { state, services }: Runtime,
  budget: Budget,
  syncScheduler: SyncScheduler,
): (() => void)[] {
  let wasConnected = state.getState().isConnected;
  return [
    budget.lastCommit.subscribe(({ origin }) => {
      if (origin === 'edit') {
        syncScheduler.scheduleSync(SYNC_DEBOUNCE_MS);
      }
    }),
    services.networkMonitor.subscribe((isConnected) => {
      // A server that one network could not reach may be reachable from the next, such as the home Wi-Fi.
      if (isConnected && (!wasConnected || syncScheduler.status.getState().error !== null)) {
        void syncScheduler.syncNow();
      }
      wasConnected = isConnected;
    }),
    services.appLifecycle.subscribe((isForeground) => {
      // Timers stop in the background, so an edit made just before leaving the app is sent at once.
      if (isForeground || countUnsentChanges(budget.database) > 0) {
        void syncScheduler.syncNow();
      }
    }),
  ];
}
