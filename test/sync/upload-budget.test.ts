import { createNodeServices } from '../../dev/node/create-node-services';
import { startUpload } from '../../src/core/runtime/lifecycle/create-budget';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { signOut } from '../../src/core/runtime/lifecycle/sign-out';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { renameBudget } from '../../src/core/runtime/local-budgets/budget-name';
import { BUDGETS_DIRECTORY, LOCAL_BUDGETS } from '../../src/core/runtime/local-budgets/local-budgets';
import { cancelUpload } from '../../src/core/runtime/local-budgets/pending-upload';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { listRemoteBudgets } from '../../src/core/server/file-requests';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { getSyncState } from '../../src/core/storage/changes/sync-state';
import { insertPayee } from '../support/builders';
import { injectStorageFault } from '../support/inject-storage-fault';
import { createHomeBudget, getSession } from '../support/new-budget-builders';
import { createDelayFault, FAULTS, startFaultProxy, SYNC_PATH } from '../support/start-fault-proxy';
import { listMessages } from '../support/test-budget';
import { createTestDirectory } from '../support/test-paths';
import {
  createSignedInRuntime,
  createTestRuntime,
  openInClient,
  openInOfficialEngine,
  setUpTestServer,
  uploadBudget,
} from '../support/test-server';

const UPLOAD_PATH = '/sync/upload-user-file';
const KEY_PATH = '/sync/user-create-key';
const KEY_PASSWORD = 'pässword';
const MS_PER_DAY = 86_400_000;

const server = setUpTestServer();

/** Returns a client that is signed in through a fault proxy, with a local-only budget of a unique name. */
async function createClient(serviceOverrides = {}) {
  const proxy = await startFaultProxy(server);
  const runtime = await createSignedInRuntime(proxy, serviceOverrides);
  const name = crypto.randomUUID();
  const { budget } = await createHomeBudget(runtime, { name });
  return { proxy, runtime, name, budget };
}

/** Resolves with the failure of the first attempt, or null. */
async function uploadOpenBudget({ runtime, name }, options = {}) {
  await startUpload(runtime, getSession(runtime), { name, ...options });
  return getSession(runtime).syncScheduler.syncNow();
}

async function restartAndSync({ runtime }, services = runtime.services) {
  await closeBudgetSession(runtime);
  const restartedRuntime = createTestRuntime(services);
  await startRuntime(restartedRuntime);
  await getSession(restartedRuntime).syncScheduler.syncNow();
  return getSession(restartedRuntime);
}

async function listFilesNamed(name) {
  return (await listRemoteBudgets(server.connection)).filter((file) => file.name === name);
}

function reportServerVersion(proxy, version) {
  proxy.injectFault('/info', ({ response }) => response.end(JSON.stringify({ build: { version } })));
}

describe('an uploaded budget', () => {
  it('gives a second device its whole log', async () => {
    const client = await createClient();

    await uploadOpenBudget(client);

    const otherClient = await openInClient(server, (await listFilesNamed(client.name))[0]);
    expect(listMessages(otherClient.budget)).toEqual(listMessages(client.budget));
  });

  it.each([undefined, KEY_PASSWORD])(
    'with key password %s and a log that is 90 days old receives an edit of the official engine',
    async (keyPassword) => {
      const clock = { offsetMs: -90 * MS_PER_DAY, getCurrentTime: () => Date.now() + clock.offsetMs };
      const client = await createClient({ clock });
      clock.offsetMs = 0;
      // The engine derives only the keys of its own release.
      reportServerVersion(client.proxy, '26.10.0');
      await uploadOpenBudget(client, { keyPassword });
      const engine = await openInOfficialEngine(server, (await listFilesNamed(client.name))[0], keyPassword);
      const [account] = await engine.api.getAccounts();

      await engine.api.addTransactions(account.id, [{ date: '2026-06-01', amount: -450 }]);
      await engine.api.sync();
      await getSession(client.runtime).syncScheduler.syncNow();

      expect(client.budget.database.selectRows('SELECT balance FROM client_account_sums')).toEqual([
        { balance: 119550 },
      ]);
      expect(await engine.api.getAccountBalance(account.id)).toBe(119550);
    },
  );

  it('includes an edit that was made during the upload', async () => {
    const client = await createClient();
    const addPayee = async () => insertPayee(client.budget, { name: 'During' });
    client.proxy.injectFault(UPLOAD_PATH, createDelayFault(addPayee));

    await uploadOpenBudget(client);

    const { budget } = await openInClient(server, (await listFilesNamed(client.name))[0]);
    expect(budget.database.selectRows('SELECT name FROM payees')).toContainEqual({ name: 'During' });
  });
});

