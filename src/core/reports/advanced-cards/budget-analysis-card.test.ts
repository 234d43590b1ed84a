import { insertCategory, insertTransaction, setBudgetRow, setPreferences } from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

const TWO_MONTHS = { timeFrame: { start: '2026-12', end: '2027-01', mode: 'static' } };

let budget;
let categoryId;

beforeEach(() => {
  budget = createTestBudget();
  categoryId = insertCategory(budget, { name: 'Groceries' });
  setBudgetRow(budget, { categoryId, month: '2026-12', amount: 5000 });
});

const calculateAnalysis = (meta = {}) => calculateCardData(budget, 'budget-analysis-card', { ...TWO_MONTHS, ...meta });

describe('the budget analysis card', () => {
  it('carries a positive balance into the next month', async () => {
    insertTransaction(budget, { categoryId, amount: -2000 });

    expect((await calculateAnalysis()).points.map(({ balance }) => balance)).toEqual([5000, 3000]);
  });

  it('turns overspending into the next month’s adjustment', async () => {
    insertTransaction(budget, { categoryId, date: '2026-12-05', amount: -6000 });

    expect((await calculateAnalysis()).points[1]).toMatchObject({ balance: 0, overspendingAdjustment: 1000 });
  });

  it('carries a positive balance in a tracking budget too', async () => {
    setPreferences(budget, { budgetType: 'tracking' });
    setBudgetRow(budget, { categoryId, month: '2026-12', amount: 700 });

    expect((await calculateAnalysis()).balance).toBe(700);
  });

  it.each([
    [false, 5000],
    [true, 5100],
  ])('with showHiddenCategories %s has the balance %i', async (showHiddenCategories, expectedBalance) => {
    setBudgetRow(budget, { categoryId: insertCategory(budget, { name: 'Old', isHidden: true }), amount: 100 });

    expect((await calculateAnalysis({ showHiddenCategories })).balance).toBe(expectedBalance);
  });

  it('matches a pattern without regard to letter case', async () => {
    setBudgetRow(budget, { categoryId: insertCategory(budget, { name: 'Rent' }), amount: 100 });

    expect(
      (await calculateAnalysis({ conditions: [{ field: 'category', op: 'matches', value: '^rent' }] })).balance,
    ).toBe(100);
  });
});
