import type { Database } from '../../database/database';

/** Returns the entries that history entry `historyId` saved or discarded to Pending Imports. */
export function requeueUndoneEntries(database: Database, historyId: number): void {
  database.runStatement(
    "UPDATE client_imports SET status = 'queued', is_restored = 1, history_id = NULL WHERE history_id = ?",
    [historyId],
  );
}
