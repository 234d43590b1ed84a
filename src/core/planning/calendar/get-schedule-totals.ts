import { getBudgetMinorUnit } from '../../domain/preferences/format-preferences';
import { loadScheduleStates } from '../../domain/schedules/list-schedule-states';
import { findFirstPendingDate } from '../../domain/schedules/pending-dates';
import { previewOccurrencesInChunks } from '../../domain/schedules/preview-occurrences';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { countYearlyOccurrences, findNextOccurrence } from '../../foundation/dates/occurrences';
import { roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { createBudgetFlowGetter } from './get-calendar-month';

/** Positive amounts. */
interface PeriodTotals {
  monthly: Amount;
  yearly: Amount;
}

export type ScheduleTotals = Record<'bills' | 'income', PeriodTotals>;

/**
 * Returns the average rate at which the repeating schedules move money out of and into the budget, from the next
 * occurrence of each. Null when no schedule repeats after `today`. Yields between chunks.
 */
export async function getScheduleTotals(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
): Promise<ScheduleTotals | null> {
  const allSchedules = await loadScheduleStates(database, signal, today);
  const yearlyCounts = new Map<string, number>();
  for (const { id, dateCondition } of allSchedules) {
    if (typeof dateCondition.value !== 'string' && findNextOccurrence(dateCondition.value, today) !== null) {
      yearlyCounts.set(id, countYearlyOccurrences(dateCondition.value));
    }
  }
  const previews = await previewOccurrencesInChunks(database, signal, {
    schedules: allSchedules.filter(({ id }) => yearlyCounts.has(id)),
    today,
    listDates: (schedule) => [findFirstPendingDate(schedule)].filter((date) => date !== null),
  });
  if (previews.length === 0) {
    return null;
  }

  const getBudgetFlow = createBudgetFlowGetter(database);
  const minorUnit = getBudgetMinorUnit(database);
  const yearlyAmounts = previews.map((preview) => getBudgetFlow(preview) * (yearlyCounts.get(preview.scheduleId) ?? 0));
  const calculateTotals = (sign: 1 | -1): PeriodTotals => {
    const yearlyTotal = sumAmounts(yearlyAmounts, (amount) => Math.max(0, sign * amount));
    return { monthly: roundAmount(yearlyTotal / 12, minorUnit), yearly: roundAmount(yearlyTotal, minorUnit) };
  };
  return { bills: calculateTotals(-1), income: calculateTotals(1) };
}
