import { type } from 'arktype';
import type { FileSystem } from '../database/file-system';
import type { Setting } from '../settings/settings-store';
import type { LocalBudget } from './local-budgets';
import type { BudgetSession } from './runtime';

/** When a recovery replaced the copy that is kept as a backup. Null when none is kept. */
export const REPLACED_COPY_TIME: Setting<number | null> = {
  key: 'replacedCopyTime',
  schema: type('number | null'),
  defaultValue: null,
};

/** Inside the budget's directory, so that removing the budget from the phone also removes this copy. */
function getReplacedCopyDirectory({ directory }: LocalBudget): string {
  return `${directory}/replaced`;
}

/** Keeps the closed `oldCopy` as the backup of `session`, instead of any earlier one. */
export async function keepReplacedCopy(
  fileSystem: FileSystem,
  oldCopy: LocalBudget,
  { localBudget, budget }: BudgetSession,
): Promise<void> {
  budget.settings.setValue(REPLACED_COPY_TIME, budget.clock.getCurrentTime());
  await fileSystem.deleteDirectory(getReplacedCopyDirectory(oldCopy));
  await fileSystem.moveDirectory(oldCopy.directory, getReplacedCopyDirectory(localBudget));
}

export async function deleteReplacedCopy(
  fileSystem: FileSystem,
  { localBudget, budget }: BudgetSession,
): Promise<void> {
  await fileSystem.deleteDirectory(getReplacedCopyDirectory(localBudget));
  budget.settings.setValue(REPLACED_COPY_TIME, null);
}
