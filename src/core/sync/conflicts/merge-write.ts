import { isMonthNoteId } from '../../domain/budget/budget-notes';
import type { RowChange } from '../../storage/changes/change';
import { listReceivedMessages } from '../../storage/changes/message-log';
import { MAX_TEXT_LENGTH } from '../../storage/changes/validate-row-changes';
import { serializeValue, type Message } from '../../storage/crdt/message';
import type { Database } from '../../storage/database/database';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import { readStoredRow, type StoredRow } from '../../domain/history/read-stored-row';
import { hasTombstoneColumn } from '../../domain/history/row-changes';
import type { Conflict, ConflictReason } from './conflict-notices';
import { mergeJsonKeys } from './merge-json-keys';
import { mergeLines, splitLines } from './merge-lines';
import type { UnsentWrite } from './unsent-writes';

type Cell = RowChange['cells'][number];

export type MergeResult =
  { status: 'merged'; values: StoredRow; conflicts: Conflict[] } | { status: 'rejected'; reason: ConflictReason };

interface MergeContext {
  write: UnsentWrite;
  /** All unsent writes to the row. */
  rowWrites: UnsentWrite[];
  /** The row as the server has it, with the writes before `write` applied. */
  storedRow: StoredRow;
  /** The other devices' messages for the row that arrived after `write`, in timestamp order. */
  receivedMessages: Message[];
}

/** The app calculates these values, so it does not report that one replaced another. */
const CALCULATED_COLUMNS = [
  'balance_current',
  'bank_sync_status',
  'base_next_date_ts',
  'error',
  'goal',
  'last_reconciled',
  'last_sync',
  'local_next_date',
  'local_next_date_ts',
  'long_goal',
  'raw_synced_data',
  'sort_order',
  'x',
  'y',
];

/** A flag that another device has set rejects a write to `columns`, which default to all. */
const REJECTING_FLAGS: { flag: string; columns?: string[]; reason: ConflictReason }[] = [
  { flag: 'tombstone', reason: 'deleted' },
  { flag: 'reconciled', columns: ['acct', 'amount', 'tombstone'], reason: 'reconciled' },
  // Readers ignore the category of a split's parent.
  { flag: 'isParent', columns: ['category'], reason: 'inconsistent' },
];

/**
 * Returns the values that apply `write` on top of the stored row, which other devices may have changed meanwhile.
 * `groupWrites` are the unsent writes to the row and its linked rows.
 */
export function mergeWrite(database: Database, write: UnsentWrite, groupWrites: readonly UnsentWrite[]): MergeResult {
  const { table, rowId, isInsert, cells, messageId } = write;
  const storedRow = readStoredRow(database, table, rowId);
  // A row without a tombstone is absent when a discarded change had created it. It is then merged as an empty row.
  if (!('id' in storedRow) && (isInsert || hasTombstoneColumn(table))) {
    return isInsert ? acceptCells(cells) : { status: 'rejected', reason: 'deleted' };
  }
  const receivedMessages = listReceivedMessages(database, table, [rowId], messageId);
  // A line or counterpart has a derived id, which another device may have used and deleted.
  if (isInsert && storedRow.tombstone === 1 && rowId !== groupWrites[0]?.rowId) {
    return acceptCells([...receivedMessages.map(({ column }) => getEmptyCell(storedRow, column)), ...cells]);
  }

  const rowWrites = groupWrites.filter((other) => other.rowId === rowId);
  const context = { write, rowWrites, storedRow, receivedMessages };
  if (hasReceivedFlag(context, 'tombstone') && findLastValue(rowWrites, 'tombstone') === 1) {
    return acceptCells([]);
  }
  const missingCells = cells.filter((cell) => !isApplied(context, cell));
  const reason = findRejectionReason(context, missingCells);
  return reason === null ? mergeCells(context, missingCells) : { status: 'rejected', reason };
}

export function findLastValue(rowWrites: readonly RowChange[], column: string): SqlValue | undefined {
  return rowWrites.flatMap(({ cells }) => cells).findLast((cell) => cell.column === column)?.value;
}

function acceptCells(cells: Omit<Cell, 'previousValue'>[], conflicts: Conflict[] = []): MergeResult {
  return { status: 'merged', values: Object.fromEntries(cells.map(({ column, value }) => [column, value])), conflicts };
}

