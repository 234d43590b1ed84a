import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { listAccounts } from '../../src/core/accounts/list-accounts';
import { countUnsentChanges } from '../../src/core/changes/outbox';
import { getSyncState } from '../../src/core/changes/sync-state';
import { migrateClientSchema } from '../../src/core/database/migrate-client-schema';
import { listHistoryEntries } from '../../src/core/history/list-history-entries';
import { undoHistoryEntry } from '../../src/core/history/undo-history-entry';
import { getServerConnection } from '../../src/core/runtime/server-profile';
import { startRuntime } from '../../src/core/runtime/start-runtime';
import { loadBudgetKey } from '../../src/core/runtime/stored-budget-keys';
import { readMonth } from '../support/builders';
import { readPendingImports } from '../support/import-builders';
import { createTestBudget } from '../support/test-budget';
import { createTestRuntime, openOnPhone, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

/**
 * Starts an offline phone from format-1.zip: an encrypted budget with 600.00 budgeted, a synced outflow of 87.50, an
 * unsent one of 18.50 and a pending import. Never regenerate the file, because phones hold data in this format.
 */
async function startSamplePhone() {
  const runtime = createTestRuntime({ httpClient: { sendRequest: () => Promise.reject(new Error('Offline')) } });
  const { keyValueStore, secureStore, fileSystem } = runtime.services;
  const {
    'settings.json': settings,
    'secrets.json': secrets,
    ...files
  } = unzipSync(new Uint8Array(readFileSync(`${__dirname}/format-1.zip`)));
  const fillStore = (store, bytes) =>
    Object.entries(JSON.parse(strFromU8(bytes))).forEach(([key, value]) => store.setItem(key, value));
  fillStore(keyValueStore, settings);
  fillStore(secureStore, secrets);
  await Promise.all(Object.entries(files).map(([path, bytes]) => fileSystem.writeFile(path, bytes)));
  await startRuntime(runtime);
  return { runtime, budget: runtime.state.getState().session.budget };
}

function listClientSchema({ database }) {
  return database.selectRows("SELECT sql FROM sqlite_master WHERE name GLOB 'client_*' ORDER BY name");
}

describe('a phone with storage format 1', () => {
  it('has its budget figures', async () => {
    const { budget } = await startSamplePhone();

    expect(readMonth(budget).expenseTotals).toEqual({ budgeted: 60000, spent: -10600, balance: 49400 });
  });

  it('has its unsent change', async () => {
    const { budget } = await startSamplePhone();

    expect(countUnsentChanges(budget.database)).toBe(1);
  });

  it('has its pending import', async () => {
    expect(readPendingImports(await startSamplePhone())).toHaveLength(1);
  });

  it('can undo its last change', async () => {
    const { budget } = await startSamplePhone();

    undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);

    expect(listAccounts(budget.database)).toMatchObject([{ balance: -8750 }]);
  });

  it('is signed in', async () => {
    const { runtime } = await startSamplePhone();

    expect(await getServerConnection(runtime)).toMatchObject({
      serverUrl: 'https://budget.example.com',
      token: 'sample-token',
    });
  });

  it("has its budget's key", async () => {
    const { runtime, budget } = await startSamplePhone();

    const key = await loadBudgetKey(runtime.services.secureStore, getSyncState(budget.database).keyId);

    expect(key.bytes).toHaveLength(32);
  });

  it('has the same schema as a new download', async () => {
    const { budget } = await startSamplePhone();
    const download = await openOnPhone(server, await uploadBudget(server));

    expect(listClientSchema(budget)).toEqual(listClientSchema(download.budget));
  });
});

describe('migrateClientSchema', () => {
  it('refuses a file from a newer release', () => {
    const { database } = createTestBudget();
    database.runStatement('INSERT INTO client_migrations SELECT max(version) + 1 FROM client_migrations');

    expect(() => migrateClientSchema(database)).toThrow(expect.objectContaining({ code: 'storageTooNew' }));
  });
});
