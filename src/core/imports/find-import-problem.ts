import type { Database } from '../database/database';
import { isLiveRow } from '../database/is-live-row';
import { findImportAmount, type ImportEntry } from './import-entry';

/** `amountMissing`: the amount was unreadable, zero or in a foreign currency. */
export type ImportProblem = 'accountMissing' | 'amountMissing' | 'categoryDeleted';

const OPEN_ACCOUNT_SQL = 'SELECT 1 FROM accounts WHERE id = ? AND tombstone = 0 AND closed IS NOT 1';

/** What the user has to supply before the entry can be approved. */
export function findImportProblem(database: Database, { record, choices }: ImportEntry): ImportProblem | null {
  if (database.selectRow(OPEN_ACCOUNT_SQL, [record.accountId]) === null) {
    return 'accountMissing';
  }
  if (findImportAmount({ record, choices }) === null) {
    return 'amountMissing';
  }
  return choices.categoryId && !isLiveRow(database, 'categories', choices.categoryId) ? 'categoryDeleted' : null;
}
