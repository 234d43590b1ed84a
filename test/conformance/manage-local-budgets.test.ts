import { globSync, writeFileSync } from 'node:fs';
import { createNodeServices } from '../../dev/node/create-node-services';
import { nodeHttpClient } from '../../dev/node/node-http-client';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import {
  describeRemovalLoss,
  describeSignOutLoss,
  describeUnsentChangeLoss,
} from '../../src/core/runtime/lifecycle/describe-unsent-change-loss';
import { ERROR_LOG, recordError } from '../../src/core/runtime/logging/error-log';
import { LOCAL_BUDGETS } from '../../src/core/runtime/local-budgets/local-budgets';
import { refreshRemoteBudgets, switchBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { removeLocalBudget } from '../../src/core/runtime/lifecycle/remove-local-budget';
import { getServerConnection, SERVER_PROFILE, signIn } from '../../src/core/runtime/auth/server-profile';
import { signOut } from '../../src/core/runtime/lifecycle/sign-out';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { loadBudgetKey } from '../../src/core/runtime/auth/stored-budget-keys';
import { listRemoteBudgets } from '../../src/core/server/file-requests';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { insertPayee } from '../support/builders';
import { startReverseProxy } from '../support/start-reverse-proxy';
import { createTestDirectory } from '../support/test-paths';
import {
  createTestRuntime,
  openInClient,
  renewServerToken,
  setUpTestServer,
  uploadBudget,
} from '../support/test-server';

const keyPassword = 'secret';

const server = setUpTestServer();

beforeEach(() => renewServerToken(server));

/** Returns a client on which an encrypted budget is open and synced. */
async function createClient() {
  const directory = createTestDirectory();
  const httpClient = { sendRequest: jest.fn(nodeHttpClient.sendRequest) };
  const remoteBudget = await uploadBudget(server, { name: 'Household', keyPassword });
  const client = await openInClient(server, remoteBudget, {
    ...createNodeServices(directory),
    httpClient,
    keyPassword,
  });
  await client.syncNow();
  const { localBudget } = client.runtime.state.getState().session;
  const listFiles = () => globSync('**/*.*', { cwd: directory });
  return { ...client, ...client.runtime.services, directory, remoteBudget, localBudget, listFiles };
}

const switchToNewBudget = async (runtime) =>
  switchBudget(runtime, { source: 'remote', budget: await uploadBudget(server) });

const listPayeeNames = ({ database }) => database.selectRows('SELECT name FROM payees').map(({ name }) => name);

describe('switchBudget', () => {
  it('keeps the unsent changes of the previous budget', async () => {
    const { runtime, budget, localBudget } = await createClient();
    await runtime.state.getState().session.syncScheduler.stop();
    insertPayee(budget);
    await switchToNewBudget(runtime);

    const session = await switchBudget(runtime, { source: 'local', budget: localBudget });

    expect(countUnsentChanges(session.budget.database)).toBe(1);
  });

  it('does not apply a late response of the previous budget to the new one', async () => {
    const { runtime, httpClient, remoteBudget, localBudget } = await createClient();
    const { localBudget: secondBudget } = await switchToNewBudget(runtime);
    const otherClient = await openInClient(server, remoteBudget, { keyPassword });
    insertPayee(otherClient.budget, { name: 'Bakery' });
    await otherClient.syncNow();
    const { syncScheduler } = await switchBudget(runtime, { source: 'local', budget: localBudget });
    httpClient.sendRequest.mockImplementationOnce(async (request) => {
      const response = await nodeHttpClient.sendRequest(request);
      const sessionChange = new Promise((resolve) => runtime.state.subscribe(resolve));
      void switchBudget(runtime, { source: 'local', budget: secondBudget });
      await sessionChange;
      return response;
    });

    await syncScheduler.syncNow();

    expect(listPayeeNames(runtime.state.getState().session.budget)).toEqual([]);
  });
});

describe('after a sign-in at another address', () => {
  async function createClientAtNewAddress() {
    const client = await createClient();
    const proxy = await startReverseProxy(server);
    const endpoint = { serverUrl: proxy.url, trustedFingerprint: proxy.fingerprint };
    await signIn(client.runtime, endpoint, { method: 'password', password: SERVER_PASSWORD });
    insertPayee(client.budget, { name: 'Bakery' });
    client.httpClient.sendRequest.mockClear();
    return client;
  }

  it('the open budget sends no request to either address', async () => {
    const { syncNow, httpClient } = await createClientAtNewAddress();

    await expect(syncNow()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(httpClient.sendRequest).not.toHaveBeenCalled();
  });

  it('unsent changes reach the server once the user confirms that it moved', async () => {
    const { runtime, localBudget, remoteBudget } = await createClientAtNewAddress();

    const { syncScheduler } = await switchBudget(runtime, { source: 'moved', budget: localBudget });
    await syncScheduler.syncNow();

    expect(listPayeeNames((await openInClient(server, remoteBudget, { keyPassword })).budget)).toEqual(['Bakery']);
  });

  it('a separate download leaves the unsent changes of the earlier copy', async () => {
    const { runtime, localBudget, remoteBudget } = await createClientAtNewAddress();

    await switchBudget(runtime, { source: 'remote', budget: remoteBudget });

    expect(await describeUnsentChangeLoss(runtime, [localBudget])).toBe('1 unsent change in “Household” will be lost.');
  });
});

describe('describeUnsentChangeLoss', () => {
  it('is null for a synced budget', async () => {
    const { runtime, localBudget } = await createClient();

    expect(await describeUnsentChangeLoss(runtime, [localBudget])).toBeNull();
  });

  it('warns about a budget whose file is unreadable', async () => {
    const { runtime, localBudget, directory } = await createClient();
    await closeBudgetSession(runtime);
    writeFileSync(`${directory}/${localBudget.directory}/db.sqlite`, 'not a database');

    expect(await describeUnsentChangeLoss(runtime, [localBudget])).toContain('“Household” can’t be read.');
  });
});

describe.each([
  ['describeRemovalLoss', describeRemovalLoss],
  ['describeSignOutLoss', describeSignOutLoss],
])('%s', (_name, describeLoss) => {
  it('reports no loss when the server has the whole budget', async () => {
    const { runtime, localBudget } = await createClient();

    expect(await describeLoss(runtime, localBudget)).toBe('Nothing is deleted from your server.');
  });

  it('warns about the last copy of a budget that was deleted on the server', async () => {
    const { runtime, localBudget, remoteBudget } = await createClient();
    await sendServerRequest(server.connection, { path: '/sync/delete-user-file', json: remoteBudget });

    expect(await describeLoss(runtime, localBudget)).toMatch(/^“Household” is no longer on your server.*last copy/);
  });

  it('reports the failed server check while offline', async () => {
    const { runtime, localBudget, httpClient } = await createClient();
    httpClient.sendRequest.mockRejectedValue(new Error('Offline'));

    expect(await describeLoss(runtime, localBudget)).toBe(
      'The app couldn’t check that “Household” is still on its server.',
    );
  });
});

describe('refreshRemoteBudgets', () => {
  it('stores the new name of a renamed budget', async () => {
    const { runtime, remoteBudget } = await createClient();
    const json = { fileId: remoteBudget.fileId, name: 'Family' };
    await sendServerRequest(server.connection, { path: '/sync/update-user-filename', json });

    await refreshRemoteBudgets(runtime);

    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toMatchObject([{ name: 'Family' }]);
  });
});

describe('signIn', () => {
  it('stores who is signed in', async () => {
    const runtime = createTestRuntime();

    await signIn(runtime, { serverUrl: server.url }, { method: 'password', password: SERVER_PASSWORD });

    expect(createTestRuntime(runtime.services).settings.getValue(SERVER_PROFILE).user.loginMethod).toBe('password');
  });
});

describe('removeLocalBudget', () => {
  it('deletes the files', async () => {
    const { runtime, localBudget, listFiles } = await createClient();

    await removeLocalBudget(runtime, localBudget);

    expect(listFiles()).toEqual([]);
  });

  it('deletes the key', async () => {
    const { runtime, localBudget, remoteBudget, secureStore } = await createClient();

    await removeLocalBudget(runtime, localBudget);

    expect(await loadBudgetKey(secureStore, remoteBudget.keyId)).toBeNull();
  });

  it('leaves another budget open', async () => {
    const { runtime, localBudget } = await createClient();
    const session = await switchToNewBudget(runtime);

    await removeLocalBudget(runtime, localBudget);

    expect(runtime.state.getState().session).toBe(session);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { runtime } = await createClient();
    const connection = await getServerConnection(runtime);

    await signOut(runtime);

    await expect(listRemoteBudgets(connection)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('clears the error log', async () => {
    const { runtime } = await createClient();
    recordError(runtime, 'Edit', new TypeError());

    await signOut(runtime);

    expect(runtime.diagnostics.getValue(ERROR_LOG)).toEqual([]);
  });

  it('erases every file, secret and budget name while offline', async () => {
    const { runtime, httpClient, secureStore, listFiles } = await createClient();
    httpClient.sendRequest.mockRejectedValue(new Error('Offline'));

    await signOut(runtime);

    expect(listFiles()).toEqual([]);
    expect([...secureStore.values]).toEqual([]);
    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toEqual([]);
  });
});

describe('the first launch after a reinstall', () => {
  it('deletes the token and the keys that the secure store kept', async () => {
    const { secureStore } = await createClient();

    await startRuntime(createTestRuntime({ secureStore }));

    expect([...secureStore.values]).toEqual([]);
  });
});
