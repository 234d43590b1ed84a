import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeInvocationQueue } from '../../../dev/fakes/fake-invocation-queue';
import { insertCategory } from '../../../test/support/builders';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { insertCreditCard, insertSchedule } from '../../../test/support/schedule-builders';
import { createDiningBudget } from '../../../test/support/start-test-phone';
import { t } from '../../../test/support/test-translator';
import { MUTED_ACTIVITY_KINDS } from '../../core/integrations/notifications/activity-notice';
import { REMINDER_DAYS } from '../../core/integrations/notifications/reminder-settings';
import { buildWidgetContents } from '../../core/integrations/widgets/build-widget-contents';
import { WIDGET_CATEGORY_IDS } from '../../core/integrations/widgets/widget-items';

let budget;
let categoryId;

beforeEach(() => {
  ({ budget, categoryId } = createDiningBudget());
});

const setSwitch = async (name, value) => fireEvent(await screen.findByLabelText(name), 'valueChange', value);

describe('Widgets', () => {
  const listWidgetLabels = () => buildWidgetContents(t, budget, false).CategoryBalances.rows.map(({ label }) => label);

  beforeEach(() => {
    insertCategory(budget, { name: 'Fuel' });
  });

  it('adds a category', async () => {
    budget.settings.setValue(WIDGET_CATEGORY_IDS, [categoryId]);
    await renderApp(budget, '/widgets');

    await pressButton('Add Category');
    await pressButton(/^Fuel/);

    expect(listWidgetLabels()).toEqual(['Dining', 'Fuel']);
  });

  it.each([
    ['Move to Top', ['Fuel', 'Dining']],
    ['Remove from Widget', ['Dining']],
  ])('applies %s', async (itemTitle, expectedLabels) => {
    await renderApp(budget, '/widgets');

    await selectMenuItem('Options for Fuel', itemTitle);

    expect(listWidgetLabels()).toEqual(expectedLabels);
  });
});

describe('Notifications', () => {
  it('mutes one kind', async () => {
    const { runtime } = await renderApp(budget, '/notification-settings');

    await setSwitch('Overspending', false);

    expect(runtime.settings.getValue(MUTED_ACTIVITY_KINDS)).toEqual(['overspending']);
  });

  it('offers the system Settings after a rejection, and says so when they do not open', async () => {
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

describe('Shortcuts', () => {
  it('allows the notifications of the chosen app only', async () => {
    const { services } = await renderApp(budget, '/shortcuts');
    await pressButton(/^Apps to Read/);

    await setSwitch('Example Bank', true);
    await pressButton('Save');

    expect(await services.notificationCapture.listAllowedPackageNames()).toEqual(['com.example.bank']);
  });

  it('keeps the chosen apps when the user declines to discard them', async () => {
    const { services } = await renderApp(budget, '/shortcuts');
    services.controls.confirmAction.mockResolvedValue(false);
    await pressButton(/^Apps to Read/);
    await setSwitch('Example Bank', true);

    await pressButton('Cancel');

    expect(screen.getByLabelText('Example Bank')).toBeOnTheScreen();
  });

  it('filters the apps by name', async () => {
    await renderApp(budget, '/shortcuts');
    await pressButton(/^Apps to Read/);

    await fillField('Search apps', 'wallet');
    await screen.findByText('Google Wallet');

    expect(screen.queryByText('Example Bank')).toBeNull();
  });

  it('omits the Wallet automation on a client without App Intents', async () => {
    await renderApp(budget, '/shortcuts', { shortcutCatalog: null });
    await screen.findByText('Notification Access');

    expect(screen.queryByText('Log Wallet Payments')).toBeNull();
  });
});

describe('shared text', () => {
  const TEXT = 'You spent $18.40 at Fish & Chips #2 (+5% tip) with your card ending in 4821.';

  beforeEach(async () => {
    const sharedTextSource = { getSharedText: () => TEXT, clearSharedText: () => undefined };
    await renderApp(budget, '/expo-sharing', { sharedTextSource });
  });

  it('fills in the Bank Message form', async () => {
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(TEXT);
  });

  it('is not imported before the user confirms', async () => {
    await screen.findByLabelText('Message');

    expect(budget.database.selectRows('SELECT id FROM client_imports')).toEqual([]);
  });
});

describe('the quick action', () => {
  const createRequest = (ageMs) => ({
    id: 'request',
    name: 'openAddTransaction',
    createdAt: budget.clock.getCurrentTime() - ageMs,
  });

  it('opens Add Transaction when it launched the app', async () => {
    const invocationQueue = new FakeInvocationQueue();
    await invocationQueue.dispatchInvocation(createRequest(2000));

    const { getPathname } = await renderApp(budget, '/', { invocationQueue });

    await waitFor(() => expect(getPathname()).toBe('/add-transaction'));
  });

  it.each([
    [0, '/add-transaction'],
    [120_000, '/more'],
  ])('with an age of %d ms leads to %s', async (ageMs, expectedPathname) => {
    const { services, getPathname } = await renderApp(budget, '/more');

    await act(() => services.invocationQueue.dispatchInvocation(createRequest(ageMs)));

    expect(getPathname()).toBe(expectedPathname);
  });
});
