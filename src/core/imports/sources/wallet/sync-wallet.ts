import { listAccounts } from '../../../domain/accounts/list-accounts';
import { getDisplayPreferences } from '../../../domain/preferences/get-display-preferences';
import { deleteTransaction } from '../../../domain/transactions/delete-transaction';
import { findTransaction } from '../../../domain/transactions/transaction-queries';
import { getToday, toCalendarDate, toLocalDate } from '../../../foundation/dates/calendar-date';
import type { Budget } from '../../../storage/changes/budget';
import type { Change } from '../../../storage/changes/change';
import { commitChange } from '../../../storage/changes/commit-change';
import { getDownloadWindow, importDownload, sumImportCounts, type ImportCounts } from '../../import-download';
import type { ImportRecord } from '../../import-entry';
import { isBudgetCurrency, parseDecimalAmount } from '../../parse-decimal-amount';
import { deriveTransactionId } from '../../pipeline/create-import-drafter';
import { isAmountLocked } from '../../pipeline/update-matched-transaction';
import { listEntriesById } from '../../queue/queries';
import { markDiscarded } from '../../queue/transitions';
import type { BankRecord } from '../../raw-synced-data';
import { getWalletRecordIdPrefix, WALLET_LINKS, type WalletLink } from './wallet-links';
import type { WalletRecord, WalletSource } from './wallet-source';

export interface WalletSyncResult extends ImportCounts {
  failedWalletAccountIds: string[];
}

/** Imports every linked wallet account. It never prompts: without access or links it imports nothing. */
export async function syncWallet(
  budget: Budget,
  walletSource: WalletSource,
  signal?: AbortSignal,
): Promise<WalletSyncResult> {
  const openAccountIds = listAccounts(budget.database).flatMap(({ id, isClosed }) => (isClosed ? [] : id));
  const links = budget.settings.getValue(WALLET_LINKS).filter((link) => openAccountIds.includes(link.accountId));
  const canRead =
    links.length > 0 && walletSource.isAvailable() && (await walletSource.getPermissionStatus()) === 'granted';
  const counts: ImportCounts[] = [];
  const failedWalletAccountIds: string[] = [];
  for (const link of canRead ? links : []) {
    try {
      counts.push(await syncWalletAccount(budget, walletSource, link, signal));
    } catch {
      failedWalletAccountIds.push(link.walletAccountId);
    }
  }
  return { ...sumImportCounts(counts), failedWalletAccountIds };
}

async function syncWalletAccount(
  budget: Budget,
  walletSource: WalletSource,
  link: WalletLink,
  signal?: AbortSignal,
): Promise<ImportCounts> {
  const { accountId, walletAccountId } = link;
  const { startDate } = getDownloadWindow(budget.database, accountId, getToday(budget.clock));
  const walletRecords = await walletSource.listRecords(walletAccountId, toLocalDate(startDate).getTime());
  signal?.throwIfAborted();

  const { currencyCode } = getDisplayPreferences(budget.database, false);
  const convertRecord = (record: WalletRecord): ImportRecord => toImportRecord(record, link, currencyCode);
  const rejectedRecords = walletRecords.filter(({ status }) => status === 'rejected').map(convertRecord);
  const records = walletRecords
    .filter(({ status }) => status !== 'rejected')
    .sort((first, second) => second.time - first.time)
    .map(convertRecord);
  commitChange(budget, { type: 'removeDeclinedPayments' }, (change) =>
    removeRejectedPendingCharges(change, rejectedRecords),
  );
  return importDownload(budget, { source: 'wallet', accountId, startDate, records }, signal);
}

function toImportRecord(
  walletRecord: WalletRecord,
  { walletAccountId, accountId }: WalletLink,
  budgetCurrencyCode: string,
): ImportRecord {
  const { id, time, amountText, isCredit, currencyCode, merchant, status } = walletRecord;
  const signedAmount = `${isCredit ? '+' : '-'}${amountText}`;
  const date = toCalendarDate(time);
  const isSettled = status === 'settled';
  const bankRecord: BankRecord = {
    importSource: 'wallet',
    date,
    booked: isSettled,
    payeeName: merchant,
    transactionAmount: { amount: signedAmount },
  };
  return {
    id: getWalletRecordIdPrefix(walletAccountId) + id,
    source: 'wallet',
    importedId: `wallet:${id}`,
    accountId,
    date,
    amount: isBudgetCurrency(currencyCode, budgetCurrencyCode) ? parseDecimalAmount(signedAmount) : null,
    amountText: `${signedAmount} ${currencyCode}`,
    direction: isCredit ? 'inflow' : 'outflow',
    merchant: merchant.trim() || null,
    notes: null,
    isSettled,
    rawSyncedData: JSON.stringify(bankRecord),
  };
}

/**
 * Discards the declined `records` and deletes the transactions that they created. A transaction that one only matched,
 * or that the user cleared, is left for `flagMissingRecords`.
 */
function removeRejectedPendingCharges(change: Change, records: ImportRecord[]): void {
  const { database } = change;
  for (const entry of listEntriesById(
    database,
    records.map((record) => record.id),
  )) {
    const transaction = entry.status === 'saved' ? findTransaction(database, deriveTransactionId(entry.record)) : null;
    const canDelete = transaction !== null && !transaction.isCleared && !isAmountLocked(database, transaction);
    if (canDelete) {
      deleteTransaction(change, transaction.id);
    }
    if (canDelete || entry.status === 'queued') {
      markDiscarded(database, entry, entry.transactionId);
    }
  }
}
