import { addStartingBalance } from '../../../accounts/add-starting-balance';
import type { Budget } from '../../../changes/budget';
import type { Change } from '../../../changes/change';
import { commitChange } from '../../../changes/commit-change';
import { getToday, type CalendarDate } from '../../../dates/calendar-date';
import { sumAmounts, type Amount } from '../../../money/amount';
import { yieldToEventLoop } from '../../../scheduling/yield-to-event-loop';
import { createRelatedId } from '../../../transactions/transfer-counterpart';
import type { BankDownload, BankFailure, BankSyncClient, BankSyncServer } from './bank-sync-client';
import { getDownloadWindow, importDownload, sumImportCounts, type ImportCounts } from '../../import-download';
import type { ImportRecord } from '../../import-entry';
import { getSyncOption } from '../../import-preferences';
import { listLinkedAccounts, type LinkedAccount } from './linked-accounts';
import { toImportRecords } from './to-import-records';

interface BankSyncOptions {
  client: BankSyncClient;
  server: BankSyncServer;
  /** The default is every linked account. */
  accountId?: string;
  signal?: AbortSignal;
}

export interface BankSyncResult extends ImportCounts {
  failedCount: number;
}

type AccountRequest = Pick<LinkedAccount, 'accountId' | 'name' | 'provider'> & { startDate: CalendarDate };

/** A failure of one account is stored as its status, and the other accounts continue. */
export async function syncBankAccounts(
  budget: Budget,
  { client, server, accountId, signal }: BankSyncOptions,
): Promise<BankSyncResult> {
  const { database, clock } = budget;
  const requests = listLinkedAccounts(database)
    .filter((account) => accountId === undefined || account.accountId === accountId)
    .flatMap(({ provider, ...account }) =>
      provider === null
        ? []
        : { ...account, provider, ...getDownloadWindow(database, account.accountId, getToday(clock)) },
    );
  const downloads = await client.downloadTransactions(server, requests);

  const counts: ImportCounts[] = [];
  const statuses = new Map<string, 'ok' | BankFailure['status']>();
  for (const [index, request] of requests.entries()) {
    await yieldToEventLoop(signal);
    const download = downloads[index];
    const isStillLinked = listLinkedAccounts(database).some(
      (account) => account.accountId === request.accountId && account.externalId === request.externalId,
    );
    if (download === undefined || !isStillLinked) {
      continue;
    }
    statuses.set(request.accountId, download.status);
    if (download.status === 'ok') {
      try {
        counts.push(await importBankDownload(budget, request, download, signal));
      } catch {
        statuses.set(request.accountId, 'failed');
      }
    }
  }
  await yieldToEventLoop(signal);
  commitChange(budget, 'Synced with the bank', (change) =>
    statuses.forEach((status, id) =>
      change.updateRow('accounts', id, {
        bank_sync_status: status,
        last_sync: status === 'ok' ? String(change.time) : undefined,
      }),
    ),
  );
  return { ...sumImportCounts(counts), failedCount: statuses.size - counts.length };
}

export async function importBankDownload(
  budget: Budget,
  request: AccountRequest,
  { records: bankRecords, balance }: BankDownload,
  signal?: AbortSignal,
): Promise<ImportCounts> {
  const { database, clock } = budget;
  const { accountId, name, startDate } = request;
  const records = toImportRecords(database, accountId, bankRecords);
  await yieldToEventLoop(signal);
  const { isFirstSync } = getDownloadWindow(database, accountId, getToday(clock));
  if (balance !== null) {
    const description = isFirstSync ? `Added the starting balance of ${name}` : `Updated the bank balance of ${name}`;
    commitChange(budget, description, (change) => saveBalance(change, request, { balance, records, isFirstSync }));
  }
  const shouldImport = isFirstSync || getSyncOption(database, accountId, 'import-transactions');
  return shouldImport
    ? importDownload(budget, { source: 'bank', accountId, startDate, records }, signal)
    : sumImportCounts([]);
}

/** An empty account gets the starting balance that makes it agree with the bank once every record is approved. */
function saveBalance(
  change: Change,
  { accountId, provider }: AccountRequest,
  { balance, records, isFirstSync }: { balance: Amount; records: ImportRecord[]; isFirstSync: boolean },
): void {
  const isCurrentBalance = provider !== 'goCardless';
  if (isCurrentBalance) {
    change.updateRow('accounts', accountId, { balance_current: balance });
  }
  if (isFirstSync) {
    addStartingBalance(change, {
      id: createRelatedId(change, 'starting-balance', accountId),
      accountId,
      date: records.reduce((oldestDate, { date }) => (date < oldestDate ? date : oldestDate), change.today),
      amount: balance - (isCurrentBalance ? sumAmounts(records, (record) => record.amount ?? 0) : 0),
    });
  }
}
