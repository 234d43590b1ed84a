import { insertCategory } from '../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  readPayments,
  readPendingImports,
  runOnPendingImport,
} from '../../../test/support/import-builders';
import { createTestBudget, mergeBudgets, runCommand } from '../../../test/support/test-budget';
import { editTransaction, getLatestEntryId } from '../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { SHOULD_APPROVE_AUTOMATICALLY } from './import-preferences';
import { deleteReleasedHold, dismissImportReview, listImportReviews, mergeHold } from './import-reviews';
import { approvePendingImport, editPendingImport } from './pending-import-commands';
import { countPendingImports } from './pending-import-queries';

const HOLD = { transactionId: 'P1', booked: false, amount: '-40.00', date: '2027-01-02' };
const SETTLEMENT = { transactionId: 'B7', amount: '-48.00', date: '2027-01-14', payeeName: 'FUEL STOP 22' };

const listReviews = ({ budget }) => listImportReviews(budget.database);
const runOnReview = (phone, command) =>
  runCommand(phone.budget, (change) => command(change, listReviews(phone)[0].record.id));

async function createPhoneWithHold(command = approvePendingImport) {
  const phone = createImportBudget();
  const categoryId = insertCategory(phone.budget);
  await importBankRecords(phone, HOLD);
  runOnPendingImport(phone, command, { categoryId });
  return { ...phone, categoryId };
}

describe('a hold that settles under a new id after more than a week', () => {
  it('gets a merge offer', async () => {
    const phone = await createPhoneWithHold();

    await importBankRecords(phone, SETTLEMENT);

    expect(listReviews(phone)).toMatchObject([{ record: { importedId: 'P1' }, settlement: { importedId: 'B7' } }]);
  });

  it('gets no offer for another merchant', async () => {
    const phone = await createPhoneWithHold();

    await importBankRecords(phone, { ...SETTLEMENT, payeeName: 'Corner Market' });

    expect(listReviews(phone)).toMatchObject([{ settlement: null }]);
  });

  it.each([
    ['queued', false],
    ['approved', true],
  ])('merges with its %s settlement into one row', async (_name, isAutomatic) => {
    const phone = await createPhoneWithHold();
    phone.budget.settings.setValue(SHOULD_APPROVE_AUTOMATICALLY, isAutomatic);
    await importBankRecords(phone, SETTLEMENT);

    runOnReview(phone, mergeHold);
    await importBankRecords(phone, SETTLEMENT);

    expect(readPayments(phone)).toMatchObject([
      { amount: -4800, importedId: 'B7', categoryId: phone.categoryId, isCleared: true },
    ]);
    expect(countPendingImports(phone.budget.database)).toBe(0);
  });

  it('passes its category on while both are queued', async () => {
    const phone = await createPhoneWithHold(editPendingImport);
    await importBankRecords(phone, SETTLEMENT);

    runOnReview(phone, mergeHold);

    expect(readPendingImports(phone)).toMatchObject([{ amount: -4800, categoryId: phone.categoryId }]);
  });

  it('gets the offer again when the merge is undone', async () => {
    const phone = await createPhoneWithHold();
    await importBankRecords(phone, SETTLEMENT);
    runOnReview(phone, mergeHold);

    undoHistoryEntry(phone.budget, getLatestEntryId(phone.budget));

    expect(listReviews(phone)).toMatchObject([{ transaction: { amount: -4000 }, settlement: { amount: -4800 } }]);
  });
});

describe('a hold that settles under a new id at the same amount', () => {
  const EQUAL_SETTLEMENT = { ...SETTLEMENT, amount: '-40.00', date: '2027-01-04' };

  it('needs no review', async () => {
    const phone = await createPhoneWithHold();

    await importBankRecords(phone, EQUAL_SETTLEMENT);

    expect(readPayments(phone)).toMatchObject([{ importedId: 'B7', isCleared: true }]);
    expect(countPendingImports(phone.budget.database)).toBe(0);
  });

  it('replaces its pending import', async () => {
    const phone = await createPhoneWithHold(editPendingImport);

    await importBankRecords(phone, EQUAL_SETTLEMENT);

    expect(readPendingImports(phone)).toMatchObject([{ record: { importedId: 'B7' }, categoryId: phone.categoryId }]);
    expect(listReviews(phone)).toEqual([]);
  });
});

describe('a settled pending import that vanishes', () => {
  it('is flagged instead of waiting for approval', async () => {
    const phone = createImportBudget();
    await importBankRecords(phone, SETTLEMENT, { payeeName: 'Corner Market' });

    await importBankRecords(phone, SETTLEMENT);

    expect(listReviews(phone)).toMatchObject([{ record: { merchant: 'Corner Market' } }]);
  });
});

describe('a hold that vanishes', () => {
  it('is flagged and not deleted', async () => {
    const phone = await createPhoneWithHold();

    await importBankRecords(phone);

    expect(listReviews(phone)).toMatchObject([{ transaction: { amount: -4000 }, settlement: null }]);
  });

  it('is flagged when another device imported it', async () => {
    const { budget, accountId } = await createPhoneWithHold();
    const otherPhone = { budget: createTestBudget(), accountId };
    mergeBudgets(budget, otherPhone.budget);

    await importBankRecords(otherPhone);

    expect(listReviews(otherPhone)).toMatchObject([{ record: { importedId: 'P1' } }]);
  });

  it('is no longer flagged when it returns', async () => {
    const phone = await createPhoneWithHold();
    await importBankRecords(phone);

    await importBankRecords(phone, HOLD);

    expect(listReviews(phone)).toEqual([]);
  });

  it('is no longer flagged when the user clears it', async () => {
    const phone = await createPhoneWithHold();
    await importBankRecords(phone);

    editTransaction(phone.budget, readPayments(phone)[0].id, { isCleared: true });

    expect(listReviews(phone)).toEqual([]);
  });

  it('does not hide an equal purchase once it is deleted as released on another device', async () => {
    const phone = await createPhoneWithHold();
    runCommand(phone.budget, (change) => deleteReleasedHold(change, readPayments(phone)[0].id));

    await importBankRecords(phone, { ...SETTLEMENT, amount: '-40.00', date: '2027-01-04' });

    expect(countPendingImports(phone.budget.database)).toBe(1);
  });

  it('is not flagged again after the user keeps it', async () => {
    const phone = await createPhoneWithHold();
    await importBankRecords(phone);
    runOnReview(phone, dismissImportReview);

    await importBankRecords(phone);

    expect(listReviews(phone)).toEqual([]);
  });
});
