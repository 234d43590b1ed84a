import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { CategoryGroup } from '../categories/list-category-groups';
import { getOwedCategoryId } from '../categories/owed-category';
import { isBudgetable } from './budget-type';
import { getGoalsByCategoryId, getNextGoal, type CategoryGoal, type CategoryNeed } from './category-progress';
import { listExcludedCategoryIds } from './excluded-categories';
import {
  filterCountedItems,
  getBudgetMonth,
  listCountedCategories,
  type BudgetAmounts,
  type BudgetMonth,
  type CategoryMonth,
} from './get-budget-month';

/** The scheduled outflows of a category in one month that are not paid yet. */
export interface DueBills {
  categoryId: string;
  /** Their total, which is positive. */
  amount: Amount;
  /** Their distinct dates, earliest first. */
  dates: CalendarDate[];
}

export interface CategoryForecasts {
  needs: CategoryNeed[];
  dueBills: DueBills[];
}

export interface CategoryView extends CategoryMonth {
  goal: CategoryGoal | null;
  dueBills: DueBills | null;
  isBudgetable: boolean;
  isExcludedFromSpent: boolean;
  /** The owed category while it rolls over. Its negative balance is not overspending. */
  isOwed: boolean;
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

/**
 * Returns the result of `getBudgetMonth` with the goals and the Spent totals that the Budget tab displays. The needs in
 * `forecasts` replace the stored goals, which are only as recent as the last run of the templates.
 */
export function getBudgetView(
  database: Database,
  month: Month,
  currentMonth: Month,
  forecasts: CategoryForecasts | null = null,
): BudgetView {
  const budgetMonth = getBudgetMonth(database, month, currentMonth);
  const { budgetType } = budgetMonth;
  const storedGoals = forecasts === null ? getGoalsByCategoryId(database, budgetType, month) : null;
  const needs = new Map(forecasts?.needs.map((need) => [need.categoryId, need]));
  const dueBills = new Map(forecasts?.dueBills.map((bills) => [bills.categoryId, bills]));
  const excludedIds = new Set(listExcludedCategoryIds(database));
  const owedCategoryId = getOwedCategoryId(database);

  function getGoal({ id, budgeted }: CategoryMonth): CategoryGoal | null {
    const need = needs.get(id);
    return need === undefined ? (storedGoals?.get(id) ?? null) : getNextGoal(need, budgeted);
  }

  const groups = budgetMonth.groups.map((group): GroupView => {
    const categories = group.categories.map((category): CategoryView => ({
      ...category,
      goal: isBudgetable(budgetType, category) ? getGoal(category) : null,
      dueBills: dueBills.get(category.id) ?? null,
      isBudgetable: isBudgetable(budgetType, category),
      isExcludedFromSpent: excludedIds.has(category.id),
      isOwed: category.id === owedCategoryId && category.hasCarryover,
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
