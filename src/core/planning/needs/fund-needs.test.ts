import { readMonth, setPreferences } from '../../../../test/support/builders';
import { createConflictFixture, listNoticeReasons } from '../../../../test/support/conflict-builders';
import {
  createTemplateBudget,
  insertTemplateCategory,
  readBudgetedAmounts,
} from '../../../../test/support/template-builders';
import { listMessages, runCommand, TEST_MONTH, TEST_TODAY } from '../../../../test/support/test-budget';
import { coverAllOverspending } from '../../domain/budget/move-money';
import { applyCleanup } from '../cleanup/apply-cleanup';
import { calculateNeeds } from './calculate-needs';
import { findFundableShortfalls, fundNeeds, listShortfalls } from './fund-needs';

const createCategory = (note, budgeted = 0) => ({ note, budgeted: { [TEST_MONTH]: budgeted } });
const readNeeds = (budget, month = TEST_MONTH) => calculateNeeds(budget.database, undefined, month, TEST_TODAY);

async function fundMonth(budget) {
  const { needs } = await readNeeds(budget);
  runCommand(budget, (change) => fundNeeds(change, TEST_MONTH, needs));
}

describe('calculateNeeds', () => {
  it("returns a yearly bill's share in the next month", async () => {
    const budget = createTemplateBudget(0, {
      Insurance: createCategory('#template 1200 by 2027-12 repeat every year', 10000),
    });

    expect((await readNeeds(budget, '2027-02')).needs).toMatchObject([{ amount: 10000 }]);
  });

  it('writes nothing', async () => {
    const budget = createTemplateBudget(9000, { Fuel: createCategory('#template 50') });
    const expectedMessages = listMessages(budget);

    await readNeeds(budget);

    expect(listMessages(budget)).toEqual(expectedMessages);
  });

  it('returns both the monthly amount and the balance goal', async () => {
    const budget = createTemplateBudget(0, { Savings: createCategory('#template-1 400\n#goal 20000') });

    expect((await readNeeds(budget)).needs).toMatchObject([{ amount: 40000, balanceGoal: 2000000 }]);
  });

  it('names a category whose templates cannot run, and calculates the others', async () => {
    const budget = createTemplateBudget(0, {
      Lease: createCategory('#template schedule Missing'),
      Fuel: createCategory('#template 50'),
    });

    expect(await readNeeds(budget)).toMatchObject({ needs: [{ amount: 5000 }], errors: [{ categoryName: 'Lease' }] });
  });

  it('does not request the balance that a cleanup has removed', async () => {
    const budget = createTemplateBudget(5000, { Fuel: createCategory('#template 50\n#cleanup source', 5000) });
    runCommand(budget, (change) => applyCleanup(change, TEST_MONTH));

    const { needs } = await readNeeds(budget);

    expect(listShortfalls(readMonth(budget), needs)).toEqual([]);
  });
});

describe('findFundableShortfalls', () => {
  it.each([
    [2001, 2000, { count: 1, amount: 3000 }],
    [2000, 2000, null],
    [9000, 5000, null],
  ])('with an income of %i and %i of 5000 budgeted returns %j', async (income, budgeted, expectedResult) => {
    const budget = createTemplateBudget(income, { Fuel: createCategory('#template 50', budgeted) });

    expect(await findFundableShortfalls(budget.database, undefined, TEST_MONTH, TEST_TODAY)).toEqual(expectedResult);
  });
});

describe('fundNeeds', () => {
  it.each([
    ['adds only the shortfall', 20000, ['#template 50', 2000], ['#template 30', 0], [5000, 3000]],
    ['keeps an amount above the need', 9000, ['#template 50', 8000], ['#template 30', 0], [8000, 1000]],
    ['funds the lower priority number first', 4000, ['#template-2 50', 0], ['#template-1 30', 0], [1000, 3000]],
    ['does not overbudget for priority 0', 6000, ['#template 50', 0], ['#template 30', 0], [5000, 1000]],
    ['adds nothing while To Budget is negative', 1000, ['#template 50', 2000], ['#template 30', 0], [2000, 0]],
    ['funds each priority separately', 6000, ['#template 20\n#template-2 50', 0], ['#template-1 30', 0], [3000, 3000]],
    ['subtracts a later negative template', 9000, ['#template 50\n#template-1 -20', 0], ['', 0], [3000, 0]],
    ['gives nothing to a remainder or a goal', 9000, ['#template remainder', 0], ['#goal 500', 0], [0, 0]],
    ['skips an unreadable template', 9000, ['#template 15 weekly', 700], ['#template 30', 0], [700, 3000]],
  ])('%s', async (_title, income, first, second, [expectedFirst, expectedSecond]) => {
    const budget = createTemplateBudget(income, { First: createCategory(...first), Second: createCategory(...second) });

    await fundMonth(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ First: expectedFirst, Second: expectedSecond });
  });

  it('does not take back a balance above a limit', async () => {
    const budget = createTemplateBudget(50000, {
      Fuel: { note: '#template up to 100', budgeted: { '2026-12': 13000 } },
    });

    await fundMonth(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ Fuel: 0 });
  });

  it('funds a tracking budget from the income that its templates expect', async () => {
    const budget = createTemplateBudget(0, { Rent: { note: '#template 900' } });
    setPreferences(budget, { budgetType: 'tracking' });
    insertTemplateCategory(budget, { name: 'Wages', isIncome: true, note: '#template-5 600' });

    await fundMonth(budget);

    expect(readBudgetedAmounts(budget)).toEqual({ Rent: 60000 });
  });
});

describe('an action that two offline clients both run', () => {
  it.each([
    ['funding', fundMonth, { Fuel: 5000, Savings: 0 }],
    [
      'Cover All',
      (budget) => runCommand(budget, (change) => coverAllOverspending(change, TEST_MONTH)),
      { Fuel: 2600, Savings: 0 },
    ],
    [
      'a cleanup',
      (budget) => runCommand(budget, (change) => applyCleanup(change, TEST_MONTH)),
      { Fuel: 2600, Savings: 72400 },
    ],
  ])('moves the money of %s once, without a conflict', async (_title, runAction, expectedAmounts) => {
    const { first, second, syncClients } = createConflictFixture();
    insertTemplateCategory(first, {
      name: 'Fuel',
      ...createCategory('#template 50', 2000),
      spent: { [TEST_TODAY]: -2600 },
    });
    insertTemplateCategory(first, { name: 'Savings', note: '#cleanup sink' });
    syncClients(first, second);
    await runAction(first);
    await runAction(second);

    syncClients(first, second);

    expect(readBudgetedAmounts(first)).toMatchObject(expectedAmounts);
    expect(listNoticeReasons(second)).toEqual([]);
  });
});
