import type { Change } from '../changes/change';
import { toFlag } from '../database/synced-tables';
import { listOwnRows, listWholeTransactions } from './list-transactions-by-id';
import type { Transaction } from './transaction';

export type TransactionStatus = 'uncleared' | 'cleared' | 'reconciled';

export function getTransactionStatus({ isCleared, isReconciled }: Transaction): TransactionStatus {
  if (isReconciled) {
    return 'reconciled';
  }
  return isCleared ? 'cleared' : 'uncleared';
}

/** A split has one status, so the id of its parent or of any line changes all of its rows. */
export function setTransactionStatus(change: Change, transactionIds: string[], status: TransactionStatus): void {
  const columns = { cleared: toFlag(status !== 'uncleared'), reconciled: toFlag(status === 'reconciled') };
  const rows = listWholeTransactions(change.database, transactionIds).flatMap(listOwnRows);
  change.writeRows(
    'transactions',
    rows.map(({ id }) => ({ id, ...columns })),
  );
}
