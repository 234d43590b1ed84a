import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Transaction } from '../transactions/transaction';
import { loadTransactions } from '../transactions/transaction-queries';

/**
 * Keeps one row of a payment whose rows `t` and `other` are both linked to the schedule: of a split the parent, and of a
 * transfer the split line or else the outflow.
 */
const ONE_SIDE_SQL = `NOT EXISTS (
  SELECT 1 FROM client_live_transactions other
  WHERE other.id = IIF(t.isChild = 1, t.parentId, t.transferId) AND +other.scheduleId = t.scheduleId
    AND (t.isChild = 1 OR other.isChild = 1 OR (other.amount, other.id) < (t.amount, t.id)))`;

/** Returns the schedule's latest transactions, newest first. */
export function listLinkedTransactions(database: Database, scheduleId: string, limit: number): Transaction[] {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions t WHERE scheduleId = ? AND ${ONE_SIDE_SQL} ORDER BY +date DESC LIMIT ?`,
    [scheduleId, limit],
  );
  return loadTransactions(database, rows);
}

/** Returns the transactions of every schedule from `startDate` to `endDate` inclusive. */
export function listLinkedTransactionsBetween(
  database: Database,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Transaction[] {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions t WHERE date BETWEEN ? AND ? AND +scheduleId IS NOT NULL AND ${ONE_SIDE_SQL}`,
    [toStoredDate(startDate), toStoredDate(endDate)],
  );
  return loadTransactions(database, rows);
}
