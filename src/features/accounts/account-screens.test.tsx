import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertAccount, insertCategory, insertTransaction, readAccount } from '../../../test/support/builders';
import { createImportBudget, createSignedInStores } from '../../../test/support/import-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { createAccountGroup, listAccountGroups } from '../../core/domain/accounts/account-groups';
import { createAccount } from '../../core/domain/accounts/create-account';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { updateAccount } from '../../core/domain/accounts/update-account';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

async function renderAccounts({ url = '/accounts', serverVersion = '27.1.0' } = {}) {
  const app = await renderApp(budget, url);
  await act(() =>
    app.runtime.settings.setValue(SERVER_PROFILE, { serverUrl: 'https://budget.example.com', serverVersion }),
  );
  return app;
}

async function openEditor(accountName) {
  const app = await renderAccounts();
  await userEvent.longPress(screen.getByRole('button', { name: new RegExp(`^${accountName}`) }));
  return app;
}

function insertBankGroup() {
  return runCommand(budget, (change) => {
    const groupId = createAccountGroup(change, 'Bank');
    createAccount(change, { name: 'Checking', groupId, startingBalance: 10000 });
    createAccount(change, { name: 'Savings', groupId, startingBalance: 2500 });
    return groupId;
  });
}

function moveRow(title, actionName) {
  return fireEvent(screen.getByRole('listitem', { name: title }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('the Accounts tab', () => {
  it('asks the bank once after a double tap on Sync', async () => {
    const { services } = await renderApp(createImportBudget().budget, '/accounts', await createSignedInStores());
    const downloadTransactions = jest.spyOn(services.bankSyncClient, 'downloadTransactions');

    await pressButtonTwice('Sync');
    await screen.findByText(/new to review/);

    expect(downloadTransactions).toHaveBeenCalledTimes(1);
  });

  it('names the account whose bank sync failed', async () => {
    const phone = createImportBudget();
    runCommand(phone.budget, (change) => change.updateRow('accounts', phone.accountId, { bank_sync_status: 'failed' }));

    await renderApp(phone.budget, '/accounts');

    expect(screen.getByText('Couldn’t sync Checking.')).toBeOnTheScreen();
  });

  it('shows the subtotal of a group', async () => {
    insertBankGroup();

    await renderAccounts();

    expect(screen.getByRole('button', { name: /^Bank/ })).toHaveTextContent(/125\.00/);
  });

  it('hides groups when the server is older than 26.9', async () => {
    insertBankGroup();

    await renderAccounts({ serverVersion: '26.8.0' });

    expect(screen.queryByText('Bank')).toBeNull();
    expect(screen.getByText('Checking')).toBeOnTheScreen();
  });

  it('collapses a group', async () => {
    insertBankGroup();
    await renderAccounts();

    await pressButton(/^Bank/);

    expect(screen.queryByText('Checking')).toBeNull();
  });

  it('hides every balance with one tap', async () => {
    insertBankGroup();
    await renderAccounts();

    await pressButton('Hide Balances');

    expect(screen.queryAllByText(/\d\.\d\d/)).toEqual([]);
  });
});

describe('the form of a new account', () => {
  async function startNewAccount(name) {
    const app = await renderAccounts();
    await pressButton('Add Account');
    await fillField('Name', name);
    return app;
  }

  it('stores the amount owed on a credit card as a negative balance', async () => {
    await startNewAccount('Visa');
    await pressButton(/^Kind/);
    await pressButton('Credit Card');
    await pressButton(/^Amount Owed/);
    await pressKeys('250');
    await pressButton('Done');

    await pressButton('Save');

    expect(listAccounts(budget.database)).toMatchObject([{ name: 'Visa', kind: 'credit', balance: -25000 }]);
  });

  it('shows an error for a blank name', async () => {
    await startNewAccount(' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('asks before discarding input', async () => {
    const { services } = await startNewAccount('Visa');

    await pressButton('Cancel');

    expect(services.controls.confirmAction).toHaveBeenCalledTimes(1);
  });
});

describe('the form of an existing account', () => {
  it('keeps a change that another device made to a different field', async () => {
    const accountId = insertAccount(budget);
    await openEditor('Checking');
    await fillField('Name', 'Joint');
    await act(() => runCommand(budget, (change) => updateAccount(change, accountId, { kind: 'savings' })));

    await pressButton('Save');

    expect(readAccount(budget, accountId)).toMatchObject({ name: 'Joint', kind: 'savings' });
  });

  it('requires a category to move the balance off budget', async () => {
    insertCategory(budget);
    insertTransaction(budget, { accountId: insertAccount(budget) });
    insertAccount(budget, { name: 'Pension', isOffBudget: true });
    await openEditor('Checking');
    await pressButton('Close Account');

    await pressButton(/^Transfer To/);
    await pressButton(/^Pension/);

    expect(screen.getByRole('button', { name: 'Transfer and Close' })).toBeDisabled();
  });

  it('returns from the register to the list after deleting an account without transactions', async () => {
    const accountId = insertAccount(budget);
    await renderAccounts({ url: `/accounts/${accountId}` });
    await act(() => router.push({ pathname: '/edit-account', params: { accountId } }));

    await pressButton('Delete Account');

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });

  it('explains a link to an unknown account', async () => {
    await renderAccounts({ url: '/edit-account?accountId=unknown' });

    expect(screen.getByText('Account not found')).toBeOnTheScreen();
  });
});

describe('the Reorder screen', () => {
  it('adds an account to the group whose heading it passes', async () => {
    const groupId = insertBankGroup();
    const accountId = insertAccount(budget, { name: 'Wallet' });
    await renderAccounts({ url: '/reorder-accounts' });

    await moveRow('Wallet', 'moveDown');

    expect(readAccount(budget, accountId).groupId).toBe(groupId);
  });

  it('keeps the hidden group of an account on an older server', async () => {
    const groupId = insertBankGroup();
    await renderAccounts({ url: '/reorder-accounts', serverVersion: '26.8.0' });

    await moveRow('Savings', 'moveUp');

    expect(listAccounts(budget.database)[0]).toMatchObject({ name: 'Savings', groupId });
  });

  it('refuses to move an account off budget', async () => {
    insertAccount(budget);
    await renderAccounts({ url: '/reorder-accounts' });

    await moveRow('Checking', 'moveDown');

    expect(await screen.findByText(/can’t move between On Budget and Off Budget/)).toBeOnTheScreen();
  });
});

describe('the Account Groups screen', () => {
  it('creates a group', async () => {
    await renderAccounts({ url: '/account-groups' });
    await pressButton('New Group');
    await fillField('Name', 'Cards');

    await pressButton('Save');

    expect(listAccountGroups(budget.database)).toMatchObject([{ name: 'Cards' }]);
  });

  it('renames a group', async () => {
    insertBankGroup();
    await renderAccounts({ url: '/account-groups' });
    await selectMenuItem('Actions for Bank', 'Rename');
    await fillField('Name', 'Credit Union');

    await pressButton('Save');

    expect(listAccountGroups(budget.database)).toMatchObject([{ name: 'Credit Union' }]);
  });

  it('deletes a group', async () => {
    insertBankGroup();
    await renderAccounts({ url: '/account-groups' });

    await selectMenuItem('Actions for Bank', 'Delete');

    expect(screen.queryByText('Bank')).toBeNull();
  });
});
