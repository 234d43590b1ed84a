import { createImportBudget } from '../../../../test/support/import-builders';
import { runCommand, TEST_CHANGE } from '../../../../test/support/test-budget';
import { writeRow } from '../../../../test/support/transaction-builders';
import { commitChange } from '../../storage/changes/commit-change';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { finishRequisitionRemoval, listUnusedRequisitionIds, unlinkAccount } from './unlink-account';

function createUnlinkedBudget(provider) {
  const { budget, accountId } = createImportBudget();
  writeRow(budget, 'accounts', accountId, { account_sync_source: provider });
  const { historyEntryId } = commitChange(budget, TEST_CHANGE, (change) => unlinkAccount(change, accountId));
  return { budget, historyEntryId };
}

const countLinks = ({ database }) => database.selectRows('SELECT 1 FROM accounts WHERE bank IS NOT NULL').length;

describe('unlinkAccount', () => {
  it.each([
    ['goCardless', 1],
    ['simpleFin', 0],
  ])('of a %s account leaves %i requisitions to remove', (provider, expectedCount) => {
    const { budget } = createUnlinkedBudget(provider);

    expect(listUnusedRequisitionIds(budget.database)).toHaveLength(expectedCount);
  });

  it('leaves no requisition to remove once it is undone', async () => {
    const { budget, historyEntryId } = createUnlinkedBudget('goCardless');

    await undoHistoryEntry(budget, historyEntryId);

    expect(listUnusedRequisitionIds(budget.database)).toEqual([]);
  });

  it('is not undone after the requisition was removed', async () => {
    const { budget, historyEntryId } = createUnlinkedBudget('goCardless');
    const [requisitionId] = listUnusedRequisitionIds(budget.database);
    runCommand(budget, (change) => finishRequisitionRemoval(change, requisitionId));

    await undoHistoryEntry(budget, historyEntryId);

    expect(countLinks(budget)).toBe(0);
  });
});
