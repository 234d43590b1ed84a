import { getBudgetTable } from '../../domain/budget/budget-type';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import { addMonths } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { calculateAverageAmount, calculateWeeklyAverageAmount } from './average-templates';
import { countOccurrences } from './count-occurrences';
import { calculatePercentageAmount } from './percentage-template';
import { calculateScheduleAmount } from './schedule-template';
import { calculateByAmount, calculateSpendAmount } from './target-templates';
import { filterTemplates, fromMajorUnits, type Template } from './template';
import type { CategoryContext } from './template-context';

type PrioritizedTemplate = Extract<Template, { priority: number }>;

const TYPES_WITHOUT_PRIORITY: Template['type'][] = ['remainder', 'limit', 'goal', 'error'];

export function listPrioritizedTemplates(templates: readonly Template[]): PrioritizedTemplate[] {
  return templates.filter(
    (template): template is PrioritizedTemplate => !TYPES_WITHOUT_PRIORITY.includes(template.type),
  );
}

/** What a category's templates of one priority request, before its limit and the available funds apply. */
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

/** As in Actual, a refill without a limit refills to zero. */
function calculateRefillAmount({ maxAmount, carried }: CategoryContext): Amount {
  return maxAmount === Infinity ? -carried : maxAmount;
}
