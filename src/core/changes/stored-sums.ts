import type { Database } from '../database/database';
import { IS_ON_BUDGET_SQL, type SqlCondition } from '../database/sql-condition';
import type { Month } from '../dates/month';
import type { Amount } from '../money/amount';

export interface CategorySum {
  month: Month;
  /** Not resolved through `category_mapping`. */
  categoryId: string;
  amount: Amount;
}

/**
 * Adds (`sign` 1) or subtracts (`sign` -1) the rows of `client_live_transactions` that match `filter`. Returns the
 * category sums that changed.
 */
export function addToStoredSums(database: Database, filter: SqlCondition, sign: 1 | -1): CategorySum[] {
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
  return database.selectRows<CategorySum>(
    `INSERT INTO client_category_sums (month, category_id, amount)
     SELECT date / 100, unmappedCategoryId, ${sign} * total(amount)
     FROM client_live_transactions
     WHERE ${filter.sql} AND isParent = 0 AND +unmappedCategoryId IS NOT NULL
       AND ${IS_ON_BUDGET_SQL}
     GROUP BY date / 100, +unmappedCategoryId
     ON CONFLICT DO UPDATE SET amount = amount + excluded.amount
     RETURNING format('%04d-%02d', month / 100, month % 100) AS month, category_id AS categoryId, amount`,
    filter.parameters,
  );
}

export function rebuildStoredSums(database: Database): void {
  database.runScript('DELETE FROM client_account_sums; DELETE FROM client_category_sums');
  addToStoredSums(database, { sql: 'true', parameters: [] }, 1);
}
