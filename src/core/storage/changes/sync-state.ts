import type { Timestamp } from '../crdt/timestamp';
import type { ClientTables } from '../database/client-tables';
import type { Database } from '../database/database';

/** The `groupId` of a budget that has not been uploaded. */
export const NO_GROUP_ID = '';

export interface SyncState {
  /** Identifies the budget permanently. */
  fileId: string;
  /** Identifies the server's message log. It changes at every sync reset. */
  groupId: string;
  keyId: string | null;
  budgetName: string;
  /** Identifies this copy of the budget in timestamps. */
  nodeId: string;
  /** The next sync requests the messages after this timestamp. */
  cursor: Timestamp;
  /** Null until the first sync has converged. */
  lastSyncedAt: number | null;
  /** The server's time at the latest response. Null when that response did not state it. */
  serverTime: number | null;
  /** How far the device clock was ahead of the server's at the latest response. Negative when it was behind. */
  clockOffsetMs: number;
}

export function getSyncState(database: Database): SyncState {
  const state = database.selectRow<SyncState>(`
    SELECT file_id AS fileId, group_id AS groupId, key_id AS keyId, budget_name AS budgetName, node_id AS nodeId,
      cursor, last_synced_at AS lastSyncedAt, server_time AS serverTime, clock_offset_ms AS clockOffsetMs
    FROM client_sync_state`);
  if (state === null) {
    throw new Error('client_sync_state has no row');
  }
  return state;
}

export function updateSyncState(database: Database, values: Partial<ClientTables['client_sync_state']>): void {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  database.runStatement(`UPDATE client_sync_state SET ${assignments.join()}`, Object.values(values));
}
