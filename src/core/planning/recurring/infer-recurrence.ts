import { createRecurrence } from '../../domain/schedules/schedule-draft';
import { addCalendarDays } from '../../foundation/dates/calendar-date';
import { getMonthStartDay, getWeekdayIndex } from '../../foundation/dates/day-number';
import { expandRecurrence } from '../../foundation/dates/expand-recurrence';
import { shiftWeekendDay } from '../../foundation/dates/occurrences';
import { WEEKDAY_CODES, type Recurrence, type RecurrencePattern } from '../../foundation/dates/recurrence';
import { getPeriodDays, type Cadence, type CadenceFit } from './fit-cadence';
import type { Payment } from './scan-payments';
import { calculateSum, findMaxBy, mapAdjacentPairs } from './statistics';

const SAMPLE_PAYMENT_COUNT = 12;

/** A weekend rule or a weekday pattern must remove this much of the error, or it only fits random slips. */
const SPECIAL_RULE_ERROR_FACTOR = 2;

const WEEKEND_RULES: Pick<Recurrence, 'skipWeekend' | 'weekendSolveMode'>[] = [
  { skipWeekend: false },
  { skipWeekend: true, weekendSolveMode: 'after' },
  { skipWeekend: true, weekendSolveMode: 'before' },
];

/** Returns the recurrence with the cadence of `fit` whose dates are closest to those of its payments. */
export function inferRecurrence(fit: CadenceFit): Recurrence {
  const { cadence, lastPayment } = fit;
  const payments = fit.payments.slice(-SAMPLE_PAYMENT_COUNT);
  const paidDays = payments.map(({ dayNumber }) => dayNumber);
  const marginDays = Math.ceil(getPeriodDays(cadence) / 2);
  const range = { firstDay: Math.min(...paidDays) - marginDays, lastDay: lastPayment.dayNumber + marginDays };

  // Of equal candidates, the one with the latest start is chosen.
  const candidates = listCandidates(cadence, payments)
    .reverse()
    .flatMap((baseRecurrence) => {
      const unshiftedDays = expandRecurrence(extendBackward(baseRecurrence), range);
      const nearestDays = paidDays.map((paidDay) => unshiftedDays.find((day) => day >= paidDay - marginDays) ?? 0);
      return WEEKEND_RULES.map((weekendRule) => {
        const recurrence = { ...baseRecurrence, ...weekendRule };
        const errors = paidDays.map((day, index) =>
          Math.abs(shiftWeekendDay(recurrence, nearestDays[index] ?? 0) - day),
        );
        return { recurrence, cost: (calculateSum(errors) + 0.5) * getErrorFactor(recurrence) };
      });
    });
  return findMaxBy(candidates, ({ cost }) => -cost)?.recurrence ?? createRecurrence(lastPayment.date);
}

/** Returns the recurrences that have an occurrence on the date of one of `payments`. */
function listCandidates({ unit, unitCount }: Cadence, payments: Payment[]): Recurrence[] {
  if (unit === 'week') {
    return payments.map(({ date }) => ({ ...createRecurrence(date, 'weekly'), interval: unitCount }));
  }
  if (unitCount === 12) {
    return payments.map(({ date }) => createRecurrence(date, 'yearly'));
  }
  if (unitCount === 0.5) {
    return mapAdjacentPairs(payments, (previousPayment, payment) => ({
      ...createRecurrence(payment.date),
      patterns: [toDayPattern(previousPayment), toDayPattern(payment)],
    }));
  }
  return payments.flatMap((payment) => {
    const dayPattern = toDayPattern(payment);
    const patternLists = [dayPattern.value === -1 ? [dayPattern] : [], [toWeekdayPattern(payment)]];
    return patternLists.map((patterns) => ({ ...createRecurrence(payment.date), interval: unitCount, patterns }));
  });
}

function toDayPattern({ date, dayNumber }: Payment): RecurrencePattern {
  const isLastDay = dayNumber + 1 === getMonthStartDay(date, 1);
  return { type: 'day', value: isLastDay ? -1 : Number(date.slice(8)) };
}

/** A date from the 25th is the last such weekday of its month. */
function toWeekdayPattern({ date, dayNumber }: Payment): RecurrencePattern {
  const dayOfMonth = Number(date.slice(8));
  return {
    type: WEEKDAY_CODES[getWeekdayIndex(dayNumber)] ?? 'day',
    value: dayOfMonth >= 25 ? -1 : Math.ceil(dayOfMonth / 7),
  };
}

/** Moves the start back by 8 years or 416 weeks, which is a whole number of periods and keeps a leap day. */
function extendBackward(recurrence: Recurrence): Recurrence {
  const { start, frequency } = recurrence;
  const earlierStart =
    frequency === 'weekly' ? addCalendarDays(start, -416 * 7) : `${Number(start.slice(0, 4)) - 8}${start.slice(4)}`;
  return { ...recurrence, start: earlierStart };
}

function getErrorFactor({ skipWeekend, patterns }: Recurrence): number {
  const hasWeekdayPattern = patterns?.some(({ type }) => type !== 'day');
  return (skipWeekend ? SPECIAL_RULE_ERROR_FACTOR : 1) * (hasWeekdayPattern ? SPECIAL_RULE_ERROR_FACTOR : 1);
}
