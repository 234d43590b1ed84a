import { addCalendarDays, isCalendarDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, getMonthStartDay, toDayNumber } from '../../foundation/dates/day-number';
import { expandRecurrence } from '../../foundation/dates/expand-recurrence';
import { isRecurrence, type Recurrence } from '../../foundation/dates/recurrence';
import type { DateRange } from '../../storage/database/scan-transactions';
import { joinConditions, VALUE_LIST_SQL, type SqlCondition } from '../../storage/database/sql-condition';
import { APPROXIMATE_DAY_COUNT, getAmountTolerance, isDateValue } from '../rules/compile-condition';
import { getConditionDirection, isFiniteNumber, isValueRange } from '../rules/rule';
import { isApplicableCondition, type Filter, type FilterCondition } from './filter';

const OPERATOR_SQL: Record<string, string> = { is: '=', gt: '>', gte: '>=', lt: '<', lte: '<=' };

/** Actual matches only this many occurrences of a recurring date. */
const MAX_OCCURRENCE_COUNT = 100;

/** With the `outflow` option, `value` is a magnitude. A direction excludes 0, except with `isbetween`. */
export function buildAmountCondition(condition: FilterCondition): SqlCondition {
  const direction = getConditionDirection(condition);
  const amountSql = direction === 'outflow' ? '-txn.amount' : 'txn.amount';
  return joinConditions([
    direction !== 'either' && { sql: `${amountSql} ${condition.op === 'isbetween' ? '>=' : '>'} 0`, parameters: [] },
    buildAmountComparison(amountSql, condition),
  ]);
}

function buildAmountComparison(amountSql: string, { op, value }: FilterCondition): SqlCondition {
  const rangeSql = `${amountSql} BETWEEN ? AND ?`;
  if (isValueRange(value, isFiniteNumber)) {
    return { sql: rangeSql, parameters: [Math.min(value.num1, value.num2), Math.max(value.num1, value.num2)] };
  }
  const amount = Number(value);
  return op === 'isapprox'
    ? { sql: rangeSql, parameters: [amount - getAmountTolerance(amount), amount + getAmountTolerance(amount)] }
    : { sql: `${amountSql} ${OPERATOR_SQL[op]} ?`, parameters: [amount] };
}

export function buildDateCondition(condition: FilterCondition): SqlCondition {
  const { op, value } = condition;
  // The unary plus leaves the date index to the bounds of the chunk.
  if (isRecurrence(value)) {
    const dates = listRecurringDates(value, op === 'isapprox' ? APPROXIMATE_DAY_COUNT : 0);
    return { sql: `+txn.date IN (${VALUE_LIST_SQL})`, parameters: [JSON.stringify(dates)] };
  }
  const { startDate, endDate } = getConditionDateRange(condition);
  return joinConditions([
    startDate !== undefined && { sql: '+txn.date >= ?', parameters: [toStoredDate(startDate)] },
    endDate !== undefined && { sql: '+txn.date <= ?', parameters: [toStoredDate(endDate)] },
  ]);
}

/** Returns the part of `range` that every required `date` condition of `filters` allows. */
export function getFilterDateRange(filters: Filter[], range: DateRange = {}): DateRange {
  const conditionRanges = filters
    .flatMap(({ conditions, conditionsOp }) => (conditionsOp === 'and' ? conditions : []))
    .filter((condition) => condition.field === 'date' && isApplicableCondition(condition))
    .map(getConditionDateRange);
  const listSortedDates = (bound: keyof DateRange): CalendarDate[] =>
    [range, ...conditionRanges].flatMap((item) => item[bound] ?? []).sort();
  return { startDate: listSortedDates('startDate').at(-1), endDate: listSortedDates('endDate')[0] };
}

/** Returns the dates that a valid `date` condition matches. The range of a recurring date is unbounded. */
export function getConditionDateRange({ op, value }: FilterCondition): DateRange {
  if (isValueRange(value, isDateValue)) {
    const [startDate, endDate] = [value.num1, value.num2].sort();
    return { startDate, endDate };
  }
  if (typeof value !== 'string') {
    return {};
  }
  switch (op) {
    case 'gt':
      return { startDate: addCalendarDays(value, 1) };
    case 'gte':
      return { startDate: value };
    case 'lt':
      return { endDate: addCalendarDays(value, -1) };
    case 'lte':
      return { endDate: value };
    case 'isapprox':
      return {
        startDate: addCalendarDays(value, -APPROXIMATE_DAY_COUNT),
        endDate: addCalendarDays(value, APPROXIMATE_DAY_COUNT),
      };
    default:
      return getPeriodRange(value);
  }
}

/** Returns the days of `period`, which is `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
function getPeriodRange(period: string): DateRange {
  if (isCalendarDate(period)) {
    return { startDate: period, endDate: period };
  }
  const monthStartDate = `${period}-01`;
  return isCalendarDate(monthStartDate)
    ? { startDate: monthStartDate, endDate: fromDayNumber(getMonthStartDay(monthStartDate, 1) - 1) }
    : { startDate: `${period}-01-01`, endDate: `${period}-12-31` };
}

/** Returns the stored dates within `toleranceDays` of an occurrence of `recurrence`. */
function listRecurringDates(recurrence: Recurrence, toleranceDays: number): number[] {
  const offsets = Array.from({ length: 2 * toleranceDays + 1 }, (_, index) => index - toleranceDays);
  const days = expandRecurrence(recurrence, { firstDay: toDayNumber(recurrence.start), limit: MAX_OCCURRENCE_COUNT });
  return days.flatMap((day) => offsets.map((offset) => toStoredDate(fromDayNumber(day + offset))));
}
