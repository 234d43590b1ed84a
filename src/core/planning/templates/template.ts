import { scope } from 'arktype';
import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { AMOUNT_SCALE, isValidAmount, roundAmount, type Amount } from '../../foundation/money/amount';
import type { Month } from '../../foundation/dates/month';
import { countOccurrences } from './count-occurrences';

/** Bounds the months and weeks that one template makes the app read. */
const MAX_COUNT = 1200;
const MAX_PRIORITY = 2 ** 31 - 1;

/** In the order of `getWeekdayIndex`. */
export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

// The Budget tab reads the templates at each launch. Compiling these schemas takes longer than interpreting them.
const { type } = scope({}, { jitless: true });

const majorUnits = type.number.narrow((value) => isValidAmount(fromMajorUnits(value)));
const count = type('number.integer >= 0').atMost(MAX_COUNT);
const priority = type('number.integer >= 0').atMost(MAX_PRIORITY);
const date = type.string.narrow((text) => isCalendarDate(text));
const optionalDate = date.or("'' | null");
const month = type.string.narrow((text) => isCalendarDate(`${text}-01`));

const limitSchema = type({
  amount: majorUnits,
  period: "'daily' | 'weekly' | 'monthly'",
  'start?': optionalDate,
  'hold?': 'boolean | null',
});
const adjustmentSchema = type({
  'adjustment?': majorUnits.or('null'),
  'adjustmentType?': "'percent' | 'fixed' | null",
});
const targetSchema = type({
  priority,
  amount: majorUnits,
  month,
  'annual?': 'boolean | null',
  'repeat?': count.or('null'),
});

/**
 * The elements of `categories.goal_def`. The field names are Actual's, and amounts are in major units. This is not an
 * arktype union, because building one compares every pair of schemas.
 */
const TEMPLATE_SCHEMAS = [
  type({ type: "'simple'", priority, 'monthly?': majorUnits.or('null'), 'limit?': limitSchema.or('null') }),
  type({
    type: "'periodic'",
    priority,
    amount: majorUnits,
    period: { period: "'day' | 'week' | 'month' | 'year'", amount: 'number' },
    'starting?': optionalDate,
    'limit?': limitSchema.or('null'),
  }),
  targetSchema.and({ type: "'by'" }),
  targetSchema.and({ type: "'spend'", from: month }),
  type({ type: "'percentage'", priority, percent: majorUnits, 'previous?': 'boolean | null', category: 'string > 0' }),
  adjustmentSchema.and({
    type: "'schedule'",
    priority,
    'name?': 'string | null',
    'scheduleId?': 'string | null',
    'full?': 'boolean | null',
  }),
  adjustmentSchema.and({ type: "'average'", priority, numMonths: count.atLeast(1) }),
  adjustmentSchema.and({
    type: "'weeklyAverage'",
    priority,
    numWeeks: count.atLeast(1),
    weekday: type.enumerated(...WEEKDAYS),
  }),
  type({ type: "'copy'", priority, lookBack: count }),
  type({ type: "'refill'", priority }),
  type({ type: "'remainder'", weight: majorUnits.atLeast(0), 'limit?': limitSchema.or('null') }),
  limitSchema.and({ type: "'limit'" }),
  type({ type: "'goal'", amount: majorUnits }),
  // `elementNumber` is never stored. It identifies an invalid element of `goal_def`, which has no `line` to quote.
  type({ type: "'error'", line: 'string', 'elementNumber?': 'number' }),
] as const;

export type Template = (typeof TEMPLATE_SCHEMAS)[number]['infer'];
export type TemplateOfType<Type extends Template['type']> = Extract<Template, { type: Type }>;
export type TemplateLimit = typeof limitSchema.infer;
export type TemplateAdjustment = typeof adjustmentSchema.infer;

/** Returns `definition`, or null when it is not a valid template. */
export function toTemplate(definition: unknown): Template | null {
  return TEMPLATE_SCHEMAS.some((schema) => schema.allows(definition)) ? (definition as Template) : null;
}

export function filterTemplates<Type extends Template['type']>(
  templates: readonly Template[],
  ...types: Type[]
): TemplateOfType<Type>[] {
  return templates.filter((template): template is TemplateOfType<Type> => types.includes(template.type as Type));
}

export function fromMajorUnits(value: number): Amount {
  return roundAmount(value * AMOUNT_SCALE, 1);
}

/** Returns `amount` with its magnitude adjusted, without rounding. */
export function applyAdjustment(amount: number, { adjustment, adjustmentType }: TemplateAdjustment): number {
  if (!adjustment || !adjustmentType) {
    return amount;
  }
  const sign = amount < 0 ? -1 : 1;
  return adjustmentType === 'percent' ? amount * (1 + adjustment / 100) : amount + sign * fromMajorUnits(adjustment);
}

/** Lists the `limit` templates and the `limit` fields of the other `templates`. */
export function listLimits(templates: readonly Template[]): TemplateLimit[] {
  return filterTemplates(templates, 'limit', 'simple', 'periodic', 'remainder').flatMap((template) =>
    template.type === 'limit' ? template : (template.limit ?? []),
  );
}

/** Returns the maximum sum of the carried balance and the budgeted amount in `month`. */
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
