import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createHomeBudget, getSession } from '../../../test/support/new-budget-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, launchApp, pressButton, pressKeys, selectMenuItem } from '../../../test/support/render-app';
import { createTestDirectory } from '../../../test/support/test-paths';
import { createTestRuntime } from '../../../test/support/test-server';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { listCategoryGroups } from '../../core/domain/categories/list-category-groups';
import { backUpNow } from '../../core/runtime/backups/run-due-backup';
import { LOCAL_BUDGETS } from '../../core/runtime/local-budgets/local-budgets';
import { updateBudgetIdentity } from '../../core/runtime/local-budgets/budget-identity';
import { createServerIdentity } from '../../core/server/server-identity';

/** Launches a client that has no network. `sendRequest` records any request that it still attempts. */
async function launchOfflineClient({ hasBudget = false, url = '/' } = {}) {
  const sendRequest = jest.fn();
  const runtime = createTestRuntime({ httpClient: { sendRequest } });
  runtime.state.setState({ isConnected: false });
  if (hasBudget) {
    await createHomeBudget(runtime);
    await backUpNow(runtime);
  }
  return { ...(await launchApp(runtime, url)), sendRequest };
}

describe('Try a Demo', () => {
  it('opens one labelled budget for a double tap', async () => {
    const { runtime } = await launchOfflineClient();

    await pressButtonTwice('Try a Demo');

    expect(await screen.findByText('“Demo Budget” is only on this phone.')).toBeOnTheScreen();
    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toHaveLength(1);
  });
});

describe('Start on This Phone', () => {
  async function openNewBudget() {
    const { runtime } = await launchOfflineClient();
    await pressButton('Start on This Phone');
    return runtime;
  }

  async function submitNewBudget(runtime) {
    await pressButton('Create Budget');
    await screen.findByText('“My Budget” is ready');
    return getSession(runtime).budget.database;
  }

  it('creates only the selected categories', async () => {
    const runtime = await openNewBudget();

    await pressButton('Emergency Fund');
    await pressButton('Vacation');

    const groups = listCategoryGroups(await submitNewBudget(runtime));
    expect(groups.find(({ name }) => name === 'Savings Goals').categories).toMatchObject([{ name: 'Vacation' }]);
  });

  it('stores the amount owed on a card as a negative balance', async () => {
    const runtime = await openNewBudget();
    await pressButton(/^Kind/);
    await pressButton('Credit Card');

    await pressButton(/^Amount Owed/);
    await pressKeys('80');
    await pressButton('Done');

    expect(listAccounts(await submitNewBudget(runtime))).toMatchObject([{ kind: 'credit', balance: -8000 }]);
  });

  it.each(['Budget name', 'First account'])('creates nothing while %s is blank', async (label) => {
    const runtime = await openNewBudget();
    await fillField(label, ' ');

    await pressButton('Create Budget');

    expect(await screen.findAllByText('Enter a name.')).toHaveLength(2);
    expect(getSession(runtime)).toBeNull();
  });

  it('leaves no screen behind the budget', async () => {
    await submitNewBudget(await openNewBudget());

    await pressButton('Open Budget');
    await screen.findByRole('button', { name: 'Add Transaction' });

    expect(router.canGoBack()).toBe(false);
  });
});

describe('a local-only budget', () => {
  const launchAt = (url) => launchOfflineClient({ hasBudget: true, url });

  it.each([
    ['/budget', '“Home” is only on this phone.'],
    ['/more', 'Server & Sync'],
    ['/server-and-sync', 'Only on this phone'],
    ['/bank-sync', 'Upload to Your Server'],
    ['/budgets', 'Only on this phone'],
    ['/account-groups', /^(Add|New) Group$/],
  ])('shows %s without a sync issue or a request', async (url, expectedText) => {
    const { sendRequest } = await launchAt(url);

    await screen.findByText(expectedText);

    expect(screen.queryByText(/Offline|Not syncing|Couldn’t|newer server/i)).toBeNull();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it.each([
    ['/edit-schedule', 'Post Automatically'],
    ['/currency', 'Dates'],
    ['/history', 'Created the budget'],
  ])('does not mention sync on %s', async (url, expectedText) => {
    await launchAt(url);

    await screen.findByText(expectedText);

    expect(screen.queryByText(/sync/)).toBeNull();
  });

  it('takes a backup folder', async () => {
    const { runtime } = await launchAt('/server-and-sync');
    runtime.services.directoryAccess.pickedPath = createTestDirectory();

    await pressButton('Choose Backup Folder');

    expect(await screen.findByText('Each backup is copied to this folder.')).toBeOnTheScreen();
  });

  it('is renamed', async () => {
    await launchAt('/server-and-sync');
    await pressButton('Rename Budget');

    await fillField('Budget name', 'Flat 4');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });

  it('is local-only again when its failed upload is cancelled', async () => {
    const { runtime } = await launchAt('/server-and-sync');
    const { localBudget, syncScheduler } = getSession(runtime);
    const pendingUpload = { server: createServerIdentity('https://localhost'), key: null };
    updateBudgetIdentity(runtime, localBudget.directory, { pendingUpload });
    await syncScheduler.syncNow();

    await pressButton('Cancel Upload');

    expect(await screen.findByText('Only on this phone')).toBeOnTheScreen();
  });

  it('is followed by the welcome screen when it is removed', async () => {
    await launchAt('/server-and-sync');

    await pressButton('Remove Budget');

    expect(await screen.findByText('Welcome to Budget')).toBeOnTheScreen();
  });

  it('restores a backup to the phone', async () => {
    await launchAt('/backups');
    await selectMenuItem(/^Actions for the backup/, 'Restore as New Budget');

    await pressButton('Restore as New Budget');
    await pressButton('Open Budget');

    expect(await screen.findByText('“Home (Restored)” is only on this phone.')).toBeOnTheScreen();
  });
});
