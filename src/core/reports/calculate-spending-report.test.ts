import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
  insertTransfer,
  readAccount,
} from '../../../test/support/builders';
import { insertDailyRows } from '../../../test/support/insert-daily-rows';
import { insertDelayedTransfer, insertReportTransactions } from '../../../test/support/insert-report-transactions';
import { createTestBudget } from '../../../test/support/test-budget';
import { t } from '../../../test/support/test-translator';
import { removeTransaction, writeRow } from '../../../test/support/transaction-builders';
import { negateAmount } from '../foundation/money/amount';
import { listFilteredTransactions, OPTIONAL_FIELDS } from '../domain/registers/list-filtered-transactions';
import { calculateSpendingReport } from './calculate-spending-report';
import { createMonthPeriod } from './period';

const DECEMBER = createMonthPeriod('2026-12');
const JANUARY = createMonthPeriod('2027-01');
const PARTIAL_MONTHS = { startDate: '2026-11-30', endDate: '2027-01-15' };
const ALL_MONTHS = createMonthPeriod('2000-01', '2027-01');

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const insertInDecember = (fields) => insertTransaction(budget, { date: '2026-12-10', ...fields });

function readSpending(field, period = DECEMBER, signal = undefined) {
  return calculateSpendingReport(budget.database, signal, t, { field, period, today: '2027-01-15' });
}

async function readAmountsByName(field, period = DECEMBER) {
  const { rows } = await readSpending(field, period);
  return Object.fromEntries(rows.map(({ name, current }) => [name, current.amount]));
}

async function readListTotal({ filter }) {
  return (await listFilteredTransactions(budget.database, undefined, filter)).total;
}

