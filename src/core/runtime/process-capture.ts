import { describeError } from '../errors/describe-error';
import type { ActivityNotice } from '../notifications/activity-notice';
import { describeCaptureResult } from '../notifications/describe-capture-result';
import { describeNewOverspending, listCurrentOverspending } from '../notifications/describe-overspending';
import { findCaptureFileId, getImportId, importCapture } from '../shortcuts/import-capture';
import { isRecentInvocation, type Capture } from '../shortcuts/invocation';
import { getMoneyFormat } from './get-money-format';
import { LOCAL_BUDGETS } from './local-budgets';
import { postActivityNotice } from './post-activity-notice';
import type { BudgetSession, Runtime } from './runtime';

/** Writes `capture` to the open budget and confirms it. A capture that cannot be written stays in the queue. */
export async function processCapture(runtime: Runtime, capture: Capture): Promise<void> {
  const { session } = runtime.state.getState();
  const targetFileId = findCaptureFileId(capture);
  const targetBudget = runtime.settings.getValue(LOCAL_BUDGETS).find(({ fileId }) => fileId === targetFileId);
  if (targetBudget !== undefined && targetBudget.fileId !== session?.localBudget.fileId) {
    return notifyOfDeferral(runtime, capture, `It will be added when you open “${targetBudget.name}”.`);
  }
  if (session === null) {
    return notifyOfDeferral(runtime, capture, 'It will be added when you open a budget.');
  }
  try {
    await writeCapture(runtime, session, capture);
  } catch (error) {
    await notifyOfDeferral(runtime, capture, describeError(error));
  }
}

async function writeCapture(runtime: Runtime, { budget }: BudgetSession, capture: Capture): Promise<void> {
  const moneyFormat = getMoneyFormat(runtime, budget);
  const previousOverspending = listCurrentOverspending(budget);
  const result = importCapture(budget, capture);
  // Most notifications of an allowed app are not about payments.
  const isUnrelated = result.status === 'ignored' && capture.name === 'importNotification';
  const confirmation = describeCaptureResult(budget, { result, importId: getImportId(capture) }, moneyFormat);
  // The payment is stored, so none of these failures may report it as deferred. A repeated capture writes nothing.
  await Promise.allSettled([
    runtime.services.invocationQueue.removeInvocation(capture.id),
    postActivityNotice(runtime, isUnrelated ? null : confirmation, capture.id),
    postActivityNotice(runtime, describeNewOverspending(budget, previousOverspending, moneyFormat)),
  ]);
}

/** Every later run tries the capture again, and only the runs right after the payment notify. */
async function notifyOfDeferral(runtime: Runtime, capture: Capture, body: string): Promise<void> {
  if (capture.name !== 'importNotification' && isRecentInvocation(capture, runtime.services.clock.getCurrentTime())) {
    const notice: ActivityNotice = { kind: 'confirmations', title: 'Payment not added yet', body, path: '/budgets' };
    await postActivityNotice(runtime, notice, capture.id);
  }
}
