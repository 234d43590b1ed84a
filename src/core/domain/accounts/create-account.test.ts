import { addAccount } from '../../../../test/support/account-builders';
import { insertAccount, insertCategory, readCategoryMonth } from '../../../../test/support/builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('createAccount', () => {
  it.each([
    ['emptyName', '  '],
    ['duplicateName', ' CHECKING '],
    ['textTooLong', 'x'.repeat(201)],
  ])('throws %s for an invalid name', (code, name) => {
    insertAccount(budget, { name: 'Checking' });

    expect(() => addAccount(budget, { name })).toThrow(expect.objectContaining({ code }));
  });

  it('uses any income category when Starting Balances does not exist', () => {
    const categoryId = insertCategory(budget, { name: 'Salary', isIncome: true });

    addAccount(budget, { startingBalance: 2500 });

    expect(readCategoryMonth(budget, categoryId).spent).toBe(2500);
  });
});
