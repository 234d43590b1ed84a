import { forEachInSteps, type SteppedTask } from '../../../../foundation/async/stepped-task';
import { hasHeaderKeyword } from '../cells/header-keywords';
import { guessAmountCell } from '../cells/parse-amount-cell';
import { hasDateShape, isDateCell } from '../cells/parse-date-cell';
import { getCell, type TableRow } from '../formats/table-row';
import { findMostCommon, selectBest } from './select-best';
import { hasFixedColumns, profileColumns, type StatementFormat, type StatementTable } from './statement-table';

const HEAD_ROW_COUNT = 100;
const MAX_SAMPLE_ROW_COUNT = 130;
const SHAPE_STEP_ROW_COUNT = 2000;
const STEP_ROW_COUNT = 20;

type Cells = Pick<TableRow, 'cells'>;

/** Separates the title rows and the header from `allRows`, and describes the columns under the header. */
export function* findTable(format: StatementFormat, allRows: TableRow[]): SteppedTask<StatementTable> {
  const header = hasFixedColumns({ format }) ? null : yield* findHeader(allRows.slice(0, HEAD_ROW_COUNT));
  const headerIndex = header === null ? -1 : allRows.indexOf(header);
  const rows = allRows.slice(headerIndex + 1);
  const isDateHeader = header?.cells.map((cell) => hasHeaderKeyword(cell, 'date'));
  const sampleRows: TableRow[] = [];
  yield* forEachInSteps(yield* selectVariedRows(rows), STEP_ROW_COUNT, (row) => {
    if (countFilledCells(row) > 1 && row.cells.some((cell, index) => isDateCell(cell, isDateHeader?.[index]))) {
      sampleRows.push(row);
    }
  });
  const columns = yield* profileColumns(header, sampleRows);
  return { format, header, titleRows: allRows.slice(0, Math.max(0, headerIndex)), rows, sampleRows, columns };
}

/** Returns those of the first `rows` that have a date and a number. */
export function* listDataRows<Row extends Cells>(rows: Row[]): SteppedTask<Row[]> {
  const dataRows: Row[] = [];
  const splitRows = rows.slice(0, HEAD_ROW_COUNT).filter(({ cells }) => cells.length > 1);
  yield* forEachInSteps(splitRows, STEP_ROW_COUNT, (row) => {
    const dateIndex = row.cells.findIndex((cell) => isDateCell(cell));
    if (dateIndex !== -1 && row.cells.some((cell, index) => index !== dateIndex && guessAmountCell(cell) !== null)) {
      dataRows.push(row);
    }
  });
  return dataRows;
}

/** Returns whether `row` has no values, and names a date column and another column of amounts. */
export function isNamedHeader(row: Cells): boolean {
  const dateIndex = hasOnlyText(row) ? row.cells.findIndex((cell) => hasHeaderKeyword(cell, 'date')) : -1;
  return (
    dateIndex !== -1 &&
    row.cells.some((cell, index) => index !== dateIndex && hasHeaderKeyword(cell, 'amount', 'outflow', 'inflow'))
  );
}

/** Returns the number of cells that most of `rows` have. */
export function getUsualWidth(rows: TableRow[]): number {
  return findMostCommon(rows.map(({ cells }) => cells.length).sort((first, second) => first - second)) ?? 0;
}

export function haveEqualCells(first: TableRow, second: TableRow): boolean {
  return first.cells.every((cell, index) => cell.toLowerCase() === getCell(second, index).toLowerCase());
}

/** Returns the first `rows`, and later ones that fill other cells, such as the only deposit of a long file. */
function* selectVariedRows(rows: TableRow[]): SteppedTask<TableRow[]> {
  const selectedRows: TableRow[] = [];
  const shapes = new Set<string>();
  yield* forEachInSteps(rows, SHAPE_STEP_ROW_COUNT, (row) => {
    const shape = row.cells.map(Boolean).join();
    if (selectedRows.length < (shapes.has(shape) ? HEAD_ROW_COUNT : MAX_SAMPLE_ROW_COUNT)) {
      selectedRows.push(row);
      shapes.add(shape);
    }
  });
  return selectedRows;
}

function* findHeader(rows: TableRow[]): SteppedTask<TableRow | null> {
  const dataRows = yield* listDataRows(rows);
  const namedHeaders: TableRow[] = [];
  yield* forEachInSteps(rows, STEP_ROW_COUNT, (row) => {
    if (!dataRows.includes(row) && isNamedHeader(row)) {
      namedHeaders.push(row);
    }
  });
  // A summary with its own header can precede the transactions, and their header can be repeated.
  const headersOfDataRows = dataRows.flatMap((row) => namedHeaders.findLast(({ number }) => number < row.number) ?? []);
  const countDataRows = (header: TableRow): number =>
    headersOfDataRows.filter((other) => haveEqualCells(header, other)).length;
  const mainHeader = selectBest(namedHeaders, (header) => [countDataRows(header)]).at(-1);
  return (
    namedHeaders.find((header) => mainHeader && haveEqualCells(header, mainHeader)) ?? findUnnamedHeader(rows, dataRows)
  );
}

/** Returns the fullest row of text above the data, if it has a name for at least half of the columns. */
function findUnnamedHeader(rows: TableRow[], dataRows: TableRow[]): TableRow | null {
  const width = getUsualWidth(dataRows);
  const firstDataRow = dataRows.find(({ cells }) => cells.length >= width);
  const candidates = rows
    .slice(0, firstDataRow === undefined ? 1 : rows.indexOf(firstDataRow))
    .filter((row) => countFilledCells(row) >= Math.max(2, width / 2) && hasOnlyText(row));
  return selectBest(candidates, (row) => [countFilledCells(row)]).at(-1) ?? null;
}

function hasOnlyText({ cells }: Cells): boolean {
  return !cells.some((cell) => /\d/.test(cell) && (guessAmountCell(cell) !== null || hasDateShape(cell)));
}

function countFilledCells({ cells }: Cells): number {
  return cells.filter(Boolean).length;
}
