import type { Database } from '../../storage/database/database';
import type { ImportEntry, ImportRecord, PossibleMatch } from '../import-entry';
import { countDaysBetween } from '../matching/compare-with-own-report';
import type { MatchCandidate } from '../matching/match-types';
import { listEntriesByPossibleMatch } from '../queue/queries';
import { enqueueEntry } from '../queue/transitions';

/** Returns `entry` with `candidates` as its open questions, besides the one about a record that it repeats. */
export function setPossibleMatches(entry: ImportEntry, candidates: MatchCandidate[]): ImportEntry {
  const rejectedMatches = entry.possibleMatches.filter(({ isRejected }) => isRejected);
  const openMatches = [...listRepeatedRecords(entry.record), ...candidates.map(toPossibleMatch)].filter(
    (match) => !rejectedMatches.some(({ id }) => id === match.id),
  );
  return { ...entry, possibleMatches: [...rejectedMatches, ...openMatches] };
}

/** Returns the present state of the payment that `match` describes, or null when it was deleted or replaced since. */
export function findCandidate(candidates: MatchCandidate[], match: PossibleMatch): MatchCandidate | null {
  // A schedule's id stands for each of its dates.
  const getDayDistance = ({ date }: MatchCandidate): number => Math.abs(countDaysBetween(date, match.date));
  const [candidate = null] = candidates
    .filter(({ ids, kind }) => ids.includes(match.id) && (kind !== 'deleted' || match.kind === 'deleted'))
    .sort((first, second) => getDayDistance(first) - getDayDistance(second));
  return candidate;
}

/** Removes `candidate` from the questions of the other records of `record.source`, which reports each payment once. */
export function withdrawQuestions(database: Database, record: ImportRecord, { ids }: MatchCandidate): void {
  for (const entry of listEntriesByPossibleMatch(database, ids)) {
    if (entry.record.source === record.source && entry.record.id !== record.id) {
      enqueueEntry(database, {
        ...entry,
        possibleMatches: entry.possibleMatches.filter(({ id }) => !ids.includes(id)),
      });
    }
  }
}

function toPossibleMatch(candidate: MatchCandidate): PossibleMatch {
  const { ids, kind, date, amount, payeeId, payeeName, reports, schedule } = candidate;
  const name = payeeName || (reports[0]?.merchant ?? schedule?.name ?? null);
  return { id: ids[0], kind, date, amount, payeeId, name, isRejected: false };
}

function listRepeatedRecords({ repeatedRecordId: id, date, amount, merchant }: ImportRecord): PossibleMatch[] {
  return id === undefined || amount === null
    ? []
    : [{ id, kind: 'repeatedRecord', date, amount, payeeId: null, name: merchant, isRejected: false }];
}
