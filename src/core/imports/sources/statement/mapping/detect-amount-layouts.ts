import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { isBlankCell } from '../cells/parse-amount-cell';
import { findCellDirection } from '../cells/value-keywords';
import { getCell, type TableRow } from '../formats/table-row';
import { StatementError } from '../statement-error';
import type { ColumnLayout } from './column-mapping';
import { readSampleAmounts } from './create-amount-reader';
import { findBalanceFit, type BalanceFit } from './find-balance-fit';
import {
  findDirectionColumn,
  findMarkColumn,
  listGuessedDirections,
  listPairSigns,
  listSingleColumnSigns,
} from './list-possible-signs';
import { selectBest } from './select-best';
import { hasAnyKeyword, listAmounts, type Column, type StatementTable } from './statement-table';

/** Bounds the number of pairs in a wide table. */
const MAX_MONEY_COLUMN_COUNT = 12;

/** Columns that may hold the amount, whichever way its sign goes. */
interface Candidate {
  layout: ColumnLayout;
  moneyColumns: [Column] | [outflow: Column, inflow: Column];
  /** Only a running balance can show that the layout is right. */
  needsBalance?: boolean;
}

type TestedCandidate = Candidate & { fit: BalanceFit | null };

/** Returns each way to read the amounts of `table` that its content leaves open. */
export function* detectAmountLayouts(table: StatementTable): SteppedTask<ColumnLayout[]> {
  const columns = listMoneyColumns(table);
  const directionColumn = findDirectionColumn(table);
  const candidates: TestedCandidate[] = [];
  for (const column of columns) {
    const pairs = columns.flatMap((other) => (other.index > column.index ? listPairs(table, column, other) : []));
    for (const candidate of [...listSingles(table, column, directionColumn), ...pairs].flatMap((each) =>
      addFees(table, each),
    )) {
      yield;
      const fit = findBalanceFit(table, candidate.layout);
      if (!candidate.needsBalance || fit?.oppositeCount === 0) {
        candidates.push({ ...candidate, fit });
      }
    }
  }
  if (candidates.length === 0) {
    throw new StatementError('noAmountColumn');
  }
  const layouts: ColumnLayout[] = [];
  for (const candidate of selectBest(candidates, (each) => rankCandidate(table, each))) {
    yield;
    layouts.push(...listSigns(table, candidate, directionColumn));
  }
  return layouts;
}

function listMoneyColumns({ columns }: StatementTable): Column[] {
  const unnamedColumns = columns.filter(
    (column) =>
      column.type === 'number' &&
      !isNamedAsMoney(column) &&
      !isZeroPadded(column) &&
      !hasAnyKeyword(column, 'balance', 'identifier', 'measure', 'fee', 'date', 'attribute'),
  );
  return [...columns.filter(isNamedAsMoney), ...unnamedColumns].slice(0, MAX_MONEY_COLUMN_COUNT);
}

function isZeroPadded({ filledCells }: Column): boolean {
  return filledCells.every((cell) => /^0\d+$/.test(cell));
}

/** Such a column counts also when it holds text, so that an unreadable amount is not replaced with another number. */
function isNamedAsMoney(column: Column): boolean {
  const isQualified = hasAnyKeyword(column, 'identifier', 'attribute', 'measure');
  const hasName =
    column.keywords.has('amount') ||
    (!isQualified && (hasAnyKeyword(column, 'outflow', 'inflow') || column.currency !== null));
  return hasName && column.type !== 'date' && !column.keywords.has('balance');
}

function listSingles(table: StatementTable, column: Column, directionColumn: Column | undefined): Candidate[] {
  const createCandidate = (direction?: number, outflowText?: string): Candidate => ({
    layout: { columns: { amount: column.index, direction }, sign: 'asWritten', outflowText },
    moneyColumns: [column],
    needsBalance: outflowText !== undefined,
  });
  if (column.type === 'empty' || column === directionColumn) {
    return [];
  }
  const markColumn = findMarkColumn(table);
  if (markColumn !== undefined && !hasNegativeAmount(column)) {
    return [{ ...createCandidate(markColumn.index, markColumn.outflowText), needsBalance: false }];
  }
  if (directionColumn !== undefined && isSignMissing(table, column, directionColumn)) {
    return [createCandidate(directionColumn.index)];
  }
  // In an unknown language, any column with two values can be the direction.
  const twoValueColumns = table.columns.filter(({ type, distinctCount }) => type === 'text' && distinctCount === 2);
  const guesses = hasNegativeAmount(column) ? [] : twoValueColumns;
  return [createCandidate(), ...guesses.map(({ index, filledCells }) => createCandidate(index, filledCells[0]))];
}

/** Returns whether `column` has no negative amount, or both its outflows and its inflows are mostly positive. */
function isSignMissing({ sampleRows }: StatementTable, column: Column, directionColumn: Column): boolean {
  const isMostlyPositive = (direction: string): boolean => {
    const rows = sampleRows.filter((row) => findCellDirection(getCell(row, directionColumn.index)) === direction);
    return 2 * rows.filter((row) => (findAmount(row, column) ?? 0) > 0).length > rows.length;
  };
  return !hasNegativeAmount(column) || (isMostlyPositive('outflow') && isMostlyPositive('inflow'));
}

