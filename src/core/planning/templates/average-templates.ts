import { addCalendarDays } from '../../foundation/dates/calendar-date';
import { getWeekdayIndex, toDayNumber } from '../../foundation/dates/day-number';
import { getMonth } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { findFirstTransactionDate, listCategoryActivity } from './budget-transactions';
import { countOccurrences } from './count-occurrences';
import { applyAdjustment, WEEKDAYS, type TemplateOfType } from './template';
import type { CategoryContext } from './template-context';

export function calculateAverageAmount(context: CategoryContext, template: TemplateOfType<'average'>): Amount {
  const average = context.calculateAverage(context.category.id, template.numMonths);
  return Math.round(applyAdjustment(Math.abs(average), template));
}

/** Requests the weekly mean once for each of the month's days that fall on the template's weekday. */
export function calculateWeeklyAverageAmount(
  context: CategoryContext,
  template: TemplateOfType<'weeklyAverage'>,
): Amount {
  const firstDay = `${context.month}-01`;
  const startDate = addCalendarDays(
    firstDay,
    WEEKDAYS.indexOf(template.weekday) - getWeekdayIndex(toDayNumber(firstDay)),
  );
  const weekdayCount = countOccurrences({ startDate, unit: 'week', interval: 1 }, context.month);
  const weeklyAmount = applyAdjustment(Math.abs(calculateWeeklyMean(context, template.numWeeks)), template);
  return Math.round(weeklyAmount * weekdayCount);
}

/** The window ends before the month or before today. It omits the weeks before the category's first transaction. */
function calculateWeeklyMean({ database, category, month, today }: CategoryContext, maxWeekCount: number): number {
  const endDate = month <= getMonth(today) ? `${month}-01` : today;
  const startDate = addCalendarDays(endDate, -7 * maxWeekCount);
  const firstDate = findFirstTransactionDate(database, category.id);
  if (firstDate === null || firstDate >= endDate) {
    return 0;
  }
  const activeWeekCount = Math.ceil((toDayNumber(endDate) - toDayNumber(firstDate)) / 7);
  const transactions = listCategoryActivity(database, category.id, { startDate, endDate });
  // activeWeekCount is NaN when a synced row holds an impossible date.
  const weekCount = activeWeekCount < maxWeekCount ? activeWeekCount : maxWeekCount;
  return sumAmounts(transactions, (transaction) => transaction.amount) / weekCount;
}
