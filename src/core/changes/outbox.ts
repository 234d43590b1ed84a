import { serializeValue, type Message } from '../crdt/message';
import type { Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { queryBuilder, toSqlList } from '../database/query-builder';
import type { SqlValue } from '../database/sqlite-connection';

/** `previousValue` and `isInsert` tell whether an unsent edit still applies after a sync reset. */
export interface OutboxEntry {
  timestamp: Timestamp;
  previousValue: SqlValue;
  isInsert: boolean;
}

export function addToOutbox(database: Database, historyEntryId: number, entries: readonly OutboxEntry[]): void {
  const rows = entries.map((entry) => [entry.timestamp, serializeValue(entry.previousValue), entry.isInsert]);
  database.runStatement(
    `INSERT INTO client_outbox (history_id, timestamp, previous_value, is_insert)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [historyEntryId, JSON.stringify(rows)],
  );
}

/** The oldest unsent messages. */
export function listOutboxMessages(database: Database, maxMessageCount: number): Message[] {
  return database.selectRows<Message>(
    `SELECT timestamp, dataset, "row", "column", value
     FROM client_outbox CROSS JOIN messages_crdt USING (timestamp)
     ORDER BY timestamp LIMIT ?`,
    [maxMessageCount],
  );
}

export function removeFromOutbox(database: Database, messages: readonly Message[]): void {
  const timestamps = toSqlList(messages.map((message) => message.timestamp));
  database.runStatement(queryBuilder.deleteFrom('client_outbox').where('timestamp', 'in', timestamps));
}

/** Counts the user's actions, not their messages. */
export function countUnsentChanges(database: Database): number {
  return (
    database.selectRow<{ count: number }>('SELECT count(DISTINCT history_id) AS count FROM client_outbox')?.count ?? 0
  );
}
