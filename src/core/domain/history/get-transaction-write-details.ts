import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import { fromStoredDate } from '../../foundation/dates/calendar-date';
import type { FieldChange, HistoryDetails, HistoryValue, FieldLabel } from './history-details';
import { readStoredRow, type StoredRow, readStoredName } from './read-stored-row';

const MAX_LISTED_PAYEE_COUNT = 3;
const SUMMARY_COLUMNS = ['description', 'amount', 'category', 'acct', 'date'];

/** The columns of `transactions` that History shows, in display order. */
const LABELS_BY_COLUMN: Record<string, FieldLabel> = {
  amount: { type: 'amount' },
  description: { type: 'payee' },
  category: { type: 'category' },
  acct: { type: 'account' },
  date: { type: 'date' },
  notes: { type: 'notes' },
  cleared: { type: 'cleared' },
  reconciled: { type: 'reconciled' },
};

interface TransactionWrite extends RowChange {
  /** The stored row, overlaid with the values that the change wrote. */
  row: StoredRow;
}

/** Returns the details of the transactions in `rowChanges`: the fields of a single one, or the payees of several. */
export function getTransactionWriteDetails(
  database: Database,
  rowChanges: readonly RowChange[],
): HistoryDetails & { subject: HistoryValue[] } {
  const writes = removeCounterparts(
    rowChanges
      .filter(({ table }) => table === 'transactions')
      .map((rowChange) => toTransactionWrite(database, rowChange)),
  );
  const transactionIds = new Set(writes.map(({ row, rowId }) => (row.isChild === 1 ? row.parent_id : rowId)));
  const changedRowsById = new Map<unknown, StoredRow>(writes.map(({ rowId, row }) => [rowId, row]));
  const rows = [...transactionIds].map((id) => changedRowsById.get(id) ?? readStoredRow(database, 'transactions', id));
  const [row, ...otherRows] = rows;
  if (row === undefined || otherRows.length > 0) {
    return { subject: [], summary: listPayeeNames(database, rows), fieldChanges: [] };
  }

  const ownWrite = writes.find((write) => write.row === row && !isAddedOrRemoved(write));
  const editedColumns = ownWrite?.cells.map(({ column }) => column) ?? [];
  return {
    subject: [toHistoryValue(database, 'description', row.description), toHistoryValue(database, 'amount', row.amount)],
    summary: SUMMARY_COLUMNS.filter((column) => (row[column] ?? null) !== null && !editedColumns.includes(column)).map(
      (column) => toHistoryValue(database, column, row[column]),
    ),
    fieldChanges: [
      ...(ownWrite === undefined ? [] : listTransactionEdits(database, ownWrite)),
      ...writes
        .filter((write) => write.row !== row)
        .flatMap((line) => listSplitLineEdits(database, line, editedColumns)),
    ],
  };
}

function toTransactionWrite(database: Database, rowChange: RowChange): TransactionWrite {
  const storedRow = rowChange.isInsert ? {} : readStoredRow(database, 'transactions', rowChange.rowId);
  const writtenValues = Object.fromEntries(rowChange.cells.map(({ column, value }) => [column, value]));
  return { ...rowChange, row: { ...storedRow, ...writtenValues } };
}

/** Keeps the first side of each transfer. A deleted transfer has the link on one side only. */
function removeCounterparts(writes: readonly TransactionWrite[]): TransactionWrite[] {
  const seenIds = new Set<unknown>();
  return writes.filter(({ rowId, row }) => {
    const sideIds = [rowId, row.transferred_id ?? rowId];
    const isCounterpart = sideIds.some((id) => seenIds.has(id));
    sideIds.forEach((id) => seenIds.add(id));
    return !isCounterpart;
  });
}

function isAddedOrRemoved({ isInsert, cells }: RowChange): boolean {
  return isInsert || cells.some(({ column }) => column === 'tombstone');
}

