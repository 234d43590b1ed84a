import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { FakeNotificationScheduler } from '../../../dev/fakes/fake-notification-scheduler';
import {
  getTransferPayeeId,
  insertAccount,
  insertPayee,
  insertTransaction,
  readAccount,
  setPreferences,
} from '../../../test/support/builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp, selectMenuItem } from '../../../test/support/render-app';
import {
  insertCreditCard,
  insertSchedule,
  listPostedDates,
  readSchedule,
} from '../../../test/support/schedule-builders';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../test/support/test-budget';
import { t } from '../../../test/support/test-translator';
import { NotificationTapHandler } from '../../components/app-shell/notification-tap-handler';
import { listSchedules } from '../../core/domain/schedules/list-schedules';
import { completeSchedule, updateSchedule } from '../../core/domain/schedules/save-schedule';
import { listDueItems } from '../../core/integrations/notifications/list-due-items';
import { REMINDER_DAYS } from '../../core/integrations/notifications/reminder-settings';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { ServicesContext } from '../../hooks/runtime/use-services';

let budget, checkingId;
beforeEach(() => {
  budget = createTestBudget();
  checkingId = insertAccount(budget);
});

const insertRent = (fields) => insertSchedule(budget, { name: 'Rent', ...fields });
const turnOnSwitch = (label) => fireEvent(screen.getByLabelText(label), 'valueChange', true);

async function chooseOption(rowTitle, optionTitle) {
  await pressButton(new RegExp(`^${rowTitle}`));
  await pressButton(optionTitle);
}

async function enterAmount(rowTitle, keys) {
  await pressButton(new RegExp(`^${rowTitle}`));
  await pressKeys(keys);
  await pressButton('Done');
}

