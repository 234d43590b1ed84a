// Each builder commits one change with defaults for whatever a test leaves out, and returns the new id.
import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { getBudgetMonth } from '../../src/core/domain/budget/get-budget-month';
import { listCategoryGroups } from '../../src/core/domain/categories/list-category-groups';
import { writeBudgetRows } from '../../src/core/domain/budget/write-budget-rows';
import { toFlag } from '../../src/core/storage/database/synced-tables';
import { createPayee } from '../../src/core/domain/payees/create-payee';
import { findTransferPayee } from '../../src/core/domain/payees/payee-queries';
import { setPreference } from '../../src/core/domain/preferences/preferences';
import { createTransaction } from '../../src/core/domain/transactions/create-transaction';
import { getTransaction } from '../../src/core/domain/transactions/transaction-queries';
import { runCommand, TEST_MONTH, TEST_TODAY } from './test-budget';

export function insertAccount(budget, { name = 'Checking', isOffBudget = false, isClosed = false } = {}) {
  return runCommand(budget, (change) => {
    const id = change.insertRow('accounts', {
      name,
      offbudget: toFlag(isOffBudget),
      closed: toFlag(isClosed),
      sort_order: change.time,
    });
    createPayee(change, { name: '', transferAccountId: id });
    return id;
  });
}

export function insertCategoryGroup(budget, { name = 'Expenses', isIncome = false, isHidden = false } = {}) {
  return runCommand(budget, (change) =>
    change.insertRow('category_groups', {
      name,
      is_income: toFlag(isIncome),
      hidden: toFlag(isHidden),
      sort_order: change.time,
    }),
  );
}

/** Inserts a category at the end of group `groupId`, or of the first group with the same `isIncome`. */
export function insertCategory(
  budget,
  { name = 'Groceries', isIncome = false, isHidden = false, groupId = undefined } = {},
) {
  const targetGroupId =
    groupId ??
    listCategoryGroups(budget.database).find((group) => group.isIncome === isIncome)?.id ??
    insertCategoryGroup(budget, { name: isIncome ? 'Income' : 'Expenses', isIncome });
  return runCommand(budget, (change) => {
    const id = change.insertRow('categories', {
      name,
      cat_group: targetGroupId,
      is_income: toFlag(isIncome),
      hidden: toFlag(isHidden),
      sort_order: change.time,
    });
    change.insertRow('category_mapping', { id, transferId: id });
    return id;
  });
}

export function insertPayee(budget, { name = 'Corner Market' } = {}) {
  return runCommand(budget, (change) => createPayee(change, { name }));
}

/** Inserts a transaction into `fields.accountId`, or into the first account, which is created when there is none. */
export function insertTransaction(budget, fields = {}) {
  const accountId = fields.accountId ?? listAccounts(budget.database)[0]?.id ?? insertAccount(budget);
  return runCommand(budget, (change) =>
    createTransaction(change, { date: TEST_TODAY, amount: -1000, ...fields, accountId }),
  );
}

export function getTransferPayeeId(budget, accountId) {
  return findTransferPayee(budget.database, accountId).id;
}

/** Moves the positive `amount` between two accounts, which are created unless given. */
export function insertTransfer(
  budget,
  {
    amount = 5000,
    fromAccountId = insertAccount(budget),
    toAccountId = insertAccount(budget, { name: 'Savings' }),
    ...fields
  } = {},
) {
  const sourceId = insertTransaction(budget, {
    ...fields,
    accountId: fromAccountId,
    amount: -amount,
    payeeId: getTransferPayeeId(budget, toAccountId),
  });
  return { sourceId, counterpartId: getTransaction(budget.database, sourceId).transferId, fromAccountId, toAccountId };
}

/** Writes the `BudgetRowUpdate` `fields`, by default for `TEST_MONTH`. */
export function setBudgetRow(budget, fields) {
  runCommand(budget, (change) => writeBudgetRows(change, [{ month: TEST_MONTH, ...fields }]));
}

export function setPreferences(budget, preferences) {
  runCommand(budget, (change) =>
    Object.entries(preferences).forEach(([key, value]) => setPreference(change, key, value)),
  );
}

export function readMonth(budget, month = TEST_MONTH) {
  return getBudgetMonth(budget.database, month, TEST_MONTH);
}

export function readCategoryMonth(budget, categoryId, month = TEST_MONTH) {
  return readMonth(budget, month)
    .groups.flatMap((group) => group.categories)
    .find((category) => category.id === categoryId);
}

export function readAccount(budget, accountId) {
  return listAccounts(budget.database).find((account) => account.id === accountId);
}
