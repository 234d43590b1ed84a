import type { RemoteBudget } from '../../server/file-requests';
import { closeBudgetSession } from '../session/budget-session';
import { updateLocalBudget, type LocalBudget } from '../local-budgets/local-budgets';
import { openLocalBudget, openRemoteBudget, type OpenBudgetOptions } from './open-budget';
import type { BudgetSession, Runtime } from '../runtime';
import { getAccountConnection } from '../auth/server-profile';

export type BudgetChoice =
  | { source: 'local'; budget: LocalBudget }
  | { source: 'remote'; budget: RemoteBudget }
  /** The user confirmed that the server of this copy has moved to the address that they are signed in to. */
  | { source: 'moved'; budget: LocalBudget };

export async function switchBudget(
  runtime: Runtime,
  choice: BudgetChoice,
  options?: OpenBudgetOptions,
): Promise<BudgetSession> {
  if (choice.source === 'local') {
    return openLocalBudget(runtime, choice.budget);
  }
  const { serverUrl } = await getAccountConnection(runtime);
  // getServerConnection refuses every request while a budget of another server is open.
  if (runtime.state.getState().session?.localBudget.serverUrl !== serverUrl) {
    await closeBudgetSession(runtime);
  }
  if (choice.source === 'remote') {
    return openRemoteBudget(runtime, choice.budget, options);
  }
  updateLocalBudget(runtime.settings, choice.budget.directory, { serverUrl });
  return openLocalBudget(runtime, { ...choice.budget, serverUrl });
}
