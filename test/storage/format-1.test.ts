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
import { openOnPhone, setUpTestServer, uploadBudget } from '../support/test-server';
import { listClientSchema, startSamplePhone } from './start-sample-phone';

const server = setUpTestServer();

/**
 * Starts an offline phone from format-1.zip: an encrypted budget with 600.00 budgeted, a synced outflow of 87.50, an
 * unsent one of 18.50 and a pending import. Never regenerate the file, because phones hold data in this format.
 */
const startPhone = (sql) => startSamplePhone('format-1.zip', sql);

describe('a phone with storage format 1', () => {
  it('has its budget figures', async () => {
    const { budget } = await startPhone();

    expect(readMonth(budget).expenseTotals).toEqual({ budgeted: 60000, spent: -10600, balance: 49400 });
  });

  it('has its unsent change', async () => {
    const { budget } = await startPhone();

    expect(countUnsentChanges(budget.database)).toBe(1);
  });

  it('has its pending import', async () => {
    expect(readPendingImports(await startPhone())).toHaveLength(1);
  });

  it('can undo its last change', async () => {
    const { budget } = await startPhone();

    undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);

    expect(listAccounts(budget.database)).toMatchObject([{ balance: -8750 }]);
  });

  it('is signed in', async () => {
    const { runtime } = await startPhone();

    expect(await getServerConnection(runtime)).toMatchObject({
      serverUrl: 'https://budget.example.com',
      token: 'sample-token',
    });
  });

  it("has its budget's key", async () => {
    const { runtime, budget } = await startPhone();

    const key = await loadBudgetKey(runtime.services.secureStore, getSyncState(budget.database).keyId);

    expect(key.bytes).toHaveLength(32);
  });

  it('has the same schema as a new download', async () => {
    const { budget } = await startPhone();
    const download = await openOnPhone(server, await uploadBudget(server));

    expect(listClientSchema(budget)).toEqual(listClientSchema(download.budget));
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
    const phone = await startPhone(`INSERT INTO client_imports VALUES ('${id}', 'bank', '${accountId}', 'T1', '${date}',
      ${amount}, '${details}', '${status}', NULL, ${transactionSql}, 1, ${historySql}, 0)`);
    return { ...phone, accountId };
  }

  const readBankImports = (phone) => readPendingImports(phone).filter(({ record }) => record.source === 'bank');

  it('keeps its choices through the next bank sync', async () => {
    const phone = await startWithEntry(OTHER_FIELDS, { status: 'queued', choices: { notes: 'Road trip' } });

    await importBankRecords(phone, OTHER_FIELDS);

    expect(readBankImports(phone)).toMatchObject([{ amount: -4000, notes: 'Road trip' }]);
  });

  it('keeps an amount that the user entered', async () => {
    const phone = await startWithEntry(OTHER_FIELDS, { status: 'queued', amount: null, choices: { amount: -725 } });

    expect(readBankImports(phone)).toMatchObject([{ amount: -725, problem: null }]);
  });

  it.each([
    ['saved', BANK_FIELDS],
    ['discarded', OTHER_FIELDS],
  ])('is not queued by the next bank sync when it was %s', async (status, fields) => {
    const phone = await startWithEntry(fields, { status });

    await importBankRecords(phone, fields);

    expect(readBankImports(phone)).toEqual([]);
  });

  it('returns to Pending Imports when its approval is undone', async () => {
    const phone = await startWithEntry(BANK_FIELDS, { status: 'saved' });

    undoHistoryEntry(phone.budget, historyId);

    expect(readBankImports(phone)).toMatchObject([{ amount: -1850 }]);
  });
});

describe('migrateClientSchema', () => {
  it('refuses a file from a newer release', () => {
    const { database } = createTestBudget();
    database.runStatement('INSERT INTO client_migrations SELECT max(version) + 1 FROM client_migrations');

    expect(() => migrateClientSchema(database)).toThrow(expect.objectContaining({ code: 'storageTooNew' }));
  });
});
