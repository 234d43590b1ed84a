import { getToday } from '../dates/calendar-date';
import { listDueItems } from '../notifications/list-due-items';
import type { LocalNotification } from '../notifications/notification-scheduler';
import { planReminders } from '../notifications/plan-reminders';
import { reconcileReminders } from '../notifications/reconcile-reminders';
import { REMINDER_DAYS } from '../notifications/reminder-settings';
import { getDisplayPreferences } from '../preferences/get-display-preferences';
import { HIDE_BALANCES } from '../settings/display-settings';
import type { Runtime } from './runtime';

const DEBOUNCE_MS = 500;

/** Keeps the device's reminders in step with the open budget. Returns a function that stops watching. */
export function watchReminders(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRefresh = Promise.resolve();
  let budgetUnsubscribeFunctions: (() => void)[] = [];

  function refreshNow(): void {
    clearTimeout(timer);
    // Refreshes run one at a time. After a failure, the next change or return to the foreground tries again.
    lastRefresh = lastRefresh.then(() => refreshReminders(runtime)).catch(() => undefined);
  }

  function scheduleRefresh(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshNow, DEBOUNCE_MS);
  }

  function subscribeToBudget(): void {
    budgetUnsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    const budget = runtime.state.getState().session?.budget;
    budgetUnsubscribeFunctions = budget
      ? [budget.lastCommit.subscribe(scheduleRefresh), budget.settings.subscribe(scheduleRefresh)]
      : [];
    scheduleRefresh();
  }

  subscribeToBudget();
  const unsubscribeFunctions = [
    runtime.state.subscribe(({ session, isStarted }, previousState) => {
      if (session !== previousState.session || isStarted !== previousState.isStarted) {
        subscribeToBudget();
      }
    }),
    runtime.settings.subscribe(scheduleRefresh),
    // Timers stop in the background, so leaving the app does not wait for the debounce either.
    runtime.services.appLifecycle.subscribe(refreshNow),
  ];
  return () => {
    clearTimeout(timer);
    [...unsubscribeFunctions, ...budgetUnsubscribeFunctions].forEach((unsubscribe) => unsubscribe());
  };
}

/** Schedules the open budget's reminders and cancels every other reminder. */
export async function refreshReminders(runtime: Runtime): Promise<void> {
  const { notificationScheduler: scheduler, clock } = runtime.services;
  const isPermitted = (await scheduler.getPermissionStatus()) === 'granted';
  // Before the start has ended, a missing session does not mean that there is no budget.
  if (runtime.state.getState().isStarted) {
    await reconcileReminders(scheduler, isPermitted ? planBudgetReminders(runtime) : [], clock.getCurrentTime());
  }
}

function planBudgetReminders({ state, settings }: Runtime): LocalNotification[] {
  const budget = state.getState().session?.budget;
  if (budget === undefined) {
    return [];
  }
  const today = getToday(budget.clock);
  const items = listDueItems(budget.database, budget.settings.getValue(REMINDER_DAYS), today);
  const { moneyFormat } = getDisplayPreferences(budget.database, settings.getValue(HIDE_BALANCES));
  return planReminders(items, { today, moneyFormat });
}
