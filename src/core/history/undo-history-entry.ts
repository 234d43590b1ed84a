import type { Budget } from '../changes/budget';
import type { Change, RowChange } from '../changes/change';
import { commitChange } from '../changes/commit-change';
import { queryBuilder } from '../database/query-builder';
import { isReimportPreference } from '../preferences/prevent-reimport';
import { createLaterColumnLister } from './create-later-column-lister';
import { findLastMessageId } from './find-last-message-id';
import { findRowConflict } from './find-row-conflict';
import { listBrokenTransactions, listRelatedTransactionIds } from './list-broken-transactions';
import { listDanglingReferences } from './list-dangling-references';
import { mergeRowChanges } from './merge-row-changes';
import { rebaseNoteAppend } from './rebase-note-append';
import { revertRowChanges } from './revert-row-changes';
import type { IntegrityViolation, UndoRefusal } from './undo-refusal';

export type UndoResult = { status: 'undone' } | { status: 'refused'; reason: UndoRefusal };

/** Rolls back the SQLite transaction of a refused undo. It never leaves this module. */
class UndoRefusedError extends Error {
  readonly reason: UndoRefusal;

  constructor(reason: UndoRefusal) {
    super(`The undo was refused with reason ${reason}`);
    this.reason = reason;
  }
}

/** Writes the entry's previous values as a new change, which has its own history entry and can be undone too. */
export function undoHistoryEntry(budget: Budget, entryId: number): UndoResult {
  const { database } = budget;
  const entry = database.selectRow(queryBuilder.selectFrom('client_history').selectAll().where('id', '=', entryId));
  if (entry === null || entry.is_undone === 1) {
    return { status: 'refused', reason: 'alreadyUndone' };
  }
  const rowChanges: RowChange[] = JSON.parse(entry.row_changes);
  // The first deletion of an import writes a preference on which every later deletion relies.
  const mergedChanges = mergeRowChanges(rowChanges)
    .filter((rowChange) => !isReimportPreference(rowChange))
    .map((rowChange) => rebaseNoteAppend(database, rowChange));
  const entryMessageId = findLastMessageId(database, rowChanges, entry.created_at) ?? 0;
  try {
    commitChange(budget, describeUndo(entry.description), (change) => {
      revertOrRefuse(change, mergedChanges, entryMessageId);
      database.runStatement(queryBuilder.updateTable('client_history').set({ is_undone: 1 }).where('id', '=', entryId));
    });
    return { status: 'undone' };
  } catch (error) {
    if (error instanceof UndoRefusedError) {
      return { status: 'refused', reason: error.reason };
    }
    throw error;
  }
}

function revertOrRefuse(change: Change, rowChanges: RowChange[], entryMessageId: number): void {
  const { database } = change;
  const listLaterColumns = createLaterColumnLister(database, entryMessageId);
  for (const rowChange of rowChanges) {
    const conflict = findRowConflict(database, rowChange, listLaterColumns);
    if (conflict !== null) {
      throw new UndoRefusedError(conflict);
    }
  }

  const transactionIds = listRelatedTransactionIds(database, rowChanges);
  const listViolations = (): IntegrityViolation[] => [
    ...listDanglingReferences(database, rowChanges, entryMessageId),
    ...listBrokenTransactions(database, transactionIds),
  ];
  const existingKeys = new Set(listViolations().map(({ key }) => key));
  revertRowChanges(change, rowChanges);

  // Actual itself stores unbalanced splits and ids of deleted rows. When no row of a violation was written after the
  // entry, the undo has only restored such a state.
  const newViolation = listViolations().find(
    ({ key, table, rowIds }) =>
      !existingKeys.has(key) && rowIds.some((rowId) => listLaterColumns(table, rowId).length > 0),
  );
  if (newViolation !== undefined) {
    throw new UndoRefusedError(newViolation.refusal);
  }
}

function describeUndo(description: string): string {
  const [, verb, originalDescription = description] = /^(Undid|Redid) “(.*)”$/.exec(description) ?? [];
  return `${verb === 'Undid' ? 'Redid' : 'Undid'} “${originalDescription}”`;
}
