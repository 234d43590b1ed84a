import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, listMonths } from '../../foundation/dates/month';
import { AppError } from '../../foundation/errors/app-error';
import { throwIfRejected } from '../../foundation/errors/result';
import { validateName } from '../../foundation/errors/validate-name';
import type { Amount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import { deriveAvailableId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { listAccounts } from '../accounts/list-accounts';
import { getMaxMonth } from '../budget/month-range';
import { writeBudgetRows } from '../budget/write-budget-rows';
import { createOwedCategory, getOwedCategoryId } from '../categories/owed-category';
import { createPayeeResolver } from '../payees/create-payee';
import { createTransaction } from '../transactions/create-transaction';
import type { TransactionDraft } from '../transactions/transaction-draft';
import type { Debt } from './list-debts';

export interface Repayment {
  debtorId: string | null;
  accountId: string;
  date: CalendarDate;
  amount: Amount;
}

/** Creates the owed category with `name` and turns its rollover on, unless it exists. Returns its id. */
export function ensureOwedCategory(change: Change, name: string): string {
  const categoryId = getOwedCategoryId(change.database);
  if (!isLiveRow(change.database, 'categories', categoryId)) {
    createOwedCategory(change, name);
    enableCarryover(change, change.today);
  }
  return categoryId;
}

/** Returns the id of the payee `name`. A new payee has a derived id, so two devices that add a debtor add one. */
export function ensureDebtor(change: Change, name: string): string {
  throwIfRejected(validateName(name, []));
  return createPayeeResolver(change, { shouldDeriveIds: true })(name);
}

/** If the saved `draft` uses the owed category, makes that category roll over from the month of `draft` on. */
export function rollOverOwedAmounts(change: Change, draft: TransactionDraft): void {
  const owedCategoryId = getOwedCategoryId(change.database);
  if ([draft, ...(draft.children ?? [])].some(({ categoryId }) => categoryId === owedCategoryId)) {
    enableCarryover(change, draft.date);
  }
}

/** Adds `repayment` as a deposit. Two devices that record equal repayments before they sync add one. */
export function recordRepayment(change: Change, repayment: Repayment): void {
  const { database } = change;
  const { debtorId, accountId, date, amount } = repayment;
  const id = deriveTransactionId(database, ['repayment', String(debtorId), accountId, date, String(amount)]);
  createTransaction(change, {
    id,
    accountId,
    date,
    amount,
    payeeId: debtorId,
    categoryId: getOwedCategoryId(database),
  });
  enableCarryover(change, date);
}

/**
 * Moves the balance of `debt` to `categoryId` with a split of 0 that is dated today, so no account balance and no
 * earlier month changes. Two devices that write off the same items add one split.
 */
export function writeOffDebt(change: Change, debt: Debt, categoryId: string): void {
  const { database } = change;
  createTransaction(change, {
    id: deriveTransactionId(database, ['write-off', String(debt.balance), ...debt.items.map(({ id }) => id)]),
    accountId: chooseAccountId(database, debt),
    date: change.today,
    amount: 0,
    payeeId: debt.debtorId,
    isCleared: true,
    children: [
      { amount: debt.balance, categoryId: getOwedCategoryId(database) },
      { amount: -debt.balance, categoryId },
    ],
  });
}

/** Returns the account of the newest item of `debt` if it is open, or else the first open on-budget account. */
function chooseAccountId(database: Database, debt: Debt): string {
  const accounts = listAccounts(database).filter(({ isClosed, isOffBudget }) => !isClosed && !isOffBudget);
  const account = accounts.find(({ id }) => id === debt.items.at(-1)?.accountId) ?? accounts[0];
  if (account === undefined) {
    throw new AppError('accountDeleted', 'A write-off needs an open on-budget account');
  }
  return account.id;
}

function deriveTransactionId(database: Database, parts: string[]): string {
  return deriveAvailableId(parts, (id) => database.selectRow('SELECT 1 FROM transactions WHERE id = ?', [id]) === null);
}

/**
 * Actual stores the rollover flag for each month, and its own switch sets only the next 12. This sets every month that
 * it calculates, so a debt that stays open for longer does not become overspending.
 */
function enableCarryover(change: Change, startDate: CalendarDate): void {
  const categoryId = getOwedCategoryId(change.database);
  const months = listMonths(getMonth(startDate), getMaxMonth(getMonth(change.today)));
  writeBudgetRows(
    change,
    months.map((month) => ({ month, categoryId, hasCarryover: true })),
  );
}
