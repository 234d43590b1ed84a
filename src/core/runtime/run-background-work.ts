import { countUnsentChanges } from '../changes/outbox';
import { waitForState } from '../scheduling/wait-for-state';
import { importWallet } from './import-wallet';
import { processInvocations } from './process-invocations';
import { updateShortcutCatalog, updateWidgets } from './publish-budget';
import { runDueBackup } from './run-due-backup';
import type { Runtime } from './runtime';
import { refreshReminders } from './watch-reminders';

/** A step must be idempotent, and must accept a runtime without an open budget. */
type Step = (runtime: Runtime, signal?: AbortSignal) => Promise<void>;

/** In order of importance, because the system can end a run at any time. */
const BACKGROUND_STEPS: Step[] = [
  processInvocations,
  importWallet,
  syncOpenBudget,
  updateWidgets,
  updateShortcutCatalog,
  refreshReminders,
  runDueBackup,
];

/** The steps that have no trigger of their own while the app is open. */
const FOREGROUND_STEPS: Step[] = [importWallet, enableWalletDelivery, runDueBackup];

/** Resolves with whether every step succeeded. */
export function runBackgroundWork(runtime: Runtime, signal: AbortSignal): Promise<boolean> {
  return runSteps(runtime, BACKGROUND_STEPS, signal);
}

export function runForegroundWork(runtime: Runtime): Promise<boolean> {
  return runSteps(runtime, FOREGROUND_STEPS);
}

async function runSteps(runtime: Runtime, steps: Step[], signal?: AbortSignal): Promise<boolean> {
  await waitForState(runtime.state, ({ isStarted }) => isStarted);
  let hasSucceeded = true;
  for (const runStep of steps) {
    try {
      signal?.throwIfAborted();
      await runStep(runtime, signal);
    } catch {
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

/** A successful sync posts due schedules and runs funding. A second sync sends what those wrote. */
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
