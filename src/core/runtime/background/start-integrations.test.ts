import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
} from '../../../../test/support/builders';
import { createPaymentInvocation, startTestPhone } from '../../../../test/support/start-test-phone';
import { createTestBudget, mergeBudgets, receiveMessages } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { setWalletLink } from '../../imports/sources/wallet/wallet-links';
import { MUTED_ACTIVITY_KINDS } from '../../integrations/notifications/activity-notice';
import { buildNoBudgetContents } from '../../integrations/widgets/build-widget-contents';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { describeSignOutLoss } from '../lifecycle/describe-unsent-change-loss';
import { signOut } from '../lifecycle/sign-out';
import { ERROR_LOG } from '../logging/error-log';
import { LAST_BACKGROUND_RUN, LAST_WIDGET_UPDATE } from '../logging/last-runs';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startTestPhone();
});

const waitForDebounce = () => jest.advanceTimersByTimeAsync(2000);
const readDiningText = () => phone.widgetHost.contents.CategoryBalances.rows[0].amountText;

/** Advances the timers by less than any debounce, so that only the task itself has an effect. */
async function runBackgroundTask() {
  const result = phone.backgroundScheduler.task();
  await jest.advanceTimersByTimeAsync(100);
  return result;
}

/** The next sync delivers what `editBudget` writes on another device. */
function editOnOtherDevice(editBudget) {
  const otherBudget = createTestBudget();
  mergeBudgets(phone.budget, otherBudget);
  editBudget(otherBudget);
  phone.runSync.mockImplementation(async () => mergeBudgets(phone.budget, otherBudget));
}

const spendOnOtherDevice = (amount) =>
  editOnOtherDevice((budget) =>
    insertTransaction(budget, { amount: -amount, categoryId: phone.categoryId, payeeId: insertPayee(budget) }),
  );

async function syncPhone() {
  await phone.session.syncScheduler.syncNow();
  await waitForDebounce();
}

function linkWallet() {
  const [account] = phone.walletSource.accounts;
  account.records = [{ ...account.records[0], time: phone.clock.getCurrentTime(), status: 'settled' }];
  phone.walletSource.permissionStatus = 'granted';
  setWalletLink(phone.budget, account.id, phone.accountId);
}

describe('widgets', () => {
  it('show the budget after the start', () => {
    expect(readDiningText()).toBe('84.00');
  });

  it('update after an edit', async () => {
    insertTransaction(phone.budget, { amount: -1850, categoryId: phone.categoryId });

    await waitForDebounce();

    expect(readDiningText()).toBe('65.50');
  });

  it('update after a sync', async () => {
    spendOnOtherDevice(1850);

    await syncPhone();

    expect(readDiningText()).toBe('65.50');
  });

  it('hide the balances without a delay when the user leaves the app', () => {
    phone.runtime.settings.setValue(HIDE_BALANCES, true);

    phone.appLifecycle.emitEvent(false);

    expect(readDiningText()).toBe('•••');
  });
});

describe('the shortcut catalog', () => {
  it('leaves out closed accounts, hidden categories and blank names', async () => {
    insertAccount(phone.budget, { name: 'Old', isClosed: true });
    insertCategory(phone.budget, { name: 'Wedding', isHidden: true });
    insertCategory(phone.budget, { name: ' ' });

    await waitForDebounce();

    expect(phone.shortcutCatalog.entities).toEqual({
      accounts: [{ id: `test-file/${phone.accountId}`, title: 'Checking' }],
      categories: [{ id: `test-file/${phone.categoryId}`, title: 'Dining' }],
    });
  });
});

