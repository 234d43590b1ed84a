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
import { createTestBudget, mergeBudgets } from '../../../test/support/test-budget';
import {
  editTransaction,
  getLatestEntryId,
  insertPayeeRule,
  removeTransaction,
} from '../../../test/support/transaction-builders';
import { listHistoryEntries } from '../domain/history/list-history-entries';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { listOrdinaryPayees } from '../domain/payees/payee-queries';
import { replayChanges } from '../sync/recovery/replay-changes';
import { listImportReviews } from './import-reviews';
import { logTransaction } from './sources/tap/log-transaction';
import {
  approveAllPendingImports,
  approvePendingImport,
  discardPendingImport,
  editPendingImport,
} from './pending-import-commands';

async function createPhoneWithImport(fields = {}) {
  const phone = createImportBudget();
  await importBankRecords(phone, fields);
  return phone;
}

function createOtherPhone({ budget, accountId }) {
  const otherPhone = { budget: createTestBudget(), accountId };
  mergeBudgets(budget, otherPhone.budget);
  return otherPhone;
}

describe('approving', () => {
  it('keeps the chosen payee and category across a later sync', async () => {
    const phone = await createPhoneWithImport({ booked: false });
    const [payeeId, categoryId] = [insertPayee(phone.budget), insertCategory(phone.budget)];
    runOnPendingImport(phone, editPendingImport, { payee: { payeeId, newPayeeName: null }, categoryId });
    await importBankRecords(phone, { amount: '-48.00' });

    runOnPendingImport(phone, approvePendingImport);

    expect(readPayments(phone)).toMatchObject([{ amount: -4800, payeeId, categoryId }]);
  });

  it('prefers the chosen category to a rule’s', async () => {
    const phone = await createPhoneWithImport();
    insertRule(phone.budget, { actions: [createSetAction('category', insertCategory(phone.budget))] });
    const categoryId = insertCategory(phone.budget, { name: 'Fuel' });

    runOnPendingImport(phone, approvePendingImport, { categoryId });

    expect(readPayments(phone)).toMatchObject([{ categoryId }]);
  });

  it('runs the rules of the chosen payee', async () => {
    const phone = await createPhoneWithImport();
    const [payeeId, categoryId] = [insertPayee(phone.budget), insertCategory(phone.budget)];
    insertPayeeRule(phone.budget, payeeId, createSetAction('category', categoryId));

    runOnPendingImport(phone, approvePendingImport, { payee: { payeeId, newPayeeName: null } });

    expect(readPayments(phone)).toMatchObject([{ categoryId }]);
  });

  it('keeps cleared notes empty when the hold settles', async () => {
    const phone = await createPhoneWithImport({ booked: false, notes: 'FUEL' });
    runOnPendingImport(phone, approvePendingImport, { notes: '' });

    await importBankRecords(phone, { notes: 'FUEL' });

    expect(readPayments(phone)).toMatchObject([{ notes: null }]);
  });

  it('saves a transfer', async () => {
    const phone = await createPhoneWithImport();
    const cashId = insertAccount(phone.budget, { name: 'Cash' });

    runOnPendingImport(phone, approvePendingImport, {
      payee: { payeeId: getTransferPayeeId(phone.budget, cashId), newPayeeName: null },
    });

    expect(readPayments(phone)).toMatchObject([{ amount: -4000 }, { accountId: cashId, amount: 4000 }]);
  });

  it('matches a transaction that was entered meanwhile', async () => {
    const phone = await createPhoneWithImport();
    const id = insertTransaction(phone.budget, { amount: -4000 });

    runOnPendingImport(phone, approvePendingImport);

    expect(readPayments(phone)).toMatchObject([{ id, importedId: 'T1' }]);
  });

  it('works again after an undo', async () => {
    const phone = await createPhoneWithImport();
    runOnPendingImport(phone, approvePendingImport);
    undoHistoryEntry(phone.budget, getLatestEntryId(phone.budget));

    runOnPendingImport(phone, approvePendingImport);

    expect(readPayments(phone)).toMatchObject([{ importedId: 'T1', payeeId: expect.any(String) }]);
  });

  it('leaves an import whose entered amount is 0', () => {
    const phone = createImportBudget();
    logTransaction(phone.budget, { invocationId: '1', amountText: '', accountId: phone.accountId });

    runOnPendingImport(phone, approvePendingImport, { magnitude: 0 });

    expect(readPendingImports(phone)).toMatchObject([{ rejection: 'amountMissing' }]);
  });

  it('all leaves an import without an account', async () => {
    const phone = await createPhoneWithImport();
    logTransaction(phone.budget, { invocationId: '1', amountText: '5.00' });

    await approveAllPendingImports(phone.budget);

    expect(readPendingImports(phone)).toMatchObject([{ rejection: 'accountMissing' }]);
  });
});

