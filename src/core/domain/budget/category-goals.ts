import type { Database } from '../../storage/database/database';
import { toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getBudgetTable, type BudgetType } from './budget-type';
import type { BudgetAmounts } from './get-budget-month';

/** Applying a template stores the goal on the month's budget row. */
export interface CategoryGoal {
  amount: Amount;
  isLongTerm: boolean;
}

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

/** Zero when the goal is funded. A long-term goal counts the balance, and a monthly goal the budgeted amount. */
export function calculateGoalShortfall(goal: CategoryGoal, { balance, budgeted }: BudgetAmounts): Amount {
  return Math.max(0, goal.amount - (goal.isLongTerm ? balance : budgeted));
}
