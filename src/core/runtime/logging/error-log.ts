import { type } from 'arktype';
import { toAppError } from '../../foundation/errors/app-error';
import type { Setting } from '../../storage/settings/settings-store';
import type { Runtime } from '../runtime';

const MAX_ENTRY_COUNT = 20;

const BUILT_IN_ERROR_NAMES = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'];

const entrySchema = type({ source: 'string', code: 'string', count: 'number', lastTimeMs: 'number' });

/** The latest failures on this phone, newest first. It has no messages, because they can quote the user's data. */
export const ERROR_LOG: Setting<(typeof entrySchema.infer)[]> = {
  key: 'errorLog',
  schema: entrySchema.array(),
  defaultValue: [],
};

/** A screen is named by its route pattern, such as `accounts/[accountId]`, and never by its URL. */
export type ErrorSource =
  | 'Launch'
  | 'Sign-in'
  | 'Sign-out'
  | 'Download'
  | 'New budget'
  | 'Sync'
  | 'Recovery'
  | 'Edit'
  | 'Automation'
  | 'Backup'
  | 'Export'
  | 'Bank sync'
  | 'Wallet'
  | 'Shortcuts'
  | 'Widgets'
  | 'Notifications'
  | 'Background'
  | 'Uncaught'
  | `Screen ${string}`;

/** Counts a repeated failure in one entry, so that retries do not evict the other entries. It never throws. */
export function recordError({ diagnostics, services }: Runtime, source: ErrorSource, error: unknown): void {
  const code = getDiagnosticCode(error);
  try {
    const entries = diagnostics.getValue(ERROR_LOG);
    const previousEntry = entries.find((entry) => entry.source === source && entry.code === code);
    const newEntry = {
      source,
      code,
      count: (previousEntry?.count ?? 0) + 1,
      lastTimeMs: services.clock.getCurrentTime(),
    };
    const otherEntries = entries.filter((entry) => entry !== previousEntry);
    diagnostics.setValue(ERROR_LOG, [newEntry, ...otherEntries].slice(0, MAX_ENTRY_COUNT));
  } catch {
    // The log is unwritable when the disk is full. The caller must still show the original error.
  }
}

/** Returns a constant of this app, never text from `error`. */
export function getDiagnosticCode(error: unknown): string {
  const { code, message } = toAppError(error);
  if (code !== 'unknown') {
    return code;
  }
  if (message.includes('database is locked')) {
    return 'SQLITE_BUSY';
  }
  return BUILT_IN_ERROR_NAMES.find((name) => message.startsWith(name)) ?? code;
}