describe('approveAllPendingImports', () => {
  async function approveSixtyImports() {
    const phone = createImportBudget();
    await importBankRecords(phone, ...Array.from({ length: 60 }, (_, index) => ({ transactionId: `T${index}` })));
    return { ...phone, ...(await approveAllPendingImports(phone.budget)) };
  }

  it('writes one History entry for several chunks', async () => {
    const { budget } = await approveSixtyImports();

    const descriptions = listHistoryEntries(budget.database, 10).map(({ description }) => description);

    expect(descriptions.filter((description) => description === 'Approved imports')).toHaveLength(1);
  });

  it('returns every import to the list with one undo', async () => {
    const phone = await approveSixtyImports();

    undoHistoryEntry(phone.budget, phone.historyEntryId);

    expect([readPayments(phone).length, readPendingImports(phone).length]).toEqual([0, 60]);
  });
});

describe('discarding', () => {
  it('persists across a later sync', async () => {
    const phone = await createPhoneWithImport();
    runOnPendingImport(phone, discardPendingImport);

    await importBankRecords(phone, {});

    expect(readPendingImports(phone)).toEqual([]);
  });

  it('can be undone', async () => {
    const phone = await createPhoneWithImport();
    runOnPendingImport(phone, discardPendingImport);

    undoHistoryEntry(phone.budget, getLatestEntryId(phone.budget));

    expect(readPendingImports(phone)).toHaveLength(1);
  });
});

