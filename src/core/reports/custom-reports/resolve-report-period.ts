import { getFirstWeekdayIndex } from '../../domain/preferences/get-display-preferences';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../foundation/dates/month';
import type { Database } from '../../storage/database/database';
import { getIntervalKey } from '../intervals';
import { createMonthPeriod, findEarliestDate, findLatestDate, type Period } from '../period';
import { resolveTimeFrame, toExactPeriod, type TimeFrame } from '../time-frame';
import type { CustomReport } from './custom-report';

/** The ranges that `includesCurrentInterval` extends by the current week or month. */
export const EXTENSIBLE_DATE_RANGES: CustomReport['dateRange'][] = [
  'Last week',
  'Last 3 months',
  'Last 6 months',
  'Last 12 months',
];

/** Returns the dates of `report` on `today`, before its interval widens them. */
export function resolveReportPeriod(database: Database, today: CalendarDate, report: CustomReport): Period {
  const { startDate, endDate, includesCurrentInterval } = report;
  if (report.hasStaticDates) {
    return { startDate, endDate };
  }
  const currentMonth = getMonth(today);
  const weekStartDate = getIntervalKey(today, 'Weekly', getFirstWeekdayIndex(database));
  const earliestDate = findEarliestDate(database) ?? today;

  const getLastMonths = (monthCount: number): Period =>
    createMonthPeriod(addMonths(currentMonth, -monthCount), addMonths(currentMonth, includesCurrentInterval ? 0 : -1));
  const startWithBudget = (period: Period): Period =>
    period.startDate < earliestDate && earliestDate <= period.endDate ? { ...period, startDate: earliestDate } : period;
  const getCalendarPeriod = (mode: TimeFrame['mode']): Period =>
    startWithBudget(toExactPeriod(resolveTimeFrame(database, today, { mode })));

  switch (report.dateRange) {
    case 'This week':
      return { startDate: weekStartDate, endDate: addCalendarDays(weekStartDate, 6) };
    case 'Last week':
      return {
        startDate: addCalendarDays(weekStartDate, -7),
        endDate: addCalendarDays(weekStartDate, includesCurrentInterval ? 6 : -1),
      };
    case 'This month':
      return createMonthPeriod(currentMonth);
    case 'Last 3 months':
      return getLastMonths(3);
    case 'Last 6 months':
      return getLastMonths(6);
    case 'Last 12 months':
      return getLastMonths(12);
    case 'Last month':
      return getCalendarPeriod('lastMonth');
    case 'Current quarter':
      return getCalendarPeriod('currentQuarter');
    case 'Previous quarter':
      return getCalendarPeriod('previousQuarter');
    case 'Last year':
      return getCalendarPeriod('lastYear');
    case 'Prior year to date':
      return getCalendarPeriod('priorYearToDate');
    case 'Last 30 days':
      return startWithBudget({ startDate: addCalendarDays(today, -29), endDate: today });
    case 'Year to date':
      return startWithBudget({ startDate: `${today.slice(0, 4)}-01-01`, endDate: today });
    case 'All time':
      return { startDate: earliestDate, endDate: findLatestDate(database) ?? today };
  }
}
