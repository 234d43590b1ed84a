import { addStartingBalance } from '../../../domain/accounts/add-starting-balance';
import type { Budget } from '../../../storage/changes/budget';
import type { Change } from '../../../storage/changes/change';
import { commitChange } from '../../../storage/changes/commit-change';
import { getToday, type CalendarDate } from '../../../foundation/dates/calendar-date';
import { sumAmounts, type Amount } from '../../../foundation/money/amount';
import { yieldToEventLoop } from '../../../foundation/async/yield-to-event-loop';
import { createRelatedId } from '../../../domain/transactions/transfer-counterpart';
import { getDownloadWindow, importDownload, sumImportCounts, type ImportCounts } from '../../import-download';
import type { ImportRecord } from '../../import-entry';
import { getSyncOption } from '../../import-preferences';
import {
  BANK_PROVIDERS,
  type BankDownload,
  type BankFailure,
  type BankProvider,
  type BankSyncClient,
  type BankSyncServer,
} from './bank-sync-client';
import { calculateBalanceDifference, listWaitingBankRecords, saveBankSyncReport } from './bank-sync-reports';
import { listLinkedAccounts, type LinkedAccount } from './linked-accounts';
import { toImportRecords } from './to-import-records';

interface BankSyncOptions {
  client: BankSyncClient;
  server: BankSyncServer;
  /** The default is every linked account. */
  accountId?: string;
}

export interface BankSyncResult extends ImportCounts {
  failedCount: number;
}

interface ImportedDownload extends ImportCounts {
  pendingChargeTotal: Amount;
  unreadableRecordNames: string[];
}

type AccountRequest = Pick<LinkedAccount, 'accountId' | 'name' | 'provider'> & { startDate: CalendarDate };

/**
 * Downloads and imports the linked accounts. A provider's failure becomes the account's synced status. A failure of
 * this phone leaves the status as it was, and rejects after the other accounts have been imported.
 */
export async function syncBankAccounts(
  budget: Budget,
  { client, server, accountId }: BankSyncOptions,
): Promise<BankSyncResult> {
  const { database, clock } = budget;
  const accounts = listLinkedAccounts(database).filter(
    (account) => accountId === undefined || account.accountId === accountId,
  );
  const counts: ImportCounts[] = [];
  const importErrors: unknown[] = [];
  let failedCount = 0;
  for (const batch of groupIntoBatches(accounts)) {
    const requests = batch.accounts.map((account) => ({
      ...account,
      ...getDownloadWindow(database, account.accountId, getToday(clock)),
    }));
    const results = await client.downloadTransactions(server, batch.provider, requests);
    for (const [index, request] of requests.entries()) {
      await yieldToEventLoop(server.signal);
      const result = results[index];
      if (result === undefined || !isStillLinked(budget, request)) {
        continue;
      }
      if (result.status !== 'ok') {
        saveFailure(budget, request, result);
        failedCount += 1;
        continue;
      }
      try {
        const importedDownload = await importBankDownload(budget, request, result, server.signal);
        saveSuccess(budget, request, importedDownload, result.balance);
        counts.push(importedDownload);
      } catch (error) {
        importErrors.push(error);
      }
    }
  }
  if (importErrors.length > 0) {
    throw importErrors[0];
  }
  return { ...sumImportCounts(counts), failedCount };
}

/** Returns the accounts of each request. SimpleFIN allows few requests a day, so its accounts share one. */
function groupIntoBatches(linkedAccounts: LinkedAccount[]): { provider: BankProvider; accounts: LinkedAccount[] }[] {
  return BANK_PROVIDERS.flatMap((provider) => {
    const providerAccounts = linkedAccounts.filter((account) => account.provider === provider);
    const batches = provider === 'simpleFin' ? [providerAccounts] : providerAccounts.map((account) => [account]);
    return batches.filter((accounts) => accounts.length > 0).map((accounts) => ({ provider, accounts }));
  });
}

