import { getTransferPayeeId, insertAccount, insertPayee, insertTransaction } from '../../../../test/support/builders';
import { createTestBudget, runCommand, TEST_CHANGE } from '../../../../test/support/test-budget';
import { commitChange } from '../../storage/changes/commit-change';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { getTransaction } from '../transactions/transaction-queries';
import { deletePayees, mergePayees, renamePayee } from './edit-payees';
import { findPayee } from './payee-queries';

let budget, deliId, marketId, transactionId;
beforeEach(() => {
  budget = createTestBudget();
  deliId = insertPayee(budget, { name: 'DELI' });
  marketId = insertPayee(budget, { name: 'Market' });
  transactionId = insertTransaction(budget, { payeeId: deliId });
});

describe('renamePayee', () => {
  it('changes the letter case of a name', () => {
    runCommand(budget, (change) => renamePayee(change, deliId, ' Deli '));

    expect(findPayee(budget.database, deliId).name).toBe('Deli');
  });
});

describe('mergePayees', () => {
  it('keeps the target when it is among the merged payees', () => {
    runCommand(budget, (change) => mergePayees(change, marketId, [deliId, marketId]));

    expect(getTransaction(budget.database, transactionId).payeeId).toBe(marketId);
  });

  it('carries over the transactions of a payee that was merged into the source', () => {
    const targetId = insertPayee(budget, { name: 'Supermarket' });
    runCommand(budget, (change) => mergePayees(change, marketId, [deliId]));

    runCommand(budget, (change) => mergePayees(change, targetId, [marketId]));

    expect(getTransaction(budget.database, transactionId).payeeId).toBe(targetId);
  });

  it('rejects a deleted target', () => {
    runCommand(budget, (change) => deletePayees(change, [marketId]));

    expect(() => runCommand(budget, (change) => mergePayees(change, marketId, [deliId]))).toThrow('is deleted');
  });

  it('can be undone', async () => {
    const { historyEntryId } = commitChange(budget, TEST_CHANGE, (change) => mergePayees(change, marketId, [deliId]));

    await undoHistoryEntry(budget, historyEntryId);

    expect(getTransaction(budget.database, transactionId).payeeId).toBe(deliId);
  });
});

describe('deletePayees', () => {
  it('rejects a transfer payee', () => {
    const payeeId = getTransferPayeeId(budget, insertAccount(budget));

    expect(() => runCommand(budget, (change) => deletePayees(change, [payeeId]))).toThrow('transfer payee');
  });
});
