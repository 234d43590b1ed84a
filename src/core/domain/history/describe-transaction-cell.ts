import type { Database } from '../../storage/database/database';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import { fromStoredDate } from '../../foundation/dates/calendar-date';
import { formatDate } from '../../foundation/dates/format-date';
import { getDateFormat } from '../preferences/get-display-preferences';
import type { HistoryValue } from './history-details';
import { readStoredRow } from './read-stored-row';

/** The columns of `transactions` that History shows, in display order. */
export const TRANSACTION_COLUMN_LABELS = {
  amount: 'Amount',
  description: 'Payee',
  category: 'Category',
  acct: 'Account',
  date: 'Date',
  notes: 'Notes',
  cleared: 'Cleared',
  reconciled: 'Reconciled',
};

/** A stored value in the user's words. A deleted payee, category or account keeps its name. */
export function describeTransactionCell(database: Database, column: string, value: SqlValue = null): HistoryValue {
  switch (column) {
    case 'amount':
      return Number(value);
    case 'description':
      return describePayee(database, value);
    case 'category':
      return String(readStoredRow(database, 'categories', value).name ?? 'Uncategorized');
    case 'acct':
      return describeAccount(database, value);
    case 'date':
      return formatDate(fromStoredDate(Number(value)), getDateFormat(database));
    case 'notes':
      return value ? `“${value}”` : 'None';
    default:
      return value ? 'Yes' : 'No';
  }
}

function describePayee(database: Database, payeeId: SqlValue): string {
  const { name, transfer_acct: transferAccountId } = readStoredRow(database, 'payees', payeeId);
  return transferAccountId ? `Transfer: ${describeAccount(database, transferAccountId)}` : String(name ?? 'No payee');
}

function describeAccount(database: Database, accountId: SqlValue): string {
  return String(readStoredRow(database, 'accounts', accountId).name ?? 'No account');
}
