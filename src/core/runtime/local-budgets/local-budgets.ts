import { type } from 'arktype';
import { createRandomId } from '../../storage/changes/row-id';
import type { CryptoProvider } from '../../storage/crdt/crypto-provider';
import type { Setting, SettingsStore } from '../../storage/settings/settings-store';
import type { RemoteBudget } from '../../server/file-requests';

/** The parent of every budget's directory. */
export const BUDGETS_DIRECTORY = 'budgets';

/** Equals no server's address, so the budget syncs only after the user has confirmed its server. */
export const UNKNOWN_SERVER_URL = '';

const localBudgetSchema = type({
  serverUrl: 'string',
  fileId: 'string',
  name: 'string',
  directory: 'string',
  /** The directory of the copy that this one replaced. It exists until its content has become backups. */
  'replacedDirectory?': 'string',
});

/** A budget that is stored on this phone. */
export type LocalBudget = typeof localBudgetSchema.infer;

/** One file, which the phone has from another address. Only the user knows whether the server moved or was copied. */
export interface MovedBudget {
  localBudget: LocalBudget;
  remoteBudget: RemoteBudget;
}

export interface BudgetListing {
  serverUrl: string;
  /** The budgets of the server at `serverUrl`. */
  remoteBudgets: RemoteBudget[];
  localBudgets: LocalBudget[];
}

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

/** The directories that the next launch deletes, unless they are in `LOCAL_BUDGETS`. It keeps any other budget. */
export const DISPOSABLE_DIRECTORIES: Setting<string[]> = {
  key: 'disposableDirectories',
  schema: type('string[]'),
  defaultValue: [],
};

/** A setting of each budget, from which a lost `LOCAL_BUDGETS` is rebuilt. */
export const BUDGET_SERVER_URL: Setting<string> = {
  key: 'serverUrl',
  schema: type('string'),
  defaultValue: UNKNOWN_SERVER_URL,
};

export function createDirectoryPath(cryptoProvider: CryptoProvider): string {
  return `${BUDGETS_DIRECTORY}/${createRandomId(cryptoProvider)}`;
}

export function findActiveBudget(settings: SettingsStore): LocalBudget | undefined {
  return settings
    .getValue(LOCAL_BUDGETS)
    .find(({ directory }) => directory === settings.getValue(ACTIVE_BUDGET_DIRECTORY));
}

export function updateLocalBudget(settings: SettingsStore, directory: string, values: Partial<LocalBudget>): void {
  const localBudgets = settings.getValue(LOCAL_BUDGETS);
  settings.setValue(
    LOCAL_BUDGETS,
    localBudgets.map((copy) => (copy.directory === directory ? { ...copy, ...values } : copy)),
  );
}

/** Stores `name` for this phone's copy of the file, if it has one. */
export function renameLocalBudget(
  settings: SettingsStore,
  { serverUrl, fileId, name }: Pick<LocalBudget, 'serverUrl' | 'fileId' | 'name'>,
): void {
  const copy = settings
    .getValue(LOCAL_BUDGETS)
    .find((other) => other.serverUrl === serverUrl && other.fileId === fileId);
  if (copy !== undefined && copy.name !== name) {
    updateLocalBudget(settings, copy.directory, { name });
  }
}

export function markAsDisposable(settings: SettingsStore, directories: string[]): void {
  settings.setValue(DISPOSABLE_DIRECTORIES, [...settings.getValue(DISPOSABLE_DIRECTORIES), ...directories]);
}

/** Returns the remote budgets of which the phone has no copy from the same address. */
export function listDownloadableBudgets({ serverUrl, remoteBudgets, localBudgets }: BudgetListing): RemoteBudget[] {
  return remoteBudgets.filter(
    ({ fileId }) => !localBudgets.some((copy) => copy.fileId === fileId && copy.serverUrl === serverUrl),
  );
}

export function findMovedBudget(listing: BudgetListing, fileId: string): MovedBudget | null {
  const remoteBudget = listDownloadableBudgets(listing).find((budget) => budget.fileId === fileId);
  const localBudget = listing.localBudgets.find((budget) => budget.fileId === fileId);
  return remoteBudget && localBudget ? { localBudget, remoteBudget } : null;
}
