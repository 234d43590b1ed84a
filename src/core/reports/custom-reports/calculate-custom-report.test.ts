import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
  insertTransfer,
  setBudgetRow,
  setPreferences,
} from '../../../../test/support/builders';
import { sumLinkedTransactions } from '../../../../test/support/card-builders';
import { insertTag } from '../../../../test/support/insert-tag';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { createTransaction } from '../../domain/transactions/create-transaction';
import { calculateCustomReport } from './calculate-custom-report';
import { createDefaultReport } from './custom-report';

let budget;
let accountId;
let categoryId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
  categoryId = insertCategory(budget, { name: 'Dining', groupId: insertCategoryGroup(budget, { name: 'Eating' }) });
});

function calculateReport(settings = {}) {
  const context = { database: budget.database, signal: undefined, t, today: TEST_TODAY };
  return calculateCustomReport(context, { ...createDefaultReport(TEST_TODAY), ...settings });
}

async function describeBuckets(settings = {}) {
  return (await calculateReport(settings)).buckets.map(({ name, amount }) => `${name} ${amount}`);
}

function insertEachKindOfRow() {
  insertTransaction(budget, { accountId, categoryId, payeeId: insertPayee(budget), amount: -400 });
  insertTransaction(budget, { accountId, amount: -300 });
  insertTransfer(budget, { fromAccountId: accountId, amount: 200 });
  insertTransaction(budget, { accountId: insertAccount(budget, { name: 'Loan', isOffBudget: true }), amount: -100 });
}

describe('the period of a custom report', () => {
  it.each([
    [{ dateRange: 'Last 3 months' }, '2026-10-01', '2027-01-31'],
    [{ dateRange: 'Last 3 months', includesCurrentInterval: false }, '2026-10-01', '2026-12-31'],
    [{ dateRange: 'Last 30 days', interval: 'Daily' }, '2026-12-17', '2027-01-15'],
    [{ dateRange: 'Last 30 days', interval: 'Monthly' }, '2026-12-01', '2027-01-31'],
    [{ dateRange: 'Last week', interval: 'Daily', includesCurrentInterval: false }, '2027-01-03', '2027-01-09'],
    [{ dateRange: 'Last year', interval: 'Weekly' }, '2026-03-10', '2026-12-31'],
    [{ dateRange: 'Prior year to date', interval: 'Weekly' }, '2026-01-01', '2026-01-15'],
    [{ dateRange: 'All time', interval: 'Yearly' }, '2026-01-01', '2026-12-31'],
  ])('for %j is %s to %s', async (settings, startDate, endDate) => {
    insertTransaction(budget, { date: '2026-03-10' });

    expect((await calculateReport(settings)).period).toEqual({ startDate, endDate });
  });

  it('has weeks that start on Monday when the budget’s do', async () => {
    setPreferences(budget, { firstDayOfWeekIdx: '1' });
    insertTransaction(budget, { date: '2027-01-10', amount: -100 });

    expect((await calculateReport({ dateRange: 'Last week', interval: 'Weekly' })).intervals).toMatchObject([
      { key: '2027-01-04', amount: -100 },
      { key: '2027-01-11', amount: 0 },
    ]);
  });
});

