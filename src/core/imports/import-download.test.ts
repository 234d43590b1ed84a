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
import { editTransaction, getLatestEntryId, removeTransaction } from '../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { findPayee } from '../domain/payees/payee-queries';
import { getPreference, setPreference } from '../domain/preferences/preferences';
import { listImportReviews } from './import-reviews';

const HOLD = { booked: false, amount: '-40.00', date: '2027-01-12' };
const SETTLEMENT = { amount: '-48.00', date: '2027-01-14' };

const setOption = ({ budget, accountId }, name, value) =>
  runCommand(budget, (change) => setPreference(change, `${name}-${accountId}`, value));

async function createPhoneWithHold() {
  const phone = createImportBudget({ isAutomatic: true });
  await importBankRecords(phone, HOLD);
  return { ...phone, holdId: readPayments(phone)[0].id };
}

describe('a new record', () => {
  it('waits for approval', async () => {
    const phone = createImportBudget();

    const counts = await importBankRecords(phone, {});

    expect(counts).toEqual({ addedCount: 0, updatedCount: 0, queuedCount: 1 });
    expect(readPayments(phone)).toEqual([]);
  });

  it('becomes a transaction with automatic approval', async () => {
    const phone = createImportBudget({ isAutomatic: true });

    await importBankRecords(phone, { notes: 'PUMP #4' });

    expect(readPayments(phone)).toMatchObject([
      { amount: -4000, importedId: 'T1', importedPayee: 'Fuel Stop', isCleared: true, notes: 'PUMP ##4' },
    ]);
  });

  it('takes its category from the rules', async () => {
    const phone = createImportBudget({ isAutomatic: true });
    const categoryId = insertCategory(phone.budget);
    insertRule(phone.budget, { actions: [createSetAction('category', categoryId)] });

    await importBankRecords(phone, {});

    expect(readPayments(phone)).toMatchObject([{ categoryId }]);
  });

  it('is not queued when a rule deletes it', async () => {
    const phone = createImportBudget();
    insertRule(phone.budget, { actions: [{ op: 'delete-transaction', value: '' }] });

    await importBankRecords(phone, {});

    expect(readPendingImports(phone)).toEqual([]);
  });

  it('shares one new payee with records in other chunks', async () => {
    const phone = createImportBudget({ isAutomatic: true });
    const records = Array.from({ length: 120 }, (_, index) => ({
      transactionId: `T${index}`,
      amount: `-${index + 1}`,
    }));

    const { addedCount } = await importBankRecords(phone, ...records);

    expect(addedCount).toBe(120);
    expect(new Set(readPayments(phone).map(({ payeeId }) => payeeId)).size).toBe(1);
  });

  it('uses its description when it has no payee name', async () => {
    const phone = createImportBudget({ isAutomatic: true });

    await importBankRecords(phone, { payeeName: undefined, notes: 'FUEL STOP 22' });

    expect(findPayee(phone.budget.database, readPayments(phone)[0].payeeId).name).toBe('FUEL STOP 22');
  });

  it.each([{ date: '2027-02-30' }, { amount: 'NaN' }, { amount: '1e30' }])(
    'with %j does not stop the others',
    async (fields) => {
      const phone = createImportBudget({ isAutomatic: true });

      await importBankRecords(phone, fields, { transactionId: 'T2' });

      expect(readPayments(phone)).toMatchObject([{ importedId: 'T2' }]);
    },
  );

  it('is kept when the bank gives another payment the same id', async () => {
    const phone = createImportBudget({ isAutomatic: true });

    await importBankRecords(phone, { amount: '-40.00' }, { amount: '-1.50' });

    expect(readPayments(phone)).toHaveLength(2);
  });
});

describe('the account’s preferences', () => {
  it('leave out pending records', async () => {
    const phone = createImportBudget();
    setOption(phone, 'sync-import-pending', 'false');

    await importBankRecords(phone, HOLD);

    expect(readPendingImports(phone)).toEqual([]);
  });

  it('leave out notes', async () => {
    const phone = createImportBudget();
    setOption(phone, 'sync-import-notes', 'false');

    await importBankRecords(phone, { notes: 'Memo' });

    expect(readPendingImports(phone)).toMatchObject([{ notes: null }]);
  });

  it('map other fields', async () => {
    const phone = createImportBudget();
    const fieldNames = { date: 'transactedDate', payee: 'notes', notes: 'payeeName' };
    setOption(phone, 'custom-sync-mappings', JSON.stringify({ payment: fieldNames, deposit: fieldNames }));

    await importBankRecords(phone, { notes: 'Memo', transactedDate: '2027-01-10' });

    expect(readPendingImports(phone)[0].record).toMatchObject({
      date: '2027-01-10',
      merchant: 'Memo',
      notes: 'Fuel Stop',
    });
  });

  it('give a matched transaction the bank’s date', async () => {
    const phone = createImportBudget();
    setOption(phone, 'sync-update-dates', 'true');
    insertTransaction(phone.budget, { amount: -4000, date: '2027-01-10' });

    await importBankRecords(phone, {});

    expect(readPayments(phone)).toMatchObject([{ date: '2027-01-15' }]);
  });
});

