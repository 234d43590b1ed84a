import {
  insertAccount,
  insertTransaction,
  readAccount,
  readCategoryMonth,
  readMonth,
  setBudgetRow,
} from '../../../../test/support/builders';
import { createConflictFixture, listNoticeReasons, listViolations } from '../../../../test/support/conflict-builders';
import { createPurchaseEdit, createUndoneEdit, EDITS } from '../../../../test/support/conflict-edits';
import { importBankRecords, runOnPendingImport } from '../../../../test/support/import-builders';
import { insertSchedule, listPostedTransactions } from '../../../../test/support/schedule-builders';
import { getStoredRow, listMessages, runCommand } from '../../../../test/support/test-budget';
import {
  editTransaction,
  getLatestHistoryEntryId,
  readTransactions,
} from '../../../../test/support/transaction-builders';
import { closeAccount } from '../../domain/account-closing/close-account';
import { calculateAccountsTotal, listAccounts } from '../../domain/accounts/list-accounts';
import { getMonthNoteId } from '../../domain/budget/budget-notes';
import { deleteCategory } from '../../domain/budget/delete-categories';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { saveFundingAutomation } from '../../planning/funding/funding-automation';
import { runDueFunding, runFundingNow } from '../../planning/funding/run-funding';
import { listHistoryEntries } from '../../domain/history/list-history-entries';
import { undoHistoryEntry } from '../undo/undo-history-entry';
import { approvePendingImport } from '../../imports/pending-import-commands';
import { getNote, setNote } from '../../domain/preferences/notes';
import { findTransaction } from '../../domain/transactions/transaction-queries';
import { coverDeficit } from '../../domain/budget/move-money';
import { CONFLICT_NOTICES } from './conflict-notices';
import { correctSentChanges, rebaseUnsentChanges } from './resolve-conflicts';

let fixture;

beforeEach(() => {
  fixture = createConflictFixture();
});

const readPurchase = () => findTransaction(fixture.first.database, fixture.purchaseId);
const readTotal = () => calculateAccountsTotal(listAccounts(fixture.first.database));
const readBalances = () => [fixture.checkingId, fixture.savingsId].map((id) => readAccount(fixture.first, id).balance);
const readMonthNote = () => getNote(fixture.first.database, getMonthNoteId(fixture.month));
const readCategories = (field) =>
  [fixture.foodId, fixture.funId, fixture.rentId].map((id) => readCategoryMonth(fixture.first, id)[field]);

/** `categoryKey` and `targetKey` name two category ids of the fixture. */
const createCategoryDeletion = (categoryKey, targetKey) => (budget, ids) =>
  runCommand(budget, (change) => deleteCategory(change, ids[categoryKey], ids[targetKey]));

/** Makes an edit that both clients have before they diverge. */
function shareEdit(edit) {
  const result = edit(fixture.first, fixture);
  fixture.syncClients(fixture.first, fixture.second);
  return result;
}

const SYNC_SEQUENCES = {
  rebaseUnsentChanges: ({ first, second, syncClients }) => syncClients(first, second),
  correctSentChanges({ first, second, syncClients, syncWithoutMerging }) {
    syncClients(first);
    correctSentChanges(second, syncWithoutMerging(second));
    syncClients(second, first);
  },
};

