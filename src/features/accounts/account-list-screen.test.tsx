import { screen } from '@testing-library/react-native';
import { insertAccount, insertTransaction, readAccount } from '../../../test/support/builders';
import { createImportBudget, createSignedInStores } from '../../../test/support/import-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { addBankGroup } from '../../../test/support/account-builders';
import { renderWithServerVersion } from '../../../test/support/render-with-server-version';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('AccountListScreen', () => {
  it('requests the bank transactions once after a double tap on Sync', async () => {
    const { services } = await renderApp(createImportBudget().budget, '/accounts', await createSignedInStores());
    const downloadTransactions = jest.spyOn(services.bankSyncClient, 'downloadTransactions');

    await pressButtonTwice('Sync');
    await screen.findByText(/new to review/);

    expect(downloadTransactions).toHaveBeenCalledTimes(1);
  });

  it('names the account whose bank sync failed', async () => {
    const client = createImportBudget();
    runCommand(client.budget, (change) =>
      change.updateRow('accounts', client.accountId, { bank_sync_status: 'failed' }),
    );

    await renderApp(client.budget, '/accounts');

    expect(screen.getByText('Couldn’t sync Checking.')).toBeOnTheScreen();
  });

  it('explains the On Budget total and the balance that include a later transaction', async () => {
    insertTransaction(budget, { amount: -32000, date: '2027-01-20' });

    await renderApp(budget, '/accounts');

    expect(screen.getAllByText('Includes −320.00 dated later')).toHaveLength(2);
  });

  it('stores the guessed kind of an account from the official app after Save', async () => {
    const accountId = insertAccount(budget, { name: 'Visa' });
    await renderApp(budget, '/accounts');

    await pressButton(/^Set Account Kinds/);
    await pressButton('Save');

    expect(readAccount(budget, accountId).kind).toBe('credit');
  });

  it('stops asking for account kinds after a dismissal', async () => {
    insertAccount(budget, { name: 'Visa' });
    await renderApp(budget, '/accounts');

    await pressButton('Don’t ask again');

    expect(screen.queryByText('Set Account Kinds')).toBeNull();
  });

  it('shows the subtotal of a group', async () => {
    addBankGroup(budget, { Checking: 10000, Savings: 2500 });

    await renderWithServerVersion(budget, '/accounts');

    expect(screen.getByRole('button', { name: /^Bank/ })).toHaveTextContent(/125\.00/);
  });

  it('hides groups when the server is older than 26.9', async () => {
    addBankGroup(budget, { Checking: 10000, Savings: 2500 });

    await renderWithServerVersion(budget, '/accounts', '26.8.0');

    expect(screen.queryByText('Bank')).toBeNull();
    expect(screen.getByText('Checking')).toBeOnTheScreen();
  });

  it('collapses a group', async () => {
    addBankGroup(budget, { Checking: 10000, Savings: 2500 });
    await renderWithServerVersion(budget, '/accounts');

    await pressButton(/^Bank/);

    expect(screen.queryByText('Checking')).toBeNull();
  });

  it('hides every balance with one tap', async () => {
    addBankGroup(budget, { Checking: 10000, Savings: 2500 });
    await renderWithServerVersion(budget, '/accounts');

    await pressButton('Hide Balances');

    expect(screen.queryAllByText(/\d\.\d\d/)).toEqual([]);
  });
});
