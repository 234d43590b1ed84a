import type { RemoteBudget } from '../server/file-requests';
import { openBudgetDirectory } from '../sync/open-budget-directory';
import { startBudgetSession } from './budget-session';
import { downloadLocalCopy, type DownloadOptions } from './download-local-copy';
import { LOCAL_BUDGETS, type LocalBudget } from './local-budgets';
import type { BudgetSession, Runtime } from './runtime';
import { getServerConnection } from './server-profile';

export type OpenBudgetOptions = DownloadOptions;

/** Opens without the network. */
export async function openLocalBudget(runtime: Runtime, localBudget: LocalBudget): Promise<BudgetSession> {
  const { session } = runtime.state.getState();
  if (session?.localBudget.directory === localBudget.directory) {
    return session;
  }
  return startBudgetSession(runtime, localBudget, await openBudgetDirectory(runtime.services, localBudget.directory));
}

/** Opens this phone's copy, or downloads one. Throws `keyRequired` when the download needs a `keyPassword`. */
export async function openRemoteBudget(
  runtime: Runtime,
  remoteBudget: RemoteBudget,
  options: OpenBudgetOptions = {},
): Promise<BudgetSession> {
  const { settings } = runtime;
  const connection = await getServerConnection(runtime);
  const existingCopy = settings
    .getValue(LOCAL_BUDGETS)
    .find((copy) => copy.fileId === remoteBudget.fileId && copy.serverUrl === connection.serverUrl);
  if (existingCopy !== undefined) {
    return openLocalBudget(runtime, existingCopy);
  }

  const { localBudget, budget } = await downloadLocalCopy(runtime, connection, remoteBudget, options);
  settings.setValue(LOCAL_BUDGETS, [...settings.getValue(LOCAL_BUDGETS), localBudget]);
  return startBudgetSession(runtime, localBudget, budget);
}
