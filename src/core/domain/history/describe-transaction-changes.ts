import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { describeTransactionCell, TRANSACTION_COLUMN_LABELS } from './describe-transaction-cell';
import type { FieldChange, HistoryDetails, HistoryValue } from './history-details';
import { readStoredRow, type StoredRow } from './read-stored-row';

const MAX_LISTED_PAYEE_COUNT = 3;
const SUMMARY_COLUMNS = ['description', 'amount', 'category', 'acct', 'date'];

interface TransactionChange extends RowChange {
  /** The stored row, overlaid with the values that the entry wrote. */
  row: StoredRow;
}

/** One transaction with its lines and counterparts is described field by field, and several by their payees. */
export function describeTransactionChanges(database: Database, rowChanges: readonly RowChange[]): HistoryDetails {
  const changes = removeCounterparts(
    rowChanges
      .filter(({ table }) => table === 'transactions')
      .map((rowChange) => toTransactionChange(database, rowChange)),
  );
  const transactionIds = new Set(changes.map(({ row, rowId }) => (row.isChild === 1 ? row.parent_id : rowId)));
  const changedRowsById = new Map<unknown, StoredRow>(changes.map(({ rowId, row }) => [rowId, row]));
  const rows = [...transactionIds].map((id) => changedRowsById.get(id) ?? readStoredRow(database, 'transactions', id));
  const [row, ...otherRows] = rows;
  if (row === undefined || otherRows.length > 0) {
    return { summary: listPayeeNames(database, rows), fieldChanges: [] };
  }

  const ownChange = changes.find((change) => change.row === row && !isAddedOrRemoved(change));
  const editedColumns = ownChange?.cells.map(({ column }) => column) ?? [];
  return {
    summary: SUMMARY_COLUMNS.filter((column) => (row[column] ?? null) !== null && !editedColumns.includes(column)).map(
      (column) => describeTransactionCell(database, column, row[column]),
    ),
    fieldChanges: [
      ...(ownChange === undefined ? [] : describeEditedTransaction(database, ownChange)),
      ...changes.filter((change) => change.row !== row).flatMap((line) => describeLine(database, line, editedColumns)),
    ],
  };
}

function toTransactionChange(database: Database, rowChange: RowChange): TransactionChange {
  const storedRow = rowChange.isInsert ? {} : readStoredRow(database, 'transactions', rowChange.rowId);
  const writtenValues = Object.fromEntries(rowChange.cells.map(({ column, value }) => [column, value]));
  return { ...rowChange, row: { ...storedRow, ...writtenValues } };
}

/** Keeps the first side of each transfer. A deleted transfer has the link on one side only. */
function removeCounterparts(changes: readonly TransactionChange[]): TransactionChange[] {
  const seenIds = new Set<unknown>();
  return changes.filter(({ rowId, row }) => {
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
    .map((payeeId) => describeTransactionCell(database, 'description', payeeId));
  return payeeIds.length > names.length ? [...names, `${payeeIds.length - names.length} more`] : names;
}

function describeEditedTransaction(database: Database, change: TransactionChange): FieldChange[] {
  const fieldChanges = describeEditedCells(database, change.cells);
  if (!change.cells.some(({ column }) => column === 'isParent')) {
    return fieldChanges;
  }
  const label = TRANSACTION_COLUMN_LABELS.category;
  const { previousValue = 'Uncategorized', value = 'Uncategorized' } =
    fieldChanges.find((fieldChange) => fieldChange.label === label) ?? {};
  return [
    ...fieldChanges.filter((fieldChange) => fieldChange.label !== label),
    change.row.isParent === 1 ? { label, previousValue, value: 'Split' } : { label, previousValue: 'Split', value },
  ];
}

/** Leaves out the values that the line copied from `parentColumns`, the edited columns of its parent. */
function describeLine(database: Database, line: TransactionChange, parentColumns: readonly string[]): FieldChange[] {
  const lineName = `${describeTransactionCell(database, 'category', line.row.category)} line`;
  if (isAddedOrRemoved(line)) {
    return [{ label: `${lineName} ${line.row.tombstone === 1 ? 'removed' : 'added'}`, value: Number(line.row.amount) }];
  }
  const ownCells = line.cells.filter(
    ({ column }) => column === 'amount' || column === 'notes' || !parentColumns.includes(column),
  );
  return describeEditedCells(database, ownCells).map((fieldChange) => ({
    ...fieldChange,
    label: fieldChange.label === TRANSACTION_COLUMN_LABELS.category ? 'Split line' : lineName,
  }));
}

function describeEditedCells(database: Database, cells: RowChange['cells']): FieldChange[] {
  return Object.entries(TRANSACTION_COLUMN_LABELS).flatMap(([column, label]) =>
    cells
      .filter((cell) => cell.column === column && cell.value !== cell.previousValue)
      .map((cell) => ({
        label,
        previousValue: describeTransactionCell(database, column, cell.previousValue),
        value: describeTransactionCell(database, column, cell.value),
        ...(column === 'notes' && { isFreeText: true }),
      })),
  );
}
