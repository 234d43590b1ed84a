import { insertCategory, insertTransaction, setBudgetRow } from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { createTestBudget } from '../../../../test/support/test-budget';

let budget;
let categoryId;

beforeEach(() => {
  budget = createTestBudget();
  categoryId = insertCategory(budget);
  setBudgetRow(budget, { categoryId, month: '2026-12', amount: 10000 });
  setBudgetRow(budget, { categoryId, amount: 5000, goal: { amount: 6000, isLongTerm: false } });
  insertTransaction(budget, { categoryId, date: '2026-12-20', amount: -2500 });
  insertTransaction(budget, { categoryId, date: '2027-01-10', amount: -1000 });
});

async function calculateOutput(formula, timeFrame = undefined) {
  const food = { conditions: [{ field: 'category', op: 'is', value: categoryId }], timeFrame };
  return (await calculateCardData(budget, 'formula-card', { formula, queries: { food } })).output;
}

describe('the formula card', () => {
  it.each([
    ['=QUERY("food")', -3500],
    ['=QUERY("Food")', 0],
    ['=QUERY_COUNT("food")', 200],
    ['=BALANCE_OF("Checking") / 2', -1750],
  ])('calculates %s as the amount %i', async (formula, amount) => {
    expect(await calculateOutput(formula)).toEqual({ kind: 'amount', amount });
  });

  it('keeps the days of a static time frame', async () => {
    const timeFrame = { start: '2026-12-21', end: '2027-01-10', mode: 'static' };

    expect((await calculateOutput('=QUERY("food")', timeFrame)).amount).toBe(-1000);
  });

  it.each([
    ['budgeted', 5000],
    ['spent', -1000],
    ['goal', 6000],
    ['balance_start', 7500],
    ['balance_end', 11500],
  ])('reads the budget dimension %s as %i', async (dimension, expectedAmount) => {
    const formula = `=BUDGET_QUERY("${dimension}", QUERY_EXTRACT_CATEGORIES("food"),
      QUERY_EXTRACT_TIMEFRAME_START("food"), QUERY_EXTRACT_TIMEFRAME_END("food"))`;

    expect((await calculateOutput(formula, { mode: 'yearToDate' })).amount).toBe(expectedAmount);
  });

  it('shows a text result as it is', async () => {
    expect(await calculateOutput('=QUERY_COUNT("food") & " rows"')).toEqual({ kind: 'text', text: '2 rows' });
  });

  it('names an unsupported function', async () => {
    expect((await calculateOutput('=IRR({-1,2})')).rejection).toEqual({ code: 'unsupported', name: 'IRR' });
  });
});
