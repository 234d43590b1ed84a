import { getTransferPayeeId, insertAccount } from '../../../../test/support/builders';
import { insertSchedule, readSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { listMissedPostings, skipMissedPostings } from './missed-postings';

let budget, checkingId, closedId;
beforeEach(() => {
  budget = createTestBudget({ today: '2027-01-15' });
  checkingId = insertAccount(budget);
  closedId = insertAccount(budget, { name: 'Savings', isClosed: true });
});

describe('listMissedPostings', () => {
  it.each([
    ['in', () => ({ accountId: closedId })],
    ['that transfers to', () => ({ accountId: checkingId, payeeId: getTransferPayeeId(budget, closedId) })],
  ])('counts the dates of an automatic schedule %s the account', (_title, createFields) => {
    insertSchedule(budget, { ...createFields(), postsTransaction: true });

    expect(listMissedPostings(budget.database, closedId, '2027-05-16')).toMatchObject([
      { dateCount: 5, firstDate: '2027-01-15' },
    ]);
  });

  it('omits a schedule without automatic posting', () => {
    insertSchedule(budget, { accountId: closedId });

    expect(listMissedPostings(budget.database, closedId, '2027-05-16')).toEqual([]);
  });
});

describe('skipMissedPostings', () => {
  it.each([
    ['2027-05-15', '2027-05-15'],
    ['2027-05-16', '2027-06-15'],
  ])('on %s leaves the next date %s', (today, expectedDate) => {
    const scheduleId = insertSchedule(budget, { accountId: closedId, postsTransaction: true });
    budget.clock.setToday(today);

    runCommand(budget, (change) => skipMissedPostings(change, closedId));

    expect(readSchedule(budget, scheduleId).nextDate).toBe(expectedDate);
  });
});
