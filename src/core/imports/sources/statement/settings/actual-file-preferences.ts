import { type } from 'arktype';
import { getPreference, setPreference } from '../../../../domain/preferences/preferences';
import { parseJson } from '../../../../foundation/text/parse-json';
import type { Change } from '../../../../storage/changes/change';
import type { Database } from '../../../../storage/database/database';
import { DATE_ORDERS, isDateCell, type DateOrder } from '../cells/parse-date-cell';
import { findCellDirection } from '../cells/value-keywords';
import { getCell } from '../formats/table-row';
import type { ColumnLayout, ColumnMapping } from '../mapping/column-mapping';
import type { StatementTable } from '../mapping/statement-table';

/** The value of `csv-mappings`. Each is a header or, in a file without one, an index. */
const columnNamesSchema = type({ '[string]': 'string | null' });

const DATE_FORMATS: Record<DateOrder, string> = { dayFirst: 'dd mm yy', monthFirst: 'mm dd yy', yearFirst: 'yy mm dd' };

/** The values of `csv-encoding`, by chardet's name. */
const ENCODINGS: Record<string, string> = {
  'UTF-8': 'auto',
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
  'ISO-8859-2': 'iso-8859-2',
  'windows-1250': 'windows-1250',
};

/** Returns how Actual refers to column `columnIndex`. */
export function getColumnName({ header }: StatementTable, columnIndex: number | undefined): string | null {
  if (columnIndex === undefined) {
    return null;
  }
  return header === null ? String(columnIndex) : getCell(header, columnIndex);
}

/** Returns the index of the column that Actual calls `name`, or -1. Of equal headers, Actual reads the last. */
export function findColumnIndex(table: StatementTable, name: string, hasHeader = table.header !== null): number {
  return table.columns.findLastIndex((column) => (hasHeader ? column.name : String(column.index)) === name);
}

export function findColumnNamesJson(database: Database, accountId: string): string | null {
  return getPreference(database, `csv-mappings-${accountId}`);
}

/** Returns the layout that any client has stored for the account's CSV and XLSX files, if `table` has its columns. */
export function findActualLayout(database: Database, accountId: string, table: StatementTable): ColumnLayout | null {
  const getOption = (name: string): string | null => getPreference(database, `csv-${name}-${accountId}`);
  const names = parseJson(findColumnNamesJson(database, accountId), columnNamesSchema);
  const hasHeader = getOption('has-header') !== 'false';
  const isHeaderSkipped = Number(getOption('skip-start-lines')) >= (table.header?.number ?? 0);
  if (!names?.date || !(hasHeader || isHeaderSkipped)) {
    return null;
  }
  const findIndex = (name?: string | null): number | undefined =>
    name ? findColumnIndex(table, name, hasHeader) : undefined;
  const hasDirection = getOption('in-out-mode') === 'true';
  const hasTwoColumns = !hasDirection && Boolean(names.outflow || names.inflow);
  const columns = {
    date: findIndex(names.date),
    payee: findIndex(names.payee),
    notes: findIndex(names.notes),
    category: findIndex(names.category),
    ...(hasTwoColumns
      ? { outflow: findIndex(names.outflow), inflow: findIndex(names.inflow) }
      : { amount: findIndex(names.amount), direction: hasDirection ? findIndex(names.inOut) : undefined }),
  };
  const sign = isSignReversed(database, accountId, 'csv') ? 'reversed' : 'asWritten';
  const outflowText = hasDirection ? (getOption('out-value') ?? '') : undefined;
  return Object.values(columns).includes(-1) ? null : { columns, sign, outflowText };
}

export function isSignReversed(database: Database, accountId: string, format: 'csv' | 'qif'): boolean {
  return getPreference(database, `flip-amount-${accountId}-${format}`) === 'true';
}

export function shouldSwapPayeeAndNotes(database: Database, accountId: string, { format }: StatementTable): boolean {
  return getPreference(database, `${format}-swap-payee-memo-${accountId}`) === 'true';
}

export function findDateOrder(
  database: Database,
  accountId: string,
  { format }: StatementTable,
): DateOrder | undefined {
  const dateFormat = getPreference(database, `parse-date-${accountId}-${format}`)?.replace('yyyy', 'yy');
  return DATE_ORDERS.find((order) => DATE_FORMATS[order] === dateFormat);
}

export function saveDateOrder(change: Change, accountId: string, table: StatementTable, mapping: ColumnMapping): void {
  const hasFullYear = table.sampleRows.some((row) =>
    /(?<!\d)(\d{4}|\d{8,})(?!\d)/.test(getCell(row, mapping.columns.date)),
  );
  const dateFormat = DATE_FORMATS[mapping.dateOrder];
  setPreference(
    change,
    `parse-date-${accountId}-${table.format}`,
    hasFullYear ? dateFormat.replace('yy', 'yyyy') : dateFormat,
  );
}

export function saveSign(change: Change, accountId: string, format: 'csv' | 'qif', { sign }: ColumnLayout): void {
  setPreference(change, `flip-amount-${accountId}-${format}`, String(sign === 'reversed'));
}

/** Stores every CSV option of the account, because Actual applies them without checking that they fit together. */
export function saveActualLayout(change: Change, accountId: string, table: StatementTable, layout: ColumnLayout): void {
  const { date, payee, notes, category, amount, outflow, inflow, direction: inOut } = layout.columns;
  const columnNames = Object.entries({ date, payee, notes, category, amount, outflow, inflow, inOut }).map(
    ([role, columnIndex]) => [role, getColumnName(table, columnIndex)],
  );
  const outflowWord = table.sampleRows
    .map((row) => getCell(row, inOut))
    .find((cell) => findCellDirection(cell) === 'outflow');
  const firstRow = table.header ?? table.sampleRows[0];
  const options = {
    mappings: JSON.stringify(Object.fromEntries(columnNames)),
    delimiter: table.csv?.delimiter,
    encoding: ENCODINGS[table.csv?.encoding ?? ''],
    'has-header': table.header !== null,
    'skip-start-lines': (firstRow?.number ?? 1) - 1,
    'skip-end-lines': countFooterLines(table, date),
    'in-out-mode': inOut !== undefined,
    'out-value': layout.outflowText ?? outflowWord ?? '',
  };
  for (const [name, value] of Object.entries(options)) {
    if (value !== undefined) {
      setPreference(change, `csv-${name}-${accountId}`, String(value));
    }
  }
  saveSign(change, accountId, 'csv', layout);
}

function countFooterLines({ rows, csv }: StatementTable, dateIndex: number | undefined): number {
  const lastRow = rows.at(-1);
  const lastDatedRow = rows.findLast((row) => isDateCell(getCell(row, dateIndex), true));
  return lastRow && lastDatedRow && lastRow !== lastDatedRow
    ? (csv?.lineCount ?? lastRow.number) - lastDatedRow.number
    : 0;
}
