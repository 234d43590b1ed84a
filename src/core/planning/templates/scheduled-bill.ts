import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, toDayNumber, type DayNumber } from '../../foundation/dates/day-number';
import { expandRecurrence } from '../../foundation/dates/expand-recurrence';
import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import { findNextOccurrence, MAX_SHIFT_DAYS, shiftWeekendDay } from '../../foundation/dates/occurrences';
import type { Recurrence } from '../../foundation/dates/recurrence';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { compileActions } from '../../domain/rules/compile-actions';
import { createRuleLookups } from '../../domain/rules/rule-lookups';
import type { RuleTransaction } from '../../domain/rules/rule-transaction';
import type { Schedule } from '../../domain/schedules/schedule';
import { toRuleTransaction } from '../../domain/transactions/rule-result';
import type { DateInterval } from './budget-transactions';
import { applyAdjustment, type TemplateOfType } from './template';
import type { CategoryContext } from './template-context';

const DAYS_PER_YEAR = 365.25;
const MAX_SAMPLED_MONTH_COUNT = 12_000;

/** A schedule as one category's template sees it in the budgeted month. */
export interface ScheduledBill {
  schedule: Schedule;
  /** The category's part of one occurrence. Positive for spending in an expense category. */
  amount: Amount;
  /** The bill is budgeted whole in its due month, not saved for. */
  isFull: boolean;
  /** The first date from the budgeted month on. Null when that date is in an earlier month or does not exist. */
  dueDate: CalendarDate | null;
}

export function createScheduledBill(
  context: CategoryContext,
  schedule: Schedule,
  template: TemplateOfType<'schedule'>,
): ScheduledBill {
  const date = findFirstDate(schedule, context.month);
  const { op, value } = schedule.amountCondition;
  const amount = Math.round(applyAdjustment(op === 'isbetween' ? (value.num1 + value.num2) / 2 : value, template));
  const transaction = runScheduleActions(context, schedule, { amount, date: date ?? schedule.nextDate });
  const categoryLines = transaction.lines.filter((line) => line.categoryId === context.category.id);
  const categoryAmount = sumAmounts(categoryLines.length > 0 ? categoryLines : [transaction], (line) => line.amount);
  return {
    schedule,
    amount: context.category.isIncome ? categoryAmount : -categoryAmount,
    // A tracking budget carries nothing forward, so it cannot save for a bill.
    isFull: template.full === true || context.budgetMonth.budgetType === 'tracking',
    dueDate: date !== null && getMonth(date) >= context.month ? date : null,
  };
}

/** Runs the actions of `schedule` on a transaction with `fields`. They can change the amount or split it. */
function runScheduleActions(
  { database, today }: CategoryContext,
  schedule: Schedule,
  fields: Pick<RuleTransaction, 'amount' | 'date'>,
): RuleTransaction {
  const lookups = createRuleLookups(database);
  const original = toRuleTransaction({ ...fields, accountId: '' }, lookups);
  const runActions = compileActions(schedule.actions);
  return runActions?.(original, { database, lookups, today, original }) ?? original;
}

/**
 * Returns the schedule's first date from `month` on. As in Actual, the occurrence is selected before the weekend shift,
 * which can move it to an adjacent month.
 */
function findFirstDate({ dateCondition: { value } }: Schedule, month: Month): CalendarDate | null {
  if (typeof value === 'string') {
    return value;
  }
  const [day] = expandRecurrence(value, { firstDay: toDayNumber(`${month}-01`), limit: 1 });
  return day === undefined ? findNextOccurrence(value, `${month}-01`) : fromDayNumber(shiftWeekendDay(value, day));
}

/**
 * Lists the bill's days in the interval. Unlike `listOccurrences`, it repeats a day to which several occurrences shift.
 */
export function listBillDays({ schedule }: ScheduledBill, { startDate, endDate }: DateInterval): DayNumber[] {
  const { value } = schedule.dateCondition;
  const startDay = toDayNumber(startDate);
  const endDay = toDayNumber(endDate);
  const days =
    typeof value === 'string' ? [toDayNumber(value)] : listShiftedDays(value, startDay - MAX_SHIFT_DAYS, endDay);
  return days.filter((day) => day >= startDay && day < endDay);
}

/** Shifts the occurrences from `firstDay` on, and keeps those that then precede `endDay`. */
function listShiftedDays(recurrence: Recurrence, firstDay: DayNumber, endDay: DayNumber): DayNumber[] {
  return expandRecurrence(recurrence, { firstDay, lastDay: endDay + MAX_SHIFT_DAYS })
    .map((day) => shiftWeekendDay(recurrence, day))
    .filter((day) => day < endDay);
}

/** Returns the total of the bill's occurrences in `month`, which must be the budgeted month. */
export function calculateDueAmount({ schedule, amount, dueDate }: ScheduledBill, month: Month): Amount {
  const { value } = schedule.dateCondition;
  if (dueDate === null || getMonth(dueDate) !== month) {
    return 0;
  }
  if (typeof value === 'string') {
    return amount;
  }
  const { startDate, endDate } = getMonthInterval(month, 1);
  // The list is empty when the last occurrence was shifted in from the previous month.
  return amount * Math.max(1, listShiftedDays(value, toDayNumber(startDate), toDayNumber(endDate)).length);
}

/** Returns the long-term monthly cost of `bill`, without rounding. */
export function calculateMonthlyRate(bill: ScheduledBill, month: Month): number {
  const { schedule, amount } = bill;
  const { value: recurrence } = schedule.dateCondition;
  if (typeof recurrence === 'string' || schedule.isCompleted) {
    return 0;
  }
  const interval = recurrence.interval || 1;
  if (recurrence.frequency === 'daily' || recurrence.frequency === 'weekly') {
    return (amount * DAYS_PER_YEAR) / (recurrence.frequency === 'weekly' ? 7 : 1) / 12 / interval;
  }
  // A month can have several occurrences, so count them over whole cycles that follow the first date.
  const monthCount = Math.min(12 * interval, MAX_SAMPLED_MONTH_COUNT);
  const startMonth = addMonths(getMonth(findFirstDate(schedule, month) ?? month), 1);
  const days = listBillDays(bill, getMonthInterval(startMonth, monthCount));
  return (amount * days.length) / monthCount;
}

export function getMonthInterval(startMonth: Month, monthCount: number): DateInterval {
  return { startDate: `${startMonth}-01`, endDate: `${addMonths(startMonth, monthCount)}-01` };
}
