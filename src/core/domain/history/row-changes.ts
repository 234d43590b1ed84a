import type { Change, RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import type { SyncedTableName } from '../../storage/database/synced-tables';

const EMPTY_BUDGET_VALUES = { amount: 0, carryover: 0, goal: null, long_goal: null };

/** The tables without a tombstone, and the values that make one of their rows equivalent to no row. */
const EMPTY_VALUES_BY_TABLE: Partial<Record<SyncedTableName, Record<string, SqlValue>>> = {
  category_mapping: {},
  notes: { note: null },
  payee_mapping: {},
  preferences: { value: null },
  reflect_budgets: EMPTY_BUDGET_VALUES,
  zero_budget_months: { buffered: 0 },
  zero_budgets: EMPTY_BUDGET_VALUES,
};

/** Returns whether rows of `table` can be deleted. In any other table, an absent row is equivalent to an empty one. */
export function hasTombstoneColumn(table: SyncedTableName): boolean {
  return EMPTY_VALUES_BY_TABLE[table] === undefined;
}

/** Writes the previous values of `rowChanges`, which has one element for each row. */
export function revertRowChanges(change: Change, rowChanges: readonly RowChange[]): void {
  for (const table of new Set(rowChanges.map((rowChange) => rowChange.table))) {
    const tableChanges = rowChanges.filter((rowChange) => rowChange.table === table);
    const rows = tableChanges.map((rowChange) => ({ ...getRevertedValues(rowChange), id: rowChange.rowId }));
    change.writeRows(table, rows, { isRelative: tableChanges.every(({ isRelative }) => isRelative) || undefined });
  }
}

/** Returns the result of `readResult` while the rows of `rowChanges` have their previous values. It stores nothing. */
export function readWithRevertedRows<Value>(
  database: Database,
  rowChanges: readonly RowChange[],
  readResult: () => Value,
): Value {
  return database.runAndRollBack(() => {
    for (const rowChange of rowChanges) {
      for (const [column, value] of Object.entries(getRevertedValues(rowChange))) {
        if (value !== undefined) {
          database.runStatement(`UPDATE ${rowChange.table} SET ${column} = ? WHERE id = ?`, [value, rowChange.rowId]);
        }
      }
    }
    return readResult();
  });
}

/**
 * Returns the values that revert a write. An inserted row is never set back to nulls, because a null in a required
 * column blocks the official clients.
 */
function getRevertedValues({ table, isInsert, cells }: RowChange): Record<string, SqlValue | undefined> {
  if (!isInsert) {
    return Object.fromEntries(cells.map(({ column, previousValue }) => [column, previousValue]));
  }
  const emptyValues = EMPTY_VALUES_BY_TABLE[table];
  return emptyValues === undefined
    ? { tombstone: 1 }
    : Object.fromEntries(cells.map(({ column }) => [column, emptyValues[column]]));
}

/** Combines the writes to each row: a cell keeps its first previous value and its last value. */
export function mergeRowChanges(rowChanges: readonly RowChange[]): RowChange[] {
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
