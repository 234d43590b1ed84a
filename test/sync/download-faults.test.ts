import BetterSqlite3 from 'better-sqlite3';
import { cpSync, globSync, writeFileSync } from 'node:fs';
import { createNodeServices } from '../../dev/node/create-node-services';
import { getSyncState } from '../../src/core/storage/changes/sync-state';
import { LOCAL_BUDGETS } from '../../src/core/runtime/local-budgets/local-budgets';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { downloadFile, fetchFileInfo } from '../../src/core/server/file-requests';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { insertAccount, insertTransaction, readAccount } from '../support/builders';
import { insertNotes, openSyncClient } from '../support/open-sync-client';
import { createResponseFault, DOWNLOAD_PATH, FAULTS, startFaultProxy, SYNC_PATH } from '../support/start-fault-proxy';
import { createTestBudget, listMessages } from '../support/test-budget';
import { createTestDirectory } from '../support/test-paths';
import { createSignedInRuntime, createTestRuntime, setUpTestServer, uploadBudget } from '../support/test-server';

const DAY_MS = 86_400_000;

const server = setUpTestServer();

async function createClientBehindProxy() {
  const proxy = await startFaultProxy(server);
  const directory = createTestDirectory();
  const runtime = await createSignedInRuntime(proxy, createNodeServices(directory));
  return { proxy, runtime, directory, listFiles: () => globSync('budgets/*/*', { cwd: directory }) };
}

/** Uploads an empty snapshot, and a log with 100 messages for each of the last 20 days. */
async function uploadBudgetWithLog() {
  const remoteBudget = await uploadBudget(server);
  const client = await openSyncClient(server, remoteBudget);
  for (let dayCount = 20; dayCount > 0; dayCount -= 1) {
    client.clockOffsetMs = -dayCount * DAY_MS;
    insertNotes(client.budget, 100);
  }
  await client.runSync();
  return remoteBudget;
}

/** Starts a new log with the same snapshot. */
async function resetBudget({ fileId }) {
  const body = await downloadFile(server.connection, fileId, {});
  const headers = {
    'Content-Type': 'application/encrypted-file',
    'X-ACTUAL-FILE-ID': fileId,
    'X-ACTUAL-NAME': 'Reset',
    'X-ACTUAL-FORMAT': '2',
  };
  await sendServerRequest(server.connection, { path: '/sync/reset-user-file', json: { fileId } });
  await sendServerRequest(server.connection, { path: '/sync/upload-user-file', headers, body });
}

const declareLargeDownload = createResponseFault((response) => ({
  ...response,
  headers: { 'content-length': 100_000_001 },
}));

const declareLargeDatabase = createResponseFault((response) => {
  const uncompressedSizeOffset = response.body.indexOf('PK\x01\x02') + 24;
  response.body.writeUInt32LE(1_000_000_001, uncompressedSizeOffset);
  return response;
});

describe('a failed download', () => {
  it.each([
    ['a cut connection', 'serverUnreachable', FAULTS.cutMidResponse],
    ['a short body', 'corruptDownload', FAULTS.shortenBody],
    ['an HTML page', 'unexpectedResponse', FAULTS.answerWithHtml],
    ['an archive above 100 MB', 'downloadTooLarge', declareLargeDownload],
    ['a database above 1 GB', 'downloadTooLarge', declareLargeDatabase],
  ])('reports %s as %s and leaves no files', async (_title, code, fault) => {
    const { proxy, runtime, listFiles } = await createClientBehindProxy();
    proxy.injectFault(DOWNLOAD_PATH, fault);

    await expect(openRemoteBudget(runtime, await uploadBudget(server))).rejects.toMatchObject({ code });

    expect(listFiles()).toEqual([]);
  });

  it('reports a short encrypted body as corruptDownload', async () => {
    const { proxy, runtime } = await createClientBehindProxy();
    const remoteBudget = await uploadBudget(server, { keyPassword: 'secret' });
    proxy.injectFault(DOWNLOAD_PATH, FAULTS.shortenBody);

    await expect(openRemoteBudget(runtime, remoteBudget, { keyPassword: 'secret' })).rejects.toMatchObject({
      code: 'corruptDownload',
    });
  });

  it.each([
    ['text', Buffer.from('Not SQLite. '.repeat(100))],
    ['an empty file', Buffer.alloc(0)],
    ['the database of another program', new BetterSqlite3().exec('CREATE TABLE songs (id)').serialize()],
  ])('reports a db.sqlite that is %s as corruptDownload', async (_title, databaseBytes) => {
    const { runtime } = await createClientBehindProxy();

    await expect(openRemoteBudget(runtime, await uploadBudget(server, { databaseBytes }))).rejects.toMatchObject({
      code: 'corruptDownload',
    });
  });
});

describe('a download', () => {
  it('stores neither the archive nor its metadata.json, which holds a token', async () => {
    const { runtime, listFiles } = await createClientBehindProxy();

    await openRemoteBudget(runtime, await uploadBudget(server));

    expect(listFiles().filter((filePath) => !filePath.includes('db.sqlite'))).toEqual([]);
  });

  it('has every index of the storage format', async () => {
    const listIndexes = ({ database }) =>
      database.selectRows("SELECT sql FROM sqlite_master WHERE type = 'index' ORDER BY name");

    const { budget } = await openSyncClient(server, await uploadBudget(server));

    expect(listIndexes(budget)).toEqual(listIndexes(createTestBudget()));
  });

  it('starts again when the budget is reset meanwhile', async () => {
    const { proxy, runtime } = await createClientBehindProxy();
    const remoteBudget = await uploadBudget(server);
    const resetAfterDownload = createResponseFault((response) => resetBudget(remoteBudget).then(() => response));
    proxy.injectFault(DOWNLOAD_PATH, resetAfterDownload, 1);

    await openRemoteBudget(runtime, remoteBudget);

    expect(proxy.listRequests(DOWNLOAD_PATH)).toHaveLength(2);
  });
});

