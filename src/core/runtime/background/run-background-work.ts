import { countUnsentChanges } from '../../storage/changes/outbox';
import { waitForState } from '../../foundation/async/wait-for-state';
import { waitWithTimeout } from '../../foundation/async/wait-with-timeout';
import { recordError, type ErrorSource } from '../logging/error-log';
import { LAST_BACKGROUND_RUN, recordRun } from '../logging/last-runs';
import { importWallet } from './import-wallet';
import { processInvocations } from './process-invocations';
import { updateShortcutCatalog, updateWidgets } from './publish-budget';
import { runDueBackup } from '../backups/run-due-backup';
import type { Runtime } from '../runtime';
import { removeUnusedRequisitions, runDueBankSync } from './sync-banks';
import { refreshReminders } from './watch-reminders';

interface Step {
  source: ErrorSource;
  /** It must be idempotent, and must accept a runtime without an open budget. */
  runStep: (runtime: Runtime, signal?: AbortSignal) => Promise<void>;
}

/** In order of importance, because the system can end a run at any time. */
const BACKGROUND_STEPS: Step[] = [
  { source: 'Shortcuts', runStep: processInvocations },
  { source: 'Wallet', runStep: importWallet },
  { source: 'Background', runStep: syncOpenBudget },
  { source: 'Bank sync', runStep: runDueBankSync },
  { source: 'Widgets', runStep: updateWidgets },
  { source: 'Shortcuts', runStep: updateShortcutCatalog },
  { source: 'Notifications', runStep: refreshReminders },
  { source: 'Backup', runStep: runDueBackup },
  { source: 'Bank sync', runStep: removeUnusedRequisitions },
];

/** The steps that have no trigger of their own while the app is open. */
const FOREGROUND_STEPS: Step[] = [
  { source: 'Wallet', runStep: importWallet },
  { source: 'Wallet', runStep: enableWalletDelivery },
  { source: 'Backup', runStep: runDueBackup },
  { source: 'Bank sync', runStep: runDueBankSync },
  { source: 'Bank sync', runStep: removeUnusedRequisitions },
];

/** Both systems allow several minutes. expo-background-task never delivers iOS's expiration event to JavaScript. */
const BACKGROUND_TIMEOUT_MS = 120_000;

/** Resolves with whether every step succeeded, after `BACKGROUND_TIMEOUT_MS` at the latest. */
export async function runBackgroundWork(runtime: Runtime): Promise<boolean> {
  const controller = new AbortController();
  let hasSucceeded = false;
  recordRun(runtime, LAST_BACKGROUND_RUN, 'started');
  const run = runSteps(runtime, BACKGROUND_STEPS, controller.signal).then((result) => {
    hasSucceeded = result;
  });
  await waitWithTimeout(run, BACKGROUND_TIMEOUT_MS);
  controller.abort();
  recordRun(runtime, LAST_BACKGROUND_RUN, hasSucceeded ? 'succeeded' : 'failed');
  return hasSucceeded;
}

export function runForegroundWork(runtime: Runtime): Promise<boolean> {
  return runSteps(runtime, FOREGROUND_STEPS);
}

async function runSteps(runtime: Runtime, steps: Step[], signal?: AbortSignal): Promise<boolean> {
  await waitForState(runtime.state, ({ isStarted }) => isStarted);
  let hasSucceeded = true;
  for (const { source, runStep } of steps) {
    if (signal?.aborted) {
      return false;
    }
    try {
      await runStep(runtime, signal);
    } catch (error) {
      recordError(runtime, source, error);
      hasSucceeded = false;
    }
  }
  return hasSucceeded;
}

async function enableWalletDelivery({ services: { walletSource, backgroundScheduler } }: Runtime): Promise<void> {
  if (walletSource.isAvailable() && (await walletSource.getPermissionStatus()) === 'granted') {
    backgroundScheduler.enableWalletDelivery();
  }
}

/** Syncs the open budget, and again when that posted due schedules or ran funding. */
async function syncOpenBudget({ state }: Runtime): Promise<void> {
  const { session } = state.getState();
  if (session === null) {
    return;
  }
  let error = await session.syncScheduler.syncNow();
  if (error === null && countUnsentChanges(session.budget.database) > 0) {
    error = await session.syncScheduler.syncNow();
  }
  if (error !== null) {
    throw error;
  }
}
