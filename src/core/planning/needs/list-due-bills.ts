import { getOffBudgetAccountIds } from '../../domain/accounts/list-accounts';
import type { DueBills } from '../../domain/budget/get-budget-view';
import { previewPendingOccurrences } from '../../domain/schedules/preview-occurrences';
import type { Schedule } from '../../domain/schedules/schedule';
import { loadScheduleStates } from '../../domain/schedules/list-schedule-states';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Month } from '../../foundation/dates/month';
import { isValidAmount, sumAmounts } from '../../foundation/money/amount';
import { createMonthPeriod } from '../../reports/period';
import type { Database } from '../../storage/database/database';
import { findTemplateSchedule } from '../templates/schedule-template';
import { loadTemplatesByCategoryId, type StoredTemplates } from '../templates/stored-templates';
import { filterTemplates } from '../templates/template';

/**
 * Sums the unpaid scheduled outflows of `month` by category, in chunks. An outflow has the category that the rules give
 * it, or else the one whose template saves for its schedule.
 */
export async function listDueBills(
  database: Database,
  signal: AbortSignal | undefined,
  month: Month,
  today: CalendarDate,
): Promise<DueBills[]> {
  const schedules = await loadScheduleStates(database, signal, today);
  const occurrences = await previewPendingOccurrences(database, signal, {
    schedules,
    today,
    ...createMonthPeriod(month),
  });
  const templatesByCategoryId = await loadTemplatesByCategoryId(database, signal);
  await yieldToEventLoop(signal);
  const offBudgetAccountIds = getOffBudgetAccountIds(database);
  const templateCategoryIds = getCategoryIdsByScheduleId(templatesByCategoryId, schedules);
  const outflows = occurrences
    .filter(({ accountId }) => !offBudgetAccountIds.has(accountId))
    .flatMap((occurrence) =>
      (occurrence.children.length > 0 ? occurrence.children : [occurrence]).flatMap((line) => {
        const categoryId = line.categoryId ?? templateCategoryIds.get(occurrence.scheduleId);
        return categoryId === undefined ? [] : { categoryId, amount: -line.amount, date: occurrence.occurrenceDate };
      }),
    )
    .filter(({ amount }) => amount > 0 && isValidAmount(amount));
  return [...Map.groupBy(outflows, ({ categoryId }) => categoryId)].map(([categoryId, bills]) => ({
    categoryId,
    amount: sumAmounts(bills, ({ amount }) => amount),
    dates: [...new Set(bills.map(({ date }) => date))].sort(),
  }));
}

/** Maps each of `schedules` that a schedule template names to the category of that template. */
function getCategoryIdsByScheduleId(
  templatesByCategoryId: Map<string, StoredTemplates>,
  schedules: Schedule[],
): Map<string, string> {
  const categoryIds = new Map<string, string>();
  for (const [categoryId, { items }] of templatesByCategoryId) {
    const templates = items.map(({ template }) => template);
    for (const template of filterTemplates(templates, 'schedule')) {
      const schedule = findTemplateSchedule(schedules, template);
      if (schedule !== undefined) {
        categoryIds.set(schedule.id, categoryId);
      }
    }
  }
  return categoryIds;
}
