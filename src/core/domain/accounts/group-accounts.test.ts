import { addAccount, addAccountGroup } from '../../../../test/support/account-builders';
import { insertAccount, insertTransaction } from '../../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { listAccountGroups } from './account-groups';
import { groupAccounts } from './group-accounts';
import { listAccounts } from './list-accounts';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('groupAccounts', () => {
  const readSections = () => groupAccounts(listAccounts(budget.database), listAccountGroups(budget.database));

  it('has separate subtotals for the on-budget and off-budget accounts of a group', () => {
    const groupId = addAccountGroup(budget);
    addAccount(budget, { name: 'Checking', groupId, startingBalance: 1000 });
    addAccount(budget, { name: 'Savings', groupId, startingBalance: 200 });
    addAccount(budget, { name: 'Mortgage', groupId, startingBalance: -9000, isOffBudget: true });

    expect(readSections().map((section) => section.subsections[1].subtotal)).toEqual([1200, -9000]);
  });

  it('treats an account of a deleted group as ungrouped', () => {
    const groupId = addAccountGroup(budget);
    addAccount(budget, { name: 'Checking', groupId });

    runCommand(budget, (change) => change.deleteRow('account_groups', groupId));

    expect(readSections()[0].subsections).toMatchObject([{ group: null, accounts: [{ name: 'Checking' }] }]);
  });

  it('omits closed accounts', () => {
    insertTransaction(budget, { accountId: insertAccount(budget, { isClosed: true }) });

    expect(readSections()[0]).toMatchObject({ total: 0, subsections: [{ accounts: [] }] });
  });
});
