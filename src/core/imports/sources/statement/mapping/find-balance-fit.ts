import type { Amount } from '../../../../foundation/money/amount';
import { getCell } from '../formats/table-row';
import { listMoneyIndexes, type ColumnLayout } from './column-mapping';
import { readSampleAmounts } from './create-amount-reader';
import { selectBest } from './select-best';
import { hasAnyKeyword, type Column, type StatementTable } from './statement-table';

/** How a column of running balances follows the amounts. */
export interface BalanceFit {
  columnIndex: number;
  /** Null when equal amounts fit both orders, with opposite signs. */
  order: 'oldestFirst' | 'newestFirst' | null;
  /** -1 when the balance falls by a positive amount: the amounts are reversed, or the balance is a debt. */
  sign: 1 | -1;
  /** The pairs of consecutive balances that differ by the amount, with `sign` and with the opposite sign. */
  matchCount: number;
  oppositeCount: number;
}

interface BalanceRow {
  amount: Amount;
  balance: Amount | undefined;
}

/** Returns the column in which most changes between sample rows equal the amounts of `layout`, or null. */
export function findBalanceFit(table: StatementTable, layout: ColumnLayout): BalanceFit | null {
  const moneyIndexes = listMoneyIndexes(layout.columns);
  const amounts = readSampleAmounts(table, layout);
  const hasVariedAmounts = new Set(amounts.flatMap((amount) => (amount ? Math.abs(amount) : []))).size > 1;
  const fits = table.columns
    .filter((column) => canBeBalance(column) && !moneyIndexes.includes(column.index))
    .flatMap((column) => {
      const rows = table.sampleRows.map((row, index) => ({
        amount: amounts[index] ?? 0,
        balance: column.amountsByCell.get(getCell(row, column.index))?.amount,
      }));
      const fit = fitColumn(column.index, rows);
      // Without a header, one pair can be chance, and equal amounts also fit a column of row numbers.
      const isCredible = column.keywords.has('balance') || (hasVariedAmounts && (fit?.matchCount ?? 0) > 1);
      return fit !== null && isCredible ? fit : [];
    });
  return selectBest(fits, (fit) => [fit.matchCount])[0] ?? null;
}

function canBeBalance(column: Column): boolean {
  const hasOtherName = hasAnyKeyword(column, 'amount', 'outflow', 'inflow', 'fee', 'identifier', 'measure');
  return column.type === 'number' && (column.keywords.has('balance') || !hasOtherName);
}

function fitColumn(columnIndex: number, rows: BalanceRow[]): BalanceFit | null {
  const orders = [
    { order: 'oldestFirst' as const, ...countPairs(rows) },
    { order: 'newestFirst' as const, ...countPairs([...rows].reverse()) },
  ];
  const [best, equalBest] = selectBest(orders, ({ risingCount, fallingCount }) => [risingCount + fallingCount]);
  if (best === undefined || 2 * (best.risingCount + best.fallingCount) <= best.pairCount) {
    return null;
  }
  return {
    columnIndex,
    order: equalBest === undefined ? best.order : null,
    sign: best.risingCount >= best.fallingCount ? 1 : -1,
    matchCount: Math.max(best.risingCount, best.fallingCount),
    oppositeCount: Math.min(best.risingCount, best.fallingCount),
  };
}

/** Counts the balances that rise or fall by the amounts since the previous balance. Some files have one for each day. */
function countPairs(rows: BalanceRow[]): { pairCount: number; risingCount: number; fallingCount: number } {
  const counts = { pairCount: 0, risingCount: 0, fallingCount: 0 };
  let previousBalance: Amount | undefined;
  let total = 0;
  for (const { amount, balance } of rows) {
    total += amount;
    if (balance === undefined) {
      continue;
    }
    if (previousBalance !== undefined && (total !== 0 || balance !== previousBalance)) {
      counts.pairCount += 1;
      counts.risingCount += Number(balance - previousBalance === total);
      counts.fallingCount += Number(previousBalance - balance === total);
    }
    previousBalance = balance;
    total = 0;
  }
  return counts;
}
