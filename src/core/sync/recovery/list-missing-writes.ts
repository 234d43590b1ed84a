import type { RowChange } from '../../storage/changes/change';
import { getWritableColumns } from '../../storage/changes/writable-columns';
import type { Database } from '../../storage/database/database';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import { readStoredRow, type StoredRow } from '../../domain/history/read-stored-row';
import { hasPreviousValue, isDeleted } from './apply-writes';
import type { PastChange } from './list-replay-candidates';

type RowKey = Pick<RowChange, 'table' | 'rowId'>;

/** The values that past changes wrote. A cell that holds a later change's value is not in conflict with an earlier one. */
export class KnownValues {
  private readonly lastChangeIds = new Map<string, number>();

  addChange({ id, rowChanges }: PastChange): void {
    for (const row of rowChanges) {
      row.cells.forEach(({ column, value }) => this.lastChangeIds.set(getKey(row, column, value), id));
    }
  }

  /** Whether change `changeId` or a later one wrote `value` to the cell. */
  isWrittenSince(changeId: number, row: RowKey, column: string, value: SqlValue): boolean {
    return (this.lastChangeIds.get(getKey(row, column, value)) ?? 0) >= changeId;
  }
}

function getKey({ table, rowId }: RowKey, column: string, value: SqlValue): string {
  return JSON.stringify([table, rowId, column, value]);
}

interface ReplayContext {
  oldDatabase: Database;
  newDatabase: Database;
  knownValues: KnownValues;
}

interface RowComparison {
  rowChange: RowChange;
  oldRow: StoredRow;
  newRow: StoredRow;
  /** The cells whose write the new copy lacks. */
  missingCells: RowChange['cells'];
}

/**
 * Returns the writes that repeat `pastChange` in the new copy, or none when that copy already has the change. They
 * can be applied after the old copy is deleted.
 */
export function listMissingWrites(context: ReplayContext, pastChange: PastChange): RowChange[] {
  const rows = pastChange.rowChanges.map((rowChange) => compareRow(context, pastChange.id, rowChange));
  const isPresent = rows.every(
    ({ missingCells, oldRow, newRow }) => missingCells.length === 0 || (isDeleted(oldRow) && isDeleted(newRow)),
  );
  return isPresent ? [] : rows.map((row) => getMissingWrite(context.newDatabase, row));
}

function compareRow(context: ReplayContext, changeId: number, rowChange: RowChange): RowComparison {
  const oldRow = readStoredRow(context.oldDatabase, rowChange.table, rowChange.rowId);
  const newRow = readStoredRow(context.newDatabase, rowChange.table, rowChange.rowId);
  const missingCells = rowChange.cells.filter(({ column }) => {
    const newValue = newRow[column] ?? null;
    return newValue !== oldRow[column] && !context.knownValues.isWrittenSince(changeId, rowChange, column, newValue);
  });
  return { rowChange, oldRow, newRow, missingCells };
}

function getMissingWrite(database: Database, { rowChange, oldRow, newRow, missingCells }: RowComparison): RowChange {
  const { table, isInsert, cells } = rowChange;
  if (!isDeleted(newRow)) {
    // The other cells already hold the value of this change or of a later one.
    const isNeeded = (cell: RowChange['cells'][number]): boolean =>
      missingCells.includes(cell) || hasPreviousValue(newRow, rowChange, cell);
    return { ...rowChange, cells: cells.filter(isNeeded) };
  }
  const isRestored = cells.some(({ column, value }) => column === 'tombstone' && value === 0);
  // A row of a table without tombstones is never deleted, so the new copy has only not received it.
  const needsWholeRow = isRestored || !('tombstone' in oldRow);
  if ('id' in newRow || isInsert || !needsWholeRow) {
    return rowChange;
  }
  const allCells = [...(getWritableColumns(database).get(table) ?? [])].map(
    (column) =>
      cells.find((cell) => cell.column === column) ?? { column, previousValue: null, value: oldRow[column] ?? null },
  );
  return { ...rowChange, isInsert: true, cells: allCells };
}
