import { listAccounts } from '../../domain/accounts/list-accounts';
import { getBudgetMonth } from '../../domain/budget/get-budget-month';
import { findCategory, listCategoryGroups } from '../../domain/categories/list-category-groups';
import { getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import type { Budget } from '../../storage/changes/budget';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Database } from '../../storage/database/database';
import type { BalanceRequest } from './invocation';

export interface ShortcutEntity {
  /** `<fileId>/<rowId>`. A copy of a budget has the same row ids, and a shortcut must not write to the wrong one. */
  id: string;
  title: string;
}

export interface ShortcutEntities {
  accounts: ShortcutEntity[];
  categories: ShortcutEntity[];
}

/** The choices of the account and category pickers in Shortcuts and Siri. */
export interface ShortcutCatalog {
  setEntities(entities: ShortcutEntities): Promise<void>;
}

export function listShortcutEntities(database: Database): ShortcutEntities {
  const { fileId } = getSyncState(database);
  // The system rejects the whole catalog when one title is blank.
  const toEntities = (rows: { id: string; name: string }[]): ShortcutEntity[] =>
    rows.filter(({ name }) => name.trim() !== '').map(({ id, name }) => ({ id: `${fileId}/${id}`, title: name }));
  const visibleCategories = listCategoryGroups(database)
    .filter((group) => !group.isHidden)
    .flatMap((group) => group.categories)
    .filter((category) => !category.isHidden);
  return {
    accounts: toEntities(listAccounts(database).filter((account) => !account.isClosed)),
    categories: toEntities(visibleCategories),
  };
}

export function parseEntityId(entityId: string): { fileId: string; rowId: string } {
  const separatorIndex = entityId.indexOf('/');
  return { fileId: entityId.slice(0, separatorIndex), rowId: entityId.slice(separatorIndex + 1) };
}

/**
 * Returns the row id in `entityId`, or null when that is absent or belongs to another budget. The row may have been
 * deleted.
 */
export function findEntityRowId(database: Database, entityId: string | undefined): string | null {
  const { fileId, rowId } = parseEntityId(entityId ?? '');
  return fileId === getSyncState(database).fileId ? rowId : null;
}

/** Returns the formatted balance of the requested account or category, or null when the budget lacks it. */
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
