import type { Message } from '../crdt/message';
import { getFutureBoundary, getNextTimestamp, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { getLatestTimestamp } from './message-log';
import { toggleTrieTimestamps } from './stored-trie';
import { getSyncState } from './sync-state';

// The clock's state is the latest logged timestamp that is not future-dated. If the clock followed a future-dated
// message, every later edit would be future-dated too, and none could be sent.

/** Returns the node id, and the lowest timestamp that is future-dated for both `deviceTime` and the server's clock. */
function readClock(database: Database, deviceTime: number): { nodeId: string; futureBoundary: Timestamp } {
  const { nodeId, serverTime } = getSyncState(database);
  return { nodeId, futureBoundary: getFutureBoundary(Math.max(deviceTime, serverTime ?? 0)) };
}

/** Returns the local `writes` as messages in timestamp order. Each follows every logged message for its cell. */
export function assignTimestamps(
  database: Database,
  deviceTime: number,
  writes: readonly Omit<Message, 'timestamp'>[],
): Message[] {
  const { nodeId, futureBoundary } = readClock(database, deviceTime);
  const present = { timestamp: getLatestTimestamp(database, futureBoundary), messages: [] as Message[] };
  const future = { timestamp: getLatestTimestamp(database), messages: [] as Message[] };
  const hasFutureMessages = future.timestamp >= futureBoundary;
  for (const { dataset, row, column, value } of writes) {
    // Only another future-dated message can replace the value of a future-dated one.
    const isCellFutureDated =
      hasFutureMessages &&
      database.selectRow(
        'SELECT 1 FROM messages_crdt WHERE dataset = ? AND "row" = ? AND "column" = ? AND timestamp >= ? LIMIT 1',
        [dataset, row, column, futureBoundary],
      ) !== null;
    const sequence = isCellFutureDated ? future : present;
    sequence.timestamp = getNextTimestamp(sequence.timestamp, deviceTime, nodeId);
    sequence.messages.push({ timestamp: sequence.timestamp, dataset, row, column, value });
  }
  return present.messages.concat(future.messages);
}

/**
 * Gives current timestamps, in the same order, to the unsent messages that were made while the device clock was ahead.
 * A message that replaced a future-dated value on the server keeps its timestamp, because it would otherwise not apply.
 */
export function reassignFutureTimestamps(database: Database, deviceTime: number): void {
  const { nodeId, futureBoundary } = readClock(database, deviceTime);
  const rows = database.selectRows<{ timestamp: Timestamp }>(
    `SELECT timestamp FROM client_outbox CROSS JOIN messages_crdt unsent USING (timestamp)
     WHERE timestamp >= ? AND NOT EXISTS (
       SELECT 1 FROM messages_crdt replaced
       WHERE (replaced.dataset, replaced."row", replaced."column") = (unsent.dataset, unsent."row", unsent."column")
         AND replaced.timestamp >= ? AND replaced.timestamp < unsent.timestamp
         AND replaced.timestamp NOT IN (SELECT timestamp FROM client_outbox))
     ORDER BY timestamp`,
    [futureBoundary, futureBoundary],
  );
  if (rows.length === 0) {
    return;
  }
  database.runTransaction(() => {
    const oldTimestamps = rows.map((row) => row.timestamp);
    const newTimestamps: Timestamp[] = [];
    let timestamp = getLatestTimestamp(database, futureBoundary);
    for (const oldTimestamp of oldTimestamps) {
      timestamp = getNextTimestamp(timestamp, deviceTime, nodeId);
      newTimestamps.push(timestamp);
      database.runStatement('UPDATE messages_crdt SET timestamp = ? WHERE timestamp = ?', [timestamp, oldTimestamp]);
      database.runStatement('UPDATE client_outbox SET timestamp = ? WHERE timestamp = ?', [timestamp, oldTimestamp]);
    }
    toggleTrieTimestamps(database, oldTimestamps.concat(newTimestamps));
  });
}
