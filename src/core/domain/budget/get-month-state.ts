import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addMonths, countMonthsBetween, type Month } from '../../foundation/dates/month';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import { getCachedValue, type MonthInputs } from '../../storage/database/budget-caches';
import type { Database } from '../../storage/database/database';
import { listCategoryGroups, type CategoryGroup } from '../categories/list-category-groups';
import { getBudgetTable, getBudgetType, type BudgetType } from './budget-type';
import { calculateMonthState, type MonthState } from './calculate-month-state';
import { getFirstMonth, getMaxMonth } from './month-range';

/** The size of a chunk of `preloadMonthStates`, as categories × months. */
const CHUNK_BALANCE_COUNT = 8000;

/** The inputs of the calculation that all months have in common. */
interface BudgetStructure {
  budgetType: BudgetType;
  firstMonth: Month;
  maxMonth: Month;
  groups: CategoryGroup[];
}

interface CalculatedMonth {
  month: Month;
  inputs: MonthInputs;
  previous: MonthState | undefined;
  state: MonthState;
}

export function getBudgetStructure(database: Database, currentMonth: Month): BudgetStructure {
  return {
    budgetType: getBudgetType(database),
    firstMonth: getFirstMonth(database, currentMonth),
    maxMonth: getMaxMonth(currentMonth),
    groups: listCategoryGroups(database),
  };
}

/**
 * Calculates the months from the first one to `targetMonth`, and returns the last. A cached month is reused while its
 * inputs and the previous month's state keep their identity.
 */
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

/**
 * Fills the cache of `getMonthState` in chunks, until at most one chunk remains before `currentMonth`. It does nothing
 * for a budget that fits in one chunk.
 */
export async function preloadMonthStates(database: Database, currentMonth: Month): Promise<void> {
  const structure = getBudgetStructure(database, currentMonth);
  const categoryCount = structure.groups.flatMap((group) => group.categories).length;
  const chunkMonthCount = Math.ceil(CHUNK_BALANCE_COUNT / categoryCount);
  const monthCount = countMonthsBetween(structure.firstMonth, currentMonth);
  for (let monthIndex = chunkMonthCount; monthIndex < monthCount; monthIndex += chunkMonthCount) {
    getMonthState(database, structure, addMonths(structure.firstMonth, monthIndex));
    await yieldToEventLoop();
  }
}

/** Returns the mutable list of months that were calculated for an equal structure, starting at `firstMonth`. */
function getCachedMonths(database: Database, { budgetType, firstMonth, groups }: BudgetStructure): CalculatedMonth[] {
  const categoryKeys = groups.map((group) => [
    group.isIncome,
    group.categories.map(({ id, isIncome }) => id + isIncome),
  ]);
  const structureKey = JSON.stringify([budgetType, firstMonth, categoryKeys]);
  return getCachedValue<CalculatedMonth[]>(database.caches.monthStates, structureKey, () => []);
}

/** Returns a month whose amounts are all 0, for a `month` before `firstMonth` or after `maxMonth`. */
function createEmptyMonth({ budgetType, groups }: BudgetStructure, month: Month): CalculatedMonth {
  const inputs = { budgetTable: getBudgetTable(budgetType), spent: {}, budgeted: {}, carryover: {}, buffered: 0 };
  return { month, inputs, previous: undefined, state: calculateMonthState(budgetType, groups, inputs, undefined) };
}
