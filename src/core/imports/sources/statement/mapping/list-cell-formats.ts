import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { addCalendarDays, type CalendarDate } from '../../../../foundation/dates/calendar-date';
import { findCurrencyCodes } from '../../../../foundation/money/find-currency-codes';
import { THREE_DECIMAL_CURRENCY_CODES } from '../../../../foundation/money/parse-number-text';
import { DECIMAL_MARKS, parseAmountCell, type DecimalMark } from '../cells/parse-amount-cell';
import { DATE_ORDERS, parseDateCell, type DateOrder } from '../cells/parse-date-cell';
import { getCell, type TableRow } from '../formats/table-row';
import { listMoneyIndexes, type ColumnIndexes } from './column-mapping';
import { selectBest } from './select-best';
import type { StatementTable } from './statement-table';

const STEP_ROW_COUNT = 100;

/** A statement can list scheduled payments, but not this far ahead. */
const MAX_FUTURE_DAY_COUNT = 366;

/** Returns the orders in which every date of column `dateIndex` is plausible. */
export function* listDateOrders(
  table: StatementTable,
  dateIndex: number | undefined,
  today: CalendarDate,
): SteppedTask<DateOrder[]> {
  const maxDate = addCalendarDays(today, MAX_FUTURE_DAY_COUNT);
  const isValidDate = (cell: string, order: DateOrder): boolean => {
    const date = parseDateCell(cell, order);
    return date !== null && date <= maxDate;
  };
  const sampleCells = table.sampleRows.map((row) => getCell(row, dateIndex));
  const countYears = (order: DateOrder): number =>
    new Set(sampleCells.map((cell) => parseDateCell(cell, order)?.slice(0, 4))).size;

  let orders = yield* narrowOptions(DATE_ORDERS, table.rows, [dateIndex], isValidDate);
  // Reading the day as a two-digit year would spread one month over decades.
  orders = selectBest(orders, (order) => [-countYears(order)]);
  // No country writes the month first with dots.
  if (orders.includes('dayFirst') && sampleCells.some((cell) => /^\d+\. ?\d+\./.test(cell))) {
    orders = orders.filter((order) => order !== 'monthFirst');
  }
  // Another date column can tell the day from the month, but it may place the year differently.
  const otherIndexes = table.columns.flatMap(({ type, index }) =>
    type === 'date' && index !== dateIndex ? index : [],
  );
  return orders.includes('yearFirst')
    ? orders
    : yield* narrowOptions(orders, table.sampleRows, otherIndexes, isValidDate);
}

/** Returns the decimal marks with which every amount in `columns` is readable. */
export function* listDecimalMarks(table: StatementTable, columns: ColumnIndexes): SteppedTask<DecimalMark[]> {
  if (canBeInHundredths(table, columns)) {
    return ['.', 'implied'];
  }
  const isReadable = (cell: string, mark: DecimalMark): boolean => parseAmountCell(cell, mark) !== null;
  const moneyIndexes = listMoneyIndexes(columns);
  const balanceIndexes = table.columns.flatMap(({ keywords, index }) => (keywords.has('balance') ? index : []));
  let marks = yield* narrowOptions(DECIMAL_MARKS, table.rows, moneyIndexes, isReadable);
  marks = yield* narrowOptions(marks, table.sampleRows, balanceIndexes, isReadable);
  if (marks.length === 1 || table.format === 'ofx' || canHaveThreeDecimals(table, columns)) {
    return marks;
  }
  // Each separator is followed by three digits, so it groups thousands.
  return yield* narrowOptions(marks, table.rows, moneyIndexes, (cell, mark) => !cell.includes(mark));
}

/** Returns whether all amounts are integers, under a header that names cents or has the snake_case fields of an API. */
export function canBeInHundredths(table: StatementTable, columns: ColumnIndexes): boolean {
  return (
    table.columns.some(({ name }) => /^[a-z]+(_[a-z]+)+$|\b([Cc]ents|[Pp]ence)\b/.test(name)) &&
    listMoneyIndexes(columns).every((index) =>
      table.columns[index]?.filledCells.every((cell) => /^[-+]?\d+$/.test(cell)),
    )
  );
}

/** A file with three decimals writes them in every amount, and only for a few currencies. */
function canHaveThreeDecimals(table: StatementTable, columns: ColumnIndexes): boolean {
  const moneyColumns = listMoneyIndexes(columns).flatMap((index) => table.columns[index] ?? []);
  const hasInteger = moneyColumns.some(({ filledCells }) =>
    filledCells.some((cell) => /[1-9]/.test(cell) && !/[.,]/.test(cell)),
  );
  const codes = [
    ...table.sampleRows.map((row) => getCell(row, columns.currency)),
    ...moneyColumns.flatMap(({ currency, amountsByCell }) => [
      currency,
      ...[...amountsByCell.values()].map((cell) => cell.currency),
    ]),
  ].flatMap((currency) => findCurrencyCodes(currency ?? ''));
  return codes.length === 0 ? !hasInteger : codes.some((code) => THREE_DECIMAL_CURRENCY_CODES.includes(code));
}

/**
 * Removes each of `options` that a cell in `columnIndexes` does not fit. A cell that fits none is no evidence: it is a
 * label, or an error that the reader reports.
 */
function* narrowOptions<Option>(
  options: readonly Option[],
  rows: TableRow[],
  columnIndexes: (number | undefined)[],
  isFit: (cell: string, option: Option) => boolean,
): SteppedTask<Option[]> {
  let remainingOptions = [...options];
  for (const [rowIndex, row] of rows.entries()) {
    if (remainingOptions.length === 1) {
      break;
    }
    for (const columnIndex of columnIndexes) {
      const fittingOptions = remainingOptions.filter((option) => isFit(getCell(row, columnIndex), option));
      remainingOptions = fittingOptions.length > 0 ? fittingOptions : remainingOptions;
    }
    if ((rowIndex + 1) % STEP_ROW_COUNT === 0) {
      yield;
    }
  }
  return remainingOptions;
}
