import { waitForState } from '../../foundation/async/wait-for-state';
import { toAppError } from '../../foundation/errors/app-error';
import { recordError } from '../logging/error-log';
import { findActiveBudget, usesServer } from '../local-budgets/local-budgets';
import { openLocalBudget } from './open-budget';
import { reconcileBudgetDirectories } from './reconcile-budget-directories';
import type { BudgetSession, Runtime } from '../runtime';
import { identifyUser, refreshServerVersion } from '../auth/server-profile';
import { completeInterruptedSignOut, deleteStaleSecrets } from './sign-out';

/** The first screen renders before the first requests load their code. */
const FIRST_SYNC_DELAY_MS = 200;

/** Opens the last used budget from local storage. It never waits for the network and never rejects. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  runtime.services.excludeFromCloudBackup().catch((error) => recordError(runtime, 'Backup', error));
  await reconcileStorage(runtime).catch((error) => recordError(runtime, 'Launch', error));
  try {
    const localBudget = findActiveBudget(runtime.settings);
    if (localBudget !== undefined) {
      const { syncScheduler } = await openLocalBudget(runtime, localBudget);
      syncScheduler.scheduleSync(FIRST_SYNC_DELAY_MS);
    }
  } catch (error) {
    runtime.state.setState({ startupError: toAppError(error) });
  }
  runtime.state.setState({ isStarted: true });
  const { session } = runtime.state.getState();
  if (session === null || usesServer(session.localBudget)) {
    void refreshServerProfile(runtime, session);
  }
}

/** Requests the server's version and the user. With a `session`, it waits until the first sync starts. */
async function refreshServerProfile(runtime: Runtime, session: BudgetSession | null): Promise<void> {
  if (session !== null) {
    await waitForState(session.syncScheduler.status, ({ isSyncing }) => isSyncing);
  }
  await refreshServerVersion(runtime);
  await identifyUser(runtime);
}

/**
 * Completes the work that a killed process interrupted. Each step needs the previous one to have succeeded, or it would
 * keep erased budgets or delete needed keys.
 */
async function reconcileStorage(runtime: Runtime): Promise<void> {
  await completeInterruptedSignOut(runtime);
  await reconcileBudgetDirectories(runtime);
  await deleteStaleSecrets(runtime);
}
