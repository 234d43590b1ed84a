import { describeError } from '../../foundation/errors/describe-error';
import type { ActivityNotice } from '../../integrations/notifications/activity-notice';
import { describeCaptureResult } from '../../integrations/notifications/describe-capture-result';
import {
  describeNewOverspending,
  listCurrentOverspending,
} from '../../integrations/notifications/describe-overspending';
import { getImportId, importCapture } from '../../integrations/shortcuts/import-capture';
import { isRecentInvocation, type Capture } from '../../integrations/shortcuts/invocation';
import { LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import { recordError } from '../logging/error-log';
import { getTranslator, type BudgetSession, type Runtime } from '../runtime';
import { getMoneyFormat } from '../session/get-money-format';
import { postActivityNotice } from './post-activity-notice';
import { deferCapture, removeCapture, type QueuedCapture } from './queued-captures';

/** Writes the capture to its budget and confirms it. It is deferred when that budget is closed or the write fails. */
export async function processCapture(runtime: Runtime, queuedCapture: QueuedCapture): Promise<void> {
  const { session } = runtime.state.getState();
  const t = getTranslator(runtime);
  const { capture, fileId } = queuedCapture;
  if (session === null || (fileId !== null && fileId !== session.localBudget.fileId)) {
    const name = runtime.settings.getValue(LOCAL_BUDGETS).find((localBudget) => localBudget.fileId === fileId)?.name;
    const body =
      name === undefined
        ? t('It will be added when you open a budget.')
        : t('It will be added when you open “{{name}}”.', { name });
    return deferAndNotify(runtime, queuedCapture, body);
  }
  try {
    await writeCapture(runtime, session, capture);
  } catch (error) {
    recordError(runtime, 'Shortcuts', error);
    await deferAndNotify(runtime, queuedCapture, describeError(t, error));
  }
}

async function writeCapture(runtime: Runtime, { budget }: BudgetSession, capture: Capture): Promise<void> {
  const t = getTranslator(runtime);
  const moneyFormat = getMoneyFormat(runtime, budget);
  const previousOverspending = listCurrentOverspending(budget);
  const result = importCapture(budget, capture);
  // Most notifications of an allowed app are not about payments.
  const isUnrelated = result.status === 'ignored' && capture.name === 'importNotification';
  const confirmation = describeCaptureResult(t, budget, { result, importId: getImportId(capture) }, moneyFormat);
  // The payment is stored, so none of these failures may report it as deferred. A repeated capture writes nothing.
  const followUps = [
    removeCapture(runtime, capture),
    postActivityNotice(runtime, isUnrelated ? null : confirmation, capture.id),
    postActivityNotice(runtime, describeNewOverspending(t, budget, previousOverspending, moneyFormat)),
  ];
  await Promise.all(followUps.map((followUp) => followUp.catch((error) => recordError(runtime, 'Shortcuts', error))));
}

/** Defers the capture. Every later run retries it, and only the runs right after the payment notify. */
async function deferAndNotify(runtime: Runtime, queuedCapture: QueuedCapture, body: string): Promise<void> {
  const t = getTranslator(runtime);
  const { capture } = queuedCapture;
  // After a failure the capture stays in the invocation queue.
  await deferCapture(runtime, queuedCapture).catch((error) => recordError(runtime, 'Shortcuts', error));
  if (capture.name !== 'importNotification' && isRecentInvocation(capture, runtime.services.clock.getCurrentTime())) {
    const notice: ActivityNotice = { kind: 'confirmations', title: t('Payment not added yet'), body, path: '/budgets' };
    await postActivityNotice(runtime, notice, capture.id);
  }
}
