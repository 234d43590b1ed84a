import { insertSchedule, listPostedTransactions, readSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { postOccurrence, skipOccurrence } from './post-occurrence';
import { deleteTransactionsAndRestoreDates } from './restore-prepaid-dates';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

function postToday(scheduleId, occurrenceDate) {
  runCommand(budget, (change) => postOccurrence(change, scheduleId, { occurrenceDate, transactionDate: TEST_TODAY }));
}

function deletePayments(scheduleId) {
  const ids = listPostedTransactions(budget, scheduleId).map(({ id }) => id);
  runCommand(budget, (change) => deleteTransactionsAndRestoreDates(change, ids));
}

describe('deleteTransactionsAndRestoreDates', () => {
  it.each([
    ['a repeating schedule', { recurrence: { start: '2027-01-20' } }],
    ['a one-time schedule', { date: '2027-01-20' }],
  ])('makes the date of %s pending again', (_title, fields) => {
    const scheduleId = insertSchedule(budget, fields);
    postToday(scheduleId, '2027-01-20');

    deletePayments(scheduleId);

    expect(readSchedule(budget, scheduleId)).toMatchObject({ status: 'upcoming', nextDate: '2027-01-20' });
  });

  it('returns to the first of several deleted payments', () => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-01-20' } });
    postToday(scheduleId, '2027-01-20');
    postToday(scheduleId, '2027-02-20');

    deletePayments(scheduleId);

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-01-20');
  });

  it('keeps a skipped date skipped', () => {
    const scheduleId = insertSchedule(budget);
    postToday(scheduleId, TEST_TODAY);
    runCommand(budget, (change) => skipOccurrence(change, scheduleId, '2027-02-15'));

    deletePayments(scheduleId);

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-03-15');
  });

  it('does not restore a date that has passed', () => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-01-20' } });
    postToday(scheduleId, '2027-01-20');
    budget.clock.setToday('2027-01-21');

    deletePayments(scheduleId);

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-02-20');
  });
});
