import { recordError } from '../logging/error-log';
import { processInvocations } from './process-invocations';
import { updateShortcutCatalog, updateWidgets } from './publish-budget';
import { runBackgroundWork, runForegroundWork } from './run-background-work';
import type { Runtime } from '../runtime';
import { SERVER_PROFILE } from '../auth/server-profile';
import { watchOpenBudget } from '../session/watch-open-budget';
import { watchReminders } from './watch-reminders';
import { watchSyncActivity } from './watch-sync-activity';

/** The first screen renders before the wallet import and the backup load their code. */
const FOREGROUND_WORK_DELAY_MS = 1000;

/**
 * Connects the runtime to widgets, shortcuts, notifications and background work. None of them needs a screen. Call it
 * before `startRuntime`. Returns a function that disconnects them.
 */
export function startIntegrations(runtime: Runtime): () => void {
  const { backgroundScheduler, invocationQueue } = runtime.services;
  // After a failure the invocations stay in the queue for the next foreground or background run.
  const processQueue = (): Promise<void> =>
    processInvocations(runtime).catch((error: unknown) => recordError(runtime, 'Shortcuts', error));
  // Registration is repeated at every launch, and the app works without it.
  backgroundScheduler
    .registerTask(() => runBackgroundWork(runtime))
    .catch((error: unknown) => recordError(runtime, 'Background', error));
  const unsubscribeFunctions = [
    watchOpenBudget(runtime, 'Widgets', () => updateWidgets(runtime)),
    watchOpenBudget(runtime, 'Shortcuts', () => updateShortcutCatalog(runtime)),
    watchReminders(runtime),
    watchSyncActivity(runtime),
    watchSignOut(runtime),
    invocationQueue.subscribe(processQueue),
    // The system may have launched the app for a queued invocation, and is waiting for its result.
    subscribeToActivation(runtime, processQueue),
    scheduleForegroundWork(runtime),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` when the runtime has started, when the open budget changes, and on a return to the foreground. */
function subscribeToActivation({ services, state }: Runtime, listener: () => unknown): () => void {
  const unsubscribeFunctions = [
    services.appLifecycle.subscribe((isForeground) => {
      if (isForeground) {
        listener();
      }
    }),
    state.subscribe(({ isStarted, session }, previousState) => {
      if (isStarted && (!previousState.isStarted || session !== previousState.session)) {
        listener();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function scheduleForegroundWork(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = subscribeToActivation(runtime, () => {
    clearTimeout(timer);
    timer = setTimeout(() => void runForegroundWork(runtime), FOREGROUND_WORK_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function watchSignOut(runtime: Runtime): () => void {
  const { settings } = runtime;
  let wasSignedIn = settings.getValue(SERVER_PROFILE) !== null;
  return settings.subscribe(() => {
    const isSignedIn = settings.getValue(SERVER_PROFILE) !== null;
    if (wasSignedIn && !isSignedIn) {
      runtime.services.notificationScheduler
        .dismissDeliveredNotifications()
        .catch((error: unknown) => recordError(runtime, 'Sign-out', error));
    }
    wasSignedIn = isSignedIn;
  });
}
