import { getToday } from '../../foundation/dates/calendar-date';
import { listDueItems } from '../../integrations/notifications/list-due-items';
import type { LocalNotification } from '../../integrations/notifications/notification-scheduler';
import { planReminders } from '../../integrations/notifications/plan-reminders';
import { reconcileReminders } from '../../integrations/notifications/reconcile-reminders';
import { REMINDER_DAYS } from '../../integrations/notifications/reminder-settings';
import { addDefaultReminders } from '../../integrations/notifications/set-reminders-enabled';
import { getDateFormat } from '../../domain/preferences/get-display-preferences';
import { getMoneyFormat } from '../session/get-money-format';
import type { Runtime } from '../runtime';
import { watchOpenBudget } from '../session/watch-open-budget';

/** Keeps the device's reminders in step with the open budget. Returns a function that stops watching. */
export function watchReminders(runtime: Runtime): () => void {
  let lastRefresh = Promise.resolve();
  return watchOpenBudget(runtime, 'Notifications', () => {
    // Refreshes run one at a time, because each reads the pending notifications before it changes them.
    lastRefresh = lastRefresh.catch(() => undefined).then(() => refreshReminders(runtime));
    return lastRefresh;
  });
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
    await reconcileReminders(scheduler, isPermitted ? planBudgetReminders(runtime) : [], clock.getCurrentTime());
  }
}

function planBudgetReminders(runtime: Runtime): LocalNotification[] {
  const budget = runtime.state.getState().session?.budget;
  if (budget === undefined) {
    return [];
  }
  const today = getToday(budget.clock);
  const items = listDueItems(budget.database, budget.settings.getValue(REMINDER_DAYS), today);
  return planReminders(items, {
    today,
    moneyFormat: getMoneyFormat(runtime, budget),
    dateFormat: getDateFormat(budget.database),
  });
}
