import type { RowChange } from '../../../storage/changes/change';
import { getNodeId } from '../../../storage/changes/message-log';
import type { Message } from '../../../storage/crdt/message';
import { getLowerBoundTimestamp, getTimeMs, type Timestamp } from '../../../storage/crdt/timestamp';
import type { Database } from '../../../storage/database/database';
import { VALUE_LIST_SQL } from '../../../storage/database/sql-condition';
import { readStoredRow } from '../read-stored-row';
import { findLogSubject, isListedColumn, type LogSubject, type SubjectTable } from './log-subjects';
import { MESSAGES_WITH_PREVIOUS_VALUE_SQL, toRowChanges, type MessageWithPreviousValue } from './logged-row-changes';

export type LogAction = 'added' | 'edited' | 'deleted' | 'restored';

/** What one device did to one subject at one time, reconstructed from the message log. */
export interface LogEntry {
  /** That of any listed message of the entry. `findLogEntry` reads the entry again from it. */
  timestamp: Timestamp;
  timeMs: number;
  nodeId: string;
  table: SubjectTable;
  rowId: string;
  action: LogAction;
  /** Without the cells that were written with their existing value. */
  rowChanges: RowChange[];
  messageIds: number[];
  /** False when the entry has more messages than were read. */
  isComplete: boolean;
}

/** Messages have no action id. The official app pauses for up to this time within one action. */
const MAX_GAP_MS = 2000;
const MAX_MESSAGE_COUNT = 2000;

export function findLogEntry(database: Database, timestamp: Timestamp): LogEntry | null {
  const message = database.selectRow<Message>('SELECT * FROM messages_crdt WHERE timestamp = ?', [timestamp]);
  return message && readLogEntry(database, message);
}

/** Returns the entry to which `message` belongs, or null when its column is not listed or its time is unreadable. */
export function readLogEntry(database: Database, message: Message): LogEntry | null {
  const { timestamp } = message;
  const timeMs = getTimeMs(timestamp);
  const subject = findLogSubject(database, message);
  if (subject === null || Number.isNaN(timeMs)) {
    return null;
  }
  const nodeId = getNodeId(message);
  const messages = listAdjacentMessages(database, subject, nodeId, timeMs, timeMs);
  const rowChanges = toRowChanges(database, messages).flatMap(removeUnchangedCells);
  return {
    timestamp,
    timeMs,
    nodeId,
    table: subject.table,
    rowId: subject.rowId,
    action: getAction(findMainChange(database, subject, rowChanges)),
    rowChanges,
    messageIds: messages.map(({ id }) => id),
    isComplete: messages.length < MAX_MESSAGE_COUNT,
  };
}

/** Returns whether `entry` changed a listed column. */
export function hasListedChange({ rowChanges }: LogEntry): boolean {
  return rowChanges.some(({ table, cells }) => cells.some(({ column }) => isListedColumn(table, column)));
}

/** Returns whether each cell of `entry` has its previous value again. */
export function isReverted(database: Database, { rowChanges }: LogEntry): boolean {
  return rowChanges.every(({ table, rowId, cells }) => {
    const row = readStoredRow(database, table, rowId);
    return cells
      .filter(({ column }) => isListedColumn(table, column))
      .every((cell) => !cell.isPreviousValueUnknown && (row[cell.column] ?? 0) === (cell.previousValue ?? 0));
  });
}

/** Returns the messages of `nodeId` for `subject` from `startMs` to `endMs`, extended both ways up to a gap. */
function listAdjacentMessages(
  database: Database,
  subject: LogSubject,
  nodeId: string,
  startMs: number,
  endMs: number,
): MessageWithPreviousValue[] {
  const { relatedTables, relatedRowIds } = subject;
  const conditionSql =
    relatedRowIds === null
      ? `timestamp BETWEEN ? AND ? AND +dataset IN (${VALUE_LIST_SQL})`
      : `+timestamp BETWEEN ? AND ? AND dataset IN (${VALUE_LIST_SQL}) AND "row" IN (${VALUE_LIST_SQL})`;
  const messages = database.selectRows<MessageWithPreviousValue>(
    `${MESSAGES_WITH_PREVIOUS_VALUE_SQL} WHERE substr(timestamp, -16) = ? AND ${conditionSql}
     ORDER BY ${relatedRowIds === null ? 'timestamp' : '+timestamp'} LIMIT ${MAX_MESSAGE_COUNT}`,
    [
      nodeId,
      getLowerBoundTimestamp(startMs - MAX_GAP_MS),
      getLowerBoundTimestamp(endMs + MAX_GAP_MS + 1),
      JSON.stringify(relatedTables),
      ...(relatedRowIds === null ? [] : [JSON.stringify(relatedRowIds)]),
    ],
  );
  const firstMs = getTimeMs(messages[0]?.timestamp ?? '');
  const lastMs = getTimeMs(messages.at(-1)?.timestamp ?? '');
  return (firstMs < startMs || lastMs > endMs) && messages.length < MAX_MESSAGE_COUNT
    ? listAdjacentMessages(database, subject, nodeId, firstMs, lastMs)
    : messages;
}

/** A row that was added and deleted without a gap counts as deleted, so that it can be restored. */
function removeUnchangedCells(rowChange: RowChange): RowChange[] {
  if (rowChange.isInsert && getAction(rowChange) === 'deleted') {
    return [{ ...rowChange, isInsert: false, cells: [{ column: 'tombstone', previousValue: 0, value: 1 }] }];
  }
  const cells = rowChange.cells.filter(
    ({ previousValue, value, isPreviousValueUnknown }) =>
      isPreviousValueUnknown || (value ?? 0) !== (previousValue ?? 0),
  );
  return cells.length === 0 ? [] : [{ ...rowChange, cells }];
}

/** Returns the write to the subject's own row. Of a transfer, that is the side that was written first. */
function findMainChange(database: Database, subject: LogSubject, rowChanges: RowChange[]): RowChange | undefined {
  return rowChanges.find(({ table, rowId }) =>
    subject.table === 'transactions'
      ? readStoredRow(database, table, rowId).isChild !== 1
      : table === subject.table && rowId === subject.rowId,
  );
}

function getAction(rowChange: RowChange | undefined): LogAction {
  const tombstone = rowChange?.cells.find(({ column }) => column === 'tombstone')?.value;
  if (tombstone === 1) {
    return 'deleted';
  }
  if (rowChange?.isInsert) {
    return 'added';
  }
  return tombstone === 0 ? 'restored' : 'edited';
}
