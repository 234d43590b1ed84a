import type { CategoryNeed } from '../../domain/budget/category-progress';
import {
  getBudgetMonth,
  listCountedCategories,
  type BudgetMonth,
  type CategoryMonth,
} from '../../domain/budget/get-budget-month';
import { calculateUnassignedAmount, type Assignment } from '../../domain/budget/unassigned-amount';
import { writeBudgetRows } from '../../domain/budget/write-budget-rows';
import { getMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import type { PrioritizedNeed } from './calculate-needs';

export interface Shortfall {
  category: CategoryMonth;
  /** The need minus the budgeted amount. It is positive. */
  amount: Amount;
}

/** Lists the expense categories of `budgetMonth` that have less budgeted than they need. */
export function listShortfalls(budgetMonth: BudgetMonth, needs: readonly CategoryNeed[]): Shortfall[] {
  return compareWithNeeds(listCountedCategories(budgetMonth).expenseCategories, needs);
}

function compareWithNeeds(categories: CategoryMonth[], needs: readonly CategoryNeed[]): Shortfall[] {
  const neededAmounts = new Map(needs.map(({ categoryId, amount }) => [categoryId, amount]));
  return categories
    .map((category) => ({
      category,
      amount: (neededAmounts.get(category.id) ?? category.budgeted) - category.budgeted,
    }))
    .filter(({ amount }) => amount > 0);
}

/**
 * Returns the amounts that close the shortfalls, by ascending priority and then in the order of the categories, until
 * To Budget is 0. No amount is lower than the budgeted one. A tracking budget first gets the income that its templates
 * expect, and is limited by its projected savings.
 */
export function planNeedFunding(budgetMonth: BudgetMonth, needs: readonly PrioritizedNeed[]): Assignment[] {
  const incomeAssignments = compareWithNeeds(listCountedCategories(budgetMonth).incomeCategories, needs).map(
    ({ category, amount }) => ({ categoryId: category.id, amount: category.budgeted + amount }),
  );
  const requestsByCategoryId = new Map(needs.map(({ categoryId, requests }) => [categoryId, requests]));
  const steps = listShortfalls(budgetMonth, needs).flatMap(({ category, amount: shortfall }) =>
    (requestsByCategoryId.get(category.id) ?? []).map(({ priority, amount }) => ({
      category,
      priority,
      // A negative template at a later priority makes the need smaller than an earlier request.
      targetAmount: Math.min(amount, category.budgeted + shortfall),
    })),
  );

  const fundedAmounts = new Map<string, Amount>();
  let availableFunds = calculateUnassignedAmount(budgetMonth, incomeAssignments);
  for (const { category, targetAmount } of steps.sort((first, second) => first.priority - second.priority)) {
    const currentAmount = fundedAmounts.get(category.id) ?? category.budgeted;
    const addition = Math.min(targetAmount - currentAmount, availableFunds);
    if (addition > 0) {
      fundedAmounts.set(category.id, currentAmount + addition);
      availableFunds -= addition;
    }
  }
  return [...incomeAssignments, ...[...fundedAmounts].map(([categoryId, amount]) => ({ categoryId, amount }))];
}

/**
 * Writes the result of `planNeedFunding`. It assigns the amounts instead of adjusting them, so a month that two clients
 * fund is funded once.
 */
export function fundNeeds(change: Change, month: Month, needs: readonly PrioritizedNeed[]): void {
  const assignments = planNeedFunding(getBudgetMonth(change.database, month, getMonth(change.today)), needs);
  writeBudgetRows(
    change,
    assignments.map((assignment) => ({ ...assignment, month })),
  );
}
