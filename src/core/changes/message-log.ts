import type { Message } from '../crdt/message';
import { EPOCH_TIMESTAMP, MAX_TIMESTAMP, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { toggleTrieTimestamps } from './stored-trie';

/** The latest logged timestamp below `before`. It skips a timestamp without a valid time, which a snapshot can hold. */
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
  const newMessages = removeLoggedMessages(database, messages);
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

function removeLoggedMessages(database: Database, messages: readonly Message[]): readonly Message[] {
  const loggedRows = database.selectRows<{ timestamp: Timestamp }>(
    'SELECT timestamp FROM messages_crdt WHERE timestamp BETWEEN ? AND ?',
    [messages[0]?.timestamp ?? null, messages.at(-1)?.timestamp ?? null],
  );
  const loggedTimestamps = new Set(loggedRows.map((row) => row.timestamp));
  return loggedRows.length === 0 ? messages : messages.filter((message) => !loggedTimestamps.has(message.timestamp));
}
