import { createNodeServices } from '../../../../dev/node/create-node-services';
import { listOpenBudgetBackups } from '../../../../test/support/backup-fixtures';
import { readMonth } from '../../../../test/support/builders';
import { injectStorageFault } from '../../../../test/support/inject-storage-fault';
import { createHomeBudget, getSession } from '../../../../test/support/new-budget-builders';
import { createTestClock, runCommand } from '../../../../test/support/test-budget';
import { createTestDirectory } from '../../../../test/support/test-paths';
import { createTestRuntime } from '../../../../test/support/test-server';
import { FAKE_BANK_CHECKING } from '../../../../dev/fakes/fake-bank-sync-client';
import { listAccounts } from '../../domain/accounts/list-accounts';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { listHistoryEntries } from '../../domain/history/list-history-entries';
import { getPreference } from '../../domain/preferences/preferences';
import { listTags } from '../../domain/tags/list-tags';
import { requestTagEdit } from '../../domain/tags/request-tag-edit';
import { setBankSyncIntervalMinutes } from '../../imports/sources/bank/bank-sync-interval';
import { linkSimpleFinAccount } from '../../imports/sources/bank/linked-accounts';
import { BACKUP_DIRECTORY } from '../../sync/backups/backup-settings';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { openInternalBackup, restoreBackupToPhone } from '../backups/restore-backup';
import { backUpNow } from '../backups/run-due-backup';
import { runBackgroundWork } from '../background/run-background-work';
import { BUDGETS_DIRECTORY, LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import { closeBudgetSession } from '../session/budget-session';
import { openDemoBudget } from './create-budget';
import { describeRemovalLoss } from './describe-unsent-change-loss';
import { openLocalBudget } from './open-budget';
import { signOut } from './sign-out';
import { startRuntime } from './start-runtime';

function createClient(serviceOverrides = {}) {
  return createTestRuntime({ clock: createTestClock(), httpClient: { sendRequest: jest.fn() }, ...serviceOverrides });
}

async function restartClient(runtime, services = runtime.services) {
  await closeBudgetSession(runtime);
  const restartedRuntime = createTestRuntime(services);
  await startRuntime(restartedRuntime);
  return restartedRuntime;
}

const countTransactions = ({ database }) => database.selectRows('SELECT id FROM client_live_transactions').length;

describe('createNewBudget', () => {
  it('puts the starting balance in To Budget', async () => {
    const { budget } = await createHomeBudget(createClient());

    expect(readMonth(budget).envelope.toBudget).toBe(120000);
  });

  it('cannot be undone', async () => {
    const { budget } = await createHomeBudget(createClient());

    const result = await undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);

    expect(result.rejection).toBe('changesWholeBudget');
  });

  it('keeps the order of the categories, and omits a group without any', async () => {
    const groups = [
      { name: 'Bills', categoryNames: ['Rent', 'Power'] },
      { name: 'Lifestyle', categoryNames: [] },
    ];

    const { budget } = await createHomeBudget(createClient(), { groups });

    expect(listCategoryGroups(budget.database).map(({ categories }) => categories.map(({ name }) => name))).toEqual([
      ['Rent', 'Power'],
      ['Income', 'Starting Balances'],
    ]);
  });

  it.each([
    ['emptyName', ' '],
    ['duplicateName', 'home '],
    ['textTooLong', 'x'.repeat(101)],
  ])('rejects a name with %s', async (code, name) => {
    const runtime = createClient();
    await createHomeBudget(runtime);

    await expect(createHomeBudget(runtime, { name })).rejects.toMatchObject({ code });
  });

  it('leaves one complete budget or nothing when the process is killed at any write', async () => {
    const results = new Set();
    for (let successCount = 0, hasFailed = true; hasFailed; successCount += 1) {
      const services = createNodeServices(createTestDirectory());
      const fault = injectStorageFault(services);
      const runtime = createTestRuntime(fault.services);
      fault.startFailing({ successCount, failureCount: Infinity });
      await Promise.allSettled([createHomeBudget(runtime)]);
      hasFailed = fault.hasFailed();
      const { settings } = await restartClient(runtime, services);
      const directories = await services.fileSystem.listDirectories(BUDGETS_DIRECTORY);
      results.add(`${settings.getValue(LOCAL_BUDGETS).length} listed, ${directories.length} stored`);
    }

    expect([...results]).toEqual(['0 listed, 0 stored', '1 listed, 1 stored']);
  });
});

