import * as fc from 'fast-check';
import { getTransferPayeeId, insertAccount, insertCategory, insertTransaction } from '../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  readPayments,
  readPendingImports,
} from '../../../test/support/import-builders';
import { createSetAction, insertRule } from '../../../test/support/rule-builders';
import { listMessages, runCommand } from '../../../test/support/test-budget';
import {
  editTransaction,
  getLatestHistoryEntryId,
  removeTransaction,
} from '../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { findPayee } from '../domain/payees/payee-queries';
import { getPreference, setPreference } from '../domain/preferences/preferences';
import { listImportReviews } from './import-reviews';

const PENDING_CHARGE = { booked: false, amount: '-40.00', date: '2027-01-12' };
const SETTLEMENT = { amount: '-48.00', date: '2027-01-14' };

const setOption = ({ budget, accountId }, name, value) =>
  runCommand(budget, (change) => setPreference(change, `${name}-${accountId}`, value));

async function createClientWithPendingCharge() {
  const client = createImportBudget({ isAutomatic: true });
  await importBankRecords(client, PENDING_CHARGE);
  return { ...client, pendingChargeId: readPayments(client)[0].id };
}

describe('a new record', () => {
  it('waits for approval', async () => {
    const client = createImportBudget();

    const counts = await importBankRecords(client, {});

    expect(counts).toEqual({ addedCount: 0, updatedCount: 0, queuedCount: 1 });
    expect(readPayments(client)).toEqual([]);
  });

  it('becomes a transaction with automatic approval', async () => {
    const client = createImportBudget({ isAutomatic: true });

    await importBankRecords(client, { notes: 'PUMP #4' });

    expect(readPayments(client)).toMatchObject([
      { amount: -4000, importedId: 'T1', importedPayee: 'Fuel Stop', isCleared: true, notes: 'PUMP ##4' },
    ]);
  });

  it('takes its category from the rules', async () => {
    const client = createImportBudget({ isAutomatic: true });
    const categoryId = insertCategory(client.budget);
    insertRule(client.budget, { actions: [createSetAction('category', categoryId)] });

    await importBankRecords(client, {});

    expect(readPayments(client)).toMatchObject([{ categoryId }]);
  });

  it('is not queued when a rule deletes it', async () => {
    const client = createImportBudget();
    insertRule(client.budget, { actions: [{ op: 'delete-transaction', value: '' }] });

    await importBankRecords(client, {});

    expect(readPendingImports(client)).toEqual([]);
  });

  it('shares one new payee with records in other chunks', async () => {
    const client = createImportBudget({ isAutomatic: true });
    const records = Array.from({ length: 120 }, (_, index) => ({
      transactionId: `T${index}`,
      amount: `-${index + 1}`,
    }));

    const { addedCount } = await importBankRecords(client, ...records);

    expect(addedCount).toBe(120);
    expect(new Set(readPayments(client).map(({ payeeId }) => payeeId)).size).toBe(1);
  });

  it('uses its description when it has no payee name', async () => {
    const client = createImportBudget({ isAutomatic: true });

    await importBankRecords(client, { payeeName: undefined, notes: 'FUEL STOP 22' });

    expect(findPayee(client.budget.database, readPayments(client)[0].payeeId).name).toBe('FUEL STOP 22');
  });

  it.each([{ date: '2027-02-30' }, { amount: 'NaN' }, { amount: '1e30' }])(
    'with %j does not stop the others',
    async (fields) => {
      const client = createImportBudget({ isAutomatic: true });

      await importBankRecords(client, fields, { transactionId: 'T2' });

      expect(readPayments(client)).toMatchObject([{ importedId: 'T2' }]);
    },
  );

  it('is kept when the bank gives another payment the same id', async () => {
    const client = createImportBudget({ isAutomatic: true });

    await importBankRecords(client, { amount: '-40.00' }, { amount: '-1.50' });

    expect(readPayments(client)).toHaveLength(2);
  });
});

describe('the account’s preferences', () => {
  it('leave out pending records', async () => {
    const client = createImportBudget();
    setOption(client, 'sync-import-pending', 'false');

    await importBankRecords(client, PENDING_CHARGE);

    expect(readPendingImports(client)).toEqual([]);
  });

  it('leave out notes', async () => {
    const client = createImportBudget();
    setOption(client, 'sync-import-notes', 'false');

    await importBankRecords(client, { notes: 'Memo' });

    expect(readPendingImports(client)).toMatchObject([{ notes: null }]);
  });

  it('map other fields', async () => {
    const client = createImportBudget();
    const fieldNames = { date: 'transactedDate', payee: 'notes', notes: 'payeeName' };
    setOption(client, 'custom-sync-mappings', JSON.stringify({ payment: fieldNames, deposit: fieldNames }));

    await importBankRecords(client, { notes: 'Memo', transactedDate: '2027-01-10' });

    expect(readPendingImports(client)[0].record).toMatchObject({
      date: '2027-01-10',
      merchant: 'Memo',
      notes: 'Fuel Stop',
    });
  });

  it('give a matched transaction the bank’s date', async () => {
    const client = createImportBudget();
    setOption(client, 'sync-update-dates', 'true');
    insertTransaction(client.budget, { amount: -4000, date: '2027-01-10' });

    await importBankRecords(client, {});

    expect(readPayments(client)).toMatchObject([{ date: '2027-01-15' }]);
  });
});

