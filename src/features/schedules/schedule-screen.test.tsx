import { screen } from '@testing-library/react-native';
import { getTransferPayeeId, insertAccount, insertPayee } from '../../../test/support/builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import {
  insertCreditCard,
  insertSchedule,
  listPostedDates,
  readSchedule,
} from '../../../test/support/schedule-builders';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../test/support/test-budget';
import { t } from '../../../test/support/test-translator';
import { completeSchedule } from '../../core/domain/schedules/save-schedule';
import { listDueItems } from '../../core/integrations/notifications/list-due-items';

let budget;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', amount: -5000, ...fields });

describe('a schedule', () => {
  it.each([
    [true, ['2027-02-15']],
    [false, []],
  ])('with the answer %s to skipping an earlier date has the transactions %j', async (answer, expectedDates) => {
    const scheduleId = insertRent();
    const { services } = await renderApp(budget, `/schedule?scheduleId=${scheduleId}&date=2027-02-15`);
    services.controls.confirmAction.mockResolvedValue(answer);

    await pressButton('Post on Feb 15');

    expect(listPostedDates(budget, scheduleId)).toEqual(expectedDates);
  });

  it.each([
    [true, [TEST_TODAY]],
    [false, []],
  ])('with the answer %s to paying later missed dates has the transactions %j', async (answer, expectedDates) => {
    budget.clock.setToday('2026-12-01');
    const scheduleId = insertRent();
    budget.clock.setToday(TEST_TODAY);
    const { services } = await renderApp(budget, `/schedule?scheduleId=${scheduleId}`);
    services.controls.confirmAction.mockResolvedValue(answer);

    await pressButton('Post Today');

    expect(listPostedDates(budget, scheduleId)).toEqual(expectedDates);
  });

  it.each([
    [true, [TEST_TODAY]],
    [false, []],
  ])('with the answer %s to posting into a closed account has the transactions %j', async (answer, expectedDates) => {
    const scheduleId = insertRent({
      payeeId: getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings', isClosed: true })),
    });
    const { services } = await renderApp(budget, `/schedule?scheduleId=${scheduleId}`);
    services.controls.confirmAction.mockResolvedValue(answer);

    await pressButton('Post Transaction');

    expect(listPostedDates(budget, scheduleId)).toEqual(expectedDates);
  });

  it('shows why it is not posted automatically', async () => {
    await renderApp(budget, `/schedule?scheduleId=${insertRent({ amount: 0, postsTransaction: true })}`);

    expect(
      screen.getByText('This phone doesn’t post this schedule automatically. It has no amount.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Reopen and Skip Them', '2027-02-01'],
    ['Reopen and Post Them', '2026-09-01'],
  ])('of a closed account has after %s the next date %s', async (label, nextDate) => {
    const accountId = insertAccount(budget, { name: 'Savings', isClosed: true });
    budget.clock.setToday('2026-09-01');
    const scheduleId = insertRent({ accountId, postsTransaction: true });
    budget.clock.setToday(TEST_TODAY);
    await renderApp(budget, `/edit-account?accountId=${accountId}`);
    await pressButton('Reopen Account');

    await pressButton(label);

    expect(readSchedule(budget, scheduleId)).toMatchObject({ isAccountClosed: false, nextDate });
  });

  it('is named before its payee is deleted', async () => {
    insertRent({ payeeId: insertPayee(budget, { name: 'Maple Court' }) });
    const { services } = await renderApp(budget, '/payees');

    await selectMenuItem('Actions for Maple Court', 'Delete');

    expect(services.controls.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ message: '1 schedule will continue without a payee: Rent.' }),
    );
  });

  it('skips one date after a double tap', async () => {
    const scheduleId = insertRent({ recurrence: { start: '2027-01-20' } });
    await renderApp(budget, `/schedule?scheduleId=${scheduleId}`);

    await pressButtonTwice('Skip');

    expect(readSchedule(budget, scheduleId).nextDate).toBe('2027-02-20');
  });

  it('restarts after it was completed', async () => {
    const scheduleId = insertRent();
    runCommand(budget, (change) => completeSchedule(change, scheduleId));
    await renderApp(budget, `/schedule?scheduleId=${scheduleId}`);

    await pressButton('Restart Schedule');

    expect(readSchedule(budget, scheduleId).status).toBe('due');
  });
});

describe("a reminder's path", () => {
  it.each([
    ['a bill', () => insertRent(), 'Post Transaction'],
    ['a card', () => insertCreditCard(budget, { amountsByDate: { '2026-12-01': -100 } }), 'Record Payment'],
  ])('opens %s', async (_title, insertItem, expectedButton) => {
    const [{ path }] = listDueItems(budget.database, t, { [insertItem()]: 1 }, TEST_TODAY);

    await renderApp(budget, path);

    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});
