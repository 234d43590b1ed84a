// Each edit receives a budget and the ids of `insertConflictRows`.
import { closeAccount } from '../../src/core/domain/account-closing/close-account';
import { getMonthNoteId } from '../../src/core/domain/budget/budget-notes';
import { moveMoney } from '../../src/core/domain/budget/move-money';
import { adjustAmount } from '../../src/core/domain/budget/write-budget-rows';
import { addCalendarDays } from '../../src/core/foundation/dates/calendar-date';
import { undoHistoryEntry } from '../../src/core/sync/undo/undo-history-entry';
import { setNote } from '../../src/core/domain/preferences/notes';
import { postOccurrence } from '../../src/core/domain/schedules/post-occurrence';
import { getTransaction } from '../../src/core/domain/transactions/transaction-queries';
import { insertTransfer } from './builders';
import { listPostedTransactions } from './schedule-builders';
import { runCommand } from './test-budget';
import { editTransaction, getLatestHistoryEntryId, removeTransaction } from './transaction-builders';

export const createPurchaseEdit = (getPatch) => (budget, ids) => editTransaction(budget, ids.purchaseId, getPatch(ids));
const createCommandEdit = (command) => (budget, ids) => runCommand(budget, (change) => command(change, ids));

export const createUndoneEdit = (edit) => (budget, ids) => {
  edit(budget, ids);
  return undoHistoryEntry(budget, getLatestHistoryEntryId(budget));
};

export const EDITS = {
  makeTransfer: createPurchaseEdit(({ savingsPayeeId }) => ({ payeeId: savingsPayeeId })),
  setCategory: createPurchaseEdit(({ foodId }) => ({ categoryId: foodId })),
  setAmount: createPurchaseEdit(() => ({ amount: -6000 })),
  setDate: createPurchaseEdit(({ date }) => ({ date: addCalendarDays(date, -31) })),
  setAccount: createPurchaseEdit(({ savingsId }) => ({ accountId: savingsId })),
  splitPurchase: createPurchaseEdit(({ foodId, funId }) => ({
    children: [
      { amount: -3000, categoryId: foodId },
      { amount: -2000, categoryId: funId },
    ],
  })),
  removeSplit: createPurchaseEdit(({ foodId }) => ({ children: [], categoryId: foodId })),
  addLine(budget, { purchaseId, rentId }) {
    const [firstLine, secondLine] = getTransaction(budget.database, purchaseId).children;
    const children = [
      { id: firstLine.id, amount: -3000 },
      { id: secondLine.id, amount: -1500 },
      { amount: -500, categoryId: rentId },
    ];
    editTransaction(budget, purchaseId, { children });
  },
  deletePurchase: (budget, { purchaseId }) => removeTransaction(budget, purchaseId),
  moveToFun: createCommandEdit((change, { month, foodId, funId }) =>
    moveMoney(change, { month, sourceCategoryId: foodId, targetCategoryId: funId, amount: 3000 }),
  ),
  moveToRent: createCommandEdit((change, { month, foodId, rentId }) =>
    moveMoney(change, { month, sourceCategoryId: foodId, targetCategoryId: rentId, amount: 2000 }),
  ),
  addToFood: createCommandEdit((change, { month, foodId }) =>
    adjustAmount(change, { month, categoryId: foodId, difference: 1000 }),
  ),
  writeMonthNote: createCommandEdit((change, { month }) => setNote(change, getMonthNoteId(month), 'Save for the trip')),
  postBill: createCommandEdit((change, { scheduleId, date }) =>
    postOccurrence(change, scheduleId, { occurrenceDate: date }),
  ),
  postAndReconcileBill(budget, ids) {
    EDITS.postBill(budget, ids);
    const [{ id }] = listPostedTransactions(budget, ids.scheduleId);
    editTransaction(budget, id, { amount: -7350 });
    editTransaction(budget, id, { isCleared: true, isReconciled: true });
  },
  closeSavings: createCommandEdit((change, { savingsId, checkingId }) =>
    closeAccount(change, savingsId, { accountId: checkingId }),
  ),
  transferToSavings: (budget, { date, checkingId, savingsId }) =>
    insertTransfer(budget, { date, amount: 2000, fromAccountId: checkingId, toAccountId: savingsId }),
};
