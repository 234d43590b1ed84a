import { insertAccount, insertTransaction, readAccount } from '../../../test/support/builders';
import { insertDailyRows } from '../../../test/support/insert-daily-rows';
import { insertDelayedTransfer } from '../../../test/support/insert-report-transactions';
import { createTestBudget } from '../../../test/support/test-budget';
import { removeTransaction } from '../../../test/support/transaction-builders';
import { sumAmounts } from '../foundation/money/amount';
import { calculateNetWorthReport } from './calculate-net-worth-report';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const readNetWorth = (monthCount = null) => calculateNetWorthReport(budget.database, undefined, '2027-01', monthCount);

describe('calculateNetWorthReport in January 2027', () => {
  it('lists assets and debts at the end of each month', async () => {
    const checkingId = insertAccount(budget);
    const cardId = insertAccount(budget, { name: 'Card' });
    insertTransaction(budget, { accountId: checkingId, date: '2026-11-30', amount: -1000 });
    insertTransaction(budget, { accountId: checkingId, date: '2026-12-01', amount: 6000 });
    insertTransaction(budget, { accountId: cardId, date: '2027-01-31', amount: -300 });

    expect((await readNetWorth()).months).toEqual([
      { month: '2026-11', assets: 0, debts: -1000, netWorth: -1000, difference: -1000 },
      { month: '2026-12', assets: 5000, debts: 0, netWorth: 5000, difference: 6000 },
      { month: '2027-01', assets: 5000, debts: -300, netWorth: 4700, difference: -300 },
    ]);
  });

  it.each([{ isOffBudget: true }, { isClosed: true }])('counts an account with %j', async (fields) => {
    insertTransaction(budget, { accountId: insertAccount(budget, fields), amount: 700 });

    expect((await readNetWorth()).netWorth).toBe(700);
  });

  it('counts a split once', async () => {
    insertTransaction(budget, { amount: -900, children: [{ amount: -500 }, { amount: -400 }] });

    expect((await readNetWorth()).months).toMatchObject([{ netWorth: -900, difference: -900 }]);
  });

  it('ignores a deleted transaction', async () => {
    removeTransaction(budget, insertTransaction(budget, { amount: -900 }));

    expect((await readNetWorth()).months).toMatchObject([{ netWorth: 0, difference: 0 }]);
  });

  it('is not affected by a transfer whose sides are in different months', async () => {
    insertDelayedTransfer(budget, { amount: 2500, sentDate: '2026-12-31', receivedDate: '2027-01-02' });

    expect((await readNetWorth()).months).toMatchObject([
      { month: '2026-12', netWorth: 0 },
      { month: '2027-01', netWorth: 0 },
    ]);
  });

  it('is not affected by a transfer that was started before the first month', async () => {
    insertDelayedTransfer(budget, { amount: 2500, sentDate: '2026-12-31', receivedDate: '2027-01-02' });

    expect(await readNetWorth(1)).toMatchObject({ netWorth: 0, difference: 0 });
  });

  it('lists the current month when every transaction is in the future', async () => {
    insertTransaction(budget, { date: '2027-06-01' });

    expect((await readNetWorth(12)).months).toEqual([
      { month: '2027-01', assets: 0, debts: 0, netWorth: 0, difference: 0 },
    ]);
  });

  it.each([3, null])("with a monthCount of %s omits the budget's first month from the difference", async (count) => {
    insertTransaction(budget, { date: '2026-11-01', amount: 90000 });
    insertTransaction(budget, { date: '2026-12-01', amount: 500 });
    insertTransaction(budget, { date: '2027-01-01', amount: -200 });

    expect(await readNetWorth(count)).toMatchObject({ difference: 300, differenceMonthCount: 2 });
  });

  it('adds up the chunks of a long history', async () => {
    const accountId = insertAccount(budget);
    insertDailyRows(budget, accountId, 9000);

    const { months } = await readNetWorth();

    expect(sumAmounts(months, ({ difference }) => difference)).toBe(readAccount(budget, accountId).balance);
  });
});
