import type { Amount } from '../../../../foundation/money/amount';
import { appendRow, type TableRow } from './table-row';

/** The columns into which the named fields of OFX, QIF and CAMT are converted, so that one reader serves every format. */
export const RECORD_COLUMNS = {
  date: 0,
  amount: 1,
  payee: 2,
  notes: 3,
  category: 4,
  account: 5,
  currency: 6,
  status: 7,
  importedId: 8,
  direction: 9,
};

type RecordField = keyof typeof RECORD_COLUMNS;
export type RecordFields = Partial<Record<RecordField, string>>;

const RECORD_FIELDS = Object.keys(RECORD_COLUMNS) as RecordField[];

export interface RecordTable {
  rows: TableRow[];
  /** By the value of the account column. */
  closingBalances: Map<string, Amount>;
}

export function appendRecord(rows: TableRow[], fields: RecordFields, rowNumber = rows.length + 1): void {
  appendRow(rows, { number: rowNumber, cells: RECORD_FIELDS.map((field) => fields[field] ?? '') });
}
