import type { RowChange } from '../../changes/change';
import type { Database } from '../../database/database';
import { VALUE_LIST_SQL } from '../../database/sql-condition';
import { getRowKey } from './unsent-writes';

export const LINK_COLUMNS = ['parent_id', 'transferred_id'];

/** Returns `transactionIds` and every transaction that they reach through splits and transfers. */
export function listLinkedTransactionIds(database: Database, transactionIds: readonly string[]): string[] {
  const rows = database.selectRows<{ id: string }>(
    `WITH RECURSIVE linked (id) AS (
       ${VALUE_LIST_SQL}
       UNION SELECT t.parent_id FROM linked CROSS JOIN transactions t USING (id)
       UNION SELECT t.transferred_id FROM linked CROSS JOIN transactions t USING (id)
       UNION SELECT t.id FROM linked CROSS JOIN transactions t ON t.parent_id = linked.id)
     SELECT id FROM linked WHERE id IS NOT NULL`,
    [JSON.stringify(transactionIds)],
  );
  return rows.map((row) => row.id);
}

/** Returns the row of `write` and, for a transaction, the rows that are linked to it before or after the write. */
export function listLinkedRowIds(database: Database, { table, rowId, cells }: RowChange): string[] {
  const linkIds = cells
    .filter(({ column }) => LINK_COLUMNS.includes(column))
    .flatMap(({ previousValue, value }) => [previousValue, value])
    .filter((id) => typeof id === 'string');
  return table === 'transactions' ? listLinkedTransactionIds(database, [rowId, ...linkIds]) : [rowId];
}

/** Groups `writes` by row, keeping their order. The rows of one split or transfer share a group. */
export function groupByLinkedRows<Write extends RowChange>(database: Database, writes: readonly Write[]): Write[][] {
  // A disjoint-set forest of row keys.
  const parentKeys = new Map<string, string>();
  const findRootKey = (key: string): string => {
    const parentKey = parentKeys.get(key) ?? key;
    return parentKey === key ? key : findRootKey(parentKey);
  };
  for (const write of writes) {
    for (const rowId of listLinkedRowIds(database, write)) {
      parentKeys.set(findRootKey(getRowKey({ table: write.table, rowId })), findRootKey(getRowKey(write)));
    }
  }
  return [...Map.groupBy(writes, (write) => findRootKey(getRowKey(write))).values()];
}
