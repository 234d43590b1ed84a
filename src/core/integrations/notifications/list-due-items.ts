import { listScheduleStates } from '../../domain/schedules/list-schedule-states';
import { listPendingDates } from '../../domain/schedules/pending-dates';
import { previewOccurrences } from '../../domain/schedules/preview-occurrences';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths } from '../../foundation/dates/month';
import type { Translator } from '../../foundation/i18n/translator';
import { formatPath } from '../../foundation/links/format-path';
import { getOpenCycleMonth } from '../../planning/credit-cards/billing-cycle';
import { listCreditCards } from '../../planning/credit-cards/card-details';
import { listStatements } from '../../planning/credit-cards/list-statements';
import { formatScheduleTitle } from '../../storage/changes/titles/rule-titles';
import type { Database } from '../../storage/database/database';
import { MAX_REMINDER_COUNT, type DueItem } from './plan-reminders';
import type { ReminderDays } from './reminder-settings';

/** Reminders for bills keep arriving for this long when the app is not opened. */
const BILL_DAY_COUNT = 90;

export function listDueItems(
  database: Database,
  t: Translator,
  reminderDays: ReminderDays,
  today: CalendarDate,
): DueItem[] {
  if (Object.keys(reminderDays).length === 0) {
    return [];
  }
  return [...listCardItems(database, t, reminderDays, today), ...listBillItems(database, t, reminderDays, today)];
}

/** Returns the unpaid statements and the open cycle, because the app may not run between its close and its due date. */
function listCardItems(database: Database, t: Translator, reminderDays: ReminderDays, today: CalendarDate): DueItem[] {
  return listCreditCards(database).flatMap((card) => {
    const { id, name } = card.account;
    const daysBefore = reminderDays[id];
    if (daysBefore === undefined) {
      return [];
    }
    const openMonth = getOpenCycleMonth(card.details, today);
    return listStatements(database, card, { firstMonth: addMonths(openMonth, -2), lastMonth: openMonth, today })
      .filter(({ remainingAmount }) => remainingAmount > 0)
      .map(({ closeDate, dueDate, status, remainingAmount }) => ({
        id: `${id}:${closeDate}`,
        title: t('{{name}} payment', { name }),
        dueDate,
        daysBefore,
        amount: status === 'open' ? null : remainingAmount,
        isEstimate: false,
        path: formatPath('/credit-card', { accountId: id }),
      }));
  });
}

function listBillItems(database: Database, t: Translator, reminderDays: ReminderDays, today: CalendarDate): DueItem[] {
  const schedules = listScheduleStates(database, today).filter(({ id }) => reminderDays[id] !== undefined);
  const range = { startDate: today, endDate: addCalendarDays(today, BILL_DAY_COUNT) };
  const datesByScheduleId = new Map(schedules.map((schedule) => [schedule.id, listPendingDates(schedule, range)]));
  // Each date has a reminder on that day, so the plan is full by this one. The rules need not run for later reminders.
  const lastReminderDate = [...datesByScheduleId.values()].flat().sort()[MAX_REMINDER_COUNT - 1] ?? range.endDate;
  const previews = previewOccurrences(database, {
    schedules,
    today,
    listDates({ id }) {
      const lastDueDate = addCalendarDays(lastReminderDate, reminderDays[id] ?? 0);
      return datesByScheduleId.get(id)?.filter((date) => date <= lastDueDate) ?? [];
    },
  });
  const previewsByScheduleId = Object.groupBy(previews, ({ scheduleId }) => scheduleId);
  return schedules.flatMap(({ id, title }) =>
    (previewsByScheduleId[id] ?? []).map(({ occurrenceDate, amount, isEstimate }) => ({
      id: `${id}:${occurrenceDate}`,
      title: formatScheduleTitle(t, title),
      dueDate: occurrenceDate,
      daysBefore: reminderDays[id] ?? 0,
      amount,
      isEstimate,
      path: formatPath('/schedule', { scheduleId: id, date: occurrenceDate }),
    })),
  );
}
