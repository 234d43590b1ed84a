import { insertAccount, insertTransaction } from '../../../../test/support/builders';
import { createTestBudget, getStoredRow, TEST_TODAY, TEST_CHANGE } from '../../../../test/support/test-budget';
import { editTransaction, readTransactions, writeRow } from '../../../../test/support/transaction-builders';
import { commitChange, createBatchCommitter } from '../../storage/changes/commit-change';
import { createPayee } from '../../domain/payees/create-payee';
import { createTransaction } from '../../domain/transactions/create-transaction';
import { listHistoryEntries } from '../../domain/history/list-history-entries';
import { findUndoRejection, undoHistoryEntry } from './undo-history-entry';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const listAmounts = () =>
  readTransactions(budget)
    .map(({ amount }) => amount)
    .sort();

describe('a purchase at a new payee', () => {
  function addFirstPurchase() {
    const { result: payeeId, historyEntryId } = commitChange(budget, TEST_CHANGE, (change) => {
      const id = createPayee(change, { name: 'Corner Café' });
      createTransaction(change, { accountId, date: TEST_TODAY, amount: -100, payeeId: id });
      return id;
    });
    return { payeeId, historyEntryId };
  }

  it('is undone after a second purchase there', async () => {
    const { payeeId, historyEntryId } = addFirstPurchase();
    insertTransaction(budget, { accountId, payeeId, amount: -200 });

    await undoHistoryEntry(budget, historyEntryId);

    expect(readTransactions(budget)).toMatchObject([{ amount: -200, payeeId }]);
  });

  it('is undone after the payee was renamed', async () => {
    const { payeeId, historyEntryId } = addFirstPurchase();
    writeRow(budget, 'payees', payeeId, { name: 'Corner Bakery' });

    expect(await undoHistoryEntry(budget, historyEntryId)).toEqual({ isOk: true });
  });

  it('is undone together with its unused payee', async () => {
    const { payeeId, historyEntryId } = addFirstPurchase();
    insertTransaction(budget, { accountId });

    await undoHistoryEntry(budget, historyEntryId);

    expect(getStoredRow(budget, 'payees', payeeId).tombstone).toBe(1);
  });
});

describe('a batch', () => {
  function addBatch(amounts) {
    const commitChunk = createBatchCommitter(budget, { type: 'text', text: 'Imported' });
    const commits = amounts.map((amount) =>
      commitChunk((change) => createTransaction(change, { accountId, date: TEST_TODAY, amount })),
    );
    return { commitChunk, ids: commits.map(({ result }) => result), entryId: commits[0].historyEntryId };
  }

  it('is one history entry', () => {
    addBatch([1, 2, 3]);

    expect(listHistoryEntries(budget.database, 10).map(({ description }) => description)).toEqual([
      { type: 'text', text: 'Imported' },
      TEST_CHANGE,
    ]);
  });

  it('is undone as a whole', async () => {
    const { entryId } = addBatch([1, 2, 3]);

    await undoHistoryEntry(budget, entryId);

    expect(listAmounts()).toEqual([]);
  });

  it('is redone as a whole', async () => {
    await undoHistoryEntry(budget, addBatch([1, 2, 3]).entryId);

    await undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);

    expect(listAmounts()).toEqual([1, 2, 3]);
  });

  it('keeps a change that was committed between its chunks', async () => {
    const { commitChunk, entryId } = addBatch([1]);
    insertTransaction(budget, { accountId, amount: 2 });
    commitChunk((change) => createTransaction(change, { accountId, date: TEST_TODAY, amount: 3 }));

    await undoHistoryEntry(budget, entryId);

    expect(listAmounts()).toEqual([2]);
  });

  it('is undone when a later chunk edited the row of an earlier one', async () => {
    const { commitChunk, ids, entryId } = addBatch([1]);
    commitChunk((change) => change.updateRow('transactions', ids[0], { amount: 5 }));

    await undoHistoryEntry(budget, entryId);

    expect(listAmounts()).toEqual([]);
  });

  it('stays whole when its first chunk cannot be undone', async () => {
    const { ids, entryId } = addBatch([1, 2, 3]);
    editTransaction(budget, ids[0], { amount: 9 });

    await undoHistoryEntry(budget, entryId);

    expect(listAmounts()).toEqual([2, 3, 9]);
  });
});

describe('findUndoRejection', () => {
  it('finds a reference that the undo would break', async () => {
    const entryId = listHistoryEntries(budget.database, 1)[0].id;
    insertTransaction(budget, { accountId });

    expect(await findUndoRejection(budget.database, undefined, entryId)).toBe('stillInUse');
  });

  it('changes no row', async () => {
    const entryId = listHistoryEntries(budget.database, 1)[0].id;
    insertTransaction(budget, { accountId });

    await findUndoRejection(budget.database, undefined, entryId);

    expect(getStoredRow(budget, 'accounts', accountId).tombstone).toBe(0);
  });
});

describe('a batch whose chunks share a new payee', () => {
  it('is redone after its undo', async () => {
    const commitChunk = createBatchCommitter(budget, TEST_CHANGE);
    const addPurchase = (change, payeeId) =>
      createTransaction(change, { accountId, date: TEST_TODAY, amount: -100, payeeId });
    const { result: payeeId, historyEntryId } = commitChunk((change) => {
      const id = createPayee(change, { name: 'Corner Café' });
      addPurchase(change, id);
      return id;
    });
    commitChunk((change) => addPurchase(change, payeeId));
    await undoHistoryEntry(budget, historyEntryId);

    await undoHistoryEntry(budget, listHistoryEntries(budget.database, 1)[0].id);

    expect(readTransactions(budget)).toMatchObject([{ payeeId }, { payeeId }]);
  });
});
