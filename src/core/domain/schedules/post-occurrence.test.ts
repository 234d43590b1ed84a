import { getTransferPayeeId, insertAccount, insertCategory, readAccount } from '../../../../test/support/builders';
import { createSetAction } from '../../../../test/support/rule-builders';
import {
  insertSchedule,
  listPostedDates,
  listPostedTransactions,
  readSchedule,
} from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand, TEST_TODAY, TEST_CHANGE } from '../../../../test/support/test-budget';
import { commitChange } from '../../storage/changes/commit-change';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { postOccurrence, skipOccurrence } from './post-occurrence';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

function commitPosting(scheduleId, occurrenceDate = TEST_TODAY, transactionDate = undefined) {
  return commitChange(budget, TEST_CHANGE, (change) =>
    postOccurrence(change, scheduleId, { occurrenceDate, transactionDate }),
  );
}

const commitSkip = (scheduleId, date) => runCommand(budget, (change) => skipOccurrence(change, scheduleId, date));

describe('postOccurrence', () => {
  it('creates an uncleared transaction with the actions of the rule', () => {
    const categoryId = insertCategory(budget);
    const scheduleId = insertSchedule(budget, { categoryId, actions: [createSetAction('notes', '#home')] });

    commitPosting(scheduleId);

    expect(listPostedTransactions(budget, scheduleId)).toMatchObject([
      { date: TEST_TODAY, amount: -5000, categoryId, notes: '#home', isCleared: false },
    ]);
  });

  it('creates the counterpart of a transfer', () => {
    const accountId = insertAccount(budget);
    const savingsId = insertAccount(budget, { name: 'Savings' });

    commitPosting(insertSchedule(budget, { accountId, payeeId: getTransferPayeeId(budget, savingsId) }));

    expect(readAccount(budget, savingsId).balance).toBe(5000);
  });

  it("keeps today's occurrence as the next date", () => {
    const scheduleId = insertSchedule(budget);

    commitPosting(scheduleId);

    expect(readSchedule(budget, scheduleId)).toMatchObject({ status: 'paid', nextDate: TEST_TODAY });
  });

  it('moves to the following month after an early payment', () => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-01-20' } });

    commitPosting(scheduleId, '2027-01-20', TEST_TODAY);

    expect(readSchedule(budget, scheduleId)).toMatchObject({ lastPostedDate: TEST_TODAY, nextDate: '2027-02-20' });
  });

  it('posts a later occurrence on its own date', () => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-02-04', frequency: 'weekly' } });

    commitPosting(scheduleId, '2027-02-11');

    expect(listPostedDates(budget, scheduleId)).toEqual(['2027-02-11']);
  });

  it('leaves the following missed date to be posted', () => {
    const scheduleId = insertSchedule(budget, { recurrence: { frequency: 'weekly' } });
    budget.clock.setToday('2027-01-25');

    commitPosting(scheduleId, '2027-01-15');

    expect(readSchedule(budget, scheduleId)).toMatchObject({ status: 'missed', nextDate: '2027-01-22' });
  });

  it('completes a one-time schedule that is paid early', () => {
    const scheduleId = insertSchedule(budget, { date: '2027-01-20' });

    commitPosting(scheduleId, '2027-01-20', TEST_TODAY);

    expect(readSchedule(budget, scheduleId).status).toBe('completed');
  });

  it('creates one transaction when it runs twice', () => {
    const scheduleId = insertSchedule(budget);
    commitPosting(scheduleId);

    commitPosting(scheduleId);

    expect(listPostedDates(budget, scheduleId)).toEqual([TEST_TODAY]);
  });

  it('restores the next date on undo', async () => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-01-20' } });

    await undoHistoryEntry(budget, commitPosting(scheduleId, '2027-01-20').historyEntryId);

    expect(readSchedule(budget, scheduleId)).toMatchObject({ status: 'upcoming', nextDate: '2027-01-20' });
  });

  it('posts again after an undo', async () => {
    const scheduleId = insertSchedule(budget);
    await undoHistoryEntry(budget, commitPosting(scheduleId).historyEntryId);

    commitPosting(scheduleId);

    expect(listPostedDates(budget, scheduleId)).toEqual([TEST_TODAY]);
  });
});

describe('skipOccurrence', () => {
  it.each([
    ['2027-01-31', '2027-02-28', { start: '2027-01-31' }],
    ['2027-02-28', '2027-03-31', { start: '2027-01-31' }],
    ['2027-02-05', '2027-03-05', { start: '2027-02-06', skipWeekend: true, weekendSolveMode: 'before' }],
  ])('moves from %s to %s', (date, expectedDate, recurrence) => {
    const scheduleId = insertSchedule(budget, { recurrence });

    commitSkip(scheduleId, date);

    expect(readSchedule(budget, scheduleId).nextDate).toBe(expectedDate);
  });

  it('does not move a schedule back', () => {
    const scheduleId = insertSchedule(budget);
    commitSkip(scheduleId, '2027-02-15');

    commitSkip(scheduleId, '2027-01-15');

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-03-15');
  });
});
