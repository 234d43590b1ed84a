import type { RowValues } from '../../storage/changes/change';
import { toFlag } from '../../storage/database/synced-tables';
import { toStoredDate } from '../../foundation/dates/calendar-date';
import type { TransactionFields } from './transaction';

export interface SplitLineDraft
  extends Pick<TransactionFields, 'amount'>, Partial<Pick<TransactionFields, 'payeeId' | 'categoryId' | 'notes'>> {
  /** Identifies an existing line. */
  id?: string;
}

/** Fields that are absent or undefined keep their value. */
export interface TransactionPatch extends Partial<TransactionFields> {
  /** Replaces the split lines. An empty array removes the split. */
  children?: SplitLineDraft[];
  sortOrder?: number;
  /** The bank's record, as JSON. */
  rawSyncedData?: string | null;
}

export interface TransactionDraft extends TransactionPatch {
  /** A derived id, for a transaction that two devices may both create. The ids of its other rows derive from it. */
  id?: string;
  accountId: TransactionFields['accountId'];
  date: TransactionFields['date'];
  amount: TransactionFields['amount'];
}

export function toTransactionColumns(patch: TransactionPatch): RowValues<'transactions'> {
  return {
    acct: patch.accountId,
    date: patch.date === undefined ? undefined : toStoredDate(patch.date),
    amount: patch.amount,
    description: patch.payeeId,
    category: patch.categoryId,
    notes: patch.notes,
    cleared: patch.isCleared === undefined ? undefined : toFlag(patch.isCleared),
    reconciled: patch.isReconciled === undefined ? undefined : toFlag(patch.isReconciled),
    starting_balance_flag: patch.isStartingBalance ? 1 : undefined,
    financial_id: patch.importedId,
    imported_description: patch.importedPayee,
    raw_synced_data: patch.rawSyncedData,
    schedule: patch.scheduleId,
    sort_order: patch.sortOrder,
  };
}
