import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { setDate } from 'date-fns/setDate';
import type { HelperDelegate } from 'handlebars';
import { toCalendarDate } from '../../../foundation/dates/calendar-date';
import { compilePattern } from '../../../foundation/patterns/compile-pattern';
import type { ReserveSteps } from '../../../foundation/patterns/step-limit';

type ReplacementHelperName = 'regex' | 'replace' | 'replaceAll';

/** Reads `YYYY-MM-DD`, `YYYY-MM` or `YYYY` as Actual does: digits need no padding, and an excess day rolls over. */
export function parseTemplateDate(text: string): Date {
  const [year = NaN, month = 1, day = 1] = text.split('-').map((part) => parseInt(part, 10));
  return new Date(year, month - 1, day, 12);
}

function createArithmeticHelper(combine: (first: number, second: number) => number): HelperDelegate {
  return (first: unknown, ...others: unknown[]) =>
    others.reduce<number>((result, operand) => combine(result, Number(operand)), Number(first));
}

/** Matches only the characters of `text`. */
function createLiteralRegExp(text: string, flags: string): RegExp {
  return new RegExp(text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), flags);
}

/** Returns the expression that the helper `name` searches for. `/source/flags` is a regular expression in all three. */
function toSearchRegExp(name: ReplacementHelperName, pattern: string): RegExp {
  const [, source, flags] = /^\/(.*)\/([gimuy]*)$/.exec(pattern) ?? [];
  if (source === undefined) {
    return name === 'regex' ? new RegExp(pattern) : createLiteralRegExp(pattern, name === 'replaceAll' ? 'g' : '');
  }
  if (name === 'replaceAll' && !flags?.includes('g')) {
    throw new TypeError('replaceAll needs a regular expression with the flag g');
  }
  return new RegExp(source, flags);
}

function createReplacementHelper(name: ReplacementHelperName, reserveSteps: ReserveSteps): HelperDelegate {
  return (value: unknown, pattern: unknown, replacement: unknown) => {
    if (value === null || value === undefined) {
      return null;
    }
    if (typeof pattern !== 'string' || typeof replacement !== 'string') {
      return '';
    }
    const text = String(value);
    const regExp = toSearchRegExp(name, pattern);
    const search = compilePattern(regExp)(text.length);
    // Each `$` in the replacement can insert the whole text.
    const maxInsertionLength = replacement.length + (replacement.split('$').length - 1) * text.length;
    reserveSteps(search.stepCount + maxInsertionLength * (regExp.global ? text.length + 1 : 1));
    return search.replace(text, replacement, reserveSteps);
  };
}

function createDateOffsetHelper(addUnits: (date: Date, unitCount: number) => Date, sign: 1 | -1): HelperDelegate {
  return (date?: string, unitCount?: number) =>
    date && unitCount ? toCalendarDate(addUnits(parseTemplateDate(date), sign * unitCount)) : date;
}

function formatTemplateDate(date?: string, pattern?: string): string | undefined {
  return date && pattern && format(parseTemplateDate(date), pattern);
}

/** Returns the functions that Actual's rule templates can call. */
export function createTemplateHelpers(reserveSteps: ReserveSteps): Record<string, HelperDelegate> {
  return {
    ...VALUE_HELPERS,
    regex: createReplacementHelper('regex', reserveSteps),
    replace: createReplacementHelper('replace', reserveSteps),
    replaceAll: createReplacementHelper('replaceAll', reserveSteps),
    // No variable is a list, and nested loops over the variables themselves take exponential time.
    each: () => reserveSteps(Infinity),
  };
}

const VALUE_HELPERS: Record<string, HelperDelegate> = {
  concat: (...parts: unknown[]) => parts.join(''),

  add: createArithmeticHelper((first, second) => first + second),
  sub: createArithmeticHelper((first, second) => first - second),
  mul: createArithmeticHelper((first, second) => first * second),
  div: createArithmeticHelper((first, second) => first / second),
  mod: createArithmeticHelper((first, second) => first % second),
  min: createArithmeticHelper(Math.min),
  max: createArithmeticHelper(Math.max),
  floor: Math.floor,
  ceil: Math.ceil,
  round: Math.round,
  abs: Math.abs,
  fixed: (value: unknown, digitCount: unknown) => Number(value).toFixed(Number(digitCount)),

  format: formatTemplateDate,
  day: (date?: string) => formatTemplateDate(date, 'd'),
  month: (date?: string) => formatTemplateDate(date, 'M'),
  year: (date?: string) => formatTemplateDate(date, 'yyyy'),
  setDay: (date?: string, day: unknown = null) =>
    date && day !== null ? toCalendarDate(setDate(parseTemplateDate(date), Number(day))) : date,
  addDays: createDateOffsetHelper(addDays, 1),
  subDays: createDateOffsetHelper(addDays, -1),
  addWeeks: createDateOffsetHelper(addWeeks, 1),
  subWeeks: createDateOffsetHelper(addWeeks, -1),
  addMonths: createDateOffsetHelper(addMonths, 1),
  subMonths: createDateOffsetHelper(addMonths, -1),
  addYears: createDateOffsetHelper(addYears, 1),
  subYears: createDateOffsetHelper(addYears, -1),

  // These two write to the console in Actual. Budget data must not reach the phone's system log.
  debug: () => undefined,
  log: () => undefined,
};
