import { type } from 'arktype';
import { getAccount } from '../../../domain/accounts/list-accounts';
import type { Database } from '../../../storage/database/database';
import { sumAmounts, type Amount } from '../../../foundation/money/amount';
import type { Setting, SettingsStore } from '../../../storage/settings/settings-store';
import type { ImportRecord } from '../../import-entry';
import { listPendingRecords } from '../../pending-import-queries';
import { bankFailureSchema, type BankFailure } from './bank-sync-client';
import { listLinkedAccounts, type LinkedAccount } from './linked-accounts';

const reportSchema = type({
  /** The report applies only while the account keeps this link. */
  externalId: 'string',
  /** The latest attempt. `failure` is null when it succeeded. */
  attempt: { time: 'number', failure: bankFailureSchema.or('null') },
  /** The latest successful attempt. */
  'download?': {
    time: 'number',
    pendingChargeTotal: 'number',
    hasBalanceDifference: 'boolean',
    unreadableRecordNames: 'string[]',
  },
});

export type BankSyncReport = typeof reportSchema.infer;

/** What only this phone knows about its bank syncs, by account id. */
export const BANK_SYNC_REPORTS: Setting<Record<string, BankSyncReport>> = {
  key: 'bankSyncReports',
  schema: type({ '[string]': reportSchema }),
  defaultValue: {},
};

/** A linked account as this phone shows it. `lastSyncTime` includes a sync whose records still wait here. */
export interface BankSyncState extends LinkedAccount {
  failure: BankFailure | null;
  /** The bank's balance minus the cleared balance. Null when there is no difference to resolve. */
  balanceDifference: Amount | null;
  unreadableRecordNames: string[];
}

/** Stores `report`. Without a `download` it keeps the previous download of the same link. */
export function saveBankSyncReport(settings: SettingsStore, accountId: string, report: BankSyncReport): void {
  const reports = settings.getValue(BANK_SYNC_REPORTS);
  const previousReport = findReport(reports, { accountId, externalId: report.externalId });
  settings.setValue(BANK_SYNC_REPORTS, { ...reports, [accountId]: { ...previousReport, ...report } });
}

/** Combines the synced state of each linked account with `reports`. A later sync on any device supersedes a report. */
export function listBankSyncStates(database: Database, reports: Record<string, BankSyncReport>): BankSyncState[] {
  return listLinkedAccounts(database).map((account) => {
    const report = findReport(reports, account);
    const isCurrent = (event?: { time: number }): boolean => (event?.time ?? -1) >= (account.lastSyncTime ?? 0);
    const download = isCurrent(report?.download) ? report?.download : undefined;
    const localFailure = isCurrent(report?.attempt) ? report?.attempt.failure : null;
    return {
      ...account,
      lastSyncTime: download?.time ?? account.lastSyncTime,
      failure: chooseFailure(account.status, localFailure ?? null),
      balanceDifference: download ? findUnresolvedDifference(database, account, download) : null,
      unreadableRecordNames: download?.unreadableRecordNames ?? [],
    };
  });
}

/**
 * Returns `bankBalance` minus the cleared balance that the account has once its waiting records are approved. Some
 * banks include pending charges in their balance, so a difference of exactly `pendingChargeTotal` counts as 0.
 */
export function calculateBalanceDifference(
  database: Database,
  {
    accountId,
    bankBalance,
    pendingChargeTotal,
  }: { accountId: string; bankBalance: Amount; pendingChargeTotal: Amount },
): Amount {
  const settledRecords = listWaitingBankRecords(database, accountId).filter((record) => record.isSettled);
  const waitingTotal = sumAmounts(settledRecords, (record) => record.amount ?? 0);
  const difference = bankBalance - getAccount(database, accountId).clearedBalance - waitingTotal;
  return difference === pendingChargeTotal ? 0 : difference;
}

/** Lists the bank's records of `accountId` that wait in Pending Imports. */
export function listWaitingBankRecords(database: Database, accountId: string): ImportRecord[] {
  return listPendingRecords(database).filter((record) => record.source === 'bank' && record.accountId === accountId);
}

function findReport(
  reports: Record<string, BankSyncReport>,
  { accountId, externalId }: Pick<LinkedAccount, 'accountId' | 'externalId'>,
): BankSyncReport | undefined {
  return reports[accountId]?.externalId === externalId ? reports[accountId] : undefined;
}

/**
 * Returns the failure to show. `localFailure` adds the details that are not synced, and an unknown `syncedStatus`
 * becomes `failed`.
 */
function chooseFailure(syncedStatus: string | null, localFailure: BankFailure | null): BankFailure | null {
  if (localFailure?.status === 'access-denied' || localFailure?.status === syncedStatus) {
    return localFailure;
  }
  if (syncedStatus === null || syncedStatus === 'ok') {
    return null;
  }
  const syncedFailure = { status: syncedStatus };
  return bankFailureSchema.allows(syncedFailure) ? syncedFailure : { status: 'failed' };
}

/**
 * Returns the current difference, provided that the sync found one, because a transaction that was cleared afterwards
 * is only newer than the bank's balance. Returns null while records wait, and after a reconciliation.
 */
function findUnresolvedDifference(
  database: Database,
  { accountId, bankBalance, lastReconciledTime }: LinkedAccount,
  { time, hasBalanceDifference, pendingChargeTotal }: NonNullable<BankSyncReport['download']>,
): Amount | null {
  if (!hasBalanceDifference || bankBalance === null || (lastReconciledTime ?? 0) > time) {
    return null;
  }
  return listWaitingBankRecords(database, accountId).length > 0
    ? null
    : calculateBalanceDifference(database, { accountId, bankBalance, pendingChargeTotal }) || null;
}
