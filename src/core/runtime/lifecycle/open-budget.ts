import { preloadMonthStates } from '../../domain/budget/get-month-state';
import { getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { listRemoteBudgets, type RemoteBudget } from '../../server/file-requests';
import { openBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import type { Budget } from '../../storage/changes/budget';
import { startBudgetSession, closeBudgetSession } from '../session/budget-session';
import { recordError } from '../logging/error-log';
import { storeBudgetIdentity } from '../local-budgets/budget-identity';
import { downloadLocalCopy, type DownloadOptions } from '../local-budgets/download-local-copy';
import {
  findLocalCopy,
  LOCAL_BUDGETS,
  renameLocalCopy,
  type LocalBudget,
  updateLocalBudget,
} from '../local-budgets/local-budgets';
import type { BudgetSession, Runtime } from '../runtime';
import { getAccountConnection } from '../auth/server-profile';

export type BudgetChoice =
  | { source: 'local'; budget: LocalBudget }
  | { source: 'remote'; budget: RemoteBudget }
  /** The user confirmed that the server of this copy has moved to the address that they are signed in to. */
  | { source: 'moved'; budget: LocalBudget };

export type OpenBudgetOptions = DownloadOptions;

/** Returns the server's budgets, and gives this phone's copies their current names. */
export async function refreshRemoteBudgets(runtime: Runtime): Promise<RemoteBudget[]> {
  const connection = await getAccountConnection(runtime);
  const remoteBudgets = await listRemoteBudgets(connection);
  for (const remoteBudget of remoteBudgets) {
    renameLocalCopy(runtime.settings, connection.serverId, remoteBudget);
  }
  return remoteBudgets;
}

/** Opens `localBudget` without the network. */
export async function openLocalBudget(runtime: Runtime, localBudget: LocalBudget): Promise<BudgetSession> {
  const { session } = runtime.state.getState();
  if (session?.localBudget.directory === localBudget.directory) {
    return session;
  }
  const budget = await openBudgetDirectory(runtime.services, localBudget.directory);
  try {
    storeBudgetIdentity(budget, localBudget);
  } catch (error) {
    // A budget stays readable on a full disk.
    recordError(runtime, 'Launch', error);
  }
  await preloadBudgetTab(runtime, budget);
  return startBudgetSession(runtime, localBudget, budget);
}

/** Opens this phone's copy, or downloads one. Throws `keyRequired` when the download needs a `keyPassword`. */
export async function openRemoteBudget(
  runtime: Runtime,
  remoteBudget: RemoteBudget,
  options: OpenBudgetOptions = {},
): Promise<BudgetSession> {
  const { settings } = runtime;
  const connection = await getAccountConnection(runtime);
  const existingCopy = findLocalCopy(settings, connection.serverId, remoteBudget.fileId);
  if (existingCopy !== undefined) {
    return openLocalBudget(runtime, existingCopy);
  }

  const { localBudget, budget } = await downloadLocalCopy(runtime, connection, remoteBudget, options);
  settings.setValue(LOCAL_BUDGETS, [...settings.getValue(LOCAL_BUDGETS), localBudget]);
  await preloadBudgetTab(runtime, budget);
  return startBudgetSession(runtime, localBudget, budget);
}

/** Calculates the earlier months of a large budget. A failure is only recorded, so that a damaged budget still opens. */
async function preloadBudgetTab(runtime: Runtime, { database, clock }: Budget): Promise<void> {
  await preloadMonthStates(database, getMonth(getToday(clock))).catch((error) => recordError(runtime, 'Launch', error));
}

export async function switchBudget(
  runtime: Runtime,
  choice: BudgetChoice,
  options?: OpenBudgetOptions,
): Promise<BudgetSession> {
  if (choice.source === 'local') {
    return openLocalBudget(runtime, choice.budget);
  }
  if (choice.source === 'remote') {
    return openRemoteBudget(runtime, choice.budget, options);
  }
  const { serverId, serverUrl } = await getAccountConnection(runtime);
  const origin = { serverId, serverUrl };
  // An open session of this copy still has the previous origin.
  await closeBudgetSession(runtime);
  updateLocalBudget(runtime.settings, choice.budget.directory, { origin });
  return openLocalBudget(runtime, { ...choice.budget, origin });
}
