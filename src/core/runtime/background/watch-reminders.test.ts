import { insertTransaction, insertTransfer } from '../../../../test/support/builders';
import { registerCleanup } from '../../../../test/support/register-cleanup';
import { insertCreditCard, insertSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget } from '../../../../test/support/test-budget';
import { createTestRuntime } from '../../../../test/support/test-server';
import { t } from '../../../../test/support/test-translator';
import { REMINDER_DAYS } from '../../integrations/notifications/reminder-settings';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { refreshReminders, watchReminders } from './watch-reminders';

describe('watchReminders with a statement of 300.00 that is due on 25 January', () => {
  let budget, cardId, runtime, scheduler, stopWatching;

  async function listBodies() {
    await jest.runAllTimersAsync();
    return [...scheduler.notifications.values()]
      .sort((first, second) => first.deliveryTime - second.deliveryTime)
      .map(({ body }) => body);
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    budget = createTestBudget();
    cardId = insertCreditCard(budget, { amountsByDate: { '2026-12-10': -30000 } });
    budget.settings.setValue(REMINDER_DAYS, { [cardId]: 0 });
    runtime = createTestRuntime({ clock: budget.clock });
    scheduler = runtime.services.notificationScheduler;
    scheduler.permissionStatus = 'granted';
    stopWatching = watchReminders(runtime);
    registerCleanup(stopWatching);
    runtime.state.setState({ isStarted: true, session: { budget, close: jest.fn() } });
    await jest.runAllTimersAsync();
  });

  it('schedules the statement with its amount and the open cycle without one', async () => {
    expect(await listBodies()).toEqual(['300.00 is due today.', 'Due today.']);
  });

  it.each([
    [10000, ['200.00 is due today.', 'Due today.']],
    [30000, []],
  ])('after a payment of %i leaves %j', async (amount, expectedBodies) => {
    insertTransfer(budget, { toAccountId: cardId, amount });

    expect(await listBodies()).toEqual(expectedBodies);
  });

  it('removes the amounts when Hide Balances is turned on', async () => {
    runtime.settings.setValue(HIDE_BALANCES, true);

    expect(await listBodies()).toEqual(['Due today.', 'Due today.']);
  });

  it('follows a change of the reminder settings', async () => {
    budget.settings.setValue(REMINDER_DAYS, { [insertSchedule(budget, { date: '2027-01-20' })]: 1 });

    expect(await listBodies()).toEqual(['50.00 is due tomorrow.', '50.00 is due today.']);
  });

  it('schedules a new bill while another bill has a reminder', async () => {
    budget.settings.setValue(REMINDER_DAYS, { [insertSchedule(budget, { date: '2027-01-20' })]: 0 });
    await jest.runAllTimersAsync();

    insertSchedule(budget, { date: '2027-01-27', amount: -7000 });

    expect(await listBodies()).toContain('70.00 is due today.');
  });

  it('keeps the early reminder of a bill that is due after the last planned day', async () => {
    const dailyBillId = insertSchedule(budget, { recurrence: { frequency: 'daily' } });
    const laterBillId = insertSchedule(budget, { date: '2027-03-12' });

    budget.settings.setValue(REMINDER_DAYS, { [dailyBillId]: 0, [laterBillId]: 14 });

    expect(await listBodies()).toContain('50.00 is due on Friday, March 12.');
  });

  it('schedules nothing for a paid bill', async () => {
    const scheduleId = insertSchedule(budget, { date: '2027-01-17' });
    budget.settings.setValue(REMINDER_DAYS, { [scheduleId]: 1 });

    insertTransaction(budget, { scheduleId });

    expect(await listBodies()).toEqual([]);
  });

  it('cancels only the reminders when there is no budget', async () => {
    await scheduler.scheduleNotification(t, { id: 'other', body: 'Other', deliveryTime: 1 });

    runtime.state.setState({ session: null });

    expect(await listBodies()).toEqual(['Other']);
  });

  it('keeps the reminders while the app is starting', async () => {
    await refreshReminders(createTestRuntime(runtime.services));

    expect(await listBodies()).toHaveLength(2);
  });

  it('plans again on a return to the foreground', async () => {
    budget.clock.setToday('2027-01-26');

    runtime.services.appLifecycle.emitEvent(true);

    expect(await listBodies()).toEqual(['Due today.']);
  });

  it("keeps this morning's reminder while its delivery is late", async () => {
    budget.clock.setToday('2027-01-25');

    await refreshReminders(runtime);

    expect(await listBodies()).toContain('300.00 is due today.');
  });

  it("does not repeat this morning's reminder after its delivery", async () => {
    budget.clock.setToday('2027-01-25');
    scheduler.notifications.clear();

    await refreshReminders(runtime);

    expect(await listBodies()).toEqual(['Due today.']);
  });

  it('does not schedule an unchanged reminder again', async () => {
    const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');

    await refreshReminders(runtime);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('recovers from a failure of the device', async () => {
    jest.spyOn(scheduler, 'cancelNotification').mockRejectedValueOnce(new Error('Unavailable'));
    budget.settings.setValue(REMINDER_DAYS, {});
    await jest.runAllTimersAsync();

    runtime.services.appLifecycle.emitEvent(true);

    expect(await listBodies()).toEqual([]);
  });

  it('ignores changes after it is stopped', async () => {
    stopWatching();

    budget.settings.setValue(REMINDER_DAYS, {});

    expect(await listBodies()).toHaveLength(2);
  });
});
