import { FakeWalletSource } from '../../../../../dev/fakes/fake-wallet-source';
import { insertTransaction } from '../../../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  mapCard,
  readPayments,
  readPendingImports,
} from '../../../../../test/support/import-builders';
import { createTestBudget, listMessages, mergeBudgets, runCommand } from '../../../../../test/support/test-budget';
import { setPreference } from '../../../domain/preferences/preferences';
import { listImportReviews } from '../../import-reviews';
import { approveAllPendingImports } from '../../pending-import-commands';
import { countPendingImports } from '../../pending-import-queries';
import { importBankMessage } from '../message/import-bank-message';
import { syncWallet } from './sync-wallet';
import { setWalletLink } from './wallet-links';

const PENDING_CHARGE = {
  id: 'w1',
  time: new Date('2027-01-14T23:30').getTime(),
  amountText: '40',
  isCredit: false,
  currencyCode: 'USD',
  merchant: 'Fuel Stop',
  status: 'pending',
};

function createClient(options = { isAutomatic: true }) {
  const client = { ...createImportBudget(options), wallet: new FakeWalletSource() };
  client.wallet.permissionStatus = 'granted';
  setWalletLink(client.budget, client.wallet.accounts[0].id, client.accountId);
  return client;
}

function syncRecord({ budget, wallet }, fields) {
  wallet.accounts[0].records = [{ ...PENDING_CHARGE, ...fields }];
  return syncWallet(budget, wallet);
}

describe('syncWallet', () => {
  it.each([
    [false, -4000],
    [true, 4000],
  ])('imports a record with isCredit %s as %i on its local day', async (isCredit, amount) => {
    const client = createClient();

    await syncRecord(client, { isCredit });

    expect(readPayments(client)).toMatchObject([
      { amount, date: '2027-01-14', importedId: 'wallet:w1', isCleared: false },
    ]);
  });

  it('updates a pending charge that settles', async () => {
    const client = createClient();
    await syncRecord(client);

    await syncRecord(client, { status: 'settled', amountText: '48' });

    expect(readPayments(client)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('restores the settled amount after an offline client saves the outdated pending charge', async () => {
    const client = createClient();
    const otherClient = { ...client, budget: createTestBudget({ today: '2027-01-16' }) };
    mergeBudgets(client.budget, otherClient.budget);
    setWalletLink(otherClient.budget, client.wallet.accounts[0].id, client.accountId);
    await syncRecord(client, { status: 'settled', amountText: '48' });
    await syncRecord(otherClient);
    await approveAllPendingImports(otherClient.budget);
    mergeBudgets(client.budget, otherClient.budget);

    await syncRecord(client, { status: 'settled', amountText: '48' });

    expect(readPayments(client)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('writes nothing when the wallet is unchanged', async () => {
    const client = createClient();
    await syncRecord(client);
    const messageCount = listMessages(client.budget).length;

    await syncRecord(client);

    expect(listMessages(client.budget)).toHaveLength(messageCount);
  });

  it.each([
    ['queued', false],
    ['approved', true],
  ])('removes a rejected pending charge that was %s', async (_name, isAutomatic) => {
    const client = createClient({ isAutomatic });
    await syncRecord(client);

    await syncRecord(client, { status: 'rejected' });

    expect(readPayments(client)).toEqual([]);
    expect(countPendingImports(client.budget.database)).toBe(0);
  });

  it('only flags an entered transaction whose pending charge is rejected', async () => {
    const client = createClient();
    const id = insertTransaction(client.budget, { amount: -4000 });
    await syncRecord(client);

    await syncRecord(client, { status: 'rejected' });

    expect(listImportReviews(client.budget.database)).toMatchObject([{ transaction: { id } }]);
  });

  it('shares a transaction with the bank’s record', async () => {
    const client = createClient();
    await syncRecord(client);
    await importBankRecords(client, {});

    await syncRecord(client, { status: 'settled' });

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1' }]);
  });

  it('queues a record in another currency without an amount', async () => {
    const client = createClient();
    runCommand(client.budget, (change) => setPreference(change, 'defaultCurrencyCode', 'GBP'));

    await syncRecord(client);

    expect(readPendingImports(client)).toMatchObject([{ rejection: 'amountMissing' }]);
  });

  it('imports nothing without access', async () => {
    const client = createClient();
    client.wallet.permissionStatus = 'denied';

    await syncRecord(client);

    expect(readPayments(client)).toEqual([]);
  });

  it('reports an account that cannot be read', async () => {
    const client = createClient();
    jest.spyOn(client.wallet, 'listRecords').mockRejectedValue(new Error('Data is restricted'));

    expect(await syncRecord(client)).toMatchObject({ failedWalletAccountIds: [client.wallet.accounts[0].id] });
  });
});

describe('unlinking a wallet account', () => {
  it('removes its pending imports', async () => {
    const client = createClient({ isAutomatic: false });
    await syncRecord(client, {});

    setWalletLink(client.budget, client.wallet.accounts[0].id, null);

    expect(readPendingImports(client)).toEqual([]);
  });

  it('keeps a pending import that a bank message also reported', async () => {
    const client = createClient({ isAutomatic: false });
    mapCard(client, 'message', '4410');
    importBankMessage(client.budget, {
      invocationId: '1',
      text: 'You spent $40.00 at FUEL STOP with card ending 4410.',
    });
    await syncRecord(client, { amountText: '40', merchant: 'Fuel Stop' });

    setWalletLink(client.budget, client.wallet.accounts[0].id, null);

    expect(readPendingImports(client)).toMatchObject([{ amount: -4000 }]);
  });
});
