import * as fc from 'fast-check';
import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
} from '../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  insertLinkedAccount,
  readPayments,
  readPendingImports,
  runOnPendingImport,
} from '../../../test/support/import-builders';
import { createSetAction, insertRule } from '../../../test/support/rule-builders';
import { listMessages, runCommand } from '../../../test/support/test-budget';
import { editTransaction, getLatestEntryId, removeTransaction } from '../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../history/undo-history-entry';
import { findPayee } from '../payees/payee-queries';
import { getPreference, setPreference } from '../preferences/preferences';
import { listImportReviews } from './import-reviews';
import { approveAllPendingImports, approvePendingImport } from './pending-import-commands';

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

describe('matching', () => {
  it('updates an entered transaction and keeps what the user typed', async () => {
    const phone = createImportBudget();
    const fields = { amount: -4000, date: '2027-01-08', notes: 'Road trip', payeeId: insertPayee(phone.budget) };
    insertTransaction(phone.budget, fields);

    const counts = await importBankRecords(phone, { notes: 'FUEL' });

    expect(counts).toEqual({ addedCount: 0, updatedCount: 1, queuedCount: 0 });
    expect(readPayments(phone)).toMatchObject([{ ...fields, importedId: 'T1', isCleared: true }]);
  });

  it('ignores a transaction that is 8 days away', async () => {
    const phone = createImportBudget();
    insertTransaction(phone.budget, { amount: -4000, date: '2027-01-07' });

    await importBankRecords(phone, {});

    expect(readPendingImports(phone)).toHaveLength(1);
  });

  it('prefers the same payee to the nearer date', async () => {
    const phone = createImportBudget();
    insertTransaction(phone.budget, { amount: -4000 });
    insertTransaction(phone.budget, {
      amount: -4000,
      date: '2027-01-11',
      payeeId: insertPayee(phone.budget, { name: 'Fuel Stop' }),
    });

    await importBankRecords(phone, {});

    expect(readPayments(phone).map(({ importedId }) => importedId)).toEqual([null, 'T1']);
  });

  it('leaves a reconciled match unchanged', async () => {
    const phone = createImportBudget({ isAutomatic: true });
    insertTransaction(phone.budget, { amount: -4000, isCleared: true, isReconciled: true });

    await importBankRecords(phone, {});

    expect(readPayments(phone)).toMatchObject([{ importedId: null, payeeId: null }]);
  });

  it('clears a split once the bank has charged each line', async () => {
    const phone = createImportBudget({ isAutomatic: true });
    insertTransaction(phone.budget, { amount: -9000, children: [{ amount: -5000 }, { amount: -4000 }] });

    await importBankRecords(phone, {}, { transactionId: 'T2', amount: '-50.00' });

    expect(readPayments(phone)).toMatchObject([
      { isCleared: true, children: [{ importedId: 'T2' }, { importedId: 'T1' }] },
    ]);
  });

  it.each([
    ['lists both', [{ transactionId: 'A1' }, { transactionId: 'A2' }]],
    ['lists only a later one', [{ transactionId: 'A2', date: '2027-01-16' }]],
  ])('keeps a second identical charge when the bank %s', async (_name, records) => {
    const phone = createImportBudget();
    await importBankRecords(phone, { transactionId: 'A1' });
    runOnPendingImport(phone, approvePendingImport);
    await importBankRecords(phone, ...records);

    runOnPendingImport(phone, approvePendingImport);

    expect(readPayments(phone).map(({ importedId }) => importedId)).toEqual(['A1', 'A2']);
  });

  it('matches a record whose id the bank has changed', async () => {
    const phone = createImportBudget({ isAutomatic: true });
    await importBankRecords(phone, { transactionId: 'OLD' });

    await importBankRecords(phone, { transactionId: 'NEW' });

    expect(readPayments(phone)).toMatchObject([{ importedId: 'NEW' }]);
  });

  it('keeps the imported id when the record has none', async () => {
    const phone = createImportBudget({ isAutomatic: true });
    insertTransaction(phone.budget, { amount: -4000, importedId: 'K9' });

    await importBankRecords(phone, { transactionId: undefined });

    expect(readPayments(phone)).toMatchObject([{ importedId: 'K9' }]);
  });

  it('keeps two equal records without ids apart', async () => {
    const phone = createImportBudget({ isAutomatic: true });

    await importBankRecords(phone, { transactionId: undefined }, { transactionId: undefined });

    expect(readPayments(phone)).toHaveLength(2);
  });
});

describe('a transfer that both accounts report', () => {
  function createDownloads(options) {
    const { budget, accountId } = createImportBudget(options);
    const savingsId = insertLinkedAccount(budget, { name: 'Savings', externalId: 'ACT-2' });
    insertRule(budget, {
      conditions: [{ field: 'account', op: 'is', value: accountId }],
      actions: [createSetAction('payee', getTransferPayeeId(budget, savingsId))],
    });
    return {
      budget,
      Checking: () => importBankRecords({ budget, accountId }, { transactionId: 'C1', amount: '-300.00' }),
      Savings: () => importBankRecords({ budget, accountId: savingsId }, { transactionId: 'S1', amount: '300.00' }),
    };
  }
  const readSides = (phone) =>
    readPayments(phone)
      .map(({ amount, importedId, transferId }) => [amount, importedId, transferId !== null])
      .sort();
  const LINKED_SIDES = [
    [-30000, 'C1', true],
    [30000, 'S1', true],
  ];

  it.each([
    ['Checking', 'Savings'],
    ['Savings', 'Checking'],
  ])('is two linked rows when %s syncs before %s', async (first, second) => {
    const downloads = createDownloads({ isAutomatic: true });

    await downloads[first]();
    await downloads[second]();

    expect(readSides(downloads)).toEqual(LINKED_SIDES);
  });

  it('is two linked rows after Approve All', async () => {
    const downloads = createDownloads();
    await downloads.Checking();
    await downloads.Savings();

    await approveAllPendingImports(downloads.budget);

    expect(readSides(downloads)).toEqual(LINKED_SIDES);
  });

  it('takes the other side out of the queue when one side is approved', async () => {
    const downloads = createDownloads();
    await downloads.Savings();
    await downloads.Checking();

    runOnPendingImport(downloads, approvePendingImport);

    expect(readSides(downloads)).toEqual(LINKED_SIDES);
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
