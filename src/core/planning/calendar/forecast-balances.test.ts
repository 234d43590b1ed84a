import { getTransferPayeeId, insertAccount, insertTransaction } from '../../../../test/support/builders';
import { insertCreditCard, insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { forecastBalances } from './forecast-balances';

describe('forecastBalances for 30 days from 100.00', () => {
  let budget;
  beforeEach(() => {
    budget = createTestBudget();
    insertTransaction(budget, { amount: 10000 });
  });

  const listForecasts = () => forecastBalances(budget.database, undefined, TEST_TODAY, 30);

  it('returns the first day below zero', async () => {
    insertSchedule(budget, { amount: -5000, recurrence: { frequency: 'weekly', start: '2027-01-15' } });

    expect(await listForecasts()).toMatchObject([{ shortfallDate: '2027-01-29', endBalance: -15000 }]);
  });

  it('returns today for an account that is already below zero', async () => {
    insertTransaction(budget, { amount: -12000 });

    expect(await listForecasts()).toMatchObject([{ startBalance: -2000, shortfallDate: TEST_TODAY }]);
  });

  it('finds no shortfall when income arrives on the day of the bill', async () => {
    insertSchedule(budget, { date: '2027-02-01', amount: -80000 });
    insertSchedule(budget, { date: '2027-02-01', amount: 90000 });

    expect(await listForecasts()).toMatchObject([{ shortfallDate: null }]);
  });

  it('applies a future transaction on its date', async () => {
    insertTransaction(budget, { date: '2027-01-25', amount: 90000 });
    insertSchedule(budget, { date: '2027-01-20', amount: -20000 });

    expect(await listForecasts()).toMatchObject([
      { startBalance: 10000, shortfallDate: '2027-01-20', endBalance: 80000 },
    ]);
  });

  it('counts an occurrence that is entered ahead once', async () => {
    const date = '2027-01-20';
    insertTransaction(budget, { date, amount: -5000, scheduleId: insertSchedule(budget, { date }) });

    expect(await listForecasts()).toMatchObject([{ endBalance: 5000 }]);
  });

  it.each([
    ['2026-12-16', [{ date: TEST_TODAY }]],
    ['2026-12-15', []],
  ])('turns a date missed on %s into the steps %j', async (date, steps) => {
    insertSchedule(budget, { date });

    expect(await listForecasts()).toMatchObject([{ steps }]);
  });

  it('moves a transfer between both accounts', async () => {
    insertSchedule(budget, {
      amount: -3000,
      payeeId: getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings' })),
    });

    expect(await listForecasts()).toMatchObject([{ endBalance: 7000 }, { endBalance: 3000 }]);
  });

  it('finds no shortfall on a credit card', async () => {
    insertSchedule(budget, { amount: -5000, accountId: insertCreditCard(budget) });

    expect((await listForecasts())[1]).toMatchObject({ endBalance: -5000, shortfallDate: null });
  });

  it('leaves out closed and off-budget accounts', async () => {
    insertAccount(budget, { isClosed: true });
    insertAccount(budget, { isOffBudget: true });

    expect(await listForecasts()).toHaveLength(1);
  });
});
