import type { Category } from '../../core/domain/categories/list-category-groups';
import { formatDate, formatMonth, type DateFormat } from '../../core/foundation/dates/format-date';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { getRepeatMonthCount, type TargetTemplate } from '../../core/planning/templates/target-templates';
import {
  fromMajorUnits,
  type Template,
  type TemplateAdjustment,
  type TemplateLimit,
} from '../../core/planning/templates/template';
import type { MoneyFormatter } from '../../hooks/data/use-money-formatter';

type FormatMajorUnits = (value: number) => string;

const LIMIT_PERIOD_TEXTS = { daily: ' a day', weekly: ' a week', monthly: '' };

/** One line in the user's words. `categories` supplies the name of a percentage template's income category. */
export function describeTemplate(
  template: Template,
  formatter: MoneyFormatter,
  dateFormat: DateFormat,
  categories: Category[] = [],
): string {
  const format: FormatMajorUnits = (value) => formatter.formatAmount(fromMajorUnits(value), { showSymbol: true });
  const describeOwnLimit = (limit?: TemplateLimit | null): string => (limit ? `, ${describeLimit(limit, format)}` : '');
  switch (template.type) {
    case 'simple':
      return typeof template.monthly === 'number'
        ? `${format(template.monthly)} every month${describeOwnLimit(template.limit)}`
        : `Refill${describeOwnLimit(template.limit)}`;
    case 'periodic': {
      const { amount, period, starting, limit } = template;
      const startText = starting ? ` from ${formatDate(starting, dateFormat)}` : '';
      return `${format(amount)} ${describeInterval(period.amount, period.period)}${startText}${describeOwnLimit(limit)}`;
    }
    case 'by':
      return describeTarget(template, format);
    case 'spend':
      return `${describeTarget(template, format)}, spending from ${formatMonth(template.from)}`;
    case 'percentage': {
      const source = categories.find(({ id }) => id === template.category)?.name ?? template.category;
      return `${template.percent}% of ${source}${template.previous ? ' in the previous month' : ''}`;
    }
    case 'schedule': {
      const schedule = template.name ? `the schedule “${template.name}”` : 'a schedule';
      return `${template.full ? 'Cover' : 'Save for'} ${schedule}${describeAdjustment(template, format)}`;
    }
    case 'average':
      return `The average of ${formatCount(template.numMonths, 'month')}${describeAdjustment(template, format)}`;
    case 'weeklyAverage': {
      const weekday = template.weekday.replace(/^./, (initial) => initial.toUpperCase());
      return `The average of ${formatCount(template.numWeeks, 'week')} each ${weekday}${describeAdjustment(template, format)}`;
    }
    case 'copy':
      return `The amount from ${formatCount(template.lookBack, 'month')} earlier`;
    case 'refill':
      return 'Refill to the limit';
    case 'remainder':
      return `${formatCount(template.weight, 'share')} of what’s left${describeOwnLimit(template.limit)}`;
    case 'limit':
      return `A balance of ${describeLimit(template, format)}`;
    case 'goal':
      return `A goal of ${format(template.amount)}`;
    case 'error':
      return `Can’t read “${formatter.maskText(template.line)}”`;
  }
}

function describeInterval(count: number, unit: string): string {
  return `every ${count === 1 ? unit : formatCount(count, unit)}`;
}

function describeLimit({ amount, period }: TemplateLimit, format: FormatMajorUnits): string {
  return `up to ${format(amount)}${LIMIT_PERIOD_TEXTS[period]}`;
}

function describeTarget(target: TargetTemplate, format: FormatMajorUnits): string {
  const text = `Save ${format(target.amount)} by ${formatMonth(target.month)}`;
  const monthCount = getRepeatMonthCount(target);
  if (monthCount === 0) {
    return text;
  }
  return `${text}, ${monthCount % 12 === 0 ? describeInterval(monthCount / 12, 'year') : describeInterval(monthCount, 'month')}`;
}

function describeAdjustment({ adjustment, adjustmentType }: TemplateAdjustment, format: FormatMajorUnits): string {
  if (!adjustment || !adjustmentType) {
    return '';
  }
  const magnitude = Math.abs(adjustment);
  return `, ${adjustment > 0 ? 'plus' : 'less'} ${adjustmentType === 'percent' ? `${magnitude}%` : format(magnitude)}`;
}
