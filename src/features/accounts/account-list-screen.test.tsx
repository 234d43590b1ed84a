import { screen } from '@testing-library/react-native';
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