describe.each(Object.keys(SYNC_SEQUENCES))('%s', (sequenceName) => {
  /** `firstEdit` reaches the server first, so the second client resolves the conflict. */
  async function editConcurrently(firstEdit, secondEdit) {
    await firstEdit(fixture.first, fixture);
    await secondEdit(fixture.second, fixture);
    SYNC_SEQUENCES[sequenceName](fixture);
  }

  describe.each([
    ['in one sync order', editConcurrently],
    ['in the other sync order', (firstEdit, secondEdit) => editConcurrently(secondEdit, firstEdit)],
  ])('with compatible edits, %s', (_order, runEdits) => {
    it('gives both sides of a new transfer the new amount', async () => {
      await runEdits(EDITS.makeTransfer, EDITS.setAmount);

      expect(readBalances()).toEqual([100000 - 6000, 5000 + 6000]);
    });

    it('keeps both sides of a transfer that the other client made and undid', async () => {
      await runEdits(createUndoneEdit(EDITS.makeTransfer), EDITS.makeTransfer);

      expect(readBalances()).toEqual([100000 - 5000, 5000 + 5000]);
      expect(listViolations(fixture.first)).toEqual([]);
    });

    it('keeps a new counterpart uncleared after it was cleared and uncleared', async () => {
      await runEdits(EDITS.setAmount, (budget, ids) => {
        EDITS.makeTransfer(budget, ids);
        const { transferId } = findTransaction(budget.database, ids.purchaseId);
        editTransaction(budget, transferId, { isCleared: true });
        editTransaction(budget, transferId, { isCleared: false });
      });

      expect(findTransaction(fixture.first.database, readPurchase().transferId).isCleared).toBe(false);
    });

    it('balances a new split against a new amount with an uncategorized line', async () => {
      await runEdits(EDITS.setAmount, EDITS.splitPurchase);

      expect(readPurchase()).toMatchObject({
        amount: -6000,
        children: [{ amount: -3000 }, { amount: -2000 }, { amount: -1000, categoryId: null }],
      });
      expect(listNoticeReasons(fixture.second)).toEqual(['remainderAdded']);
    });

    it('gives the lines of a new split the new date', async () => {
      await runEdits(EDITS.setDate, EDITS.splitPurchase);

      expect(readPurchase().children).toMatchObject([{ date: '2026-12-15' }, { date: '2026-12-15' }]);
    });

    it('moves the lines of a new split to the new account', async () => {
      await runEdits(EDITS.setAccount, EDITS.splitPurchase);

      expect(readPurchase().children).toMatchObject(Array(2).fill({ accountId: fixture.savingsId }));
    });

    it('applies two moves from one category', async () => {
      await runEdits(EDITS.moveToFun, EDITS.moveToRent);

      expect(readCategories('budgeted')).toEqual([5000, 13000, 12000]);
      expect(readMonth(fixture.first).envelope.toBudget).toBe(105000 - 30000);
    });

    it('reports nothing when both edits apply', async () => {
      await runEdits(EDITS.moveToFun, EDITS.moveToRent);

      expect(listNoticeReasons(fixture.second)).toEqual([]);
    });

    it('applies a move and an addition', async () => {
      await runEdits(EDITS.moveToFun, EDITS.addToFood);

      expect(readCategories('budgeted')).toEqual([8000, 13000, 10000]);
    });

    it('applies only the move that was not undone', async () => {
      await runEdits(createUndoneEdit(EDITS.moveToFun), EDITS.moveToRent);

      expect(readCategories('budgeted')).toEqual([8000, 10000, 12000]);
    });

    it('applies two moves in a month without budget rows', async () => {
      fixture.month = '2027-02';

      await runEdits(EDITS.moveToFun, EDITS.moveToRent);

      expect(readCategoryMonth(fixture.first, fixture.foodId, '2027-02').budgeted).toBe(-5000);
    });

    it('keeps the month note and the line of a move', async () => {
      await runEdits(EDITS.writeMonthNote, EDITS.moveToFun);

      expect(readMonthNote().split('\n').sort()).toEqual([
        '- Reassigned 30.00 from Food → Fun on January 15',
        'Save for the trip',
      ]);
    });

    it('keeps the correction and the lock of a bill that both posted', async () => {
      fixture.scheduleId = shareEdit((budget) => insertSchedule(budget));

      await runEdits(EDITS.postAndReconcileBill, EDITS.postBill);

      expect(listPostedTransactions(fixture.first, fixture.scheduleId)).toMatchObject([
        { amount: -7350, isCleared: true, isReconciled: true },
      ]);
      expect(listNoticeReasons(fixture.second)).toEqual([]);
    });

    it('keeps the correction and the lock of an import that both approved', async () => {
      const listImported = (budget) => readTransactions(budget).filter(({ importedId }) => importedId !== null);
      async function approveImport(budget, { checkingId }) {
        await importBankRecords({ budget, accountId: checkingId }, { amount: '-400.00' });
        runOnPendingImport({ budget }, approvePendingImport);
      }

      await runEdits(async (budget, ids) => {
        await approveImport(budget, ids);
        editTransaction(budget, listImported(budget)[0].id, { amount: -7350, isReconciled: true });
      }, approveImport);

      expect(listImported(fixture.first)).toMatchObject([{ amount: -7350, isReconciled: true }]);
    });

    it('reopens an account that received a transfer while it was closed', async () => {
      await runEdits(EDITS.closeSavings, EDITS.transferToSavings);

      expect(readTotal()).toBe(100000);
      expect(listNoticeReasons(fixture.second)).toEqual(['accountReopened']);
    });

    it('restores an unused account that received a transfer while it was deleted', async () => {
      fixture.savingsId = shareEdit((budget) => insertAccount(budget, { name: 'Unused' }));
      const deleteAccount = (budget, { savingsId }) => runCommand(budget, (change) => closeAccount(change, savingsId));

      await runEdits(deleteAccount, EDITS.transferToSavings);

      expect(readTotal()).toBe(100000);
    });

    describe('and Fun overspent by 25.00', () => {
      const coverFun = (budget, { month, foodId, funId }) =>
        runCommand(budget, (change) =>
          coverDeficit(change, { month, sourceCategoryId: foodId, targetCategoryId: funId }),
        );

      beforeEach(() => {
        shareEdit((budget, { funId }) => insertTransaction(budget, { categoryId: funId, amount: -12500 }));
      });

      it('applies a cover and a move', async () => {
        await runEdits(coverFun, EDITS.moveToRent);

        expect(readCategories('budgeted')).toEqual([5500, 12500, 12000]);
      });

      it('covers the deficit once', async () => {
        await runEdits(coverFun, coverFun);

        expect(readCategories('budgeted')).toEqual([7500, 12500, 10000]);
      });
    });

    describe('and a due automation of 10.00 from Food to Fun', () => {
      const runNow = (budget) => runCommand(budget, runFundingNow);
      const runWhenDue = (budget) => runDueFunding(budget);

      beforeEach(() => {
        const { first, foodId, funId } = fixture;
        const terms = { sourceCategoryId: foodId, targetCategoryId: funId, mode: 'fixed', amount: 1000, runDay: 20 };
        shareEdit((budget) => runCommand(budget, (change) => saveFundingAutomation(change, null, terms)));
        first.clock.setToday('2027-01-20');
      });

      it('applies the run and a move', async () => {
        await runEdits(runWhenDue, EDITS.moveToRent);

        expect(readCategories('budgeted')).toEqual([7000, 11000, 12000]);
      });

      it('moves the money once when one client ran it by hand after a move', async () => {
        await runEdits(runWhenDue, (budget, ids) => [EDITS.moveToFun(budget, ids), runNow(budget)]);

        expect(readCategories('budgeted')).toEqual([6000, 14000, 10000]);
      });
    });
  });

  describe('with incompatible edits', () => {
    it.each([
      ['makeTransfer', 'deletePurchase', [95000, 10000], 'inconsistent'],
      ['deletePurchase', 'makeTransfer', [100000, 5000], 'deleted'],
      ['makeTransfer', 'setCategory', [95000, 10000], 'inconsistent'],
      ['setCategory', 'makeTransfer', [95000, 5000], 'inconsistent'],
      ['makeTransfer', 'splitPurchase', [95000, 10000], 'inconsistent'],
      ['makeTransfer', 'setAccount', [95000, 10000], 'inconsistent'],
      ['splitPurchase', 'setCategory', [95000, 5000], 'inconsistent'],
      ['closeSavings', 'closeSavings', [100000, 0], 'duplicate'],
    ])('keeps %s whole, and reports %s', async (firstName, secondName, expectedBalances, expectedReason) => {
      await editConcurrently(EDITS[firstName], EDITS[secondName]);

      expect(readBalances()).toEqual(expectedBalances);
      expect(listViolations(fixture.first)).toEqual([]);
      expect(listNoticeReasons(fixture.second)).toEqual([expectedReason]);
    });

    it.each([
      ['removeSplit', 'addLine', [-5000, 0, 0]],
      ['addLine', 'removeSplit', [-3000, -1500, -500]],
    ])('keeps %s and not %s', async (firstName, secondName, expectedSpending) => {
      shareEdit(EDITS.splitPurchase);

      await editConcurrently(EDITS[firstName], EDITS[secondName]);

      expect(readCategories('spent')).toEqual(expectedSpending);
      expect(listNoticeReasons(fixture.second)).toHaveLength(1);
    });

    it('leaves out both halves of a move to a category that the other client deleted', async () => {
      await editConcurrently(createCategoryDeletion('funId', 'rentId'), EDITS.moveToFun);

      expect(readMonth(fixture.first).envelope.toBudget).toBe(105000 - 30000);
      expect(listNoticeReasons(fixture.second)).toEqual(['deleted']);
    });

    it('leaves out the deletion of a category to which the other client moved money', async () => {
      await editConcurrently(EDITS.moveToFun, createCategoryDeletion('funId', 'rentId'));

      expect(readCategories('budgeted')).toEqual([7000, 13000, 10000]);
      expect(listNoticeReasons(fixture.second)).toEqual(['inconsistent']);
    });

    describe('and a move that follows a discarded one', () => {
      beforeEach(() =>
        editConcurrently(createCategoryDeletion('funId', 'foodId'), (budget, ids) => {
          EDITS.moveToFun(budget, ids);
          EDITS.moveToRent(budget, ids);
        }),
      );

      it('reports only the discarded move', () => {
        expect(listNoticeReasons(fixture.second)).toEqual(['deleted']);
      });

      it('keeps the note line of the applied move', () => {
        expect(readMonthNote()).toBe('- Reassigned 20.00 from Food → Rent on January 15');
      });
    });

    it.each([
      ['the same category into another one', 'funId', 'foodId', 'duplicate'],
      ['its target into the deleted category', 'rentId', 'funId', 'deleted'],
    ])(
      'keeps To Budget when one client deletes a category and the other deletes %s',
      async (_title, categoryKey, targetKey, expectedReason) => {
        await editConcurrently(
          createCategoryDeletion('funId', 'rentId'),
          createCategoryDeletion(categoryKey, targetKey),
        );

        expect(readMonth(fixture.first).envelope.toBudget).toBe(105000 - 30000);
        expect(listNoticeReasons(fixture.second)).toEqual([expectedReason]);
      },
    );

    it('keeps one of two different splits', async () => {
      const children = [{ amount: -1000 }, { amount: -1500 }, { amount: -2500 }];

      await editConcurrently(
        EDITS.splitPurchase,
        createPurchaseEdit(() => ({ children })),
      );

      expect(readPurchase().children).toMatchObject([{ amount: -3000 }, { amount: -2000 }]);
    });

    it('keeps the amount of a transaction that the other client reconciled', async () => {
      await editConcurrently(
        createPurchaseEdit(() => ({ isCleared: true, isReconciled: true })),
        EDITS.setAmount,
      );

      expect(readPurchase().amount).toBe(-5000);
      expect(listNoticeReasons(fixture.second)).toEqual(['reconciled']);
    });

    it('keeps the later of two typed budget amounts, and reports the replaced one', async () => {
      const assignFood =
        (amount) =>
        (budget, { foodId }) =>
          setBudgetRow(budget, { categoryId: foodId, amount });

      await editConcurrently(assignFood(15000), assignFood(12000));

      expect(readCategories('budgeted')[0]).toBe(12000);
      expect(fixture.second.settings.getValue(CONFLICT_NOTICES)).toMatchObject([
        { reason: 'replaced', details: { fieldChanges: [{ previousValue: 15000, value: 12000 }] } },
      ]);
    });

    it('keeps an amount that was typed after a move and equals the result of the other move', async () => {
      await editConcurrently(EDITS.moveToFun, (budget, ids) => {
        EDITS.moveToRent(budget, ids);
        setBudgetRow(budget, { categoryId: ids.foodId, amount: 10000 - 3000 });
      });

      expect(readCategories('budgeted')[0]).toBe(7000);
    });

    it('reports an amount that a later edit overwrote', async () => {
      EDITS.setAmount(fixture.second, fixture);

      await editConcurrently(
        createPurchaseEdit(() => ({ amount: -7000 })),
        () => {},
      );

      expect(readPurchase().amount).toBe(-7000);
      expect(listNoticeReasons(fixture.second)).toEqual(['overwritten']);
    });

    it('reports the deletion of a transaction that the other client edited', async () => {
      await editConcurrently(EDITS.setAmount, EDITS.deletePurchase);

      expect(readPurchase()).toBeNull();
      expect(listNoticeReasons(fixture.second)).toEqual(['replaced']);
    });

    it('reports nothing when both delete a transfer', async () => {
      shareEdit(EDITS.makeTransfer);

      await editConcurrently(EDITS.deletePurchase, EDITS.deletePurchase);

      expect(listNoticeReasons(fixture.second)).toEqual([]);
    });

    it('keeps and reports both versions of a line in a category note', async () => {
      const writeNote =
        (text) =>
        (budget, { foodId }) =>
          runCommand(budget, (change) => setNote(change, foodId, text));
      shareEdit(writeNote('#template 50'));

      await editConcurrently(writeNote('#template 60'), writeNote('#template 70'));

      expect(getNote(fixture.first.database, fixture.foodId)).toBe('#template 70\n#template 60');
      expect(listNoticeReasons(fixture.second)).toEqual(['notesCombined']);
    });

    it('applies a bulk edit to the rows that were not deleted', async () => {
      const otherId = shareEdit((budget) => insertTransaction(budget, { amount: -1000 }));
      const rows = [fixture.purchaseId, otherId].map((id) => ({ id, category: fixture.foodId }));

      await editConcurrently(EDITS.deletePurchase, (budget) =>
        runCommand(budget, (change) => change.writeRows('transactions', rows)),
      );

      expect(readCategories('spent')).toEqual([-1000, 0, 0]);
    });
  });
});

