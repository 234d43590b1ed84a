import {
  insertAccount,
  insertCategory,
  insertTransaction,
  insertTransfer,
  readCategoryMonth,
  setBudgetRow,
} from '../../../../test/support/builders';
import { mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import {
  editTransaction,
  insertSplit,
  readTransactions,
  removeTransaction,
  writeRow,
} from '../../../../test/support/transaction-builders';
import { createTwoClients, listRemoteEntries, resetLogs } from '../../../../test/support/two-clients';
import { deleteCategory } from '../../domain/budget/delete-categories';
import { restoreLogEntry } from './restore-log-entry';

let local, remote, editRemotely;

beforeEach(() => {
  ({ local, remote, editRemotely } = createTwoClients());
});

/** Makes `edit` on the other device, and returns a function that restores it on `budget`. */
async function makeRestorableEdit(edit) {
  editRemotely(edit);
  const [{ timestamp }] = await listRemoteEntries(local);
  return (budget = local) => runCommand(budget, (change) => restoreLogEntry(change, timestamp));
}

describe('restoreLogEntry', () => {
  describe.each([
    ['a purchase', (budget) => insertTransaction(budget)],
    ['a transfer', (budget) => insertTransfer(budget).sourceId],
    ['a split', (budget) => insertSplit(budget).id],
  ])('of %s', (_name, insertRows) => {
    it.each([
      ['a deletion', removeTransaction],
      ['a new date', (budget, id) => editTransaction(budget, id, { date: '2026-12-01' })],
      ['a new amount', (budget, id) => editTransaction(budget, id, { amount: -14800, children: [] })],
    ])('reverts %s', async (_editName, edit) => {
      const id = editRemotely(insertRows);
      const expectedTransactions = readTransactions(local);
      const restore = await makeRestorableEdit((budget) => edit(budget, id));

      restore();

      expect(readTransactions(local)).toEqual(expectedTransactions);
    });

    it('leaves one copy when both devices restore it', async () => {
      const id = editRemotely(insertRows);
      const expectedTransactions = readTransactions(local);
      const restore = await makeRestorableEdit((budget) => removeTransaction(budget, id));

      restore(local);
      restore(remote);
      mergeBudgets(local, remote);

      expect(readTransactions(local)).toEqual(expectedTransactions);
    });
  });

  it('takes the amounts of a deleted category back from its target', async () => {
    const [sourceId, targetId] = ['Fun', 'Rent'].map((name) =>
      editRemotely((budget) => insertCategory(budget, { name })),
    );
    editRemotely((budget) => setBudgetRow(budget, { categoryId: sourceId, amount: 3000 }));
    editRemotely((budget) => setBudgetRow(budget, { categoryId: targetId, amount: 5000 }));
    const restore = await makeRestorableEdit((budget) =>
      runCommand(budget, (change) => deleteCategory(change, sourceId, targetId)),
    );

    restore();

    expect([sourceId, targetId].map((id) => readCategoryMonth(local, id).budgeted)).toEqual([3000, 5000]);
  });

  it('rejects an edit that has been changed since', async () => {
    const id = editRemotely(insertTransaction);
    const restore = await makeRestorableEdit((budget) => editTransaction(budget, id, { amount: -14800 }));

    editTransaction(local, id, { amount: -15000 });

    expect(restore().rejection).toBe('changedSince');
  });

  it('rejects an edit whose previous value is unknown', async () => {
    const id = editRemotely(insertTransaction);
    resetLogs(local, remote);
    const restore = await makeRestorableEdit((budget) => editTransaction(budget, id, { amount: -14800 }));

    local.database.runStatement('DELETE FROM client_base_values');

    expect(restore().rejection).toBe('previousValueUnknown');
  });

  it('rejects a deletion whose account has been deleted since', async () => {
    const accountId = editRemotely(insertAccount);
    const id = editRemotely((budget) => insertTransaction(budget, { accountId }));
    const restore = await makeRestorableEdit((budget) => removeTransaction(budget, id));

    writeRow(local, 'accounts', accountId, { tombstone: 1 });

    expect(restore().rejection).toBe('refersToDeletedRow');
  });

  it('rejects a deletion whose bank record has been imported again', async () => {
    const fields = { accountId: editRemotely(insertAccount), importedId: 'T1' };
    const id = editRemotely((budget) => insertTransaction(budget, fields));
    const restore = await makeRestorableEdit((budget) => removeTransaction(budget, id));

    editRemotely((budget) => insertTransaction(budget, fields));

    expect(restore().rejection).toBe('importedAgain');
  });

  it('rejects the second half of a transfer edit that a slow device wrote later', async () => {
    const { sourceId, counterpartId } = editRemotely(insertTransfer);
    editRemotely((budget) => writeRow(budget, 'transactions', sourceId, { amount: -700 }));

    const restore = await makeRestorableEdit((budget) =>
      writeRow(budget, 'transactions', counterpartId, { amount: 700 }),
    );

    expect(restore().rejection).toBe('breaksTransfer');
  });
});
