import { insertAccount, insertTransaction, readAccount, setPreferences } from '../../../../test/support/builders';
import { calculateCardData } from '../../../../test/support/card-builders';
import { insertDailyRows } from '../../../../test/support/insert-daily-rows';
import { insertDelayedTransfer } from '../../../../test/support/insert-report-transactions';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { removeTransaction } from '../../../../test/support/transaction-builders';
import { createSlidingTimeFrame } from '../time-frame';

const DELAYED_TRANSFER = { amount: 2500, sentDate: '2026-12-31', receivedDate: '2027-01-02' };
const ON_BUDGET = [{ field: 'account', op: 'onBudget', value: null }];

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

function calculateNetWorth(monthCount = 1, meta = {}) {
  return calculateCardData(budget, 'net-worth-card', {
    timeFrame: createSlidingTimeFrame(TEST_TODAY, monthCount),
    ...meta,
  });
}

async function listNetWorths(monthCount, meta) {
  const { points } = await calculateNetWorth(monthCount, meta);
  return Object.fromEntries(points.map(({ key, netWorth }) => [key, netWorth]));
}

describe('a net worth card on January 15, 2027', () => {
  it('lists assets and debts at the end of each month, starting with the month before its range', async () => {
    const checkingId = insertAccount(budget);
    const cardId = insertAccount(budget, { name: 'Card' });
    insertTransaction(budget, { accountId: checkingId, date: '2026-11-30', amount: -1000 });
    insertTransaction(budget, { accountId: checkingId, date: '2026-12-01', amount: 6000 });
    insertTransaction(budget, { accountId: cardId, date: '2027-01-31', amount: -300 });

    expect((await calculateNetWorth(2)).points).toMatchObject([
      { key: '2026-11', assets: 0, debts: -1000, netWorth: -1000 },
      { key: '2026-12', assets: 5000, debts: 0, netWorth: 5000 },
      { key: '2027-01', assets: 5000, debts: -300, netWorth: 4700 },
    ]);
  });

  it("omits the budget's first month from the difference", async () => {
    insertTransaction(budget, { date: '2026-11-01', amount: 90000 });
    insertTransaction(budget, { date: '2026-12-01', amount: 300 });

    expect((await calculateNetWorth(3)).difference).toBe(300);
  });

  it.each([{ isOffBudget: true }, { isClosed: true }])('counts an account with %j', async (fields) => {
    insertTransaction(budget, { accountId: insertAccount(budget, fields), amount: 700 });

    expect((await calculateNetWorth()).netWorth).toBe(700);
  });

  it('counts a split once', async () => {
    insertTransaction(budget, { amount: -900, children: [{ amount: -500 }, { amount: -400 }] });

    expect(await listNetWorths(2)).toEqual({ '2026-12': 0, '2027-01': -900 });
  });

  it('ignores a deleted transaction', async () => {
    removeTransaction(budget, insertTransaction(budget, { amount: -900 }));

    expect(await listNetWorths(1)).toEqual({ '2026-12': 0, '2027-01': 0 });
  });

  it.each([[[]], [ON_BUDGET]])(
    'is not affected by a transfer across months with the conditions %j',
    async (conditions) => {
      insertDelayedTransfer(budget, DELAYED_TRANSFER);

      expect(await listNetWorths(1, { conditions })).toEqual({ '2026-12': 0, '2027-01': 0 });
    },
  );

  it('counts the only matching side of a transfer on its own date', async () => {
    insertDelayedTransfer(budget, DELAYED_TRANSFER);
    const conditions = [{ field: 'amount', op: 'gt', value: 0 }];

    expect(await listNetWorths(1, { conditions })).toEqual({ '2026-12': 0, '2027-01': 2500 });
  });

  it('lists Monday weeks up to today', async () => {
    setPreferences(budget, { firstDayOfWeekIdx: '1' });
    insertTransaction(budget, { date: '2027-01-03', amount: 100 });
    insertTransaction(budget, { date: '2027-01-04', amount: 20 });
    insertTransaction(budget, { date: '2027-01-16', amount: 3 });

    expect(await listNetWorths(1, { interval: 'Weekly' })).toEqual({
      '2026-12-28': 100,
      '2027-01-04': 120,
      '2027-01-11': 120,
    });
  });

  it('notes the amount that only the Accounts tab counts', async () => {
    insertTransaction(budget, { date: '2027-06-01', amount: -1000 });

    expect(await calculateNetWorth()).toMatchObject({ netWorth: 0, notes: { omittedLater: -1000 } });
  });

  it('adds up the chunks of a long history', async () => {
    const accountId = insertAccount(budget);
    insertDailyRows(budget, accountId, 9000);
    const meta = { timeFrame: { mode: 'full', start: '1990-01' }, interval: 'Yearly', conditions: ON_BUDGET };

    expect((await calculateNetWorth(1, meta)).difference).toBe(readAccount(budget, accountId).balance);
  });
});
