import { addCalendarDays, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Change } from '../../storage/changes/change';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { deleteTransactions } from '../transactions/bulk-commands';
import { deleteTransaction } from '../transactions/delete-transaction';
import { listSchedules } from './list-schedules';
import { listPostingIds } from './post-occurrence';
import type { Schedule } from './schedule';
import { listDatesBetween } from './schedule-dates';
import { advanceNextDate } from './write-next-date';

/** Bounds the work when a corrupt next date is centuries ahead. */
const MAX_PREPAID_DATES = 400;

interface DeletedPayment {
  id: string;
  scheduleId: string;
  date: number;
}

/** Deletes the transaction `transactionId`, and makes a future schedule date that it paid pending again. */
export function deleteTransactionAndRestoreDates(change: Change, transactionId: string): void {
  deleteTransaction(change, transactionId);
  restorePrepaidDates(change);
}

/** Like `deleteTransactionAndRestoreDates`, for each of `transactionIds`. */
export function deleteTransactionsAndRestoreDates(change: Change, transactionIds: string[]): void {
  deleteTransactions(change, transactionIds);
  restorePrepaidDates(change);
}

/**
 * Makes the future dates whose payments `change` has deleted pending again. Posting early advances a schedule, so without
 * this the bill would be neither paid nor expected.
 */
function restorePrepaidDates(change: Change): void {
  const payments = change.database.selectRows<DeletedPayment>(
    `SELECT id, schedule AS scheduleId, date FROM transactions
     WHERE id IN (${VALUE_LIST_SQL}) AND +tombstone = 1 AND +schedule IS NOT NULL`,
    [JSON.stringify(change.rowChanges.map(({ rowId }) => rowId))],
  );
  if (payments.length === 0) {
    return;
  }
  for (const schedule of listSchedules(change.database)) {
    const schedulePayments = payments.filter(({ scheduleId }) => scheduleId === schedule.id);
    const restoredDate = schedulePayments.length === 0 ? null : findRestoredDate(change, schedule, schedulePayments);
    if (restoredDate !== null) {
      advanceNextDate(change, schedule.id, restoredDate);
      change.updateRow('schedules', schedule.id, { completed: 0 });
    }
  }
}

/** Returns the earliest future date from which on `payments` had paid every date that `schedule` has moved past. */
function findRestoredDate(
  { database, today }: Change,
  { id: scheduleId, dateCondition, nextDate, isCompleted }: Schedule,
  payments: DeletedPayment[],
): CalendarDate | null {
  function isPaymentDeleted(occurrenceDate: CalendarDate): boolean {
    const postingIds = listPostingIds(database, scheduleId, occurrenceDate);
    return payments.some(({ id, date }) => postingIds.includes(id) || date === toStoredDate(occurrenceDate));
  }
  // Posting the last date completes a schedule and leaves that date as its next date.
  const lastDate = isCompleted ? nextDate : addCalendarDays(nextDate, -1);
  const dates = listDatesBetween(dateCondition.value, addCalendarDays(today, 1), lastDate, MAX_PREPAID_DATES);
  return dates[dates.findLastIndex((date) => !isPaymentDeleted(date)) + 1] ?? null;
}
