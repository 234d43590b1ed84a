import { type } from 'arktype';
import { createRejection, throwIfRejected } from '../../foundation/errors/result';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import { renameFile } from '../../server/file-requests';
import { isApiKey } from '../../server/is-api-key';
import type { ServerConnection } from '../../server/send-server-request';
import type { Budget } from '../../storage/changes/budget';
import { commitChange } from '../../storage/changes/commit-change';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Setting } from '../../storage/settings/settings-store';
import type { BudgetSession, Runtime } from '../runtime';
import { updateBudgetIdentity } from './budget-identity';
import { LOCAL_BUDGETS } from './local-budgets';

/** The limit of the official app. */
const MAX_NAME_LENGTH = 100;

/** Whether the server's list of files still has the name from before a rename. */
const HAS_UNSENT_NAME: Setting<boolean> = { key: 'hasUnsentName', schema: type('boolean'), defaultValue: false };

/** Two budgets with the same name could not be told apart in a list, so `name` must differ from all of `otherBudgets`. */
export function validateBudgetName(name: string, otherBudgets: readonly { name: string }[]): NameValidation {
  return name.trim().length > MAX_NAME_LENGTH ? createRejection('textTooLong') : validateName(name, otherBudgets);
}

/** Validates `name` against the budgets on this phone. For a rename, the budget in `directory` is exempt. */
export function validateLocalBudgetName({ settings }: Runtime, name: string, directory?: string): NameValidation {
  const otherBudgets = settings.getValue(LOCAL_BUDGETS).filter((other) => other.directory !== directory);
  return validateBudgetName(name, otherBudgets);
}

/** Renames the open budget without the network. The next sync tells the other devices and the server. */
export function renameBudget(runtime: Runtime, { localBudget, budget }: BudgetSession, enteredName: string): void {
  const name = enteredName.trim();
  if (name === getSyncState(budget.database).budgetName) {
    return;
  }
  throwIfRejected(validateLocalBudgetName(runtime, name, localBudget.directory));
  budget.settings.setValue(HAS_UNSENT_NAME, true);
  commitChange(budget, { type: 'renameBudget', name }, (change) => change.setBudgetName(name));
  updateBudgetIdentity(runtime, localBudget.directory, { name });
}

/** Returns the name of `budget` while the server's list lacks it, or null. */
export function findUnsentName({ database, settings }: Budget): string | null {
  return settings.getValue(HAS_UNSENT_NAME) ? getSyncState(database).budgetName : null;
}

/** Updates the server's list after a rename. Call it after a sync, which decides between the renames of two devices. */
export async function sendBudgetName(
  { database, settings }: Budget,
  connection: ServerConnection,
  signal: AbortSignal,
): Promise<void> {
  // The route accepts no API key, so the name waits for another sign-in.
  if (!settings.getValue(HAS_UNSENT_NAME) || isApiKey(connection.token)) {
    return;
  }
  const { fileId, budgetName } = getSyncState(database);
  await renameFile(connection, { fileId, name: budgetName }, signal);
  // The user can have renamed the budget again during the request.
  settings.setValue(HAS_UNSENT_NAME, getSyncState(database).budgetName !== budgetName);
}
