import type { LiveTransactionRow } from '../database/client-tables';
import type { Database } from '../database/database';
import { toStoredDate, type CalendarDate } from '../dates/calendar-date';
import type { Transaction } from '../transactions/transaction';
import { loadTransactions } from '../transactions/transaction-queries';

/** Both sides of a transfer are linked to the schedule. This keeps the outflow. */
const ONE_SIDE_SQL = 'isChild = 0 AND (transferId IS NULL OR amount <= 0)';

/** The schedule's latest transactions, newest first. */
export function listLinkedTransactions(database: Database, scheduleId: string, limit: number): Transaction[] {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions WHERE scheduleId = ? AND ${ONE_SIDE_SQL} ORDER BY +date DESC LIMIT ?`,
    [scheduleId, limit],
  );
  return loadTransactions(database, rows);
}

/** The transactions of every schedule from `startDate` to `endDate` inclusive. */
export function listLinkedTransactionsBetween(
  database: Database,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Transaction[] {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions WHERE date BETWEEN ? AND ? AND +scheduleId IS NOT NULL AND ${ONE_SIDE_SQL}`,
    [toStoredDate(startDate), toStoredDate(endDate)],
  );
  return loadTransactions(database, rows);
}