/** Returns `left` and `right` as outflow and inflow if their headers say so, or if no row has an amount in both. */
function listPairs({ sampleRows }: StatementTable, left: Column, right: Column): Candidate[] {
  const [outflow, inflow] =
    findSide(left) === 'inflow' || findSide(right) === 'outflow' ? [right, left] : [left, right];
  const isNamedPair = findSide(outflow) === 'outflow' && findSide(inflow) === 'inflow';
  const isExclusivePair = (): boolean =>
    findSide(outflow) !== 'inflow' &&
    findSide(inflow) !== 'outflow' &&
    [left, right].every((column) => column.type === 'number' && listAmounts(column).length > 0) &&
    !sampleRows.some((row) => findAmount(row, left) && findAmount(row, right));
  const layout: ColumnLayout = { columns: { outflow: outflow.index, inflow: inflow.index }, sign: 'asWritten' };
  const hasOneCurrency = left.currency === null || right.currency === null || left.currency === right.currency;
  return hasOneCurrency && (isNamedPair || isExclusivePair()) ? [{ layout, moneyColumns: [outflow, inflow] }] : [];
}

/** Returns `candidate` without and with each column of fees, because the amount may or may not include them. */
function addFees(table: StatementTable, candidate: Candidate): Candidate[] {
  const { layout, moneyColumns } = candidate;
  const feeColumns = table.columns.filter(
    (column) => column.keywords.has('fee') && !moneyColumns.includes(column) && listAmounts(column).length > 0,
  );
  return [
    candidate,
    ...feeColumns.map((feeColumn) => ({
      layout: { ...layout, columns: { ...layout.columns, fee: feeColumn.index } },
      moneyColumns,
      needsBalance:
        candidate.needsBalance || moneyColumns[0].keywords.has('settled') || hasRowForEachFee(table, layout, feeColumn),
    })),
  ];
}

/** Returns whether each fee in `feeColumn` is also the amount of an adjacent row, which then already charges it. */
function hasRowForEachFee(table: StatementTable, layout: ColumnLayout, feeColumn: Column): boolean {
  const amounts = readSampleAmounts(table, layout);
  return table.sampleRows.every((row, index) => {
    const fee = Math.abs(findAmount(row, feeColumn) ?? 0);
    return fee === 0 || amounts[index - 1] === -fee || amounts[index + 1] === -fee;
  });
}

function rankCandidate({ sampleRows }: StatementTable, candidate: TestedCandidate): (number | boolean)[] {
  const { layout, moneyColumns, fit, needsBalance = false } = candidate;
  const [firstColumn, secondColumn = firstColumn] = moneyColumns;
  const isNamed = moneyColumns.some(isNamedAsMoney);
  const isSecondary = moneyColumns.some((column) => hasAnyKeyword(column, 'foreign', 'measure', 'fee'));
  // Cheque, card and row numbers are bare integers.
  const isFormattedAsMoney = moneyColumns.every(({ amountsByCell }) =>
    [...amountsByCell.keys()].some((cell) => /[^\d']/.test(cell)),
  );
  const filledRowCount = sampleRows.filter((row) =>
    moneyColumns.some((column) => column.type === 'number' && hasAmount(row, column)),
  ).length;
  const hasDirection = moneyColumns.length === 2 || layout.columns.direction !== undefined;
  return [
    fit?.matchCount ?? 0,
    !needsBalance,
    !isSecondary,
    isNamed,
    isNamed || isFormattedAsMoney,
    filledRowCount,
    hasDirection,
    moneyColumns.every(({ type }) => type !== 'text'),
    moneyColumns.every((column) => column.keywords.has('settled') || column.currency !== null),
    !hasDirection && hasNegativeAmount(firstColumn) && listAmounts(firstColumn).some(({ amount }) => amount > 0),
    -Math.abs(firstColumn.index - secondColumn.index),
  ];
}

function listSigns(
  table: StatementTable,
  candidate: TestedCandidate,
  directionColumn: Column | undefined,
): ColumnLayout[] {
  const { layout, moneyColumns, fit } = candidate;
  if (moneyColumns.length === 2) {
    if (fit === null) {
      assertMostlyExclusive(table, moneyColumns);
    }
    return moneyColumns.some(findSide) ? [layout] : listPairSigns(layout, moneyColumns, fit);
  }
  if (layout.columns.direction !== undefined) {
    return candidate.needsBalance && layout.outflowText !== undefined
      ? [layout, { ...layout, sign: 'reversed' }]
      : [layout];
  }
  const isUnsigned = !listAmounts(moneyColumns[0]).some(({ isSigned }) => isSigned);
  if (isUnsigned && fit !== null && fit.oppositeCount > 0) {
    throw new StatementError('noDirectionColumn');
  }
  const layouts = listSingleColumnSigns(table, layout, { column: moneyColumns[0], directionColumn, fit });
  return isUnsigned && fit === null ? [...layouts, ...listGuessedDirections(table, layout)] : layouts;
}

/** Throws when most sample rows have an amount in both `moneyColumns`, as when a decimal comma has split the amount. */
function assertMostlyExclusive({ sampleRows }: StatementTable, moneyColumns: Column[]): void {
  const rows = sampleRows.filter((row) => moneyColumns.every((column) => findAmount(row, column)));
  if (2 * rows.length > sampleRows.length) {
    throw new StatementError('outflowAndInflow', { rowNumber: rows[0]?.number });
  }
}

function findSide({ keywords }: Column): 'outflow' | 'inflow' | null {
  if (keywords.has('outflow') === keywords.has('inflow')) {
    return null;
  }
  return keywords.has('outflow') ? 'outflow' : 'inflow';
}

function findAmount(row: TableRow, column: Column): number | undefined {
  return column.amountsByCell.get(getCell(row, column.index))?.amount;
}

/** An unreadable cell counts as an amount, and a zero does not. */
function hasAmount(row: TableRow, column: Column): boolean {
  return !isBlankCell(getCell(row, column.index)) && findAmount(row, column) !== 0;
}

function hasNegativeAmount(column: Column): boolean {
  return listAmounts(column).some(({ amount }) => amount < 0);
}