describe('a first sync', () => {
  let budgetWithLog;
  beforeAll(async () => {
    budgetWithLog = await uploadBudgetWithLog();
  });

  async function interruptFirstSync(remoteBudget) {
    const client = await createClientBehindProxy();
    client.proxy.injectFault(SYNC_PATH, FAULTS.cutMidResponse);
    await openRemoteBudget(client.runtime, remoteBudget).catch(client.proxy.clearFault);
    return client;
  }

  it('applies 20 days of edits before the budget opens', async () => {
    const { runtime } = await createClientBehindProxy();

    const { budget } = await openRemoteBudget(runtime, budgetWithLog);

    expect(listMessages(budget)).toHaveLength(2000);
  });

  it('leaves no message in the unflushed write-ahead log', async () => {
    const { runtime, directory } = await createClientBehindProxy();
    const copyPath = `${createTestDirectory()}/db.sqlite`;

    const { localBudget } = await openRemoteBudget(runtime, budgetWithLog);

    cpSync(`${directory}/${localBudget.directory}/db.sqlite`, copyPath);
    expect(new BetterSqlite3(copyPath).prepare('SELECT count(*) FROM messages_crdt').pluck().get()).toBe(2000);
  });

  it('reports progress after each 750 messages', async () => {
    const { runtime } = await createClientBehindProxy();
    const fractions = [];

    await openRemoteBudget(runtime, budgetWithLog, {
      onProgress: ({ step, fraction }) => step === 'sync' && fractions.push(fraction),
    });

    expect(fractions.map((fraction) => Math.round(fraction * 8) * 250)).toEqual([0, 750, 1500, 2000]);
  });

  it('does not offer the stale snapshot after an interruption', async () => {
    const { runtime } = await interruptFirstSync(budgetWithLog);

    expect(runtime.state.getState().session).toBeNull();
    expect(runtime.settings.getValue(LOCAL_BUDGETS)).toEqual([]);
  });

  it('resumes after an interruption without a second download', async () => {
    const { runtime, proxy } = await interruptFirstSync(budgetWithLog);

    const { budget } = await openRemoteBudget(runtime, budgetWithLog);

    expect(listMessages(budget).length).toBe(2000);
    expect(proxy.listRequests(DOWNLOAD_PATH).length).toBe(1);
  });

  it('starts again when the interrupted copy is unreadable', async () => {
    const { runtime, directory, listFiles } = await interruptFirstSync(budgetWithLog);
    writeFileSync(`${directory}/${listFiles()[0]}`, 'Not SQLite. '.repeat(100));

    const { budget } = await openRemoteBudget(runtime, budgetWithLog);

    expect(listMessages(budget)).toHaveLength(2000);
  });

  it('starts from the new snapshot when the budget was reset after the interruption', async () => {
    const remoteBudget = await uploadBudget(server);
    const { runtime } = await interruptFirstSync(remoteBudget);
    await resetBudget(remoteBudget);

    const { budget } = await openRemoteBudget(runtime, remoteBudget);

    const { groupId } = await fetchFileInfo(server.connection, remoteBudget.fileId);
    expect(getSyncState(budget.database).groupId).toBe(groupId);
  });

  /** Returns a phone whose app was killed after the last chunk for which `isKillPoint(fraction)` is true. */
  async function killFirstSync(remoteBudget, isKillPoint) {
    const { runtime, directory, proxy } = await createClientBehindProxy();
    const killedDirectory = createTestDirectory();
    const killedServices = { ...createNodeServices(killedDirectory), secureStore: runtime.services.secureStore };
    // A killed process leaves its files and settings as they are between two synchronous steps.
    const copyStorage = () => {
      cpSync(directory, killedDirectory, { recursive: true });
      runtime.services.keyValueStore.values.forEach((value, key) => killedServices.keyValueStore.setItem(key, value));
    };
    const { syncScheduler } = await openRemoteBudget(runtime, remoteBudget, {
      onProgress: ({ step, fraction }) => step === 'sync' && isKillPoint(fraction) && copyStorage(),
    });
    await syncScheduler.stop();
    return { runtime: createTestRuntime(killedServices), proxy };
  }

  it('requests only the remaining messages after the app was killed', async () => {
    const { runtime, proxy } = await killFirstSync(budgetWithLog, (fraction) => fraction < 0.8);
    const recordRequest = jest.fn(FAULTS.cutBeforeServer);
    proxy.injectFault(SYNC_PATH, recordRequest, 1);

    const { budget } = await openRemoteBudget(runtime, budgetWithLog);

    expect(recordRequest.mock.calls[0][0].body.toString()).toContain(listMessages(budget)[1499].timestamp);
    expect(listMessages(budget)).toHaveLength(2000);
  });

  it('counts the transactions that it had applied before the app was killed', async () => {
    const remoteBudget = await uploadBudget(server);
    const client = await openSyncClient(server, remoteBudget);
    const accountId = insertAccount(client.budget);
    insertTransaction(client.budget, { amount: -1850 });
    await client.runSync();
    const { runtime } = await killFirstSync(remoteBudget, (fraction) => fraction > 0);

    const { budget } = await openRemoteBudget(runtime, remoteBudget);

    expect(readAccount(budget, accountId).balance).toBe(-1850);
  });
});
