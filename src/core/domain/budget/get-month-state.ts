import { getMonthInputs, type MonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { addMonths, countMonthsBetween, type Month } from '../../foundation/dates/month';
import { getBudgetTable } from './budget-type';
import { calculateMonthState, type MonthState } from './calculate-month-state';
import type { BudgetStructure } from '../categories/get-budget-structure';

interface CalculatedMonth {
  month: Month;
  inputs: MonthInputs;
  previous: MonthState | undefined;
  state: MonthState;
}

const createMonthStateCache = (): { structureKey: string; months: CalculatedMonth[] } => ({
  structureKey: '',
  months: [],
});

/** Folds the months up to `targetMonth`. A month is recalculated only when its inputs or the previous month changed. */
export function getMonthState(database: Database, structure: BudgetStructure, targetMonth: Month): CalculatedMonth {
  const { budgetType, firstMonth, maxMonth, groups } = structure;
  if (targetMonth > maxMonth) {
    return createEmptyMonth(structure, targetMonth);
  }
  const budgetTable = getBudgetTable(budgetType);
  const months = getCachedMonths(database, structure);
  const targetIndex = countMonthsBetween(firstMonth, targetMonth);

  for (let index = 0; index <= targetIndex; index += 1) {
    const cached = months[index];
    const month = cached?.month ?? addMonths(firstMonth, index);
    const inputs = getMonthInputs(database, budgetTable, month);
    const previous = index === 0 ? undefined : months[index - 1]?.state;
    if (cached?.inputs !== inputs || cached.previous !== previous) {
      months[index] = { month, inputs, previous, state: calculateMonthState(budgetType, groups, inputs, previous) };
    }
  }
  return months[targetIndex] ?? createEmptyMonth(structure, targetMonth);
}

function getCachedMonths(database: Database, { budgetType, firstMonth, groups }: BudgetStructure): CalculatedMonth[] {
  const categoryKeys = groups.map((group) => [
    group.isIncome,
    group.categories.map(({ id, isIncome }) => id + isIncome),
  ]);
  const structureKey = JSON.stringify([budgetType, firstMonth, categoryKeys]);
  const cache = database.getCache(createMonthStateCache);
  if (cache.structureKey !== structureKey) {
    cache.structureKey = structureKey;
    cache.months = [];
  }
  return cache.months;
}

/** Every amount is zero before `firstMonth` and after `maxMonth`. */
function createEmptyMonth({ budgetType, groups }: BudgetStructure, month: Month): CalculatedMonth {
  const inputs = { budgetTable: getBudgetTable(budgetType), spent: {}, budgeted: {}, carryover: {}, buffered: 0 };
  return { month, inputs, previous: undefined, state: calculateMonthState(budgetType, groups, inputs, undefined) };
}
