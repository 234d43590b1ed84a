import type { Day } from 'date-fns';
import type { Category } from '../../core/domain/categories/list-category-groups';
import { formatDate, formatMonth, type DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import { getRepeatMonthCount, type TargetTemplate } from '../../core/planning/templates/target-templates';
import {
  fromMajorUnits,
  WEEKDAYS,
  type Template,
  type TemplateAdjustment,
  type TemplateLimit,
  type TemplateOfType,
} from '../../core/planning/templates/template';
import { MAX_TEMPLATE_COUNT, type TemplateError } from '../../core/planning/templates/validate-templates';
import type { MoneyFormatter } from '../../hooks/data/use-money-formatter';

type FormatMajorUnits = (value: number) => string;

/**
 * Returns `template` as one line: its request, followed by each of its options after a comma. `categories` supplies the
 * name of a percentage template's income category.
 */
export function describeTemplate(
  t: Translator,
  template: Template,
  formatter: MoneyFormatter,
  dateFormat: DateFormat,
  categories: Category[] = [],
): string {
  const format: FormatMajorUnits = (value) => formatter.formatAmount(fromMajorUnits(value), { showSymbol: true });
  switch (template.type) {
    case 'simple': {
      const request =
        typeof template.monthly === 'number'
          ? t('{{amount}} every month', { amount: format(template.monthly) })
          : t('Refill');
      return joinClauses(request, describeLimitOption(t, template.limit, format));
    }
    case 'periodic': {
      const repetition = describeRepetition(t, template, format);
      const request = template.starting
        ? t('{{repetition}} from {{date}}', { repetition, date: formatDate(t, template.starting, dateFormat) })
        : repetition;
      return joinClauses(request, describeLimitOption(t, template.limit, format));
    }
    case 'by':
      return describeTarget(t, template, format);
    case 'spend':
      return joinClauses(
        describeTarget(t, template, format),
        t('spending from {{month}}', { month: formatMonth(t, template.from) }),
      );
    case 'percentage': {
      const { percent } = template;
      const source = categories.find(({ id }) => id === template.category)?.name ?? template.category;
      return template.previous
        ? t('{{percent}}% of {{source}} in the previous month', { percent, source })
        : t('{{percent}}% of {{source}}', { percent, source });
    }
    case 'schedule':
      return joinClauses(describeScheduleRequest(t, template), describeAdjustment(t, template, format));
    case 'average':
    case 'weeklyAverage':
      return joinClauses(describeAverage(t, template), describeAdjustment(t, template, format));
    case 'copy':
      return t('The amount from {{count}} months earlier', {
        count: template.lookBack,
        defaultValue_one: 'The amount from {{count}} month earlier',
      });
    case 'refill':
      return t('Refill to the limit');
    case 'remainder': {
      const request = t('{{count}} shares of what’s left', {
        count: template.weight,
        defaultValue_one: '{{count}} share of what’s left',
      });
      return joinClauses(request, describeLimitOption(t, template.limit, format));
    }
    case 'limit':
      return describeLimitTemplate(t, template, format);
    case 'goal':
      return t('A goal of {{amount}}', { amount: format(template.amount) });
    case 'error': {
      const { line, elementNumber } = template;
      const source = elementNumber === undefined ? line : t('Template {{number}}', { number: elementNumber });
      return t('Can’t read “{{line}}”', { line: formatter.maskText(source) });
    }
  }
}

function joinClauses(...clauses: (string | null)[]): string {
  return clauses.filter((clause) => clause !== null).join(', ');
}

function describeRepetition(t: Translator, template: TemplateOfType<'periodic'>, format: FormatMajorUnits): string {
  const amount = format(template.amount);
  const { amount: count, period: unit } = template.period;
  switch (unit) {
    case 'day':
      return t('{{amount}} every {{count}} days', { count, amount, defaultValue_one: '{{amount}} every day' });
    case 'week':
      return t('{{amount}} every {{count}} weeks', { count, amount, defaultValue_one: '{{amount}} every week' });
    case 'month':
      return t('{{amount}} every {{count}} months', { count, amount, defaultValue_one: '{{amount}} every month' });
    case 'year':
      return t('{{amount}} every {{count}} years', { count, amount, defaultValue_one: '{{amount}} every year' });
  }
}

function describeTarget(t: Translator, target: TargetTemplate, format: FormatMajorUnits): string {
  const request = t('Save {{amount}} by {{month}}', {
    amount: format(target.amount),
    month: formatMonth(t, target.month),
  });
  const monthCount = getRepeatMonthCount(target);
  if (monthCount === 0) {
    return request;
  }
  const interval =
    monthCount % 12 === 0
      ? t('every {{count}} years', { count: monthCount / 12, defaultValue_one: 'every year' })
      : t('every {{count}} months', { count: monthCount, defaultValue_one: 'every month' });
  return joinClauses(request, interval);
}

function describeScheduleRequest(t: Translator, { name, full }: TemplateOfType<'schedule'>): string {
  if (!name) {
    return full ? t('Cover a schedule') : t('Save for a schedule');
  }
  return full ? t('Cover the schedule “{{name}}”', { name }) : t('Save for the schedule “{{name}}”', { name });
}

function describeAverage(t: Translator, template: TemplateOfType<'average' | 'weeklyAverage'>): string {
  if (template.type === 'average') {
    return t('The average of {{count}} months', {
      count: template.numMonths,
      defaultValue_one: 'The average of {{count}} month',
    });
  }
  return t('The average of {{count}} weeks each {{weekday}}', {
    count: template.numWeeks,
    weekday: t.dateLocale.localize.day(WEEKDAYS.indexOf(template.weekday) as Day, { width: 'wide' }),
    defaultValue_one: 'The average of {{count}} week each {{weekday}}',
  });
}

function describeLimitTemplate(t: Translator, limit: TemplateLimit, format: FormatMajorUnits): string {
  const amount = format(limit.amount);
  switch (limit.period) {
    case 'daily':
      return t('A balance of up to {{amount}} a day', { amount });
    case 'weekly':
      return t('A balance of up to {{amount}} a week', { amount });
    case 'monthly':
      return t('A balance of up to {{amount}}', { amount });
  }
}

function describeLimitOption(
  t: Translator,
  limit: TemplateLimit | null | undefined,
  format: FormatMajorUnits,
): string | null {
  if (!limit) {
    return null;
  }
  const amount = format(limit.amount);
  switch (limit.period) {
    case 'daily':
      return t('up to {{amount}} a day', { amount });
    case 'weekly':
      return t('up to {{amount}} a week', { amount });
    case 'monthly':
      return t('up to {{amount}}', { amount });
  }
}

function describeAdjustment(
  t: Translator,
  { adjustment, adjustmentType }: TemplateAdjustment,
  format: FormatMajorUnits,
): string | null {
  if (!adjustment || !adjustmentType) {
    return null;
  }
  const magnitude = Math.abs(adjustment);
  const amount = adjustmentType === 'percent' ? `${magnitude}%` : format(magnitude);
  return adjustment > 0 ? t('plus {{amount}}', { amount }) : t('less {{amount}}', { amount });
}

export function describeTemplateError(t: Translator, error: TemplateError): string {
  switch (error.reason) {
    case 'unknownSchedule':
      return error.name === ''
        ? t('A template’s schedule doesn’t exist.')
        : t('There’s no schedule named “{{name}}”.', { name: error.name });
    case 'unknownIncomeCategory':
      return t('There’s no income category named “{{name}}”.', { name: error.name });
    case 'tooManyTemplates':
      return t('A category can have up to {{maxCount}} templates.', { maxCount: MAX_TEMPLATE_COUNT });
    case 'invalidInterval':
      return t('A repeat interval must be a whole number above zero.');
    case 'mixedPriorities':
      return t('Save-by-date and schedule templates in one category need the same priority.');
    case 'multipleLimits':
      return t('A category can have only one “up to” limit.');
    case 'weeklyLimitWithoutStart':
      return t('A weekly limit needs a start date.');
    case 'multipleSpendTargets':
      return t('A category can have only one “spend from” template.');
    case 'multipleGoals':
      return t('A category can have only one goal.');
    case 'amountTooLarge':
      return t('The templates add up to an amount that’s too large.');
  }
}
