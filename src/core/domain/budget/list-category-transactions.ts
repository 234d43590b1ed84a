import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';
import { toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Transaction } from '../transactions/transaction';
import { loadTransactions, REGISTER_ORDER_SQL } from '../transactions/transaction-queries';

/** The newest `limit` of the transactions and split lines that make up the category's `spent` in `month`. */
export function listCategoryTransactions(
  database: Database,
  { categoryId, month, limit }: { categoryId: string; month: Month; limit: number },
): Transaction[] {
  const storedMonthStart = toStoredMonth(month) * 100;
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions
     WHERE unmappedCategoryId IN (SELECT id FROM category_mapping WHERE transferId = ?) AND date BETWEEN ? AND ?
       AND isParent = 0 AND ${IS_ON_BUDGET_SQL}
     ORDER BY +${REGISTER_ORDER_SQL} LIMIT ?`,
    [categoryId, storedMonthStart, storedMonthStart + 99, limit],
  );
  return loadTransactions(database, rows);
}
