import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';
import { getNextDueMonth, getRepeatMonthCount } from './target-templates';
import { filterTemplates, fromMajorUnits, type Template, type TemplateLimit } from './template';

/** The part of a category's templates that the editor shows: one common template and one goal. */
export interface TemplateForm {
  kind: 'none' | 'monthly' | 'refill' | 'by';
  amount: Amount;
  priority: number;
  /** For `monthly`. Empty when the amount applies to every month. */
  startDate: CalendarDate;
  /** For `refill`. */
  keepsExcess: boolean;
  /** For `by`. */
  dueMonth: Month;
  /** For `by`. */
  repeatsYearly: boolean;
  /** Zero when the category has no goal. */
  goalAmount: Amount;
}

interface PartitionedTemplates {
  form: TemplateForm;
  /** The templates that `form.kind` represents. A refill can be two: the refill and its limit. */
  mainTemplates: Template[];
  goalTemplates: Template[];
  /** The templates that the form cannot show. A save keeps them. */
  otherTemplates: Template[];
}

type MainFields = Pick<TemplateForm, 'kind' | 'amount' | 'priority'> & Partial<TemplateForm>;

export function partitionTemplates(templates: Template[], currentMonth: Month): PartitionedTemplates {
  const limitTemplates = filterTemplates(templates, 'limit').slice(0, 1);
  const main = templates
    .map((template) => ({ template, fields: toMainFields(template, limitTemplates[0], currentMonth) }))
    .find(({ fields }) => fields !== null && fields.amount > 0);
  const mainTemplates = main ? [...(main.template.type === 'refill' ? limitTemplates : []), main.template] : [];
  const goal = filterTemplates(templates, 'goal').find(({ amount }) => fromMajorUnits(amount) > 0);
  return {
    form: {
      kind: 'none',
      amount: 0,
      priority: 0,
      startDate: '',
      keepsExcess: false,
      dueMonth: addMonths(currentMonth, 11),
      repeatsYearly: false,
      goalAmount: fromMajorUnits(goal?.amount ?? 0),
      ...main?.fields,
    },
    mainTemplates,
    goalTemplates: goal ? [goal] : [],
    otherTemplates: templates.filter((template) => template !== goal && !mainTemplates.includes(template)),
  };
}

/** Converts `template` to form fields. Returns null when the form cannot express everything that it does. */
function toMainFields(template: Template, limit: TemplateLimit | undefined, currentMonth: Month): MainFields | null {
  switch (template.type) {
    case 'simple':
      if (typeof template.monthly !== 'number') {
        return toRefillFields(template.priority, template.limit ?? undefined);
      }
      return template.limit
        ? null
        : { kind: 'monthly', amount: fromMajorUnits(template.monthly), priority: template.priority };
    case 'refill':
      return toRefillFields(template.priority, limit);
    case 'periodic': {
      const { amount, priority, period } = template;
      const startDate = template.starting ?? '';
      const isMonthly = period.period === 'month' && period.amount === 1 && getMonth(startDate) <= currentMonth;
      return isMonthly && !template.limit
        ? { kind: 'monthly', amount: fromMajorUnits(amount), priority, startDate }
        : null;
    }
    case 'by': {
      const fields = { kind: 'by', amount: fromMajorUnits(template.amount), priority: template.priority } as const;
      const repeatMonthCount = getRepeatMonthCount(template);
      if (repeatMonthCount === 12) {
        return { ...fields, dueMonth: getNextDueMonth(template, currentMonth), repeatsYearly: true };
      }
      return repeatMonthCount === 0 ? { ...fields, dueMonth: template.month } : null;
    }
    default:
      return null;
  }
}

function toRefillFields(priority: number, limit: TemplateLimit | undefined): MainFields | null {
  return limit?.period === 'monthly'
    ? { kind: 'refill', amount: fromMajorUnits(limit.amount), priority, keepsExcess: limit.hold === true }
    : null;
}

/** Converts `form` to templates, in the shapes that Actual's own editor writes. */
export function createMainTemplates(form: TemplateForm): Template[] {
  const { priority } = form;
  const amount = form.amount / AMOUNT_SCALE;
  switch (form.kind) {
    case 'none':
      return [];
    case 'monthly':
      return [{ type: 'periodic', priority, amount, period: { period: 'month', amount: 1 }, starting: form.startDate }];
    case 'refill':
      return [
        { type: 'limit', amount, period: 'monthly', hold: form.keepsExcess },
        { type: 'refill', priority },
      ];
    case 'by':
      return [
        { type: 'by', priority, amount, month: form.dueMonth, ...(form.repeatsYearly && { annual: true, repeat: 1 }) },
      ];
  }
}

export function createGoalTemplates({ goalAmount }: TemplateForm): Template[] {
  return goalAmount === 0 ? [] : [{ type: 'goal', amount: goalAmount / AMOUNT_SCALE }];
}
