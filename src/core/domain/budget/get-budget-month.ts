import type { Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { Category, CategoryGroup } from '../categories/list-category-groups';
import { isBudgetable, type BudgetType } from './budget-type';
import type { EnvelopeSummary } from './calculate-month-state';
import { getBudgetStructure, getMonthState } from './get-month-state';

export interface BudgetAmounts {
  budgeted: Amount;
  /** The signed sum of transactions: negative for spending, positive for income. */
  spent: Amount;
  balance: Amount;
}

export interface CategoryMonth extends Category, BudgetAmounts {
  /** The balance brought in from the previous month. */
  carried: Amount;
  hasCarryover: boolean;
}

type GroupMonth = CategoryGroup<CategoryMonth> & BudgetAmounts;

export interface BudgetMonth {
  month: Month;
  budgetType: BudgetType;
  groups: GroupMonth[];
  expenseTotals: BudgetAmounts;
  incomeTotals: BudgetAmounts;
  /** Null in a tracking budget. */
  envelope: EnvelopeSummary | null;
}

/** Returns every amount of `month`, as Actual calculates it. `currentMonth` bounds the budget's range of months. */
export function getBudgetMonth(database: Database, month: Month, currentMonth: Month): BudgetMonth {
  const structure = getBudgetStructure(database, currentMonth);
  const { budgetType } = structure;
  const { inputs, previous, state } = getMonthState(database, structure, month);

  let categoryOffset = 0;
  const groups = structure.groups.map((group): GroupMonth => {
    const categories = group.categories.map((category, index): CategoryMonth => ({
      ...category,
      budgeted: isBudgetable(budgetType, category) ? (inputs.budgeted[category.id] ?? 0) : 0,
      spent: inputs.spent[category.id] ?? 0,
      balance: state.balances[categoryOffset + index] ?? 0,
      carried: previous?.carriedOut[categoryOffset + index] ?? 0,
      hasCarryover: inputs.carryover[category.id] === 1,
    }));
    categoryOffset += categories.length;
    return { ...group, ...sumBudgetAmounts(filterCountedItems(budgetType, categories)), categories };
  });

  const { expenseCategories, incomeCategories } = listCountedCategories({ budgetType, groups });
  return {
    month,
    budgetType,
    groups,
    expenseTotals: sumBudgetAmounts(expenseCategories),
    incomeTotals: sumBudgetAmounts(incomeCategories),
    envelope: state.envelope,
  };
}

/** Returns the categories that a month's totals include. Actual counts only the first income group. */
export function listCountedCategories<Item extends Category>({
  budgetType,
  groups,
}: {
  budgetType: BudgetType;
  groups: CategoryGroup<Item>[];
}): { expenseCategories: Item[]; incomeCategories: Item[] } {
  const expenseGroups = filterCountedItems(budgetType, groups).filter((group) => !group.isIncome);
  return {
    expenseCategories: expenseGroups.flatMap((group) => filterCountedItems(budgetType, group.categories)),
    incomeCategories: filterCountedItems(budgetType, groups.find((group) => group.isIncome)?.categories ?? []),
  };
}

/** Returns the `items` that totals include: all in an envelope budget, and the visible ones in a tracking budget. */
export function filterCountedItems<Item extends { isHidden: boolean }>(budgetType: BudgetType, items: Item[]): Item[] {
  return budgetType === 'envelope' ? items : items.filter((item) => !item.isHidden);
}

function sumBudgetAmounts(items: BudgetAmounts[]): BudgetAmounts {
  return {
    budgeted: sumAmounts(items, (item) => item.budgeted),
    spent: sumAmounts(items, (item) => item.spent),
    balance: sumAmounts(items, (item) => item.balance),
  };
}
