import type { Database } from '../database/database';
import { queryBuilder } from '../database/query-builder';

export interface HistoryEntry {
  id: number;
  timeMs: number;
  description: string;
  isUndone: boolean;
}

/** The newest `limit` changes that were made on this phone. */
export function listHistoryEntries(database: Database, limit: number): HistoryEntry[] {
  const rows = database.selectRows(
    queryBuilder
      .selectFrom('client_history')
      .select(['id', 'created_at', 'description', 'is_undone'])
      .orderBy('id', 'desc')
      .limit(limit),
  );
  return rows.map((row) => ({
    id: row.id,
    timeMs: row.created_at,
    description: row.description,
    isUndone: row.is_undone === 1,
  }));
}
