import type { Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { countOccurrences } from './count-occurrences';
import { filterTemplates, fromMajorUnits, type Template, type TemplateLimit } from './template';

/** A limit is either a template of its own or a field of another template. */
export function listLimits(templates: readonly Template[]): TemplateLimit[] {
  return filterTemplates(templates, 'limit', 'simple', 'periodic', 'remainder').flatMap((template) =>
    template.type === 'limit' ? template : (template.limit ?? []),
  );
}

/** The most that the carried balance and the budgeted amount may total in `month`. */
export function calculateLimitAmount({ amount, period, start }: TemplateLimit, month: Month): Amount {
  const firstDay = `${month}-01`;
  switch (period) {
    case 'daily':
      return fromMajorUnits(amount) * countOccurrences({ startDate: firstDay, unit: 'day', interval: 1 }, month);
    case 'weekly':
      return (
        fromMajorUnits(amount) * countOccurrences({ startDate: start || firstDay, unit: 'week', interval: 1 }, month)
      );
    case 'monthly':
      return fromMajorUnits(amount);
  }
}
