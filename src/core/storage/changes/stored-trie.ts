import { type } from 'arktype';
import { hashTimestamps, insertMinuteHash, type MinuteHash, type TrieNode } from '../crdt/merkle-trie';
import { EPOCH_TIMESTAMP, type Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { parseJson } from '../../foundation/text/parse-json';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';

// The trie is about 100 kB of JSON, too much to rewrite for each edit. A write stores its hashes in
// client_pending_hashes, in its own transaction, and a sync merges them into the trie.

const CHUNK_SIZE = 1000;

const storedClockSchema = type({ timestamp: 'string', merkle: { 'hash?': 'number' } });

/** XORs `timestamps` into the trie. A second call with the same timestamps removes them. */
export function toggleTrieTimestamps(database: Database, timestamps: readonly Timestamp[]): void {
  // SQLite has no XOR operator.
  database.runStatement(
    `INSERT INTO client_pending_hashes (minute, hash)
     SELECT value ->> 'minute', value ->> 'hash' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET hash = (hash | excluded.hash) - (hash & excluded.hash)`,
    [JSON.stringify(hashTimestamps(timestamps))],
  );
}

/** Merges one chunk of pending hashes. Returns the trie once it covers the whole log, and null until then. */
export function mergePendingHashes(database: Database): TrieNode | null {
  return database.runUnflushedTransaction(() => {
    const row = database.selectRow<{ clock: string | null }>('SELECT clock FROM messages_clock WHERE id = 1');
    const clock = parseJson(row?.clock ?? null, storedClockSchema) ?? { timestamp: EPOCH_TIMESTAMP, merkle: {} };
    const minuteHashes = database.selectRows<MinuteHash>(
      `DELETE FROM client_pending_hashes
       WHERE minute IN (SELECT minute FROM client_pending_hashes ORDER BY minute LIMIT ${CHUNK_SIZE})
       RETURNING minute, hash`,
    );
    if (minuteHashes.length > 0) {
      minuteHashes.forEach((minuteHash) => insertMinuteHash(clock.merkle, minuteHash));
      database.runStatement('REPLACE INTO messages_clock (id, clock) VALUES (1, ?)', [JSON.stringify(clock)]);
    }
    return minuteHashes.length < CHUNK_SIZE ? clock.merkle : null;
  });
}

/** Merges the pending hashes in chunks, until the stored trie covers the whole log. */
export async function mergeAllPendingHashes(database: Database): Promise<void> {
  while (mergePendingHashes(database) === null) {
    await yieldToEventLoop();
  }
}

/**
 * Repairs a trie that does not match the log, which a snapshot from another client can contain. After an interruption
 * the trie still does not match, so the next sync rebuilds it again.
 */
export async function rebuildTrie(database: Database, signal?: AbortSignal): Promise<void> {
  database.runTransaction(() => {
    database.runStatement('DELETE FROM messages_clock');
    database.runStatement('DELETE FROM client_pending_hashes');
  });
  // An edit between two chunks has a higher id, and adds its own hashes.
  const lastId = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM messages_crdt')?.id ?? 0;
  let previousId = 0;
  while (previousId < lastId) {
    const rows = database.selectRows<{ id: number; timestamp: Timestamp }>(
      `SELECT id, timestamp FROM messages_crdt WHERE id > ? AND id <= ? ORDER BY id LIMIT ${CHUNK_SIZE}`,
      [previousId, lastId],
    );
    const timestamps = rows.map((row) => row.timestamp);
    database.runUnflushedTransaction(() => toggleTrieTimestamps(database, timestamps));
    previousId = rows.at(-1)?.id ?? lastId;
    await yieldToEventLoop(signal);
  }
}
