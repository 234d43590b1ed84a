import { createAccount } from '../../../domain/accounts/create-account';
import { validateAccountName } from '../../../domain/accounts/update-account';
import type { Amount } from '../../../foundation/money/amount';
import type { Change } from '../../../storage/changes/change';
import type { Database } from '../../../storage/database/database';
import type { SyncedTables } from '../../../storage/database/synced-tables';
import { getSyncOption } from '../../import-preferences';
import { BANK_PROVIDERS, type BankAccount, type BankProvider } from './bank-sync-client';

export interface LinkedAccount extends Pick<BankAccount, 'externalId' | 'bankId' | 'bankName'> {
  accountId: string;
  name: string;
  /** The account's name at the bank. */
  officialName: string | null;
  /** Null for a provider that this app does not know. */
  provider: BankProvider | null;
  bankBalance: Amount | null;
  lastSyncTime: number | null;
  lastReconciledTime: number | null;
  /** The `accounts.bank_sync_status` that any client last wrote. */
  status: string | null;
  shouldImportPending: boolean;
}

/** Returns the open accounts that are linked to a bank. */
export function listLinkedAccounts(database: Database): LinkedAccount[] {
  const rows = database.selectRows<SyncedTables['accounts'] & Pick<LinkedAccount, 'bankId' | 'bankName'>>(
    `SELECT accounts.*, banks.bank_id AS bankId, banks.name AS bankName
     FROM accounts LEFT JOIN banks ON banks.id = accounts.bank
     WHERE accounts.tombstone = 0 AND closed = 0 AND account_id IS NOT NULL
     ORDER BY offbudget, sort_order`,
  );
  return rows.map((row) => ({
    accountId: row.id,
    name: row.name ?? '',
    officialName: row.official_name,
    provider: BANK_PROVIDERS.find((provider) => provider === row.account_sync_source) ?? null,
    externalId: row.account_id ?? '',
    bankId: row.bankId,
    bankName: row.bankName,
    bankBalance: Number.isSafeInteger(row.balance_current) ? row.balance_current : null,
    lastSyncTime: new Date(Number(row.last_sync)).getTime() || null,
    lastReconciledTime: Number(row.last_reconciled) || null,
    status: row.bank_sync_status,
    shouldImportPending: getSyncOption(database, row.id, 'import-pending'),
  }));
}

/** Links `bankAccount` to `accountId`, or to a new on-budget account when that is null. Returns the account id. */
export function linkSimpleFinAccount(change: Change, bankAccount: BankAccount, accountId: string | null): string {
  const { externalId, name, bankId, bankName } = bankAccount;
  const bank = change.database.selectRow<{ id: string }>(
    'SELECT id FROM banks WHERE bank_id IS ? AND name IS ? AND tombstone = 0',
    [bankId, bankName],
  );
  const linkedId = accountId ?? createAccount(change, { name: getUnusedAccountName(change.database, name) });
  change.updateRow('accounts', linkedId, {
    account_id: externalId,
    account_sync_source: 'simpleFin',
    official_name: name,
    bank: bank?.id ?? change.insertRow('banks', { bank_id: bankId, name: bankName }),
    bank_sync_status: null,
  });
  return linkedId;
}

/** Returns `preferredName`, with a numeric suffix if an account has that name. */
export function getUnusedAccountName(database: Database, preferredName: string): string {
  const baseName = preferredName.trim() || 'Account';
  let name = baseName;
  for (let number = 2; isAccountNameUsed(database, name); number += 1) {
    name = `${baseName} ${number}`;
  }
  return name;
}

function isAccountNameUsed(database: Database, name: string): boolean {
  const result = validateAccountName(database, name);
  return !result.isOk && result.rejection === 'duplicateName';
}
