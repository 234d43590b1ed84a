import { addAccount } from '../../../../test/support/account-builders';
import { insertAccount, insertCategory, readCategoryMonth } from '../../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { closeAccount } from './close-account';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('closeAccount', () => {
  it('requires a transfer for a balance other than zero', () => {
    const accountId = addAccount(budget, { startingBalance: 100 });

    expect(() => runCommand(budget, (change) => closeAccount(change, accountId))).toThrow('transfer is required');
  });

  it('categorizes the on-budget side when an off-budget account closes', () => {
    const accountId = addAccount(budget, { isOffBudget: true, startingBalance: 4000 });
    const transfer = { accountId: insertAccount(budget), categoryId: insertCategory(budget) };

    runCommand(budget, (change) => closeAccount(change, accountId, transfer));

    expect(readCategoryMonth(budget, transfer.categoryId).spent).toBe(4000);
  });
});
