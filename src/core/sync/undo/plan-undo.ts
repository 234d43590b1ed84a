import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { SyncedTableName } from '../../storage/database/synced-tables';
import { isReimportPreference } from '../../domain/preferences/prevent-reimport';
import { listBrokenTransactions, listRelatedTransactionIds } from '../../domain/history/list-broken-transactions';
import { isInsertOrRestore, listDanglingReferences } from '../../domain/history/list-dangling-references';
import { readStoredRow } from '../../domain/history/read-stored-row';
import type { IntegrityViolation, UndoRejection } from '../../domain/history/undo-rejection';
import { getNote } from '../../domain/preferences/notes';
import { serializeValue } from '../../storage/crdt/message';
import { getLowerBoundTimestamp } from '../../storage/crdt/timestamp';
import type { HistoryChunk } from '../../domain/history/list-history-entries';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import { mergeRowChanges, readWithRevertedRows } from '../../domain/history/row-changes';

/** The columns of a row that an edit or a sync wrote after a history entry. */
type ListLaterColumns = (table: SyncedTableName, rowId: string) => string[];

const RECONCILED_BALANCE_COLUMNS = ['acct', 'amount', 'cleared', 'date', 'tombstone'];

/** Saving a transaction, a rule or a schedule can create rows in these tables. A payee's mapping has the payee's id. */
const SIDE_EFFECT_TABLES: SyncedTableName[] = ['payees', 'payee_locations'];

/** Returns the row changes that an undo of `chunk` reverts, or the reason why there is no undo. */
export function planUndo(database: Database, chunk: HistoryChunk): Result<RowChange[], UndoRejection> {
  if (chunk.description.type === 'createBudget' || chunk.description.type === 'renameBudget') {
    return createRejection('changesWholeBudget');
  }
  // The first deletion of an import writes a preference on which every later deletion relies.
  const rowChanges = mergeRowChanges(chunk.rowChanges)
    .filter((rowChange) => !isReimportPreference(rowChange))
    .map((rowChange) => rebaseNoteAppend(database, rowChange));
  return planRevert(database, rowChanges, findLastMessageId(database, chunk.rowChanges, chunk.timeMs) ?? 0);
}

/**
 * Checks `rowChanges`, which has one element for each row, against the messages after `lastMessageId`. A row that they
 * created as a side effect is left out when it has been edited or used since, such as a payee with a second purchase.
 */
export function planRevert(
  database: Database,
  rowChanges: RowChange[],
  lastMessageId: number,
): Result<RowChange[], UndoRejection> {
  const listLaterColumns = createLaterColumnLister(database, lastMessageId);
  const sideEffectIds = listSideEffectIds(database, rowChanges);

  const retainedIds = new Set<string>();
  for (const rowChange of rowChanges) {
    const reason = findRowRejection(database, rowChange, listLaterColumns);
    if (reason !== null && !sideEffectIds.includes(rowChange.rowId)) {
      return createRejection(reason);
    }
    if (reason !== null) {
      retainedIds.add(rowChange.rowId);
    }
  }
  const listRevertedChanges = (): RowChange[] => rowChanges.filter(({ rowId }) => !retainedIds.has(rowId));
  const violations = listNewViolations(database, listRevertedChanges(), lastMessageId, listLaterColumns);
  for (const { rejection, deletedRowId } of violations) {
    if (deletedRowId === undefined || !sideEffectIds.includes(deletedRowId)) {
      return createRejection(rejection);
    }
    retainedIds.add(deletedRowId);
  }
  return createSuccess(listRevertedChanges());
}

function listSideEffectIds(database: Database, rowChanges: readonly RowChange[]): string[] {
  const tables = new Set(rowChanges.map(({ table }) => table));
  const canLearnRules = tables.has('transactions') && !tables.has('schedules');
  const ids = rowChanges
    .filter(({ table }) => SIDE_EFFECT_TABLES.includes(table) || (table === 'rules' && canLearnRules))
    .filter(isInsertOrRestore)
    // A transfer payee is a part of its account.
    .filter(({ table, rowId }) => !readStoredRow(database, table, rowId).transfer_acct)
    .map(({ rowId }) => rowId);
  return rowChanges.every(({ rowId }) => ids.includes(rowId)) ? [] : ids;
}

