import type { Change, MergeOptions } from '../../storage/changes/change';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import { toFlag } from '../../storage/database/synced-tables';
import { toStoredMonth, type Month } from '../../foundation/dates/month';
import { assertValidAmount, type Amount } from '../../foundation/money/amount';
import { getBudgetTable, getBudgetType } from './budget-type';

/** Fields that are absent keep their value. */
export interface BudgetRowUpdate {
  month: Month;
  categoryId: string;
  amount?: Amount;
  hasCarryover?: boolean;
  goal?: { amount: Amount | null; isLongTerm: boolean };
}

/** Writes to the table of the current budget type. Each month and category may occur once in `updates`. */
export function writeBudgetRows(
  change: Change,
  updates: readonly BudgetRowUpdate[],
  mergeOptions?: MergeOptions,
): void {
  const table = getBudgetTable(getBudgetType(change.database));
  const rows = updates.map(({ month, categoryId, amount, hasCarryover, goal }) => {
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
    };
  });
  change.writeRows(table, rows, mergeOptions);
}

export function assignAmount(change: Change, assignment: { month: Month; categoryId: string; amount: Amount }): void {
  writeBudgetRows(change, [assignment]);
}

/** Adds `difference` to the budgeted amount. Unlike an assignment, it combines with another device's concurrent edit. */
export function adjustAmount(
  change: Change,
  { month, categoryId, difference }: { month: Month; categoryId: string; difference: Amount },
  mergeOptions?: MergeOptions,
): void {
  const { budgeted } = getMonthInputs(change.database, getBudgetTable(getBudgetType(change.database)), month);
  const amount = (budgeted[categoryId] ?? 0) + difference;
  writeBudgetRows(change, [{ month, categoryId, amount }], { ...mergeOptions, isRelative: true });
}
