import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';

/** The largest number of rows that one change, or its undo, can write without a noticeable pause. */
export const MAX_BULK_ROW_COUNT = 500;

/** For each selected id, every row of its split or else its own row. */
const OWN_ROWS_SQL = `
  SELECT selected.id AS selectedId, own.id, own.transferred_id AS transferId
  FROM (SELECT id, IIF(isChild, parent_id, id) AS wholeId FROM transactions WHERE id IN (${VALUE_LIST_SQL})) selected
  CROSS JOIN transactions own ON (own.id = wholeId OR own.parent_id = wholeId) AND +own.tombstone = 0`;

/**
 * The longest prefix of `transactionIds` within `MAX_BULK_ROW_COUNT`, counting split lines and the counterparts of
 * transfers. It always includes the first id.
 */
export function limitBulkSelection(database: Database, transactionIds: readonly string[]): string[] {
  const candidateIds = transactionIds.slice(0, MAX_BULK_ROW_COUNT);
  const rows = database.selectRows<{ selectedId: string; id: string; transferId: string | null }>(OWN_ROWS_SQL, [
    JSON.stringify(candidateIds),
  ]);
  const rowsBySelectedId = Object.groupBy(rows, (row) => row.selectedId);
  const affectedIds = new Set<string>();
  for (const [index, selectedId] of candidateIds.entries()) {
    rowsBySelectedId[selectedId]?.forEach(({ id, transferId }) => affectedIds.add(id).add(transferId ?? id));
    if (index > 0 && affectedIds.size > MAX_BULK_ROW_COUNT) {
      return candidateIds.slice(0, index);
    }
  }
  return candidateIds;
}
