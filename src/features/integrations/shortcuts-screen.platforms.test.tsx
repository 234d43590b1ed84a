import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeInvocationQueue } from '../../../dev/fakes/fake-invocation-queue';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';
import { createDiningBudget } from '../../../test/support/start-test-client';

let budget;

beforeEach(() => {
  ({ budget } = createDiningBudget());
});

const setSwitch = async (name, value) => fireEvent(await screen.findByLabelText(name), 'valueChange', value);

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
