import { type } from 'arktype';
import { completeCategoryTransfers } from '../../domain/budget/transfer-budgeted-amounts';
import { DEVICE_NAME, publishDeviceName } from '../../domain/history/device-names';
import type { Budget } from '../../storage/changes/budget';
import { getSyncState } from '../../storage/changes/sync-state';
import { runDueFunding } from '../../planning/funding/run-funding';
import { advanceSchedules } from '../../domain/schedules/advance-schedules';
import type { Setting } from '../../storage/settings/settings-store';
import { isClockWrong } from '../../sync/exchange/server-clock';
import { applyPendingTagEdits } from '../../domain/tags/apply-pending-tag-edits';
import { recordError } from '../logging/error-log';
import type { Runtime } from '../runtime';

/** A write that the app makes by itself. Once its work is done it must write nothing, or sync would never stop. */
type Automation = (budget: Budget, signal?: AbortSignal) => void | Promise<void>;

/** Whether an automation threw in the latest run. */
export const HAS_AUTOMATION_FAILED: Setting<boolean> = {
  key: 'hasAutomationFailed',
  schema: type('boolean'),
  defaultValue: false,
};

function listAutomations({ services, settings }: Runtime): Automation[] {
  const automations = [applyPendingTagEdits, advanceSchedules, completeCategoryTransfers, runDueFunding];
  const deviceName = settings.getValue(DEVICE_NAME) ?? services.deviceInfo.deviceName;
  return deviceName ? [...automations, (budget) => publishDeviceName(budget, deviceName)] : automations;
}

/**
 * Runs `automations` on `budget`. Call it when the data is current, so that each sees the writes of other devices. A
 * failure stops neither the other automations nor sync, and the next call repeats that automation.
 */
export async function runAutomations(
  runtime: Runtime,
  budget: Budget,
  signal?: AbortSignal,
  automations: Automation[] = listAutomations(runtime),
): Promise<void> {
  // A wrong date would fund the wrong month, and a new tag could not be sent at once.
  if (isClockWrong(getSyncState(budget.database).clockOffsetMs)) {
    return;
  }
  let hasEdited = false;
  let hasFailed = false;
  const unsubscribe = budget.lastCommit.subscribe(({ origin }) => {
    hasEdited ||= origin === 'edit';
  });
  for (const runAutomation of automations) {
    try {
      await runAutomation(budget, signal);
    } catch (error) {
      if (signal?.aborted) {
        break;
      }
      recordError(runtime, 'Automation', error);
      hasFailed = true;
    }
  }
  unsubscribe();

  if (budget.settings.getValue(HAS_AUTOMATION_FAILED) !== hasFailed) {
    budget.settings.setValue(HAS_AUTOMATION_FAILED, hasFailed);
  }
  const { session } = runtime.state.getState();
  if (hasEdited && session?.budget === budget) {
    void session.syncScheduler.syncNow();
  }
}
