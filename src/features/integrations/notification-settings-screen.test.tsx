import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { insertCreditCard, insertSchedule } from '../../../test/support/schedule-builders';
import { createDiningBudget } from '../../../test/support/start-test-client';
import { MUTED_ACTIVITY_KINDS } from '../../core/integrations/notifications/activity-notice';
import { REMINDER_DAYS } from '../../core/integrations/notifications/reminder-settings';

let budget;

beforeEach(() => {
  ({ budget } = createDiningBudget());
});

const setSwitch = async (name, value) => fireEvent(await screen.findByLabelText(name), 'valueChange', value);

describe('Notifications', () => {
  it('mutes one kind', async () => {
    const { runtime } = await renderApp(budget, '/notification-settings');

    await setSwitch('Overspending', false);

    expect(runtime.settings.getValue(MUTED_ACTIVITY_KINDS)).toEqual(['overspending']);
  });

  it('offers the system Settings after a denial, and shows an error when they do not open', async () => {
    jest.spyOn(Linking, 'openSettings').mockRejectedValueOnce(new Error('Unable to open app settings'));
    const { services } = await renderApp(budget, '/notification-settings');
    services.notificationScheduler.permissionStatus = 'denied';
    await pressButton(/^Allow Notifications/);

    await pressButton('Open Settings');

    expect(await screen.findByText(/^Settings didn’t open/)).toBeOnTheScreen();
  });

  it('turns on the card reminders without the bill reminders', async () => {
    const cardId = insertCreditCard(budget);
    insertSchedule(budget);
    await renderApp(budget, '/notification-settings');

    await setSwitch('Card Payments', true);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [cardId]: 3 });
  });

  it('restores the earlier bill reminders when they are turned on again', async () => {
    const scheduleId = insertSchedule(budget);
    insertSchedule(budget);
    budget.settings.setValue(REMINDER_DAYS, { [scheduleId]: 7 });
    await renderApp(budget, '/notification-settings');

    await setSwitch('Bills', false);
    await setSwitch('Bills', true);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({ [scheduleId]: 7 });
  });

  it('turns off the bill reminders', async () => {
    budget.settings.setValue(REMINDER_DAYS, { [insertSchedule(budget)]: 7 });
    await renderApp(budget, '/notification-settings');

    await setSwitch('Bills', false);

    expect(budget.settings.getValue(REMINDER_DAYS)).toEqual({});
  });
});
