import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getDateInMonth } from '../../foundation/dates/get-date-in-month';
import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { listFundingAutomations, type FundingAutomation } from './funding-automation';
import { getCatchUpAmount, getMonthlyFundingRuns, type MonthlyFundingRuns } from './funding-runs';

/** An automation with its runs of the current month. The name of a deleted category is null. */
export interface FundingStatus extends FundingAutomation, MonthlyFundingRuns {
  sourceName: string | null;
  targetName: string | null;
  /** The amount moved this month for last month's missed run. It is not part of `movedAmount`. */
  catchUpAmount: Amount;
  /** Today or earlier when the automation is due. Null when a deleted category stops it. */
  nextRunDate: CalendarDate | null;
}

export function listFundingStatuses(database: Database, today: CalendarDate): FundingStatus[] {
  const month = getMonth(today);
  const categories = listCategoryGroups(database).flatMap((group) => group.categories);
  const findName = (categoryId: string): string | null =>
    categories.find(({ id, isIncome }) => id === categoryId && !isIncome)?.name ?? null;

  return listFundingAutomations(database).map((automation) => {
    const sourceName = findName(automation.sourceCategoryId);
    const targetName = findName(automation.targetCategoryId);
    return {
      ...automation,
      ...getMonthlyFundingRuns(database, automation.id, month),
      sourceName,
      targetName,
      catchUpAmount: getCatchUpAmount(database, automation.id, month),
      nextRunDate: sourceName === null || targetName === null ? null : getNextRunDate(database, automation, today),
    };
  });
}

/** Returns the first run day, from last month on, that follows `savedDate` and has had no run. */
export function getNextRunDate(
  database: Database,
  { id, runDay, savedDate }: Pick<FundingAutomation, 'id' | 'runDay' | 'savedDate'>,
  today: CalendarDate,
): CalendarDate {
  const currentMonth = getMonth(today);
  const isPending = (month: Month): boolean =>
    (savedDate === undefined ? month === currentMonth : savedDate < getDateInMonth(month, runDay)) &&
    !getMonthlyFundingRuns(database, id, month).hasRun;
  const runMonth = [addMonths(currentMonth, -1), currentMonth].find(isPending) ?? addMonths(currentMonth, 1);
  return getDateInMonth(runMonth, runDay);
}
