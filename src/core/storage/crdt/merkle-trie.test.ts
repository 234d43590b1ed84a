import { merkle, Timestamp } from '@actual-app/crdt';
import * as fc from 'fast-check';
import { findDivergenceTime, hashTimestamps, insertMinuteHash } from './merkle-trie';
import { getLowerBoundTimestamp } from './timestamp';

function buildTrie(timestamps) {
  const trie = {};
  hashTimestamps(timestamps).forEach((minuteHash) => insertMinuteHash(trie, minuteHash));
  return trie;
}

describe('insertMinuteHash', () => {
  it('stores the signed MurmurHash3 of a timestamp', () => {
    expect(buildTrie(['2027-01-07T12:34:56.789Z-000A-0123456789abcdef']).hash).toBe(-884490129);
  });

  it('builds the official pruned trie from timestamps in any order', async () => {
    const offsets = fc.uniqueArray(fc.nat(5000), { minLength: 1, maxLength: 200, size: 'max' });

    await fc.assert(
      fc.property(offsets, (values) => {
        const timestamps = values.map((offset) => getLowerBoundTimestamp(Date.UTC(2027, 0) + offset * 20_000));
        const officialTrie = timestamps.reduce(
          (trie, timestamp) => merkle.insert(trie, Timestamp.parse(timestamp)),
          {},
        );
        expect(buildTrie(timestamps)).toEqual(merkle.prune(officialTrie));
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('findDivergenceTime', () => {
  it('treats both forms of the empty trie as equal', () => {
    expect(findDivergenceTime({ hash: 0 }, {})).toBeNull();
  });
});
