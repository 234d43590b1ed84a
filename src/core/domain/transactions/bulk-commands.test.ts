import { insertAccount, insertCategory, insertTransaction, insertTransfer } from '../../../../test/support/builders';
import { createTestBudget, getStoredRow, runCommand } from '../../../../test/support/test-budget';
import { insertSplit, readTransactions } from '../../../../test/support/transaction-builders';
import { categorizeTransactions, deleteTransactions, tagTransactions } from './bulk-commands';
import { findTransaction } from './transaction-queries';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const readTransaction = (id) => findTransaction(budget.database, id);

describe('categorizeTransactions', () => {
  function categorizeRows(ids, categoryId = insertCategory(budget)) {
    runCommand(budget, (change) => categorizeTransactions(change, ids, categoryId));
    return categoryId;
  }

  it('sets the category of a split line', () => {
    const lineId = insertSplit(budget).children[0].id;

    const categoryId = categorizeRows([lineId]);

    expect(readTransaction(lineId).categoryId).toBe(categoryId);
  });

  it.each([
    ['a split parent', () => insertSplit(budget).id],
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

  it('rejects a deleted category', () => {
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

    expect(readTransactions(budget)).toEqual([]);
  });

  it('deletes the whole split of a selected line', () => {
    const split = insertSplit(budget);

    deleteRows([split.children[0].id]);

    expect(readTransaction(split.id)).toBeNull();
  });
});
