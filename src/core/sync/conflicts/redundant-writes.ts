import { getBudgetTable, getBudgetType } from '../../domain/budget/budget-type';
import { listReceivedMessages } from '../../storage/changes/message-log';
import { deserializeValue } from '../../storage/crdt/message';
import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { listEquivalentRunKeys } from '../../planning/funding/funding-runs';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { hasTombstoneColumn } from '../../domain/history/row-changes';
import type { ConflictReason } from './conflict-notices';
import { LINK_COLUMNS } from './linked-rows';
import { findLastValue } from './merge-write';
import { getRowKey, type UnsentWrite } from './unsent-writes';

/** Returns the reason why `write` voids its whole change, or null when it does not. */
export function findDiscardReason(database: Database, write: UnsentWrite): ConflictReason | null {
  if (isDuplicateChange(database, write) || isDuplicateCategoryTransfer(database, write)) {
    return 'duplicate';
  }
  if (deletesRebudgetedCategory(database, write)) {
    return 'inconsistent';
  }
  // The other half of a move, or of a category's deletion, would change To Budget.
  return isCategoryDeletionReceived(database, getAdjustedCategoryId(database, write), write) ? 'deleted' : null;
}

/** Returns whether `write` deletes a category whose amounts another device has changed. It transferred the old ones. */
function deletesRebudgetedCategory(database: Database, write: UnsentWrite): boolean {
  if (write.table !== 'categories' || write.isUndone || findLastValue([write], 'tombstone') !== 1) {
    return false;
  }
  const table = getBudgetTable(getBudgetType(database));
  const rowIds = database
    .selectRows<{ id: string }>(`SELECT id FROM ${table} WHERE category = ?`, [write.rowId])
    .map(({ id }) => id);
  return listReceivedMessages(database, table, rowIds, write.messageId).some(({ column }) => column === 'amount');
}

/** Returns the category whose amount `write` adjusts, or to which it maps a deleted category. */
function getAdjustedCategoryId(database: Database, write: UnsentWrite): unknown {
  if (write.table === 'category_mapping') {
    return write.isInsert || write.isUndone ? null : findLastValue([write], 'transferId');
  }
  return write.isRelative ? readStoredRow(database, write.table, write.rowId).category : null;
}

/** Returns whether another device's deletion of `categoryId` arrived after `write`. */
function isCategoryDeletionReceived(database: Database, categoryId: unknown, { messageId }: UnsentWrite): boolean {
  return (
    typeof categoryId === 'string' &&
    !isLiveRow(database, 'categories', categoryId) &&
    listReceivedMessages(database, 'categories', [categoryId], messageId).some(({ column }) => column === 'tombstone')
  );
}

/** Returns whether `write` maps a category that another device also deleted. Both would transfer its amounts. */
function isDuplicateCategoryTransfer(database: Database, write: UnsentWrite): boolean {
  const { table, rowId, isUndone, messageId } = write;
  return (
    table === 'category_mapping' &&
    !isUndone &&
    isCategoryDeletionReceived(database, rowId, write) &&
    listReceivedMessages(database, table, [rowId], messageId).length > 0
  );
}

/**
 * Returns whether `write` shows that another device has made its whole change, such as the same funding run or cover.
 */
function isDuplicateChange(database: Database, write: UnsentWrite): boolean {
  const { table, rowId, cells, messageId, isIdempotent, isUndone } = write;
  const findReceivedValue = (receivedRowId: string, column: string): unknown => {
    const message = listReceivedMessages(database, table, [receivedRowId], messageId).findLast(
      (receivedMessage) => receivedMessage.column === column,
    );
    return message && deserializeValue(message.value);
  };
  if (isUndone) {
    return false;
  }
  if (table === 'preferences' && cells.some(({ value }) => value !== null)) {
    return listEquivalentRunKeys(rowId).some((key) => Number(findReceivedValue(key, 'value')) > 0);
  }
  return isIdempotent === true && cells.every(({ column, value }) => findReceivedValue(rowId, column) === value);
}

