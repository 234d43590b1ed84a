import { FakeBankSyncClient } from '../../../../dev/fakes/fake-bank-sync-client';
import { createBankRecord, createImportBudget } from '../../../../test/support/import-builders';
import { unlinkAccount } from '../accounts/unlink-account';
import { commitChange } from '../../storage/changes/commit-change';
import { syncBankAccounts } from '../../imports/sources/bank/sync-bank-accounts';
import { listHistoryEntries } from './list-history-entries';

async function createSyncedBudget(records) {
  const { budget } = createImportBudget({ isAutomatic: true });
  const client = Object.assign(new FakeBankSyncClient(), { responses: { 'ACT-1': [records] } });
  await syncBankAccounts(budget, { client });
  return budget;
}

function listDescriptions(budget) {
  return listHistoryEntries(budget.database, 100)
    .map(({ description }) => description)
    .filter((description) => description !== 'Test change');
}

describe('listHistoryEntries', () => {
  it('omits a bank sync that changed no transaction', async () => {
    const budget = await createSyncedBudget([]);

    expect(listDescriptions(budget)).toEqual([]);
  });

  it('lists a bank sync that added a transaction once', async () => {
    const budget = await createSyncedBudget([createBankRecord()]);

    expect(listDescriptions(budget)).toEqual(['Imported into Checking']);
  });

  it('lists a change that writes the sync status among other columns', () => {
    const { budget, accountId } = createImportBudget();
    commitChange(budget, 'Synced', (change) => change.updateRow('accounts', accountId, { bank_sync_status: 'ok' }));

    commitChange(budget, 'Unlinked Checking', (change) => unlinkAccount(change, accountId));

    expect(listDescriptions(budget)).toEqual(['Unlinked Checking']);
  });
});
