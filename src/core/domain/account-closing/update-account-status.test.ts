import { insertAccount, insertTransaction, readAccount } from '../../../../test/support/builders';
import { insertSchedule, listPostedDates } from '../../../../test/support/schedule-builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { advanceSchedules } from '../schedules/advance-schedules';
import { updateAccountStatus } from './update-account-status';

let budget, accountId;

beforeEach(() => {
  budget = createTestBudget({ today: '2027-01-15' });
  accountId = insertAccount(budget);
  // Closing deletes an account that has no transactions.
  insertTransaction(budget, { accountId, amount: 0 });
});

const updateStatus = (update, patch = {}) =>
  runCommand(budget, (change) => updateAccountStatus(change, accountId, update, patch));

describe('updateAccountStatus', () => {
  it('applies the patch to the account that it closes', () => {
    updateStatus({ status: 'closed' }, { name: 'Old Checking' });

    expect(readAccount(budget, accountId)).toMatchObject({ name: 'Old Checking', isClosed: true });
  });

  it.each([
    ['skip', ['2027-03-15']],
    ['post', ['2027-01-15', '2027-02-15', '2027-03-15']],
  ])('after reopening with missedDateAction %s posts %j', async (missedDateAction, expectedDates) => {
    const recurrence = { frequency: 'monthly', start: '2027-01-15' };
    const scheduleId = insertSchedule(budget, { accountId, recurrence, postsTransaction: true });
    updateStatus({ status: 'closed' });
    budget.clock.setToday('2027-03-15');

    updateStatus({ status: 'open', missedDateAction });
    await advanceSchedules(budget);

    expect(listPostedDates(budget, scheduleId).sort()).toEqual(expectedDates);
  });
});
