import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
} from '../../../../test/support/builders';
import { createPaymentInvocation, startTestClient } from '../../../../test/support/start-test-client';
import { createTestBudget, mergeBudgets, receiveMessages } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { publishDeviceName } from '../../domain/history/device-names';
import { createTranslator } from '../../foundation/i18n/translator';
import { MUTED_ACTIVITY_KINDS } from '../../integrations/notifications/activity-notice';
import { buildNoBudgetContents } from '../../integrations/widgets/build-widget-contents';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { describeSignOutLoss } from '../lifecycle/describe-unsent-change-loss';
import { signOut } from '../lifecycle/sign-out';

let client;

beforeEach(async () => {
  jest.useFakeTimers();
  client = await startTestClient();
});

const waitForDebounce = () => jest.advanceTimersByTimeAsync(2000);
const readDiningText = () => client.widgetHost.contents.CategoryBalances.rows[0].amountText;

/** Makes the next sync deliver what `editBudget` writes on another device. */
function editOnOtherDevice(editBudget) {
  const otherBudget = createTestBudget();
  mergeBudgets(client.budget, otherBudget);
  editBudget(otherBudget);
  client.runSync.mockImplementation(async () => mergeBudgets(client.budget, otherBudget));
}

const spendOnOtherDevice = (amount) =>
  editOnOtherDevice((budget) =>
    insertTransaction(budget, { amount: -amount, categoryId: client.categoryId, payeeId: insertPayee(budget) }),
  );

async function syncBudget() {
  await client.session.syncScheduler.syncNow();
  await waitForDebounce();
}

describe('widgets', () => {
  it('show the budget after the start', () => {
    expect(readDiningText()).toBe('84.00');
  });

  it('update after an edit', async () => {
    insertTransaction(client.budget, { amount: -1850, categoryId: client.categoryId });

    await waitForDebounce();

    expect(readDiningText()).toBe('65.50');
  });

  it('update after a sync', async () => {
    spendOnOtherDevice(1850);

    await syncBudget();

    expect(readDiningText()).toBe('65.50');
  });

  it('update when the device’s language changes', async () => {
    client.runtime.state.setState({ translator: createTranslator({ languageTag: 'de-DE', uses24HourClock: true }) });

    await waitForDebounce();

    expect(client.widgetHost.contents.MonthOverview.title).toBe('Januar');
  });

  it('hide the balances without a delay when the user leaves the app', () => {
    client.runtime.settings.setValue(HIDE_BALANCES, true);

    client.appLifecycle.emitEvent(false);

    expect(readDiningText()).toBe('•••');
  });
});

describe('the shortcut catalog', () => {
  it('leaves out closed accounts, hidden categories and blank names', async () => {
    insertAccount(client.budget, { name: 'Old', isClosed: true });
    insertCategory(client.budget, { name: 'Wedding', isHidden: true });
    insertCategory(client.budget, { name: ' ' });

    await waitForDebounce();

    expect(client.shortcutCatalog.entities).toEqual({
      accounts: [{ id: `test-file/${client.accountId}`, title: 'Checking' }],
      categories: [{ id: `test-file/${client.categoryId}`, title: 'Dining' }],
    });
  });
});

describe('sign-out', () => {
  it('clears the widgets', async () => {
    await signOut(client.runtime);

    expect(client.widgetHost.contents).toEqual(buildNoBudgetContents(t));
  });

  it('empties the shortcut catalog', async () => {
    await signOut(client.runtime);

    expect(client.shortcutCatalog.entities).toEqual({ accounts: [], categories: [] });
  });

  it('stops the notification capture', async () => {
    await client.notificationCapture.setAllowedPackageNames(['com.example.bank']);

    await signOut(client.runtime);

    expect(await client.notificationCapture.listAllowedPackageNames()).toEqual([]);
  });

  it('dismisses the delivered notifications', async () => {
    spendOnOtherDevice(1850);
    await syncBudget();

    await signOut(client.runtime);

    expect(client.listNotifications()).toEqual([]);
  });

  it('warns about the deferred payments', async () => {
    client.runtime.state.setState({ session: null });
    await client.invocationQueue.dispatchInvocation(createPaymentInvocation(client));

    expect(await describeSignOutLoss(client.runtime)).toContain('1 payment waiting to be imported will be lost.');
  });

  it('erases the deferred payments', async () => {
    client.runtime.state.setState({ session: null });
    await client.invocationQueue.dispatchInvocation(createPaymentInvocation(client));

    await signOut(client.runtime);

    expect(await client.invocationQueue.listInvocations()).toEqual([]);
  });
});