describe('the schedule list', () => {
  it('finds a schedule by its payee', async () => {
    insertRent({ payeeId: insertPayee(budget, { name: 'Maple Court' }) });
    insertSchedule(budget, { name: 'Gym' });
    await renderApp(budget, '/schedules');

    await fillField('Search schedules', 'maple');

    expect(screen.getByLabelText(/Due today/)).toHaveAccessibleName('Rent, −50.00, Due today, Every month on the 15th');
  });

  it.each([
    ['Complete Schedule', 'Ended'],
    ['Delete Schedule', 'No schedules yet'],
  ])('after %s shows "%s"', async (menuTitle, expectedText) => {
    insertRent();
    await renderApp(budget, '/schedules');
    await pressButton(/^Rent/);

    await selectMenuItem('Schedule actions', menuTitle);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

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

describe('the schedule editor', () => {
  async function saveSchedule() {
    await pressButton('Save');
    return listSchedules(budget.database)[0];
  }

  it('saves a full recurrence', async () => {
    await renderApp(budget, '/edit-schedule?date=2027-02-01');
    await fillField('Name', 'Tuition');
    await chooseOption('Every', '2 months');
    await chooseOption('Add a Specific Day', 'The 3rd');
    await chooseOption('On Weekends', 'Move to Friday');
    await chooseOption('Ends', 'After a number of times');
    await chooseOption('In Total', '4 times');

    expect((await saveSchedule()).dateCondition.value).toMatchObject({
      start: '2027-02-01',
      interval: 2,
      patterns: [{ type: 'day', value: 3 }],
      skipWeekend: true,
      weekendSolveMode: 'before',
      endMode: 'after_n_occurrences',
      endOccurrences: 4,
    });
  });

  it('creates one schedule after a double tap on Save', async () => {
    const transactionId = insertTransaction(budget, { payeeId: insertPayee(budget) });
    await renderApp(budget, `/edit-schedule?transactionId=${transactionId}`);

    await pressButtonTwice('Save');

    expect(listSchedules(budget.database)).toHaveLength(1);
  });

  it('saves a deposit range', async () => {
    await renderApp(budget, `/edit-schedule?scheduleId=${insertRent()}`);
    await userEvent.press(screen.getByRole('radio', { name: 'Deposit' }));
    await chooseOption('Match', 'Range');
    await enterAmount('At Most', '80');

    expect((await saveSchedule()).amountCondition).toEqual({ op: 'isbetween', value: { num1: 5000, num2: 8000 } });
  });

  it('keeps an edit that arrives while it is open', async () => {
    const scheduleId = insertRent();
    await renderApp(budget, `/edit-schedule?scheduleId=${scheduleId}`);
    await turnOnSwitch('Post Automatically');

    await act(() => runCommand(budget, (change) => updateSchedule(change, scheduleId, { name: 'Lease' })));

    expect(await saveSchedule()).toMatchObject({ name: 'Lease', postsTransaction: true });
  });

  it('refuses the name of another schedule', async () => {
    insertRent();
    await renderApp(budget, '/edit-schedule');

    await fillField('Name', 'Rent');

    expect(screen.getByRole('alert')).toHaveTextContent('That name is already in use.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it("opens prefilled from a transaction's menu", async () => {
    const transactionId = insertTransaction(budget, {
      amount: -1799,
      date: '2027-01-05',
      payeeId: insertPayee(budget),
    });
    await renderApp(budget, `/edit-transaction?transactionId=${transactionId}`);

    await selectMenuItem('Transaction actions', 'Create Schedule');

    expect(await saveSchedule()).toMatchObject({ title: 'Corner Market', amount: -1799, nextDate: '2027-02-05' });
  });
});

describe('a register', () => {
  it('collapses its upcoming transactions', async () => {
    insertRent();
    await renderApp(budget, `/accounts/${checkingId}`);

    await pressButton('Upcoming (1)');

    expect(screen.queryByText('Rent')).not.toBeOnTheScreen();
  });
});

describe('the Calendar tab', () => {
  it('posts a due bill in two taps', async () => {
    insertRent();
    await renderApp(budget, '/calendar');

    await pressButton(/^Rent/);
    await pressButton('Post Transaction');

    expect(await screen.findByLabelText(/^Rent, −50.00, Paid/)).toBeOnTheScreen();
  });

  it('shows the agenda of the selected day', async () => {
    insertRent({ date: '2027-01-04' });
    await renderApp(budget, '/calendar');

    await userEvent.press(screen.getByLabelText('Monday, January 4, 1 item, 1 missed'));

    expect(screen.getByLabelText(/^Rent, −50.00, Missed Jan 4/)).toBeOnTheScreen();
  });

  it("starts the week on the budget's first day", async () => {
    setPreferences(budget, { firstDayOfWeekIdx: '1' });

    await renderApp(budget, '/calendar');

    expect(screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent('Mon');
  });

  it('removes the shortfall warning under Hide Balances', async () => {
    insertRent({ date: '2027-02-01' });
    const { runtime } = await renderApp(budget, '/calendar');
    const warning = await screen.findByText('Checking would go below zero on Feb 1');

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(warning).not.toBeOnTheScreen();
  });

  it("lists the steps of an account's forecast", async () => {
    insertRent({ date: '2027-03-01' });
    await renderApp(budget, `/forecast?accountId=${checkingId}`);

    await userEvent.press(await screen.findByRole('radio', { name: '60 Days' }));

    expect(await screen.findByLabelText('Rent, Mar 1, −50.00, balance −50.00')).toBeOnTheScreen();
  });
});

describe('a credit card', () => {
  const insertCard = (options) =>
    insertCreditCard(budget, {
      amountsByDate: { '2027-01-01': -30050 },
      days: { statementDay: 2, dueDay: 1 },
      ...options,
    });

  it('is set up from its register', async () => {
    await renderApp(budget, `/accounts/${insertCard({ days: null })}`);
    await pressButton(/^Statement/);

    await chooseOption('Statement Day', '2nd');
    await chooseOption('Due Day', '1st');

    expect(screen.getByLabelText('Left to pay, 300.50, In 17 days, Due Monday, February 1')).toBeOnTheScreen();
  });

  it('records the payment as a transfer', async () => {
    await renderApp(budget, `/credit-card?accountId=${insertCard()}`);

    await pressButton('Record Payment');
    await pressButton('Save');

    expect(await screen.findByLabelText(/^Left to pay, 0.00, Paid/)).toBeOnTheScreen();
    expect(readAccount(budget, checkingId).balance).toBe(-30050);
  });

  it("opens a statement's own transactions", async () => {
    const accountId = insertCard({ amountsByDate: { '2026-12-02': -100, '2026-12-03': -2000, '2027-01-03': -400 } });
    await renderApp(budget, `/credit-card?accountId=${accountId}`);

    await pressButton(/^January 2027, −21.00/);

    expect(screen.getByLabelText('Charges, 20.00')).toBeOnTheScreen();
  });

  it('stores the number of days before a reminder', async () => {
    const accountId = insertCard();
    await renderApp(budget, `/credit-card?accountId=${accountId}`);

    await turnOnSwitch('Remind Me');
    await chooseOption('When', '5 days before');

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [accountId]: 5 });
  });

  it('offers the system Settings when notifications are denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const notificationScheduler = Object.assign(new FakeNotificationScheduler(), { permissionStatus: 'denied' });
    await renderApp(budget, `/credit-card?accountId=${insertCard()}`, { notificationScheduler });
    await turnOnSwitch('Remind Me');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe("a reminder's path", () => {
  it.each([
    ['a bill', () => insertRent(), 'Post Transaction'],
    ['a card', () => insertCreditCard(budget, { amountsByDate: { '2026-12-01': -100 } }), 'Record Payment'],
  ])('opens %s', async (_title, insertItem, expectedButton) => {
    const [{ path }] = listDueItems(budget.database, { [insertItem()]: 1 }, TEST_TODAY);

    await renderApp(budget, path);

    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});

describe('NotificationTapHandler', () => {
  it('opens the path of a tapped notification', async () => {
    const notificationScheduler = new FakeNotificationScheduler();
    const wrapper = ({ children }) => <ServicesContext value={{ notificationScheduler }}>{children}</ServicesContext>;
    const router = await renderRouter({ index: NotificationTapHandler, schedules: () => null }, { wrapper });

    await act(() => notificationScheduler.taps.emitEvent('/schedules'));

    expect(router.getPathname()).toBe('/schedules');
  });
});