describe('the buckets of a custom report', () => {
  it.each([
    [{ showsOffBudget: true }, ['Dining -400', 'Uncategorized -300', 'Transfers -200', 'Off budget -100']],
    [{ showsOffBudget: true, showsUncategorized: false }, ['Dining -400', 'Off budget -100']],
    [{ sortOrder: 'asc' }, ['Transfers -200', 'Uncategorized -300', 'Dining -400']],
    [{ grouping: 'Group' }, ['Uncategorized & Off budget -500', 'Eating -400']],
    [{ grouping: 'Payee' }, ['Corner Market -400', 'Savings -200']],
    [{ grouping: 'Account', balanceType: 'Net', sortOrder: 'name' }, ['Checking -900', 'Savings 200']],
  ])('for %j are %j', async (settings, expectedBuckets) => {
    insertEachKindOfRow();

    expect(await describeBuckets(settings)).toEqual(expectedBuckets);
  });

  it.each(['Category', 'Group', 'Payee', 'Account', 'Tag'])(
    'by %s open transactions with their amounts',
    async (grouping) => {
      insertEachKindOfRow();
      insertTag(budget, { name: 'trip' });
      insertTransaction(budget, { accountId, notes: '#trip', amount: -7 });
      const { buckets, period, filters } = await calculateReport({ grouping, showsOffBudget: true });

      const totals = buckets.map((bucket) =>
        sumLinkedTransactions(budget, { filter: { ...period, filters: [...filters, ...bucket.filters] } }),
      );

      expect(await Promise.all(totals)).toEqual(buckets.map(({ amount }) => amount));
    },
  );

  it('are nested under their groups in a table', async () => {
    insertTransaction(budget, { categoryId });

    expect((await calculateReport({ graphType: 'TableGraph' })).buckets).toMatchObject([
      { name: 'Eating', children: [{ name: 'Dining' }] },
    ]);
  });

  it('are the exact combinations of the visible tags', async () => {
    ['tax', 'gift'].forEach((name) => insertTag(budget, { name }));
    insertTag(budget, { name: 'old', isHidden: true });
    insertTransaction(budget, { notes: '#tax #gift', amount: -300 });
    insertTransaction(budget, { notes: '#tax', amount: -200 });
    insertTransaction(budget, { notes: '#old', amount: -100 });

    expect(await describeBuckets({ grouping: 'Tag' })).toEqual(['#gift + #tax -300', '#tax -200', 'Untagged -100']);
  });

  it('by tag open the lines of a split without the tags of its parent', async () => {
    ['tax', 'trip'].forEach((name) => insertTag(budget, { name }));
    const children = [{ amount: -200, notes: '#tax' }, { amount: -100 }];
    runCommand(budget, (change) =>
      createTransaction(change, { accountId, date: TEST_TODAY, amount: -300, notes: '#trip', children }),
    );
    const { buckets, filters } = await calculateReport({ grouping: 'Tag' });

    const totals = buckets.map((bucket) =>
      sumLinkedTransactions(budget, { filter: { filters: [...filters, ...bucket.filters] } }),
    );

    expect(await Promise.all(totals)).toEqual([-200, -100]);
  });

  it('omit the categories of a hidden group on request', async () => {
    const groupId = insertCategoryGroup(budget, { name: 'Old', isHidden: true });
    insertTransaction(budget, { categoryId: insertCategory(budget, { groupId }) });

    expect(await describeBuckets({ showsHiddenCategories: false })).toEqual([]);
  });

  it('include an empty category only if the filter admits it', async () => {
    const conditions = [{ field: 'category', op: 'is', value: categoryId }];

    expect(await describeBuckets({ showsEmptyRows: true, conditions })).toEqual(['Dining 0']);
  });

  it.each(['envelope', 'tracking'])('have the budgeted amounts of the %s budget', async (budgetType) => {
    setPreferences(budget, { budgetType });
    setBudgetRow(budget, { categoryId, amount: 900 });

    expect(await describeBuckets({ balanceType: 'Budgeted' })).toEqual(['Dining 900']);
  });
});

describe('the totals of a custom report', () => {
  it.each([
    ['Payment', -1000, [-1000]],
    ['Deposit', 300, [300]],
    ['Net', -700, [-700]],
    ['Net Payment', -1000, [-700]],
    ['Net Deposit', 300, []],
  ])('for %s add up the intervals to %i', async (balanceType, expectedTotal, expectedAmounts) => {
    insertTransaction(budget, { categoryId, date: '2026-12-20', amount: -1000 });
    insertTransaction(budget, { categoryId, amount: 300 });

    const { total, buckets } = await calculateReport({ balanceType });

    expect([total, buckets.map(({ amount }) => amount)]).toEqual([expectedTotal, expectedAmounts]);
  });

  it('are averaged over the trimmed intervals too', async () => {
    insertTransaction(budget, { date: '2026-11-20' });

    expect(await calculateReport({ trimsIntervals: true })).toMatchObject({
      intervals: [{ key: '2026-11' }],
      intervalCount: 7,
    });
  });

  it('are not averaged over the intervals that a date condition excludes', async () => {
    const conditions = [{ field: 'date', op: 'gte', value: '2026-12-31' }];

    expect((await calculateReport({ conditions })).intervalCount).toBe(2);
  });
});
