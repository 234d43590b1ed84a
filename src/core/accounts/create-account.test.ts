import { insertAccount, insertCategory, readCategoryMonth } from '../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { createAccount } from './create-account';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const addAccount = (draft) => runCommand(budget, (change) => createAccount(change, { name: 'Wallet', ...draft }));

describe('createAccount', () => {
  it.each([
    ['emptyName', '  '],
    ['duplicateName', ' CHECKING '],
    ['textTooLong', 'x'.repeat(201)],
  ])('throws %s for an invalid name', (code, name) => {
    insertAccount(budget, { name: 'Checking' });

    expect(() => addAccount({ name })).toThrow(expect.objectContaining({ code }));
  });

  it('uses any income category when Starting Balances does not exist', () => {
    const categoryId = insertCategory(budget, { name: 'Salary', isIncome: true });

    addAccount({ startingBalance: 2500 });

    expect(readCategoryMonth(budget, categoryId).spent).toBe(2500);
  });
});
