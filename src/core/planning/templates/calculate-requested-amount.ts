import { getBudgetTable } from '../../domain/budget/budget-type';
import type { BudgetMonth } from '../../domain/budget/get-budget-month';
import { addCalendarDays } from '../../foundation/dates/calendar-date';
import { getWeekdayIndex, toDayNumber } from '../../foundation/dates/day-number';
import { addMonths, getMonth } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import { findFirstTransactionDate, listCategoryActivity } from './budget-transactions';
import { countOccurrences } from './count-occurrences';
import { calculateScheduleAmount } from './schedule-template';
import { calculateByAmount, calculateSpendAmount } from './target-templates';
import {
  applyAdjustment,
  filterTemplates,
  fromMajorUnits,
  WEEKDAYS,
  type Template,
  type TemplateOfType,
} from './template';
import type { CategoryContext, TemplateContext } from './template-context';

type PrioritizedTemplate = Extract<Template, { priority: number }>;

const TYPES_WITHOUT_PRIORITY: Template['type'][] = ['remainder', 'limit', 'goal', 'error'];

export function listPrioritizedTemplates(templates: readonly Template[]): PrioritizedTemplate[] {
  return templates.filter(
    (template): template is PrioritizedTemplate => !TYPES_WITHOUT_PRIORITY.includes(template.type),
  );
}

/** Returns the amount that `templates`, which share a priority, request before the limit and `availableFunds` apply. */
export function calculateRequestedAmount(
  context: CategoryContext,
  templates: PrioritizedTemplate[],
  availableFunds: Amount,
): Amount {
  const { database, budgetMonth, month, category, carried } = context;
  // Each of these two types is calculated as a group, at the position of its first template.
  const byTemplates = filterTemplates(templates, 'by');
  const scheduleTemplates = filterTemplates(templates, 'schedule');

  function calculateAmount(template: PrioritizedTemplate, precedingAmount: Amount): Amount {
    switch (template.type) {
      case 'simple':
        return typeof template.monthly === 'number' ? fromMajorUnits(template.monthly) : calculateRefillAmount(context);
      case 'refill':
        return calculateRefillAmount(context);
      case 'periodic': {
        const { period: unit, amount: interval } = template.period;
        const startDate = template.starting || `${month}-01`;
        return fromMajorUnits(template.amount) * countOccurrences({ startDate, unit, interval }, month);
      }
      case 'by':
        return template === byTemplates[0] ? calculateByAmount(context, byTemplates) : 0;
      case 'spend':
        return calculateSpendAmount(context, template);
      case 'percentage':
        return calculatePercentageAmount(context, template, availableFunds);
      case 'schedule':
        return template === scheduleTemplates[0]
          ? calculateScheduleAmount(context, scheduleTemplates, carried + precedingAmount)
          : 0;
      case 'average':
        return calculateAverageAmount(context, template);
      case 'weeklyAverage':
        return calculateWeeklyAverageAmount(context, template);
      case 'copy': {
        const sourceMonth = addMonths(month, -template.lookBack);
        return getMonthInputs(database, getBudgetTable(budgetMonth.budgetType), sourceMonth).budgeted[category.id] ?? 0;
      }
    }
  }
  return templates.reduce((total, template) => total + calculateAmount(template, total), 0);
}

/** Returns the amount that brings the balance to the limit. As in Actual, a refill without a limit refills to zero. */
function calculateRefillAmount({ maxAmount, carried }: CategoryContext): Amount {
  return maxAmount === Infinity ? -carried : maxAmount;
}

/**
 * Returns the amount of `source`, which is "all income", "available funds", or an income category's id or name. Returns
 * null for any other `source`.
 */
export function findPercentageBase(budgetMonth: BudgetMonth, source: string, availableFunds: Amount): Amount | null {
  const sourceName = source.toLowerCase();
  if (sourceName === 'all income') {
    return budgetMonth.incomeTotals.spent;
  }
  if (sourceName === 'available funds') {
    return availableFunds;
  }
  const category = budgetMonth.groups
    .flatMap((group) => group.categories)
    .find(({ id, name, isIncome }) => isIncome && (id === source || name.toLowerCase() === sourceName));
  return category?.spent ?? null;
}

function calculatePercentageAmount(
  context: TemplateContext,
  { percent, previous, category }: TemplateOfType<'percentage'>,
  availableFunds: Amount,
): Amount {
  const budgetMonth = previous ? context.getOtherMonth(addMonths(context.month, -1)) : context.budgetMonth;
  const baseAmount = findPercentageBase(budgetMonth, category, availableFunds) ?? 0;
  return Math.max(0, Math.round(baseAmount * (percent / 100)));
}

function calculateAverageAmount(context: CategoryContext, template: TemplateOfType<'average'>): Amount {
  const average = context.calculateAverage(context.category.id, template.numMonths);
  return Math.round(applyAdjustment(Math.abs(average), template));
}

/** Returns the weekly mean multiplied by the number of the month's days that fall on `template.weekday`. */
function calculateWeeklyAverageAmount(context: CategoryContext, template: TemplateOfType<'weeklyAverage'>): Amount {
  const firstDay = `${context.month}-01`;
  const startDate = addCalendarDays(
    firstDay,
    WEEKDAYS.indexOf(template.weekday) - getWeekdayIndex(toDayNumber(firstDay)),
  );
  const weekdayCount = countOccurrences({ startDate, unit: 'week', interval: 1 }, context.month);
  const weeklyAmount = applyAdjustment(Math.abs(calculateWeeklyMean(context, template.numWeeks)), template);
  return Math.round(weeklyAmount * weekdayCount);
}

/**
 * Returns the mean activity of up to `maxWeekCount` weeks that end before `month`, or before `today` for a future
 * month. It omits the weeks before the category's first transaction.
 */
function calculateWeeklyMean({ database, category, month, today }: CategoryContext, maxWeekCount: number): number {
  const endDate = month <= getMonth(today) ? `${month}-01` : today;
  const startDate = addCalendarDays(endDate, -7 * maxWeekCount);
  const firstDate = findFirstTransactionDate(database, category.id);
  if (firstDate === null || firstDate >= endDate) {
    return 0;
  }
  const activeWeekCount = Math.ceil((toDayNumber(endDate) - toDayNumber(firstDate)) / 7);
  const transactions = listCategoryActivity(database, category.id, { startDate, endDate });
  // activeWeekCount is NaN when a synced row has an impossible date.
  const weekCount = activeWeekCount < maxWeekCount ? activeWeekCount : maxWeekCount;
  return sumAmounts(transactions, (transaction) => transaction.amount) / weekCount;
}