describe('an interrupted upload', () => {
  it.each([
    [UPLOAD_PATH, 'cutBeforeServer'],
    [UPLOAD_PATH, 'cutAfterServer'],
    [KEY_PATH, 'cutBeforeServer'],
    [KEY_PATH, 'cutAfterServer'],
    [SYNC_PATH, 'answerWithBadGateway'],
  ])('resumes at the next launch as one file with a later edit, after %s failed with %s', async (path, faultName) => {
    const client = await createClient();
    client.proxy.injectFault(path, FAULTS[faultName]);
    await uploadOpenBudget(client, { keyPassword: KEY_PASSWORD });
    insertPayee(client.budget, { name: 'Later' });
    const expectedMessages = listMessages(client.budget);
    client.proxy.clearFault();

    await restartAndSync(client);

    const [file, ...otherFiles] = await listFilesNamed(client.name);
    expect(otherFiles).toEqual([]);
    const otherClient = await openInClient(server, file, { keyPassword: KEY_PASSWORD });
    expect(listMessages(otherClient.budget)).toEqual(expectedMessages);
  });

  it('has not started or is completed when the process is killed at any write', async () => {
    const results = new Set();
    for (let successCount = 0, hasFailed = true; hasFailed; successCount += 1) {
      const services = createNodeServices(createTestDirectory());
      const fault = injectStorageFault(services);
      const client = await createClient(fault.services);
      fault.startFailing({ successCount, failureCount: Infinity });
      await Promise.allSettled([uploadOpenBudget(client)]);
      hasFailed = fault.hasFailed();
      const { budget } = await restartAndSync(client, services);
      const hasSynced = getSyncState(budget.database).lastSyncedAt !== null;
      results.add(`${(await listFilesNamed(client.name)).length} files, synced: ${hasSynced}`);
    }

    expect([...results]).toEqual(['0 files, synced: false', '1 files, synced: true']);
  });

  it('opens the copy on the phone when its file is chosen from the server’s list', async () => {
    const client = await createClient();
    client.proxy.injectFault(KEY_PATH, FAULTS.cutBeforeServer);
    await uploadOpenBudget(client, { keyPassword: KEY_PASSWORD });

    const session = await openRemoteBudget(client.runtime, (await listFilesNamed(client.name))[0]);

    expect(session.budget).toBe(client.budget);
  });

  it('can be cancelled and repeated after its file was deleted on the server', async () => {
    const client = await createClient();
    client.proxy.injectFault(KEY_PATH, FAULTS.cutBeforeServer);
    await uploadOpenBudget(client, { keyPassword: KEY_PASSWORD });
    const { localBudget } = getSession(client.runtime);
    await sendServerRequest(server.connection, {
      path: '/sync/delete-user-file',
      json: { fileId: localBudget.fileId },
    });

    cancelUpload(client.runtime, localBudget);

    expect(await uploadOpenBudget(client)).toBeNull();
  });

  it('leaves the budget on the phone at a sign-out, which erases a downloaded one', async () => {
    const client = await createClient();
    const { runtime, proxy } = client;
    proxy.injectFault(UPLOAD_PATH, FAULTS.cutBeforeServer);
    await uploadOpenBudget(client);
    await openRemoteBudget(runtime, await uploadBudget(server));
    // The other tests share the token.
    proxy.injectFault('/account/logout', FAULTS.cutBeforeServer);

    await signOut(runtime);

    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toMatchObject([{ name: client.name, pendingUpload: undefined }]);
    expect(await runtime.services.fileSystem.listDirectories(BUDGETS_DIRECTORY)).toHaveLength(1);
  });
});

describe('startUpload', () => {
  it('rejects a name that the server already has', async () => {
    const client = await createClient();
    await uploadBudget(server, { name: client.name });

    await expect(uploadOpenBudget(client)).rejects.toMatchObject({ code: 'duplicateName' });
  });

  it('rejects a server whose web app cannot open the schema', async () => {
    const client = await createClient();
    reportServerVersion(client.proxy, '26.8.0');

    await expect(uploadOpenBudget(client)).rejects.toMatchObject({ code: 'serverTooOld' });
  });
});

describe('renameBudget', () => {
  it('renames the budget on another device', async () => {
    const remoteBudget = await uploadBudget(server);
    const [client, otherClient] = [await openInClient(server, remoteBudget), await openInClient(server, remoteBudget)];

    renameBudget(client.runtime, getSession(client.runtime), ' Flat 4 ');
    await client.syncNow();
    await otherClient.syncNow();

    expect(otherClient.runtime.settings.getValue(LOCAL_BUDGETS)).toMatchObject([{ name: 'Flat 4' }]);
  });

  it('lists the later name on the server when two devices rename it offline', async () => {
    const remoteBudget = await uploadBudget(server);
    const [client, otherClient] = [await openInClient(server, remoteBudget), await openInClient(server, remoteBudget)];
    renameBudget(client.runtime, getSession(client.runtime), 'Earlier');
    await otherClient.syncNow();
    renameBudget(otherClient.runtime, getSession(otherClient.runtime), 'Later');

    await otherClient.syncNow();
    await client.syncNow();

    expect(await listFilesNamed('Later')).toMatchObject([{ fileId: remoteBudget.fileId }]);
  });
});
