import type { Database } from '../database/database';
import type { SqlValue } from '../database/sqlite-connection';

/** A condition on `client_live_transactions`. */
export interface TransactionFilter {
  sql: string;
  parameters: SqlValue[];
}

/** Adds (`sign` 1) or subtracts (`sign` -1) the matching transactions. Returns the affected months as `YYYYMM`. */
export function addToStoredSums(database: Database, filter: TransactionFilter, sign: 1 | -1): number[] {
  // The unary plus makes SQLite group after filtering, instead of walking an index of the whole table.
  database.runStatement(
    `INSERT INTO client_account_sums (account_id, balance, cleared_balance, leaf_balance)
     SELECT accountId,
       ${sign} * total(amount) FILTER (WHERE isChild = 0),
       ${sign} * total(amount) FILTER (WHERE isChild = 0 AND isCleared = 1),
       ${sign} * total(amount) FILTER (WHERE isParent = 0)
     FROM client_live_transactions
     WHERE ${filter.sql}
     GROUP BY +accountId
     ON CONFLICT DO UPDATE SET
       balance = balance + excluded.balance,
       cleared_balance = cleared_balance + excluded.cleared_balance,
       leaf_balance = leaf_balance + excluded.leaf_balance`,
    filter.parameters,
  );
  const rows = database.selectRows<{ month: number }>(
    `INSERT INTO client_category_sums (month, category_id, amount)
     SELECT date / 100, unmappedCategoryId, ${sign} * total(amount)
     FROM client_live_transactions
     WHERE ${filter.sql} AND isParent = 0 AND +unmappedCategoryId IS NOT NULL
       AND +accountId IN (SELECT id FROM accounts WHERE offbudget = 0)
     GROUP BY date / 100, +unmappedCategoryId
     ON CONFLICT DO UPDATE SET amount = amount + excluded.amount
     RETURNING month`,
    filter.parameters,
  );
  return rows.map((row) => row.month);
}

export function rebuildStoredSums(database: Database): void {
  database.runScript('DELETE FROM client_account_sums; DELETE FROM client_category_sums');
  addToStoredSums(database, { sql: 'true', parameters: [] }, 1);
}