describe('sign-out', () => {
  it('clears the widgets', async () => {
    await signOut(phone.runtime);

    expect(phone.widgetHost.contents).toEqual(buildNoBudgetContents(t));
  });

  it('empties the shortcut catalog', async () => {
    await signOut(phone.runtime);

    expect(phone.shortcutCatalog.entities).toEqual({ accounts: [], categories: [] });
  });

  it('stops the notification capture', async () => {
    await phone.notificationCapture.setAllowedPackageNames(['com.example.bank']);

    await signOut(phone.runtime);

    expect(await phone.notificationCapture.listAllowedPackageNames()).toEqual([]);
  });

  it('dismisses the delivered notifications', async () => {
    spendOnOtherDevice(1850);
    await syncPhone();

    await signOut(phone.runtime);

    expect(phone.listNotifications()).toEqual([]);
  });

  it('warns about the deferred payments', async () => {
    phone.runtime.state.setState({ session: null });
    await phone.invocationQueue.dispatchInvocation(createPaymentInvocation(phone));

    expect(await describeSignOutLoss(phone.runtime)).toContain('1 payment waiting to be imported will be lost.');
  });

  it('erases the deferred payments', async () => {
    phone.runtime.state.setState({ session: null });
    await phone.invocationQueue.dispatchInvocation(createPaymentInvocation(phone));

    await signOut(phone.runtime);

    expect(await phone.invocationQueue.listInvocations()).toEqual([]);
  });
});

describe('the notification after a sync', () => {
  it('names a transaction from another device', async () => {
    spendOnOtherDevice(1850);

    await syncPhone();

    expect(phone.listNotifications()).toMatchObject([{ title: '1 new transaction', body: 'Corner Market −18.50' }]);
  });

  it('is one summary that counts a split and a transfer once each', async () => {
    editOnOtherDevice((budget) => {
      insertTransaction(budget, { amount: -300, children: [{ amount: -100 }, { amount: -200 }] });
      insertTransfer(budget);
    });

    await syncPhone();

    expect(phone.listNotifications()).toMatchObject([{ title: '2 new transactions', path: '/accounts/all' }]);
  });

  it('is not repeated by the next sync', async () => {
    spendOnOtherDevice(1850);
    await syncPhone();

    await syncPhone();

    expect(phone.listNotifications()).toHaveLength(1);
  });

  it('leaves out a transaction that the user adds while the sync runs', async () => {
    phone.runSync.mockImplementation(async () => insertTransaction(phone.budget));

    await syncPhone();

    expect(phone.listNotifications()).toEqual([]);
  });

  it('reports a category that has become overspent', async () => {
    spendOnOtherDevice(9600);

    await syncPhone();

    expect(phone.listNotifications()[1]).toMatchObject({ title: 'Dining is overspent', body: 'Tap to cover 12.00.' });
  });

  it('does not report a category that was already overspent', async () => {
    insertTransaction(phone.budget, { amount: -9600, categoryId: phone.categoryId });
    spendOnOtherDevice(100);

    await syncPhone();

    expect(phone.listNotifications()).toMatchObject([{ title: '1 new transaction' }]);
  });

  it('does not report the overspending of an edit that the user makes while the sync runs', async () => {
    phone.runSync.mockImplementation(async () =>
      insertTransaction(phone.budget, { amount: -9600, categoryId: phone.categoryId }),
    );

    await syncPhone();

    expect(phone.listNotifications()).toEqual([]);
  });

  it('reports the overspending of a schedule that is posted after the response', async () => {
    phone.runSync.mockImplementation(async () => {
      receiveMessages(phone.budget, []);
      insertTransaction(phone.budget, { amount: -9600, categoryId: phone.categoryId });
    });

    await syncPhone();

    expect(phone.listNotifications()).toMatchObject([{ title: 'Dining is overspent' }]);
  });

  it('does not repeat the overspending of a payment that is logged while the sync runs', async () => {
    phone.runSync.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
    void phone.session.syncScheduler.syncNow();

    void phone.invocationQueue.dispatchInvocation(createPaymentInvocation(phone, { amount: '96' }));
    await waitForDebounce();

    expect(phone.listNotifications()).toMatchObject([
      { title: 'Harbour Deli −96.00' },
      { title: 'Dining is overspent' },
    ]);
  });

  it('reveals no amount when balances are hidden', async () => {
    phone.runtime.settings.setValue(HIDE_BALANCES, true);
    spendOnOtherDevice(9600);

    await syncPhone();

    expect(phone.listNotifications()).toMatchObject([
      { title: '1 new transaction', body: 'Corner Market •••' },
      { title: 'Check Dining', body: 'Open Budget to see what changed.' },
    ]);
  });

  it('leaves out a muted kind', async () => {
    phone.runtime.settings.setValue(MUTED_ACTIVITY_KINDS, ['newTransactions']);
    spendOnOtherDevice(9600);

    await syncPhone();

    expect(phone.listNotifications()).toMatchObject([{ title: 'Dining is overspent' }]);
  });
});

