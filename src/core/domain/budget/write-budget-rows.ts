import { getMonth, listMonths, toStoredMonth, type Month } from '../../foundation/dates/month';
import { assertValidAmount, type Amount } from '../../foundation/money/amount';
import type { Change, MergeOptions } from '../../storage/changes/change';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import { toFlag } from '../../storage/database/synced-tables';
import { getBudgetTable, getBudgetType } from './budget-type';
import { getMonthRange } from './month-range';

/** Fields that are absent keep their value. */
export interface BudgetRowUpdate {
  month: Month;
  categoryId: string;
  amount?: Amount;
  hasCarryover?: boolean;
  goal?: { amount: Amount | null; isLongTerm: boolean };
  /** The goal of a category that a cleanup has emptied. Actual stores it with `long_goal` 0 instead of null. */
  cleanupGoal?: Amount;
}

/** Writes `updates` to the table of the active budget type. Each pair of month and category may occur once. */
export function writeBudgetRows(
  change: Change,
  updates: readonly BudgetRowUpdate[],
  mergeOptions?: MergeOptions,
): void {
  const table = getBudgetTable(getBudgetType(change.database));
  const rows = updates.map(({ month, categoryId, amount, hasCarryover, goal, cleanupGoal }) => {
    assertValidAmount(amount ?? 0);
    const storedMonth = toStoredMonth(month);
    // Old files use another id format, so an existing row is found by its columns.
    const existingRow = change.database.selectRow<{ id: string }>(
      `SELECT id FROM ${table} WHERE month = ? AND category = ?`,
      [storedMonth, categoryId],
    );
    return {
      id: existingRow?.id ?? `${storedMonth}-${categoryId}`,
      month: storedMonth,
      category: categoryId,
      amount,
      ...(hasCarryover !== undefined && { carryover: toFlag(hasCarryover) }),
      ...(goal !== undefined && { goal: goal.amount, long_goal: goal.isLongTerm ? toFlag(true) : null }),
      ...(cleanupGoal !== undefined && { goal: cleanupGoal, long_goal: toFlag(false) }),
    };
  });
  change.writeRows(table, rows, mergeOptions);
}

export function assignAmount(change: Change, assignment: { month: Month; categoryId: string; amount: Amount }): void {
  writeBudgetRows(change, [assignment]);
}

/** Adds `difference` to the budgeted amount. Unlike an assignment, it combines with another client's concurrent edit. */
export function adjustAmount(
  change: Change,
  { month, categoryId, difference }: { month: Month; categoryId: string; difference: Amount },
  mergeOptions?: MergeOptions,
): void {
  const { budgeted } = getMonthInputs(change.database, getBudgetTable(getBudgetType(change.database)), month);
  const amount = (budgeted[categoryId] ?? 0) + difference;
  writeBudgetRows(change, [{ month, categoryId, amount }], { ...mergeOptions, isRelative: true });
}

/** Sets `hasCarryover` for `categoryId` in `month` and in every later month of the budget, as Actual does. */
export function setCarryover(
  change: Change,
  { month, categoryId, hasCarryover }: { month: Month; categoryId: string; hasCarryover: boolean },
): void {
  const { lastMonth } = getMonthRange(change.database, getMonth(change.today));
  writeBudgetRows(
    change,
    listMonths(month, lastMonth).map((laterMonth) => ({ month: laterMonth, categoryId, hasCarryover })),
  );
}
