import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { AppError } from '../../foundation/errors/app-error';
import { assertValidAmount } from '../../foundation/money/amount';
import { findPayee } from '../payees/payee-queries';
import type { TransactionPatch } from './transaction-draft';

/** Actual rejects earlier dates. */
export const MIN_TRANSACTION_DATE = '1995-01-01';

/**
 * Throws if `patch` has an invalid value or refers to a deleted row. References are checked at the write, because a
 * sync can delete a row that a form has selected.
 */
export function validateTransactionPatch(database: Database, patch: TransactionPatch): void {
  const { accountId, categoryId, payeeId, date, amount = 0, children = [] } = patch;
  assertValidAmount(amount);
  if (date !== undefined && (!isCalendarDate(date) || date < MIN_TRANSACTION_DATE)) {
    throw new AppError('invalidDate', `date must be ${MIN_TRANSACTION_DATE} or later, received ${date}`);
  }
  if (accountId !== undefined && !isLiveRow(database, 'accounts', accountId)) {
    throw new AppError('accountDeleted', `accountId ${accountId} is not a live account`);
  }
  if (categoryId && !isLiveRow(database, 'categories', categoryId)) {
    throw new AppError('categoryDeleted', `categoryId ${categoryId} is not a live category`);
  }
  if (payeeId && findPayee(database, payeeId) === null) {
    throw new AppError('payeeDeleted', `payeeId ${payeeId} is not a live payee`);
  }
  children.forEach((line) => validateTransactionPatch(database, line));
}
