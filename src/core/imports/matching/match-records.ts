import { isCaptured, wasQueued, type ImportEntry } from '../import-entry';
import { compareWithOwnReport, EVIDENCE, getEvidence } from './compare-with-own-report';
import {
  compareNames,
  compareWithPayment,
  countPostingDays,
  MAX_POSTING_DAY_COUNT,
  type NameAgreement,
} from './compare-with-payment';
import type { DownloadCoverage } from './download-coverage';
import type { MatchCandidate, MatchSubject, Report, Verdict } from './match-types';
import { isBookedOutsideFile, reviseVerdictOnEarlierFile } from './revise-statement-verdict';

export type Match<Subject> = { subject: Subject } & (
  | { verdict: 'same'; candidate: MatchCandidate }
  | { verdict: 'possiblySame'; candidates: MatchCandidate[] }
  | { verdict: 'different' }
);

interface Comparison {
  verdict: Verdict;
  /** A value of `EVIDENCE`. */
  evidence: number;
  /** The report has the record's content and state. */
  isUnchanged?: boolean;
}

interface Pair extends Comparison {
  subject: MatchSubject;
  candidate: MatchCandidate;
  names: NameAgreement;
  dayDistance: number;
}

const DIFFERENT: Comparison = { verdict: 'different', evidence: EVIDENCE.none };

/** Among otherwise equal candidates, the lowest rank is taken first. */
const KIND_RANKS = { pendingImport: 0, transaction: 0, occurrence: 1, deleted: 2 };

/**
 * Decides for each of `subjects` whether it is the same payment as one of `candidates`. A candidate is the same as at
 * most one subject. `possiblySame` lists the remaining candidates whose evidence conflicts, the most likely first.
 */
export function matchRecords<Subject extends MatchSubject>(
  subjects: Subject[],
  candidates: MatchCandidate[],
  coverage?: DownloadCoverage,
): Match<Subject>[] {
  const pairs = subjects.flatMap((subject) => listPairs(subject, candidates, coverage)).sort(comparePairs);
  const bestPairs: Pair[] = [];
  for (const pair of pairs) {
    if (pair.verdict === 'same' && !hasSubject(bestPairs, pair) && !hasCandidate(bestPairs, pair)) {
      bestPairs.push(pair);
    }
  }
  const otherPairs = pairs.filter((pair) => !hasCandidate(bestPairs, pair));
  const acceptedPairs = bestPairs.filter((pair) => !isAmbiguous(pair, otherPairs));
  const openPairs = pairs.filter((pair) => !hasCandidate(acceptedPairs, pair));

  return subjects.map((subject) => {
    const acceptedPair = acceptedPairs.find((pair) => pair.subject === subject);
    if (acceptedPair !== undefined) {
      return { subject, verdict: 'same', candidate: acceptedPair.candidate };
    }
    const openCandidates = openPairs.filter((pair) => pair.subject === subject).map((pair) => pair.candidate);
    return openCandidates.length > 0
      ? { subject, verdict: 'possiblySame', candidates: openCandidates }
      : { subject, verdict: 'different' };
  });
}

function listPairs(subject: MatchSubject, candidates: MatchCandidate[], coverage?: DownloadCoverage): Pair[] {
  // A record of another source joins a download's run when one of the download's records is merged into it.
  const ownCoverage = coverage?.recordIds.has(subject.entry.record.id) ? coverage : undefined;
  const pairs: Pair[] = [];
  for (const candidate of candidates) {
    const comparison = compareWithCandidate(subject, candidate, ownCoverage);
    if (comparison.verdict !== 'different' && !isExcluded(subject, candidate, ownCoverage)) {
      const names = compareNames(subject, candidate);
      pairs.push({ ...comparison, subject, candidate, names, dayDistance: getDayDistance(subject, candidate) });
    }
  }
  return pairs;
}

