import type { RowChange } from '../../storage/changes/change';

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
