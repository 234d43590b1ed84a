import { isCaptured, type ImportRecord } from '../import-entry';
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

export type Match<Subject> = { subject: Subject } & (
  | { verdict: 'same'; candidate: MatchCandidate }
  | { verdict: 'possiblySame'; candidates: MatchCandidate[] }
  | { verdict: 'different' }
);

interface Comparison {
  verdict: Verdict;
  /** A value of `EVIDENCE`. */
  evidence: number;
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
  const acceptedPairs: Pair[] = [];
  const isAvailable = (pair: Pair): boolean =>
    acceptedPairs.every(({ subject, candidate }) => subject !== pair.subject && !isOverlap(candidate, pair.candidate));
  for (const pair of pairs) {
    if (pair.verdict === 'same' && isAvailable(pair)) {
      acceptedPairs.push(pair);
    }
  }
  const openPairs = pairs.filter(isAvailable);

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
    const { verdict, evidence } = compareWithCandidate(subject, candidate, ownCoverage);
    if (verdict !== 'different' && !isExcluded(subject, candidate, ownCoverage)) {
      const names = compareNames(subject, candidate);
      pairs.push({ subject, candidate, verdict, evidence, names, dayDistance: getDayDistance(subject, candidate) });
    }
  }
  return pairs.map((pair) => (isAmbiguous(pair, pairs) ? { ...pair, verdict: 'possiblySame' } : pair));
}

function compareWithCandidate(
  subject: MatchSubject,
  candidate: MatchCandidate,
  coverage?: DownloadCoverage,
): Comparison {
  const { record } = subject.entry;
  if (candidate.transactionId === subject.derivedTransactionId) {
    return { verdict: 'same', evidence: EVIDENCE.idAndContent };
  }
  const ownReports = candidate.reports.filter((report) => isOwnReport(subject, report));
  if (ownReports.length === 0) {
    const verdict = compareWithPayment(subject, candidate);
    return verdict === 'different' || hasCommonSource(subject, candidate) ? DIFFERENT : { ...DIFFERENT, verdict };
  }
  const comparisons = ownReports.map((report) => compareWithReport(record, report, candidate, coverage));
  const findComparison = (verdict: Verdict): Comparison | undefined =>
    comparisons.find((comparison) => comparison.verdict === verdict);
  return findComparison('same') ?? findComparison('possiblySame') ?? DIFFERENT;
}

function isOwnReport({ entry: { record }, draft }: MatchSubject, { source, importedId, accountId }: Report): boolean {
  const isFromSource = source === record.source || (importedId !== null && importedId === record.importedId);
  return isFromSource && !isCaptured(record.source) && [record.accountId, draft.accountId].includes(accountId);
}

/** Adds to `compareWithOwnReport` the records of the download that are not among the subjects. */
function compareWithReport(
  record: ImportRecord,
  report: Report,
  candidate: MatchCandidate,
  coverage?: DownloadCoverage,
): Comparison {
  const verdict = compareWithOwnReport(record, report, coverage);
  if (verdict === 'different') {
    return DIFFERENT;
  }
  // A merge or an undo also leaves a deleted row. Its record then has a live row as well, which an earlier chunk took.
  const canBeLeftover = candidate.kind === 'deleted' && !report.isTracked;
  const otherRecords = (coverage?.listRelatedRecords(report) ?? []).filter(
    ({ id }) => id !== record.id && (canBeLeftover || coverage?.laterRecordIds.has(id)),
  );
  const evidence = getEvidence(record, report);
  const otherEvidence = Math.max(EVIDENCE.none, ...otherRecords.map((other) => getEvidence(other, report)));
  if (otherEvidence > evidence) {
    return DIFFERENT;
  }
  return { verdict: canBeLeftover && otherEvidence === evidence ? 'possiblySame' : verdict, evidence };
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
  return isListedSeparately || isRejected || (isRestored && candidate.kind === 'deleted');
}

/** A source reports each payment once, so two payments that it has both reported are different. */
function hasCommonSource({ entry }: MatchSubject, { entries, reports }: MatchCandidate): boolean {
  const sources = [entry.record.source, ...entry.mergedSources];
  const candidateSources = entries.flatMap(({ record, mergedSources }) => [record.source, ...mergedSources]);
  const isCapturedByOtherPhone = reports.some(({ source, importedId }) => source === null && importedId === null);
  return (
    sources.some((source) => candidateSources.includes(source)) ||
    (entry.record.source === 'tap' && isCapturedByOtherPhone)
  );
}

/** A match by amount and date alone stands only when no other payee fits, and the user has not undone it. */
function isAmbiguous({ subject, candidate, verdict, evidence, names }: Pair, pairs: Pair[]): boolean {
  const hasOtherPayee = (other: Pair): boolean =>
    other.candidate.amount === candidate.amount && other.candidate.payeeId !== candidate.payeeId;
  return (
    verdict === 'same' &&
    evidence === EVIDENCE.none &&
    names === 'conflicting' &&
    (subject.entry.isRestored || pairs.some(hasOtherPayee))
  );
}

/**
 * All payments that still wait for their booking are equally near, so that the oldest is taken first. Taking the nearest
 * would pair each of several daily fares with the next one, and leave the first and the last unmatched.
 */
function getDayDistance(subject: MatchSubject, candidate: MatchCandidate): number {
  const dayCount = countPostingDays(subject, candidate);
  return !candidate.isCleared && dayCount >= 0 && dayCount <= MAX_POSTING_DAY_COUNT ? 0 : Math.abs(dayCount);
}

/** A split is matched either as a whole or line by line. */
function isOverlap(first: MatchCandidate, second: MatchCandidate): boolean {
  const isLineOf = (line: MatchCandidate, parent: MatchCandidate): boolean =>
    line.parentId !== null && line.parentId === parent.transactionId;
  return first === second || isLineOf(first, second) || isLineOf(second, first);
}

function comparePairs(first: Pair, second: Pair): number {
  const compareBy = (getValue: (pair: Pair) => number | boolean | string): number =>
    Number(getValue(first) > getValue(second)) - Number(getValue(first) < getValue(second));
  return (
    compareBy(({ evidence }) => -evidence) ||
    compareBy(({ names }) => names !== 'similar') ||
    compareBy(({ subject, candidate }) => subject.draft.amount !== candidate.amount) ||
    compareBy(({ candidate }) => KIND_RANKS[candidate.kind]) ||
    compareBy(({ dayDistance }) => dayDistance) ||
    compareBy(({ subject }) => subject.draft.date) ||
    compareBy(({ candidate }) => candidate.date)
  );
}
