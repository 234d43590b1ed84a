import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
} from '../../../../test/support/builders';
import { createSetAction, insertScheduleRows, runRules } from '../../../../test/support/rule-builders';
import { insertSchedule, listPostedTransactions, readSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, mergeBudgets, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { findRule, listRules } from '../rules/rule-queries';
import { getTransaction } from '../transactions/transaction-queries';
import { postOccurrence, skipOccurrence } from './post-occurrence';
import {
  completeSchedule,
  createScheduleFromTransaction,
  deleteSchedule,
  restartSchedule,
  updateSchedule,
} from './save-schedule';
import { createRecurrence, suggestScheduleDraft } from './schedule-draft';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

const commitUpdate = (scheduleId, patch) => runCommand(budget, (change) => updateSchedule(change, scheduleId, patch));

const createEndingRecurrence = (start, endDate) => ({ ...createRecurrence(start), endMode: 'on_date', endDate });

describe('createSchedule', () => {
  // 16 and 17 January 2027 are a weekend.
  it.each([
    ['a past start', '2027-01-15', { start: '2026-06-10' }, '2027-02-10'],
    [
      'an ended recurrence',
      '2027-01-15',
      { start: '2026-06-10', endMode: 'on_date', endDate: '2026-09-01' },
      '2026-08-10',
    ],
    ['a date moved to today', '2027-01-18', { start: '2027-01-16', skipWeekend: true }, '2027-01-18'],
    [
      'a date moved to yesterday',
      '2027-01-16',
      { start: '2027-01-17', skipWeekend: true, weekendSolveMode: 'before' },
      '2027-01-15',
    ],
  ])('chooses the next date of %s', (_title, today, recurrence, expectedDate) => {
    budget.clock.setToday(today);

    expect(readSchedule(budget, insertSchedule(budget, { recurrence })).nextDate).toBe(expectedDate);
  });

  it('links and categorizes a matching transaction', () => {
    const categoryId = insertCategory(budget);

    const scheduleId = insertSchedule(budget, { categoryId, amountCondition: { op: 'isapprox', value: -5000 } });

    expect(runRules(budget, { amount: -5200 })).toMatchObject({ scheduleId, categoryId });
  });

  it('rejects the name of another schedule', () => {
    insertSchedule(budget, { name: 'Rent' });

    expect(() => insertSchedule(budget, { name: ' Rent ' })).toThrow(
      expect.objectContaining({ code: 'duplicateName' }),
    );
  });

  it('rejects a deleted category', () => {
    expect(() => insertSchedule(budget, { categoryId: 'deleted' })).toThrow(
      expect.objectContaining({ code: 'categoryDeleted' }),
    );
  });
});

describe('createScheduleFromTransaction', () => {
  function repeatTransaction(fields) {
    const transaction = getTransaction(budget.database, insertTransaction(budget, fields));
    return runCommand(budget, (change) =>
      createScheduleFromTransaction(change, transaction.id, suggestScheduleDraft(transaction)),
    );
  }

  it('counts the transaction as the first payment', () => {
    expect(readSchedule(budget, repeatTransaction({ date: TEST_TODAY })).status).toBe('paid');
  });

  it('does not make a line without a payee a transfer like the line before it', () => {
    const accountId = insertAccount(budget);
    const payeeId = getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings' }));
    const children = [
      { amount: -6000, payeeId },
      { amount: -3000, payeeId: null },
    ];
    const scheduleId = repeatTransaction({ accountId, amount: -9000, children });

    runCommand(budget, (change) => postOccurrence(change, scheduleId, { occurrenceDate: '2027-02-15' }));

    expect(listPostedTransactions(budget, scheduleId)[1].children).toMatchObject(children);
  });

  it('repeats a split', () => {
    const children = [
      { amount: -6000, categoryId: insertCategory(budget) },
      { amount: -3000, categoryId: insertCategory(budget, { name: 'Gifts' }) },
    ];
    const scheduleId = repeatTransaction({ amount: -9000, children });

    runCommand(budget, (change) => postOccurrence(change, scheduleId, { occurrenceDate: '2027-02-15' }));

    expect(listPostedTransactions(budget, scheduleId)[1].children).toMatchObject(children);
  });
});

describe('updateSchedule', () => {
  it('keeps the conditions and actions that the editor does not show', () => {
    const condition = { field: 'notes', op: 'contains', value: 'lease' };
    const action = { op: 'append-notes', value: ' #home' };
    const { scheduleId, ruleId } = insertScheduleRows(budget, { conditions: [condition], actions: [action] });

    commitUpdate(scheduleId, { payeeId: insertPayee(budget), categoryId: insertCategory(budget) });

    expect(findRule(budget.database, ruleId)).toMatchObject({
      conditions: [{ field: 'date' }, condition, { field: 'payee' }],
      actions: [{ op: 'link-schedule' }, action, { field: 'category' }],
    });
  });

  it('removes the payee and the category', () => {
    const scheduleId = insertSchedule(budget, { payeeId: insertPayee(budget), categoryId: insertCategory(budget) });

    commitUpdate(scheduleId, { payeeId: null, categoryId: null });

    expect(readSchedule(budget, scheduleId)).toMatchObject({ payeeId: null, actions: [{ op: 'link-schedule' }] });
  });

  it('updates an action that sets the amount', () => {
    const scheduleId = insertSchedule(budget, { actions: [createSetAction('amount', -5000)] });

    commitUpdate(scheduleId, { amountCondition: { op: 'is', value: -7000 } });

    expect(runRules(budget, { scheduleId }).amount).toBe(-7000);
  });

  it('keeps a skip when the amount changes', () => {
    const scheduleId = insertSchedule(budget);
    runCommand(budget, (change) => skipOccurrence(change, scheduleId, TEST_TODAY));

    commitUpdate(scheduleId, { amountCondition: { op: 'is', value: -7000 } });

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-02-15');
  });

  it.each([
    ['account', () => ({ accountId: insertAccount(budget, { name: 'Savings' }) })],
    ['end', () => ({ dateCondition: { op: 'is', value: createEndingRecurrence('2027-01-20', '2028-01-01') } })],
  ])('does not return to a date that was paid early when the %s changes', (_title, createPatch) => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-01-20' } });
    const posting = { occurrenceDate: '2027-01-20', transactionDate: TEST_TODAY };
    runCommand(budget, (change) => postOccurrence(change, scheduleId, posting));

    commitUpdate(scheduleId, createPatch());

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-02-20');
  });

  // 1 May 2027 is a Saturday.
  it.each([
    ['on the day of payment', { start: '2027-01-15' }, '2027-01-15', '2027-01-20', '2027-02-20'],
    ['after the day of payment', { start: '2027-01-15' }, '2027-01-18', '2027-01-31', '2027-02-28'],
    ['after an early payment', { start: '2027-01-20' }, '2027-01-15', '2027-01-25', '2027-02-25'],
    ['into the next month', { start: '2027-01-15' }, '2027-01-18', '2027-02-02', '2027-02-02'],
    ['within its week', { start: '2027-01-18', frequency: 'weekly' }, '2027-01-19', '2027-01-22', '2027-01-29'],
    [
      'after a shift out of its month',
      { start: '2027-05-01', skipWeekend: true, weekendSolveMode: 'before' },
      '2027-05-02',
      '2027-05-04',
      '2027-06-04',
    ],
  ])('does not repeat a paid date that is moved %s', (_title, recurrence, today, start, expectedDate) => {
    const scheduleId = insertSchedule(budget, { recurrence, postsTransaction: true });
    const { nextDate, dateCondition } = readSchedule(budget, scheduleId);
    runCommand(budget, (change) => postOccurrence(change, scheduleId, { occurrenceDate: nextDate }));
    budget.clock.setToday(today);

    commitUpdate(scheduleId, { dateCondition: { op: 'is', value: { ...dateCondition.value, start } } });

    expect(readSchedule(budget, scheduleId).nextDate).toBe(expectedDate);
  });

  it("keeps the unpaid one of a month's two dates when it is moved", () => {
    const createPatterns = (...days) => days.map((value) => ({ type: 'day', value }));
    const scheduleId = insertSchedule(budget, { recurrence: { patterns: createPatterns(15, 25) } });
    runCommand(budget, (change) => postOccurrence(change, scheduleId, { occurrenceDate: TEST_TODAY }));

    commitUpdate(scheduleId, {
      dateCondition: { op: 'is', value: { ...createRecurrence(TEST_TODAY), patterns: createPatterns(15, 28) } },
    });

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-01-28');
  });

  it('accepts a later day of this month for a schedule that was never paid', () => {
    const scheduleId = insertSchedule(budget, { recurrence: { start: '2027-01-10' } });

    commitUpdate(scheduleId, { dateCondition: { op: 'is', value: createRecurrence('2027-01-20') } });

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-01-20');
  });

  it('completes a schedule whose new last date was skipped', () => {
    const scheduleId = insertSchedule(budget);
    runCommand(budget, (change) => skipOccurrence(change, scheduleId, TEST_TODAY));
    budget.clock.setToday('2027-01-20');

    commitUpdate(scheduleId, { dateCondition: { op: 'is', value: createEndingRecurrence(TEST_TODAY, '2027-01-20') } });

    expect(readSchedule(budget, scheduleId).status).toBe('completed');
  });

  it('gives a new date precedence over a later skip on another client', () => {
    const scheduleId = insertSchedule(budget);
    const otherBudget = createTestBudget({ today: '2027-01-16' });
    mergeBudgets(budget, otherBudget);
    commitUpdate(scheduleId, { dateCondition: { op: 'is', value: createRecurrence('2027-01-20') } });
    runCommand(otherBudget, (change) => skipOccurrence(change, scheduleId, TEST_TODAY));

    mergeBudgets(budget, otherBudget);

    expect(readSchedule(otherBudget, scheduleId).nextDate).toBe('2027-01-20');
  });
});

describe('restartSchedule', () => {
  it('continues from today', () => {
    const scheduleId = insertSchedule(budget);
    runCommand(budget, (change) => completeSchedule(change, scheduleId));
    budget.clock.setToday('2027-06-01');

    runCommand(budget, (change) => restartSchedule(change, scheduleId));

    expect(readSchedule(budget, scheduleId)).toMatchObject({ status: 'scheduled', nextDate: '2027-06-15' });
  });
});

describe('deleteSchedule', () => {
  it('deletes the rule', () => {
    const scheduleId = insertSchedule(budget);

    runCommand(budget, (change) => deleteSchedule(change, scheduleId));

    expect(listRules(budget.database)).toEqual([]);
  });
});
