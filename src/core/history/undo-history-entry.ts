import type { Budget } from '../changes/budget';
import type { Change, RowChange } from '../changes/change';
import { commitChange } from '../changes/commit-change';
import type { Database } from '../database/database';
import { queryBuilder } from '../database/query-builder';
import type { SqlValue } from '../database/sqlite-connection';

export type UndoRefusal = 'alreadyUndone' | 'changedSince';
export type UndoResult = { status: 'undone' } | { status: 'refused'; reason: UndoRefusal };

/** Writes the entry's previous values as a new change. */
export function undoHistoryEntry(budget: Budget, entryId: number): UndoResult {
  const { database } = budget;
  const entry = database.selectRow(queryBuilder.selectFrom('client_history').selectAll().where('id', '=', entryId));
  if (entry === null || entry.is_undone === 1) {
    return { status: 'refused', reason: 'alreadyUndone' };
  }
  const rowChanges = mergeRowChanges(JSON.parse(entry.row_changes));
  if (rowChanges.some((rowChange) => hasChangedSince(database, rowChange))) {
    return { status: 'refused', reason: 'changedSince' };
  }
  commitChange(budget, `Undid “${entry.description}”`, (change) => {
    rowChanges.forEach((rowChange) => revertRow(change, rowChange));
    database.runStatement(queryBuilder.updateTable('client_history').set({ is_undone: 1 }).where('id', '=', entryId));
  });
  return { status: 'undone' };
}

/** Combines the writes to each row: a cell keeps its first previous value and its last value. */
function mergeRowChanges(rowChanges: RowChange[]): RowChange[] {
  const mergedRows = new Map<string, RowChange>();
  for (const { cells, ...row } of rowChanges) {
    const rowKey = `${row.table}/${row.rowId}`;
    const mergedRow: RowChange = mergedRows.get(rowKey) ?? { ...row, cells: [] };
    mergedRows.set(rowKey, mergedRow);
    for (const cell of cells) {
      const mergedCell = mergedRow.cells.find(({ column }) => column === cell.column);
      if (mergedCell === undefined) {
        mergedRow.cells.push({ ...cell });
      } else {
        mergedCell.value = cell.value;
      }
    }
  }
  return [...mergedRows.values()];
}

function hasChangedSince(database: Database, { table, rowId, cells }: RowChange): boolean {
  const row = database.selectRow<Record<string, SqlValue>>(`SELECT * FROM ${table} WHERE id = ?`, [rowId]);
  return cells.some(({ column, value }) => row?.[column] !== value);
}

/** An inserted row is never set back to nulls, because a null in a required column blocks the official clients. */
function revertRow(change: Change, { table, rowId, isInsert, cells }: RowChange): void {
  if (!isInsert || table === 'notes' || table === 'preferences') {
    change.updateRow(table, rowId, Object.fromEntries(cells.map((cell) => [cell.column, cell.previousValue])));
  } else if (table === 'zero_budgets' || table === 'reflect_budgets') {
    change.updateRow(table, rowId, { amount: 0, carryover: 0, goal: null, long_goal: null });
  } else if (table === 'zero_budget_months') {
    change.updateRow(table, rowId, { buffered: 0 });
  } else if (table !== 'category_mapping' && table !== 'payee_mapping') {
    change.deleteRow(table, rowId);
  }
}
