import type { LiveTransactionRow } from '../../storage/database/client-tables';
import { fromStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';

/** The fields that a command can set. */
export interface TransactionFields {
  accountId: string;
  date: CalendarDate;
  amount: Amount;
  /** A transfer payee makes the transaction one side of a transfer. */
  payeeId: string | null;
  categoryId: string | null;
  notes: string | null;
  isCleared: boolean;
  isReconciled: boolean;
  isStartingBalance: boolean;
  importedId: string | null;
  importedPayee: string | null;
  scheduleId: string | null;
}

export interface Transaction extends TransactionFields {
  id: string;
  /** Set on a split line. */
  parentId: string | null;
  /** The id of the transfer's counterpart. */
  transferId: string | null;
  /** The split lines. */
  children: Transaction[];
}

export type TransactionRow = Omit<LiveTransactionRow, 'unmappedPayeeId' | 'unmappedCategoryId' | 'sortOrder'>;

/** Selects the columns of `TransactionRow`. */
export const SELECT_TRANSACTIONS_SQL = `
  SELECT id, accountId, date, amount, payeeId, categoryId, notes, isParent, isChild, parentId, transferId, isCleared,
    isReconciled, isStartingBalance, importedId, importedPayee, scheduleId
  FROM client_live_transactions`;

export function toTransaction(row: TransactionRow, children: Transaction[] = []): Transaction {
  return {
    id: row.id,
    accountId: row.accountId,
    date: fromStoredDate(row.date),
    amount: row.amount,
    payeeId: row.payeeId,
    categoryId: row.categoryId,
    notes: row.notes,
    isCleared: row.isCleared === 1,
    isReconciled: row.isReconciled === 1,
    isStartingBalance: row.isStartingBalance === 1,
    importedId: row.importedId,
    importedPayee: row.importedPayee,
    scheduleId: row.scheduleId,
    parentId: row.isChild === 1 ? row.parentId : null,
    transferId: row.transferId,
    children,
  };
}
