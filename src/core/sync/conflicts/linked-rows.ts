import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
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

/** Returns the rows that `write` links to, before or after it. */
function listWrittenLinkIds({ cells }: RowChange): string[] {
  return cells
    .filter(({ column }) => LINK_COLUMNS.includes(column))
    .flatMap(({ previousValue, value }) => [previousValue, value])
    .filter((id) => typeof id === 'string');
}

/** Returns the transactions of `writes`, and those that are linked to them before or after the writes. */
export function listAffectedTransactionIds(database: Database, writes: readonly RowChange[]): string[] {
  const transactionIds = writes
    .filter(({ table }) => table === 'transactions')
    .flatMap((write) => [write.rowId, ...listWrittenLinkIds(write)]);
  return listLinkedTransactionIds(database, transactionIds);
}

/** Returns a function that gives the rows of one split or transfer in `writes` the same key, and any other row its own. */
export function createGroupKeyGetter(
  database: Database,
  writes: readonly RowChange[],
): (row: { table: string; rowId: string }) => string {
  const storedLinks = database.selectRows<{ id: string; linkId: string }>(
    `SELECT t.id, link.value AS linkId FROM transactions t, json_each(json_array(parent_id, transferred_id)) link
     WHERE t.id IN (${VALUE_LIST_SQL}) AND link.value IS NOT NULL`,
    [JSON.stringify(listAffectedTransactionIds(database, writes))],
  );
  const writtenLinks = writes.flatMap((write) =>
    listWrittenLinkIds(write).map((linkId) => ({ id: write.rowId, linkId })),
  );

  // A disjoint-set forest of transaction ids.
  const parentIds = new Map<string, string>();
  const findRootId = (id: string): string => {
    const parentId = parentIds.get(id) ?? id;
    return parentId === id ? id : findRootId(parentId);
  };
  [...storedLinks, ...writtenLinks].forEach(({ id, linkId }) => parentIds.set(findRootId(id), findRootId(linkId)));
  return ({ table, rowId }) => getRowKey({ table, rowId: findRootId(rowId) });
}
