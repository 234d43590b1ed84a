import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import type { Amount } from '../../../../foundation/money/amount';
import { findCurrencyCodes } from '../../../../foundation/money/find-currency-codes';
import { listHeaderKeywords, type HeaderKeyword } from '../cells/header-keywords';
import { guessAmountCell, isBlankCell, type CellAmount } from '../cells/parse-amount-cell';
import { isDateCell } from '../cells/parse-date-cell';
import { getCell, type TableRow } from '../formats/table-row';

export type StatementFormat = 'csv' | 'xlsx' | 'ofx' | 'qif' | 'camt';

/** The content of a statement file of any format, before its columns have a meaning. */
export interface StatementTable {
  format: StatementFormat;
  header: TableRow | null;
  /** The rows above the header. */
  titleRows: TableRow[];
  rows: TableRow[];
  /** The dated rows on which the detection runs. */
  sampleRows: TableRow[];
  columns: Column[];
  /** The balances that the format states, by account. */
  closingBalances?: Map<string, Amount>;
  csv?: { delimiter: string; lineCount: number; encoding: string | undefined };
  /** The other sheets of a workbook that have transactions. */
  unreadSheetNames?: string[];
}

/** What the header and the sample rows show about a column. */
export interface Column {
  index: number;
  /** Empty without a header. */
  name: string;
  keywords: Set<HeaderKeyword>;
  /** The currency that the header names, as in "Amount (EUR)". */
  currency: string | null;
  /** What at least half of the filled cells contain. */
  type: 'date' | 'number' | 'text' | 'empty';
  filledCells: string[];
  distinctCount: number;
  /** The guessed value of each cell that is a number. */
  amountsByCell: Map<string, CellAmount>;
}

/** Returns whether the file itself says what each field means, so that no column has to be detected. */
export function hasFixedColumns({ format }: Pick<StatementTable, 'format'>): boolean {
  return format !== 'csv' && format !== 'xlsx';
}

/** Returns whether dates and numbers are spelled as in the bank's country, and not as a standard prescribes. */
export function hasLocalFormats({ format }: StatementTable): boolean {
  return format !== 'ofx' && format !== 'camt';
}

export function* profileColumns(header: TableRow | null, rows: TableRow[]): SteppedTask<Column[]> {
  const columnCount = Math.max(header?.cells.length ?? 0, ...rows.map(({ cells }) => cells.length));
  const columns: Column[] = [];
  for (let index = 0; index < columnCount; index += 1) {
    const filledCells = rows.map((row) => getCell(row, index)).filter((cell) => !isBlankCell(cell));
    columns.push(profileColumn(index, header?.cells[index] ?? '', filledCells));
    yield;
  }
  return columns;
}

/** Returns the amounts of the sample cells of `column`, without zeros. */
export function listAmounts({ filledCells, amountsByCell }: Column): CellAmount[] {
  return filledCells.flatMap((cell) => amountsByCell.get(cell) ?? []).filter(({ amount }) => amount !== 0);
}

export function hasAnyKeyword(column: Column, ...keywords: HeaderKeyword[]): boolean {
  return keywords.some((keyword) => column.keywords.has(keyword));
}

function profileColumn(index: number, name: string, filledCells: string[]): Column {
  const keywords = listHeaderKeywords(name);
  const distinctCells = [...new Set(filledCells)];
  const dateCells = new Set(distinctCells.filter((cell) => isDateCell(cell, keywords.has('date'))));
  const amountsByCell = new Map<string, CellAmount>();
  for (const cell of distinctCells) {
    const amount = guessAmountCell(cell);
    if (amount !== null) {
      amountsByCell.set(cell, amount);
    }
  }

  function getType(): Column['type'] {
    const isCommon = (cells: { has(cell: string): boolean }): boolean =>
      2 * filledCells.filter((cell) => cells.has(cell)).length >= filledCells.length;
    if (filledCells.length === 0) {
      return 'empty';
    }
    if (isCommon(dateCells)) {
      return 'date';
    }
    return isCommon(amountsByCell) ? 'number' : 'text';
  }

  const distinctCount = distinctCells.length;
  return {
    index,
    name,
    keywords,
    currency: findCurrency(name),
    type: getType(),
    filledCells,
    distinctCount,
    amountsByCell,
  };
}

/** One or two letters, such as "R" and "Ft", count as a currency only in parentheses. */
function findCurrency(header: string): string | null {
  const words = header.match(/(?<=\()[^()]{1,4}(?=\))|(?<!\p{L})[a-z]{3}(?!\p{L})|\p{Sc}/giu) ?? [];
  return words.find((word) => findCurrencyCodes(word).length > 0) ?? null;
}
