import { parse } from 'papaparse';
import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { StatementError } from '../statement-error';
import { appendRow, MAX_COLUMN_COUNT, type TableRow } from './table-row';

/** The values of Actual's `csv-delimiter` preference. */
export const DELIMITERS = [',', ';', '\t', '|', '~'];

const STEP_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 60;

interface ParsedRow {
  cells: string[];
  /** The row as it is in the file, with its line end. */
  text: string;
  hasQuoteError: boolean;
}

/** Splits `text` into rows. `lineCount` includes the empty line after a final line end, as Actual counts it. */
export function* parseCsv(text: string, delimiter: string): SteppedTask<{ rows: TableRow[]; lineCount: number }> {
  const rows: TableRow[] = [];
  let lineNumber = 1;
  let incompleteRow = '';
  let startIndex = 0;
  while (startIndex < text.length) {
    // A step must not end between the two characters of CRLF.
    const endIndex = startIndex + STEP_LENGTH + Number(text[startIndex + STEP_LENGTH] === '\n');
    const parsedRows = parseRows(incompleteRow + text.slice(startIndex, endIndex), delimiter);
    incompleteRow = endIndex < text.length ? (parsedRows.pop()?.text ?? '') : '';
    for (const row of parsedRows) {
      // The parser puts the following rows into the cell whose quote is not closed.
      if (row.hasQuoteError && row.text.trimEnd().includes('\n')) {
        throw new StatementError('unclosedQuote', { rowNumber: lineNumber });
      }
      appendRow(rows, { number: lineNumber, cells: row.cells, hasQuoteError: row.hasQuoteError });
      lineNumber += row.text.split('\n').length - 1;
    }
    if (incompleteRow.length > STEP_LENGTH) {
      throw new StatementError(incompleteRow.includes('\n') ? 'unclosedQuote' : 'unknownFormat', {
        rowNumber: lineNumber,
      });
    }
    startIndex = endIndex;
    yield;
  }
  return { rows, lineCount: lineNumber };
}

/** Returns the cells of the first rows of `text`, for comparing delimiters. */
export function parseCsvSample(text: string, delimiter: string): Pick<TableRow, 'cells'>[] {
  return parseRows(text.slice(0, STEP_LENGTH), delimiter, SAMPLE_ROW_COUNT);
}

/** A `maxRowCount` of 0 means all rows. */
function parseRows(rawText: string, delimiter: string, maxRowCount = 0): ParsedRow[] {
  const text = normalizeCsv(rawText, delimiter);
  const rows: ParsedRow[] = [];
  let startIndex = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    step({ data, errors, meta }) {
      const cells = data.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
      rows.push({ cells, text: text.slice(startIndex, meta.cursor), hasQuoteError: errors.length > 0 });
      startIndex = meta.cursor;
    },
  });
  return rows;
}

/**
 * Returns `text` with one kind of line end, no spaces before an opening quote, and escaped inner quotes in a cell such as
 * "Cafe "Rose"", which the parser would join with the next cell.
 */
function normalizeCsv(text: string, delimiter: string): string {
  const unescapedQuotesPattern = new RegExp(
    `((?:^|[${delimiter}])"[^"\\n]*[^"\\n${delimiter}])("[^"\\n${delimiter}]+")(?=[^"\\n]*"(?:[${delimiter}]|$))`,
    'gm',
  );
  return text
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`)
    .replace(unescapedQuotesPattern, '$1"$2"');
}

/** Trims `cell`, and unwraps ="…", with which an export keeps a spreadsheet from converting a value. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1).trim() : text;
}
