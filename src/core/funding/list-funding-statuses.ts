import { listCategoryGroups } from '../budget/list-category-groups';
import type { Database } from '../database/database';
import type { CalendarDate } from '../dates/calendar-date';
import { getDateInMonth } from '../dates/get-date-in-month';
import { addMonths, getMonth, type Month } from '../dates/month';
import { listFundingAutomations, type FundingAutomation } from './funding-automation';
import { getMonthlyFundingRuns, type MonthlyFundingRuns } from './funding-runs';

/** An automation with its runs of the current month. The name of a deleted category is null. */
export interface FundingStatus extends FundingAutomation, MonthlyFundingRuns {
  sourceName: string | null;
  targetName: string | null;
  /** Today or earlier when the automation is due. Null when a deleted category stops it. */
  nextRunDate: CalendarDate | null;
}

export function listFundingStatuses(database: Database, today: CalendarDate): FundingStatus[] {
  const month = getMonth(today);
  const categories = listCategoryGroups(database).flatMap((group) => group.categories);
  const findName = (categoryId: string): string | null =>
    categories.find(({ id, isIncome }) => id === categoryId && !isIncome)?.name ?? null;

  return listFundingAutomations(database).map((automation) => {
    const runs = getMonthlyFundingRuns(database, automation.id, month);
    const sourceName = findName(automation.sourceCategoryId);
    const targetName = findName(automation.targetCategoryId);
    const runDate =
      findMissedRunDate(database, automation, addMonths(month, -1)) ??
      getDateInMonth(runs.hasRun ? addMonths(month, 1) : month, automation.runDay);
    const nextRunDate = sourceName === null || targetName === null ? null : runDate;
    return { ...automation, ...runs, sourceName, targetName, nextRunDate };
  });
}

function findMissedRunDate(
  database: Database,
  { id, runDay, savedDate }: FundingAutomation,
  month: Month,
): CalendarDate | null {
  const runDate = getDateInMonth(month, runDay);
  const wasDue = savedDate !== undefined && savedDate <= runDate;
  return wasDue && !getMonthlyFundingRuns(database, id, month).hasRun ? runDate : null;
}
