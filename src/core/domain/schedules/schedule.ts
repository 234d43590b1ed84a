import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Recurrence } from '../../foundation/dates/recurrence';
import type { Amount } from '../../foundation/money/amount';
import type { ScheduleTitle } from '../../storage/changes/titles/rule-titles';
import { getAmountTolerance } from '../rules/compile-condition';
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
  /** Show it with `formatScheduleTitle`. */
  title: ScheduleTitle;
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

/** Returns the inclusive range of the signed amounts that the condition accepts. */
export function getScheduleAmountRange({ op, value }: ScheduleAmountCondition): { min: Amount; max: Amount } {
  if (op === 'isbetween') {
    return { min: Math.min(value.num1, value.num2), max: Math.max(value.num1, value.num2) };
  }
  const tolerance = op === 'isapprox' ? getAmountTolerance(value) : 0;
  return { min: value - tolerance, max: value + tolerance };
}
