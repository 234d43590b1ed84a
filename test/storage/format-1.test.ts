import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { getSyncState } from '../../src/core/storage/changes/sync-state';
import { migrateClientSchema } from '../../src/core/storage/budget-file/migrate-client-schema';
import { listHistoryEntries } from '../../src/core/domain/history/list-history-entries';
import { undoHistoryEntry } from '../../src/core/sync/undo/undo-history-entry';
import { getServerConnection } from '../../src/core/runtime/auth/server-profile';
import { loadBudgetKey } from '../../src/core/runtime/auth/stored-budget-keys';
import { readMonth } from '../support/builders';
import { createBankRecord, importBankRecords, readPendingImports } from '../support/import-builders';
import { createTestBudget } from '../support/test-budget';
import { openInClient, setUpTestServer, uploadBudget } from '../support/test-server';
import { describeChange } from '../../src/core/storage/changes/change-description';
import { t } from '../support/test-translator';
import { getHistoryDetails } from '../../src/core/domain/history/get-history-details';
import { listClientSchema, startSampleClient } from './start-sample-client';
import { createServerIdentity } from '../../src/core/server/server-identity';

const server = setUpTestServer();

/**
 * Starts an offline client from format-1.zip: an encrypted budget with 600.00 budgeted, a synced outflow of 87.50, an
 * unsent one of 18.50 and a pending import. Never regenerate the file, because phones hold data in this format.
 */
const startClient = (sql) => startSampleClient('format-1.zip', sql);

describe('a client with storage format 1', () => {
  it('has its budget totals', async () => {
    const { budget } = await startClient();

    expect(readMonth(budget).expenseTotals).toEqual({ budgeted: 60000, spent: -10600, balance: 49400 });
  });

  it('has its unsent change', async () => {
    const { budget } = await startClient();

    expect(countUnsentChanges(budget.database)).toBe(1);
  });

  it('has its pending import', async () => {
    expect(readPendingImports(await startClient())).toHaveLength(1);
  });

  it('can undo its last change', async () => {
    const { budget } = await startClient();

    await undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);

    expect(listAccounts(budget.database)).toMatchObject([{ balance: -8750 }]);
  });

  it('is signed in', async () => {
    const { runtime } = await startClient();

    expect(await getServerConnection(runtime)).toMatchObject({
      serverUrl: 'https://budget.example.com',
      token: 'sample-token',
    });
  });

  it('gives its budget the server id that a new sign-in at its address gets', async () => {
    const { runtime } = await startClient();

    const { origin } = runtime.state.getState().session.localBudget;

    expect(origin).toEqual(createServerIdentity('https://budget.example.com'));
  });

  it("has its budget's key", async () => {
    const { runtime, budget } = await startClient();

    const key = await loadBudgetKey(runtime.services.secureStore, getSyncState(budget.database).keyId);

    expect(key.bytes).toHaveLength(32);
  });

  it('has the same schema as a new download', async () => {
    const { budget } = await startClient();
    const download = await openInClient(server, await uploadBudget(server));

    expect(listClientSchema(budget)).toEqual(listClientSchema(download.budget));
  });
});

describe('a history entry in storage format 1', () => {
  const startWithSentence = (sentence) => startClient(`UPDATE client_history SET description = '${sentence}'`);
  const getLatestEntry = ({ database }) => listHistoryEntries(database, 1)[0];

  it.each(['Closed "Cash"', 'Undid “Closed Cash”', 'Redid “Closed Cash”'])('keeps the title %s', async (sentence) => {
    const { budget } = await startWithSentence(sentence);

    expect(describeChange(t, getLatestEntry(budget).description)).toBe(sentence);
  });

  it('has its details', async () => {
    const { budget } = await startClient();

    expect(getHistoryDetails(budget.database, getLatestEntry(budget).id).summary).toContain(-1850);
  });

  it.each([
    ['Closed Cash', 'Undid “Closed Cash”'],
    ['Undid “Closed Cash”', 'Redid “Closed Cash”'],
  ])('with the title %s is undone as %s', async (sentence, expectedTitle) => {
    const { budget } = await startWithSentence(sentence);

    await undoHistoryEntry(budget, getLatestEntry(budget).id);

    expect(describeChange(t, getLatestEntry(budget).description)).toBe(expectedTitle);
  });
});

describe('an import in storage format 1', () => {
  const accountId = 'b9b6cf47-fd12-4d33-a196-c226a7a63742';
  /** The sample's unsent outflow, and the history entry that created it. */
  const [transactionId, historyId] = ['30540612-f53b-4b84-b74d-425cc829f70e', 6];
  const BANK_FIELDS = { amount: '-18.50', date: '2027-01-06' };
  const OTHER_FIELDS = { amount: '-40.00', date: '2027-01-07' };

  /** Starts the sample with the row that format 1 wrote for the bank record `fields`. */
  async function startWithEntry(fields, { status, choices = {}, amount = fields.amount * 100 }) {
    const { date } = fields;
    const id = `bank:${accountId}:T1`;
    const rawSyncedData = JSON.stringify(createBankRecord(fields));
    const record = {
      id,
      source: 'bank',
      importedId: 'T1',
      accountId,
      date,
      amount,
      merchant: 'Fuel Stop',
      notes: null,
      isSettled: true,
      rawSyncedData,
    };
    const details = JSON.stringify({ record, choices, mergedSources: [] });
    const [transactionSql, historySql] = status === 'saved' ? [`'${transactionId}'`, historyId] : [null, null];
    const client =
      await startClient(`INSERT INTO client_imports VALUES ('${id}', 'bank', '${accountId}', 'T1', '${date}',
      ${amount}, '${details}', '${status}', NULL, ${transactionSql}, 1, ${historySql}, 0)`);
    return { ...client, accountId };
  }

  const readBankImports = (client) => readPendingImports(client).filter(({ record }) => record.source === 'bank');

  it('keeps its choices through the next bank sync', async () => {
    const client = await startWithEntry(OTHER_FIELDS, { status: 'queued', choices: { notes: 'Road trip' } });

    await importBankRecords(client, OTHER_FIELDS);

    expect(readBankImports(client)).toMatchObject([{ amount: -4000, notes: 'Road trip' }]);
  });

  it('keeps an amount that the user entered', async () => {
    const client = await startWithEntry(OTHER_FIELDS, { status: 'queued', amount: null, choices: { amount: -725 } });

    expect(readBankImports(client)).toMatchObject([{ amount: -725, rejection: null }]);
  });

  it.each([
    ['saved', BANK_FIELDS],
    ['discarded', OTHER_FIELDS],
  ])('is not queued by the next bank sync when it was %s', async (status, fields) => {
    const client = await startWithEntry(fields, { status });

    await importBankRecords(client, fields);

    expect(readBankImports(client)).toEqual([]);
  });

  it('returns to Pending Imports when its approval is undone', async () => {
    const client = await startWithEntry(BANK_FIELDS, { status: 'saved' });

    await undoHistoryEntry(client.budget, historyId);

    expect(readBankImports(client)).toMatchObject([{ amount: -1850 }]);
  });
});

describe('migrateClientSchema', () => {
  it('rejects a file from a newer release', () => {
    const { database } = createTestBudget();
    database.runStatement('INSERT INTO client_migrations SELECT max(version) + 1 FROM client_migrations');

    expect(() => migrateClientSchema(database)).toThrow(expect.objectContaining({ code: 'storageTooNew' }));
  });
});
