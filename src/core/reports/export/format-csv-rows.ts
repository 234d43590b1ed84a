import { unparse } from 'papaparse';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';

export type CsvRow = (string | number | null)[];

/** The first characters that make a spreadsheet evaluate a cell. */
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

/** Returns `rows` as CSV lines that each end with LF. Text that starts like a formula gets a leading apostrophe. */
export function formatCsvRows(rows: CsvRow[]): string {
  const text = unparse(rows, { newline: '\n', escapeFormulae: FORMULA_START_PATTERN });
  // Unlike a concatenation, `join` flattens the string. Flattening all chunks of an export at its end is one long pause.
  return rows.length === 0 ? '' : [text, '\n'].join('');
}

/** Returns `amount` in major units. It is a number, so that its minus sign is not escaped as a formula. */
export function toCsvAmount(amount: Amount): number {
  return amount / AMOUNT_SCALE;
}
