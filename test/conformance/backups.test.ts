import { randomUUID } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { nodeHttpClient } from '../../dev/node/node-http-client';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { restoreBackup } from '../../src/core/runtime/backups/restore-backup';
import { backUpNow } from '../../src/core/runtime/backups/run-due-backup';
import { SERVER_PROFILE } from '../../src/core/runtime/auth/server-profile';
import { downloadFile, fetchKeyInfo, listRemoteBudgets } from '../../src/core/server/file-requests';
import {
  BACKUP_PASSWORD,
  chooseBackupDirectory,
  createBudgetZip,
  listOpenBudgetBackups,
  openZip,
  unpackZip,
} from '../support/backup-fixtures';
import { insertCategory, insertTransaction, insertTransfer, readAccount, setBudgetRow } from '../support/builders';
import { createOldSnapshot } from '../support/create-old-snapshot';
import { insertTag } from '../support/insert-tag';
import { readBudgetDumps } from '../support/read-budget-dumps';
import { getStoredRow } from '../support/test-budget';
import {
  createSignedInRuntime,
  openInOfficialEngine,
  openInClient,
  setUpTestServer,
  startTestEngine,
  uploadBudget,
} from '../support/test-server';
import { writeRow } from '../support/transaction-builders';
import { saveBackupPassword } from '../../src/core/sync/backups/backup-settings';
import { createServerIdentity } from '../../src/core/server/server-identity';

const server = setUpTestServer();

/** Its first account has a balance of 2,400.00. `zipBytes` is the backup in the phone's backup directory. */
async function createBackedUpClient({ keyPassword } = {}) {
  const client = await openInClient(server, await uploadBudget(server, { keyPassword }), { keyPassword });
  const { budget, runtime } = client;
  const categoryId = insertCategory(budget);
  const { fromAccountId: accountId } = insertTransfer(budget, { amount: 5000, date: '2026-11-03' });
  const incomeId = insertCategory(budget, { name: 'Salary', isIncome: true });
  insertTransaction(budget, { amount: 250_000, categoryId: incomeId, date: '2026-11-01' });
  setBudgetRow(budget, { categoryId, month: '2026-11', amount: 3000 });
  insertTag(budget);
  await client.syncNow();
  insertTransaction(budget, { amount: -5000, categoryId, date: '2026-12-05', notes: '#work' });
  await backUpNow(runtime);
  await saveBackupPassword(runtime.services.secureStore, BACKUP_PASSWORD);
  const directory = await chooseBackupDirectory(runtime);
  return { ...client, accountId, zipBytes: readFileSync(globSync(`${directory}/*.zip`).sort().at(-1)) };
}

async function restoreZip(runtime, zipBytes, options = {}) {
  const { value: file } = await openZip(runtime, zipBytes, BACKUP_PASSWORD);
  return restoreBackup(runtime, file, { name: randomUUID(), ...options });
}

describe('the official engine', () => {
  it('imports the zip from the backup directory with equal numbers', async () => {
    const { budget, zipBytes } = await createBackedUpClient();
    const engine = await startTestEngine();

    await engine.api.importBudget(zipBytes);

    const { client, official } = await readBudgetDumps(budget, engine);
    expect(official).toEqual(client);
    expect(official.accounts.map(({ balance }) => balance)).toEqual([240_000, 5000]);
  });

  it.each([
    ['a plain', undefined],
    ['an encrypted', 'secret'],
  ])('exchanges edits with the phone in %s budget that was restored on a fresh install', async (_kind, keyPassword) => {
    const { accountId, zipBytes } = await createBackedUpClient({ keyPassword });
    const freshInstall = await createSignedInRuntime(server);
    // The engine is older than the server, and reads only the key format of its own release.
    freshInstall.settings.setValue(SERVER_PROFILE, { ...createServerIdentity(server.url), serverVersion: '26.10.0' });
    const restoredBudget = await restoreZip(freshInstall, zipBytes, { keyPassword });
    const { budget, syncNow } = await openInClient(server, restoredBudget, { keyPassword });
    const engine = await openInOfficialEngine(server, restoredBudget, keyPassword);

    insertTransaction(budget, { accountId, amount: -100, date: '2026-12-06' });
    await engine.api.addTransactions(accountId, [{ amount: -20, date: '2026-12-07' }]);
    await engine.api.sync();
    await syncNow();
    await engine.api.sync();

    const { client, official } = await readBudgetDumps(budget, engine);
    expect(client).toEqual(official);
    expect(readAccount(budget, accountId).balance).toBe(239_880);
  });
});

