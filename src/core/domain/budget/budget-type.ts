import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { BudgetTableName } from '../../storage/database/synced-tables';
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

/** Returns the table that stores the amounts of `budgetType`. */
export function getBudgetTable(budgetType: BudgetType): BudgetTableName {
  return budgetType === 'tracking' ? 'reflect_budgets' : 'zero_budgets';
}

/** Returns whether a category or group has a budgeted amount and a balance. Envelope income has neither. */
export function isBudgetable(budgetType: BudgetType, { isIncome }: { isIncome: boolean }): boolean {
  return budgetType === 'tracking' || !isIncome;
}
