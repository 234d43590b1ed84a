import { sumAmounts, type Amount } from '../../../foundation/money/amount';
import { parseAmountCell } from './cells/parse-amount-cell';
import { getCell, type TableRow } from './formats/table-row';
import type { ColumnMapping } from './mapping/column-mapping';
import { findBalanceFit, type BalanceFit } from './mapping/find-balance-fit';
import { hasFixedColumns, type StatementTable } from './mapping/statement-table';

/** The fields of a `StatementTransaction` that its balance depends on. */
interface Payment {
  row: TableRow;
  amount: Amount;
  account: string;
  isSettled: boolean;
}

interface RunningBalances {
  oldestFirst: Payment[];
  /** Returns the balance in the row of `payment`, with the sign that the budget gives it. */
  readBalance: (payment: Payment | undefined) => Amount | undefined;
}

/** Returns the balance after `payments`, which are those of one account. Returns null when the file gives none. */
export function findClosingBalance(table: StatementTable, mapping: ColumnMapping, payments: Payment[]): Amount | null {
  const balances = findRunningBalances(table, mapping, payments);
  if (balances === null) {
    return table.closingBalances?.get(payments[0]?.account ?? '') ?? null;
  }
  const { oldestFirst, readBalance } = balances;
  const lastIndex = oldestFirst.findLastIndex((payment) => readBalance(payment) !== undefined);
  const lastBalance = readBalance(oldestFirst[lastIndex]);
  return lastBalance === undefined ? null : lastBalance + sumSettledAmounts(oldestFirst.slice(lastIndex + 1));
}

/**
 * Returns those of `payments` that follow the last change of the running balance, and whose amount only repeats that
 * balance or the total before them. They are summaries in any language.
 */
export function listTrailingSummaries(table: StatementTable, mapping: ColumnMapping, payments: Payment[]): Payment[] {
  const balances = findRunningBalances(table, mapping, payments);
  if (balances === null) {
    return [];
  }
  const { oldestFirst, readBalance } = balances;
  const lastBalance = readBalance(oldestFirst.findLast((payment) => readBalance(payment) !== undefined));
  if (lastBalance === undefined) {
    return [];
  }
  const earlierBalanceIndex = oldestFirst.findLastIndex(
    (payment) => (readBalance(payment) ?? lastBalance) !== lastBalance,
  );
  const lastChangeIndex = oldestFirst.findIndex(
    (payment, index) => index > earlierBalanceIndex && readBalance(payment) === lastBalance,
  );
  const total = sumSettledAmounts(oldestFirst.slice(0, lastChangeIndex + 1));
  return oldestFirst
    .slice(lastChangeIndex + 1)
    .filter(({ amount, isSettled }) => isSettled && (amount === lastBalance || amount === total));
}

/** Returns a function that gives the change of the running balance at `table.rows[rowIndex]`, or null when it is unknown. */
export function createBalanceChangeReader(
  table: StatementTable,
  mapping: ColumnMapping,
): (rowIndex: number) => Amount | null {
  const fit = hasFixedColumns(table) ? null : findBalanceFit(table, mapping);
  if (!fit?.order) {
    return () => null;
  }
  const earlierRowOffset = fit.order === 'oldestFirst' ? -1 : 1;
  return (rowIndex) => {
    const balance = readRowBalance(table.rows[rowIndex], fit, mapping);
    const earlierBalance = readRowBalance(table.rows[rowIndex + earlierRowOffset], fit, mapping);
    return balance === undefined || earlierBalance === undefined ? null : balance - earlierBalance;
  };
}

function findRunningBalances(
  table: StatementTable,
  mapping: ColumnMapping,
  payments: Payment[],
): RunningBalances | null {
  const fit = hasFixedColumns(table) ? null : findBalanceFit(table, mapping);
  if (!fit?.order) {
    return null;
  }
  return {
    oldestFirst: fit.order === 'oldestFirst' ? payments : [...payments].reverse(),
    readBalance: (payment) => readRowBalance(payment?.row, fit, mapping),
  };
}

function readRowBalance(row: TableRow | undefined, fit: BalanceFit, mapping: ColumnMapping): Amount | undefined {
  const cell = row && parseAmountCell(getCell(row, fit.columnIndex), mapping.decimalMark);
  return cell ? fit.sign * cell.amount : undefined;
}

function sumSettledAmounts(payments: Payment[]): Amount {
  return sumAmounts(payments, ({ amount, isSettled }) => (isSettled ? amount : 0));
}
