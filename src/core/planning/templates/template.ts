import { type } from 'arktype';
import { isCalendarDate } from '../../foundation/dates/calendar-date';
import { AMOUNT_SCALE, isValidAmount, roundAmount, type Amount } from '../../foundation/money/amount';

/** Bounds the months and weeks that one template makes the app read. */
const MAX_COUNT = 1200;
const MAX_PRIORITY = 2 ** 31 - 1;

/** In the order of `getWeekdayIndex`. */
export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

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

/** One element of `categories.goal_def`. The field names are Actual's, and amounts are in major units. */
const templateSchema = type.or(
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
  type({ type: "'error'", line: 'string' }),
);

export type Template = typeof templateSchema.infer;
export type TemplateOfType<Type extends Template['type']> = Extract<Template, { type: Type }>;
export type TemplateLimit = typeof limitSchema.infer;
export type TemplateAdjustment = typeof adjustmentSchema.infer;

/** An invalid `definition` becomes an `error` template that quotes `line` and requests nothing. */
export function toTemplate(definition: unknown, line: string): Template {
  return templateSchema.allows(definition) ? definition : { type: 'error', line };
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

/** Changes the magnitude of `amount`. The result is not rounded. */
export function applyAdjustment(amount: number, { adjustment, adjustmentType }: TemplateAdjustment): number {
  if (!adjustment || !adjustmentType) {
    return amount;
  }
  const sign = amount < 0 ? -1 : 1;
  return adjustmentType === 'percent' ? amount * (1 + adjustment / 100) : amount + sign * fromMajorUnits(adjustment);
}
