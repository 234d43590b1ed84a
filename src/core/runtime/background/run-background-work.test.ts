import { insertPayee, insertTransaction } from '../../../../test/support/builders';
import { startTestClient } from '../../../../test/support/start-test-client';
import { createTestBudget, mergeBudgets } from '../../../../test/support/test-budget';
import { setWalletLink } from '../../imports/sources/wallet/wallet-links';
import { ERROR_LOG } from '../logging/error-log';
import { LAST_BACKGROUND_RUN, LAST_WIDGET_UPDATE } from '../logging/last-runs';

let client;

beforeEach(async () => {
  jest.useFakeTimers();
  client = await startTestClient();
});

const waitForDebounce = () => jest.advanceTimersByTimeAsync(2000);
const readDiningText = () => client.widgetHost.contents.CategoryBalances.rows[0].amountText;

/** Advances the timers by less than any debounce, so that only the task itself has an effect. */
async function runBackgroundTask() {
  const result = client.backgroundScheduler.task();
  await jest.advanceTimersByTimeAsync(100);
  return result;
}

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

function linkWallet() {
  const [account] = client.walletSource.accounts;
  account.records = [{ ...account.records[0], time: client.clock.getCurrentTime(), status: 'settled' }];
  client.walletSource.permissionStatus = 'granted';
  setWalletLink(client.budget, account.id, client.accountId);
}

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

    expect(client.listNotifications()).toMatchObject([{ title: '1 new transaction from Wallet' }]);
  });

  it('reports an unreadable wallet account to the system', async () => {
    linkWallet();
    jest.spyOn(client.walletSource, 'listRecords').mockRejectedValue(new Error('FinanceKit is unavailable'));

    expect(await runBackgroundTask()).toBe(false);
  });

  it('does not report the overspending of an edit that the user makes while the wallet is read', async () => {
    linkWallet();
    jest.spyOn(client.walletSource, 'listRecords').mockImplementation(async () => {
      insertTransaction(client.budget, { amount: -9600, categoryId: client.categoryId });
      return [];
    });

    await runBackgroundTask();

    expect(client.listNotifications()).toEqual([]);
  });

  it('continues with the later steps after a failed sync', async () => {
    client.runSync.mockRejectedValue(new Error('The network is unreachable'));
    client.clock.setToday('2027-02-01');

    await runBackgroundTask();

    expect(client.widgetHost.contents.MonthOverview.title).toBe('February');
  });

  it('reports a failed step to the system', async () => {
    client.runSync.mockRejectedValue(new Error('The network is unreachable'));

    expect(await runBackgroundTask()).toBe(false);
  });

  it('fails after two minutes when a step never settles', async () => {
    jest.spyOn(client.widgetHost, 'updateWidget').mockReturnValue(new Promise(() => undefined));

    const result = client.backgroundScheduler.task();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await result).toBe(false);
  });
});

describe('diagnostics', () => {
  const readDiagnostics = (setting) => client.runtime.diagnostics.getValue(setting);
  const failWidgets = () => jest.spyOn(client.widgetHost, 'updateWidget').mockRejectedValue(new TypeError('Failed'));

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

    insertPayee(client.budget);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(readDiagnostics(ERROR_LOG)).toContainEqual(expect.objectContaining({ source: 'Widgets', count: 1 }));
  });
});

describe('a return to the foreground', () => {
  it('reads neither the wallet nor the backups while the first screen renders', async () => {
    linkWallet();
    const listRecords = jest.spyOn(client.walletSource, 'listRecords');
    const listFiles = jest.spyOn(client.fileSystem, 'listFiles');

    client.appLifecycle.emitEvent(true);
    await jest.advanceTimersByTimeAsync(900);

    expect(listRecords.mock.calls).toEqual([]);
    expect(listFiles.mock.calls).toEqual([]);
  });

  it('reads the wallet', async () => {
    linkWallet();

    client.appLifecycle.emitEvent(true);
    await waitForDebounce();

    expect(client.listNotifications()).toMatchObject([{ title: '1 new transaction from Wallet' }]);
  });

  it.each([
    ['granted', true],
    ['undetermined', false],
  ])('with the wallet permission %s sets wallet delivery to %s', async (permissionStatus, expectedIsEnabled) => {
    client.walletSource.permissionStatus = permissionStatus;

    client.appLifecycle.emitEvent(true);
    await waitForDebounce();

    expect(client.backgroundScheduler.isWalletDeliveryEnabled).toBe(expectedIsEnabled);
  });
});
