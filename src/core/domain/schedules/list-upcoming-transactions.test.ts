import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertTransaction,
} from '../../../../test/support/builders';
import { createSetAction, insertRule } from '../../../../test/support/rule-builders';
import { insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { addSplitLine } from '../rules/edit-actions';
import { listUpcomingTransactions } from './list-upcoming-transactions';

let budget, checkingId, savingsId;
beforeEach(() => {
  budget = createTestBudget();
  checkingId = insertAccount(budget);
  savingsId = insertAccount(budget, { name: 'Savings' });
});

const listUpcoming = (accountId = null, today = TEST_TODAY) =>
  listUpcomingTransactions(budget.database, today, accountId);

describe('listUpcomingTransactions', () => {
  it('lists the missed, due and upcoming dates', () => {
    insertSchedule(budget, { recurrence: { frequency: 'weekly' } });

    expect(listUpcoming(null, '2027-01-22')).toMatchObject([
      { date: '2027-01-15', status: 'missed' },
      { date: '2027-01-22', status: 'due' },
      { date: '2027-01-29', status: 'upcoming' },
    ]);
  });

  it('omits a paid date', () => {
    insertTransaction(budget, { scheduleId: insertSchedule(budget, { recurrence: { frequency: 'weekly' } }) });

    expect(listUpcoming()).toMatchObject([{ date: '2027-01-22' }]);
  });

  it("applies the schedule's actions and ordinary rules", () => {
    const categoryId = insertCategory(budget);
    insertSchedule(budget, { categoryId });
    insertRule(budget);

    expect(listUpcoming()).toMatchObject([{ categoryId, notes: 'matched' }]);
  });

  it('omits the schedules of other accounts', () => {
    insertSchedule(budget, { accountId: checkingId });

    expect(listUpcoming(savingsId)).toEqual([]);
  });

  it('lists a schedule without an account in All Accounts', () => {
    insertSchedule(budget, { accountId: null });

    expect(listUpcoming()).toMatchObject([{ accountId: '', amount: -5000 }]);
  });

  it('reverses a transfer in its destination', () => {
    insertSchedule(budget, { payeeId: getTransferPayeeId(budget, savingsId) });

    expect(listUpcoming(savingsId)).toMatchObject([{ amount: 5000, payeeId: getTransferPayeeId(budget, checkingId) }]);
  });

  it('lists the transfer line of a split in its destination', () => {
    const transferAction = createSetAction('payee', getTransferPayeeId(budget, savingsId), { splitIndex: 2 });
    insertSchedule(budget, { actions: [...addSplitLine([]), transferAction] });

    expect(listUpcoming(savingsId)).toMatchObject([{ amount: 2500 }]);
  });
});
