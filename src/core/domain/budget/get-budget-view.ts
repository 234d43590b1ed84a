import type { Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { CategoryGroup } from '../categories/list-category-groups';
import { isBudgetable } from './budget-type';
import { getGoalsByCategoryId, type CategoryGoal } from './category-progress';
import { listExcludedCategoryIds } from './excluded-categories';
import {
  filterCountedItems,
  getBudgetMonth,
  listCountedCategories,
  type BudgetAmounts,
  type BudgetMonth,
  type CategoryMonth,
} from './get-budget-month';

export interface CategoryView extends CategoryMonth {
  goal: CategoryGoal | null;
  isBudgetable: boolean;
  isExcludedFromSpent: boolean;
}

export interface GroupView extends CategoryGroup<CategoryView>, BudgetAmounts {
  isBudgetable: boolean;
  /** `spent` without the excluded categories. */
  displayedSpent: Amount;
}

export interface BudgetView extends BudgetMonth {
  groups: GroupView[];
  /** `expenseTotals.spent` without the excluded categories. */
  displayedSpent: Amount;
}

/** Returns the result of `getBudgetMonth` with the goals and the Spent totals that the Budget tab displays. */
export function getBudgetView(database: Database, month: Month, currentMonth: Month): BudgetView {
  const budgetMonth = getBudgetMonth(database, month, currentMonth);
  const { budgetType } = budgetMonth;
  const goals = getGoalsByCategoryId(database, budgetType, month);
  const excludedIds = new Set(listExcludedCategoryIds(database));

  const groups = budgetMonth.groups.map((group): GroupView => {
    const categories = group.categories.map((category): CategoryView => ({
      ...category,
      goal: isBudgetable(budgetType, category) ? (goals.get(category.id) ?? null) : null,
      isBudgetable: isBudgetable(budgetType, category),
      isExcludedFromSpent: excludedIds.has(category.id),
    }));
    return {
      ...group,
      categories,
      isBudgetable: isBudgetable(budgetType, group),
      displayedSpent: sumDisplayedSpent(filterCountedItems(budgetType, categories)),
    };
  });
  const { expenseCategories } = listCountedCategories({ budgetType, groups });
  return { ...budgetMonth, groups, displayedSpent: sumDisplayedSpent(expenseCategories) };
}

function sumDisplayedSpent(categories: CategoryView[]): Amount {
  return sumAmounts(categories, ({ spent, isExcludedFromSpent }) => (isExcludedFromSpent ? 0 : spent));
}
