import type { RowChange } from '../../changes/change';
import type { SqlValue } from '../../database/sqlite-connection';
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