describe('the backup of a budget whose snapshot this app migrated', () => {
  const TRACKING_PREFERENCE_SQL = "REPLACE INTO preferences (id, value) VALUES ('budgetType', 'report')";
  const SCHEMA_SQL = `
    SELECT m.name, c.name AS column FROM sqlite_master m LEFT JOIN pragma_table_info(m.name) c
    WHERE m.tbl_name != 'messages_pending' AND m.name NOT GLOB 'sqlite_stat*'
    UNION SELECT id, NULL FROM __migrations__`;

  async function openOldBudget() {
    const databaseBytes = createOldSnapshot(TRACKING_PREFERENCE_SQL);
    return openInClient(server, await uploadBudget(server, { databaseBytes }));
  }

  async function createBackupZip({ runtime }) {
    await backUpNow(runtime);
    return runtime.services.fileSystem.readFile((await listOpenBudgetBackups(runtime))[0].path);
  }

  async function getLastMigrationId(client) {
    return unpackZip(await createBackupZip(client)).selectRows('SELECT max(id) AS id FROM __migrations__')[0].id;
  }

  it('is restored with the migrations and the schema of that snapshot', async () => {
    const client = await openOldBudget();

    const { fileId } = await restoreZip(client.runtime, await createBackupZip(client));

    const expectedSchema = unpackZip(createBudgetZip({ databaseBytes: createOldSnapshot() })).selectRows(SCHEMA_SQL);
    expect(unpackZip(await downloadFile(server.connection, fileId, {})).selectRows(SCHEMA_SQL)).toEqual(expectedSchema);
  });

  it('keeps its budget type when the official engine migrates it', async () => {
    const engine = await startTestEngine();

    await engine.api.importBudget(await createBackupZip(await openOldBudget()));

    expect(await engine.callHandler('preferences/get')).toMatchObject({ budgetType: 'tracking' });
  });

  it('gives a client the unsent values of a table that it lacks', async () => {
    const client = await openOldBudget();
    await client.runtime.state.getState().session.syncScheduler.stop();
    writeRow(client.budget, 'account_groups', 'group-id', { name: 'Cards' });

    const { budget } = await openInClient(server, await restoreZip(client.runtime, await createBackupZip(client)));

    expect(getStoredRow(budget, 'account_groups', 'group-id').name).toBe('Cards');
  });

  it('keeps the migrations up to that of a synced value', async () => {
    const client = await openOldBudget();
    writeRow(client.budget, 'tags', 'tag-id', { tag: 'work', hidden: 1 });
    await client.syncNow();

    expect(await getLastMigrationId(client)).toBe(1780327681000);
  });

  it('lacks the migrations of Actual 26.9 when storage format 1 withholds their columns', async () => {
    const client = await openOldBudget();
    await client.runtime.state.getState().session.syncScheduler.stop();
    client.budget.database.runScript(`
      DELETE FROM client_values;
      DELETE FROM client_withheld_columns;
      INSERT INTO client_withheld_columns VALUES ('schedules', 'sort_order'), ('account_groups', 'name')`);

    expect(await getLastMigrationId(client)).toBe(1780606215001);
  });
});

describe('restoreBackup', () => {
  const createEncryptedBudgetZip = () => createBudgetZip({ metadataJson: '{"encryptKeyId":"old-key"}' });

  it('leaves the original budget syncing, with its later edits', async () => {
    const { runtime, budget, syncNow, accountId, zipBytes } = await createBackedUpClient();
    insertTransaction(budget, { accountId, amount: -40_000 });

    await restoreZip(runtime, zipBytes);

    await syncNow();
    const otherClient = await openInClient(server, { ...runtime.state.getState().session.localBudget, keyId: null });
    expect(readAccount(otherClient.budget, accountId).balance).toBe(200_000);
  });

  it('does not upload the token of an official export', async () => {
    const runtime = await createSignedInRuntime(server);

    const { fileId } = await restoreZip(runtime, createBudgetZip({ metadataJson: '{"userId":"login-token"}' }));

    expect(unpackZip(await downloadFile(server.connection, fileId, {})).metadata).not.toHaveProperty('userId');
  });

  it('does not restore an encrypted budget without a key password', async () => {
    const runtime = await createSignedInRuntime(server);

    await expect(restoreZip(runtime, createEncryptedBudgetZip())).rejects.toMatchObject({ code: 'keyRequired' });
  });

  it('never sends the plain zip of an encrypted budget', async () => {
    const httpClient = { sendRequest: jest.fn(nodeHttpClient.sendRequest) };
    const runtime = await createSignedInRuntime(server, { httpClient });

    await restoreZip(runtime, createEncryptedBudgetZip(), { keyPassword: 'secret' });

    const bodies = httpClient.sendRequest.mock.calls.map(([{ body = '' }]) => Buffer.from(body));
    expect(Buffer.concat(bodies).includes('db.sqlite')).toBe(false);
  });

  it('creates a key with 220,000 iterations on a 27.1 server', async () => {
    const runtime = await createSignedInRuntime(server);

    const { fileId } = await restoreZip(runtime, createEncryptedBudgetZip(), { keyPassword: 'secret' });

    expect(JSON.parse((await fetchKeyInfo(server.connection, fileId)).test).kdf.iterations).toBe(220_000);
  });

  it('lets this phone open the encrypted budget without asking for the key password again', async () => {
    const runtime = await createSignedInRuntime(server);
    const restoredBudget = await restoreZip(runtime, createEncryptedBudgetZip(), { keyPassword: 'secret' });

    const { localBudget } = await openRemoteBudget(runtime, restoredBudget);

    expect(localBudget.fileId).toBe(restoredBudget.fileId);
  });

  it('leaves no budget on the server when its key cannot be registered', async () => {
    const sendRequest = (request) =>
      request.url.endsWith('/user-create-key')
        ? Promise.reject(new Error('Offline'))
        : nodeHttpClient.sendRequest(request);
    const runtime = await createSignedInRuntime(server, { httpClient: { sendRequest } });

    const restoration = restoreZip(runtime, createEncryptedBudgetZip(), { name: 'Keyless', keyPassword: 'secret' });

    await expect(restoration).rejects.toMatchObject({ code: 'serverUnreachable' });
    expect((await listRemoteBudgets(server.connection)).map(({ name }) => name)).not.toContain('Keyless');
  });
});
