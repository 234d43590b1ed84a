import { insertTransaction } from '../../../../test/support/builders';
import {
  createBankRecord,
  createImportBudget,
  importBankRecords,
  mapCard,
  readAmounts,
  readPayments,
  readPendingImports,
  readQuestions,
  runOnPendingImport,
} from '../../../../test/support/import-builders';
import { createTestBudget, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import {
  editTransaction,
  getLatestHistoryEntryId,
  removeTransaction,
} from '../../../../test/support/transaction-builders';
import { setPreference } from '../../domain/preferences/preferences';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { approveAllPendingImports, approvePendingImport } from '../pending-import-commands';
import { countPendingImports } from '../pending-import-queries';

function createClient({ isAutomatic = true } = {}) {
  const client = createImportBudget({ isAutomatic });
  runCommand(client.budget, (change) => setPreference(change, 'defaultCurrencyCode', 'USD'));
  mapCard(client, 'message', '4410');
  return client;
}

function createOtherClient({ budget, accountId }) {
  const otherClient = { budget: createTestBudget(), accountId };
  mergeBudgets(budget, otherClient.budget);
  return otherClient;
}

/** Inserts a transaction as the official app's bank sync stores it. */
function insertOfficialImport({ budget }, amount, fields = {}) {
  const record = createBankRecord({ amount: String(amount / 100), ...fields });
  const { transactionId: importedId, date, payeeName: importedPayee, booked: isCleared } = record;
  insertTransaction(budget, {
    amount,
    importedId,
    date,
    importedPayee,
    isCleared,
    rawSyncedData: JSON.stringify(record),
  });
}

const countOpenImports = ({ budget }) => countPendingImports(budget.database);

describe('a bank id that is reused', () => {
  const RENTS = ['2027-01-01', '2027-01-08', '2027-01-15'].map((date) => ({ date, amount: '-800.00' }));
  const BILLS = [
    { date: '2027-01-05', amount: '-50.00' },
    { date: '2027-01-10', amount: '-65.00' },
    { date: '2027-01-15', amount: '-80.00' },
  ];

  it('gives three equal payments three transactions without a review', async () => {
    const client = createClient();

    await importBankRecords(client, ...RENTS);

    expect(readAmounts(client)).toEqual([-80000, -80000, -80000]);
    expect(countOpenImports(client)).toBe(0);
  });

  it('leaves the other payments pending when one is approved', async () => {
    const client = createClient({ isAutomatic: false });
    await importBankRecords(client, ...RENTS);

    runOnPendingImport(client, approvePendingImport);

    expect(readPendingImports(client)).toHaveLength(2);
  });

  it('is recognized by a second client', async () => {
    const client = createClient();
    await importBankRecords(client, ...RENTS);

    const counts = await importBankRecords(createOtherClient(client), ...RENTS);

    expect(counts).toEqual({ addedCount: 0, updatedCount: 0, queuedCount: 0 });
  });

  it('keeps two equal deposits whose id is blank', async () => {
    const client = createClient();
    const deposit = { transactionId: ' ', amount: '100.00' };

    await importBankRecords(client, deposit, deposit);

    expect(readAmounts(client)).toEqual([10000, 10000]);
  });

  it.each([true, false])('imports each of three bills once, with automatic approval %s', async (isAutomatic) => {
    const client = createClient({ isAutomatic });

    await importBankRecords(client, BILLS[0]);
    await approveAllPendingImports(client.budget);
    await importBankRecords(client, BILLS[1]);
    await importBankRecords(client, BILLS[2]);
    await approveAllPendingImports(client.budget);

    expect(readAmounts(client)).toEqual([-8000, -6500, -5000]);
  });

  it('imports each bill once when every sync lists one more', async () => {
    const client = createClient();

    await importBankRecords(client, ...BILLS.slice(0, 1));
    await importBankRecords(client, ...BILLS.slice(0, 2));
    await importBankRecords(client, ...BILLS);

    expect(readAmounts(client)).toEqual([-8000, -6500, -5000]);
  });

  it('adds nothing to a payment and its fee that the official app imported', async () => {
    const client = createClient();
    insertOfficialImport(client, -4000);
    insertOfficialImport(client, -150);

    await importBankRecords(client, { amount: '-40.00' }, { amount: '-1.50' });

    expect(readAmounts(client)).toEqual([-4000, -150]);
    expect(countOpenImports(client)).toBe(0);
  });

  it('asks when an equal payment of the week before is outside the download', async () => {
    const client = createClient();
    await importBankRecords(client, RENTS[1]);

    await importBankRecords(client, RENTS[2]);

    expect(readQuestions(client)).toMatchObject([{ record: { date: '2027-01-15' }, match: { date: '2027-01-08' } }]);
  });

  it('asks about a record that is repeated in every field', async () => {
    const client = createClient();

    await importBankRecords(client, {}, {});

    expect(readAmounts(client)).toMatchObject([-4000]);
    expect(readQuestions(client)).toMatchObject([{ match: { kind: 'repeatedRecord' } }]);
  });
});

describe('a day whose ids the bank renumbers', () => {
  const SALARY = { amount: '2500.00', payeeName: 'Employer' };
  const COFFEE = { amount: '-4.00', payeeName: 'Blue Bottle' };
  const POWER = { amount: '-85.00', payeeName: 'City Power' };
  const numberRecords = (...records) => records.map((record, index) => ({ ...record, transactionId: `${index + 1}` }));

  it.each([true, false])('has three payments, with automatic approval %s', async (isAutomatic) => {
    const client = createClient({ isAutomatic });
    await importBankRecords(client, ...numberRecords(SALARY, COFFEE));

    await importBankRecords(client, ...numberRecords(POWER, SALARY, COFFEE));
    await approveAllPendingImports(client.budget);

    expect(readAmounts(client)).toEqual([-8500, -400, 250000]);
    expect(countOpenImports(client)).toBe(0);
  });

  it('has one new payment on a client that did not see the earlier ids', async () => {
    const client = createClient();
    await importBankRecords(client, ...numberRecords(SALARY, COFFEE));
    const otherClient = createOtherClient(client);

    await importBankRecords(otherClient, ...numberRecords(POWER, SALARY, COFFEE));

    expect(readPendingImports(otherClient)).toMatchObject([{ amount: -8500 }]);
  });

  it('counts only the new payment as queued', async () => {
    const client = createClient({ isAutomatic: false });
    await importBankRecords(client, ...numberRecords(SALARY, COFFEE));

    const { queuedCount } = await importBankRecords(client, ...numberRecords(POWER, SALARY, COFFEE));

    expect(queuedCount).toBe(1);
  });

  it('does not pass a deletion on to the payment that takes over the id', async () => {
    const client = createClient();
    await importBankRecords(client, ...numberRecords(COFFEE));
    removeTransaction(client.budget, readPayments(client)[0].id);

    await importBankRecords(client, ...numberRecords(POWER, COFFEE));

    expect(readAmounts(client)).toEqual([-8500]);
  });

  it('keeps an amount that the user corrected', async () => {
    const client = createClient();
    await importBankRecords(client, ...numberRecords(COFFEE));
    editTransaction(client.budget, readPayments(client)[0].id, { amount: -450 });

    await importBankRecords(client, ...numberRecords(POWER, COFFEE));

    expect(readAmounts(client)).toEqual([-8500, -450]);
  });
});

describe('a deleted pending charge', () => {
  const PENDING_CHARGE = { transactionId: 'P1', booked: false, date: '2027-01-12' };

  async function createClientWithDeletedPendingCharge() {
    const client = createClient();
    await importBankRecords(client, PENDING_CHARGE);
    removeTransaction(client.budget, readPayments(client)[0].id);
    return client;
  }

  it('stays deleted when it settles under a new id', async () => {
    const client = await createClientWithDeletedPendingCharge();

    await importBankRecords(client, { transactionId: 'B7' });

    expect(readAmounts(client)).toEqual([]);
    expect(countOpenImports(client)).toBe(0);
  });

  it('is a possible match when it settles under a new id at another amount', async () => {
    const client = await createClientWithDeletedPendingCharge();

    await importBankRecords(client, { transactionId: 'B7', amount: '-48.00' });

    expect(readQuestions(client)).toMatchObject([{ match: { kind: 'deleted' } }]);
  });

  it('is only a possible match on a client that never received it', async () => {
    const otherClient = createOtherClient(await createClientWithDeletedPendingCharge());

    await importBankRecords(otherClient, { transactionId: 'B7' });

    expect(readQuestions(otherClient)).toMatchObject([{ match: { kind: 'deleted' } }]);
  });

  it('is only a possible match for an equal purchase after its release', async () => {
    const client = await createClientWithDeletedPendingCharge();
    await importBankRecords(client);

    await importBankRecords(client, { transactionId: 'B7' });

    expect(readQuestions(client)).toHaveLength(1);
  });
});

describe('an approval that was undone and repeated', () => {
  it('does not hide a second equal purchase', async () => {
    const client = createClient({ isAutomatic: false });
    await importBankRecords(client, {});
    runOnPendingImport(client, approvePendingImport);
    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));
    runOnPendingImport(client, approvePendingImport);

    await importBankRecords(client, {}, { transactionId: 'T2' });

    expect(readPendingImports(client)).toMatchObject([{ record: { importedId: 'T2' } }]);
  });
});