/** Returns the violations that reverting `rowChanges` would cause because of a message after `lastMessageId`. */
function listNewViolations(
  database: Database,
  rowChanges: readonly RowChange[],
  lastMessageId: number,
  listLaterColumns: ListLaterColumns,
): IntegrityViolation[] {
  if (database.selectRow('SELECT 1 FROM messages_crdt WHERE id > ? LIMIT 1', [lastMessageId]) === null) {
    return [];
  }
  const transactionIds = listRelatedTransactionIds(database, rowChanges);
  const listViolations = (): IntegrityViolation[] => [
    ...listDanglingReferences(database, rowChanges, lastMessageId),
    ...listBrokenTransactions(database, transactionIds),
  ];
  const existingKeys = new Set(listViolations().map(({ key }) => key));
  // Actual itself stores unbalanced splits and ids of deleted rows. When no row of a violation was written after the
  // entry, the undo only restores such a state.
  return readWithRevertedRows(database, rowChanges, listViolations).filter(
    ({ key, table, rowIds }) =>
      !existingKeys.has(key) && rowIds.some((rowId) => listLaterColumns(table, rowId).length > 0),
  );
}

/** Returns the reason why the writes to one row cannot be reverted, or null when they can. */
function findRowRejection(
  database: Database,
  { table, rowId, isInsert, cells }: RowChange,
  listLaterColumns: ListLaterColumns,
): UndoRejection | null {
  const row = readStoredRow(database, table, rowId);
  const columns = cells.map(({ column }) => column);
  if (row.tombstone === 1 && !cells.some(({ column, value }) => column === 'tombstone' && value === 1)) {
    return 'deletedSince';
  }
  if (cells.some(({ column, value }) => column in row && row[column] !== value)) {
    return 'changedSince';
  }
  if (table === 'payee_locations' && row.tombstone === 1 && row.latitude === null) {
    return 'locationErased';
  }
  // Two rows with one name stop sync for every device, and only a sync can show that the old name is still free.
  if (table === 'tags' && !isInsert && columns.includes('tag')) {
    return 'renamesTag';
  }
  const changesBalance = columns.some((column) => RECONCILED_BALANCE_COLUMNS.includes(column));
  if (row.reconciled === 1 && changesBalance && listLaterColumns(table, rowId).includes('reconciled')) {
    return 'reconciledSince';
  }
  // Deleting an inserted row would also discard the values that it has gained since.
  const isFilledLater = (column: string): boolean => !columns.includes(column) && Boolean(row[column]);
  return isInsert && row.tombstone === 0 && listLaterColumns(table, rowId).some(isFilledLater) ? 'changedSince' : null;
}

/**
 * Rebases `rowChange` on the current text of its note. Every money move appends a line to the month note, so any later
 * move would block its undo. When `rowChange` appended lines that the note still has, the result's undo removes only
 * those lines. Any other `rowChange` is returned as it is.
 */
function rebaseNoteAppend(database: Database, rowChange: RowChange): RowChange {
  const [cell] = rowChange.cells;
  if (rowChange.table !== 'notes' || typeof cell?.value !== 'string') {
    return rowChange;
  }
  const prefix = cell.previousValue ? `${cell.previousValue}\n` : '';
  const currentText = getNote(database, rowChange.rowId);
  // The enclosing line breaks make the search match whole lines only.
  const currentLines = `\n${currentText}\n`;
  const appendedLines = `\n${cell.value.slice(prefix.length)}\n`;
  if (currentText === cell.value || !cell.value.startsWith(prefix) || !currentLines.includes(appendedLines)) {
    return rowChange;
  }
  const remainingText = currentLines.replace(appendedLines, '\n').slice(1, -1);
  return { ...rowChange, isInsert: false, cells: [{ ...cell, previousValue: remainingText, value: currentText }] };
}

/** Returns the id of a history entry's last message. `rowChanges` are the entry's writes in their original order. */
function findLastMessageId(database: Database, rowChanges: readonly RowChange[], timeMs: number): number | null {
  const rowChange = rowChanges.at(-1);
  const cell = rowChange?.cells.at(-1);
  if (rowChange === undefined || cell === undefined) {
    return null;
  }
  const message = database.selectRow<{ id: number }>(
    `SELECT id FROM messages_crdt WHERE dataset = ? AND "row" = ? AND "column" = ? AND value = ? AND timestamp >= ?
     ORDER BY timestamp LIMIT 1`,
    [rowChange.table, rowChange.rowId, cell.column, serializeValue(cell.value), getLowerBoundTimestamp(timeMs)],
  );
  return message?.id ?? null;
}

/**
 * Returns a function that lists the columns of a row that were written after `lastMessageId`. Messages are compared by
 * id, which is their order of arrival, because a sync can deliver an older timestamp later. Messages logged after this
 * call are ignored.
 */
function createLaterColumnLister(database: Database, lastMessageId: number): ListLaterColumns {
  const latestMessageId = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM messages_crdt')?.id;
  return (table, rowId) =>
    database
      .selectRows<{ column: string }>(
        'SELECT DISTINCT "column" FROM messages_crdt WHERE dataset = ? AND "row" = ? AND +id > ? AND +id <= ?',
        [table, rowId, lastMessageId, latestMessageId ?? 0],
      )
      .map(({ column }) => column);
}