function compareWithCandidate(
  subject: MatchSubject,
  candidate: MatchCandidate,
  coverage?: DownloadCoverage,
): Comparison {
  const ownReports = candidate.reports.filter((report) => isOwnReport(subject, report));
  if (ownReports.length === 0 && candidate.transactionId === subject.derivedTransactionId) {
    return { verdict: 'same', evidence: EVIDENCE.idAndContent, isUnchanged: true };
  }
  if (ownReports.length === 0) {
    const verdict = compareWithPayment(subject, candidate);
    if (verdict === 'different' || hasCommonSource(subject, candidate)) {
      return DIFFERENT;
    }
    const isUncertain =
      coverage && subject.entry.record.source === 'statement' && isBookedOutsideFile(candidate, coverage);
    return { ...DIFFERENT, verdict: isUncertain ? 'possiblySame' : verdict };
  }
  const [comparison = DIFFERENT] = ownReports
    .map((report) => compareWithReport(subject.entry, report, candidate, coverage))
    .filter(({ verdict }) => verdict !== 'different')
    .sort(
      (first, second) => Number(second.isUnchanged) - Number(first.isUnchanged) || second.evidence - first.evidence,
    );
  return comparison;
}

function isOwnReport({ entry: { record }, draft }: MatchSubject, { source, importedId, accountId }: Report): boolean {
  const isFromSource = source === record.source || (importedId !== null && importedId === record.importedId);
  return isFromSource && !isCaptured(record.source) && [record.accountId, draft.accountId].includes(accountId);
}

/** Adds to `compareWithOwnReport` the records of the download that are not among the subjects. */
function compareWithReport(
  entry: ImportEntry,
  report: Report,
  candidate: MatchCandidate,
  coverage?: DownloadCoverage,
): Comparison {
  const { record } = entry;
  const ledgerVerdict = compareWithOwnReport(record, report, coverage);
  const verdict =
    coverage && report.source === 'statement' && record.source === 'statement'
      ? reviseVerdictOnEarlierFile(ledgerVerdict, record, report, coverage)
      : ledgerVerdict;
  if (verdict === 'different') {
    return DIFFERENT;
  }
  // A merge or an undo also leaves a deleted row. Its record then has a live row as well, which an earlier chunk took.
  const canBeLeftover = candidate.kind === 'deleted' && !candidate.reports.every(({ isTracked }) => isTracked);
  const otherRecords = (coverage?.listRelatedRecords(report) ?? []).filter(
    ({ id }) => id !== record.id && (canBeLeftover || coverage?.laterRecordIds.has(id)),
  );
  const evidence = getEvidence(record, report, coverage);
  const otherEvidence = Math.max(EVIDENCE.none, ...otherRecords.map((other) => getEvidence(other, report, coverage)));
  if (otherEvidence > evidence) {
    return DIFFERENT;
  }
  // A record that was listed beside the report has probably not replaced it.
  const isUncertain = (canBeLeftover && otherEvidence === evidence) || (evidence === EVIDENCE.none && wasQueued(entry));
  const isUnchanged = evidence >= EVIDENCE.content && record.isSettled === report.isSettled;
  return { verdict: isUncertain ? 'possiblySame' : verdict, evidence, isUnchanged };
}

/** Returns whether the user or the record's source has said that the two are different payments. */
function isExcluded({ entry }: MatchSubject, candidate: MatchCandidate, coverage?: DownloadCoverage): boolean {
  const { record, possibleMatches, isRestored } = entry;
  const isListedSeparately = candidate.entries.some(
    (other) => other.record.source === record.source && (coverage?.recordIds.has(other.record.id) ?? true),
  );
  const isRejected =
    possibleMatches.some((match) => match.isRejected && candidate.ids.includes(match.id)) ||
    candidate.entries.some((other) =>
      other.possibleMatches.some((match) => match.isRejected && match.id === record.id),
    );
  const ignoresDeleted = isRestored || coverage?.shouldRestoreDeleted === true;
  return isListedSeparately || isRejected || (ignoresDeleted && candidate.kind === 'deleted');
}

