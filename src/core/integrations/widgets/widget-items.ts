import { type } from 'arktype';
import { listAccounts } from '../../domain/accounts/list-accounts';
import { getBudgetMonth } from '../../domain/budget/get-budget-month';
import type { Database } from '../../storage/database/database';
import type { Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Setting } from '../../storage/settings/settings-store';

export const MAX_WIDGET_ITEM_COUNT = 8;
const DEFAULT_ITEM_COUNT = 4;

/** In display order. Null until the user chooses, which selects the first items of the budget. */
export type WidgetSelection = string[] | null;

const selectionSchema = type('string[] | null');

export const WIDGET_CATEGORY_IDS: Setting<WidgetSelection> = {
  key: 'widgetCategoryIds',
  schema: selectionSchema,
  defaultValue: null,
};

export const WIDGET_ACCOUNT_IDS: Setting<WidgetSelection> = {
  key: 'widgetAccountIds',
  schema: selectionSchema,
  defaultValue: null,
};

export interface WidgetItem {
  id: string;
  name: string;
  balance: Amount;
}

/** Returns the selected expense categories, without hidden and deleted ones. */
export function listWidgetCategories(database: Database, selection: WidgetSelection, month: Month): WidgetItem[] {
  const categories = getBudgetMonth(database, month, month)
    .groups.filter((group) => !group.isHidden && !group.isIncome)
    .flatMap((group) => group.categories)
    .filter((category) => !category.isHidden);
  return selectItems(categories, selection);
}

/** Returns the selected accounts, without closed and deleted ones. */
export function listWidgetAccounts(database: Database, selection: WidgetSelection): WidgetItem[] {
  const openAccounts = listAccounts(database).filter((account) => !account.isClosed);
  const onBudgetAccounts = openAccounts.filter((account) => !account.isOffBudget);
  return selectItems(selection === null ? onBudgetAccounts : openAccounts, selection);
}

function selectItems(items: WidgetItem[], selection: WidgetSelection): WidgetItem[] {
  return selection === null
    ? items.slice(0, DEFAULT_ITEM_COUNT)
    : selection.flatMap((selectedId) => items.filter(({ id }) => id === selectedId));
}
