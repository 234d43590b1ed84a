import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';
import { fromStoredDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';

/** A transaction or split line in an on-budget account. */
export interface BudgetTransaction {
  date: CalendarDate;
  amount: Amount;
  categoryId: string | null;
  scheduleId: string | null;
}

/** Includes `startDate` and excludes `endDate`. */
export interface DateInterval {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

type BudgetTransactionRow = Omit<BudgetTransaction, 'date'> & { date: number };

const FROM_BUDGET_TRANSACTIONS_SQL = `FROM client_live_transactions t WHERE t.isParent = 0 AND ${IS_ON_BUDGET_SQL}`;

function listTransactions(
  database: Database,
  conditionSql: string,
  id: string,
  { startDate, endDate }: DateInterval,
): BudgetTransaction[] {
  const rows = database.selectRows<BudgetTransactionRow>(
    `SELECT t.date, t.amount + 0 AS amount, t.categoryId, t.scheduleId ${FROM_BUDGET_TRANSACTIONS_SQL}
     AND ${conditionSql} AND t.date >= ? AND t.date < ?`,
    [id, toStoredDate(startDate), toStoredDate(endDate)],
  );
  return rows.map((row) => ({ ...row, date: fromStoredDate(row.date) }));
}

export function listCategoryActivity(
  database: Database,
  categoryId: string,
  interval: DateInterval,
): BudgetTransaction[] {
  const conditionSql = 't.unmappedCategoryId IN (SELECT id FROM category_mapping WHERE transferId = ?)';
  return listTransactions(database, conditionSql, categoryId, interval);
}

export function listSchedulePayments(
  database: Database,
  scheduleId: string,
  interval: DateInterval,
): BudgetTransaction[] {
  return listTransactions(database, 't.scheduleId = ?', scheduleId, interval);
}

export function findFirstTransactionDate(database: Database, categoryId: string): CalendarDate | null {
  const row = database.selectRow<{ date: number | null }>(
    `SELECT min((SELECT t.date ${FROM_BUDGET_TRANSACTIONS_SQL} AND t.unmappedCategoryId = mapping.id ORDER BY t.date)) AS date
     FROM category_mapping mapping WHERE mapping.transferId = ?`,
    [categoryId],
  );
  return row?.date ? fromStoredDate(row.date) : null;
}
