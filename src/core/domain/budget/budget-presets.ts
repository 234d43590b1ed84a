import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import type { Change } from '../../storage/changes/change';
import type { ChangeDescription } from '../../storage/changes/change-description';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { listCategoryGroups } from '../categories/list-category-groups';
import { getBudgetTable, getBudgetType, isBudgetable } from './budget-type';
import { createAverageCalculator } from './calculate-category-average';
import { toActivity } from './category-progress';
import type { BudgetMonth } from './get-budget-month';
import type { Assignment } from './unassigned-amount';
import { writeBudgetRows } from './write-budget-rows';

const AVERAGE_MONTH_COUNTS = { threeMonthAverage: 3, sixMonthAverage: 6, twelveMonthAverage: 12 };

export type BudgetPreset = 'lastMonth' | 'zero' | keyof typeof AVERAGE_MONTH_COUNTS;

interface PresetRequest {
  preset: BudgetPreset;
  month: Month;
  currentMonth: Month;
}

/** Returns the amounts that `preset` would write. As in Actual, only `zero` includes hidden categories. */
export function planBudgetPreset(database: Database, { preset, month, currentMonth }: PresetRequest): Assignment[] {
  const budgetType = getBudgetType(database);
  const categories = listCategoryGroups(database)
    .flatMap((group) => group.categories.filter(({ isHidden }) => preset === 'zero' || !(isHidden || group.isHidden)))
    .filter((category) => isBudgetable(budgetType, category));
  switch (preset) {
    case 'zero':
      return categories.map(({ id }) => ({ categoryId: id, amount: 0 }));
    case 'lastMonth': {
      const { budgeted } = getMonthInputs(database, getBudgetTable(budgetType), addMonths(month, -1));
      // Actual leaves a category unchanged when it had no budget row last month.
      return categories
        .filter(({ id }) => id in budgeted)
        .map(({ id }) => ({ categoryId: id, amount: budgeted[id] ?? 0 }));
    }
    default: {
      const monthCount = AVERAGE_MONTH_COUNTS[preset];
      const calculateAverage = createAverageCalculator(database, { month, currentMonth, monthCount });
      return categories.map(({ id, isIncome }) => ({
        categoryId: id,
        amount: toActivity(calculateAverage(id), isIncome),
      }));
    }
  }
}

export function applyBudgetPreset(change: Change, { preset, month }: { preset: BudgetPreset; month: Month }): void {
  const assignments = planBudgetPreset(change.database, { preset, month, currentMonth: getMonth(change.today) });
  writeBudgetRows(
    change,
    assignments.map((assignment) => ({ ...assignment, month })),
  );
}

export function createPresetDescription(preset: BudgetPreset, month: Month): ChangeDescription {
  switch (preset) {
    case 'zero':
      return { type: 'setMonthToZero', month };
    case 'lastMonth':
      return { type: 'copyLastMonth', month };
    default:
      return { type: 'setMonthToAverage', month, monthCount: AVERAGE_MONTH_COUNTS[preset] };
  }
}

/** Returns the `assignments` that differ from the amounts budgeted in `budgetMonth`. */
export function filterChangedAssignments(budgetMonth: BudgetMonth, assignments: readonly Assignment[]): Assignment[] {
  const categories = budgetMonth.groups.flatMap((group) => group.categories);
  const budgetedAmounts = new Map(categories.map(({ id, budgeted }) => [id, budgeted]));
  return assignments.filter(({ categoryId, amount }) => amount !== budgetedAmounts.get(categoryId));
}
