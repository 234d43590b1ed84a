import { getDisplayNames } from '../../domain/accounts/get-display-names';
import { getDisplayedPayeeId, getTransactionLabels } from '../../domain/accounts/get-transaction-labels';
import { findDeviceName } from '../../domain/history/device-names';
import { loadTransactions } from '../../domain/transactions/transaction-queries';
import { formatList } from '../../foundation/i18n/format-list';
import type { Translator } from '../../foundation/i18n/translator';
import { formatPath } from '../../foundation/links/format-path';
import type { MoneyFormat } from '../../foundation/money/format-money';
import type { ImportCounts } from '../../imports/import-download';
import { getSyncState } from '../../storage/changes/sync-state';
import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { formatPayment, type ActivityNotice } from './activity-notice';

const MAX_NAMED_COUNT = 3;

/** Bounds the query after a large import on another device. */
const MAX_COUNTED_ROW_COUNT = 100;

/** Returns the greatest rowid of `transactions`. Rows are never removed, so every later row has a greater one. */
export function getLatestTransactionRowid(database: Database): number {
  return database.selectRow<{ rowid: number | null }>('SELECT max(rowid) AS rowid FROM transactions')?.rowid ?? 0;
}

/** Summarizes the transactions after `previousRowid` that other devices created. A split or a transfer counts once. */
export function describeReceivedTransactions(
  database: Database,
  t: Translator,
  previousRowid: number,
  moneyFormat: MoneyFormat,
): ActivityNotice | null {
  const rows = database.selectRows<LiveTransactionRow & { nodeId: string }>(
    `SELECT live.*,
       (SELECT substr(min(+timestamp), -16) FROM messages_crdt WHERE dataset = 'transactions' AND "row" = live.id) AS nodeId
     FROM transactions stored CROSS JOIN client_live_transactions live ON live.id = stored.id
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
    const { payee } = getTransactionLabels(t, { ...transaction, payeeId: getDisplayedPayeeId(transaction) }, names);
    return formatPayment(payee, transaction.amount, moneyFormat);
  });
  const count = rows.length;
  const paymentList = formatList(
    t,
    count > MAX_NAMED_COUNT ? [...payments, t('more', { context: 'last item of a list' })] : payments,
  );
  const deviceNames = [...new Set(rows.map(({ nodeId }) => findDeviceName(database, nodeId)))];
  return {
    kind: 'newTransactions',
    title:
      rows.length === MAX_COUNTED_ROW_COUNT
        ? t('At least {{count}} new transactions', { count, defaultValue_one: 'At least {{count}} new transaction' })
        : t('{{count}} new transactions', { count, defaultValue_one: '{{count}} new transaction' }),
    body: deviceNames.every((name) => name !== null)
      ? t('Added on {{devices}}: {{payments}}', { devices: formatList(t, deviceNames), payments: paymentList })
      : paymentList,
    path: rows.length === 1 ? formatPath('/edit-transaction', { transactionId: latestRow.id }) : '/accounts/all',
  };
}

export function describeWalletImport(t: Translator, { addedCount, queuedCount }: ImportCounts): ActivityNotice | null {
  if (addedCount + queuedCount === 0) {
    return null;
  }
  return {
    kind: 'newTransactions',
    title: t('{{count}} new transactions from Wallet', {
      count: addedCount + queuedCount,
      defaultValue_one: '{{count}} new transaction from Wallet',
    }),
    body:
      queuedCount > 0
        ? t('{{count}} waiting for your approval.', {
            count: queuedCount,
            defaultValue_one: '{{count}} waiting for your approval.',
          })
        : t('Added to your budget.'),
    path: queuedCount > 0 ? '/pending-imports' : '/accounts/all',
  };
}
