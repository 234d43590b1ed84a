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
  readAmounts,
  readPayments,
  readPendingImports,
  runOnPendingImport,
} from '../../../test/support/import-builders';
import { createSetAction, insertRule } from '../../../test/support/rule-builders';
import { createTestBudget, mergeBudgets, TEST_TODAY } from '../../../test/support/test-budget';
import {
  editTransaction,
  getLatestHistoryEntryId,
  insertPayeeRule,
  removeTransaction,
} from '../../../test/support/transaction-builders';
import { listHistoryEntries } from '../domain/history/list-history-entries';
import { listOrdinaryPayees } from '../domain/payees/payee-queries';
import { replayChanges } from '../sync/recovery/replay-changes';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { copyImportEntries } from './copy-import-entries';
import { listImportReviews } from './import-reviews';
import {
  approveAllPendingImports,
  approvePendingImport,
  discardPendingImport,
  editPendingImport,
} from './pending-import-commands';
import { logTransaction } from './sources/tap/log-transaction';

async function createClientWithImport(fields = {}) {
  const client = createImportBudget();
  await importBankRecords(client, fields);
  return client;
}

function createOtherClient({ budget, accountId }) {
  const otherClient = { budget: createTestBudget(), accountId };
  mergeBudgets(budget, otherClient.budget);
  return otherClient;
}

describe('approving', () => {
  it('keeps the chosen payee and category across a later sync', async () => {
    const client = await createClientWithImport({ booked: false });
    const [payeeId, categoryId] = [insertPayee(client.budget), insertCategory(client.budget)];
    runOnPendingImport(client, editPendingImport, { payee: { payeeId, newPayeeName: null }, categoryId });
    await importBankRecords(client, { amount: '-48.00' });

    runOnPendingImport(client, approvePendingImport);

    expect(readPayments(client)).toMatchObject([{ amount: -4800, payeeId, categoryId }]);
  });

  it('prefers the chosen category to a rule’s', async () => {
    const client = await createClientWithImport();
    insertRule(client.budget, { actions: [createSetAction('category', insertCategory(client.budget))] });
    const categoryId = insertCategory(client.budget, { name: 'Fuel' });

    runOnPendingImport(client, approvePendingImport, { categoryId });

    expect(readPayments(client)).toMatchObject([{ categoryId }]);
  });

  it('runs the rules of the chosen payee', async () => {
    const client = await createClientWithImport();
    const [payeeId, categoryId] = [insertPayee(client.budget), insertCategory(client.budget)];
    insertPayeeRule(client.budget, payeeId, createSetAction('category', categoryId));

    runOnPendingImport(client, approvePendingImport, { payee: { payeeId, newPayeeName: null } });

    expect(readPayments(client)).toMatchObject([{ categoryId }]);
  });

  it('keeps cleared notes empty when the pending charge settles', async () => {
    const client = await createClientWithImport({ booked: false, notes: 'FUEL' });
    runOnPendingImport(client, approvePendingImport, { notes: '' });

    await importBankRecords(client, { notes: 'FUEL' });

    expect(readPayments(client)).toMatchObject([{ notes: null }]);
  });

  it('saves a transfer', async () => {
    const client = await createClientWithImport();
    const cashId = insertAccount(client.budget, { name: 'Cash' });

    runOnPendingImport(client, approvePendingImport, {
      payee: { payeeId: getTransferPayeeId(client.budget, cashId), newPayeeName: null },
    });

    expect(readPayments(client)).toMatchObject([{ amount: -4000 }, { accountId: cashId, amount: 4000 }]);
  });

  it('matches a transaction that was entered meanwhile', async () => {
    const client = await createClientWithImport();
    const id = insertTransaction(client.budget, { amount: -4000 });

    runOnPendingImport(client, approvePendingImport);

    expect(readPayments(client)).toMatchObject([{ id, importedId: 'T1' }]);
  });

  it('works again after an undo', async () => {
    const client = await createClientWithImport();
    runOnPendingImport(client, approvePendingImport);
    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    runOnPendingImport(client, approvePendingImport);

    expect(readPayments(client)).toMatchObject([{ importedId: 'T1', payeeId: expect.any(String) }]);
  });

  it('leaves an import whose entered amount is 0', () => {
    const client = createImportBudget();
    logTransaction(client.budget, { invocationId: '1', amountText: '', accountId: client.accountId });

    runOnPendingImport(client, approvePendingImport, { magnitude: 0 });

    expect(readPendingImports(client)).toMatchObject([{ rejection: 'amountMissing' }]);
  });

  it('all leaves an import without an account', async () => {
    const client = await createClientWithImport();
    logTransaction(client.budget, { invocationId: '1', amountText: '5.00' });

    await approveAllPendingImports(client.budget);

    expect(readPendingImports(client)).toMatchObject([{ rejection: 'accountMissing' }]);
  });
});

