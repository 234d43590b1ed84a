import { toAppError } from '../../foundation/errors/app-error';
import { recordError } from '../logging/error-log';
import { findActiveBudget, usesServer } from '../local-budgets/local-budgets';
import { openLocalBudget } from './open-budget';
import { reconcileBudgetDirectories } from './reconcile-budget-directories';
import type { Runtime } from '../runtime';
import { identifyUser, refreshServerVersion } from '../auth/server-profile';
import { completeInterruptedSignOut, deleteStaleSecrets } from './sign-out';

/** Opens the last used budget from local storage. It never waits for the network and never rejects. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  runtime.services.excludeFromCloudBackup().catch((error) => recordError(runtime, 'Backup', error));
  await reconcileStorage(runtime).catch((error) => recordError(runtime, 'Launch', error));
  try {
    const localBudget = findActiveBudget(runtime.settings);
    if (localBudget !== undefined) {
      await openLocalBudget(runtime, localBudget);
    }
  } catch (error) {
    runtime.state.setState({ startupError: toAppError(error) });
  }
  runtime.state.setState({ isStarted: true });
  const { session } = runtime.state.getState();
  if (session === null || usesServer(session.localBudget)) {
    void refreshServerVersion(runtime).then(() => identifyUser(runtime));
  }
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
