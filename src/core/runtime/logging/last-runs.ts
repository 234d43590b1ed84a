import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';
import type { Runtime } from '../runtime';
import { ERROR_LOG } from './error-log';

const runSchema = type({ timeMs: 'number', status: '"started" | "succeeded" | "failed"' });

export type LastRun = typeof runSchema.infer;

export const LAST_BACKGROUND_RUN: Setting<LastRun | null> = {
  key: 'lastBackgroundRun',
  schema: runSchema,
  defaultValue: null,
};

export const LAST_WIDGET_UPDATE: Setting<LastRun | null> = {
  key: 'lastWidgetUpdate',
  schema: runSchema,
  defaultValue: null,
};

/** Stores `status` and the current time in `setting`. It never throws. */
export function recordRun(
  { diagnostics, services }: Runtime,
  setting: Setting<LastRun | null>,
  status: LastRun['status'],
): void {
  try {
    diagnostics.setValue(setting, { timeMs: services.clock.getCurrentTime(), status });
  } catch {
    // A full disk must not stop the run.
  }
}

export function clearDiagnostics({ diagnostics }: Runtime): void {
  diagnostics.setValue(ERROR_LOG, []);
  diagnostics.setValue(LAST_BACKGROUND_RUN, null);
  diagnostics.setValue(LAST_WIDGET_UPDATE, null);
}
