import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';
import { findCaptureFileId } from '../../integrations/shortcuts/import-capture';
import { isCapture, type Capture } from '../../integrations/shortcuts/invocation';
import { invocationSchema } from '../../integrations/shortcuts/invocation-schema';
import { findActiveBudget, LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import type { Runtime } from '../runtime';

/** A payment that no budget has stored yet. */
export interface QueuedCapture {
  capture: Capture;
  /** The only budget that may receive the payment. Null when it goes to the next budget that opens. */
  fileId: string | null;
}

/** The captures that wait for their budget. They leave the invocation queue, which on iOS keeps only 100 items. */
const DEFERRED_CAPTURES: Setting<QueuedCapture[]> = {
  key: 'deferredCaptures',
  // The schema is slow to build, and most launches have no stored value to check.
  schema: (data) => type({ capture: invocationSchema.narrow(isCapture), fileId: 'string | null' }).array()(data),
  defaultValue: [],
};

/** Returns the deferred captures and then those of the invocation queue. */
export async function listQueuedCaptures(runtime: Runtime): Promise<QueuedCapture[]> {
  const invocations = await runtime.services.invocationQueue.listInvocations();
  const deferredCaptures = runtime.settings.getValue(DEFERRED_CAPTURES);
  const newCaptures = invocations.filter(isCapture).filter((capture) => !isDeferred(runtime, capture));
  return [
    ...deferredCaptures,
    ...newCaptures.map((capture) => ({ capture, fileId: findTargetFileId(runtime, capture) })),
  ];
}

export async function deferCapture(runtime: Runtime, queuedCapture: QueuedCapture): Promise<void> {
  const { services, settings } = runtime;
  if (!isDeferred(runtime, queuedCapture.capture)) {
    settings.setValue(DEFERRED_CAPTURES, [...settings.getValue(DEFERRED_CAPTURES), queuedCapture]);
    await services.invocationQueue.removeInvocation(queuedCapture.capture.id);
  }
}

export async function removeCapture(runtime: Runtime, capture: Capture): Promise<void> {
  const { services, settings } = runtime;
  await services.invocationQueue.removeInvocation(capture.id);
  if (isDeferred(runtime, capture)) {
    const otherCaptures = settings.getValue(DEFERRED_CAPTURES).filter((other) => other.capture.id !== capture.id);
    settings.setValue(DEFERRED_CAPTURES, otherCaptures);
  }
}

function isDeferred({ settings }: Runtime, { id }: Capture): boolean {
  return settings.getValue(DEFERRED_CAPTURES).some(({ capture }) => capture.id === id);
}

/** Returns the `fileId` that `capture` names if it is on this phone, and otherwise that of the budget in use. */
function findTargetFileId({ settings, state }: Runtime, capture: Capture): string | null {
  const namedFileId = findCaptureFileId(capture);
  const namedBudget = settings.getValue(LOCAL_BUDGETS).find(({ fileId }) => fileId === namedFileId);
  return (namedBudget ?? state.getState().session?.localBudget ?? findActiveBudget(settings))?.fileId ?? null;
}
