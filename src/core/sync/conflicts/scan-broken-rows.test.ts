import { insertTransaction, readAccount, readCategoryMonth } from '../../../../test/support/builders';
import { createConflictFixture, listViolations, repairAllRows } from '../../../../test/support/conflict-builders';
import { createUndoneEdit, EDITS } from '../../../../test/support/conflict-edits';
import { insertNotes } from '../../../../test/support/open-sync-client';
import { insertSchedule, listPostedTransactions } from '../../../../test/support/schedule-builders';
import { listMessages, runCommand } from '../../../../test/support/test-budget';
import { writeRow } from '../../../../test/support/transaction-builders';
import { getMonthNoteId } from '../../domain/budget/budget-notes';
import { getNote, setNote } from '../../domain/preferences/notes';
import { getTransaction } from '../../domain/transactions/transaction-queries';
import { scanBrokenRows } from './scan-broken-rows';

let fixture;

beforeEach(async () => {
  fixture = createConflictFixture();
  await Promise.all([fixture.first, fixture.second].map(({ database }) => scanBrokenRows(database)));
});

const listBrokenKinds = async (budget = fixture.first) =>
  (await scanBrokenRows(budget.database)).map(({ kind }) => kind);
const readBalances = () =>
  [fixture.checkingId, fixture.savingsId].map((id) => readAccount(fixture.first, id).leafBalance);
const readFoodAmount = () => readCategoryMonth(fixture.first, fixture.foodId).budgeted;
const readPurchase = () => getTransaction(fixture.first.database, fixture.purchaseId);

/**
 * Uploads the edits of both clients. The second client stands in for the official app, which uploads last and does not
 * merge.
 */
function uploadBoth() {
  const { first, second, syncWithoutMerging } = fixture;
  [first, second, first].forEach(syncWithoutMerging);
}

function editWithoutMerging(firstEdit, secondEdit) {
  firstEdit(fixture.first, fixture);
  secondEdit(fixture.second, fixture);
  uploadBoth();
}

describe('scanBrokenRows', () => {
  it.each(['makeTransfer', 'splitPurchase', 'closeSavings', 'moveToFun'])('lists nothing after %s', async (name) => {
    EDITS[name](fixture.first, fixture);

    expect(await listBrokenKinds()).toEqual([]);
  });

  it('does not list a line whose status differs from its parent’s', async () => {
    EDITS.splitPurchase(fixture.first, fixture);
    writeRow(fixture.first, 'transactions', fixture.purchaseId, { cleared: 1 });

    expect(await listBrokenKinds()).toEqual([]);
  });

  it('keeps a broken row past later checkpoints', async () => {
    editWithoutMerging(EDITS.splitPurchase, EDITS.setAmount);
    insertNotes(fixture.first, 1200);
    await listBrokenKinds();

    expect(await listBrokenKinds()).toEqual(['unbalancedSplit']);
  });

  it('finds a broken row of a snapshot, which has no messages', async () => {
    editWithoutMerging(EDITS.splitPurchase, EDITS.setAmount);
    fixture.first.database.runStatement('DELETE FROM messages_crdt');

    expect(await listBrokenKinds()).toEqual(['unbalancedSplit']);
  });

  it('does not read a transaction again until a message writes it', async () => {
    fixture.first.database.runStatement('UPDATE transactions SET isParent = 1');

    expect(await listBrokenKinds()).toEqual([]);
  });

  it('leaves out an ignored row', async () => {
    editWithoutMerging(EDITS.splitPurchase, EDITS.setAmount);
    const [{ key }] = await scanBrokenRows(fixture.first.database);

    expect(await scanBrokenRows(fixture.first.database, undefined, [key])).toEqual([]);
  });

  it('lists a row that two other clients broke, and writes nothing', async () => {
    const third = fixture.createClient();
    editWithoutMerging(EDITS.splitPurchase, EDITS.setAmount);

    fixture.syncClients(third);

    expect(await listBrokenKinds(third)).toEqual(['unbalancedSplit']);
    expect(listMessages(third)).toEqual(listMessages(fixture.first));
  });
});

