import { closeAccount, reopenAccount } from '../../src/core/domain/account-closing/close-account';
import { guardClosedAccounts } from '../../src/core/domain/account-closing/closed-balances';
import { getAccount } from '../../src/core/domain/accounts/list-accounts';
import { getMonthNoteId } from '../../src/core/domain/budget/budget-notes';
import { moveMoney } from '../../src/core/domain/budget/move-money';
import { commitChange } from '../../src/core/storage/changes/commit-change';
import { isLiveRow } from '../../src/core/storage/database/is-live-row';
import { addCalendarDays } from '../../src/core/foundation/dates/calendar-date';
import { undoHistoryEntry } from '../../src/core/sync/undo/undo-history-entry';
import { getNote } from '../../src/core/domain/preferences/notes';
import { CONFLICT_NOTICES } from '../../src/core/sync/conflicts/conflict-notices';
import { deleteTransaction } from '../../src/core/domain/transactions/delete-transaction';
import { updateTransaction } from '../../src/core/domain/transactions/update-transaction';
import { getTransferPayeeId, insertTransaction, readCategoryMonth } from './builders';
import { listViolations } from './conflict-builders';
import { listMessages } from './test-budget';
import { readTransactions } from './transaction-builders';

/** The editor rejects these edits too. */
const REJECTION_PATTERN = /transfers to its own account|is part of a split|do not add up|closed account/;

const createPatchEdit = (getPatch) => (change, step) => updateTransaction(change, step.transaction.id, getPatch(step));

/** Each receives a change and a step with a random transaction, account and category, and a unique amount. */
const RANDOM_EDITS = {
  setAmount(change, { transaction, amount, expected, budget }) {
    const children = transaction.children.map((line, index) => ({
      id: line.id,
      amount: index === 0 ? line.amount + amount - transaction.amount : line.amount,
    }));
    updateTransaction(change, transaction.id, { amount, children });
    return () => expected.amountEdits.push({ budget, amount, transactionId: transaction.id });
  },
  setDate: createPatchEdit(({ ids, amount }) => ({ date: addCalendarDays(ids.date, -(amount % 41)) })),
  setAccount: createPatchEdit(({ accountId }) => ({ accountId })),
  setCategory: createPatchEdit(({ categoryId }) => ({ categoryId })),
  toggleCleared: createPatchEdit(({ transaction }) => ({ isCleared: !transaction.isCleared })),
  toggleTransfer: createPatchEdit(({ transaction, payeeId }) => ({ payeeId: transaction.transferId ? null : payeeId })),
  removeSplit: createPatchEdit(() => ({ children: [] })),
  addLine: createPatchEdit(({ transaction, amount, categoryId, payeeId, random }) => {
    const [firstLine = { amount: transaction.amount }, ...otherLines] = transaction.children;
    const newLine = { amount, ...random.pickItem([{ categoryId }, { payeeId }]) };
    return { children: [{ ...firstLine, amount: firstLine.amount - amount }, ...otherLines, newLine] };
  }),
  removeTransaction: (change, { transaction }) => deleteTransaction(change, transaction.id),
  toggleSavings(change, { ids: { savingsId, checkingId } }) {
    const toggleAccount = getAccount(change.database, savingsId).isClosed ? reopenAccount : closeAccount;
    toggleAccount(change, savingsId, { accountId: checkingId });
  },
  moveFromFood(change, { ids: { month, foodId }, categoryId, amount, expected }) {
    moveMoney(change, { month, sourceCategoryId: foodId, targetCategoryId: categoryId, amount });
    return () => expected.movedAmounts.push(amount);
  },
};

/** Makes random edits of the few rows of `insertConflictRows`, and checks what must hold once all clients have synced. */
export function createRandomEditor(random, ids) {
  const expected = { movedAmounts: [], amountEdits: [] };
  const accountIds = [ids.checkingId, ids.savingsId];
  let editCount = 0;

  function pickTransaction(budget) {
    const listPurchases = () =>
      readTransactions(budget).filter(
        ({ id, accountId }) => accountIds.includes(accountId) && !ids.depositIds.includes(id),
      );
    if (listPurchases().length === 0) {
      insertTransaction(budget, { accountId: ids.checkingId, date: ids.date });
    }
    return random.pickItem(listPurchases().slice(0, 3));
  }

  /** Undoes one edit in six at once. */
  async function makeEdit(budget) {
    editCount += 1;
    const [transaction, accountId] = [pickTransaction(budget), random.pickItem(accountIds)];
    const otherAccountId = accountIds.find((id) => id !== transaction.accountId);
    const step = {
      ...{ budget, random, ids, expected, transaction, accountId },
      amount: editCount * 100 + 1,
      payeeId: getTransferPayeeId(budget, otherAccountId),
      categoryId: random.pickItem([ids.funId, ids.rentId]),
    };
    const [name, edit] = random.pickItem(Object.entries(RANDOM_EDITS));
    try {
      const { result: recordEdit, historyEntryId } = commitChange(
        budget,
        { type: 'text', text: `${name} ${step.amount}` },
        (change) => guardClosedAccounts(change, () => edit(change, step)),
      );
      if (historyEntryId !== null && random.nextInteger(1, 6) === 1) {
        await undoHistoryEntry(budget, historyEntryId);
      } else {
        recordEdit?.();
      }
    } catch (error) {
      expect(error.message).toMatch(REJECTION_PATTERN);
    }
  }

  /** Returns the actual and the expected value of each invariant. */
  function readInvariants(budget) {
    const readBudgeted = (categoryId) => readCategoryMonth(budget, categoryId, ids.month).budgeted;
    const movedAmount = expected.movedAmounts.reduce((sum, amount) => sum + amount, 0);
    const sentValues = new Set(listMessages(budget).map(({ value }) => value));
    const isReported = (edit) =>
      edit.budget.settings
        .getValue(CONFLICT_NOTICES)
        .some(({ description }) => description.text === `setAmount ${edit.amount}`);
    // An edit of a transaction that both clients went on to delete needs no report.
    const lostEdits = expected.amountEdits
      .filter(({ transactionId }) => isLiveRow(budget.database, 'transactions', transactionId))
      .filter((edit) => !sentValues.has(`N:${edit.amount}`) && !isReported(edit));
    return {
      actual: {
        violations: listViolations(budget),
        budgetedAmounts: [readBudgeted(ids.foodId), readBudgeted(ids.funId) + readBudgeted(ids.rentId)],
        moveLineCount: getNote(budget.database, getMonthNoteId(ids.month)).split('Reassigned').length - 1,
        unreportedAmounts: lostEdits.map(({ amount }) => amount),
      },
      expected: {
        violations: [],
        budgetedAmounts: [10000 - movedAmount, 20000 + movedAmount],
        moveLineCount: expected.movedAmounts.length,
        unreportedAmounts: [],
      },
    };
  }

  return { makeEdit, readInvariants };
}