describe('a pending charge that settles under the same id', () => {
  it('updates its transaction in place', async () => {
    const client = await createClientWithPendingCharge();

    await importBankRecords(client, SETTLEMENT);

    expect(readPayments(client)).toMatchObject([
      { id: client.pendingChargeId, amount: -4800, date: '2027-01-14', isCleared: true },
    ]);
  });

  it('updates its pending import in place', async () => {
    const client = createImportBudget();
    await importBankRecords(client, PENDING_CHARGE);

    await importBankRecords(client, SETTLEMENT);

    expect(readPendingImports(client)).toMatchObject([{ amount: -4800, record: { date: '2027-01-14' } }]);
  });

  it('keeps a date that the user chose', async () => {
    const client = await createClientWithPendingCharge();
    editTransaction(client.budget, client.pendingChargeId, { date: '2027-01-10' });

    await importBankRecords(client, SETTLEMENT);

    expect(readPayments(client)).toMatchObject([{ amount: -4800, date: '2027-01-10' }]);
  });

  it('is not reverted by a download that still lists the pending charge', async () => {
    const client = await createClientWithPendingCharge();
    await importBankRecords(client, SETTLEMENT, PENDING_CHARGE);

    await importBankRecords(client, PENDING_CHARGE);

    expect(readPayments(client)).toMatchObject([{ amount: -4800 }]);
  });

  it('adds the difference to a split as a new line', async () => {
    const client = await createClientWithPendingCharge();
    editTransaction(client.budget, client.pendingChargeId, { children: [{ amount: -2500 }, { amount: -1500 }] });

    await importBankRecords(client, SETTLEMENT);

    expect(readPayments(client)).toMatchObject([
      { amount: -4800, children: [{ amount: -2500 }, { amount: -1500 }, { amount: -800 }] },
    ]);
  });

  it('changes both sides of a transfer', async () => {
    const client = await createClientWithPendingCharge();
    editTransaction(client.budget, client.pendingChargeId, {
      payeeId: getTransferPayeeId(client.budget, insertAccount(client.budget, { name: 'Cash' })),
    });

    await importBankRecords(client, SETTLEMENT);

    expect(readPayments(client).map(({ amount }) => amount)).toEqual([-4800, 4800]);
  });

  it('asks for review instead of changing a reconciled amount', async () => {
    const client = await createClientWithPendingCharge();
    editTransaction(client.budget, client.pendingChargeId, { isCleared: true, isReconciled: true });

    await importBankRecords(client, SETTLEMENT);

    expect(listImportReviews(client.budget.database)).toMatchObject([
      { isLocked: true, record: { amount: -4800 }, transaction: { amount: -4000 } },
    ]);
  });
});

describe('a deleted import', () => {
  it('stays deleted when it settles', async () => {
    const client = await createClientWithPendingCharge();
    removeTransaction(client.budget, client.pendingChargeId);

    await importBankRecords(client, SETTLEMENT);

    expect(readPayments(client)).toEqual([]);
    expect(readPendingImports(client)).toEqual([]);
  });

  it('is imported again when the account asks for that', async () => {
    const client = await createClientWithPendingCharge();
    setOption(client, 'sync-reimport-deleted', 'true');
    removeTransaction(client.budget, client.pendingChargeId);

    await importBankRecords(client, PENDING_CHARGE);

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1' }]);
  });

  it('is protected from the official bank sync', async () => {
    const { budget, accountId } = await createClientWithPendingCharge();

    expect(getPreference(budget.database, `sync-reimport-deleted-${accountId}`)).toBe('false');
  });

  it('waits for approval when its automatic approval was undone', async () => {
    const client = await createClientWithPendingCharge();
    await importBankRecords(client, PENDING_CHARGE, { transactionId: 'T2', amount: '-5' });
    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    await importBankRecords(client, PENDING_CHARGE, { transactionId: 'T2', amount: '-5' });

    expect(readPendingImports(client)).toMatchObject([{ amount: -500 }]);
  });
});

describe('any download', () => {
  const dateArbitrary = fc.integer({ min: 1, max: 15 }).map((day) => `2027-01-${String(day).padStart(2, '0')}`);
  const recordArbitrary = fc.record({
    transactionId: fc.constantFrom(undefined, 'A', 'B', 'C', 'D', 'E', 'F'),
    date: dateArbitrary,
    amount: fc.constantFrom('-3.20', '-40.00', '12.00'),
    booked: fc.boolean(),
    payeeName: fc.constantFrom('Fuel Stop', 'Corner Market'),
  });
  const scenarioArbitrary = fc.record({
    isAutomatic: fc.boolean(),
    entered: fc.array(
      fc.record({ date: dateArbitrary, amount: fc.constantFrom(-320, -4000), isReconciled: fc.boolean() }),
      { maxLength: 4 },
    ),
    earlierRecords: fc.array(recordArbitrary, { maxLength: 5 }),
    orders: fc
      .array(recordArbitrary, { maxLength: 8 })
      .chain((records) => fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length }))),
  });
  const readState = (client) => [
    listMessages(client.budget).length,
    readPendingImports(client),
    listImportReviews(client.budget.database),
  ];

  it('changes nothing when it is imported again in another order', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async ({ isAutomatic, entered, earlierRecords, orders }) => {
      const client = createImportBudget({ isAutomatic });
      entered.forEach((fields) => insertTransaction(client.budget, fields));
      await importBankRecords(client, ...earlierRecords);
      await importBankRecords(client, ...orders[0]);
      const expectedState = readState(client);

      await importBankRecords(client, ...orders[1]);

      expect(readState(client)).toEqual(expectedState);
    });

    await fc.assert(property, { seed: 7, numRuns: 100 });
  });
});