describe('two phones', () => {
  /** Approves on the next day, so that this phone's cells win the merge. */
  function approveLater(phone) {
    phone.budget.clock.setToday('2027-01-16');
    runOnPendingImport(phone, approvePendingImport);
  }

  it('create one transaction and one payee when both approve a record', async () => {
    const phone = await createPhoneWithImport();
    const otherPhone = createOtherPhone(phone);
    await importBankRecords(otherPhone, {});
    runOnPendingImport(phone, approvePendingImport);
    runOnPendingImport(otherPhone, approvePendingImport);

    mergeBudgets(phone.budget, otherPhone.budget);

    expect([readPayments(phone).length, listOrdinaryPayees(phone.budget.database).length]).toEqual([1, 1]);
  });

  it.each([
    ['approves', approvePendingImport],
    ['discards', discardPendingImport],
  ])('drop a pending import when the other %s it', async (_name, command) => {
    const phone = await createPhoneWithImport();
    const otherPhone = createOtherPhone(phone);
    await importBankRecords(otherPhone, {});
    runOnPendingImport(otherPhone, command);

    mergeBudgets(phone.budget, otherPhone.budget);

    expect(readPendingImports(phone)).toEqual([]);
  });

  it('keep both payments when each approves another one under the same id', async () => {
    const phone = await createPhoneWithImport({ amount: '-50.00', date: '2027-01-01' });
    const otherPhone = createOtherPhone(phone);
    await importBankRecords(otherPhone, { amount: '-65.00' });
    runOnPendingImport(phone, approvePendingImport);
    approveLater(otherPhone);

    mergeBudgets(phone.budget, otherPhone.budget);

    expect(readAmounts(phone)).toEqual([-6500, -5000]);
  });

  it('offer to merge an outdated hold that the other approved with its settlement', async () => {
    const phone = await createPhoneWithImport({ amount: '-48.00' });
    const otherPhone = createOtherPhone(phone);
    await importBankRecords(otherPhone, { amount: '-40.00', booked: false });
    runOnPendingImport(phone, approvePendingImport);
    approveLater(otherPhone);

    mergeBudgets(phone.budget, otherPhone.budget);

    expect(listImportReviews(phone.budget.database)).toMatchObject([
      { transaction: { amount: -4800 }, duplicate: { amount: -4000 } },
    ]);
  });

  it('keep a transfer that the other approves as a purchase', async () => {
    const phone = await createPhoneWithImport();
    const payeeId = getTransferPayeeId(phone.budget, insertAccount(phone.budget, { name: 'Cash' }));
    const otherPhone = createOtherPhone(phone);
    await importBankRecords(otherPhone, {});
    runOnPendingImport(phone, approvePendingImport, { payee: { payeeId, newPayeeName: null } });
    approveLater(otherPhone);
    mergeBudgets(phone.budget, otherPhone.budget);

    await importBankRecords(otherPhone, {});

    expect(readPayments(otherPhone)).toContainEqual(
      expect.objectContaining({ amount: -4000, payeeId, transferId: expect.any(String) }),
    );
  });

  it('do not count a hold that the other stored with further fields as updated', async () => {
    const phone = await createPhoneWithImport({ booked: false, cleared: false });
    runOnPendingImport(phone, approvePendingImport);

    const { updatedCount } = await importBankRecords(createOtherPhone(phone), { booked: false });

    expect(updatedCount).toBe(0);
  });

  it('do not import what the other discarded', async () => {
    const phone = await createPhoneWithImport();
    runOnPendingImport(phone, discardPendingImport);

    const counts = await importBankRecords(createOtherPhone(phone), {});

    expect(counts).toEqual({ addedCount: 0, updatedCount: 0, queuedCount: 0 });
  });

  it('do not overwrite the other’s corrections', async () => {
    const phone = await createPhoneWithImport({ notes: 'FUEL' });
    runOnPendingImport(phone, approvePendingImport);
    editTransaction(phone.budget, readPayments(phone)[0].id, { notes: null, amount: -3500 });
    const otherPhone = createOtherPhone(phone);

    await importBankRecords(otherPhone, { notes: 'FUEL' });

    expect(readPayments(otherPhone)).toMatchObject([{ notes: null, amount: -3500 }]);
  });
});

describe('a recovery from a sync reset', () => {
  async function recoverInto(phone, newCopy, shouldApplyChanges = true) {
    newCopy.budget.database.runScript('DELETE FROM messages_crdt; DELETE FROM transactions WHERE tombstone = 1');
    await replayChanges(phone.budget, newCopy.budget, { shouldApplyChanges, onReplayed: () => undefined });
    return newCopy;
  }

  it('keeps pending imports with their edits', async () => {
    const phone = await createPhoneWithImport();
    runOnPendingImport(phone, editPendingImport, { notes: 'Road trip' });

    const newCopy = await recoverInto(phone, createOtherPhone(phone));

    expect(readPendingImports(newCopy)).toMatchObject([{ amount: -4000, notes: 'Road trip' }]);
  });

  it('queues an import again when its approval is not applied', async () => {
    const phone = await createPhoneWithImport();
    const newCopy = createOtherPhone(phone);
    runOnPendingImport(phone, approvePendingImport);

    await recoverInto(phone, newCopy, false);

    expect(readPendingImports(newCopy)).toHaveLength(1);
  });

  it('keeps a deleted import deleted without its tombstone', async () => {
    const phone = await createPhoneWithImport();
    runOnPendingImport(phone, approvePendingImport);
    removeTransaction(phone.budget, readPayments(phone)[0].id);
    const newCopy = await recoverInto(phone, createOtherPhone(phone), false);

    await importBankRecords(newCopy, {});

    expect(readPendingImports(newCopy)).toEqual([]);
  });
});
