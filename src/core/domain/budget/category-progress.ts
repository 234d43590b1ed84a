import { toStoredMonth, type Month } from '../../foundation/dates/month';
import { negateAmount, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { getBudgetTable, type BudgetType } from './budget-type';
import type { BudgetAmounts, CategoryMonth } from './get-budget-month';

/** An amount to budget in one month or, with `isLongTerm`, a balance to reach. */
export interface CategoryGoal {
  amount: Amount;
  isLongTerm: boolean;
}

/** What the templates of a category specify for one month. */
export interface CategoryNeed {
  categoryId: string;
  /** The amount to budget. Null when the category has only a balance goal or a remainder. */
  amount: Amount | null;
  balanceGoal: Amount | null;
}

/** Returns the monthly goal of `need` until `budgeted` reaches it, and then the balance goal if there is one. */
export function getNextGoal({ amount, balanceGoal }: CategoryNeed, budgeted: Amount): CategoryGoal | null {
  if (amount !== null && (budgeted < amount || balanceGoal === null)) {
    return { amount, isLongTerm: false };
  }
  return balanceGoal === null ? null : { amount: balanceGoal, isLongTerm: true };
}

/** Returns the goals that applying templates has stored on the budget rows of `month`. */
export function getGoalsByCategoryId(
  database: Database,
  budgetType: BudgetType,
  month: Month,
): Map<string, CategoryGoal> {
  const rows = database.selectRows<{ category: string; goal: Amount; long_goal: number | null }>(
    `SELECT category, goal, long_goal FROM ${getBudgetTable(budgetType)} WHERE month = ? AND typeof(goal) = 'integer'`,
    [toStoredMonth(month)],
  );
  return new Map(rows.map((row) => [row.category, { amount: row.goal, isLongTerm: row.long_goal === 1 }]));
}

/**
 * Returns the amount that `goal` still needs, or 0 when it is funded. A long-term goal counts `balance`, and a monthly
 * goal counts `budgeted`.
 */
export function calculateGoalShortfall(goal: CategoryGoal, { balance, budgeted }: BudgetAmounts): Amount {
  return Math.max(0, goal.amount - (goal.isLongTerm ? balance : budgeted));
}

export type CategoryStatus = 'overspent' | 'underfunded' | 'funded' | 'neutral';

/** Converts the signed sum `spent` to the amount spent or, with `isIncome`, the amount received. */
export function toActivity(spent: Amount, isIncome: boolean): Amount {
  return isIncome ? spent : negateAmount(spent);
}

type CategoryWithGoal = CategoryMonth & { goal: CategoryGoal | null };

/** Returns whether `budgeted` is below a monthly `goal`. A balance goal has no due date, so it never underfunds. */
export function isUnderfunded({ goal, budgeted }: CategoryWithGoal): boolean {
  return goal !== null && !goal.isLongTerm && budgeted < goal.amount;
}

export function getCategoryStatus(category: CategoryWithGoal & { isOwed: boolean }): CategoryStatus {
  if (category.balance < 0 && !category.isIncome && !category.isOwed) {
    return 'overspent';
  }
  if (isUnderfunded(category)) {
    return 'underfunded';
  }
  return category.goal !== null && calculateGoalShortfall(category.goal, category) === 0 ? 'funded' : 'neutral';
}

/** Returns the used fraction of `budgeted` plus `carried`, from 0 to 1, or with `isInverse` the remaining fraction. */
export function calculateProgress(
  { budgeted, carried, spent, isIncome }: Pick<CategoryMonth, 'budgeted' | 'carried' | 'spent' | 'isIncome'>,
  isInverse: boolean,
): number {
  const funds = budgeted + carried;
  const activity = toActivity(spent, isIncome);
  if (funds <= 0) {
    const isFull = isInverse ? activity < funds : activity > funds;
    return isFull ? 1 : 0;
  }
  const usedFraction = Math.min(1, Math.max(0, activity / funds));
  return isInverse ? 1 - usedFraction : usedFraction;
}
