// The official app does not merge. When it uploads a move after this phone's, one of the two silently overwrites the
// other. Each move also writes the whole month note, whose lines show which earlier moves its writer had received.
import { isMoveLine } from '../../domain/budget/budget-notes';
import { getBudgetTable, getBudgetType } from '../../domain/budget/budget-type';
import { diffRow, type RowChange } from '../../storage/changes/change';
import { getNodeId, listRowMessages, type LoggedMessage } from '../../storage/changes/message-log';
import { getSyncState } from '../../storage/changes/sync-state';
import { deserializeValue } from '../../storage/crdt/message';
import type { Timestamp } from '../../storage/crdt/timestamp';
import type { Database } from '../../storage/database/database';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { sumAmounts } from '../../foundation/money/amount';
import { getNote } from '../../domain/preferences/notes';
import { mergeRowChanges } from '../../domain/history/row-changes';
import { splitLines, subtractLines } from './merge-lines';
import { getRowKey } from './unsent-writes';

interface NoteChange {
  rowChanges: RowChange[];
  previousLines: string[];
  addedLines: string[];
}

/**
 * Returns the writes that restore what was lost when the month note at `timestamp` was written without this phone's
 * earlier moves or text. It returns none when nothing was lost, or when the note has the lost lines again.
 */
export function planMoveRepair(database: Database, timestamp: Timestamp): RowChange[] {
  const noteId =
    database.selectRow<LoggedMessage>('SELECT * FROM messages_crdt WHERE timestamp = ?', [timestamp])?.row ?? '';
  const noteMessages = listRowMessages(database, 'notes', noteId);
  const received = noteMessages.find((message) => message.timestamp === timestamp);
  const known = received && noteMessages.findLast(({ id }) => id < received.id);
  if (received === undefined || known === undefined || !isStaleNote(noteMessages, received, known)) {
    return [];
  }
  const unseenLines = subtractLines(readLines(known), readLines(received));
  const unseenChanges = listChangesOfLines(database, noteId, unseenLines);
  // If the received note lost to several phones, only the phone with the first unseen move offers to restore it.
  const isFirstUnseen = unseenChanges[0]?.previousLines.every(
    (line) => !isMoveLine(line) || !unseenLines.includes(line),
  );
  const lostLines =
    received.timestamp > known.timestamp
      ? unseenChanges.flatMap(({ addedLines }) => addedLines)
      : subtractLines(isFirstUnseen ? readLines(received) : [], readLines(known));
  const note = getNote(database, noteId);
  const missingLines = subtractLines(lostLines, splitLines(note));
  if (missingLines.length === 0) {
    return [];
  }

  const budgetTable = getBudgetTable(getBudgetType(database));
  const relativeWrites = unseenChanges
    .flatMap(({ rowChanges }) => rowChanges)
    .filter(({ table, isRelative }) => isRelative && table === budgetTable);
  const restoredNote = { id: noteId, note: [...splitLines(note), ...missingLines].join('\n') };
  return [
    ...[...Map.groupBy(relativeWrites, getRowKey).values()].flatMap((rowWrites) =>
      planAmountRepair(database, rowWrites, received),
    ),
    { ...diffRow('notes', { id: noteId, note }, restoredNote), isIdempotent: true },
  ];
}

function readLines({ value }: LoggedMessage): string[] {
  return splitLines(deserializeValue(value));
}

/**
 * Returns whether `received` was certainly written without `known`. Of a series of earlier notes, only the last counts.
 */
function isStaleNote(noteMessages: LoggedMessage[], received: LoggedMessage, known: LoggedMessage): boolean {
  const [receivedLines, knownLines] = [readLines(received), readLines(known)];
  if (getNodeId(received) === getNodeId(known) || subtractLines(knownLines, receivedLines).length === 0) {
    return false;
  }
  // A move removes no line, and a device dates its writes after every message that it has received.
  return received.timestamp > known.timestamp
    ? isMoveLine(subtractLines(receivedLines, knownLines).at(-1))
    : received ===
        noteMessages.findLast((other) => getNodeId(other) === getNodeId(received) && other.timestamp < known.timestamp);
}

/** Returns the latest history entries that added `lines` to the note `noteId`, oldest first. */
function listChangesOfLines(database: Database, noteId: string, lines: string[]): NoteChange[] {
  const rows = database.selectRows<{ json: string }>(
    'SELECT row_changes AS json FROM client_history WHERE is_undone = 0 AND instr(row_changes, ?) ORDER BY id DESC',
    [JSON.stringify(noteId)],
  );
  const noteChanges: NoteChange[] = [];
  let remainingLines = lines;
  for (const { json } of rows) {
    const rowChanges = mergeRowChanges(JSON.parse(json));
    const cell = rowChanges.find(({ rowId }) => rowId === noteId)?.cells[0];
    const previousLines = splitLines(cell?.previousValue);
    const addedLines = subtractLines(splitLines(cell?.value), previousLines).filter((line) =>
      remainingLines.includes(line),
    );
    if (addedLines.length > 0) {
      noteChanges.unshift({ rowChanges, previousLines, addedLines });
      remainingLines = subtractLines(remainingLines, addedLines);
    }
  }
  return noteChanges;
}

/**
 * Returns the write that restores an overwritten amount. `rowWrites` are this phone's additions to one row that the
 * writer of `staleNote` had not received.
 */
function planAmountRepair(database: Database, rowWrites: RowChange[], staleNote: LoggedMessage): RowChange[] {
  const cells = rowWrites.flatMap((write) => write.cells).filter(({ column }) => column === 'amount');
  const [write] = rowWrites;
  if (write === undefined) {
    return [];
  }
  const { table, rowId } = write;
  const { nodeId } = getSyncState(database);
  const messages = listRowMessages(database, table, rowId).filter(({ column }) => column === 'amount');
  const own = messages.findLast((message) => getNodeId(message) === nodeId && message.id < staleNote.id);
  const stale = messages.findLast(
    (message) =>
      own !== undefined &&
      message.id > own.id &&
      getNodeId(message) === getNodeId(staleNote) &&
      (message.timestamp < staleNote.timestamp || message.timestamp < own.timestamp),
  );
  if (own === undefined || stale === undefined) {
    return [];
  }
  const lostAmount =
    stale.timestamp > own.timestamp
      ? sumAmounts(cells, ({ previousValue, value }) => Number(value) - Number(previousValue))
      : Number(deserializeValue(stale.value)) - Number(cells[0]?.previousValue);
  const amount = Number(readStoredRow(database, table, rowId).amount);
  const restoredRow = { id: rowId, amount: amount + lostAmount };
  return [{ ...diffRow(table, { id: rowId, amount }, restoredRow), isRelative: true }];
}
