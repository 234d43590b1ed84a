import { recordError, type ErrorSource } from '../logging/error-log';
import type { BudgetSession, Runtime } from '../runtime';

type Unsubscribe = () => void;

const DEBOUNCE_MS = 500;

/** Calls `subscribe` for each session, and ends the subscriptions that it returns when that session closes. */
export function subscribeToEachSession(
  { state }: Runtime,
  subscribe: (session: BudgetSession) => Unsubscribe[],
): Unsubscribe {
  let unsubscribeFunctions: Unsubscribe[] = [];
  function switchSession(session: BudgetSession | null): void {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = session === null ? [] : subscribe(session);
  }

  switchSession(state.getState().session);
  const unsubscribeFromState = state.subscribe(({ session }, previousState) => {
    if (session !== previousState.session) {
      switchSession(session);
    }
  });
  return () => {
    unsubscribeFromState();
    switchSession(null);
  };
}

/**
 * Calls `refresh` when a budget opens or closes, and after a commit or a change of a setting. A failure is only
 * recorded under `source`, because the next call repeats the work.
 */
export function watchOpenBudget(runtime: Runtime, source: ErrorSource, refresh: () => Promise<unknown>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshNow(): void {
    clearTimeout(timer);
    // Until the runtime has started, a missing session does not mean that there is no budget.
    if (runtime.state.getState().isStarted) {
      refresh().catch((error: unknown) => recordError(runtime, source, error));
    }
  }

  function scheduleRefresh(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshNow, DEBOUNCE_MS);
  }

  const unsubscribeFunctions = [
    subscribeToEachSession(runtime, ({ budget }) => [
      budget.lastCommit.subscribe(scheduleRefresh),
      budget.settings.subscribe(scheduleRefresh),
    ]),
    runtime.state.subscribe(({ session }) => (session === null ? refreshNow() : scheduleRefresh())),
    runtime.settings.subscribe(scheduleRefresh),
    // Timers stop in the background, so leaving the app does not wait for the debounce.
    runtime.services.appLifecycle.subscribe((isForeground) => (isForeground ? scheduleRefresh() : refreshNow())),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
