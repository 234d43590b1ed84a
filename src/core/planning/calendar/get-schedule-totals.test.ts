import { getTransferPayeeId, insertAccount } from '../../../../test/support/builders';
import { insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { completeSchedule } from '../../domain/schedules/save-schedule';
import { getScheduleTotals } from './get-schedule-totals';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const readTotals = () => getScheduleTotals(budget.database, undefined, TEST_TODAY);

describe('getScheduleTotals', () => {
  it.each([
    [{ frequency: 'weekly' }, { monthly: 21_667, yearly: 260_000 }],
    [{ frequency: 'monthly' }, { monthly: 5000, yearly: 60_000 }],
    [
      { frequency: 'monthly', interval: 3 },
      { monthly: 1667, yearly: 20_000 },
    ],
    [{ patterns: [1, 15].map((value) => ({ type: 'day', value })) }, { monthly: 10_000, yearly: 120_000 }],
    [
      { frequency: 'yearly', interval: 2 },
      { monthly: 208, yearly: 2500 },
    ],
  ])('counts a bill of 50.00 with %j as %j', async (recurrence, expectedTotals) => {
    insertSchedule(budget, { amount: -5000, recurrence });

    expect((await readTotals()).bills).toEqual(expectedTotals);
  });

  it('keeps income apart from bills', async () => {
    insertSchedule(budget, { amount: -5000 });
    insertSchedule(budget, { amount: 200_000 });

    expect(await readTotals()).toMatchObject({ bills: { monthly: 5000 }, income: { monthly: 200_000 } });
  });

  it.each([
    [false, 0],
    [true, 5000],
  ])('counts a transfer to an account with isOffBudget %s as %i', async (isOffBudget, expectedAmount) => {
    const payeeId = getTransferPayeeId(budget, insertAccount(budget, { name: 'Other', isOffBudget }));

    insertSchedule(budget, { amount: -5000, payeeId });

    expect((await readTotals()).bills.monthly).toBe(expectedAmount);
  });

  it('omits a one-time schedule', async () => {
    insertSchedule(budget, { date: '2027-02-01' });

    expect(await readTotals()).toBeNull();
  });

  it('omits a completed schedule', async () => {
    const scheduleId = insertSchedule(budget);

    runCommand(budget, (change) => completeSchedule(change, scheduleId));

    expect(await readTotals()).toBeNull();
  });
});