describe('the notification after a sync', () => {
  it('names a transaction from another device', async () => {
    spendOnOtherDevice(1850);

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([{ title: '1 new transaction', body: 'Corner Market −18.50' }]);
  });

  it('names the device that added a transaction', async () => {
    editOnOtherDevice((budget) => {
      insertTransaction(budget, { amount: -1850, payeeId: insertPayee(budget, { name: 'Bakery' }) });
      publishDeviceName(budget, 'Pixel 8');
    });

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([{ body: 'Added on Pixel 8: Bakery −18.50' }]);
  });

  it('is one summary that counts a split and a transfer once each', async () => {
    editOnOtherDevice((budget) => {
      insertTransaction(budget, { amount: -300, children: [{ amount: -100 }, { amount: -200 }] });
      insertTransfer(budget);
    });

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([{ title: '2 new transactions', path: '/accounts/all' }]);
  });

  it('is not repeated by the next sync', async () => {
    spendOnOtherDevice(1850);
    await syncBudget();

    await syncBudget();

    expect(client.listNotifications()).toHaveLength(1);
  });

  it('leaves out a transaction that the user adds while the sync runs', async () => {
    client.runSync.mockImplementation(async () => insertTransaction(client.budget));

    await syncBudget();

    expect(client.listNotifications()).toEqual([]);
  });

  it('reports a category that has become overspent', async () => {
    spendOnOtherDevice(9600);

    await syncBudget();

    expect(client.listNotifications()[1]).toMatchObject({ title: 'Dining is overspent', body: 'Tap to cover 12.00.' });
  });

  it('does not report a category that was already overspent', async () => {
    insertTransaction(client.budget, { amount: -9600, categoryId: client.categoryId });
    spendOnOtherDevice(100);

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([{ title: '1 new transaction' }]);
  });

  it('does not report the overspending of an edit that the user makes while the sync runs', async () => {
    client.runSync.mockImplementation(async () =>
      insertTransaction(client.budget, { amount: -9600, categoryId: client.categoryId }),
    );

    await syncBudget();

    expect(client.listNotifications()).toEqual([]);
  });

  it('reports the overspending of a schedule that is posted after the response', async () => {
    client.runSync.mockImplementation(async () => {
      receiveMessages(client.budget, []);
      insertTransaction(client.budget, { amount: -9600, categoryId: client.categoryId });
    });

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([{ title: 'Dining is overspent' }]);
  });

  it('does not repeat the overspending of a payment that is logged while the sync runs', async () => {
    client.runSync.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
    void client.session.syncScheduler.syncNow();

    void client.invocationQueue.dispatchInvocation(createPaymentInvocation(client, { amount: '96' }));
    await waitForDebounce();

    expect(client.listNotifications()).toMatchObject([
      { title: 'Harbour Deli −96.00' },
      { title: 'Dining is overspent' },
    ]);
  });

  it('reveals no amount when balances are hidden', async () => {
    client.runtime.settings.setValue(HIDE_BALANCES, true);
    spendOnOtherDevice(9600);

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([
      { title: '1 new transaction', body: 'Corner Market •••' },
      { title: 'Check Dining', body: 'Open Budget to see what changed.' },
    ]);
  });

  it('leaves out a muted kind', async () => {
    client.runtime.settings.setValue(MUTED_ACTIVITY_KINDS, ['newTransactions']);
    spendOnOtherDevice(9600);

    await syncBudget();

    expect(client.listNotifications()).toMatchObject([{ title: 'Dining is overspent' }]);
  });
});
