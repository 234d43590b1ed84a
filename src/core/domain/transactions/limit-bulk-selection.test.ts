import { insertAccount, insertTransaction, insertTransfer } from '../../../../test/support/builders';
import { insertDailyRows } from '../../../../test/support/insert-daily-rows';
import { createTestBudget } from '../../../../test/support/test-budget';
import { insertSplit, insertTransferLine } from '../../../../test/support/transaction-builders';
import { limitBulkSelection } from './limit-bulk-selection';

const plainIds = Array.from({ length: 501 }, (_, index) => `row-${index + 1}`);
const listSideIds = ({ sourceId, counterpartId }) => [sourceId, counterpartId];
let budget;

beforeEach(() => {
  budget = createTestBudget();
  insertDailyRows(budget, insertAccount(budget), plainIds.length);
});

describe('limitBulkSelection', () => {
  it.each([
    ['a plain transaction as one row', () => [], 500],
    ['a transfer as two rows', () => [insertTransfer(budget).sourceId], 499],
    ['each side once when both are selected', () => listSideIds(insertTransfer(budget)), 500],
    ['a split of two lines as three rows', () => [insertSplit(budget).id], 498],
    ['a line as its whole split', () => [insertSplit(budget).children[0].id], 498],
    ['the other side of a line that is a transfer', () => [insertTransferLine(budget).parentId], 497],
  ])('counts %s', (_title, insertRows, expectedLength) => {
    expect(limitBulkSelection(budget.database, [...insertRows(), ...plainIds])).toHaveLength(expectedLength);
  });

  it('keeps a first split that alone exceeds the limit', () => {
    const parentId = insertTransaction(budget);
    budget.database.runStatement('UPDATE transactions SET isChild = 1, parent_id = ? WHERE id != ?', [
      parentId,
      parentId,
    ]);

    expect(limitBulkSelection(budget.database, [parentId, insertTransaction(budget)])).toEqual([parentId]);
  });
});
