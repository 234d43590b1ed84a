import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertTransaction,
} from '../../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  readPayments,
  runOnPendingImport,
} from '../../../../test/support/import-builders';
import { createTestBudget, mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { editTransaction, getLatestHistoryEntryId } from '../../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { dismissImportReview, listImportReviews } from '../import-reviews';
import { mergeDuplicateImport } from './merge-duplicate-import';
import { approvePendingImport } from '../pending-import-commands';
import { countPendingImports } from '../pending-import-queries';

/** Approves a record, and then receives the `other` transaction that a second client imported for it. */
async function createClientWithDuplicate({ client = createImportBudget(), record = {}, choices, other } = {}) {
  await importBankRecords(client, record);
  runOnPendingImport(client, approvePendingImport, choices);
  const [{ id: approvedId }] = readPayments(client);
  const fields = { accountId: client.accountId, amount: -4000, importedId: 'T1', importedPayee: 'Fuel Stop' };
  insertTransaction(client.budget, { ...fields, isCleared: true, ...other });
  return { ...client, approvedId };
}

const countReviews = ({ budget }) => countPendingImports(budget.database);
const runOnRecord = ({ budget }, command) =>
  runCommand(budget, (change) => command(change, listImportReviews(budget.database)[0].record.id));

describe('a record that two devices imported', () => {
  it('is flagged without another bank sync', async () => {
    expect(countReviews(await createClientWithDuplicate())).toBe(1);
  });

  it.each([
    ['a fee under the same id', { amount: -150 }],
    ['a copy with another amount', { amount: -4200, isCleared: false }],
    ['a copy in the next month', { date: '2027-02-15', isCleared: false }],
  ])('is not confused with %s', async (_name, other) => {
    expect(countReviews(await createClientWithDuplicate({ other }))).toBe(0);
  });

  it('is not confused with the same id in another account', async () => {
    const client = createImportBudget();
    const other = { accountId: insertAccount(client.budget, { name: 'Savings' }) };

    expect(countReviews(await createClientWithDuplicate({ client, other }))).toBe(0);
  });

  it('is no longer flagged when both transactions are reconciled', async () => {
    const client = await createClientWithDuplicate({ other: { isReconciled: true } });

    editTransaction(client.budget, client.approvedId, { isReconciled: true });

    expect(countReviews(client)).toBe(0);
  });

  it('is not flagged again after the user keeps both', async () => {
    const client = await createClientWithDuplicate();
    runOnRecord(client, dismissImportReview);

    await importBankRecords(client, {});

    expect(countReviews(client)).toBe(0);
  });
});

describe('mergeDuplicateImport', () => {
  it('leaves one transaction with the chosen category', async () => {
    const client = createImportBudget();
    const categoryId = insertCategory(client.budget);
    await createClientWithDuplicate({ client, choices: { categoryId }, other: { date: '2027-01-14' } });

    runOnRecord(client, mergeDuplicateImport);

    expect(readPayments(client)).toMatchObject([{ amount: -4000, categoryId, importedId: 'T1' }]);
  });

  it('keeps the typed notes beside the bank’s', async () => {
    const client = await createClientWithDuplicate({
      record: { notes: 'FUEL' },
      choices: { notes: 'Road trip' },
      other: { date: '2027-01-14', notes: 'FUEL' },
    });

    runOnRecord(client, mergeDuplicateImport);

    expect(readPayments(client)).toMatchObject([{ notes: 'FUEL Road trip' }]);
  });

  it('keeps the settled amount when the client approved the pending charge', async () => {
    const client = await createClientWithDuplicate({ record: { booked: false }, other: { amount: -4800 } });

    runOnRecord(client, mergeDuplicateImport);

    expect(readPayments(client)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('keeps a transfer', async () => {
    const client = createImportBudget();
    const payeeId = getTransferPayeeId(client.budget, insertAccount(client.budget, { name: 'Cash' }));
    const choices = { payee: { payeeId, newPayeeName: null } };
    await createClientWithDuplicate({ client, choices, other: { date: '2027-01-14' } });

    runOnRecord(client, mergeDuplicateImport);

    expect(readPayments(client)).toContainEqual(
      expect.objectContaining({ amount: -4000, payeeId, transferId: expect.any(String) }),
    );
  });

  it('leaves one transaction when two clients merge the same pair', async () => {
    const client = await createClientWithDuplicate();
    const otherClient = { ...client, budget: createTestBudget() };
    mergeBudgets(client.budget, otherClient.budget);
    await importBankRecords(otherClient, {});
    runOnRecord(client, mergeDuplicateImport);
    runOnRecord(otherClient, mergeDuplicateImport);

    mergeBudgets(client.budget, otherClient.budget);

    expect(readPayments(client)).toHaveLength(1);
  });

  it('is offered again after Undo', async () => {
    const client = await createClientWithDuplicate();
    runOnRecord(client, mergeDuplicateImport);

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(countReviews(client)).toBe(1);
  });
});
