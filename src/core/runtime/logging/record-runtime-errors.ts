import type { BudgetSession, Runtime } from '../runtime';
import { recordError } from './error-log';

/** Adds uncaught errors and failed launches and syncs to the error log. Returns a function that unsubscribes. */
export function recordRuntimeErrors(runtime: Runtime): () => void {
  function recordStartupError(): void {
    const { startupError } = runtime.state.getState();
    if (startupError !== null) {
      recordError(runtime, 'Launch', startupError);
    }
  }

  runtime.services.reportUncaughtErrors((error) => recordError(runtime, 'Uncaught', error));
  recordStartupError();
  let unsubscribeFromSync = recordSyncErrors(runtime, runtime.state.getState().session);
  const unsubscribeFromState = runtime.state.subscribe(({ startupError, session }, previousState) => {
    if (startupError !== previousState.startupError) {
      recordStartupError();
    }
    if (session !== previousState.session) {
      unsubscribeFromSync?.();
      unsubscribeFromSync = recordSyncErrors(runtime, session);
    }
  });
  return () => {
    unsubscribeFromState();
    unsubscribeFromSync?.();
  };
}

function recordSyncErrors(runtime: Runtime, session: BudgetSession | null): (() => void) | undefined {
  return session?.syncScheduler.status.subscribe(({ isSyncing, error }) => {
    if (!isSyncing && error !== null) {
      recordError(runtime, 'Sync', error);
    }
  });
}
