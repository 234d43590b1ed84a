import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_BANK_CHECKING } from '../../../dev/fakes/fake-bank-sync-client';
import { FakeWalletSource } from '../../../dev/fakes/fake-wallet-source';
import { insertTransaction, setPreferences } from '../../../test/support/builders';
import { createBankRecord, createImportBudget, insertLinkedAccount } from '../../../test/support/import-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, selectMenuItem } from '../../../test/support/render-app';
import { renderBankSync } from '../../../test/support/render-bank-sync';
import { getPreference } from '../../core/domain/preferences/preferences';

const findButton = (name) => screen.findByRole('button', { name });
const setSwitch = (label, value) => fireEvent(screen.getByLabelText(label), 'valueChange', value);

describe('Bank Sync', () => {
  it('shows one account’s error and imports the other', async () => {
    const client = createImportBudget();
    insertLinkedAccount(client.budget, { name: 'Savings', externalId: 'ACT-2' });
    await renderBankSync(client, {
      bank: { responses: { 'ACT-1': [{ status: 'timed-out' }], 'ACT-2': [[createBankRecord()]] } },
    });

    await pressButton('Sync All');

    expect(await screen.findByText('1 new to review · 1 account failed')).toBeOnTheScreen();
    expect(screen.getByText('The bank took too long to answer. Try again.')).toBeOnTheScreen();
  });

  it('writes the account’s pending preference', async () => {
    const client = createImportBudget();
    await renderBankSync(client);
    await findButton('Link Account');

    await setSwitch('Import Pending Transactions', false);

    expect(getPreference(client.budget.database, `sync-import-pending-${client.accountId}`)).toBe('false');
  });

  it('unlinks an account', async () => {
    await renderBankSync(createImportBudget());

    await selectMenuItem('Checking actions', 'Unlink');

    expect(screen.getByText('No linked accounts')).toBeOnTheScreen();
  });

  it('rejects text that is not a setup token', async () => {
    await renderBankSync(createImportBudget(), { bank: { isConfigured: false } });
    await pressButton('Enter Setup Token');
    await fillField('Setup token', 'not a token');

    await pressButton('Connect');

    expect(await screen.findByText(/isn’t a setup token/)).toBeOnTheScreen();
  });

  it('sends a setup token once after a double tap', async () => {
    const { services } = await renderBankSync(createImportBudget(), { bank: { isConfigured: false } });
    const saveToken = jest.spyOn(services.bankSyncClient, 'saveSimpleFinToken');
    await pressButton('Enter Setup Token');
    await fillField('Setup token', btoa('https://bridge.example/claim/1'));

    await pressButtonTwice('Connect');
    await findButton('Link Account');

    expect(saveToken).toHaveBeenCalledTimes(1);
  });

  it('syncs the linked accounts with a new setup token', async () => {
    const bank = { isConfigured: false, responses: { 'ACT-1': [[createBankRecord()]] } };
    await renderBankSync(createImportBudget(), { bank });
    await pressButton('Enter Setup Token');
    await fillField('Setup token', btoa('https://bridge.example/claim/1'));

    await pressButton('Connect');

    expect(await screen.findByText('1 new to review')).toBeOnTheScreen();
  });

  it('links and syncs one new account after a double tap', async () => {
    await renderBankSync(createImportBudget(), { bank: { responses: { 'ACT-2': [[createBankRecord()]] } } });
    await pressButton('Link Account');
    await pressButton(/^High Yield Savings/);

    await pressButtonTwice('New Account');
    await pressButton('Done');
    await screen.findByText('1 new to review');

    expect(screen.getAllByText(/^High Yield Savings/)).toHaveLength(1);
  });

  it('offers a new setup token after a confirmed disconnection', async () => {
    const { services } = await renderBankSync(createImportBudget());
    services.controls.confirmAction.mockResolvedValue(true);

    await pressButton('Disconnect');

    expect(await findButton('Enter Setup Token')).toBeOnTheScreen();
  });

  it('leads from a balance difference to Reconcile', async () => {
    const bank = { accounts: [{ ...FAKE_BANK_CHECKING, balance: 700 }], responses: { 'ACT-1': [[]] } };
    await renderBankSync(createImportBudget(), { bank });
    await pressButton('Sync All');
    await screen.findByText('The bank’s balance of Checking is 7.00 higher than yours.');

    await pressButton('Reconcile');

    expect(await screen.findByText('Statement balance')).toBeOnTheScreen();
  });

  it('names a record that could not be imported', async () => {
    const records = [createBankRecord({ amount: null, payeeName: 'Kiosk', date: '2027-01-03' })];
    await renderBankSync(createImportBudget(), { bank: { responses: { 'ACT-1': [records] } } });

    await pressButton('Sync All');

    expect(await screen.findByText(/^Not imported.*Kiosk \(2027-01-03\)/)).toBeOnTheScreen();
  });

  it('writes the interval of automatic sync in minutes', async () => {
    const { budget } = createImportBudget();
    await renderBankSync({ budget });
    await pressButton(/^Automatic Sync/);

    await pressButton('Every day');

    expect(getPreference(budget.database, 'bank-sync-interval')).toBe('1440');
  });

  it('shows a custom interval from Actual', async () => {
    const { budget } = createImportBudget();
    setPreferences(budget, { 'bank-sync-interval': '360' });

    await renderBankSync({ budget });

    expect(await findButton(/^Automatic Sync.*Every 6 hours/)).toBeOnTheScreen();
  });
});

describe('the wallet', () => {
  it('lists its accounts after access is granted in Settings', async () => {
    const { services } = await renderBankSync(createImportBudget(), { wallet: { permissionStatus: 'denied' } });
    await findButton('Open Settings');
    services.walletSource.permissionStatus = 'granted';

    await act(() => services.appLifecycle.emitEvent(true));

    expect(await findButton(/^Apple Card/)).toBeOnTheScreen();
  });

  it('imports an account once it is linked', async () => {
    const client = createImportBudget();
    const record = { ...new FakeWalletSource().accounts[0].records[0], time: client.budget.clock.getCurrentTime() };
    await renderBankSync(client, { wallet: { listRecords: async () => [record] } });
    await pressButton('Connect Wallet');
    await pressButton(/^Apple Card/);

    await pressButton('Checking');

    expect(await screen.findByText('1 new to review')).toBeOnTheScreen();
  });

  it('matches a transaction that the sync before a manual import receives', async () => {
    const client = createImportBudget({ isAutomatic: true });
    const [walletAccount] = new FakeWalletSource().accounts;
    const time = client.budget.clock.getCurrentTime();
    const record = { ...walletAccount.records[0], time, amountText: '6.50', isCredit: false };
    const { runtime } = await renderBankSync(client, { wallet: { listRecords: async () => [record] } });
    jest.spyOn(runtime.state.getState().session.syncScheduler, 'syncNow').mockImplementationOnce(async () => {
      insertTransaction(client.budget, { amount: -650 });
      return null;
    });
    await pressButton('Connect Wallet');
    await pressButton(/^Apple Card/);

    await pressButton('Checking');

    expect(await screen.findByText('1 updated')).toBeOnTheScreen();
  });
});