function getEmptyCell(storedRow: StoredRow, column: string): Omit<Cell, 'previousValue'> {
  return { column, value: typeof storedRow[column] === 'number' ? 0 : null };
}

function hasReceivedValue({ receivedMessages }: MergeContext, column: string, value: SqlValue): boolean {
  return receivedMessages.some((message) => message.column === column && message.value === serializeValue(value));
}

function hasReceivedFlag(context: MergeContext, column: string): boolean {
  return context.storedRow[column] === 1 && hasReceivedValue(context, column, 1);
}

/** Returns whether another device wrote the same value. If it went on to write a third one, that value is the newer. */
function isApplied(context: MergeContext, { column, previousValue, value }: Cell): boolean {
  const { write, rowWrites, storedRow } = context;
  const isReverted = !write.isInsert && storedRow[column] === previousValue;
  const isAddition = write.isRelative && (column === 'amount' || column === 'note');
  // After a merged addition, a third value comes from this device.
  const isSuperseded =
    hasReceivedValue(context, column, value) &&
    !(column === 'amount' && rowWrites.some(({ isRelative }) => isRelative));
  return !isAddition && !isReverted && (storedRow[column] === value || isSuperseded);
}

function findRejectionReason(context: MergeContext, cells: Cell[]): ConflictReason | null {
  const rejectingFlag = REJECTING_FLAGS.find(
    ({ flag, columns }) =>
      hasReceivedFlag(context, flag) && cells.some(({ column }) => columns?.includes(column) ?? true),
  );
  return rejectingFlag?.reason ?? null;
}

function mergeCells(context: MergeContext, cells: Cell[]): MergeResult {
  const conflicts: Conflict[] = [];
  const mergedCells = cells.map((cell) => {
    const { column } = cell;
    const { value, reason } = mergeCell(context, cell);
    if (reason !== undefined && !CALCULATED_COLUMNS.includes(column)) {
      // The notice of a replacement shows the other device's value.
      const previousValue = reason === 'replaced' ? (context.storedRow[column] ?? null) : cell.previousValue;
      conflicts.push({ reason, write: { ...context.write, isInsert: false, cells: [{ ...cell, previousValue }] } });
    }
    return { column, value };
  });
  return acceptCells(mergedCells, conflicts);
}

function mergeCell(context: MergeContext, cell: Cell): { value: SqlValue; reason?: ConflictReason } {
  const { write, rowWrites, storedRow, receivedMessages } = context;
  const { column, previousValue, value } = cell;
  const storedValue = storedRow[column] ?? null;
  if (write.isRelative && column === 'amount') {
    return { value: (Number(storedValue) || 0) + Number(value) - (Number(previousValue) || 0) };
  }
  if (storedValue === previousValue && !write.isInsert) {
    const deletesEditedRow =
      column === 'tombstone' &&
      value === 1 &&
      receivedMessages.some((message) => !CALCULATED_COLUMNS.includes(message.column));
    return { value, reason: deletesEditedRow ? 'replaced' : undefined };
  }
  if (write.table === 'notes') {
    const versions = { base: splitLines(previousValue), local: splitLines(value), remote: splitLines(storedValue) };
    const text = mergeLines(versions, write.isRelative).join('\n');
    if (text.length <= MAX_TEXT_LENGTH) {
      // A category's note can hold templates, so two versions of a line can change its budget.
      return { value: text, reason: isMonthNoteId(write.rowId) || text === value ? undefined : 'notesCombined' };
    }
  }
  if (write.table === 'dashboard' && column === 'meta') {
    const json = mergeJsonKeys({ base: previousValue, local: value, remote: storedValue });
    if (json !== null && json.length <= MAX_TEXT_LENGTH) {
      return { value: json };
    }
  }

  const receivedMessage = receivedMessages.findLast((message) => message.column === column);
  if (receivedMessage === undefined) {
    return { value };
  }
  // An insert yields, because the other device may have corrected its copy. Rows without a tombstone are only set.
  const isDuplicateInsert = write.isInsert && 'tombstone' in storedRow;
  const isLater = rowWrites
    .flatMap(({ messages }) => messages)
    .some((message) => message.column === column && message.timestamp > receivedMessage.timestamp);
  return isLater && !isDuplicateInsert ? { value, reason: 'replaced' } : { value: storedValue, reason: 'overwritten' };
}
