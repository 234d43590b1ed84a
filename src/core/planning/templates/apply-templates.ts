import { getBudgetTable, getBudgetType } from '../../domain/budget/budget-type';
import { writeBudgetRows } from '../../domain/budget/write-budget-rows';
import type { Change } from '../../storage/changes/change';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { toStoredMonth, type Month } from '../../foundation/dates/month';
import { planTemplates, type TemplatePlan, type TemplateRun } from './plan-templates';

/**
 * Writes each category's amount and goal, and returns the plan. It writes nothing when the plan has an error. A caller
 * that has previewed `run` since the last commit passes that `plan`, which saves calculating it again.
 */
export function applyTemplates(
  change: Change,
  run: TemplateRun,
  plan: TemplatePlan = planTemplates(change.database, run, change.today),
): TemplatePlan {
  const { month } = run;
  if (plan.errors.length === 0) {
    writeBudgetRows(
      change,
      plan.assignments.map(({ categoryId, amount, goal }) => ({ month, categoryId, amount, goal })),
    );
    clearGoals(change, month, plan.categoryIdsWithoutTemplates);
  }
  return plan;
}

/** Clears the goals of `categoryIds` in `month`. It creates no budget row for a category that has none. */
export function clearGoals(change: Change, month: Month, categoryIds: string[]): void {
  const rows = change.database.selectRows<{ categoryId: string }>(
    `SELECT DISTINCT category AS categoryId FROM ${getBudgetTable(getBudgetType(change.database))}
     WHERE month = ? AND category IN (${VALUE_LIST_SQL}) AND goal IS NOT NULL`,
    [toStoredMonth(month), JSON.stringify(categoryIds)],
  );
  writeBudgetRows(
    change,
    rows.map(({ categoryId }) => ({ month, categoryId, goal: { amount: null, isLongTerm: false } })),
  );
}
