import { insertAccount, insertCategory, readCategoryMonth } from '../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { closeAccount } from './close-account';
import { createAccount } from './create-account';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const addAccount = (draft) => runCommand(budget, (change) => createAccount(change, { name: 'Wallet', ...draft }));

describe('closeAccount', () => {
  it('requires a transfer for a balance other than zero', () => {
    const accountId = addAccount({ startingBalance: 100 });

    expect(() => runCommand(budget, (change) => closeAccount(change, accountId))).toThrow('transfer is required');
  });

  it('categorizes the on-budget side when an off-budget account closes', () => {
    const accountId = addAccount({ isOffBudget: true, startingBalance: 4000 });
    const transfer = { accountId: insertAccount(budget), categoryId: insertCategory(budget) };

    runCommand(budget, (change) => closeAccount(change, accountId, transfer));

    expect(readCategoryMonth(budget, transfer.categoryId).spent).toBe(4000);
  });
});
