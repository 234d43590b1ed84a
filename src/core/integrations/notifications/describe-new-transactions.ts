import { getDisplayNames } from '../../domain/accounts/get-display-names';
import { getDisplayedPayeeId, getTransactionLabels } from '../../domain/accounts/get-transaction-labels';
import { getSyncState } from '../../storage/changes/sync-state';
import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { formatCount } from '../../foundation/i18n/format-count';
import { formatList } from '../../foundation/i18n/format-list';
import { formatPath } from '../../foundation/links/format-path';
import type { ImportCounts } from '../../imports/import-download';
import type { MoneyFormat } from '../../foundation/money/format-money';
import { loadTransactions } from '../../domain/transactions/transaction-queries';
import type { ActivityNotice } from './activity-notice';
import { formatPayment } from './format-payment';

const MAX_NAMED_COUNT = 3;

/** Bounds the query after a large import on another device. */
const MAX_COUNTED_ROW_COUNT = 100;

/** Rows of `transactions` are never removed, so every later row has a greater rowid. */
export function getLatestTransactionRowid(database: Database): number {
  return database.selectRow<{ rowid: number | null }>('SELECT max(rowid) AS rowid FROM transactions')?.rowid ?? 0;
}

/** Summarizes the transactions after `previousRowid` that other devices created. A split or a transfer counts once. */
export function describeReceivedTransactions(
  database: Database,
  previousRowid: number,
  moneyFormat: MoneyFormat,
): ActivityNotice | null {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT live.* FROM transactions stored CROSS JOIN client_live_transactions live ON live.id = stored.id
     WHERE stored.rowid > ? AND live.isChild = 0 AND (live.transferId IS NULL OR live.amount < 0)
       AND NOT EXISTS (
         SELECT 1 FROM messages_crdt WHERE dataset = 'transactions' AND "row" = live.id AND substr(timestamp, -16) = ?)
     ORDER BY stored.rowid DESC LIMIT ?`,
    [previousRowid, getSyncState(database).nodeId, MAX_COUNTED_ROW_COUNT],
  );
  const [latestRow] = rows;
  if (latestRow === undefined) {
    return null;
  }

  const names = getDisplayNames(database);
  const payments = loadTransactions(database, rows.slice(0, MAX_NAMED_COUNT)).map((transaction) => {
    const { payee } = getTransactionLabels({ ...transaction, payeeId: getDisplayedPayeeId(transaction) }, names);
    return formatPayment(payee, transaction.amount, moneyFormat);
  });
  const countText = formatCount(rows.length, 'new transaction');
  return {
    kind: 'newTransactions',
    title: rows.length === MAX_COUNTED_ROW_COUNT ? `At least ${countText}` : countText,
    body: formatList(rows.length > MAX_NAMED_COUNT ? [...payments, 'more'] : payments),
    path: rows.length === 1 ? formatPath('/edit-transaction', { transactionId: latestRow.id }) : '/accounts/all',
  };
}

export function describeWalletImport({ addedCount, queuedCount }: ImportCounts): ActivityNotice | null {
  if (addedCount + queuedCount === 0) {
    return null;
  }
  return {
    kind: 'newTransactions',
    title: `${formatCount(addedCount + queuedCount, 'new transaction')} from Wallet`,
    body: queuedCount > 0 ? `${queuedCount} waiting for your approval.` : 'Added to your budget.',
    path: queuedCount > 0 ? '/pending-imports' : '/accounts/all',
  };
}
