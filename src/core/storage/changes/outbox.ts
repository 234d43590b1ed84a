import type { Message } from '../crdt/message';
import { EPOCH_TIMESTAMP, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';

export interface OutboxMessage extends Message {
  historyEntryId: number;
}

const OUTBOX_MESSAGES_SQL = 'client_outbox CROSS JOIN messages_crdt USING (timestamp)';
const IS_WITHHELD_SQL = '(dataset, "column") IN (SELECT table_name, column_name FROM client_withheld_columns)';

export function addToOutbox(database: Database, historyEntryId: number, timestamps: readonly Timestamp[]): void {
  database.runStatement('INSERT INTO client_outbox (history_id, timestamp) SELECT ?, value FROM json_each(?)', [
    historyEntryId,
    JSON.stringify(timestamps),
  ]);
}

/** Returns the oldest unsent messages after `after`, without those for withheld columns. */
export function listOutboxMessages(
  database: Database,
  maxMessageCount: number,
  after: Timestamp = EPOCH_TIMESTAMP,
): OutboxMessage[] {
  return database.selectRows<OutboxMessage>(
    `SELECT timestamp, dataset, "row", "column", value, history_id AS historyEntryId
     FROM ${OUTBOX_MESSAGES_SQL}
     WHERE timestamp > ? AND NOT ${IS_WITHHELD_SQL}
     ORDER BY timestamp LIMIT ?`,
    [after, maxMessageCount],
  );
}

/** Returns the oldest logged messages after `after` that are not in the outbox. */
export function listAcknowledgedMessages(database: Database, after: Timestamp, maxMessageCount: number): Message[] {
  return database.selectRows<Message>(
    `SELECT timestamp, dataset, "row", "column", value FROM messages_crdt
     WHERE timestamp > ? AND timestamp NOT IN (SELECT timestamp FROM client_outbox)
     ORDER BY timestamp LIMIT ?`,
    [after, maxMessageCount],
  );
}

/** Returns the log id of the earliest unsent message, or null when the outbox is empty. */
export function findFirstUnsentId(database: Database): number | null {
  return database.selectRow<{ id: number | null }>(`SELECT min(id) AS id FROM ${OUTBOX_MESSAGES_SQL}`)?.id ?? null;
}

export function listOutboxTimestamps(database: Database): Timestamp[] {
  return database
    .selectRows<{ timestamp: Timestamp }>('SELECT timestamp FROM client_outbox')
    .map((row) => row.timestamp);
}

export function removeFromOutbox(database: Database, messages: readonly Message[]): void {
  database.runStatement(`DELETE FROM client_outbox WHERE timestamp IN (${VALUE_LIST_SQL})`, [
    JSON.stringify(messages.map((message) => message.timestamp)),
  ]);
}

/** Returns the number of history entries that have an unsent message. */
export function countUnsentChanges(database: Database): number {
  const row = database.selectRow<{ count: number }>(
    `SELECT count(DISTINCT IFNULL(batch_id, id)) AS count FROM client_history
     WHERE id IN (SELECT history_id FROM client_outbox)`,
  );
  return row?.count ?? 0;
}

/** Returns whether an unsent message is for a column that the server's version of Actual lacks. */
export function hasWithheldMessages(database: Database): boolean {
  return database.selectRow(`SELECT 1 FROM ${OUTBOX_MESSAGES_SQL} WHERE ${IS_WITHHELD_SQL} LIMIT 1`) !== null;
}
