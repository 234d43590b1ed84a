import { isCalendarDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { isValidAmount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import {
  SELECT_TRANSACTIONS_SQL,
  toTransaction,
  type Transaction,
  type TransactionRow,
} from '../transactions/transaction';

/** Returns the transactions dated after `today`, without their split lines. Account balances include them. */
export function listFutureTransactions(database: Database, today: CalendarDate): Transaction[] {
  return database
    .selectRows<TransactionRow>(`${SELECT_TRANSACTIONS_SQL} WHERE date > ? AND isChild = 0`, [toStoredDate(today)])
    .map((row) => toTransaction(row))
    .filter(({ date, amount }) => isCalendarDate(date) && isValidAmount(amount));
}