describe('approveAllPendingImports', () => {
  async function approveSixtyImports() {
    const client = createImportBudget();
    await importBankRecords(client, ...Array.from({ length: 60 }, (_, index) => ({ transactionId: `T${index}` })));
    return { ...client, ...(await approveAllPendingImports(client.budget)) };
  }

  it('writes one History entry for several chunks', async () => {
    const { budget } = await approveSixtyImports();

    const descriptions = listHistoryEntries(budget.database, 10).map(({ description }) => description);

    expect(descriptions.filter(({ type }) => type === 'approveAllImports')).toHaveLength(1);
  });

  it('returns every import to the list with one undo', async () => {
    const client = await approveSixtyImports();

    await undoHistoryEntry(client.budget, client.historyEntryId);

    expect(readPayments(client)).toHaveLength(0);
    expect(readPendingImports(client)).toHaveLength(60);
  });
});

describe('discarding', () => {
  it('persists across a later sync', async () => {
    const client = await createClientWithImport();
    runOnPendingImport(client, discardPendingImport);

    await importBankRecords(client, {});

    expect(readPendingImports(client)).toEqual([]);
  });

  it('can be undone', async () => {
    const client = await createClientWithImport();
    runOnPendingImport(client, discardPendingImport);

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(readPendingImports(client)).toHaveLength(1);
  });
});

describe('two clients', () => {
  /** Approves on the next day, so that this client's cells win the merge. */
  function approveLater(client) {
    client.budget.clock.setToday('2027-01-16');
    runOnPendingImport(client, approvePendingImport);
  }

  it('create one transaction and one payee when both approve a record', async () => {
    const client = await createClientWithImport();
    const otherClient = createOtherClient(client);
    await importBankRecords(otherClient, {});
    runOnPendingImport(client, approvePendingImport);
    runOnPendingImport(otherClient, approvePendingImport);

    mergeBudgets(client.budget, otherClient.budget);

    expect(readPayments(client)).toHaveLength(1);
    expect(listOrdinaryPayees(client.budget.database)).toHaveLength(1);
  });

  it.each([
    ['approves', approvePendingImport],
    ['discards', discardPendingImport],
  ])('drop a pending import when the other %s it', async (_name, command) => {
    const client = await createClientWithImport();
    const otherClient = createOtherClient(client);
    await importBankRecords(otherClient, {});
    runOnPendingImport(otherClient, command);

    mergeBudgets(client.budget, otherClient.budget);

    expect(readPendingImports(client)).toEqual([]);
  });

  it('keep both payments when each approves another one under the same id', async () => {
    const client = await createClientWithImport({ amount: '-50.00', date: '2027-01-01' });
    const otherClient = createOtherClient(client);
    await importBankRecords(otherClient, { amount: '-65.00' });
    runOnPendingImport(client, approvePendingImport);
    approveLater(otherClient);

    mergeBudgets(client.budget, otherClient.budget);

    expect(readAmounts(client)).toEqual([-6500, -5000]);
  });

  it('offer to merge an outdated pending charge that the other approved with its settlement', async () => {
    const client = await createClientWithImport({ amount: '-48.00' });
    const otherClient = createOtherClient(client);
    await importBankRecords(otherClient, { amount: '-40.00', booked: false });
    runOnPendingImport(client, approvePendingImport);
    approveLater(otherClient);

    mergeBudgets(client.budget, otherClient.budget);

    expect(listImportReviews(client.budget.database)).toMatchObject([
      { transaction: { amount: -4800 }, duplicate: { amount: -4000 } },
    ]);
  });

  it('keep a transfer that the other approves as a purchase', async () => {
    const client = await createClientWithImport();
    const payeeId = getTransferPayeeId(client.budget, insertAccount(client.budget, { name: 'Cash' }));
    const otherClient = createOtherClient(client);
    await importBankRecords(otherClient, {});
    runOnPendingImport(client, approvePendingImport, { payee: { payeeId, newPayeeName: null } });
    approveLater(otherClient);
    mergeBudgets(client.budget, otherClient.budget);

    await importBankRecords(otherClient, {});

    expect(readPayments(otherClient)).toContainEqual(
      expect.objectContaining({ amount: -4000, payeeId, transferId: expect.any(String) }),
    );
  });

  it('do not count a pending charge that the other stored with further fields as updated', async () => {
    const client = await createClientWithImport({ booked: false, cleared: false });
    runOnPendingImport(client, approvePendingImport);

    const { updatedCount } = await importBankRecords(createOtherClient(client), { booked: false });

    expect(updatedCount).toBe(0);
  });

  it('do not import what the other discarded', async () => {
    const client = await createClientWithImport();
    runOnPendingImport(client, discardPendingImport);

    const counts = await importBankRecords(createOtherClient(client), {});

    expect(counts).toEqual({ addedCount: 0, updatedCount: 0, queuedCount: 0 });
  });

  it('do not overwrite the other’s corrections', async () => {
    const client = await createClientWithImport({ notes: 'FUEL' });
    runOnPendingImport(client, approvePendingImport);
    editTransaction(client.budget, readPayments(client)[0].id, { notes: null, amount: -3500 });
    const otherClient = createOtherClient(client);

    await importBankRecords(otherClient, { notes: 'FUEL' });

    expect(readPayments(otherClient)).toMatchObject([{ notes: null, amount: -3500 }]);
  });
});

