import { waitForState } from '../../foundation/async/wait-for-state';
import { waitWithTimeout } from '../../foundation/async/wait-with-timeout';
import { isBalanceRequest, isRecentInvocation, type BalanceRequest } from '../../integrations/shortcuts/invocation';
import { getBalanceText } from '../../integrations/shortcuts/shortcut-entities';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { recordError } from '../logging/error-log';
import type { Runtime } from '../runtime';
import { getMoneyFormat } from '../session/get-money-format';
import { processCapture } from './process-capture';
import { updateWidgets } from './publish-budget';
import { listQueuedCaptures, type QueuedCapture } from './queued-captures';

/** An intent waits 20 s for its result, which includes the start of JavaScript. */
const UPLOAD_TIMEOUT_MS = 12_000;

/** The user is waiting for Siri's answer. */
const BALANCE_SYNC_TIMEOUT_MS = 3000;

/** Handles everything in the queue except `openAddTransaction`, which needs a screen. Calls may overlap. */
export async function processInvocations(runtime: Runtime): Promise<void> {
  await waitForState(runtime.state, ({ isStarted }) => isStarted);
  const captures = await listQueuedCaptures(runtime);
  if (captures.length > 0) {
    await processCaptures(runtime, captures);
  }
  const invocations = await runtime.services.invocationQueue.listInvocations();
  for (const request of invocations.filter(isBalanceRequest)) {
    await answerBalanceRequest(runtime, request);
  }
}

async function processCaptures(runtime: Runtime, captures: QueuedCapture[]): Promise<void> {
  for (const capture of captures) {
    // It rejects only when a notification fails, which must not block the later captures.
    await processCapture(runtime, capture).catch((error) => recordError(runtime, 'Notifications', error));
  }
  await Promise.all([
    updateWidgets(runtime).catch((error) => recordError(runtime, 'Widgets', error)),
    uploadChanges(runtime),
  ]);
  for (const { capture } of captures) {
    await runtime.services.invocationQueue.finishInvocation(capture.id, '');
  }
}

/** Syncs if there are unsent changes. After a failure or a timeout they stay in the outbox. */
async function uploadChanges({ state }: Runtime): Promise<void> {
  const { session } = state.getState();
  if (session !== null && countUnsentChanges(session.budget.database) > 0) {
    await waitWithTimeout(session.syncScheduler.syncNow(), UPLOAD_TIMEOUT_MS);
  }
}

async function answerBalanceRequest(runtime: Runtime, request: BalanceRequest): Promise<void> {
  const { invocationQueue, clock } = runtime.services;
  await invocationQueue.removeInvocation(request.id);
  if (!isRecentInvocation(request, clock.getCurrentTime())) {
    return;
  }
  const syncScheduler = runtime.state.getState().session?.syncScheduler;
  if (syncScheduler !== undefined) {
    await waitWithTimeout(syncScheduler.syncNow(), BALANCE_SYNC_TIMEOUT_MS);
  }
  const budget = runtime.state.getState().session?.budget;
  const balanceText = budget && getBalanceText(budget, request, getMoneyFormat(runtime, budget));
  await invocationQueue.finishInvocation(request.id, balanceText ?? '');
}
