import { insertCategory } from '../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  readPayments,
  readPendingImports,
  runOnPendingImport,
} from '../../../test/support/import-builders';
import { createTestBudget, mergeBudgets, runCommand } from '../../../test/support/test-budget';
import { editTransaction, getLatestHistoryEntryId } from '../../../test/support/transaction-builders';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { SHOULD_APPROVE_AUTOMATICALLY } from './import-preferences';
import {
  deleteReleasedPendingCharge,
  dismissImportReview,
  listImportReviews,
  mergePendingCharge,
} from './import-reviews';
import { approvePendingImport, editPendingImport } from './pending-import-commands';
import { countPendingImports } from './pending-import-queries';

const PENDING_CHARGE = { transactionId: 'P1', booked: false, amount: '-40.00', date: '2027-01-02' };
const SETTLEMENT = { transactionId: 'B7', amount: '-48.00', date: '2027-01-14', payeeName: 'FUEL STOP 22' };

const listReviews = ({ budget }) => listImportReviews(budget.database);
const runOnReview = (client, command) =>
  runCommand(client.budget, (change) => command(change, listReviews(client)[0].record.id));

async function createClientWithPendingCharge(command = approvePendingImport) {
  const client = createImportBudget();
  const categoryId = insertCategory(client.budget);
  await importBankRecords(client, PENDING_CHARGE);
  runOnPendingImport(client, command, { categoryId });
  return { ...client, categoryId };
}

describe('a pending charge that settles under a new id after more than a week', () => {
  it('gets a merge offer', async () => {
    const client = await createClientWithPendingCharge();

    await importBankRecords(client, SETTLEMENT);

    expect(listReviews(client)).toMatchObject([{ record: { importedId: 'P1' }, settlement: { importedId: 'B7' } }]);
  });

  it('gets no offer for another merchant', async () => {
    const client = await createClientWithPendingCharge();

    await importBankRecords(client, { ...SETTLEMENT, payeeName: 'Corner Market' });

    expect(listReviews(client)).toMatchObject([{ settlement: null }]);
  });

  it.each([
    ['queued', false],
    ['approved', true],
  ])('merges with its %s settlement into one row', async (_name, isAutomatic) => {
    const client = await createClientWithPendingCharge();
    client.budget.settings.setValue(SHOULD_APPROVE_AUTOMATICALLY, isAutomatic);
    await importBankRecords(client, SETTLEMENT);

    runOnReview(client, mergePendingCharge);
    await importBankRecords(client, SETTLEMENT);

    expect(readPayments(client)).toMatchObject([
      { amount: -4800, importedId: 'B7', categoryId: client.categoryId, isCleared: true },
    ]);
    expect(countPendingImports(client.budget.database)).toBe(0);
  });

  it('passes its category on while both are queued', async () => {
    const client = await createClientWithPendingCharge(editPendingImport);
    await importBankRecords(client, SETTLEMENT);

    runOnReview(client, mergePendingCharge);

    expect(readPendingImports(client)).toMatchObject([{ amount: -4800, categoryId: client.categoryId }]);
  });

  it('gets the offer again when the merge is undone', async () => {
    const client = await createClientWithPendingCharge();
    await importBankRecords(client, SETTLEMENT);
    runOnReview(client, mergePendingCharge);

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(listReviews(client)).toMatchObject([{ transaction: { amount: -4000 }, settlement: { amount: -4800 } }]);
  });
});

describe('a pending charge that settles under a new id at the same amount', () => {
  const EQUAL_SETTLEMENT = { ...SETTLEMENT, amount: '-40.00', date: '2027-01-04' };

  it('needs no review', async () => {
    const client = await createClientWithPendingCharge();

    await importBankRecords(client, EQUAL_SETTLEMENT);

    expect(readPayments(client)).toMatchObject([{ importedId: 'B7', isCleared: true }]);
    expect(countPendingImports(client.budget.database)).toBe(0);
  });

  it('replaces its pending import', async () => {
    const client = await createClientWithPendingCharge(editPendingImport);

    await importBankRecords(client, EQUAL_SETTLEMENT);

    expect(readPendingImports(client)).toMatchObject([{ record: { importedId: 'B7' }, categoryId: client.categoryId }]);
    expect(listReviews(client)).toEqual([]);
  });
});

describe('a settled pending import that vanishes', () => {
  it('is flagged instead of waiting for approval', async () => {
    const client = createImportBudget();
    await importBankRecords(client, SETTLEMENT, { payeeName: 'Corner Market' });

    await importBankRecords(client, SETTLEMENT);

    expect(listReviews(client)).toMatchObject([{ record: { merchant: 'Corner Market' } }]);
  });
});

describe('a pending charge that vanishes', () => {
  it('is flagged and not deleted', async () => {
    const client = await createClientWithPendingCharge();

    await importBankRecords(client);

    expect(listReviews(client)).toMatchObject([{ transaction: { amount: -4000 }, settlement: null }]);
  });

  it('is flagged when another device imported it', async () => {
    const { budget, accountId } = await createClientWithPendingCharge();
    const otherClient = { budget: createTestBudget(), accountId };
    mergeBudgets(budget, otherClient.budget);

    await importBankRecords(otherClient);

    expect(listReviews(otherClient)).toMatchObject([{ record: { importedId: 'P1' } }]);
  });

  it('is no longer flagged when it returns', async () => {
    const client = await createClientWithPendingCharge();
    await importBankRecords(client);

    await importBankRecords(client, PENDING_CHARGE);

    expect(listReviews(client)).toEqual([]);
  });

  it('is no longer flagged when the user clears it', async () => {
    const client = await createClientWithPendingCharge();
    await importBankRecords(client);

    editTransaction(client.budget, readPayments(client)[0].id, { isCleared: true });

    expect(listReviews(client)).toEqual([]);
  });

  it('does not hide an equal purchase once it is deleted as released on another device', async () => {
    const client = await createClientWithPendingCharge();
    runCommand(client.budget, (change) => deleteReleasedPendingCharge(change, readPayments(client)[0].id));

    await importBankRecords(client, { ...SETTLEMENT, amount: '-40.00', date: '2027-01-04' });

    expect(countPendingImports(client.budget.database)).toBe(1);
  });

  it('is not flagged again after the user keeps it', async () => {
    const client = await createClientWithPendingCharge();
    await importBankRecords(client);
    runOnReview(client, dismissImportReview);

    await importBankRecords(client);

    expect(listReviews(client)).toEqual([]);
  });
});
