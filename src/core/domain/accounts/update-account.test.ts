import { addAccountGroup } from '../../../../test/support/account-builders';
import { insertAccount, readAccount } from '../../../../test/support/builders';
import { createTestBudget, getStoredRow, runCommand } from '../../../../test/support/test-budget';
import { deleteAccountGroup, listAccountGroups } from './account-groups';
import { updateAccount } from './update-account';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const editAccount = (accountId, patch) => runCommand(budget, (change) => updateAccount(change, accountId, patch));

describe('updateAccount', () => {
  it.each([
    ['cash', 'other'],
    ['loan', 'debt'],
  ])('stores kind %s as type %s', (kind, expectedType) => {
    const accountId = insertAccount(budget);

    editAccount(accountId, { kind });

    expect(getStoredRow(budget, 'accounts', accountId).type).toBe(expectedType);
  });

  it('puts the account in a new group', () => {
    const accountId = insertAccount(budget);

    editAccount(accountId, { newGroupName: 'Bank' });

    expect(listAccountGroups(budget.database)).toMatchObject([
      { id: readAccount(budget, accountId).groupId, name: 'Bank' },
    ]);
  });

  it('rejects a deleted group', () => {
    const groupId = addAccountGroup(budget);
    runCommand(budget, (change) => deleteAccountGroup(change, groupId));

    expect(() => editAccount(insertAccount(budget), { groupId })).toThrow(
      expect.objectContaining({ code: 'rowDeleted' }),
    );
  });
});