function isStillLinked({ database }: Budget, { accountId, externalId }: LinkedAccount): boolean {
  return listLinkedAccounts(database).some(
    (account) => account.accountId === accountId && account.externalId === externalId,
  );
}

/** Stores the balance of `download`, and imports its records. An empty account also gets a starting balance. */
export async function importBankDownload(
  budget: Budget,
  request: AccountRequest,
  download: BankDownload,
  signal?: AbortSignal,
): Promise<ImportedDownload> {
  const { database, clock } = budget;
  const { accountId, name, startDate } = request;
  const unreadableRecordNames: string[] = [];
  const records = toImportRecords(database, accountId, download.records, (recordName) =>
    unreadableRecordNames.push(recordName),
  );
  await yieldToEventLoop(signal);
  const { isFirstSync } = getDownloadWindow(database, accountId, getToday(clock));
  const { balance } = download;
  if (balance !== null) {
    const type = isFirstSync ? 'addBankStartingBalance' : 'updateBankBalance';
    commitChange(budget, { type, name }, (change) => {
      change.updateRow('accounts', accountId, { balance_current: balance });
      if (isFirstSync) {
        addBankStartingBalance(change, request, balance, records);
      }
    });
  }
  const shouldImport = isFirstSync || getSyncOption(database, accountId, 'import-transactions');
  const counts = shouldImport
    ? await importDownload(budget, { source: 'bank', accountId, startDate, records }, signal)
    : sumImportCounts([]);
  const pendingChargeTotal = sumAmounts(records, ({ isSettled, amount }) => (isSettled ? 0 : (amount ?? 0)));
  return { ...counts, pendingChargeTotal, unreadableRecordNames };
}

/** Adds the amount that makes the account agree with `bankBalance` once every record is approved. */
function addBankStartingBalance(
  change: Change,
  { accountId, provider }: AccountRequest,
  bankBalance: Amount,
  records: ImportRecord[],
): void {
  // Actual takes the balance of every provider but GoCardless to include the pending charges.
  const includesPending = provider !== 'goCardless' && getSyncOption(change.database, accountId, 'import-pending');
  const includedRecords = records.filter((record) => record.isSettled || includesPending);
  addStartingBalance(change, {
    id: createRelatedId(change, 'starting-balance', accountId),
    accountId,
    date: records.reduce((oldestDate, { date }) => (date < oldestDate ? date : oldestDate), change.today),
    amount: bankBalance - sumAmounts(includedRecords, (record) => record.amount ?? 0),
  });
}

function saveSuccess(
  budget: Budget,
  { accountId, externalId }: LinkedAccount,
  { pendingChargeTotal, unreadableRecordNames }: ImportedDownload,
  bankBalance: Amount | null,
): void {
  const { database, settings, clock } = budget;
  const time = clock.getCurrentTime();
  // `last_sync` postpones the automatic sync of other devices, which cannot see the records that wait on this phone.
  const lastSync = listWaitingBankRecords(database, accountId).length === 0 ? String(time) : undefined;
  commitChange(budget, { type: 'saveBankSyncStatus' }, (change) =>
    change.updateRow('accounts', accountId, { bank_sync_status: 'ok', last_sync: lastSync }),
  );
  const hasBalanceDifference =
    bankBalance !== null && calculateBalanceDifference(database, { accountId, bankBalance, pendingChargeTotal }) !== 0;
  saveBankSyncReport(settings, accountId, {
    externalId,
    attempt: { time, failure: null },
    download: { time, pendingChargeTotal, hasBalanceDifference, unreadableRecordNames },
  });
}

function saveFailure(budget: Budget, { accountId, externalId }: LinkedAccount, failure: BankFailure): void {
  if (failure.status !== 'access-denied') {
    commitChange(budget, { type: 'saveBankSyncStatus' }, (change) =>
      change.updateRow('accounts', accountId, { bank_sync_status: failure.status }),
    );
  }
  const attempt = { time: budget.clock.getCurrentTime(), failure };
  saveBankSyncReport(budget.settings, accountId, { externalId, attempt });
}
