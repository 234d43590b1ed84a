import type { Change } from '../../storage/changes/change';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { toFlag } from '../../storage/database/synced-tables';
import type { Transaction } from './transaction';

export type TransactionStatus = 'uncleared' | 'cleared' | 'reconciled';

const ROWS_WITH_SHARED_STATUS_SQL = `
  WITH whole AS (SELECT IIF(isChild, parentId, id) FROM client_live_transactions WHERE id IN (${VALUE_LIST_SQL}))
  SELECT id FROM client_live_transactions WHERE id IN whole OR (isChild = 1 AND parentId IN whole)`;

export function getTransactionStatus({ isCleared, isReconciled }: Transaction): TransactionStatus {
  if (isReconciled) {
    return 'reconciled';
  }
  return isCleared ? 'cleared' : 'uncleared';
}

/** Sets the `status` of `transactionIds`. A split has one status, so the id of any of its rows changes all of them. */
export function setTransactionStatus(change: Change, transactionIds: string[], status: TransactionStatus): void {
  const columns = { cleared: toFlag(status !== 'uncleared'), reconciled: toFlag(status === 'reconciled') };
  const rows = change.database.selectRows<{ id: string }>(ROWS_WITH_SHARED_STATUS_SQL, [
    JSON.stringify(transactionIds),
  ]);
  change.writeRows(
    'transactions',
    rows.map(({ id }) => ({ id, ...columns })),
  );
}
