import type { Change } from '../../storage/changes/change';
import type { BudgetTableName } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { getPreference, setPreference } from '../preferences/preferences';

export type BudgetType = 'envelope' | 'tracking';

export function getBudgetType(database: Database): BudgetType {
  const value = getPreference(database, 'budgetType');
  // Old files and old messages call a tracking budget "report".
  return value === 'tracking' || value === 'report' ? 'tracking' : 'envelope';
}

export function setBudgetType(change: Change, budgetType: BudgetType): void {
  setPreference(change, 'budgetType', budgetType);
}

/** Each budget type keeps its own amounts. */
export function getBudgetTable(budgetType: BudgetType): BudgetTableName {
  return budgetType === 'tracking' ? 'reflect_budgets' : 'zero_budgets';
}

/** Income has no budgeted amount and no balance in an envelope budget. */
export function isBudgetable(budgetType: BudgetType, { isIncome }: { isIncome: boolean }): boolean {
  return budgetType === 'tracking' || !isIncome;
}
