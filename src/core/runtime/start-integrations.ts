import { processInvocations } from './process-invocations';
import { updateShortcutCatalog, updateWidgets } from './publish-budget';
import { runBackgroundWork, runForegroundWork } from './run-background-work';
import type { Runtime } from './runtime';
import { SERVER_PROFILE } from './server-profile';
import { watchOpenBudget } from './watch-open-budget';
import { watchReminders } from './watch-reminders';
import { watchSyncActivity } from './watch-sync-activity';

/**
 * Connects the runtime to widgets, shortcuts, notifications and background work. None of them needs a screen. Call it
 * before `startRuntime`. Returns a function that disconnects them.
 */
export function startIntegrations(runtime: Runtime): () => void {
  const { backgroundScheduler, invocationQueue, appLifecycle } = runtime.services;
  // Registration is repeated at every launch, and the app works without it.
  backgroundScheduler.registerTask((signal) => runBackgroundWork(runtime, signal)).catch(() => undefined);
  const unsubscribeFunctions = [
    watchOpenBudget(runtime, () => Promise.all([updateWidgets(runtime), updateShortcutCatalog(runtime)])),
    watchReminders(runtime),
    watchSyncActivity(runtime),
    watchSignOut(runtime),
    // After a failure the invocations stay in the queue for the next foreground or background run.
    invocationQueue.subscribe(() => processInvocations(runtime).catch(() => undefined)),
    appLifecycle.subscribe((isForeground) => {
      if (isForeground) {
        void runForegroundWork(runtime);
      }
    }),
    runtime.state.subscribe(({ isStarted, session }, previousState) => {
      if (isStarted && (!previousState.isStarted || session !== previousState.session)) {
        void runForegroundWork(runtime);
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function watchSignOut(runtime: Runtime): () => void {
  const { settings } = runtime;
  let wasSignedIn = settings.getValue(SERVER_PROFILE) !== null;
  return settings.subscribe(() => {
    const isSignedIn = settings.getValue(SERVER_PROFILE) !== null;
    if (wasSignedIn && !isSignedIn) {
      void Promise.allSettled([
        eraseCaptures(runtime),
        runtime.services.notificationScheduler.dismissDeliveredNotifications(),
      ]);
    }
    wasSignedIn = isSignedIn;
  });
}

/** The payments of one user must not reach the budget of the next. */
async function eraseCaptures({ services: { notificationCapture, invocationQueue } }: Runtime): Promise<void> {
  await notificationCapture?.setAllowedPackageNames([]);
  for (const { id } of await invocationQueue.listInvocations()) {
    await invocationQueue.removeInvocation(id);
  }
}
