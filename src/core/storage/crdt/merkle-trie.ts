import { merkle } from '@actual-app/crdt';
import { calculateMurmurHash } from './calculate-murmur-hash';
import type { Timestamp } from './timestamp';

/** A node holds the XOR of the timestamp hashes below it. The path to a leaf is its minute since 1970 in base 3. */
export interface TrieNode {
  hash?: number;
  '0'?: TrieNode;
  '1'?: TrieNode;
  '2'?: TrieNode;
}

type TrieKey = '0' | '1' | '2';

export interface MinuteHash {
  minute: number;
  hash: number;
}

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:MM'.length;

/** Returns the XOR of the hashes of `timestamps` for each minute, so that the trie is traversed once for each minute. */
export function hashTimestamps(timestamps: readonly Timestamp[]): MinuteHash[] {
  // Timestamps are ASCII, so string offsets are byte offsets. One encoder call replaces one for each timestamp.
  const bytes = new TextEncoder().encode(timestamps.join(''));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const hashesByPrefix = new Map<string, number>();
  let offset = 0;
  for (const timestamp of timestamps) {
    const prefix = timestamp.slice(0, MINUTE_PREFIX_LENGTH);
    hashesByPrefix.set(prefix, (hashesByPrefix.get(prefix) ?? 0) ^ calculateMurmurHash(view, offset, timestamp.length));
    offset += timestamp.length;
  }
  return Array.from(hashesByPrefix, ([prefix, hash]) => ({ minute: Date.parse(`${prefix}:00Z`) / 60_000, hash }));
}

/** XORs `hash` into `trie`, which it mutates and prunes as the server does: a node retains its two highest children. */
export function insertMinuteHash(trie: TrieNode, { minute, hash }: MinuteHash): void {
  let node = trie;
  node.hash = (node.hash ?? 0) ^ hash;
  for (const key of minute.toString(3)) {
    const child = (node[key as TrieKey] ??= { hash: 0 });
    child.hash = (child.hash ?? 0) ^ hash;
    if (node[0] && node[1] && node[2]) {
      delete node[0];
    }
    node = child;
  }
}

/** Returns the time from which the two logs may differ, or null when they hold the same timestamps. */
export function findDivergenceTime(localTrie: TrieNode, serverTrie: TrieNode): number | null {
  // merkle.diff treats the empty trie {} as different from { hash: 0 }.
  return (localTrie.hash ?? 0) === (serverTrie.hash ?? 0) ? null : merkle.diff(localTrie, serverTrie);
}
