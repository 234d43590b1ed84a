import { toDayNumber } from '../dates/day-number';
import { areMerchantsSimilar } from './are-merchants-similar';
import { isWithdrawn, type DownloadCoverage } from './download-coverage';
import type { DraftedImport } from './drafted-import';
import { isCaptured, WALLET_ID_PREFIX, type ImportRecord } from './import-entry';
import { MAX_MATCH_DAY_COUNT, type MatchCandidate } from './list-match-candidates';

/** A bank can date a payment this many days after the tap or the message. */
const MAX_POSTING_DAY_COUNT = 3;

interface Pair {
  item: DraftedImport;
  candidate: MatchCandidate;
  /** Positive when the candidate is later than the record. */
  dayOffset: number;
  hasSamePayee: boolean;
}

/** Pairs records with candidates of the same account and amount: the same payee first, then the nearest date. */
export function findMatches(
  items: DraftedImport[],
  candidates: MatchCandidate[],
  coverage?: DownloadCoverage,
): Map<DraftedImport, MatchCandidate> {
  const candidatesByAmount = Object.groupBy(candidates, (candidate) => String(candidate.amount));
  const pairs = items.flatMap((item) =>
    (candidatesByAmount[item.draft.amount] ?? [])
      .filter(
        (candidate) =>
          candidate.accountId === item.draft.accountId && !hasOtherRecord(candidate, item.entry.record, coverage),
      )
      .flatMap((candidate) => createPair(item, candidate) ?? [])
      .filter(isPlausible),
  );
  const matches = new Map<DraftedImport, MatchCandidate>();
  const matchedCandidates = new Set<MatchCandidate>();
  for (const { item, candidate } of pairs.sort(comparePairs)) {
    if (!matches.has(item) && !matchedCandidates.has(candidate)) {
      matches.set(item, candidate);
      matchedCandidates.add(candidate);
    }
  }
  return matches;
}

/** A source reports each payment once, so its second record is a second payment, unless it has withdrawn the first. */
function hasOtherRecord(
  candidate: MatchCandidate,
  { id, source, importedId }: ImportRecord,
  coverage?: DownloadCoverage,
): boolean {
  const canReplace = coverage !== undefined && !coverage.knownRecordIds.has(id);
  const hasEntry = candidate.entries.some(
    ({ record, mergedSources }) =>
      mergedSources.includes(source) || (record.source === source && !(canReplace && isWithdrawn(record, coverage))),
  );
  if (hasEntry) {
    return true;
  }
  if (candidate.importedId === null) {
    const isCapturedByOtherPhone = candidate.merchant !== null && candidate.entries.length === 0;
    return source === 'tap' && isCapturedByOtherPhone;
  }
  if (source !== (candidate.importedId.startsWith(WALLET_ID_PREFIX) ? 'wallet' : 'bank')) {
    return false;
  }
  return (
    coverage?.importedIds.has(candidate.importedId) ||
    (importedId !== null && !(canReplace && coverage.coversRecord(candidate)))
  );
}

function createPair(item: DraftedImport, candidate: MatchCandidate): Pair | null {
  const { date, payeeId, importedPayee } = item.draft;
  const dayOffset = toDayNumber(candidate.date) - toDayNumber(date);
  if (Math.abs(dayOffset) > MAX_MATCH_DAY_COUNT) {
    return null;
  }
  const hasSamePayee =
    (payeeId !== null && payeeId === candidate.payeeId) ||
    [candidate.merchant, candidate.payeeName].some((name) => name !== null && areMerchantsSimilar(name, importedPayee));
  return { item, candidate, dayOffset, hasSamePayee };
}

function isPlausible({ item, candidate, dayOffset, hasSamePayee }: Pair): boolean {
  const { source, merchant } = item.entry.record;
  if (isCaptured(source)) {
    // A transfer's payee has no name. A message can report a transfer under any name, but a tap is a purchase.
    const hasPayee = source === 'tap' ? candidate.payeeId !== null : Boolean(candidate.payeeName);
    const hasOtherPayee = !hasSamePayee && merchant !== null && (hasPayee || candidate.merchant !== null);
    return dayOffset >= 0 && dayOffset <= MAX_POSTING_DAY_COUNT && !hasOtherPayee;
  }
  // A bank's date precedes the day of the tap only because of time zones.
  const isTap = candidate.entries.some(({ record }) => record.source === 'tap');
  return dayOffset <= (isTap ? 1 : MAX_MATCH_DAY_COUNT);
}

function comparePairs(first: Pair, second: Pair): number {
  return (
    Number(second.hasSamePayee) - Number(first.hasSamePayee) ||
    Math.abs(first.dayOffset) - Math.abs(second.dayOffset) ||
    Number(first.candidate.importedId !== null) - Number(second.candidate.importedId !== null)
  );
}
