import { toStoredDate } from '../../src/core/foundation/dates/calendar-date';
import {
  getTransferPayeeId,
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
  insertTransfer,
} from './builders';
import { removeTransaction, writeRow } from './transaction-builders';

/** Inserts one transaction of each kind that a report treats differently, from November 2026 to February 2027. */
export function insertReportTransactions(budget) {
  const checkingId = insertAccount(budget);
  const savingsId = insertAccount(budget, { name: 'Savings' });
  const loanId = insertAccount(budget, { name: 'Loan', isOffBudget: true });
  const walletId = insertAccount(budget, { name: 'Wallet' });
  const groceriesId = insertCategory(budget);
  const groupId = insertCategoryGroup(budget, { name: 'Bills' });
  const carId = insertCategory(budget, { name: 'Car', groupId, isHidden: true });
  const salaryId = insertCategory(budget, { name: 'Salary', isIncome: true });
  const mergedCategoryId = insertCategory(budget, { name: 'Merged' });
  const deletedCategoryId = insertCategory(budget, { name: 'Deleted' });
  const payeeId = insertPayee(budget);
  const mergedPayeeId = insertPayee(budget, { name: 'Merged' });
  const insertRow = (date, amount, fields = {}) =>
    insertTransaction(budget, { accountId: checkingId, date, amount, ...fields });
  const insertTransferRows = (date, amount, toAccountId, fields = {}) =>
    insertTransfer(budget, { fromAccountId: checkingId, toAccountId, date, amount, ...fields });

  insertRow('2026-11-01', -900000, { accountId: loanId });
  insertRow('2026-11-30', -1100, { categoryId: groceriesId, payeeId });
  insertRow('2026-12-01', 500000, { categoryId: salaryId, notes: '#trip' });
  insertRow('2026-12-02', -8000, { categoryId: groceriesId, payeeId, notes: '#trip #food' });
  insertRow('2026-12-03', 1500, { categoryId: groceriesId, payeeId, notes: 'Refund ##trip' });
  insertRow('2026-12-10', -9300, {
    payeeId,
    notes: '#trip',
    children: [
      { amount: -5000, categoryId: groceriesId, notes: '#trip' },
      { amount: -4000 },
      { amount: -300, payeeId: getTransferPayeeId(budget, savingsId) },
    ],
  });
  insertRow('2026-12-16', -700, { categoryId: mergedCategoryId, payeeId: mergedPayeeId });
  insertRow('2026-12-17', -60, { categoryId: deletedCategoryId });
  insertRow('2026-12-18', 5, { accountId: walletId });
  insertRow('2026-12-19', -4400, { accountId: loanId, payeeId, notes: '#trip' });
  removeTransaction(budget, insertRow('2026-12-20', -77700, { categoryId: groceriesId }));
  insertTransferRows('2026-12-21', 20000, savingsId);
  insertTransferRows('2026-12-22', 30000, loanId, { categoryId: carId });
  const delayedTransfer = insertTransferRows('2026-12-31', 2500, savingsId);
  insertRow('2027-01-15', -2200, { categoryId: groceriesId });
  insertRow('2027-01-16', -330, { categoryId: groceriesId });
  insertRow('2027-02-01', -44, { categoryId: groceriesId });

  writeRow(budget, 'transactions', delayedTransfer.counterpartId, { date: 20270102 });
  writeRow(budget, 'accounts', walletId, { closed: 1 });
  writeRow(budget, 'category_mapping', mergedCategoryId, { transferId: groceriesId });
  writeRow(budget, 'categories', mergedCategoryId, { tombstone: 1 });
  writeRow(budget, 'categories', deletedCategoryId, { tombstone: 1 });
  writeRow(budget, 'payee_mapping', mergedPayeeId, { targetId: payeeId });
  writeRow(budget, 'payees', mergedPayeeId, { tombstone: 1 });
}

/** Inserts a transfer of `amount` between two new on-budget accounts, whose sides have different dates. */
export function insertDelayedTransfer(budget, { amount, sentDate, receivedDate }) {
  const { counterpartId } = insertTransfer(budget, { amount, date: sentDate });
  writeRow(budget, 'transactions', counterpartId, { date: toStoredDate(receivedDate) });
}
