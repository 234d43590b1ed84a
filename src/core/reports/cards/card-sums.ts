import { listAccounts } from '../../domain/accounts/list-accounts';
import { createFilter, isApplicableCondition, type Filter } from '../../domain/filters/filter';
import { addCalendarDays, fromStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Period } from '../period';
import type { ReportAmount } from '../report-amount';
import { scanMatchingRows, type RowSelection } from './card-filter';
import type { ScanContext } from './card-type';

export const AMOUNT_SUM_SQL = 'CAST(total(txn.amount) AS INTEGER) AS amount';

export const ON_BUDGET_FILTER = createFilter([{ field: 'account', op: 'onBudget', value: null }]);
const INFLOW_FILTER = createFilter([{ field: 'amount', op: 'gt', value: 0 }]);
const OUTFLOW_FILTER = createFilter([{ field: 'amount', op: 'lt', value: 0 }]);

/** Returns the filter that omits the rows whose `field` is one of `ids`. An empty `notOneOf` would match nothing. */
export function createExclusionFilter(field: 'category' | 'payee', ids: string[]): Filter {
  return createFilter(ids.length === 0 ? [] : [{ field, op: 'notOneOf', value: ids }]);
}

export async function sumRows(
  context: ScanContext,
  selection: RowSelection,
): Promise<{ amount: Amount; rowCount: number }> {
  const sums = await scanMatchingRows<{ amount: Amount; rowCount: number }>(context, {
    ...selection,
    columnsSql: `${AMOUNT_SUM_SQL}, count(*) AS rowCount`,
  });
  return { amount: sumAmounts(sums, (sum) => sum.amount), rowCount: sumAmounts(sums, (sum) => sum.rowCount) };
}

export interface DaySum {
  date: CalendarDate;
  amount: Amount;
  /** The sum of the positive rows. */
  inflow: Amount;
  /** The magnitude of the sum of the negative rows. */
  outflow: Amount;
}

/** Returns one sum for each date that has a matching row, newest first. */
export async function sumRowsByDay(context: ScanContext, selection: RowSelection): Promise<DaySum[]> {
  const rows = await scanMatchingRows<{ date: number; amount: Amount; inflow: Amount }>(context, {
    ...selection,
    columnsSql: `txn.date, ${AMOUNT_SUM_SQL}, CAST(total(max(txn.amount, 0)) AS INTEGER) AS inflow`,
    clausesSql: 'GROUP BY txn.date ORDER BY txn.date DESC',
  });
  return rows.map(({ date, amount, inflow }) => ({
    date: fromStoredDate(date),
    amount,
    inflow,
    outflow: inflow - amount,
  }));
}

export interface IncomeAndExpenses {
  /** The positive rows, whatever their category. */
  income: ReportAmount;
  /** The magnitude of the negative rows. */
  expenses: ReportAmount;
  /** Income minus expenses. */
  net: Amount;
}

/** Adds up `daySums`, which are those of the rows in `period` that match `filters`. */
export function getIncomeAndExpenses(daySums: DaySum[], period: Period, filters: Filter[]): IncomeAndExpenses {
  const income = sumAmounts(daySums, ({ inflow }) => inflow);
  const expenses = sumAmounts(daySums, ({ outflow }) => outflow);
  return {
    income: { amount: income, filter: { ...period, filters: [...filters, INFLOW_FILTER] } },
    expenses: { amount: expenses, filter: { ...period, filters: [...filters, OUTFLOW_FILTER] } },
    net: income - expenses,
  };
}

export function matchesAllRows({ conditions }: Filter): boolean {
  return !conditions.some(isApplicableCondition);
}

/**
 * Returns the sum of each live account's matching rows through `endDate`, by account id. Without a filter, it subtracts
 * the later rows from the stored balances, and so reads no earlier row.
 */
export async function calculateBalances(
  context: ScanContext,
  filter: Filter,
  endDate: CalendarDate,
): Promise<Map<string, Amount>> {
  const usesStoredBalances = matchesAllRows(filter);
  const sums = await scanMatchingRows<{ accountId: string; amount: Amount }>(context, {
    ...(usesStoredBalances ? { startDate: addCalendarDays(endDate, 1) } : { endDate }),
    filters: [filter],
    columnsSql: `txn.accountId, ${AMOUNT_SUM_SQL}`,
    clausesSql: 'GROUP BY +txn.accountId',
  });
  const sumsByAccountId = Object.groupBy(sums, ({ accountId }) => accountId);
  return new Map(
    listAccounts(context.database).map(({ id, leafBalance }) => {
      const amount = sumAmounts(sumsByAccountId[id] ?? [], (sum) => sum.amount);
      return [id, usesStoredBalances ? leafBalance - amount : amount];
    }),
  );
}
