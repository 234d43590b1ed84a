import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { SyncedTableName } from '../../storage/database/synced-tables';
import { isReimportPreference } from '../../domain/preferences/prevent-reimport';
import { createLaterColumnLister, type ListLaterColumns } from './create-later-column-lister';
import { findLastMessageId } from './find-last-message-id';
import { findRowConflict } from './find-row-conflict';
import type { HistoryChunk } from '../../domain/history/history-chunks';
import { listBrokenTransactions, listRelatedTransactionIds } from '../../domain/history/list-broken-transactions';
import { isInsertOrRestore, listDanglingReferences } from '../../domain/history/list-dangling-references';
import { mergeRowChanges } from '../../domain/history/merge-row-changes';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { rebaseNoteAppend } from './rebase-note-append';
import { readWithRevertedRows } from '../../domain/history/revert-row-changes';
import type { IntegrityViolation, UndoRejection } from '../../domain/history/undo-rejection';

export type UndoPlan = { status: 'ready'; rowChanges: RowChange[] } | { status: 'refused'; reason: UndoRejection };

/** Saving a transaction, a rule or a schedule can create rows in these tables. A payee's mapping has the payee's id. */
const SIDE_EFFECT_TABLES: SyncedTableName[] = ['payees', 'payee_locations'];

/**
 * Returns the row changes that an undo of `chunk` reverts, or the reason why there is no undo. A row that the chunk
 * created as a side effect is left out when it has been edited or used since, such as a payee with a second purchase.
 */
export function planUndo(database: Database, chunk: HistoryChunk): UndoPlan {
  // The first deletion of an import writes a preference on which every later deletion relies.
  const rowChanges = mergeRowChanges(chunk.rowChanges)
    .filter((rowChange) => !isReimportPreference(rowChange))
    .map((rowChange) => rebaseNoteAppend(database, rowChange));
  const lastMessageId = findLastMessageId(database, chunk.rowChanges, chunk.timeMs) ?? 0;
  const listLaterColumns = createLaterColumnLister(database, lastMessageId);
  const sideEffectIds = listSideEffectIds(database, rowChanges);

  const retainedIds = new Set<string>();
  for (const rowChange of rowChanges) {
    const reason = findRowConflict(database, rowChange, listLaterColumns);
    if (reason !== null && !sideEffectIds.includes(rowChange.rowId)) {
      return { status: 'refused', reason };
    }
    if (reason !== null) {
      retainedIds.add(rowChange.rowId);
    }
  }
  const listRevertedChanges = (): RowChange[] => rowChanges.filter(({ rowId }) => !retainedIds.has(rowId));
  const violations = listNewViolations(database, listRevertedChanges(), lastMessageId, listLaterColumns);
  for (const { rejection, deletedRowId } of violations) {
    if (deletedRowId === undefined || !sideEffectIds.includes(deletedRowId)) {
      return { status: 'refused', reason: rejection };
    }
    retainedIds.add(deletedRowId);
  }
  return { status: 'ready', rowChanges: listRevertedChanges() };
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
