import type { ClientTables } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import type { RowChange } from '../../storage/changes/change';
import { type ChangeDescription, parseChangeDescription } from '../../storage/changes/change-description';

/** One commit of a history entry. Work that `createBatchCommitter` commits has several, and any other entry has one. */
export interface HistoryChunk {
  timeMs: number;
  description: ChangeDescription;
  rowChanges: RowChange[];
}

export interface HistoryEntry {
  id: number;
  timeMs: number;
  description: ChangeDescription;
  isUndone: boolean;
}

/** A larger entry is listed without being parsed. The sync status of one account takes about 250 bytes. */
const MAX_STATUS_BYTE_COUNT = 10_000;

/** The entry holds only the status that a bank sync records, or a device's name, so there is nothing to undo. */
const IS_BOOKKEEPING_SQL = `octet_length(row_changes) <= ${MAX_STATUS_BYTE_COUNT} AND json_valid(row_changes)
  AND NOT EXISTS (
    SELECT 1 FROM json_each(row_changes) row_change, json_each(row_change.value, '$.cells') cell
    WHERE cell.value ->> '$.column' NOT IN ('last_sync', 'bank_sync_status', 'balance_current')
      AND row_change.value ->> '$.rowId' NOT LIKE 'sync-reimport-deleted-%'
      AND row_change.value ->> '$.rowId' NOT LIKE 'budgetclient:device_name:%')`;

/** Returns the newest `limit` changes that were made on this phone. */
export function listHistoryEntries(database: Database, limit: number): HistoryEntry[] {
  const rows = database.selectRows<Omit<ClientTables['client_history'], 'row_changes' | 'batch_id'>>(
    `SELECT id, created_at, description, is_undone FROM client_history entry
     WHERE batch_id IS NULL
       AND (EXISTS (SELECT 1 FROM client_history WHERE batch_id = entry.id) OR NOT (${IS_BOOKKEEPING_SQL}))
     ORDER BY id DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({
    id: row.id,
    timeMs: row.created_at,
    description: parseChangeDescription(row.description),
    isUndone: row.is_undone === 1,
  }));
}

/** Returns the ids of the chunks of entry `historyEntryId` that are not undone, newest first. */
export function listUndoableChunkIds(database: Database, historyEntryId: number): number[] {
  return database
    .selectRows<{ id: number }>(
      'SELECT id FROM client_history WHERE (id = ? OR batch_id = ?) AND is_undone = 0 ORDER BY id DESC',
      [historyEntryId, historyEntryId],
    )
    .map(({ id }) => id);
}

export function getHistoryChunk(database: Database, chunkId: number): HistoryChunk {
  const row = database.selectRow<{ created_at: number; description: string; row_changes: string }>(
    'SELECT created_at, description, row_changes FROM client_history WHERE id = ?',
    [chunkId],
  );
  if (row === null) {
    throw new Error(`client_history has no row with id ${chunkId}`);
  }
  return {
    timeMs: row.created_at,
    description: parseChangeDescription(row.description),
    rowChanges: JSON.parse(row.row_changes),
  };
}
