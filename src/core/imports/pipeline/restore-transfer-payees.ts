import type { Change } from '../../storage/changes/change';
import { toStoredDate } from '../../foundation/dates/calendar-date';
import { writeTransferLink } from '../../domain/transactions/link-transfer';
import { getTransaction } from '../../domain/transactions/transaction-queries';
import type { ImportDownload } from '../matching/download-coverage';

const BROKEN_TRANSFERS_SQL = `
  SELECT t.id, counterpart.id AS counterpartId
  FROM client_live_transactions t
  CROSS JOIN client_live_transactions counterpart ON counterpart.id = t.transferId AND +counterpart.transferId = t.id
  WHERE t.accountId = ? AND t.date >= ? AND +t.importedId IS NOT NULL AND t.isParent = 0
    AND (SELECT transfer_acct FROM payees WHERE id = t.payeeId) IS NULL
    AND (SELECT transfer_acct FROM payees WHERE id = counterpart.payeeId) = t.accountId
    AND EXISTS (SELECT 1 FROM payees WHERE transfer_acct = counterpart.accountId AND tombstone = 0)`;

/**
 * When one phone approves a record as a transfer and an offline phone later approves it as a purchase, the merged row
 * has the link of the first and the payee of the second. This makes it a complete transfer again.
 */
export function restoreTransferPayees(change: Change, { accountId, startDate }: ImportDownload): void {
  const { database } = change;
  const rows = database.selectRows<{ id: string; counterpartId: string }>(BROKEN_TRANSFERS_SQL, [
    accountId,
    toStoredDate(startDate),
  ]);
  for (const { id, counterpartId } of rows) {
    writeTransferLink(change, getTransaction(database, id), getTransaction(database, counterpartId));
  }
}
