import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertTransaction,
  insertTransfer,
} from '../../../test/support/builders';
import { createTestBudget, getStoredRow, runCommand } from '../../../test/support/test-budget';
import {
  categorizeTransactions,
  deleteTransactions,
  limitBulkSelection,
  MAX_BULK_TRANSACTION_COUNT,
  tagTransactions,
} from './bulk-commands';
import { countReconciledTransactions } from './list-transactions-by-id';
import { findTransaction } from './transaction-queries';
import { setTransactionStatus } from './transaction-status';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const readTransaction = (id) => findTransaction(budget.database, id);

function insertSplit(fields = {}) {
  return readTransaction(insertTransaction(budget, { children: [{ amount: -600 }, { amount: -400 }], ...fields }));
}

describe('limitBulkSelection', () => {
  const otherIds = Array.from({ length: MAX_BULK_TRANSACTION_COUNT }, (_, index) => `transaction-${index}`);

  it('counts a transfer as two transactions', () => {
    const ids = [insertTransfer(budget).sourceId, ...otherIds];

    expect(limitBulkSelection(budget.database, ids)).toHaveLength(MAX_BULK_TRANSACTION_COUNT - 1);
  });

  it('counts each side once when both are selected', () => {
    const { sourceId, counterpartId } = insertTransfer(budget);

    expect(limitBulkSelection(budget.database, [sourceId, counterpartId, ...otherIds])).toHaveLength(
      MAX_BULK_TRANSACTION_COUNT,
    );
  });
});

describe('categorizeTransactions', () => {
  function categorizeRows(ids, categoryId = insertCategory(budget)) {
    runCommand(budget, (change) => categorizeTransactions(change, ids, categoryId));
    return categoryId;
  }

  it('sets the category of a split line', () => {
    const lineId = insertSplit().children[0].id;

    const categoryId = categorizeRows([lineId]);

    expect(readTransaction(lineId).categoryId).toBe(categoryId);
  });

  it.each([
    ['a split parent', () => insertSplit().id],
    ['a transfer within the budget', () => insertTransfer(budget).sourceId],
    ['an off-budget row', () => insertTransaction(budget, { accountId: insertAccount(budget, { isOffBudget: true }) })],
  ])('skips %s', (_title, insertRow) => {
    const id = insertRow();

    categorizeRows([id]);

    expect(getStoredRow(budget, 'transactions', id).category).toBeNull();
  });

  it('sets the on-budget side when the off-budget side of a transfer is selected', () => {
    const { sourceId, counterpartId } = insertTransfer(budget, {
      toAccountId: insertAccount(budget, { isOffBudget: true }),
    });

    const categoryId = categorizeRows([counterpartId]);

    expect(readTransaction(sourceId).categoryId).toBe(categoryId);
  });

  it('refuses a deleted category', () => {
    const id = insertTransaction(budget);

    expect(() => categorizeRows([id], 'deleted')).toThrow(expect.objectContaining({ code: 'categoryDeleted' }));
  });
});

describe('tagTransactions', () => {
  const tagRows = (ids) => runCommand(budget, (change) => tagTransactions(change, ids, 'trip'));

  it.each([
    [null, '#trip'],
    ['hotel', 'hotel #trip'],
    ['#trip hotel', '#trip hotel'],
    ['#trips', '#trips #trip'],
  ])('turns the notes %j into %j', (notes, expectedNotes) => {
    const id = insertTransaction(budget, { notes });

    tagRows([id]);

    expect(readTransaction(id).notes).toBe(expectedNotes);
  });

  it("keeps a counterpart's own notes", () => {
    const { sourceId, counterpartId } = insertTransfer(budget);
    runCommand(budget, (change) => change.updateRow('transactions', counterpartId, { notes: 'REF 81' }));

    tagRows([sourceId]);

    expect(readTransaction(counterpartId).notes).toBe('REF 81 #trip');
  });

  it('creates no tags row', () => {
    tagRows([insertTransaction(budget)]);

    expect(budget.database.selectRows('SELECT * FROM tags')).toEqual([]);
  });
});

describe('deleteTransactions', () => {
  const deleteRows = (ids) => runCommand(budget, (change) => deleteTransactions(change, ids));

  it('accepts both sides of one transfer', () => {
    const { sourceId, counterpartId } = insertTransfer(budget);

    deleteRows([sourceId, counterpartId]);

    expect([sourceId, counterpartId].map(readTransaction)).toEqual([null, null]);
  });

  it('deletes the whole split of a selected line', () => {
    const split = insertSplit();

    deleteRows([split.children[0].id]);

    expect(readTransaction(split.id)).toBeNull();
  });

  it('only unlinks a counterpart that is a split line', () => {
    const accountId = insertAccount(budget);
    const payeeId = getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings' }));
    const [line] = insertSplit({ accountId, children: [{ amount: -600, payeeId }, { amount: -400 }] }).children;

    deleteRows([line.transferId]);

    expect(readTransaction(line.id)).toMatchObject({ amount: -600, transferId: null });
  });
});

describe('setTransactionStatus', () => {
  it('unlocks the lines of a reconciled split', () => {
    const split = insertSplit({ isCleared: true, isReconciled: true });

    runCommand(budget, (change) => setTransactionStatus(change, [split.id], 'cleared'));

    expect(readTransaction(split.id).children.map((line) => line.isReconciled)).toEqual([false, false]);
  });

  it('clears the whole split of a selected line', () => {
    const split = insertSplit();

    runCommand(budget, (change) => setTransactionStatus(change, [split.children[0].id], 'cleared'));

    expect(readTransaction(split.id)).toMatchObject({
      isCleared: true,
      children: [{ isCleared: true }, { isCleared: true }],
    });
  });
});

describe('countReconciledTransactions', () => {
  it('counts the reconciled other side of a transfer', () => {
    const { counterpartId } = insertTransfer(budget, { isCleared: true, isReconciled: true });

    expect(countReconciledTransactions(budget.database, [readTransaction(counterpartId)])).toBe(1);
  });
});