/** Empties a write of a discarded change. A budget row keeps the cells that identify it, because later writes need it. */
export function clearWrite(write: UnsentWrite): UnsentWrite {
  const isBudgetRow = write.table === 'zero_budgets' || write.table === 'reflect_budgets';
  return { ...write, cells: write.cells.filter(({ column }) => isBudgetRow && ['month', 'category'].includes(column)) };
}

/**
 * Maps each transaction that `writes` post for a schedule to the received one with the same account and date. Our own
 * clients derive the same id for both, but the official app chooses a random one.
 */
export function matchReceivedPostings(database: Database, writes: readonly UnsentWrite[]): Map<string, string> {
  const inserts = writes.filter(({ table, isInsert }) => table === 'transactions' && isInsert);
  const usedIds = new Set(inserts.map(({ rowId }) => rowId));
  const receivedIds = new Map<string, string>();
  for (const insert of inserts.filter((write) => findLastValue([write], 'schedule'))) {
    const isReceived = (id: string): boolean =>
      listReceivedMessages(database, 'transactions', [id], insert.messageId).some(
        ({ column }) => column === 'schedule',
      );
    const candidates = database.selectRows<{ id: string }>(
      'SELECT id FROM transactions WHERE schedule = ? AND +acct = ? AND +date = ? AND isChild = 0 AND +tombstone = 0',
      ['schedule', 'acct', 'date'].map((column) => findLastValue([insert], column) ?? null),
    );
    const posting = candidates.find(({ id }) => !usedIds.has(id) && isReceived(id));
    if (posting !== undefined && !isReceived(insert.rowId)) {
      usedIds.add(posting.id);
      receivedIds.set(insert.rowId, posting.id);
    }
  }
  return receivedIds;
}

/** Returns `write` with its row and its links replaced according to `newIds`. */
export function replaceRowIds(write: UnsentWrite, newIds: ReadonlyMap<unknown, string>): UnsentWrite {
  const cells = write.cells.map(({ column, previousValue, value }) =>
    LINK_COLUMNS.includes(column)
      ? { column, previousValue: newIds.get(previousValue) ?? previousValue, value: newIds.get(value) ?? value }
      : { column, previousValue, value },
  );
  return { ...write, rowId: newIds.get(write.rowId) ?? write.rowId, cells };
}

/**
 * Removes the inserts that were undone, and the cells that `writes` returned to their first value. Otherwise the second
 * half of such a pair would revert another device's equal change.
 */
export function removeCancelledWrites(writes: readonly UnsentWrite[]): UnsentWrite[] {
  const writesByRow = Map.groupBy(writes, getRowKey);
  return writes.flatMap((write) => {
    const rowWrites = writesByRow.get(getRowKey(write)) ?? [];
    const isUndoneInsert =
      rowWrites.some(({ isInsert, isUndone }) => isInsert && isUndone) && findLastValue(rowWrites, 'tombstone') === 1;
    // A new row keeps every cell, because an omitted one gets the column's default, which for `cleared` is 1.
    const edits = rowWrites.filter(({ table, isInsert }) => !(isInsert && hasTombstoneColumn(table)));
    const cells = write.cells.filter(({ column }) => !(edits.includes(write) && isRestoredCell(edits, column)));
    return isUndoneInsert || cells.length === 0 ? [] : { ...write, cells };
  });
}

/** Returns whether the values of `column` form a cycle. Undo writes 0 to a budgeted amount that was absent. */
function isRestoredCell(rowWrites: readonly UnsentWrite[], column: string): boolean {
  const cells = rowWrites.flatMap((write) => write.cells).filter((cell) => cell.column === column);
  return (
    cells.length > 1 &&
    cells.every(({ previousValue }, index) => (previousValue ?? 0) === (cells.at(index - 1)?.value ?? 0))
  );
}
