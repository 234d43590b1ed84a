import { readMonth, setBudgetRow, setPreferences } from '../../../../test/support/builders';
import {
  createTemplateBudget,
  insertTemplateCategory,
  readBudgetedAmounts,
} from '../../../../test/support/template-builders';
import { runCommand, TEST_MONTH, TEST_TODAY } from '../../../../test/support/test-budget';
import { applyCleanup } from './apply-cleanup';
import { isCleanupDue, planCleanup } from './plan-cleanup';

const createCategory = (note, budgeted = 0, spent = 0) => ({
  note,
  budgeted: { [TEST_MONTH]: budgeted },
  spent: spent === 0 ? {} : { [TEST_TODAY]: -spent },
});

const runCleanup = (budget) => runCommand(budget, (change) => applyCleanup(change, TEST_MONTH));

describe('applyCleanup', () => {
  it('gives the units that rounding leaves to the largest fractions, earlier sinks first', () => {
    const budget = createTemplateBudget(102, {
      First: createCategory('#cleanup sink'),
      Second: createCategory('#cleanup sink'),
      Third: createCategory('#cleanup sink 3'),
    });

    runCleanup(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ First: 21, Second: 20, Third: 61 });
  });

  it('gives whole units in a currency without decimals', () => {
    const budget = createTemplateBudget(100000, {
      First: createCategory('#cleanup sink'),
      Second: createCategory('#cleanup sink 2'),
    });
    setPreferences(budget, { defaultCurrencyCode: 'JPY' });

    runCleanup(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ First: 33300, Second: 66700 });
  });

  it('takes nothing from sinks or overspent categories while To Budget is negative', () => {
    const budget = createTemplateBudget(0, {
      Rent: createCategory('', 5000),
      Fuel: createCategory('#cleanup source', 1000),
      Dining: createCategory('', 0, 700),
      Savings: createCategory('#cleanup sink', 300),
    });

    runCleanup(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ Rent: 5000, Fuel: 0, Dining: 0, Savings: 300 });
  });

  it('does not cover overspending that rolls over', () => {
    const budget = createTemplateBudget(1000, { Savings: createCategory('#cleanup sink') });
    const categoryId = insertTemplateCategory(budget, { name: 'Work', ...createCategory('', 0, 700) });
    setBudgetRow(budget, { categoryId, hasCarryover: true });

    runCleanup(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ Savings: 1000, Work: 0 });
  });

  it('changes nothing in a second run', () => {
    const budget = createTemplateBudget(9000, {
      Fuel: createCategory('#cleanup source', 5000, 1200),
      Savings: createCategory('#cleanup sink'),
    });
    runCleanup(budget);

    runCleanup(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ Fuel: 1200, Savings: 7800 });
  });

  it('changes nothing in a tracking budget', () => {
    const budget = createTemplateBudget(9000, {});
    setPreferences(budget, { budgetType: 'tracking' });
    insertTemplateCategory(budget, createCategory('#cleanup source', 5000));

    runCleanup(budget);

    expect(readMonth(budget).expenseTotals.budgeted).toBe(5000);
  });
});

describe('planCleanup', () => {
  it.each([
    [createCategory('#cleanup sink twice'), { reason: 'unreadableRule', text: '#cleanup sink twice' }, 1000],
    [createCategory('#cleanup Car source'), { reason: 'groupWithoutRecipient', group: 'car' }, 1000],
    [createCategory('#cleanup source', 0, 100), { reason: 'overspentSource' }, 900],
  ])('warns about %j and still fills the sink', (category, expectedWarning, expectedSinkAmount) => {
    const budget = createTemplateBudget(1000, { Fuel: category, Savings: createCategory('#cleanup sink') });

    const { warnings, assignments } = planCleanup(budget.database, TEST_MONTH, TEST_MONTH);

    expect(warnings).toMatchObject([{ categoryName: 'Fuel', ...expectedWarning }]);
    expect(assignments.at(-1).amount).toBe(expectedSinkAmount);
  });
});

describe('isCleanupDue', () => {
  it.each([
    ['2027-01-28', '#cleanup sink', false],
    ['2027-01-29', '#cleanup sink', true],
    ['2027-02-01', '#cleanup sink', false],
    ['2027-01-31', '#cleanup source', false],
  ])('for January on %s with the note %j returns %s', (today, note, expectedResult) => {
    const budget = createTemplateBudget(1000, { Savings: createCategory(note) });

    expect(isCleanupDue(budget.database, TEST_MONTH, today)).toBe(expectedResult);
  });
});
