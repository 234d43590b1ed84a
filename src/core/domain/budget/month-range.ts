import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths, fromStoredMonth, type Month } from '../../foundation/dates/month';
import type { Database } from '../../storage/database/database';
import { getBudgetTable, getBudgetType } from './budget-type';

export interface MonthRange {
  firstMonth: Month;
  lastMonth: Month;
}

const MARGIN_MONTH_COUNT = 3;
const MIN_MONTHS_AHEAD = 12;
const MAX_MONTHS_AHEAD = 60;
/** An earlier date is corrupt, and would add tens of thousands of months to every calculation. */
const MIN_STORED_DATE = 19000101;

/**
 * Returns the budget's first month, `MARGIN_MONTH_COUNT` months before its earliest transaction or `currentMonth`.
 * Earlier budget rows are ignored. As in Actual, deleted transactions count.
 */
export function getFirstMonth(database: Database, currentMonth: Month): Month {
  const row = database.selectRow<{ date: number }>(
    'SELECT date FROM transactions WHERE isChild = 0 AND date BETWEEN ? AND 99991231 ORDER BY date LIMIT 1',
    [MIN_STORED_DATE],
  );
  const earliestMonth = row === null ? currentMonth : fromStoredMonth(Math.floor(row.date / 100));
  return addMonths(earliestMonth < currentMonth ? earliestMonth : currentMonth, -MARGIN_MONTH_COUNT);
}

/**
 * Returns the last month that Actual calculates. It is a needed bound, because a rule template without a date stores
 * the year 9999.
 */
export function getMaxMonth(currentMonth: Month): Month {
  return addMonths(currentMonth, MAX_MONTHS_AHEAD);
}

export function getMonthRange(database: Database, currentMonth: Month): MonthRange {
  return { firstMonth: getFirstMonth(database, currentMonth), lastMonth: getLastMonth(database, currentMonth) };
}

/** Returns whether `month` is a valid month within the range. It accepts any text, such as a link parameter. */
export function isMonthInRange(month: string, { firstMonth, lastMonth }: MonthRange): boolean {
  return isCalendarDate(`${month}-01`) && month >= firstMonth && month <= lastMonth;
}

function getLastMonth(database: Database, currentMonth: Month): Month {
  const latestRow = database.selectRow<{ month: number }>(`
    SELECT b.month FROM ${getBudgetTable(getBudgetType(database))} b CROSS JOIN categories c ON c.id = b.category
    WHERE c.tombstone = 0 AND b.amount != 0 AND b.month <= 999900
    ORDER BY b.month DESC LIMIT 1`);
  const lowerBound = addMonths(currentMonth, MIN_MONTHS_AHEAD);
  const upperBound = getMaxMonth(currentMonth);
  const plannedMonth =
    latestRow === null ? lowerBound : addMonths(fromStoredMonth(latestRow.month), MARGIN_MONTH_COUNT);
  if (plannedMonth < lowerBound) {
    return lowerBound;
  }
  return plannedMonth > upperBound ? upperBound : plannedMonth;
}
