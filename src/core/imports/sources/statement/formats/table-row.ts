import { MAX_ROW_COUNT, StatementError } from '../statement-error';

/** A row of a CSV file or a sheet, or one transaction of another format. */
export interface TableRow {
  /** The line of a text file, the row of a sheet, or the position of an OFX or CAMT transaction. The first is 1. */
  number: number;
  cells: string[];
  /** The row has a stray quotation mark, which may have joined cells. */
  hasQuoteError?: boolean;
}

export const MAX_COLUMN_COUNT = 200;

/** Titles, headers and totals do not count towards `MAX_ROW_COUNT`. */
const MAX_OTHER_ROW_COUNT = 100;

/** Appends `row` to `rows`, unless all of its cells are empty. */
export function appendRow(rows: TableRow[], row: TableRow): void {
  if (rows.length >= MAX_ROW_COUNT + MAX_OTHER_ROW_COUNT) {
    throw new StatementError('tooManyRows');
  }
  if (row.cells.some(Boolean)) {
    rows.push(row);
  }
}

/** Returns '' for a cell that `row` lacks, and for an undefined `columnIndex`. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}
