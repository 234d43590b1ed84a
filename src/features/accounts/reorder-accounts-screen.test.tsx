import { fireEvent, screen } from '@testing-library/react-native';
import { insertAccount, readAccount } from '../../../test/support/builders';
import { createTestBudget } from '../../../test/support/test-budget';
import { addBankGroup } from '../../../test/support/account-builders';
import { renderWithServerVersion } from '../../../test/support/render-with-server-version';
import { listAccounts } from '../../core/domain/accounts/list-accounts';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

function moveRow(title, actionName) {
  return fireEvent(screen.getByRole('listitem', { name: title }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('ReorderAccountsScreen', () => {
  it('adds an account to the group whose heading it passes', async () => {
    const groupId = addBankGroup(budget, { Checking: 10000, Savings: 2500 });
    const accountId = insertAccount(budget, { name: 'Wallet' });
    await renderWithServerVersion(budget, '/reorder-accounts');

    await moveRow('Wallet', 'moveDown');

    expect(readAccount(budget, accountId).groupId).toBe(groupId);
  });

  it('keeps the hidden group of an account on an older server', async () => {
    const groupId = addBankGroup(budget, { Checking: 10000, Savings: 2500 });
    await renderWithServerVersion(budget, '/reorder-accounts', '26.8.0');

    await moveRow('Savings', 'moveUp');

    expect(listAccounts(budget.database)[0]).toMatchObject({ name: 'Savings', groupId });
  });

  it('rejects moving an account off budget', async () => {
    insertAccount(budget);
    await renderWithServerVersion(budget, '/reorder-accounts');

    await moveRow('Checking', 'moveDown');

    expect(await screen.findByText(/can’t move between On Budget and Off Budget/)).toBeOnTheScreen();
  });
});
