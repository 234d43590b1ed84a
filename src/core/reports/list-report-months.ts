import type { Database } from '../storage/database/database';
import { fromStoredDate, toStoredDate } from '../foundation/dates/calendar-date';
import { addMonths, getMonth, listMonths, type Month } from '../foundation/dates/month';
import { MIN_REPORT_DATE } from './period';

/** The month of the earliest transaction, or `currentMonth` when that is earlier. */
export function getFirstReportMonth(database: Database, currentMonth: Month): Month {
  const row = database.selectRow<{ date: number }>(
    'SELECT date FROM client_live_transactions WHERE date BETWEEN ? AND ? ORDER BY date LIMIT 1',
    [toStoredDate(MIN_REPORT_DATE), toStoredDate(`${currentMonth}-01`)],
  );
  return row === null ? currentMonth : getMonth(fromStoredDate(row.date));
}

/** The last `monthCount` months of the budget's history, oldest first. Null means all of them. */
export function listReportMonths(database: Database, currentMonth: Month, monthCount: number | null): Month[] {
  const firstMonth = getFirstReportMonth(database, currentMonth);
  const requestedMonth = monthCount === null ? firstMonth : addMonths(currentMonth, 1 - monthCount);
  return listMonths(requestedMonth > firstMonth ? requestedMonth : firstMonth, currentMonth);
}