describe('calculateSpendingReport on 15 January 2027', () => {
  it.each([
    ['category', { Car: 3000, Uncategorized: 60 }],
    ['group', { Bills: 3000, Uncategorized: 60 }],
    ['payee', { Garage: 3000, 'No payee': 60 }],
    ['tag', { '#trip': 3000, Untagged: 60 }],
  ])('sums spending by %s', async (field, expectedAmounts) => {
    const groupId = insertCategoryGroup(budget, { name: 'Bills' });
    const categoryId = insertCategory(budget, { name: 'Car', groupId });
    insertInDecember({ amount: -3000, categoryId, payeeId: insertPayee(budget, { name: 'Garage' }), notes: '#trip' });
    insertInDecember({ amount: -60 });

    expect(await readAmountsByName(field)).toEqual(expectedAmounts);
  });

  it('lists the largest amount first', async () => {
    insertInDecember({ amount: -100, categoryId: insertCategory(budget, { name: 'Books' }) });
    insertInDecember({ amount: -900, categoryId: insertCategory(budget, { name: 'Rent' }) });
    insertDelayedTransfer(budget, { amount: 500, sentDate: '2026-12-31', receivedDate: '2027-01-02' });

    const { rows } = await readSpending('category');

    expect(rows.map(({ name }) => name)).toEqual(['Rent', 'Transfers in transit', 'Books']);
  });

  it('subtracts a refund', async () => {
    const categoryId = insertCategory(budget, { name: 'Groceries' });
    insertInDecember({ amount: -8000, categoryId });
    insertInDecember({ amount: 1500, categoryId });

    expect(await readAmountsByName('category')).toEqual({ Groceries: 6500 });
  });

  it('includes a hidden category', async () => {
    insertInDecember({ amount: -700, categoryId: insertCategory(budget, { name: 'Car', isHidden: true }) });

    expect(await readAmountsByName('category')).toEqual({ Car: 700 });
  });

  it('counts each split line in its own category', async () => {
    const categoryId = insertCategory(budget, { name: 'Groceries' });
    insertInDecember({ amount: -900, children: [{ amount: -500, categoryId }, { amount: -400 }] });

    expect(await readAmountsByName('category')).toEqual({ Groceries: 500, Uncategorized: 400 });
  });

  it('counts a merged category in its target', async () => {
    const categoryId = insertCategory(budget, { name: 'Merged' });
    insertInDecember({ amount: -700, categoryId });
    writeRow(budget, 'category_mapping', categoryId, { transferId: insertCategory(budget, { name: 'Target' }) });
    writeRow(budget, 'categories', categoryId, { tombstone: 1 });

    expect(await readAmountsByName('category')).toEqual({ Target: 700 });
  });

  it('counts a deleted category as uncategorized', async () => {
    const categoryId = insertCategory(budget);
    insertInDecember({ amount: -60, categoryId });
    writeRow(budget, 'categories', categoryId, { tombstone: 1 });

    expect(await readAmountsByName('category')).toEqual({ Uncategorized: 60 });
  });

  it('counts a merged payee in its target', async () => {
    const payeeId = insertPayee(budget, { name: 'Merged' });
    insertInDecember({ amount: -700, payeeId });
    writeRow(budget, 'payee_mapping', payeeId, { targetId: insertPayee(budget, { name: 'Target' }) });
    writeRow(budget, 'payees', payeeId, { tombstone: 1 });

    expect(await readAmountsByName('payee')).toEqual({ Target: 700 });
  });

  it.each([
    ['#trip #food', { '#trip': 800, '#food': 800 }],
    ['##trip', { Untagged: 800 }],
  ])('counts the notes %j as %j', async (notes, expectedAmounts) => {
    insertInDecember({ amount: -800, notes });

    expect(await readAmountsByName('tag')).toEqual(expectedAmounts);
  });

  it("applies a parent's tag once to each split line", async () => {
    insertInDecember({ amount: -900, notes: '#trip', children: [{ amount: -500, notes: '#trip' }, { amount: -400 }] });

    expect(await readAmountsByName('tag')).toEqual({ '#trip': 900 });
  });

  it.each([
    ['category', { Car: 3000 }],
    ['payee', { Loan: 3000 }],
  ])('counts a transfer to an off-budget account by %s', async (field, expectedAmounts) => {
    const toAccountId = insertAccount(budget, { name: 'Loan', isOffBudget: true });
    const categoryId = insertCategory(budget, { name: 'Car' });
    insertTransfer(budget, { toAccountId, categoryId, date: '2026-12-22', amount: 3000 });

    expect(await readAmountsByName(field)).toEqual(expectedAmounts);
  });

  describe.each(OPTIONAL_FIELDS)('by %s', (field) => {
    it('ignores income', async () => {
      insertInDecember({ amount: 5000, notes: '#trip', categoryId: insertCategory(budget, { isIncome: true }) });

      expect(await readAmountsByName(field)).toEqual({});
    });

    it('ignores an off-budget account', async () => {
      insertInDecember({ amount: -4400, accountId: insertAccount(budget, { isOffBudget: true }) });

      expect(await readAmountsByName(field)).toEqual({});
    });

    it('ignores a deleted transaction', async () => {
      removeTransaction(budget, insertInDecember({ amount: -700, categoryId: insertCategory(budget) }));

      expect(await readAmountsByName(field)).toEqual({});
    });

    it('has a separate row for a transfer that arrives after the period', async () => {
      insertDelayedTransfer(budget, { amount: 2500, sentDate: '2026-12-31', receivedDate: '2027-01-02' });

      expect(await readAmountsByName(field)).toEqual({ 'Transfers in transit': 2500 });
    });
  });

  it('has no transfer row when the period has both sides of each transfer', async () => {
    insertDelayedTransfer(budget, { amount: 2500, sentDate: '2026-12-31', receivedDate: '2027-01-02' });

    expect(await readAmountsByName('category', PARTIAL_MONTHS)).toEqual({});
  });

  it('reports uncategorized deposits without the other income', async () => {
    insertInDecember({ amount: 700 });
    insertInDecember({ amount: 90000, categoryId: insertCategory(budget, { isIncome: true }) });

    expect((await readSpending('category')).uncategorizedDeposits.amount).toBe(700);
  });

  it('gives the uncategorized deposits a filter with the same total', async () => {
    insertInDecember({ amount: 700 });
    insertInDecember({ amount: -60 });
    insertInDecember({ amount: 90000, categoryId: insertCategory(budget, { isIncome: true }) });

    const { uncategorizedDeposits } = await readSpending('category');

    expect(await readListTotal(uncategorizedDeposits)).toBe(700);
  });

  it('compares the current month with the same days of the previous month', async () => {
    const categoryId = insertCategory(budget);
    insertTransaction(budget, { date: '2026-12-15', amount: -1100, categoryId });
    insertTransaction(budget, { date: '2026-12-16', amount: -70, categoryId });
    insertTransaction(budget, { date: '2027-01-15', amount: -2200, categoryId });
    insertTransaction(budget, { date: '2027-01-16', amount: -30, categoryId });

    const { rows } = await readSpending('category', JANUARY);

    expect(rows).toMatchObject([{ current: { amount: 2200 }, previous: { amount: 1100 } }]);
  });

  it('keeps a row that has spending only in the previous period', async () => {
    insertInDecember({ amount: -4000 });

    const { rows } = await readSpending('category', JANUARY);

    expect(rows).toMatchObject([{ current: { amount: 0 }, previous: { amount: 4000 } }]);
  });

  describe.each([DECEMBER, PARTIAL_MONTHS, JANUARY])('from $startDate to $endDate', (period) => {
    it.each(OPTIONAL_FIELDS)('gives each amount by %s a filter with the same total', async (field) => {
      insertReportTransactions(budget);
      const report = await readSpending(field, period);
      const reportAmounts = [report, ...report.rows].flatMap(({ current, previous }) => [current, previous]);

      const listTotals = await Promise.all(reportAmounts.map(readListTotal));

      expect(listTotals.map(negateAmount)).toEqual(reportAmounts.map(({ amount }) => amount));
    });
  });

  it('adds up the chunks of a long period', async () => {
    const accountId = insertAccount(budget);
    insertDailyRows(budget, accountId, 9000);

    expect(await readAmountsByName('payee', ALL_MONTHS)).toEqual({
      'No payee': -readAccount(budget, accountId).balance,
    });
  });

  it('stops between chunks when it is cancelled', async () => {
    insertDailyRows(budget, insertAccount(budget), 9000);

    await expect(readSpending('tag', ALL_MONTHS, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
  });
});
