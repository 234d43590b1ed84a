import { getTransferPayeeId, insertPayee, insertTransaction } from '../../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  insertLinkedAccount,
  readPayments,
  readPendingImports,
  runOnPendingImport,
} from '../../../../test/support/import-builders';
import { createSetAction, insertRule } from '../../../../test/support/rule-builders';
import { approveAllPendingImports, approvePendingImport } from '../pending-import-commands';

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
    const payeeId = insertPayee(phone.budget, { name: 'Fuel Stop' });
    insertTransaction(phone.budget, { amount: -9000, payeeId, children: [{ amount: -5000 }, { amount: -4000 }] });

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
