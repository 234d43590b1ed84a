import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
  readAccount,
  setPreferences,
} from '../../../../test/support/builders';
import { createTestBudget, runCommand } from '../../../../test/support/test-budget';
import { removeTransaction } from '../../../../test/support/transaction-builders';
import { moveTransactions, setTransactionDates, setTransactionPayees } from './bulk-edits';
import { findTransaction } from './transaction-queries';

const DATE = '2026-06-01';

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const readTransaction = (id) => findTransaction(budget.database, id);

function insertSplit(secondLineFields = {}) {
  const children = [{ amount: -600 }, { amount: -400, ...secondLineFields }];
  return readTransaction(insertTransaction(budget, { amount: -1000, children }));
}

describe('setTransactionPayees', () => {
  it('keeps the own payee of a split line', () => {
    const [payeeId, ownPayeeId] = ['Market', 'Florist'].map((name) => insertPayee(budget, { name }));
    const { id } = insertSplit({ payeeId: ownPayeeId });

    runCommand(budget, (change) => setTransactionPayees(change, [id], payeeId));

    expect(readTransaction(id)).toMatchObject({ payeeId, children: [{ payeeId }, { payeeId: ownPayeeId }] });
  });

  it('skips a transfer', () => {
    const payeeId = insertPayee(budget);
    const transfer = readTransaction(insertTransfer(budget).sourceId);

    runCommand(budget, (change) => setTransactionPayees(change, [transfer.id], payeeId));

    expect(readTransaction(transfer.id)).toEqual(transfer);
  });
});

describe('setTransactionDates', () => {
  it('changes the whole split of a line', () => {
    const { id, children } = insertSplit();

    runCommand(budget, (change) => setTransactionDates(change, [children[0].id], DATE));

    expect(readTransaction(id)).toMatchObject({ date: DATE, children: [{ date: DATE }, { date: DATE }] });
  });

  it.each([
    ['true', DATE],
    ['false', '2027-01-15'],
  ])('with sync-transfer-date %s dates the counterpart %s', (preference, expectedDate) => {
    setPreferences(budget, { 'sync-transfer-date': preference });
    const { sourceId, counterpartId } = insertTransfer(budget);

    runCommand(budget, (change) => setTransactionDates(change, [sourceId], DATE));

    expect(readTransaction(counterpartId).date).toBe(expectedDate);
  });

  it('rejects a date that Actual rejects', () => {
    const id = insertTransaction(budget);

    expect(() => runCommand(budget, (change) => setTransactionDates(change, [id], '1990-01-01'))).toThrow(
      expect.objectContaining({ code: 'invalidDate' }),
    );
  });
});

describe('moveTransactions', () => {
  function moveToNewAccount(ids, accountFields = {}) {
    const targetId = insertAccount(budget, { name: 'Cash', ...accountFields });
    runCommand(budget, (change) => moveTransactions(change, ids, targetId));
    return targetId;
  }

  it('moves a split with its lines', () => {
    const { id } = insertSplit();

    const moved = { accountId: moveToNewAccount([id]) };

    expect(readTransaction(id)).toMatchObject({ ...moved, children: [moved, moved] });
  });

  it('unlocks a reconciled transaction and keeps its category', () => {
    const categoryId = insertCategory(budget);
    const id = insertTransaction(budget, { categoryId, isCleared: true, isReconciled: true });

    moveToNewAccount([id]);

    expect(readTransaction(id)).toMatchObject({ categoryId, isCleared: true, isReconciled: false });
  });

  it('removes the category in an off-budget account', () => {
    const id = insertTransaction(budget, { categoryId: insertCategory(budget) });

    moveToNewAccount([id], { isOffBudget: true });

    expect(readTransaction(id).categoryId).toBeNull();
  });

  it('skips a transfer', () => {
    const { sourceId } = insertTransfer(budget, { fromAccountId: accountId });

    moveToNewAccount([sourceId]);

    expect(readTransaction(sourceId).accountId).toBe(accountId);
  });

  it('skips a transaction that was deleted meanwhile', () => {
    const ids = [-100, -20].map((amount) => insertTransaction(budget, { amount }));
    removeTransaction(budget, ids[0]);

    expect(readAccount(budget, moveToNewAccount(ids)).balance).toBe(-20);
  });
});