describe('a recovery from a sync reset', () => {
  async function recoverInto(client, newCopy, shouldApplyChanges = true) {
    newCopy.budget.database.runScript('DELETE FROM messages_crdt; DELETE FROM transactions WHERE tombstone = 1');
    await replayChanges(client.budget, newCopy.budget, { shouldApplyChanges, onReplayed: () => undefined });
    return newCopy;
  }

  it('keeps pending imports with their edits', async () => {
    const client = await createClientWithImport();
    runOnPendingImport(client, editPendingImport, { notes: 'Road trip' });

    const newCopy = await recoverInto(client, createOtherClient(client));

    expect(readPendingImports(newCopy)).toMatchObject([{ amount: -4000, notes: 'Road trip' }]);
  });

  it('queues an import again when its approval is not applied', async () => {
    const client = await createClientWithImport();
    const newCopy = createOtherClient(client);
    runOnPendingImport(client, approvePendingImport);

    await recoverInto(client, newCopy, false);

    expect(readPendingImports(newCopy)).toHaveLength(1);
  });

  it('keeps a deleted import deleted without its tombstone', async () => {
    const client = await createClientWithImport();
    runOnPendingImport(client, approvePendingImport);
    removeTransaction(client.budget, readPayments(client)[0].id);
    const newCopy = await recoverInto(client, createOtherClient(client), false);

    await importBankRecords(newCopy, {});

    expect(readPendingImports(newCopy)).toEqual([]);
  });
});

describe('a tap and its bank record that are queued again in a new download of the budget', () => {
  it('become one transaction with Approve All', async () => {
    const { budget, accountId } = createImportBudget();
    const downloadedBudget = createTestBudget();
    mergeBudgets(budget, downloadedBudget);
    logTransaction(budget, { invocationId: '1', accountId, amountText: '40.00', merchant: 'Fuel Stop' });
    await importBankRecords({ budget, accountId }, { amount: '-40.00', payeeName: 'Fuel Stop' });
    copyImportEntries(budget.database, downloadedBudget.database, TEST_TODAY);

    await approveAllPendingImports(downloadedBudget);

    expect(readPayments({ budget: downloadedBudget })).toMatchObject([{ amount: -4000 }]);
  });
});
