import type { Database } from '../storage/database/database';
import { isLiveRow } from '../storage/database/is-live-row';
import { findImportAmount, findQuestion, getImportMagnitude, type ImportEntry } from './import-entry';

/** `amountMissing`: the amount was unreadable, zero or in a foreign currency. `possibleMatch`: a question is open. */
export type ApprovalRejection =
  'accountMissing' | 'amountMissing' | 'directionMissing' | 'categoryDeleted' | 'possibleMatch';

const OPEN_ACCOUNT_SQL = 'SELECT 1 FROM accounts WHERE id = ? AND tombstone = 0 AND closed IS NOT 1';

/** Returns what the user has to supply before `entry` can be approved, or null. */
export function findApprovalRejection(database: Database, entry: ImportEntry): ApprovalRejection | null {
  const { record, choices } = entry;
  if (database.selectRow(OPEN_ACCOUNT_SQL, [record.accountId]) === null) {
    return 'accountMissing';
  }
  if (findImportAmount(entry) === null) {
    return getImportMagnitude(entry) === 0 ? 'amountMissing' : 'directionMissing';
  }
  if (findQuestion(entry) !== null) {
    return 'possibleMatch';
  }
  return choices.categoryId && !isLiveRow(database, 'categories', choices.categoryId) ? 'categoryDeleted' : null;
}
