import type { AccountKind } from '../domain/accounts/account-kind';
import { createAccount } from '../domain/accounts/create-account';
import { setBudgetType, type BudgetType } from '../domain/budget/budget-type';
import { createCategory } from '../domain/categories/category-commands';
import { createCategoryGroup, renameCategoryGroup } from '../domain/categories/category-group-commands';
import { setCurrency } from '../domain/preferences/format-preferences';
import type { Translator } from '../foundation/i18n/translator';
import type { Amount } from '../foundation/money/amount';
import { addDefaultCards } from '../reports/dashboards/default-cards';
import { listPages } from '../reports/dashboards/list-pages';
import { INCOME_GROUP_ID } from '../storage/budget-file/create-empty-database';
import type { Change } from '../storage/changes/change';
import type { NewCategoryGroup } from './starter-categories';

export interface BudgetSetup {
  /** Empty for a budget without a currency. */
  currencyCode: string;
  budgetType: BudgetType;
  groups: NewCategoryGroup[];
  firstAccount?: { name: string; kind: AccountKind; startingBalance: Amount };
}

/** Gives an empty budget its preferences, its categories, its first account and its dashboard. */
export function setUpBudget(change: Change, t: Translator, setup: BudgetSetup): void {
  setBudgetType(change, setup.budgetType);
  setCurrency(change, setup.currencyCode);
  renameCategoryGroup(change, INCOME_GROUP_ID, t('Income'));
  // Actual finds the category of a starting balance by its English name.
  addCategories(change, INCOME_GROUP_ID, [t('Income'), 'Starting Balances']);
  for (const { name, categoryNames } of setup.groups) {
    if (categoryNames.length > 0) {
      addCategories(change, createCategoryGroup(change, name), categoryNames);
    }
  }
  if (setup.firstAccount !== undefined) {
    createAccount(change, setup.firstAccount);
  }
  addDefaultCards(change, t, listPages(change.database)[0].id);
}

function addCategories(change: Change, groupId: string, names: string[]): void {
  // Each new category becomes the first of its group.
  [...names].reverse().forEach((name) => createCategory(change, { name, groupId }));
}
