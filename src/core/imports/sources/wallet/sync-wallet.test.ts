import { FakeWalletSource } from '../../../../../dev/fakes/fake-wallet-source';
import { insertTransaction } from '../../../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  readPayments,
  readPendingImports,
} from '../../../../../test/support/import-builders';
import { createTestBudget, listMessages, mergeBudgets, runCommand } from '../../../../../test/support/test-budget';
import { setPreference } from '../../../domain/preferences/preferences';
import { listImportReviews } from '../../import-reviews';
import { approveAllPendingImports } from '../../pending-import-commands';
import { countPendingImports } from '../../pending-import-queries';
import { syncWallet } from './sync-wallet';
import { setWalletLink } from './wallet-links';

const HOLD = {
  id: 'w1',
  time: new Date('2027-01-14T23:30').getTime(),
  amountText: '40',
  isCredit: false,
  currencyCode: 'USD',
  merchant: 'Fuel Stop',
  status: 'pending',
};

function createPhone(options = { isAutomatic: true }) {
  const phone = { ...createImportBudget(options), wallet: new FakeWalletSource() };
  phone.wallet.permissionStatus = 'granted';
  setWalletLink(phone.budget, phone.wallet.accounts[0].id, phone.accountId);
  return phone;
}

function syncRecord({ budget, wallet }, fields) {
  wallet.accounts[0].records = [{ ...HOLD, ...fields }];
  return syncWallet(budget, wallet);
}

describe('syncWallet', () => {
  it.each([
    [false, -4000],
    [true, 4000],
  ])('imports a record with isCredit %s as %i on its local day', async (isCredit, amount) => {
    const phone = createPhone();

    await syncRecord(phone, { isCredit });

    expect(readPayments(phone)).toMatchObject([
      { amount, date: '2027-01-14', importedId: 'wallet:w1', isCleared: false },
    ]);
  });

  it('updates a hold that settles', async () => {
    const phone = createPhone();
    await syncRecord(phone);

    await syncRecord(phone, { status: 'settled', amountText: '48' });

    expect(readPayments(phone)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('restores the settled amount after an offline phone saves the outdated hold', async () => {
    const phone = createPhone();
    const otherPhone = { ...phone, budget: createTestBudget({ today: '2027-01-16' }) };
    mergeBudgets(phone.budget, otherPhone.budget);
    setWalletLink(otherPhone.budget, phone.wallet.accounts[0].id, phone.accountId);
    await syncRecord(phone, { status: 'settled', amountText: '48' });
    await syncRecord(otherPhone);
    await approveAllPendingImports(otherPhone.budget);
    mergeBudgets(phone.budget, otherPhone.budget);

    await syncRecord(phone, { status: 'settled', amountText: '48' });

    expect(readPayments(phone)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('writes nothing when the wallet is unchanged', async () => {
    const phone = createPhone();
    await syncRecord(phone);
    const messageCount = listMessages(phone.budget).length;

    await syncRecord(phone);

    expect(listMessages(phone.budget)).toHaveLength(messageCount);
  });

  it.each([
    ['queued', false],
    ['approved', true],
  ])('removes a rejected hold that was %s', async (_name, isAutomatic) => {
    const phone = createPhone({ isAutomatic });
    await syncRecord(phone);

    await syncRecord(phone, { status: 'rejected' });

    expect([readPayments(phone), countPendingImports(phone.budget.database)]).toEqual([[], 0]);
  });

  it('only flags an entered transaction whose hold is rejected', async () => {
    const phone = createPhone();
    const id = insertTransaction(phone.budget, { amount: -4000 });
    await syncRecord(phone);

    await syncRecord(phone, { status: 'rejected' });

    expect(listImportReviews(phone.budget.database)).toMatchObject([{ transaction: { id } }]);
  });

  it('shares a transaction with the bank’s record', async () => {
    const phone = createPhone();
    await syncRecord(phone);
    await importBankRecords(phone, {});

    await syncRecord(phone, { status: 'settled' });

    expect(readPayments(phone)).toMatchObject([{ importedId: 'T1' }]);
  });

  it('queues a record in another currency without an amount', async () => {
    const phone = createPhone();
    runCommand(phone.budget, (change) => setPreference(change, 'defaultCurrencyCode', 'GBP'));

    await syncRecord(phone);

    expect(readPendingImports(phone)).toMatchObject([{ rejection: 'amountMissing' }]);
  });

  it('imports nothing without access', async () => {
    const phone = createPhone();
    phone.wallet.permissionStatus = 'denied';

    await syncRecord(phone);

    expect(readPayments(phone)).toEqual([]);
  });

  it('reports an account that cannot be read', async () => {
    const phone = createPhone();
    jest.spyOn(phone.wallet, 'listRecords').mockRejectedValue(new Error('Data is restricted'));

    expect(await syncRecord(phone)).toMatchObject({ failedWalletAccountIds: [phone.wallet.accounts[0].id] });
  });
});
