import { addAccountGroup } from '../../../../test/support/account-builders';
import { createTestBudget } from '../../../../test/support/test-budget';
import { listSupportedAccountGroups } from './account-groups';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('createAccountGroup', () => {
  it('rejects a name that differs only in letter case', () => {
    addAccountGroup(budget, 'Épargne');

    expect(() => addAccountGroup(budget, 'épargne')).toThrow(expect.objectContaining({ code: 'duplicateName' }));
  });
});

describe('listSupportedAccountGroups', () => {
  it.each([
    ['26.8.1', null],
    [null, null],
    ['26.9.0', []],
    ['26.10.0', []],
  ])('with server version %s lists %j', (serverVersion, expectedGroups) => {
    expect(listSupportedAccountGroups(budget.database, serverVersion)).toEqual(expectedGroups);
  });
});
