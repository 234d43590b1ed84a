import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { isCaptured } from '../import-entry';
import { SOURCE_POLICIES, type ImportSource } from '../source-policies';
import { areMerchantsSimilar } from './are-merchants-similar';
import { countDaysBetween } from './compare-with-own-report';
import type { MatchCandidate, MatchSubject, Verdict } from './match-types';

/** A bank usually books a payment within this many days, a long weekend included. */
export const MAX_POSTING_DAY_COUNT = 4;

/** A tip raises a charge by at most this factor. */
export const MAX_TIP_FACTOR = 1.3;

/** `unknown`: one of the two has no name. */
export type NameAgreement = 'similar' | 'unknown' | 'conflicting';

export function compareNames({ entry, draft }: MatchSubject, candidate: MatchCandidate): NameAgreement {
  const { merchant } = entry.record;
  const names = [candidate.payeeName, ...candidate.reports.map((report) => report.merchant)].filter(Boolean);
  const hasSamePayee = draft.payeeId !== null && draft.payeeId === candidate.payeeId;
  if (hasSamePayee || names.some((name) => areMerchantsSimilar(name, merchant))) {
    return 'similar';
  }
  return merchant === null || names.length === 0 ? 'unknown' : 'conflicting';
}

/** Returns the days from the payment to its booking. A ledger's record is the booking, and a capture the payment. */
export function countPostingDays({ entry, draft }: MatchSubject, candidate: MatchCandidate): number {
  const dayOffset = countDaysBetween(draft.date, getLedgerDate(candidate));
  return isCaptured(entry.record.source) ? dayOffset : -dayOffset;
}

/**
 * Compares `subject` with a payment that its source has not reported: an entered or scheduled one, or another source's.
 */
export function compareWithPayment(subject: MatchSubject, candidate: MatchCandidate): Verdict {
  const { entry, draft } = subject;
  const hasSameAmount = draft.amount === candidate.amount;
  const isComparable =
    candidate.kind !== 'deleted' &&
    candidate.accountId === draft.accountId &&
    (hasSameAmount || isEstimate(subject, candidate) || canIncludeTip(subject, candidate)) &&
    isInMatchWindows(subject, candidate);
  if (!isComparable) {
    return 'different';
  }
  const names = compareNames(subject, candidate);
  if (candidate.parentId !== null && !(hasSameAmount && names === 'similar')) {
    // Only the merchant of an order charges its lines separately.
    return 'different';
  }
  if (candidate.kind === 'occurrence' || (!hasSameAmount && isEstimate(subject, candidate))) {
    return compareWithScheduled(subject, candidate, names);
  }
  if (!hasSameAmount) {
    const dayCount = countPostingDays(subject, candidate);
    return names === 'similar' && dayCount >= 0 && dayCount <= MAX_POSTING_DAY_COUNT ? 'possiblySame' : 'different';
  }
  const sources = [entry.record.source, ...candidate.reports.map((report) => report.source)];
  if (!isCaptured(entry.record.source) && (candidate.isTransfer || isEntered(candidate))) {
    // A bank's name for a payee is often cryptic, but a bank does not book a payment before it is made.
    return names === 'conflicting' && countPostingDays(subject, candidate) < 0 ? 'possiblySame' : 'same';
  }
  if (sources.some((source) => source !== null && isCaptured(source))) {
    return compareWithCapture(subject, candidate, names, sources.includes('tap'));
  }
  return names === 'conflicting' ? 'possiblySame' : 'same';
}

/** Compares `subject` with a scheduled payment, whose payee is known and whose amount and date are estimates. */
function compareWithScheduled(subject: MatchSubject, candidate: MatchCandidate, names: NameAgreement): Verdict {
  const { amount, date } = subject.draft;
  const { schedule, kind, isTransfer } = candidate;
  if (kind === 'occurrence' && countDaysBetween(date, candidate.date) > MAX_POSTING_DAY_COUNT) {
    return 'different';
  }
  const isExpectedAmount = schedule !== null && amount >= schedule.minAmount && amount <= schedule.maxAmount;
  const isExpectedTransfer = isTransfer && amount === candidate.amount && !isCaptured(subject.entry.record.source);
  if ((names === 'similar' && isExpectedAmount) || isExpectedTransfer) {
    return 'same';
  }
  return names === 'similar' || isExpectedAmount ? 'possiblySame' : 'different';
}

/** Compares two reports of which one is a tap or a bank message, with the merchant's real name and the payment date. */
function compareWithCapture(
  subject: MatchSubject,
  candidate: MatchCandidate,
  names: NameAgreement,
  isCardPurchase: boolean,
): Verdict {
  const dayCount = countPostingDays(subject, candidate);
  const hasLedgerDate = [subject.entry.record, ...candidate.reports].some(
    ({ source }) => source && !isCaptured(source),
  );
  // A ledger's date can be a day early because of time zones.
  const isInOrder = dayCount >= (hasLedgerDate ? -1 : 0);
  if (names === 'similar') {
    return isInOrder ? 'same' : 'possiblySame';
  }
  const isUnnamedTap = [subject.entry.record, ...candidate.reports].some(
    ({ source, merchant }) => source === 'tap' && merchant === null,
  );
  // A cheque, a transfer and a manual transaction for another payee are not the purchase that was tapped.
  const isOtherKindOfPayment = isCardPurchase && !isUnnamedTap && (names === 'unknown' || isEntered(candidate));
  if (isOtherKindOfPayment || dayCount < -MAX_POSTING_DAY_COUNT) {
    return 'different';
  }
  // A bank message can report a transfer under any name.
  return candidate.isTransfer && isInOrder && !isCardPurchase ? 'same' : 'possiblySame';
}

/** Returns the date that a ledger last gave the payment, or else the payment's own. */
function getLedgerDate({ reports, date }: MatchCandidate): CalendarDate {
  return reports.findLast(({ source }) => source !== null && !isCaptured(source))?.date ?? date;
}

function isEntered({ reports }: MatchCandidate): boolean {
  return reports.every(({ source, merchant }) => source === null && merchant === null);
}

function isEstimate({ draft }: MatchSubject, candidate: MatchCandidate): boolean {
  const { schedule, isCleared, amount } = candidate;
  return schedule !== null && !isCleared && Math.sign(amount) === Math.sign(draft.amount) && isEntered(candidate);
}

/** Returns whether the larger amount is a settled or entered one, and can be the smaller, unsettled one plus a tip. */
function canIncludeTip({ entry, draft }: MatchSubject, candidate: MatchCandidate): boolean {
  const factor = draft.amount / candidate.amount;
  return factor > 1
    ? factor <= MAX_TIP_FACTOR && !candidate.isCleared && entry.record.isSettled
    : factor >= 1 / MAX_TIP_FACTOR && !entry.record.isSettled && (candidate.isCleared || isEntered(candidate));
}

function isInMatchWindows({ entry, draft }: MatchSubject, candidate: MatchCandidate): boolean {
  const dayOffset = countDaysBetween(draft.date, getLedgerDate(candidate));
  return (
    isInMatchWindow(entry.record.source, dayOffset) &&
    candidate.reports.every(({ source }) => source === null || isInMatchWindow(source, -dayOffset))
  );
}

function isInMatchWindow(source: ImportSource, dayOffset: number): boolean {
  const { earlierDayCount, laterDayCount } = SOURCE_POLICIES[source].matchWindow;
  return dayOffset >= -earlierDayCount && dayOffset <= laterDayCount;
}
