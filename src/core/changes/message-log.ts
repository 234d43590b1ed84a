import type { Message } from '../crdt/message';
import { EPOCH_TIMESTAMP, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { toggleTrieTimestamps } from './stored-trie';

/** The state of the logical clock: the next local timestamp follows every logged one. */
export function getLatestTimestamp(database: Database): Timestamp {
  const row = database.selectRow<{ timestamp: Timestamp | null }>(
    'SELECT max(timestamp) AS timestamp FROM messages_crdt',
  );
  return row?.timestamp ?? EPOCH_TIMESTAMP;
}

/** Adds `messages` to the log and the trie, and returns those that were not already logged. */
export function logMessages(database: Database, messages: readonly Message[]): readonly Message[] {
  const newMessages = removeLoggedMessages(database, messages);
  const rows = newMessages.map(({ timestamp, dataset, row, column, value }) => [
    timestamp,
    dataset,
    row,
    column,
    value,
  ]);
  database.runStatement(
    `INSERT INTO messages_crdt (timestamp, dataset, "row", "column", value)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  toggleTrieTimestamps(
    database,
    newMessages.map((message) => message.timestamp),
  );
  return newMessages;
}

function removeLoggedMessages(database: Database, messages: readonly Message[]): readonly Message[] {
  const latestTimestamp = getLatestTimestamp(database);
  const candidates = messages.map((message) => message.timestamp).filter((timestamp) => timestamp <= latestTimestamp);
  const loggedRows = database.selectRows<{ timestamp: Timestamp }>(
    'SELECT timestamp FROM messages_crdt WHERE timestamp IN (SELECT value FROM json_each(?))',
    [JSON.stringify(candidates)],
  );
  const loggedTimestamps = new Set(loggedRows.map((row) => row.timestamp));
  return messages.filter((message) => !loggedTimestamps.has(message.timestamp));
}

export function listLoggedMessages(database: Database, after: Timestamp, maxMessageCount: number): Message[] {
  return database.selectRows<Message>(
    'SELECT timestamp, dataset, "row", "column", value FROM messages_crdt WHERE timestamp > ? ORDER BY timestamp LIMIT ?',
    [after, maxMessageCount],
  );
}
