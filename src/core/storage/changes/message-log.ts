import type { Message } from '../crdt/message';
import { EPOCH_TIMESTAMP, MAX_TIMESTAMP, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import { toggleTrieTimestamps } from './stored-trie';

export interface LoggedMessage extends Message {
  /** Increases in the order of arrival on this device, which a late upload makes differ from the timestamp order. */
  id: number;
}

/** A timestamp ends with the 16 characters of its writer's node id. */
export const IS_RECEIVED_SQL = 'substr(timestamp, -16) != (SELECT node_id FROM client_sync_state)';

/** Returns the latest logged timestamp below `before`. It skips one without a valid time, which a snapshot can have. */
export function getLatestTimestamp(database: Database, before: Timestamp = MAX_TIMESTAMP): Timestamp {
  const row = database.selectRow<{ timestamp: Timestamp }>(
    `SELECT timestamp FROM messages_crdt
     WHERE timestamp < ? AND unixepoch(substr(timestamp, 1, 24)) IS NOT NULL
     ORDER BY timestamp DESC LIMIT 1`,
    [before],
  );
  return row?.timestamp ?? EPOCH_TIMESTAMP;
}

/** Adds `messages`, which are in timestamp order, to the log and the trie. Returns those that were not yet logged. */
export function logMessages(database: Database, messages: readonly Message[]): readonly Message[] {
  const newMessages = filterUnloggedMessages(database, messages);
  const rows = newMessages.map(({ timestamp, dataset, row, column, value }) => [
    timestamp,
    dataset,
    row,
    column,
    value,
  ]);
  // OR FAIL saves SQLite a statement journal. After a failure the enclosing transaction rolls back.
  database.runStatement(
    `INSERT OR FAIL INTO messages_crdt (timestamp, dataset, "row", "column", value)
     SELECT value ->> '$[0]', value ->> '$[1]', value ->> '$[2]', value ->> '$[3]', value ->> '$[4]'
     FROM jsonb_each(?)`,
    [JSON.stringify(rows)],
  );
  toggleTrieTimestamps(
    database,
    newMessages.map((message) => message.timestamp),
  );
  return newMessages;
}

/** Removes `messages`, which must be logged and unsent, from the log and the trie. */
export function removeMessages(database: Database, messages: readonly Message[]): void {
  const timestamps = messages.map((message) => message.timestamp);
  database.runStatement(`DELETE FROM messages_crdt WHERE timestamp IN (${VALUE_LIST_SQL})`, [
    JSON.stringify(timestamps),
  ]);
  toggleTrieTimestamps(database, timestamps);
}

/** Returns the id of the device that wrote the message. */
export function getNodeId({ timestamp }: Message): string {
  return timestamp.slice(timestamp.lastIndexOf('-') + 1);
}

/** Returns every message for the row `rowId`, in timestamp order. */
export function listRowMessages(database: Database, table: string, rowId: string): LoggedMessage[] {
  return database.selectRows('SELECT * FROM messages_crdt WHERE dataset = ? AND "row" = ? ORDER BY +timestamp', [
    table,
    rowId,
  ]);
}

/** Returns the other devices' messages for `rowIds` that arrived after message `afterId`, in timestamp order. */
export function listReceivedMessages(
  database: Database,
  table: string,
  rowIds: readonly string[],
  afterId: number,
): LoggedMessage[] {
  return database.selectRows<LoggedMessage>(
    `SELECT * FROM messages_crdt
     WHERE dataset = ? AND "row" IN (${VALUE_LIST_SQL}) AND +id > ? AND ${IS_RECEIVED_SQL} ORDER BY +timestamp`,
    [table, JSON.stringify(rowIds), afterId],
  );
}

export function hasReceivedMessages(database: Database, afterId: number): boolean {
  return (
    database.selectRow(`SELECT 1 FROM messages_crdt WHERE id > ? AND ${IS_RECEIVED_SQL} LIMIT 1`, [afterId]) !== null
  );
}

export function getLastMessageId(database: Database): number {
  return database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM messages_crdt')?.id ?? 0;
}

function filterUnloggedMessages(database: Database, messages: readonly Message[]): readonly Message[] {
  const loggedRows = database.selectRows<{ timestamp: Timestamp }>(
    'SELECT timestamp FROM messages_crdt WHERE timestamp BETWEEN ? AND ?',
    [messages[0]?.timestamp ?? null, messages.at(-1)?.timestamp ?? null],
  );
  const loggedTimestamps = new Set(loggedRows.map((row) => row.timestamp));
  return loggedRows.length === 0 ? messages : messages.filter((message) => !loggedTimestamps.has(message.timestamp));
}
