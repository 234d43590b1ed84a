import { type } from 'arktype';
import { listBackups } from '../backups/internal-backups';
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
  await moveBackups(fileSystem, oldCopy.directory, localBudget.directory);
  await fileSystem.deleteDirectory(getReplacedCopyDirectory(oldCopy));
  await fileSystem.moveDirectory(oldCopy.directory, getReplacedCopyDirectory(localBudget));
}

/** The backups from before a reset must stay listed, and must outlast the replaced copy. */
async function moveBackups(fileSystem: FileSystem, oldDirectory: string, newDirectory: string): Promise<void> {
  for (const { path } of await listBackups(fileSystem, oldDirectory)) {
    // Unlike moveFile, writeFile creates the parent directory.
    await fileSystem.writeFile(path.replace(oldDirectory, newDirectory), await fileSystem.readFile(path));
    await fileSystem.deleteFile(path);
  }
}

export async function deleteReplacedCopy(
  fileSystem: FileSystem,
  { localBudget, budget }: BudgetSession,
): Promise<void> {
  await fileSystem.deleteDirectory(getReplacedCopyDirectory(localBudget));
  budget.settings.setValue(REPLACED_COPY_TIME, null);
}
