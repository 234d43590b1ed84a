import { getDisplayedPayeeId } from '../accounts/get-transaction-labels';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Recurrence } from '../../foundation/dates/recurrence';
import type { Transaction } from '../transactions/transaction';
import type { Schedule } from './schedule';
import { findActionCategoryId } from './schedule-rule';

/** The fields that the schedule editor sets. */
export interface ScheduleDraft extends Pick<
  Schedule,
  'payeeId' | 'accountId' | 'amountCondition' | 'dateCondition' | 'postsTransaction' | 'customUpcomingLength'
> {
  /** Blank for an unnamed schedule. */
  name: string;
  categoryId: string | null;
}

/** Returns a recurrence from `start` with every property that Actual's editor reads. */
export function createRecurrence(start: CalendarDate, frequency: Recurrence['frequency'] = 'monthly'): Recurrence {
  return {
    start,
    frequency,
    interval: 1,
    patterns: [],
    skipWeekend: false,
    weekendSolveMode: 'after',
    endMode: 'never',
    endOccurrences: 1,
    endDate: start,
  };
}

export function createEmptyDraft(accountId: string | null, startDate: CalendarDate): ScheduleDraft {
  return {
    name: '',
    payeeId: null,
    accountId,
    categoryId: null,
    amountCondition: { op: 'is', value: 0 },
    dateCondition: { op: 'isapprox', value: createRecurrence(startDate) },
    postsTransaction: false,
    customUpcomingLength: null,
  };
}

export function toScheduleDraft(schedule: Schedule): ScheduleDraft {
  const { payeeId, accountId, amountCondition, dateCondition, postsTransaction, customUpcomingLength } = schedule;
  return {
    name: schedule.name ?? '',
    payeeId,
    accountId,
    categoryId: findActionCategoryId(schedule.actions),
    amountCondition,
    dateCondition,
    postsTransaction,
    customUpcomingLength,
  };
}

/** Returns a draft that repeats `transaction` each month. */
export function suggestScheduleDraft(transaction: Transaction): ScheduleDraft {
  return {
    ...createEmptyDraft(transaction.accountId, transaction.date),
    payeeId: getDisplayedPayeeId(transaction),
    categoryId: transaction.categoryId,
    amountCondition: { op: 'is', value: transaction.amount },
  };
}

/** Returns the fields of `draft` that differ from `initialDraft`. Saving only these keeps a synced edit to another field. */
export function getSchedulePatch(initialDraft: ScheduleDraft, draft: ScheduleDraft): Partial<ScheduleDraft> {
  const initialValues = new Map(Object.entries(initialDraft));
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues.get(field)),
    ),
  );
}
