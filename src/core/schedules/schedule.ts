import type { CalendarDate } from '../dates/calendar-date';
import type { Recurrence } from '../dates/recurrence';
import type { Amount } from '../money/amount';
import type { RuleAction, ValueRange } from '../rules/rule';

export type ScheduleAmountCondition =
  { op: 'is' | 'isapprox'; value: Amount } | { op: 'isbetween'; value: ValueRange<Amount> };

/** A date for a one-time schedule. */
export type ScheduleDates = CalendarDate | Recurrence;

export interface ScheduleDateCondition {
  op: 'is' | 'isapprox';
  value: ScheduleDates;
}

export interface Schedule {
  id: string;
  name: string | null;
  /** The name, or else the payee, in the user's words. */
  title: string;
  ruleId: string;
  /** Resolved through `payee_mapping`. Null when the schedule has no payee or the payee was deleted. */
  payeeId: string | null;
  /** Null when the schedule has no account or the account was deleted. */
  accountId: string | null;
  amountCondition: ScheduleAmountCondition;
  /** The amount to post: the condition's value, or the rounded mean of its range. */
  amount: Amount;
  dateCondition: ScheduleDateCondition;
  nextDate: CalendarDate;
  isCompleted: boolean;
  postsTransaction: boolean;
  /** Overrides the preference `upcomingScheduledTransactionLength`, and has the same format. */
  customUpcomingLength: string | null;
  /** The actions of the schedule's rule, `link-schedule` included. */
  actions: RuleAction[];
}
