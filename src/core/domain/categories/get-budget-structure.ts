import type { Database } from '../../storage/database/database';
import type { Month } from '../../foundation/dates/month';
import { getBudgetType, type BudgetType } from '../budget/budget-type';
import { listCategoryGroups, type CategoryGroup } from './list-category-groups';
import { getFirstMonth, getMaxMonth } from '../budget/month-range';

/** What all months have in common. */
export interface BudgetStructure {
  budgetType: BudgetType;
  firstMonth: Month;
  maxMonth: Month;
  groups: CategoryGroup[];
}

const createStructureCache = (): { key?: string; structure?: BudgetStructure } => ({});

/** Cached until the connection writes any row, so that changing the month does not load the categories again. */
export function getBudgetStructure(database: Database, currentMonth: Month): BudgetStructure {
  const changedRowCount = database.selectRow<{ count: number }>('SELECT total_changes() AS count')?.count;
  const key = `${changedRowCount}/${currentMonth}`;
  const cache = database.getCache(createStructureCache);
  if (cache.structure === undefined || cache.key !== key) {
    cache.structure = {
      budgetType: getBudgetType(database),
      firstMonth: getFirstMonth(database, currentMonth),
      maxMonth: getMaxMonth(currentMonth),
      groups: listCategoryGroups(database),
    };
    cache.key = key;
  }
  return cache.structure;
}
