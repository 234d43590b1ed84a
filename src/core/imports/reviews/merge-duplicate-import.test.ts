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
import { editTransaction, getLatestEntryId } from '../../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { dismissImportReview, listImportReviews } from '../import-reviews';
import { mergeDuplicateImport } from './merge-duplicate-import';
import { approvePendingImport } from '../pending-import-commands';
import { countPendingImports } from '../pending-import-queries';

/** The phone approves the record, and then receives the `other` transaction that a second client imported for it. */
async function createPhoneWithDuplicate({ phone = createImportBudget(), record = {}, choices, other } = {}) {
  await importBankRecords(phone, record);
  runOnPendingImport(phone, approvePendingImport, choices);
  const [{ id: approvedId }] = readPayments(phone);
  const fields = { accountId: phone.accountId, amount: -4000, importedId: 'T1', importedPayee: 'Fuel Stop' };
  insertTransaction(phone.budget, { ...fields, isCleared: true, ...other });
  return { ...phone, approvedId };
}

const countReviews = ({ budget }) => countPendingImports(budget.database);
const runOnRecord = ({ budget }, command) =>
  runCommand(budget, (change) => command(change, listImportReviews(budget.database)[0].record.id));

describe('a record that two devices imported', () => {
  it('is flagged without another bank sync', async () => {
    expect(countReviews(await createPhoneWithDuplicate())).toBe(1);
  });

  it.each([
    ['a fee under the same id', { amount: -150 }],
    ['a copy with another amount', { amount: -4200, isCleared: false }],
    ['a copy in the next month', { date: '2027-02-15', isCleared: false }],
  ])('is not confused with %s', async (_name, other) => {
    expect(countReviews(await createPhoneWithDuplicate({ other }))).toBe(0);
  });

  it('is not confused with the same id in another account', async () => {
    const phone = createImportBudget();
    const other = { accountId: insertAccount(phone.budget, { name: 'Savings' }) };

    expect(countReviews(await createPhoneWithDuplicate({ phone, other }))).toBe(0);
  });

  it('is no longer flagged when both transactions are reconciled', async () => {
    const phone = await createPhoneWithDuplicate({ other: { isReconciled: true } });

    editTransaction(phone.budget, phone.approvedId, { isReconciled: true });

    expect(countReviews(phone)).toBe(0);
  });

  it('is not flagged again after the user keeps both', async () => {
    const phone = await createPhoneWithDuplicate();
    runOnRecord(phone, dismissImportReview);

    await importBankRecords(phone, {});

    expect(countReviews(phone)).toBe(0);
  });
});

describe('mergeDuplicateImport', () => {
  it('leaves one transaction with the chosen category', async () => {
    const phone = createImportBudget();
    const categoryId = insertCategory(phone.budget);
    await createPhoneWithDuplicate({ phone, choices: { categoryId }, other: { date: '2027-01-14' } });

    runOnRecord(phone, mergeDuplicateImport);

    expect(readPayments(phone)).toMatchObject([{ amount: -4000, categoryId, importedId: 'T1' }]);
  });

  it('keeps the typed notes beside the bank’s', async () => {
    const phone = await createPhoneWithDuplicate({
      record: { notes: 'FUEL' },
      choices: { notes: 'Road trip' },
      other: { date: '2027-01-14', notes: 'FUEL' },
    });

    runOnRecord(phone, mergeDuplicateImport);

    expect(readPayments(phone)).toMatchObject([{ notes: 'FUEL Road trip' }]);
  });

  it('keeps the settled amount when the phone approved the hold', async () => {
    const phone = await createPhoneWithDuplicate({ record: { booked: false }, other: { amount: -4800 } });

    runOnRecord(phone, mergeDuplicateImport);

    expect(readPayments(phone)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('keeps a transfer', async () => {
    const phone = createImportBudget();
    const payeeId = getTransferPayeeId(phone.budget, insertAccount(phone.budget, { name: 'Cash' }));
    const choices = { payee: { payeeId, newPayeeName: null } };
    await createPhoneWithDuplicate({ phone, choices, other: { date: '2027-01-14' } });

    runOnRecord(phone, mergeDuplicateImport);

    expect(readPayments(phone)).toContainEqual(
      expect.objectContaining({ amount: -4000, payeeId, transferId: expect.any(String) }),
    );
  });

  it('leaves one transaction when two phones merge the same pair', async () => {
    const phone = await createPhoneWithDuplicate();
    const otherPhone = { ...phone, budget: createTestBudget() };
    mergeBudgets(phone.budget, otherPhone.budget);
    await importBankRecords(otherPhone, {});
    runOnRecord(phone, mergeDuplicateImport);
    runOnRecord(otherPhone, mergeDuplicateImport);

    mergeBudgets(phone.budget, otherPhone.budget);

    expect(readPayments(phone)).toHaveLength(1);
  });

  it('is offered again after Undo', async () => {
    const phone = await createPhoneWithDuplicate();
    runOnRecord(phone, mergeDuplicateImport);

    undoHistoryEntry(phone.budget, getLatestEntryId(phone.budget));

    expect(countReviews(phone)).toBe(1);
  });
});
