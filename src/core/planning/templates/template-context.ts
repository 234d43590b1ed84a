import { createAverageCalculator } from '../../domain/budget/calculate-category-average';
import { getBudgetMonth, type BudgetMonth, type CategoryMonth } from '../../domain/budget/get-budget-month';
import { calculateUnassignedAmount } from '../../domain/budget/unassigned-amount';
import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';
import { getBudgetMinorUnit } from '../../domain/preferences/format-preferences';
import { getPreference } from '../../domain/preferences/preferences';
import { listSchedules } from '../../domain/schedules/list-schedules';
import type { Schedule } from '../../domain/schedules/schedule';

/** What one run of templates reads. It is valid until the next write. */
export interface TemplateContext {
  database: Database;
  today: CalendarDate;
  /** The month that is being budgeted. */
  month: Month;
  budgetMonth: BudgetMonth;
  /** To Budget, or the projected savings of a tracking budget. */
  availableFunds: Amount;
  /** Budgeted amounts are multiples of this. As in Actual, it is a whole unit while decimals are hidden. */
  roundingUnit: Amount;
  getOtherMonth(month: Month): BudgetMonth;
  getSchedules(): Schedule[];
  /** See `calculateCategoryAverage`. */
  calculateAverage(categoryId: string, monthCount: number): Amount;
}

export interface CategoryContext extends TemplateContext {
  category: CategoryMonth;
  /** The balance that enters the month. Zero for income. */
  carried: Amount;
  /** The most that the category's limit allows to be budgeted. Infinity without a limit. */
  maxAmount: number;
}

export function createTemplateContext(database: Database, month: Month, today: CalendarDate): TemplateContext {
  const budgetMonth = getBudgetMonth(database, month, getMonth(today));
  const otherMonths: Record<Month, BudgetMonth> = {};
  const averageCalculators: Record<number, (categoryId: string) => Amount> = {};
  let schedules: Schedule[] | undefined;
  return {
    database,
    today,
    month,
    budgetMonth,
    availableFunds: calculateUnassignedAmount(budgetMonth),
    roundingUnit: getPreference(database, 'hideFraction') === 'true' ? AMOUNT_SCALE : getBudgetMinorUnit(database),
    getOtherMonth: (otherMonth) => (otherMonths[otherMonth] ??= getBudgetMonth(database, otherMonth, getMonth(today))),
    getSchedules: () => (schedules ??= listSchedules(database)),
    calculateAverage(categoryId, monthCount) {
      averageCalculators[monthCount] ??= createAverageCalculator(database, {
        month,
        currentMonth: getMonth(today),
        monthCount,
      });
      return averageCalculators[monthCount](categoryId);
    },
  };
}
