import type { Database } from '../../storage/database/database';
import type { SyncedTableName } from '../../storage/database/synced-tables';

/** The columns of a row that an edit or a sync wrote after a history entry. */
export type ListLaterColumns = (table: SyncedTableName, rowId: string) => string[];

/**
 * Messages are compared by id, which is their order of arrival, because a sync can deliver an older timestamp later.
 * Messages logged after this call are ignored.
 */
export function createLaterColumnLister(database: Database, entryMessageId: number): ListLaterColumns {
  const latestMessageId = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM messages_crdt')?.id;
  return (table, rowId) =>
    database
      .selectRows<{ column: string }>(
        'SELECT DISTINCT "column" FROM messages_crdt WHERE dataset = ? AND "row" = ? AND +id > ? AND +id <= ?',
        [table, rowId, entryMessageId, latestMessageId ?? 0],
      )
      .map(({ column }) => column);
}
