import { getTransferPayeeId, insertAccount, insertTransaction, readAccount } from '../../../../test/support/builders';
import { createSetAction } from '../../../../test/support/rule-builders';
import {
  insertSchedule,
  listPostedDates,
  listPostedTransactions,
  readSchedule,
} from '../../../../test/support/schedule-builders';
import {
  createTestBudget,
  listMessages,
  mergeBudgets,
  runCommand,
  TEST_TODAY,
  TEST_CHANGE,
} from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { describeChange } from '../../storage/changes/change-description';
import { commitChange } from '../../storage/changes/commit-change';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { listHistoryEntries } from '../history/list-history-entries';
import { addSplitLine } from '../rules/edit-actions';
import { deleteTransaction } from '../transactions/delete-transaction';
import { updateTransaction } from '../transactions/update-transaction';
import { advanceSchedules } from './advance-schedules';
import { postOccurrence } from './post-occurrence';
import { completeSchedule } from './save-schedule';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

const insertAutomaticSchedule = (fields) => insertSchedule(budget, { postsTransaction: true, ...fields });

const moveToEarlierDate = (change, id) => updateTransaction(change, id, { date: '2027-01-10' });

async function advanceOn(date) {
  budget.clock.setToday(date);
  await advanceSchedules(budget);
}

