import { getBudgetTable, getBudgetType } from '../../domain/budget/budget-type';
import { writeBudgetRows } from '../../domain/budget/write-budget-rows';
import { getMonth, toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { planCleanup } from './plan-cleanup';

/**
 * Writes the result of `planCleanup`. It assigns the amounts instead of adjusting them, so a month that two clients
 * clean up is cleaned up once.
 */
export function applyCleanup(change: Change, month: Month): void {
  const { assignments, goals } = planCleanup(change.database, month, getMonth(change.today));
  writeBudgetRows(
    change,
    assignments.map((assignment) => ({ ...assignment, month })),
  );
  writeBudgetRows(
    change,
    goals.map(({ categoryId, amount }) => ({ month, categoryId, cleanupGoal: amount })),
  );
}

/** Returns the goals that a cleanup of `month` has stored, by category id. Applying templates replaces them. */
export function getCleanupGoals(database: Database, month: Month): Map<string, Amount> {
  const rows = database.selectRows<{ category: string; goal: Amount }>(
    `SELECT category, goal FROM ${getBudgetTable(getBudgetType(database))}
     WHERE month = ? AND long_goal = 0 AND typeof(goal) = 'integer'`,
    [toStoredMonth(month)],
  );
  return new Map(rows.map(({ category, goal }) => [category, goal]));
}
