import { cpSync, globSync, writeFileSync } from 'node:fs';
import { createNodeServices } from '../../dev/node/create-node-services';
import { nodeHttpClient } from '../../dev/node/node-http-client';
import { formatBackupFileName } from '../../src/core/sync/backups/backup-file-name';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { toAppError } from '../../src/core/foundation/errors/app-error';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { DOWNLOAD_DIRECTORIES, LOCAL_BUDGETS } from '../../src/core/runtime/local-budgets/local-budgets';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { recoverBudget } from '../../src/core/runtime/lifecycle/recover-budget';
import { removeLocalBudget } from '../../src/core/runtime/lifecycle/remove-local-budget';
import { replaceDamagedBudget } from '../../src/core/runtime/lifecycle/repair-budget';
import { SERVER_PROFILE } from '../../src/core/runtime/auth/server-profile';
import { signOut } from '../../src/core/runtime/lifecycle/sign-out';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { listOpenBudgetBackups } from '../support/backup-fixtures';
import { insertPayee } from '../support/builders';
import { injectStorageFault } from '../support/inject-storage-fault';
import { createTestDirectory } from '../support/test-paths';
import { createTestRuntime, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';
import { UNKNOWN_SERVER } from '../../src/core/runtime/budget-origin';

const server = setUpTestServer();

const INTACT_STATE = {
  isSignedIn: true,
  secretCount: 1,
  listedCount: 1,
  directoryCount: 1,
  payeeNames: ['Unsent'],
  backupCount: 1,
};
const REMOVED_STATE = { isSignedIn: true, secretCount: 1, listedCount: 0, directoryCount: 0 };

const responsesByUrl = new Map();

/** Repeats the first response for each URL, to stay below the server's rate limit. It rejects any request that would change the server. */
const httpClient = {
  async sendRequest(request) {
    if (request.url.endsWith('/logout') || Buffer.from(request.body ?? '').includes('Unsent')) {
      throw new Error('Offline');
    }
    const response = responsesByUrl.get(request.url) ?? (await nodeHttpClient.sendRequest(request));
    responsesByUrl.set(request.url, response);
    return { ...response, headers: {} };
  },
};

let remoteBudget;
beforeAll(async () => {
  remoteBudget = await uploadBudget(server);
});

/** Returns a client with one budget, which has an unsent payee and a backup. */
async function createClient() {
  const rootDirectory = createTestDirectory();
  const services = { ...createNodeServices(rootDirectory), httpClient };
  const fault = injectStorageFault(services);
  const { runtime, budget } = await openInClient(server, remoteBudget, fault.services);
  const { session } = runtime.state.getState();
  const { directory } = session.localBudget;
  await session.syncScheduler.stop();
  insertPayee(budget, { name: 'Unsent' });
  await services.fileSystem.writeFile(`${directory}/backups/${formatBackupFileName('Budget', 0)}`, Uint8Array.of(1));
  return { runtime, session, services, fault, rootDirectory, budgetPath: `${rootDirectory}/${directory}` };
}

async function restartClient(client) {
  await closeBudgetSession(client.runtime);
  const runtime = createTestRuntime(client.services);
  await startRuntime(runtime);
  await runtime.state.getState().session?.syncScheduler.stop();
  await runtime.enqueueBackupTask(async () => undefined);
  return runtime;
}

async function readStateAfterRestart(client) {
  const runtime = await restartClient(client);
  const { session } = runtime.state.getState();
  const resumableDownloads = Object.values(runtime.settings.getValue(DOWNLOAD_DIRECTORIES));
  return {
    isSignedIn: runtime.settings.getValue(SERVER_PROFILE) !== null,
    secretCount: client.services.secureStore.values.size,
    listedCount: runtime.settings.getValue(LOCAL_BUDGETS).length,
    directoryCount: globSync('budgets/*', { cwd: client.rootDirectory, exclude: resumableDownloads }).length,
    ...(session && {
      payeeNames: session.budget.database.selectRows('SELECT name FROM payees').map(({ name }) => name),
      backupCount: (await listOpenBudgetBackups(runtime)).filter(({ isPreviousCopy }) => !isPreviousCopy).length,
    }),
  };
}

/** Runs `operation` on a new client with a fault at each of its writes, and returns the distinct results of `readResult`. */
async function listResultsOfFaults(operation, failureCount, readResult = readStateAfterRestart) {
  const results = new Set();
  for (let successCount = 0, hasFailed = true; hasFailed; successCount += 1) {
    const client = await createClient();
    client.fault.startFailing({ successCount, failureCount });
    const [{ reason }] = await Promise.allSettled([operation(client)]);
    hasFailed = client.fault.hasFailed();
    results.add(JSON.stringify(await readResult(client, reason)));
  }
  return [...results].map((json) => JSON.parse(json));
}

describe.each([
  ['the process is killed', Infinity],
  ['the disk is full', 1],
])('when %s at any write', (_title, failureCount) => {
  const options = { shouldApplyChanges: true };

  it('a recovery keeps the unsent change and the backup, in one directory', async () => {
    const runRecovery = ({ runtime, session }) => recoverBudget(runtime, session, options);

    expect(await listResultsOfFaults(runRecovery, failureCount)).toEqual([INTACT_STATE]);
  });

  it('the replacement of a damaged file keeps the unsent change and the backup, in one directory', async () => {
    const replaceBudget = ({ runtime, session }) => replaceDamagedBudget(runtime, session.localBudget, options);

    expect(await listResultsOfFaults(replaceBudget, failureCount)).toEqual([INTACT_STATE]);
  });

  it('a removal leaves a directory only while the budget is listed', async () => {
    const removeBudget = ({ runtime, session }) => removeLocalBudget(runtime, session.localBudget);
    const closedState = { ...REMOVED_STATE, listedCount: 1, directoryCount: 1 };

    expect(await listResultsOfFaults(removeBudget, failureCount)).toEqual([INTACT_STATE, closedState, REMOVED_STATE]);
  });

  it('a sign-out erases nothing or everything', async () => {
    const results = await listResultsOfFaults(({ runtime }) => signOut(runtime), failureCount);

    expect(results).toEqual([INTACT_STATE, { ...REMOVED_STATE, isSignedIn: false, secretCount: 0 }]);
  });
});

describe('a download', () => {
  it('reports diskFull for a full disk at any write', async () => {
    const otherBudget = await uploadBudget(server);
    const readErrorCode = (_client, error) => (error === undefined ? null : toAppError(error).code);

    const codes = await listResultsOfFaults(({ runtime }) => openRemoteBudget(runtime, otherBudget), 1, readErrorCode);

    expect(codes).toEqual(['diskFull', null]);
  });
});

describe('a removal', () => {
  it('deletes the download of a killed recovery', async () => {
    const client = await createClient();
    client.fault.startFailing({ successCount: 4, failureCount: Infinity });
    await expect(recoverBudget(client.runtime, client.session, {})).rejects.toThrow('ENOSPC');

    await removeLocalBudget(await restartClient(client), client.session.localBudget);

    expect(globSync('budgets/*', { cwd: client.rootDirectory })).toEqual([]);
  });
});

describe('a launch', () => {
  it('opens the last budget while the disk is full', async () => {
    const client = await createClient();
    client.fault.startFailing({ successCount: 0, failureCount: Infinity });

    expect(await readStateAfterRestart({ ...client, services: client.fault.services })).toEqual(INTACT_STATE);
  });

  it('rebuilds an unreadable list of budgets', async () => {
    const client = await createClient();
    client.services.keyValueStore.setItem(LOCAL_BUDGETS.key, '[{"serverUrl":');

    const { localBudget, budget } = (await restartClient(client)).state.getState().session;

    expect(localBudget).toEqual(client.session.localBudget);
    expect(countUnsentChanges(budget.database)).toBe(1);
  });

  it('does not guess the server of an unlisted budget of storage format 1', async () => {
    const client = await createClient();
    client.session.budget.database.runStatement('DELETE FROM client_values');
    client.services.keyValueStore.setItem(LOCAL_BUDGETS.key, '');

    const { settings } = await restartClient(client);

    expect(settings.getValue(LOCAL_BUDGETS)).toMatchObject([{ origin: UNKNOWN_SERVER }]);
  });

  it('does not take lost settings for a sign-out', async () => {
    const client = await createClient();
    client.services.keyValueStore.values.clear();

    expect(await readStateAfterRestart(client)).toMatchObject({ secretCount: 1, listedCount: 1, directoryCount: 1 });
  });

  it('keeps an unlisted directory that it cannot read', async () => {
    const client = await createClient();
    await closeBudgetSession(client.runtime);
    writeFileSync(`${client.budgetPath}/db.sqlite`, 'not a database');
    client.services.keyValueStore.setItem(LOCAL_BUDGETS.key, '');

    expect(await readStateAfterRestart(client)).toMatchObject({ directoryCount: 1 });
  });

  it('turns the replaced copy of storage format 1 into a backup', async () => {
    const client = await createClient();
    await closeBudgetSession(client.runtime);
    cpSync(`${client.budgetPath}/db.sqlite`, `${client.budgetPath}/replaced/db.sqlite`);

    const backups = await listOpenBudgetBackups(await restartClient(client));

    expect(backups.filter(({ isPreviousCopy }) => isPreviousCopy)).toHaveLength(1);
  });

  it('deletes the files of an interrupted restore', async () => {
    const client = await createClient();
    await client.services.fileSystem.writeFile('budgets/restore/unpacked/db.sqlite', Uint8Array.of(1));

    expect(await readStateAfterRestart(client)).toEqual(INTACT_STATE);
  });
});