/** Returns whether one source has reported both payments, which makes them different. */
function hasCommonSource({ entry }: MatchSubject, { entries, reports }: MatchCandidate): boolean {
  const sources = [entry.record.source, ...entry.mergedSources];
  const candidateSources = entries.flatMap(({ record, mergedSources }) => [record.source, ...mergedSources]);
  const isCapturedByOtherClient = reports.some(({ source, importedId }) => source === null && importedId === null);
  return (
    sources.some((source) => candidateSources.includes(source)) ||
    (entry.record.source === 'tap' && isCapturedByOtherClient)
  );
}

/**
 * Returns whether `pair` lacks the evidence to exclude the unmatched candidates of `otherPairs`. Two payments that were
 * entered or captured alike need no such care: whichever the record takes, the next record takes the other.
 */
function isAmbiguous(pair: Pair, otherPairs: Pair[]): boolean {
  const { subject, candidate, evidence, names } = pair;
  if (evidence !== EVIDENCE.none) {
    return false;
  }
  // Only the user answers a question that was asked.
  if (subject.entry.possibleMatches.some(({ id }) => candidate.ids.includes(id))) {
    return true;
  }
  const isReplacement = (other: Pair): boolean =>
    other.candidate.reports.some((report) => isOwnReport(subject, report));
  const alternatives = otherPairs.filter(
    (other) =>
      other.subject === subject &&
      other.candidate.amount === subject.draft.amount &&
      countPostingDays(subject, other.candidate) >= 0,
  );
  if (isReplacement(pair)) {
    // The withdrawn pending charge may have been released.
    return !alternatives.every(isReplacement);
  }
  const isUnlike = (other: Pair): boolean => other.verdict !== 'same' || other.candidate.payeeId !== candidate.payeeId;
  return names === 'conflicting' && (subject.entry.isRestored || alternatives.some(isUnlike));
}

/**
 * Returns the days between payment and booking, or 0 for any payment that still awaits its booking, so that the oldest
 * is matched first. Matching the nearest would pair each of several daily fares with the next one, and leave the first
 * and the last unmatched.
 */
function getDayDistance(subject: MatchSubject, candidate: MatchCandidate): number {
  const dayCount = countPostingDays(subject, candidate);
  return !candidate.isCleared && dayCount >= 0 && dayCount <= MAX_POSTING_DAY_COUNT ? 0 : Math.abs(dayCount);
}

function hasSubject(pairs: Pair[], { subject }: Pair): boolean {
  return pairs.some((pair) => pair.subject === subject);
}

/** Returns whether `pairs` has the candidate, its parent or one of its split lines. */
function hasCandidate(pairs: Pair[], { candidate }: Pair): boolean {
  const isLineOf = (line: MatchCandidate, parent: MatchCandidate): boolean =>
    line.parentId !== null && line.parentId === parent.transactionId;
  return pairs.some(
    ({ candidate: other }) => other === candidate || isLineOf(other, candidate) || isLineOf(candidate, other),
  );
}

function comparePairs(first: Pair, second: Pair): number {
  const compareBy = (getValue: (pair: Pair) => number | boolean | string): number =>
    Number(getValue(first) > getValue(second)) - Number(getValue(first) < getValue(second));
  return (
    compareBy(({ isUnchanged }) => !isUnchanged) ||
    compareBy(({ evidence }) => -evidence) ||
    compareBy(({ names }) => names !== 'similar') ||
    compareBy(({ subject, candidate }) => subject.draft.amount !== candidate.amount) ||
    compareBy(({ candidate }) => KIND_RANKS[candidate.kind]) ||
    compareBy(({ subject }) => !subject.entry.record.isSettled) ||
    compareBy(({ dayDistance }) => dayDistance) ||
    compareBy(({ subject }) => subject.draft.date) ||
    compareBy(({ candidate }) => candidate.date)
  );
}
