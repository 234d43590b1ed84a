import {
  getTransferPayeeId,
  insertAccount,
  insertTransaction,
  insertTransfer,
} from '../../../../test/support/builders';
import { insertCreditCard, insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, TEST_MONTH, TEST_TODAY } from '../../../../test/support/test-budget';
import { getCalendarMonth } from './get-calendar-month';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const readCalendar = (month = TEST_MONTH) => getCalendarMonth(budget.database, undefined, month, TEST_TODAY);

describe('getCalendarMonth', () => {
  it('lists paid and pending occurrences by date', async () => {
    const scheduleId = insertSchedule(budget, { recurrence: { frequency: 'weekly', start: '2027-01-15' } });
    insertTransaction(budget, { scheduleId, date: '2027-01-15' });

    expect((await readCalendar()).items).toMatchObject([
      { date: '2027-01-15', status: 'paid' },
      { date: '2027-01-22', status: 'upcoming' },
      { date: '2027-01-29', status: 'upcoming' },
    ]);
  });

  it('lists only the dates of a later month', async () => {
    insertSchedule(budget, { recurrence: { start: '2027-01-31' } });

    expect((await readCalendar('2027-04')).items).toMatchObject([{ date: '2027-04-30' }]);
  });

  it('counts a schedule that was missed in an earlier month', async () => {
    insertSchedule(budget, { date: '2026-12-20' });
    insertSchedule(budget);

    expect((await readCalendar()).missedScheduleCount).toBe(1);
  });

  it('lists a paid transfer once', async () => {
    insertTransfer(budget, { scheduleId: insertSchedule(budget) });

    expect((await readCalendar()).items).toHaveLength(1);
  });

  it.each([
    ['2026-12', []],
    ['2027-01', [{ date: '2027-01-25', status: 'unpaid', remainingAmount: 30000 }]],
    ['2027-02', [{ date: '2027-02-25', status: 'open' }]],
  ])('lists the card due dates of %s', async (month, expectedItems) => {
    insertCreditCard(budget, { days: { statementDay: 28, dueDay: 25 }, amountsByDate: { '2026-12-10': -30000 } });

    expect((await readCalendar(month)).items).toMatchObject(expectedItems);
  });

  it('totals paid bills at their actual amount', async () => {
    insertSchedule(budget, { amount: 200000 });
    insertSchedule(budget, { amount: -7000 });
    insertTransaction(budget, { amount: -5200, scheduleId: insertSchedule(budget, { amount: -5000 }) });

    expect((await readCalendar()).totals).toEqual({ income: 200000, bills: 12200, unpaidBills: 7000 });
  });

  it.each([
    [false, 0],
    [true, 5000],
  ])('counts a transfer to an account with isOffBudget %s as %i', async (isOffBudget, expectedBills) => {
    insertSchedule(budget, {
      amount: -5000,
      payeeId: getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings', isOffBudget })),
    });

    expect((await readCalendar()).totals.bills).toBe(expectedBills);
  });
});
