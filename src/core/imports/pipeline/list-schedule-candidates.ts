import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { negateAmount } from '../../foundation/money/amount';
import { findPayee } from '../../domain/payees/payee-queries';
import { listScheduleStates, type ScheduleState } from '../../domain/schedules/list-schedule-states';
import { findFirstPendingDate } from '../../domain/schedules/pending-dates';
import { getScheduleAmountRange } from '../../domain/schedules/schedule';
import type { MatchCandidate } from '../matching/match-types';
import { listUnspecificRuleIds } from './create-import-drafter';

/** A schedule as one account sees it. A scheduled transfer has one for each of its accounts. */
export interface ScheduleCandidate extends MatchCandidate {
  schedule: NonNullable<MatchCandidate['schedule']>;
  /**
   * Whether a record can match the next date. That is needed when the date would be posted a second time, or when no
   * rule links the record. Any other schedule is marked as paid by its rule.
   */
  isAwaited: boolean;
}

export function getScheduleCandidateId(scheduleId: string): string {
  return `schedule:${scheduleId}`;
}

export function listScheduleCandidates(database: Database, today: CalendarDate): ScheduleCandidate[] {
  const unspecificRuleIds = listUnspecificRuleIds(database);
  return listScheduleStates(database, today).flatMap((schedule) =>
    toCandidates(database, schedule, schedule.postsTransaction || unspecificRuleIds.has(schedule.ruleId)),
  );
}

function toCandidates(database: Database, schedule: ScheduleState, needsMatch: boolean): ScheduleCandidate[] {
  const { id, title, accountId, payeeId, amount } = schedule;
  const name = typeof title === 'string' ? title : (title?.transferAccountName ?? null);
  const payee = findPayee(database, payeeId);
  const { min, max } = getScheduleAmountRange(schedule.amountCondition);
  const pendingDate = needsMatch && accountId !== null ? findFirstPendingDate(schedule) : null;
  const candidate: ScheduleCandidate = {
    kind: 'occurrence',
    ids: [getScheduleCandidateId(id)],
    transactionId: null,
    parentId: null,
    accountId,
    date: pendingDate ?? schedule.nextDate,
    amount,
    payeeId,
    payeeName: payee?.transferAccountId ? null : (payee?.name ?? null),
    isTransfer: Boolean(payee?.transferAccountId),
    isCleared: false,
    schedule: { id, name, minAmount: min, maxAmount: max },
    entries: [],
    reports: [],
    isAwaited: pendingDate !== null,
  };
  if (!payee?.transferAccountId) {
    return [candidate];
  }
  const counterpart: ScheduleCandidate = {
    ...candidate,
    accountId: payee.transferAccountId,
    amount: negateAmount(amount),
    payeeId: null,
    schedule: { id, name, minAmount: negateAmount(max), maxAmount: negateAmount(min) },
  };
  return [candidate, counterpart];
}
