import { listAccounts } from '../../domain/accounts/list-accounts';
import { getBudgetMonth } from '../../domain/budget/get-budget-month';
import { findCategory } from '../../domain/categories/list-category-groups';
import type { Budget } from '../../storage/changes/budget';
import { getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import type { BalanceRequest } from './invocation';
import { findEntityRowId } from './shortcut-entities';

/** Null when `budget` does not have the requested account or category. */
export function getBalanceText(
  { database, clock }: Budget,
  { name, params }: BalanceRequest,
  moneyFormat: MoneyFormat,
): string | null {
  const rowId = findEntityRowId(database, params.entityId);
  if (name === 'getAccountBalance') {
    const account = listAccounts(database).find(({ id }) => id === rowId);
    return account ? formatMoney(account.balance, moneyFormat, { showSymbol: true }) : null;
  }
  const month = getMonth(getToday(clock));
  const category = findCategory(getBudgetMonth(database, month, month).groups, rowId);
  // An income category has no balance, so the answer is what it has received.
  return (
    category && formatMoney(category.isIncome ? category.spent : category.balance, moneyFormat, { showSymbol: true })
  );
}
