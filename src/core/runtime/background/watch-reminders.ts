import { getDateFormat } from '../../domain/preferences/get-display-preferences';
import { createTaskQueue } from '../../foundation/async/task-queue';
import { getToday } from '../../foundation/dates/calendar-date';
import type { Translator } from '../../foundation/i18n/translator';
import { listDueItems } from '../../integrations/notifications/list-due-items';
import type { LocalNotification, NotificationScheduler } from '../../integrations/notifications/notification-scheduler';
import { planReminders, REMINDER_ID_PREFIX } from '../../integrations/notifications/plan-reminders';
import { addDefaultReminders, REMINDER_DAYS } from '../../integrations/notifications/reminder-settings';
import { getTranslator, type Runtime } from '../runtime';
import { getMoneyFormat } from '../session/get-money-format';
import { watchOpenBudget } from '../session/watch-open-budget';

/** Refreshes the device's reminders whenever the open budget changes. Returns a function that stops watching. */
export function watchReminders(runtime: Runtime): () => void {
  // Refreshes run one at a time, because each reads the pending notifications before it changes them.
  const enqueueTask = createTaskQueue();
  return watchOpenBudget(runtime, 'Notifications', () => enqueueTask(() => refreshReminders(runtime)));
}

/** Schedules the open budget's reminders and cancels every other reminder. */
export async function refreshReminders(runtime: Runtime): Promise<void> {
  const { notificationScheduler: scheduler, clock } = runtime.services;
  const budget = runtime.state.getState().session?.budget;
  if (budget !== undefined) {
    addDefaultReminders(budget);
  }
  const isPermitted = (await scheduler.getPermissionStatus()) === 'granted';
  // Before the start has ended, a missing session does not mean that there is no budget.
  if (runtime.state.getState().isStarted) {
    await reconcileReminders(
      getTranslator(runtime),
      scheduler,
      isPermitted ? planBudgetReminders(runtime) : [],
      clock.getCurrentTime(),
    );
  }
}

function planBudgetReminders(runtime: Runtime): LocalNotification[] {
  const budget = runtime.state.getState().session?.budget;
  if (budget === undefined) {
    return [];
  }
  const t = getTranslator(runtime);
  const today = getToday(budget.clock);
  const items = listDueItems(budget.database, t, budget.settings.getValue(REMINDER_DAYS), today);
  return planReminders(t, items, {
    today,
    moneyFormat: getMoneyFormat(runtime, budget),
    dateFormat: getDateFormat(budget.database),
  });
}

const COMPARED_FIELDS = ['id', 'title', 'body', 'path', 'deliveryTime'] as const;

/**
 * Cancels the pending reminders that are not planned, and schedules the missing ones. A planned reminder whose time has
 * passed stays while it is pending, and is never scheduled again. Other notifications stay.
 */
async function reconcileReminders(
  t: Translator,
  scheduler: NotificationScheduler,
  plannedReminders: readonly LocalNotification[],
  currentTime: number,
): Promise<void> {
  const pendingNotifications = await scheduler.listScheduledNotifications();
  for (const notification of pendingNotifications) {
    if (notification.id.startsWith(REMINDER_ID_PREFIX) && !includesNotification(plannedReminders, notification)) {
      await scheduler.cancelNotification(notification.id);
    }
  }
  for (const reminder of plannedReminders) {
    if ((reminder.deliveryTime ?? 0) > currentTime && !includesNotification(pendingNotifications, reminder)) {
      await scheduler.scheduleNotification(t, reminder);
    }
  }
}

function includesNotification(notifications: readonly LocalNotification[], notification: LocalNotification): boolean {
  return notifications.some((other) => COMPARED_FIELDS.every((field) => other[field] === notification[field]));
}