describe('advanceSchedules with automatic posting', () => {
  it.each([
    ['nothing before the date', '2027-01-14', []],
    ['a due date', '2027-01-15', ['2027-01-15']],
    ['each missed date', '2027-02-01', ['2027-01-15', '2027-01-22', '2027-01-29']],
  ])('posts %s', async (_title, today, expectedDates) => {
    const scheduleId = insertAutomaticSchedule({ recurrence: { frequency: 'weekly' } });

    await advanceOn(today);

    expect(listPostedDates(budget, scheduleId)).toEqual(expectedDates);
  });

  it.each([
    ['2027-01-22', '2027-01-22'],
    ['2027-01-23', '2027-01-29'],
  ])('on %s leaves the next date %s', async (today, expectedDate) => {
    const scheduleId = insertAutomaticSchedule({ recurrence: { frequency: 'weekly' } });

    await advanceOn(today);

    expect(readSchedule(budget, scheduleId).nextDate).toBe(expectedDate);
  });

  it('posts only the dates after a payment from another client', async () => {
    const scheduleId = insertAutomaticSchedule({ recurrence: { frequency: 'weekly' } });
    insertTransaction(budget, { scheduleId, date: '2027-01-16' });

    await advanceOn('2027-01-23');

    expect(listPostedDates(budget, scheduleId)).toEqual(['2027-01-16', '2027-01-22']);
  });

  it('posts a long backlog in one run', async () => {
    const scheduleId = insertAutomaticSchedule({ recurrence: { start: '2027-02-01', frequency: 'daily' } });

    await advanceOn('2027-02-25');

    expect(listPostedDates(budget, scheduleId)).toHaveLength(25);
  });

  it('records a long backlog as one history entry', async () => {
    insertAutomaticSchedule({ name: 'Parking', recurrence: { frequency: 'daily' } });

    await advanceOn('2027-02-25');

    const historyEntries = listHistoryEntries(budget.database, 100);
    expect(
      historyEntries.filter(({ description }) => describeChange(t, description) === 'Posted Parking automatically'),
    ).toHaveLength(1);
  });

  it.each([
    ['a due date', TEST_TODAY, {}],
    ['an ended recurrence', '2027-06-01', { recurrence: { endMode: 'after_n_occurrences', endOccurrences: 2 } }],
    ['a rule that deletes the transaction', TEST_TODAY, { actions: [{ op: 'delete-transaction' }] }],
    ['a rule that sets an earlier date', TEST_TODAY, { actions: [createSetAction('date', '2027-01-01')] }],
  ])('writes nothing in a second run after %s', async (_title, today, fields) => {
    insertAutomaticSchedule(fields);
    await advanceOn(today);
    const messageCount = listMessages(budget).length;

    await advanceSchedules(budget);

    expect(listMessages(budget)).toHaveLength(messageCount);
  });

  it.each([
    ['deleted', [deleteTransaction], []],
    ['moved to an earlier date', [moveToEarlierDate], ['2027-01-10']],
    ['moved to an earlier date and then deleted', [moveToEarlierDate, deleteTransaction], []],
  ])('does not repeat a transaction that was %s', async (_title, commands, expectedDates) => {
    const scheduleId = insertAutomaticSchedule();
    await advanceSchedules(budget);
    const [{ id }] = listPostedTransactions(budget, scheduleId);
    commands.forEach((command) => runCommand(budget, (change) => command(change, id)));

    await advanceSchedules(budget);

    expect(listPostedDates(budget, scheduleId)).toEqual(expectedDates);
  });

  it('posts a date whose early posting was undone', async () => {
    const scheduleId = insertAutomaticSchedule({ recurrence: { start: '2027-01-20' } });
    const posting = commitChange(budget, TEST_CHANGE, (change) =>
      postOccurrence(change, scheduleId, { occurrenceDate: '2027-01-20' }),
    );
    await undoHistoryEntry(budget, posting.historyEntryId);

    await advanceOn('2027-01-20');

    expect(listPostedDates(budget, scheduleId)).toEqual(['2027-01-20']);
  });

  it.each([
    ['is completed', (change, { id }) => completeSchedule(change, id)],
    ['has a closed account', (change, { accountId }) => change.updateRow('accounts', accountId, { closed: 1 })],
  ])('skips a schedule that %s', async (_title, command) => {
    const scheduleId = insertAutomaticSchedule();
    runCommand(budget, (change) => command(change, readSchedule(budget, scheduleId)));

    await advanceSchedules(budget);

    expect(listPostedDates(budget, scheduleId)).toEqual([]);
  });

  it.each([
    ['no amount', () => ({ amount: 0 })],
    ['an unsupported formula', () => ({ actions: [createSetAction('amount', null, { formula: '=RAND()' })] })],
    [
      'a transfer to a closed account',
      () => ({
        accountId: insertAccount(budget),
        payeeId: getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings', isClosed: true })),
      }),
    ],
  ])('leaves a schedule with %s as missed', async (_title, createFields) => {
    const scheduleId = insertAutomaticSchedule(createFields());

    await advanceOn('2027-01-16');

    expect(readSchedule(budget, scheduleId)).toMatchObject({ status: 'missed', lastPostedDate: null });
  });

  it('posts the other schedules before it throws for an invalid one', async () => {
    const accountId = insertAccount(budget);
    insertAutomaticSchedule({ date: '2027-01-01', payeeId: getTransferPayeeId(budget, accountId) });
    const scheduleId = insertAutomaticSchedule();

    await expect(advanceSchedules(budget)).rejects.toThrow('transfers to its own account');

    expect(listPostedDates(budget, scheduleId)).toEqual([TEST_TODAY]);
  });

  it('gives one split with one transfer when two clients post at once', async () => {
    const accountId = insertAccount(budget);
    const savingsId = insertAccount(budget, { name: 'Savings' });
    const transferAction = createSetAction('payee', getTransferPayeeId(budget, savingsId), { splitIndex: 2 });
    insertAutomaticSchedule({ actions: [...addSplitLine([]), transferAction] });
    const otherBudget = createTestBudget();
    mergeBudgets(budget, otherBudget);
    await advanceSchedules(budget);
    await advanceSchedules(otherBudget);

    mergeBudgets(budget, otherBudget);

    expect(readAccount(budget, accountId).leafBalance).toBe(-5000);
    expect(readAccount(budget, savingsId).balance).toBe(2500);
  });
});

describe('advanceSchedules without automatic posting', () => {
  it('leaves an unpaid date as missed', async () => {
    const scheduleId = insertSchedule(budget);

    await advanceOn('2027-01-20');

    expect(readSchedule(budget, scheduleId).status).toBe('missed');
  });

  it.each([
    ['moves a paid recurring schedule on', {}, { nextDate: '2027-02-15' }],
    ['completes a paid one-time schedule', { date: TEST_TODAY }, { status: 'completed' }],
  ])('%s on the following day', async (_title, fields, expectedState) => {
    const scheduleId = insertSchedule(budget, fields);
    insertTransaction(budget, { scheduleId });

    await advanceOn('2027-01-16');

    expect(readSchedule(budget, scheduleId)).toMatchObject(expectedState);
  });
});
