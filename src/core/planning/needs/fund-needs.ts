import type { CategoryNeed } from '../../domain/budget/category-progress';
import {
  getBudgetMonth,
  listCountedCategories,
  type BudgetMonth,
  type CategoryMonth,
} from '../../domain/budget/get-budget-month';
import { calculateUnassignedAmount, type Assignment } from '../../domain/budget/unassigned-amount';
import { writeBudgetRows } from '../../domain/budget/write-budget-rows';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { calculateNeeds, type PrioritizedNeed } from './calculate-needs';

interface Shortfall {
  category: CategoryMonth;
  /** The need minus the budgeted amount. It is positive. */
  amount: Amount;
}

/** Lists the expense categories of `budgetMonth` that have less budgeted than they need. */
export function listShortfalls(budgetMonth: BudgetMonth, needs: readonly CategoryNeed[]): Shortfall[] {
  return compareWithNeeds(listCountedCategories(budgetMonth).expenseCategories, needs);
}

/** Counts and sums the shortfalls of `month`. Returns null when there are none, or no funds for them. */
export async function findFundableShortfalls(
  database: Database,
  signal: AbortSignal | undefined,
  month: Month,
  today: CalendarDate,
): Promise<{ count: number; amount: Amount } | null> {
  const { needs } = await calculateNeeds(database, signal, month, today);
  const budgetMonth = getBudgetMonth(database, month, getMonth(today));
  const shortfalls = listShortfalls(budgetMonth, needs);
  return shortfalls.length > 0 && calculateUnassignedAmount(budgetMonth) > 0
    ? { count: shortfalls.length, amount: sumAmounts(shortfalls, ({ amount }) => amount) }
    : null;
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

interface NeedFunding extends Assignment {
  /** The part of `amount` that is not budgeted yet. It is 0 when the funds ran out before this category. */
  addition: Amount;
  remainingShortfall: Amount;
}

/**
 * Returns the new amount of each underfunded category, in the order of funding: by ascending priority and then by
 * position, until To Budget is 0. A tracking budget first gets the income that its templates expect, and is
 * limited by its projected savings.
 */
export function planNeedFunding(budgetMonth: BudgetMonth, needs: readonly PrioritizedNeed[]): NeedFunding[] {
  const incomeShortfalls = compareWithNeeds(listCountedCategories(budgetMonth).incomeCategories, needs);
  const incomeFundings = incomeShortfalls.map((shortfall) => toFunding(shortfall, shortfall.amount));
  const shortfalls = listShortfalls(budgetMonth, needs);
  const requestsByCategoryId = new Map(needs.map(({ categoryId, requests }) => [categoryId, requests]));
  const steps = shortfalls
    .flatMap((shortfall) =>
      (requestsByCategoryId.get(shortfall.category.id) ?? []).map((request) => ({ shortfall, request })),
    )
    .sort((first, second) => first.request.priority - second.request.priority);

  const additions = new Map<Shortfall, Amount>();
  let availableFunds = calculateUnassignedAmount(budgetMonth, incomeFundings);
  for (const { shortfall, request } of steps) {
    // A negative template at a later priority makes the need smaller than an earlier request.
    const requestedAddition = Math.min(request.amount - shortfall.category.budgeted, shortfall.amount);
    const previousAddition = additions.get(shortfall) ?? 0;
    const grantedAmount = Math.max(0, Math.min(requestedAddition - previousAddition, availableFunds));
    additions.set(shortfall, previousAddition + grantedAmount);
    availableFunds -= grantedAmount;
  }
  return [...incomeFundings, ...[...additions].map(([shortfall, addition]) => toFunding(shortfall, addition))];
}

function toFunding({ category, amount }: Shortfall, addition: Amount): NeedFunding {
  return {
    categoryId: category.id,
    amount: category.budgeted + addition,
    addition,
    remainingShortfall: amount - addition,
  };
}

/**
 * Writes the result of `planNeedFunding`. It assigns the amounts instead of adjusting them, so a month that two clients
 * fund is funded once.
 */
export function fundNeeds(change: Change, month: Month, needs: readonly PrioritizedNeed[]): void {
  const fundings = planNeedFunding(getBudgetMonth(change.database, month, getMonth(change.today)), needs);
  writeBudgetRows(
    change,
    fundings.filter(({ addition }) => addition > 0).map(({ categoryId, amount }) => ({ month, categoryId, amount })),
  );
}
