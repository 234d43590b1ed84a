import { type } from 'arktype';
import type { Setting } from '../settings/settings-store';

const localBudgetSchema = type({ serverUrl: 'string', fileId: 'string', name: 'string', directory: 'string' });

/** A budget that is stored on this phone. */
export type LocalBudget = typeof localBudgetSchema.infer;

export const LOCAL_BUDGETS: Setting<LocalBudget[]> = {
  key: 'localBudgets',
  schema: localBudgetSchema.array(),
  defaultValue: [],
};

/** The directory of the budget that opens at launch. */
export const ACTIVE_BUDGET_DIRECTORY: Setting<string | null> = {
  key: 'activeBudgetDirectory',
  schema: type('string | null'),
  defaultValue: null,
};

/** The directories of interrupted downloads. A key is derived from the server URL and the file id. */
export const DOWNLOAD_DIRECTORIES: Setting<Record<string, string>> = {
  key: 'downloadDirectories',
  schema: type('Record<string, string>'),
  defaultValue: {},
};
