import type { LiveTransactionRow } from '../database/client-tables';
import type { Database } from '../database/database';
import type { Transaction } from './transaction';
import { loadTransactions, REGISTER_ORDER_SQL } from './transaction-queries';

/**
 * Live, not a split parent, in an on-budget account, without a category, and not a transfer within the budget. The raw
 * category is null or the id of a deleted category, so Actual's category index finds the rows without a full scan.
 */
const UNCATEGORIZED_ROWS_SQL = `
  FROM client_live_transactions
  WHERE (
      unmappedCategoryId IS NULL OR unmappedCategoryId IN (
        SELECT category_id FROM client_category_sums
        EXCEPT SELECT m.id FROM category_mapping m JOIN categories c ON c.id = m.transferId WHERE c.tombstone = 0))
    AND isParent = 0
    AND +accountId IN (SELECT id FROM accounts WHERE offbudget = 0 AND tombstone = 0)
    AND IFNULL(unmappedPayeeId, '') NOT IN (
      SELECT m.id FROM payee_mapping m JOIN payees p ON p.id = m.targetId JOIN accounts a ON a.id = p.transfer_acct
      WHERE p.tombstone = 0 AND a.offbudget = 0)`;

/** Each line of a split counts as one. */
export function countUncategorizedTransactions(database: Database): number {
  return database.selectRow<{ count: number }>(`SELECT count(*) AS count ${UNCATEGORIZED_ROWS_SQL}`)?.count ?? 0;
}

/** The newest uncategorized transaction or split line whose id is not in `skippedIds`. */
export function findNextUncategorizedTransaction(database: Database, skippedIds: string[]): Transaction | null {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * ${UNCATEGORIZED_ROWS_SQL} AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY +${REGISTER_ORDER_SQL} LIMIT 1`,
    [JSON.stringify(skippedIds)],
  );
  return loadTransactions(database, rows)[0] ?? null;
}
