import { insertTransaction, setPreferences } from '../../../../test/support/builders';
import { insertSchedule, readSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { deleteTransaction } from '../transactions/delete-transaction';

let budget;
beforeEach(() => {
  budget = createTestBudget({ today: '2027-01-15' });
});

describe('listScheduleStates on 15 January', () => {
  it.each([
    ['2027-01-14', 'missed'],
    ['2027-01-15', 'due'],
    ['2027-01-22', 'upcoming'],
    ['2027-01-23', 'scheduled'],
  ])('gives the next date %s the status %s', (date, expectedStatus) => {
    expect(readSchedule(budget, insertSchedule(budget, { date })).status).toBe(expectedStatus);
  });

  it.each([
    ['2026-12-01', '2026-11-29'],
    ['2020-03-10', '2020-03-08'],
  ])('counts the date %s as paid by a transaction of %s', (date, transactionDate) => {
    const scheduleId = insertSchedule(budget, { date });

    insertTransaction(budget, { scheduleId, date: transactionDate });

    expect(readSchedule(budget, scheduleId).status).toBe('paid');
  });

  it('does not count a transaction with a corrupt date as a payment', () => {
    const scheduleId = insertSchedule(budget);
    const transactionId = insertTransaction(budget, { scheduleId });

    runCommand(budget, (change) => change.updateRow('transactions', transactionId, { date: 'unknown' }));

    expect(readSchedule(budget, scheduleId).status).toBe('due');
  });

  it.each([
    [null, 'upcoming'],
    ['1', 'scheduled'],
  ])('with a budget length of 14 days and the custom length %s is %s', (customUpcomingLength, expectedStatus) => {
    setPreferences(budget, { upcomingScheduledTransactionLength: '14' });

    const scheduleId = insertSchedule(budget, { date: '2027-01-29', customUpcomingLength });

    expect(readSchedule(budget, scheduleId).status).toBe(expectedStatus);
  });

  it.each([
    ['on the date', 'paid', '2027-01-15', {}],
    ['2 days early', 'paid', '2027-01-13', {}],
    ['3 days early', 'due', '2027-01-12', {}],
    ['before an exact date', 'due', '2027-01-14', { dateCondition: { op: 'is', value: '2027-01-15' } }],
    ['before an automatic date', 'due', '2027-01-14', { postsTransaction: true }],
    ['on the previous occurrence', 'due', '2027-01-14', { recurrence: { start: '2027-01-01', frequency: 'daily' } }],
  ])('with a transaction %s is %s', (_title, expectedStatus, date, fields) => {
    const scheduleId = insertSchedule(budget, fields);

    insertTransaction(budget, { scheduleId, date });

    expect(readSchedule(budget, scheduleId).status).toBe(expectedStatus);
  });

  it('ignores a deleted transaction', () => {
    const scheduleId = insertSchedule(budget);
    const transactionId = insertTransaction(budget, { scheduleId });

    runCommand(budget, (change) => deleteTransaction(change, transactionId));

    expect(readSchedule(budget, scheduleId).status).toBe('due');
  });
});
