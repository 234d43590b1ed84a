import { insertCategory, insertTransaction, setBudgetRow, setPreferences } from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { setExcludedFromSpent } from '../../domain/budget/excluded-categories';
import { resolveComparedMonths } from './spending-card';

let budget, categoryId;

beforeEach(() => {
  budget = createTestBudget();
  categoryId = insertCategory(budget);
  insertTransaction(budget, { categoryId, date: '2026-12-15', amount: -3000 });
  insertTransaction(budget, { categoryId, date: '2026-12-31', amount: -600 });
  insertTransaction(budget, { categoryId, date: '2027-01-15', amount: -5000 });
  insertTransaction(budget, { categoryId, date: '2027-01-30', amount: -70 });
  insertTransaction(budget, { categoryId: insertCategory(budget, { name: 'Salary', isIncome: true }), amount: 90000 });
});

const calculateSpending = (meta, today) => calculateCardData(budget, 'spending-card', meta, today);

describe('a spending card on January 15, 2027', () => {
  it('compares with the same days of the previous month', async () => {
    expect(await calculateSpending({})).toMatchObject({
      difference: 2000,
      referencePeriod: { startDate: '2026-12-01', endDate: '2026-12-15' },
    });
  });

  it('compares with the whole previous month from the 28th on', async () => {
    expect((await calculateSpending({}, '2027-01-28')).difference).toBe(1400);
  });

  it.each([
    [undefined, 1000],
    [{ mode: 'last-n-months', months: 12 }, 250],
    [{ mode: 'year-to-date' }, 0],
    [{ mode: 'all-time' }, 3000],
  ])('averages the months of %j, including empty ones', async (averageRange, referenceAmount) => {
    expect((await calculateSpending({ mode: 'average', averageRange })).referenceAmount).toBe(referenceAmount);
  });

  it.each(['envelope', 'tracking'])('spreads the amounts of a budget of type %s over the days', async (budgetType) => {
    setPreferences(budget, { budgetType });
    setBudgetRow(budget, { categoryId, amount: 31000 });

    expect((await calculateSpending({ mode: 'budget' })).difference).toBe(-10000);
  });

  it('applies only the category conditions to the budget', async () => {
    setBudgetRow(budget, { categoryId, amount: 31000 });
    setBudgetRow(budget, { categoryId: insertCategory(budget, { name: 'Rent' }), amount: 90000 });
    const conditions = [
      { field: 'category', op: 'is', value: categoryId },
      { field: 'amount', op: 'gt', value: 0 },
    ];

    expect((await calculateSpending({ mode: 'budget', conditions })).referenceAmount).toBe(15000);
  });

  it('notes how it differs from Spent on the Budget tab', async () => {
    insertTransaction(budget, { amount: -9570 });
    runCommand(budget, (change) => setExcludedFromSpent(change, categoryId, true));

    expect((await calculateSpending({})).notes).toEqual({
      includedUncategorized: 9570,
      includedExcludedCategories: 5000,
      omittedLater: 70,
    });
  });

  it('notes a hidden category of a tracking budget', async () => {
    setPreferences(budget, { budgetType: 'tracking' });
    insertTransaction(budget, { amount: -400, categoryId: insertCategory(budget, { name: 'Old', isHidden: true }) });

    expect((await calculateSpending({})).notes.includedExcludedCategories).toBe(400);
  });
});

describe('resolveComparedMonths in January 2027', () => {
  it.each([
    [{ compare: '2025-06', compareTo: '2024-06' }, '2027-01', '2026-01'],
    [{ compare: '2025-04', compareTo: '2025-06' }, '2026-11', '2027-01'],
    [{ compare: '2025-06', isLive: false }, '2025-06', '2025-05'],
    [{ compare: '2025-04', compareTo: '2025-06', mode: 'budget' }, '2027-01', '2027-01'],
  ])('resolves %j to %s and %s', (meta, month, otherMonth) => {
    expect(resolveComparedMonths(meta, TEST_TODAY)).toEqual({ month, otherMonth });
  });
});