function listPayeeNames(database: Database, rows: readonly StoredRow[]): HistoryValue[] {
  const payeeIds = [...new Set(rows.map((row) => row.description ?? null))];
  const names = payeeIds
    .slice(0, MAX_LISTED_PAYEE_COUNT)
    .map((payeeId) => toHistoryValue(database, 'description', payeeId));
  return payeeIds.length > names.length
    ? [...names, { type: 'morePayees', count: payeeIds.length - names.length }]
    : names;
}

function listTransactionEdits(database: Database, { row, cells }: TransactionWrite): FieldChange[] {
  if (!cells.some(({ column }) => column === 'isParent')) {
    return listCellEdits(database, cells);
  }
  const categoryCell = cells.find(({ column }) => column === 'category');
  const otherCells = cells.filter(({ column }) => column !== 'category');
  const isSplit = row.isParent === 1;
  return [
    ...listCellEdits(database, otherCells),
    {
      label: { type: 'category' },
      previousValue: isSplit ? toPreviousValue(database, 'category', categoryCell) : { type: 'split' },
      value: isSplit ? { type: 'split' } : toHistoryValue(database, 'category', categoryCell?.value),
    },
  ];
}

/** Returns the edits of the split line `line`, except those that it copied from its parent's edited `parentColumns`. */
function listSplitLineEdits(
  database: Database,
  line: TransactionWrite,
  parentColumns: readonly string[],
): FieldChange[] {
  const categoryName = readStoredName(database, 'categories', line.row.category);
  if (isAddedOrRemoved(line)) {
    const type = line.row.tombstone === 1 ? 'removedLine' : 'addedLine';
    return [{ label: { type, categoryName }, value: Number(line.row.amount) || 0 }];
  }
  const ownCells = line.cells.filter(
    ({ column }) => column === 'amount' || column === 'notes' || !parentColumns.includes(column),
  );
  return listCellEdits(database, ownCells, (column) =>
    column === 'category' ? { type: 'splitLine' } : { type: 'editedLine', categoryName },
  );
}

/** Returns the edits among `cells` in display order. `getLabel` replaces the label of each column. */
function listCellEdits(
  database: Database,
  cells: RowChange['cells'],
  getLabel?: (column: string) => FieldLabel,
): FieldChange[] {
  return Object.entries(LABELS_BY_COLUMN).flatMap(([column, label]) =>
    cells
      .filter((cell) => cell.column === column && (cell.value !== cell.previousValue || cell.isPreviousValueUnknown))
      .map((cell) => ({
        label: getLabel?.(column) ?? label,
        previousValue: toPreviousValue(database, column, cell),
        value: toHistoryValue(database, column, cell.value),
        ...(column === 'notes' && { isFreeText: true }),
      })),
  );
}

function toPreviousValue(database: Database, column: string, cell?: RowChange['cells'][number]): HistoryValue {
  return cell?.isPreviousValueUnknown ? { type: 'unknown' } : toHistoryValue(database, column, cell?.previousValue);
}

/** Converts `value` of the transaction column `column`. An id becomes a name, also when its row is deleted. */
function toHistoryValue(database: Database, column: string, value: SqlValue = null): HistoryValue {
  switch (column) {
    case 'amount':
      return Number(value) || 0;
    case 'description':
      return getPayeeValue(database, value);
    case 'category':
      return readStoredName(database, 'categories', value) ?? { type: 'uncategorized' };
    case 'acct':
      return readStoredName(database, 'accounts', value) ?? { type: 'noAccount' };
    case 'date':
      return { type: 'date', date: fromStoredDate(Number(value)) };
    case 'notes':
      return value ? { type: 'notes', text: String(value) } : { type: 'none' };
    default:
      return { type: value ? 'yes' : 'no' };
  }
}

function getPayeeValue(database: Database, payeeId: SqlValue): HistoryValue {
  const transferAccountId = readStoredRow(database, 'payees', payeeId).transfer_acct;
  return transferAccountId
    ? { type: 'transfer', accountName: readStoredName(database, 'accounts', transferAccountId) }
    : (readStoredName(database, 'payees', payeeId) ?? { type: 'noPayee' });
}
