import type { SteppedTask } from '../../../foundation/async/stepped-task';
import { decodeText, type DecodedText } from './formats/decode-text';
import { parseCamt } from './formats/parse-camt';
import { DELIMITERS, parseCsv, parseCsvSample } from './formats/parse-csv';
import { parseOfx } from './formats/parse-ofx';
import { parseQif } from './formats/parse-qif';
import { parseXlsx, type Sheet } from './formats/parse-xlsx';
import { findTable, isNamedHeader, listDataRows } from './mapping/find-table';
import { selectBest } from './mapping/select-best';
import type { StatementTable } from './mapping/statement-table';
import { MAX_BYTE_COUNT, StatementError } from './statement-error';

const SIGNATURE_LENGTH = 4096;

const RECORD_FORMATS = [
  { format: 'ofx', signaturePattern: /^\s*OFXHEADER|(^|>)[ \t]*<OFX[\s>]/im, parseRecords: parseOfx },
  { format: 'camt', signaturePattern: /<(\w+:)?BkToCstmr/, parseRecords: parseCamt },
  { format: 'qif', signaturePattern: /^[ \t]*!(type:|account\s*$)/im, parseRecords: parseQif },
] as const;

/** Recognizes the format of `bytes` by content, and returns its rows. Throws a `StatementError` for any other file. */
export function* parseStatementFile(bytes: Uint8Array): SteppedTask<StatementTable> {
  if (bytes.length > MAX_BYTE_COUNT) {
    throw new StatementError('tooLarge');
  }
  const signature = String.fromCharCode(...bytes.subarray(0, 16));
  if (signature.includes('%PDF-')) {
    throw new StatementError('pdf');
  }
  if (signature.startsWith('\xd0\xcf\x11\xe0')) {
    throw new StatementError('legacyExcel');
  }
  const table = signature.startsWith('PK\x03\x04')
    ? yield* parseWorkbook(bytes)
    : yield* parseText(yield* decodeText(bytes));
  if (table.rows.length === 0) {
    throw new StatementError('noTransactions');
  }
  return table;
}

/** Reads the first sheet that has transactions. */
function* parseWorkbook(bytes: Uint8Array): SteppedTask<StatementTable> {
  const sheets = yield* parseXlsx(bytes);
  const dataSheets: Sheet[] = [];
  for (const sheet of sheets) {
    if ((yield* listDataRows(sheet.rows)).length > 0) {
      dataSheets.push(sheet);
    }
  }
  const [sheet = sheets[0], ...unreadSheets] = dataSheets;
  return { ...(yield* findTable('xlsx', sheet?.rows ?? [])), unreadSheetNames: unreadSheets.map(({ name }) => name) };
}

function* parseText({ text, encoding }: DecodedText): SteppedTask<StatementTable> {
  yield;
  const start = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (start === '') {
    throw new StatementError('empty');
  }
  const recordFormat = RECORD_FORMATS.find(({ signaturePattern }) => signaturePattern.test(start));
  if (recordFormat !== undefined) {
    const { rows, closingBalances } = yield* recordFormat.parseRecords(text);
    return { ...(yield* findTable(recordFormat.format, rows)), closingBalances };
  }
  const isMarkupOrBinary = /^(<[?!a-z]+[\s>][^,;\t]|\{|\[\s*[{[])|[\x01-\x08]/i.test(start);
  const delimiter = isMarkupOrBinary ? undefined : yield* findDelimiter(text);
  if (delimiter === undefined) {
    throw new StatementError('unknownFormat');
  }
  const { rows, lineCount } = yield* parseCsv(text, delimiter);
  return { ...(yield* findTable('csv', rows)), csv: { delimiter, lineCount, encoding } };
}

/** Returns the delimiter that gives the most rows a date and a number, or undefined when `text` is no table. */
function* findDelimiter(text: string): SteppedTask<string | undefined> {
  const results: { delimiter: string; rank: number[] }[] = [];
  for (const delimiter of DELIMITERS) {
    const rows = parseCsvSample(text, delimiter).filter(({ cells }) => cells.length > 1);
    const dataRows = yield* listDataRows(rows);
    if (rows.length > 1 || dataRows.length > 0 || rows.some(isNamedHeader)) {
      results.push({ delimiter, rank: [dataRows.length, rows.flatMap(({ cells }) => cells).length] });
    }
  }
  return selectBest(results, ({ rank }) => rank)[0]?.delimiter;
}