describe('a hold that settles under the same id', () => {
  it('updates its transaction in place', async () => {
    const phone = await createPhoneWithHold();

    await importBankRecords(phone, SETTLEMENT);

    expect(readPayments(phone)).toMatchObject([
      { id: phone.holdId, amount: -4800, date: '2027-01-14', isCleared: true },
    ]);
  });

  it('updates its pending import in place', async () => {
    const phone = createImportBudget();
    await importBankRecords(phone, HOLD);

    await importBankRecords(phone, SETTLEMENT);

    expect(readPendingImports(phone)).toMatchObject([{ amount: -4800, record: { date: '2027-01-14' } }]);
  });

  it('keeps a date that the user chose', async () => {
    const phone = await createPhoneWithHold();
    editTransaction(phone.budget, phone.holdId, { date: '2027-01-10' });

    await importBankRecords(phone, SETTLEMENT);

    expect(readPayments(phone)).toMatchObject([{ amount: -4800, date: '2027-01-10' }]);
  });

  it('is not reverted by a download that still lists the hold', async () => {
    const phone = await createPhoneWithHold();
    await importBankRecords(phone, SETTLEMENT, HOLD);

    await importBankRecords(phone, HOLD);

    expect(readPayments(phone)).toMatchObject([{ amount: -4800 }]);
  });

  it('adds the difference to a split as a new line', async () => {
    const phone = await createPhoneWithHold();
    editTransaction(phone.budget, phone.holdId, { children: [{ amount: -2500 }, { amount: -1500 }] });

    await importBankRecords(phone, SETTLEMENT);

    expect(readPayments(phone)).toMatchObject([
      { amount: -4800, children: [{ amount: -2500 }, { amount: -1500 }, { amount: -800 }] },
    ]);
  });

  it('changes both sides of a transfer', async () => {
    const phone = await createPhoneWithHold();
    editTransaction(phone.budget, phone.holdId, {
      payeeId: getTransferPayeeId(phone.budget, insertAccount(phone.budget, { name: 'Cash' })),
    });

    await importBankRecords(phone, SETTLEMENT);

    expect(readPayments(phone).map(({ amount }) => amount)).toEqual([-4800, 4800]);
  });

  it('asks for review instead of changing a reconciled amount', async () => {
    const phone = await createPhoneWithHold();
    editTransaction(phone.budget, phone.holdId, { isCleared: true, isReconciled: true });

    await importBankRecords(phone, SETTLEMENT);

    expect(listImportReviews(phone.budget.database)).toMatchObject([
      { isLocked: true, record: { amount: -4800 }, transaction: { amount: -4000 } },
    ]);
  });
});

describe('a deleted import', () => {
  it('stays deleted when it settles', async () => {
    const phone = await createPhoneWithHold();
    removeTransaction(phone.budget, phone.holdId);

    await importBankRecords(phone, SETTLEMENT);

    expect([...readPayments(phone), ...readPendingImports(phone)]).toEqual([]);
  });

  it('is imported again when the account asks for that', async () => {
    const phone = await createPhoneWithHold();
    setOption(phone, 'sync-reimport-deleted', 'true');
    removeTransaction(phone.budget, phone.holdId);

    await importBankRecords(phone, HOLD);

    expect(readPayments(phone)).toMatchObject([{ importedId: 'T1' }]);
  });

  it('is protected from the official bank sync', async () => {
    const { budget, accountId } = await createPhoneWithHold();

    expect(getPreference(budget.database, `sync-reimport-deleted-${accountId}`)).toBe('false');
  });

  it('waits for approval when its automatic approval was undone', async () => {
    const phone = await createPhoneWithHold();
    await importBankRecords(phone, HOLD, { transactionId: 'T2', amount: '-5' });
    undoHistoryEntry(phone.budget, getLatestEntryId(phone.budget));

    await importBankRecords(phone, HOLD, { transactionId: 'T2', amount: '-5' });

    expect(readPendingImports(phone)).toMatchObject([{ amount: -500 }]);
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
  const readState = (phone) => [
    listMessages(phone.budget).length,
    readPendingImports(phone),
    listImportReviews(phone.budget.database),
  ];

  it('changes nothing when it is imported again in another order', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async ({ isAutomatic, entered, earlierRecords, orders }) => {
      const phone = createImportBudget({ isAutomatic });
      entered.forEach((fields) => insertTransaction(phone.budget, fields));
      await importBankRecords(phone, ...earlierRecords);
      await importBankRecords(phone, ...orders[0]);
      const expectedState = readState(phone);

      await importBankRecords(phone, ...orders[1]);

      expect(readState(phone)).toEqual(expectedState);
    });

    await fc.assert(property, { seed: 7, numRuns: 100 });
  });
});
