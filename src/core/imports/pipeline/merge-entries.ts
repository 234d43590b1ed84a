import type { Database } from '../../storage/database/database';
import type { ImportEntry } from '../import-entry';
import { markMerged, removeReplacedEntry } from '../queue/transitions';
import { hasLowerPriority } from '../source-policies';

/** Removes the entry of `otherEntries` whose record `entry` replaces, and returns `entry` with what that one knew. */
export function replaceEarlierEntry(database: Database, entry: ImportEntry, otherEntries: ImportEntry[]): ImportEntry {
  const earlierEntries = otherEntries.filter(({ record }) => record.source === entry.record.source);
  earlierEntries.forEach((earlierEntry) => removeReplacedEntry(database, earlierEntry));
  const { mergedSources, historyId, isRestored } = earlierEntries[0] ?? entry;
  return { ...entry, mergedSources: [...new Set([...entry.mergedSources, ...mergedSources])], historyId, isRestored };
}

/** Returns the entry with the higher priority, or else `newEntry`, with what the user chose and answered for either. */
export function mergePendingEntries(database: Database, newEntry: ImportEntry, oldEntry: ImportEntry): ImportEntry {
  const [retained, merged] = hasLowerPriority(newEntry.record.source, oldEntry.record.source)
    ? [oldEntry, newEntry]
    : [newEntry, oldEntry];
  const entry: ImportEntry = {
    ...retained,
    transactionId: oldEntry.transactionId,
    // The retained record has its own amount.
    choices: { ...merged.choices, magnitude: undefined, direction: undefined, ...retained.choices },
    possibleMatches: [
      ...retained.possibleMatches.filter(({ isRejected }) => isRejected || retained === oldEntry),
      ...merged.possibleMatches.filter(({ isRejected }) => isRejected),
    ].filter(({ id }) => id !== merged.record.id),
  };
  if (merged.record.source === retained.record.source) {
    return replaceEarlierEntry(database, entry, [merged]);
  }
  markMerged(database, merged);
  return { ...entry, mergedSources: [...retained.mergedSources, ...merged.mergedSources, merged.record.source] };
}
