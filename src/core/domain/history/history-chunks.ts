import type { RowChange } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';

/** One commit of a history entry. Work that `createBatchCommitter` commits has several, and any other entry has one. */
export interface HistoryChunk {
  timeMs: number;
  description: string;
  rowChanges: RowChange[];
}

/** Returns the ids of the chunks of entry `entryId` that are not undone, newest first. */
export function listUndoableChunkIds(database: Database, entryId: number): number[] {
  return database
    .selectRows<{ id: number }>(
      'SELECT id FROM client_history WHERE (id = ? OR batch_id = ?) AND is_undone = 0 ORDER BY id DESC',
      [entryId, entryId],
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
  return { timeMs: row.created_at, description: row.description, rowChanges: JSON.parse(row.row_changes) };
}
