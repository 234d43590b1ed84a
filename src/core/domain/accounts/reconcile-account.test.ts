import { insertAccount, insertCategory, insertTransaction, readAccount } from '../../../../test/support/builders';
import { insertDailyRows } from '../../../../test/support/insert-daily-rows';
import { createTestBudget, getStoredRow, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { undoHistoryEntry } from '../../sync/undo/undo-history-entry';
import { listHistoryEntries } from '../history/list-history-entries';
import { getTransaction } from '../transactions/transaction-queries';
import { setTransactionStatus } from '../transactions/transaction-status';
import { createReconcileAdjustment, findLastReconciledDate, reconcileAccount } from './reconcile-account';

const DESCRIPTION = { type: 'reconcileAccount', name: 'Checking' } as const;

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const readTransaction = (id) => getTransaction(budget.database, id);
const countLockedRows = () => budget.database.selectRows('SELECT 1 FROM transactions WHERE reconciled = 1').length;

/** Inserts `rowCount` cleared transactions, and returns the cleared balance. */
function insertClearedRows(rowCount) {
  insertDailyRows(budget, accountId, rowCount);
  return readAccount(budget, accountId).clearedBalance;
}

const reconcileTo = (balance) => reconcileAccount(budget, DESCRIPTION, { accountId, balance });

describe('reconcileAccount', () => {
  it('locks a cleared split and its lines', async () => {
    insertTransaction(budget, { amount: -1000, isCleared: true, children: [{ amount: -600 }, { amount: -400 }] });

    await reconcileTo(-1000);

    expect(countLockedRows()).toBe(3);
  });

  it('leaves uncleared transactions and other accounts unlocked', async () => {
    insertTransaction(budget);
    insertTransaction(budget, { isCleared: true, accountId: insertAccount(budget, { name: 'Cash' }) });

    await reconcileTo(0);

    expect(countLockedRows()).toBe(0);
  });

  it('stores the time as milliseconds in text', async () => {
    await reconcileTo(0);

    expect(getStoredRow(budget, 'accounts', accountId).last_reconciled).toMatch(/^\d{13}$/);
  });

  it('locks more transactions than fit in one change', async () => {
    const balance = insertClearedRows(1100);

    await reconcileTo(balance);

    expect(countLockedRows()).toBe(1100);
  });

  it('locks nothing when the statement differs by one cent', async () => {
    const balance = insertClearedRows(1100);

    await reconcileTo(balance - 1);

    expect(countLockedRows()).toBe(0);
  });

  it('lists the locking of 700 transactions as one history entry', async () => {
    const balance = insertClearedRows(700);

    await reconcileTo(balance);

    expect(
      listHistoryEntries(budget.database, 10).filter(({ description }) => description.type === DESCRIPTION.type),
    ).toHaveLength(1);
  });

  it('unlocks 700 transactions with one undo', async () => {
    const balance = insertClearedRows(700);
    const { historyEntryId } = await reconcileTo(balance);

    await undoHistoryEntry(budget, historyEntryId);

    expect(countLockedRows()).toBe(0);
  });

  it('does not lock a transaction that was uncleared between two chunks', async () => {
    const balance = insertClearedRows(700);
    const id = insertTransaction(budget, { amount: 0, date: '2030-01-01', isCleared: true });
    const unsubscribe = budget.lastCommit.subscribe(() => {
      unsubscribe();
      runCommand(budget, (change) => setTransactionStatus(change, [id], 'uncleared'));
    });

    await reconcileTo(balance);

    expect(readTransaction(id)).toMatchObject({ isCleared: false, isReconciled: false });
  });
});

describe('createReconcileAdjustment', () => {
  const createAdjustment = () => runCommand(budget, (change) => createReconcileAdjustment(change, accountId, -37));

  it('adds a cleared transaction dated today', () => {
    expect(readTransaction(createAdjustment())).toMatchObject({ amount: -37, date: TEST_TODAY, isCleared: true });
  });

  it('runs the rules', () => {
    const categoryId = insertCategory(budget);
    runCommand(budget, (change) =>
      change.insertRow('rules', {
        conditions_op: 'and',
        conditions: JSON.stringify([{ field: 'notes', op: 'contains', value: 'Reconciliation' }]),
        actions: JSON.stringify([{ op: 'set', field: 'category', value: categoryId }]),
      }),
    );

    expect(readTransaction(createAdjustment()).categoryId).toBe(categoryId);
  });
});

describe('findLastReconciledDate', () => {
  it.each([
    [String(new Date('2027-01-03T12:00').getTime()), '2027-01-03'],
    ['yesterday', null],
    [null, null],
  ])('reads %j as %j', (storedText, expectedDate) => {
    runCommand(budget, (change) => change.updateRow('accounts', accountId, { last_reconciled: storedText }));

    expect(findLastReconciledDate(budget.database, accountId)).toBe(expectedDate);
  });
});
