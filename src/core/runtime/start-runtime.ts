import { toAppError } from '../errors/app-error';
import { ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGETS } from './local-budgets';
import { openLocalBudget } from './open-budget';
import type { Runtime } from './runtime';
import { refreshServerVersion } from './server-profile';
import { deleteStaleSecrets } from './sign-out';

/** Opens the last used budget from local storage. It never waits for the network and never rejects. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  try {
    await deleteStaleSecrets(runtime);
    const activeDirectory = runtime.settings.getValue(ACTIVE_BUDGET_DIRECTORY);
    const localBudget = runtime.settings.getValue(LOCAL_BUDGETS).find(({ directory }) => directory === activeDirectory);
    if (localBudget !== undefined) {
      await openLocalBudget(runtime, localBudget);
    }
  } catch (error) {
    runtime.state.setState({ startupError: toAppError(error) });
  }
  runtime.state.setState({ isStarted: true });
  void refreshServerVersion(runtime);
}
