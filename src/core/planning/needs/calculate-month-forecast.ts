import type { CategoryForecasts } from '../../domain/budget/get-budget-view';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import type { Database } from '../../storage/database/database';
import { isCleanupDue } from '../cleanup/plan-cleanup';
import { calculateNeeds } from './calculate-needs';
import { listDueBills } from './list-due-bills';

/** What the Budget tab adds to a month after it has shown the amounts. */
export interface MonthForecast extends CategoryForecasts {
  month: Month;
  /** The unreadable templates, plus one for each category whose templates cannot run. */
  invalidTemplateCount: number;
  isCleanupDue: boolean;
}

/**
 * Calculates the forecast of `month` in chunks. Returns null for a month that has ended, because the present templates
 * may not have applied to it.
 */
export async function calculateMonthForecast(
  database: Database,
  signal: AbortSignal | undefined,
  month: Month,
  today: CalendarDate,
): Promise<MonthForecast | null> {
  if (month < getMonth(today)) {
    return null;
  }
  // The first chunk must not delay the frame that shows the rows.
  await yieldToEventLoop(signal);
  const { needs, errors, ignoredTemplates } = await calculateNeeds(database, signal, month, today);
  await yieldToEventLoop(signal);
  const dueBills = await listDueBills(database, signal, month, today);
  await yieldToEventLoop(signal);
  return {
    month,
    needs,
    dueBills,
    invalidTemplateCount: errors.length + ignoredTemplates.filter(({ template }) => template.type === 'error').length,
    isCleanupDue: isCleanupDue(database, month, today),
  };
}