describe('the background task', () => {
  it('gives the widgets the result of its sync', async () => {
    spendOnOtherDevice(1850);

    await runBackgroundTask();

    expect(readDiningText()).toBe('65.50');
  });

  it('reports a wallet record once in two runs', async () => {
    linkWallet();

    await runBackgroundTask();
    await runBackgroundTask();

    expect(phone.listNotifications()).toMatchObject([{ title: '1 new transaction from Wallet' }]);
  });

  it('reports an unreadable wallet account to the system', async () => {
    linkWallet();
    jest.spyOn(phone.walletSource, 'listRecords').mockRejectedValue(new Error('FinanceKit is unavailable'));

    expect(await runBackgroundTask()).toBe(false);
  });

  it('does not report the overspending of an edit that the user makes while the wallet is read', async () => {
    linkWallet();
    jest.spyOn(phone.walletSource, 'listRecords').mockImplementation(async () => {
      insertTransaction(phone.budget, { amount: -9600, categoryId: phone.categoryId });
      return [];
    });

    await runBackgroundTask();

    expect(phone.listNotifications()).toEqual([]);
  });

  it('continues with the later steps after a failed sync', async () => {
    phone.runSync.mockRejectedValue(new Error('The network is unreachable'));
    phone.clock.setToday('2027-02-01');

    await runBackgroundTask();

    expect(phone.widgetHost.contents.MonthOverview.title).toBe('February');
  });

  it('reports a failed step to the system', async () => {
    phone.runSync.mockRejectedValue(new Error('The network is unreachable'));

    expect(await runBackgroundTask()).toBe(false);
  });

  it('fails after two minutes when a step never settles', async () => {
    jest.spyOn(phone.widgetHost, 'updateWidget').mockReturnValue(new Promise(() => undefined));

    const result = phone.backgroundScheduler.task();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await result).toBe(false);
  });
});

describe('diagnostics', () => {
  const readDiagnostics = (setting) => phone.runtime.diagnostics.getValue(setting);
  const failWidgets = () => jest.spyOn(phone.widgetHost, 'updateWidget').mockRejectedValue(new TypeError('Failed'));

  it('record the step that failed in a background run', async () => {
    failWidgets();

    await runBackgroundTask();

    expect(readDiagnostics(ERROR_LOG)).toContainEqual(
      expect.objectContaining({ source: 'Widgets', code: 'TypeError' }),
    );
  });

  it('record the result of the last background run', async () => {
    failWidgets();

    await runBackgroundTask();

    expect(readDiagnostics(LAST_BACKGROUND_RUN).status).toBe('failed');
  });

  it('record the last widget update', () => {
    expect(readDiagnostics(LAST_WIDGET_UPDATE).status).toBe('succeeded');
  });

  it('record a failed widget update without starting another', async () => {
    failWidgets();

    insertPayee(phone.budget);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(readDiagnostics(ERROR_LOG)).toContainEqual(expect.objectContaining({ source: 'Widgets', count: 1 }));
  });
});

describe('a return to the foreground', () => {
  it('reads neither the wallet nor the backups while the first screen renders', async () => {
    linkWallet();
    const listRecords = jest.spyOn(phone.walletSource, 'listRecords');
    const listFiles = jest.spyOn(phone.fileSystem, 'listFiles');

    phone.appLifecycle.emitEvent(true);
    await jest.advanceTimersByTimeAsync(900);

    expect([...listRecords.mock.calls, ...listFiles.mock.calls]).toEqual([]);
  });

  it('reads the wallet', async () => {
    linkWallet();

    phone.appLifecycle.emitEvent(true);
    await waitForDebounce();

    expect(phone.listNotifications()).toMatchObject([{ title: '1 new transaction from Wallet' }]);
  });

  it.each([
    ['granted', true],
    ['undetermined', false],
  ])('with the wallet permission %s sets wallet delivery to %s', async (permissionStatus, expectedIsEnabled) => {
    phone.walletSource.permissionStatus = permissionStatus;

    phone.appLifecycle.emitEvent(true);
    await waitForDebounce();

    expect(phone.backgroundScheduler.isWalletDeliveryEnabled).toBe(expectedIsEnabled);
  });
});
