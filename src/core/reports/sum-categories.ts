import type { Database } from '../storage/database/database';
import { scanTransactions } from '../storage/database/scan-transactions';
import { IS_ON_BUDGET_SQL } from '../storage/database/sql-condition';
import { addCalendarDays } from '../foundation/dates/calendar-date';
import { addMonths, getMonth, toStoredMonth } from '../foundation/dates/month';
import type { Amount } from '../foundation/money/amount';
import { IS_BUDGET_TRANSFER_SQL, IS_UNCATEGORIZED_DEPOSIT_SQL } from '../domain/registers/flow-conditions';
import { createMonthPeriod, type Period } from './period';

/** A partial sum of on-budget transactions. Several sums can have the same category. */
export interface CategorySum {
  flow: 'income' | 'spending' | 'transfer';
  categoryId: string | null;
  groupId: string | null;
  amount: Amount;
}

/**
 * Returns SQL that maps the `unmappedId` of `sourceSql` to a live category, or to null. A null `flow` in `sourceSql` is
 * derived from that category.
 */
function buildCategoryJoinSql(sourceSql: string): string {
  return `
    SELECT IFNULL(s.flow, iif(c.is_income = 1, 'income', 'spending')) AS flow,
      c.id AS categoryId, c.cat_group AS groupId, CAST(s.amount AS INTEGER) AS amount
    FROM (${sourceSql}) s
    LEFT JOIN category_mapping m ON m.id = s.unmappedId
    LEFT JOIN categories c ON c.id = m.transferId AND c.tombstone = 0`;
}

function buildTransactionSumsSql(conditionSql: string): string {
  return buildCategoryJoinSql(`
    SELECT unmappedCategoryId AS unmappedId, total(amount) AS amount,
      CASE WHEN ${IS_BUDGET_TRANSFER_SQL} THEN 'transfer' WHEN ${IS_UNCATEGORIZED_DEPOSIT_SQL} THEN 'income' END AS flow
    FROM client_live_transactions
    WHERE date BETWEEN ? AND ? AND isParent = 0 AND ${IS_ON_BUDGET_SQL} AND ${conditionSql}
    GROUP BY +unmappedCategoryId, flow`);
}

const TRANSACTION_SUMS_SQL = buildTransactionSumsSql('true');
const UNCATEGORIZED_SUMS_SQL = buildTransactionSumsSql('unmappedCategoryId IS NULL');
const STORED_SUMS_SQL = buildCategoryJoinSql(`
  SELECT category_id AS unmappedId, NULL AS flow, total(amount) AS amount
  FROM client_category_sums WHERE month BETWEEN ? AND ? GROUP BY category_id`);

/**
 * Sums `period` by category. It reads the stored sums, and scans only the transactions that they lack: those of partial
 * months and those without a category.
 */
export async function sumCategories(
  database: Database,
  signal: AbortSignal | undefined,
  period: Period,
): Promise<CategorySum[]> {
  function scanSums(sql: string, range: Period): Promise<CategorySum[]> {
    return scanTransactions(database, { signal, ...range }, (bounds) => database.selectRows<CategorySum>(sql, bounds));
  }

  const firstWholeMonth = addMonths(getMonth(addCalendarDays(period.startDate, -1)), 1);
  const lastWholeMonth = addMonths(getMonth(addCalendarDays(period.endDate, 1)), -1);
  if (firstWholeMonth > lastWholeMonth) {
    return scanSums(TRANSACTION_SUMS_SQL, period);
  }
  const wholeMonths = createMonthPeriod(firstWholeMonth, lastWholeMonth);
  return [
    ...database.selectRows<CategorySum>(STORED_SUMS_SQL, [firstWholeMonth, lastWholeMonth].map(toStoredMonth)),
    ...(await scanSums(UNCATEGORIZED_SUMS_SQL, wholeMonths)),
    ...(await scanSums(TRANSACTION_SUMS_SQL, { ...period, endDate: addCalendarDays(wholeMonths.startDate, -1) })),
    ...(await scanSums(TRANSACTION_SUMS_SQL, { ...period, startDate: addCalendarDays(wholeMonths.endDate, 1) })),
  ];
}
