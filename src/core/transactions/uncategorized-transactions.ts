import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import type { Transaction } from './transaction';
import { findTransaction } from './transaction-queries';

/** Not a split parent, in an on-budget account, and not a transfer within the budget. */
const NEEDS_CATEGORY_SQL = `
  SELECT id, date FROM client_live_transactions
  WHERE isParent = 0
    AND +accountId IN (SELECT id FROM accounts WHERE offbudget = 0 AND tombstone = 0)
    AND IFNULL(unmappedPayeeId, '') NOT IN (
      SELECT m.id FROM payee_mapping m JOIN payees p ON p.id = m.targetId JOIN accounts a ON a.id = p.transfer_acct
      WHERE p.tombstone = 0 AND a.offbudget = 0)`;

/** The stored sums list every category id in use, so an index finds the rows of a deleted category without a scan. */
const UNCATEGORIZED_ROWS_SQL = `
  ${NEEDS_CATEGORY_SQL} AND unmappedCategoryId IS NULL
  UNION ALL
  ${NEEDS_CATEGORY_SQL} AND unmappedCategoryId IN (
    SELECT category_id FROM client_category_sums
    EXCEPT SELECT m.id FROM category_mapping m JOIN categories c ON c.id = m.transferId WHERE c.tombstone = 0)`;

/** Each line of a split counts as one. */
export function countUncategorizedTransactions(database: Database): number {
  return database.selectRow<{ count: number }>(`SELECT count(*) AS count FROM (${UNCATEGORIZED_ROWS_SQL})`)?.count ?? 0;
}

/** Transaction `currentId` while it is uncategorized, or else the newest one that is not in `skippedIds`. */
export function findNextUncategorizedTransaction(
  database: Database,
  currentId: string | null,
  skippedIds: string[],
): Transaction | null {
  const row = database.selectRow<{ id: string }>(
    `SELECT id FROM (${UNCATEGORIZED_ROWS_SQL}) WHERE id NOT IN (${VALUE_LIST_SQL})
     ORDER BY id IS NOT ?, date DESC, id LIMIT 1`,
    [JSON.stringify(skippedIds), currentId],
  );
  return findTransaction(database, row?.id ?? null);
}