describe('a rebased change', () => {
  function rebaseEdit(receivedEdit, unsentEdit) {
    const { first, second, syncClients, receiveLog } = fixture;
    receivedEdit(first, fixture);
    unsentEdit(second, fixture);
    syncClients(first);
    receiveLog(second);
    rebaseUnsentChanges(second);
  }

  it('is not rebased again', () => {
    rebaseEdit(EDITS.moveToFun, EDITS.moveToRent);
    const messages = listMessages(fixture.second);

    rebaseUnsentChanges(fixture.second);

    expect(listMessages(fixture.second)).toEqual(messages);
  });

  it('merges with a further change that arrives before it is sent', () => {
    rebaseEdit(EDITS.moveToFun, EDITS.moveToRent);

    shareEdit(EDITS.moveToFun);

    expect(readCategories('budgeted')).toEqual([2000, 16000, 12000]);
  });

  it('can be undone without the other change', async () => {
    rebaseEdit(EDITS.moveToFun, EDITS.moveToRent);

    await undoHistoryEntry(fixture.second, getLatestHistoryEntryId(fixture.second));
    fixture.syncClients(fixture.second, fixture.first);

    expect(readCategories('budgeted')).toEqual([7000, 13000, 10000]);
  });

  it('leaves neither a message nor a History entry when it is rejected', () => {
    rebaseEdit(EDITS.deletePurchase, EDITS.makeTransfer);

    expect(listMessages(fixture.second)).toEqual(listMessages(fixture.first));
    expect(listHistoryEntries(fixture.second.database, 10)).toEqual([]);
  });

  it('is reported when it is a move of storage format 1, which recorded only the resulting amounts', () => {
    rebaseEdit(EDITS.moveToFun, (budget, ids) => {
      EDITS.moveToRent(budget, ids);
      budget.database.runStatement(
        `UPDATE client_history SET row_changes = replace(row_changes, ',"isRelative":true', '')`,
      );
    });

    expect(listNoticeReasons(fixture.second)).toEqual(['replaced']);
  });

  it('stays as it was when the last write of the rebase fails', () => {
    const { database } = fixture.second;
    database.runScript("CREATE TRIGGER fail BEFORE INSERT ON client_values BEGIN SELECT RAISE(FAIL, 'Disk full'); END");

    expect(() => rebaseEdit(EDITS.deletePurchase, EDITS.makeTransfer)).toThrow('Disk full');
    expect(countUnsentChanges(database)).toBe(1);
  });

  it('restores a rejected cell whose value came from a snapshot', () => {
    const { first, second, purchaseId, syncClients } = fixture;
    shareEdit(EDITS.setCategory);
    EDITS.makeTransfer(second, fixture);
    EDITS.deletePurchase(first, fixture);
    syncClients(first);
    fixture.receiveLog(second);
    second.database.runStatement('DELETE FROM messages_crdt WHERE value = ?', [`S:${fixture.foodId}`]);

    rebaseUnsentChanges(second);

    expect(getStoredRow(second, 'transactions', purchaseId).category).toBe(fixture.foodId);
  });
});
