import { toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { Transaction } from '../transactions/transaction';
import { findTransaction } from '../transactions/transaction-queries';

const ON_BUDGET_ACCOUNT_IDS_SQL = 'SELECT id FROM accounts WHERE offbudget = 0 AND tombstone = 0';

/** Neither a split parent nor a transfer to an on-budget account. */
const NEEDS_CATEGORY_SQL = `isParent = 0
  AND IFNULL(unmappedPayeeId, '') NOT IN (
    SELECT m.id FROM payee_mapping m JOIN payees p ON p.id = m.targetId JOIN accounts a ON a.id = p.transfer_acct
    WHERE p.tombstone = 0 AND a.offbudget = 0)`;

/** The stored sums list every category id in use, so an index finds the rows of a deleted category without a scan. */
const DELETED_CATEGORY_IDS_SQL = `
  SELECT category_id FROM client_category_sums
  EXCEPT SELECT m.id FROM category_mapping m JOIN categories c ON c.id = m.transferId WHERE c.tombstone = 0`;

/** The Budget tab counts after each commit, and counting 100,000 rows takes about 100 ms. */
const MAX_UNCATEGORIZED_COUNT = 10_000;

/** Counts the uncategorized transactions and split lines, up to `MAX_UNCATEGORIZED_COUNT`. */
export function countUncategorizedTransactions(database: Database): number {
  const sql = `SELECT count(*) AS count FROM (${buildUncategorizedSql('1')} LIMIT ${MAX_UNCATEGORIZED_COUNT})`;
  return database.selectRow<{ count: number }>(sql)?.count ?? 0;
}

interface UncategorizedSummary {
  /** Up to `MAX_UNCATEGORIZED_COUNT`. */
  count: number;
  /** The signed sum of all dates, and the outflows of one month as a positive amount. Null when `count` is capped. */
  amounts: { total: Amount; monthSpending: Amount } | null;
}

/** Like `countUncategorizedTransactions`, and also sums the rows. */
export function summarizeUncategorizedTransactions(database: Database, month: Month): UncategorizedSummary {
  const { count, ...amounts } = database.selectRow<{ count: number; total: Amount; monthSpending: Amount }>(
    `SELECT count(*) AS count, total(amount) AS total,
       total(-amount) FILTER (WHERE amount < 0 AND date / 100 = ?) AS monthSpending
     FROM (${buildUncategorizedSql('amount, date')} LIMIT ${MAX_UNCATEGORIZED_COUNT})`,
    [toStoredMonth(month)],
  ) ?? { count: 0, total: 0, monthSpending: 0 };
  return { count, amounts: count < MAX_UNCATEGORIZED_COUNT ? amounts : null };
}

export function formatUncategorizedCount(count: number): string {
  return count < MAX_UNCATEGORIZED_COUNT ? String(count) : `${MAX_UNCATEGORIZED_COUNT}+`;
}

/** Returns transaction `currentId` while it is uncategorized, or else the newest one that is not in `skippedIds`. */
export function findNextUncategorizedTransaction(
  database: Database,
  currentId: string | null,
  skippedIds: string[],
): Transaction | null {
  const candidatesSql = `SELECT id, date FROM (${buildUncategorizedSql('id, date')}) WHERE id NOT IN (${VALUE_LIST_SQL})`;
  const skippedIdsJson = JSON.stringify(skippedIds);
  const row =
    database.selectRow<{ id: string }>(`${candidatesSql} AND id = ?`, [skippedIdsJson, currentId]) ??
    database.selectRow<{ id: string }>(`${candidatesSql} ORDER BY date DESC, id LIMIT 1`, [skippedIdsJson]);
  return findTransaction(database, row?.id ?? null);
}

/**
 * Returns a query for `columnsSql` of the uncategorized rows. Unlike an OR, each part of a union can use its own index.
 */
function buildUncategorizedSql(columnsSql: string): string {
  const selectSql = `SELECT ${columnsSql} FROM client_live_transactions WHERE ${NEEDS_CATEGORY_SQL}`;
  return `${selectSql} AND unmappedCategoryId IS NULL AND accountId IN (${ON_BUDGET_ACCOUNT_IDS_SQL})
    UNION ALL ${selectSql} AND unmappedCategoryId IN (${DELETED_CATEGORY_IDS_SQL})
      AND +accountId IN (${ON_BUDGET_ACCOUNT_IDS_SQL})`;
}