describe('a local-only budget', () => {
  it('applies a tag edit', async () => {
    const { budget, syncScheduler } = await createHomeBudget(createClient());
    requestTagEdit(budget, { previousName: null, name: 'trip' });

    await syncScheduler.syncNow();

    expect(listTags(budget.database)).toMatchObject([{ name: 'trip' }]);
  });

  it('completes a launch and a background run without a request, although a bank sync is due', async () => {
    const runtime = createClient();
    runCommand((await createHomeBudget(runtime)).budget, (change) => {
      linkSimpleFinAccount(change, FAKE_BANK_CHECKING, null);
      setBankSyncIntervalMinutes(change, 720);
    });

    const hasSucceeded = await runBackgroundWork(await restartClient(runtime));

    expect(hasSucceeded).toBe(true);
    expect(runtime.services.httpClient.sendRequest).not.toHaveBeenCalled();
  });

  it('keeps the backup directory through a sign-out and the next launch', async () => {
    const runtime = createClient();
    await createHomeBudget(runtime);
    runtime.settings.setValue(BACKUP_DIRECTORY, { uri: 'file:///backups', name: 'Backups', bookmark: '' });

    await signOut(runtime);

    expect((await restartClient(runtime)).settings.getValue(BACKUP_DIRECTORY)).toMatchObject({ name: 'Backups' });
  });

  it('opens after a sign-out although the list of budgets is lost', async () => {
    const runtime = createClient();
    await createHomeBudget(runtime);
    await signOut(runtime);

    runtime.services.keyValueStore.setItem(LOCAL_BUDGETS.key, '');

    expect(getSession(await restartClient(runtime)).localBudget).toMatchObject({ name: 'Home', origin: 'local' });
  });

  it('is called the only copy before its removal', async () => {
    const runtime = createClient();
    const { localBudget } = await createHomeBudget(runtime);

    expect(await describeRemovalLoss(runtime, localBudget)).toContain('deletes its only copy');
  });

  it('is restored from its backup as a second budget', async () => {
    const runtime = createClient();
    await createHomeBudget(runtime);
    await backUpNow(runtime);
    const [{ fileName }] = await listOpenBudgetBackups(runtime);

    const copy = await restoreBackupToPhone(runtime, (await openInternalBackup(runtime, fileName)).value, 'Restored');

    const { budget } = await openLocalBudget(runtime, copy);
    expect(listAccounts(budget.database)).toMatchObject([{ name: 'Checking', balance: 120000 }]);
  });
});

describe('openDemoBudget', () => {
  it.each(['2027-03-01', '2027-01-14', '2028-02-29', '2027-12-31'])('posts and funds nothing on %s', async (today) => {
    const { budget, syncScheduler } = await openDemoBudget(createClient({ clock: createTestClock(today) }));
    const transactionCount = countTransactions(budget);

    await syncScheduler.syncNow();

    expect(countTransactions(budget)).toBe(transactionCount);
    expect(listHistoryEntries(budget.database, 10).map(({ description }) => description.type)).not.toContain(
      'runFunding',
    );
  });

  it.each([
    'schedules',
    'tags',
    'rules',
    'dashboard',
    'payee_locations',
    'zero_budgets WHERE goal IS NOT NULL',
    "preferences WHERE id GLOB 'budgetclient:credit_card:*'",
    "client_imports WHERE status = 'queued'",
  ])('has rows in %s', async (source) => {
    const { budget } = await openDemoBudget(createClient());

    expect(budget.database.selectRow(`SELECT 1 FROM ${source}`)).not.toBeNull();
  });

  it('posts an automatic schedule on its date', async () => {
    const { budget, syncScheduler } = await openDemoBudget(createClient());
    const transactionCount = countTransactions(budget);
    budget.clock.setToday('2027-01-22');

    await syncScheduler.syncNow();

    expect(countTransactions(budget)).toBe(transactionCount + 1);
  });

  it.each([
    ['EUR', 'EUR'],
    ['VND', 'USD'],
  ])('on a device with %s uses %s', async (deviceCode, expectedCode) => {
    const runtime = createClient();
    runtime.services.deviceInfo = { ...runtime.services.deviceInfo, getCurrencyCode: () => deviceCode };

    const { budget } = await openDemoBudget(runtime);

    expect(getPreference(budget.database, 'defaultCurrencyCode')).toBe(expectedCode);
  });

  it('opens the existing demo instead of a second one', async () => {
    const runtime = createClient();
    await openDemoBudget(runtime);

    await openDemoBudget(runtime);

    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toHaveLength(1);
  });
});