describe('repairBrokenRows', () => {
  it.each([
    ['makeTransfer', 'deletePurchase', 'strayCounterpart', [100000, 5000]],
    ['makeTransfer', 'setCategory', 'transferCategory', [95000, 10000]],
    ['makeTransfer', 'setAmount', 'transferAmounts', [94000, 11000]],
    ['setAmount', 'makeTransfer', 'transferAmounts', [94000, 11000]],
    ['splitPurchase', 'setAmount', 'unbalancedSplit', [94000, 5000]],
    ['splitPurchase', 'setDate', 'splitFields', [95000, 5000]],
    ['splitPurchase', 'setAccount', 'splitFields', [100000, 0]],
    ['closeSavings', 'closeSavings', 'closedAccount', [105000, -5000]],
    ['closeSavings', 'transferToSavings', 'closedAccount', [98000, 2000]],
  ])('repairs %s and %s as %s', async (firstName, secondName, expectedKind, expectedBalances) => {
    editWithoutMerging(EDITS[firstName], EDITS[secondName]);
    expect(await listBrokenKinds()).toEqual([expectedKind]);

    await repairAllRows(fixture.first);

    expect(readBalances()).toEqual(expectedBalances);
    expect(listViolations(fixture.first)).toEqual([]);
  });

  it('deletes the line that was added to a removed split', async () => {
    editWithoutMerging(EDITS.splitPurchase, () => {});
    editWithoutMerging(EDITS.removeSplit, EDITS.addLine);

    await repairAllRows(fixture.first);

    expect(readCategoryMonth(fixture.first, fixture.rentId).spent).toBe(0);
  });

  it('keeps a purchase whose counterpart is gone', async () => {
    editWithoutMerging(createUndoneEdit(EDITS.makeTransfer), EDITS.makeTransfer);

    await repairAllRows(fixture.first);

    expect(readPurchase()).toMatchObject({ amount: -5000, payeeId: null, transferId: null });
  });

  it('keeps a cleared counterpart of a deleted transaction', async () => {
    EDITS.makeTransfer(fixture.first, fixture);
    writeRow(fixture.first, 'transactions', readPurchase().transferId, { cleared: 1 });
    editWithoutMerging(() => {}, EDITS.deletePurchase);

    await repairAllRows(fixture.first);

    expect(readBalances()).toEqual([100000, 10000]);
  });

  it('keeps the reconciled one of two postings', async () => {
    fixture.scheduleId = insertSchedule(fixture.first);
    editWithoutMerging(EDITS.postAndReconcileBill, (budget, { scheduleId }) =>
      insertTransaction(budget, { scheduleId }),
    );

    await repairAllRows(fixture.first);

    expect(listPostedTransactions(fixture.first, fixture.scheduleId)).toMatchObject([{ amount: -7350 }]);
  });

  it.each([
    ['splitPurchase', 'setAmount', () => readPurchase().children.length, 3],
    ['moveToFun', 'moveToRent', readFoodAmount, 5000],
  ])('repairs %s and %s once when two clients repair', async (firstName, secondName, readValue, expectedValue) => {
    const { first, second, syncClients } = fixture;
    editWithoutMerging(EDITS[firstName], EDITS[secondName]);
    expect(await listBrokenKinds(second)).toHaveLength(1);

    await Promise.all([first, second].map(repairAllRows));
    syncClients(first, second);

    expect(readValue()).toBe(expectedValue);
  });
});

describe('an upload that did not know of an earlier one', () => {
  const editInOrder = {
    later: editWithoutMerging,
    earlier(firstEdit, secondEdit) {
      secondEdit(fixture.second, fixture);
      editWithoutMerging(firstEdit, () => {});
    },
  };

  it.each(['later', 'earlier'])('is repaired to hold both moves when it was made %s', async (order) => {
    editInOrder[order](EDITS.moveToFun, EDITS.moveToRent);

    await repairAllRows(fixture.first);

    expect(readFoodAmount()).toBe(10000 - 3000 - 2000);
    expect(await listBrokenKinds()).toEqual([]);
  });

  it.each([
    ['later', 'writeMonthNote', 'moveToFun'],
    ['earlier', 'moveToFun', 'writeMonthNote'],
  ])('is repaired to hold the month note when it was made %s', async (order, firstName, secondName) => {
    editInOrder[order](EDITS[firstName], EDITS[secondName]);

    await repairAllRows(fixture.first);

    expect(getNote(fixture.first.database, getMonthNoteId(fixture.month))).toMatch(/Reassigned.*\nSave for the trip/);
  });

  it('is not confused with a move that followed a sync', async () => {
    editWithoutMerging(EDITS.moveToFun, () => {});
    editWithoutMerging(() => {}, EDITS.moveToRent);

    expect(await listBrokenKinds()).toEqual([]);
  });

  it('is not confused with a note that was cleared before the next move', async () => {
    editWithoutMerging(EDITS.moveToFun, () => {});
    runCommand(fixture.second, (change) => setNote(change, getMonthNoteId(fixture.month), ''));
    editWithoutMerging(() => {}, EDITS.moveToRent);

    expect(await listBrokenKinds()).toEqual([]);
  });
});
