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
    const client = createImportBudget();
    const fields = { amount: -4000, date: '2027-01-08', notes: 'Road trip', payeeId: insertPayee(client.budget) };
    insertTransaction(client.budget, fields);

    const counts = await importBankRecords(client, { notes: 'FUEL' });

    expect(counts).toEqual({ addedCount: 0, updatedCount: 1, queuedCount: 0 });
    expect(readPayments(client)).toMatchObject([{ ...fields, importedId: 'T1', isCleared: true }]);
  });

  it('ignores a transaction that is 8 days away', async () => {
    const client = createImportBudget();
    insertTransaction(client.budget, { amount: -4000, date: '2027-01-07' });

    await importBankRecords(client, {});

    expect(readPendingImports(client)).toHaveLength(1);
  });

  it('prefers the same payee to the nearer date', async () => {
    const client = createImportBudget();
    insertTransaction(client.budget, { amount: -4000 });
    insertTransaction(client.budget, {
      amount: -4000,
      date: '2027-01-11',
      payeeId: insertPayee(client.budget, { name: 'Fuel Stop' }),
    });

    await importBankRecords(client, {});

    expect(readPayments(client).map(({ importedId }) => importedId)).toEqual([null, 'T1']);
  });

  it('leaves a reconciled match unchanged', async () => {
    const client = createImportBudget({ isAutomatic: true });
    insertTransaction(client.budget, { amount: -4000, isCleared: true, isReconciled: true });

    await importBankRecords(client, {});

    expect(readPayments(client)).toMatchObject([{ importedId: null, payeeId: null }]);
  });

  it('clears a split once the bank has charged each line', async () => {
    const client = createImportBudget({ isAutomatic: true });
    const payeeId = insertPayee(client.budget, { name: 'Fuel Stop' });
    insertTransaction(client.budget, { amount: -9000, payeeId, children: [{ amount: -5000 }, { amount: -4000 }] });

    await importBankRecords(client, {}, { transactionId: 'T2', amount: '-50.00' });

    expect(readPayments(client)).toMatchObject([
      { isCleared: true, children: [{ importedId: 'T2' }, { importedId: 'T1' }] },
    ]);
  });

  it.each([
    ['lists both', [{ transactionId: 'A1' }, { transactionId: 'A2' }]],
    ['lists only a later one', [{ transactionId: 'A2', date: '2027-01-16' }]],
  ])('keeps a second identical charge when the bank %s', async (_name, records) => {
    const client = createImportBudget();
    await importBankRecords(client, { transactionId: 'A1' });
    runOnPendingImport(client, approvePendingImport);
    await importBankRecords(client, ...records);

    runOnPendingImport(client, approvePendingImport);

    expect(readPayments(client).map(({ importedId }) => importedId)).toEqual(['A1', 'A2']);
  });

  it('matches a record whose id the bank has changed', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, { transactionId: 'OLD' });

    await importBankRecords(client, { transactionId: 'NEW' });

    expect(readPayments(client)).toMatchObject([{ importedId: 'NEW' }]);
  });

  it('keeps the imported id when the record has none', async () => {
    const client = createImportBudget({ isAutomatic: true });
    insertTransaction(client.budget, { amount: -4000, importedId: 'K9' });

    await importBankRecords(client, { transactionId: undefined });

    expect(readPayments(client)).toMatchObject([{ importedId: 'K9' }]);
  });

  it('keeps two equal records without ids apart', async () => {
    const client = createImportBudget({ isAutomatic: true });

    await importBankRecords(client, { transactionId: undefined }, { transactionId: undefined });

    expect(readPayments(client)).toHaveLength(2);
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
  const readSides = (client) =>
    readPayments(client)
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
