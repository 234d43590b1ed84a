import { sumAmounts, type Amount } from '../../../foundation/money/amount';
import { parseAmountCell } from './cells/parse-amount-cell';
import { getCell } from './formats/table-row';
import type { ColumnMapping } from './mapping/column-mapping';
import { findBalanceFit } from './mapping/find-balance-fit';
import { hasFixedColumns, type StatementTable } from './mapping/statement-table';
import type { StatementTransaction } from './read-statement';

/** Returns the balance after `transactions`, which are those of one account. Returns null when the file gives none. */
export function findClosingBalance(
  table: StatementTable,
  mapping: ColumnMapping,
  transactions: StatementTransaction[],
): Amount | null {
  if (hasFixedColumns(table)) {
    return table.closingBalances?.get(transactions[0]?.account ?? '') ?? null;
  }
  const fit = findBalanceFit(table, mapping);
  if (!fit?.order) {
    return null;
  }
  const readBalance = (transaction?: StatementTransaction): Amount | undefined =>
    transaction && parseAmountCell(getCell(transaction.row, fit.columnIndex), mapping.decimalMark)?.amount;
  const oldestFirst = fit.order === 'oldestFirst' ? transactions : [...transactions].reverse();
  const lastIndex = oldestFirst.findLastIndex((transaction) => readBalance(transaction) !== undefined);
  const balance = readBalance(oldestFirst[lastIndex]);
  const laterTotal = sumAmounts(oldestFirst.slice(lastIndex + 1), ({ amount, isSettled }) => (isSettled ? amount : 0));
  return balance === undefined ? null : fit.sign * balance + laterTotal;
}
