import { toFileNameStem } from '../../sync/backups/backup-file-name';
import type { BudgetSession, Runtime } from '../runtime';

/** Without it, Excel on Windows does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Opens the share sheet with `csvText`, in a file that is named after `title`. The file stays in the budget's directory
 * until the next export, because the receiving app may read it late.
 */
export async function shareCsvFile(
  { services }: Runtime,
  { localBudget }: BudgetSession,
  title: string,
  csvText: string,
): Promise<void> {
  const directory = `${localBudget.directory}/export`;
  const path = `${directory}/${toFileNameStem(title)}.csv`;
  await services.fileSystem.deleteDirectory(directory);
  await services.fileSystem.writeFile(path, new TextEncoder().encode(BYTE_ORDER_MARK + csvText));
  await services.fileExchange.shareFile(path, 'text/csv');
}
