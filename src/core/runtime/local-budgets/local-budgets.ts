import { type } from 'arktype';
import { createRandomId } from '../../storage/changes/row-id';
import type { CryptoProvider } from '../../storage/crdt/crypto-provider';
import type { Setting, SettingsStore } from '../../storage/settings/settings-store';
import type { RemoteBudget } from '../../server/file-requests';
import { createServerIdentity, serverIdentitySchema } from '../../server/server-identity';
import { budgetOriginSchema, isFromServer, isLocalOnly, UNKNOWN_SERVER, type BudgetOrigin } from '../budget-origin';

/** The parent of every budget's directory. */
export const BUDGETS_DIRECTORY = 'budgets';

const pendingUploadSchema = type({
  server: serverIdentitySchema,
  /** The public part of the new key. The key itself is in the secure store. */
  key: type({ id: 'string', salt: 'string', testContent: 'string' }).or('null'),
});

/** An upload that has started. The budget stays local-only until the server has its file and its key. */
export type PendingUpload = typeof pendingUploadSchema.infer;

const localBudgetSchema = type({
  origin: budgetOriginSchema,
  /** A local-only budget keeps its file id when it is uploaded. */
  fileId: 'string',
  name: 'string',
  directory: 'string',
  /** The directory of the copy that this one replaced. It exists until its content has become backups. */
  'replacedDirectory?': 'string',
  'pendingUpload?': pendingUploadSchema,
});

/** A budget that is stored on this phone. */
export type LocalBudget = typeof localBudgetSchema.infer;

/** Storage format 1 had a URL instead of an origin. */
const format1BudgetSchema = localBudgetSchema
  .merge({ 'origin?': 'never', serverUrl: 'string' })
  .pipe(({ serverUrl, ...values }): LocalBudget => ({ ...values, origin: createServerIdentity(serverUrl) }));

/** One file, which the phone has from another server. Only the user knows whether the server moved or was copied. */
export interface MovedBudget {
  localBudget: LocalBudget;
  remoteBudget: RemoteBudget;
}

export interface BudgetListing {
  /** Undefined when the user is not signed in. */
  serverId: string | undefined;
  /** The budgets of the server `serverId`. */
  remoteBudgets: RemoteBudget[];
  localBudgets: LocalBudget[];
}

export const LOCAL_BUDGETS: Setting<LocalBudget[]> = {
  key: 'localBudgets',
  schema: localBudgetSchema.or(format1BudgetSchema).array(),
  defaultValue: [],
};

/** The directory of the budget that opens at launch. */
export const ACTIVE_BUDGET_DIRECTORY: Setting<string | null> = {
  key: 'activeBudgetDirectory',
  schema: type('string | null'),
  defaultValue: null,
};

/**
 * The directories of interrupted downloads. A key is derived from the server id and the file id. Storage format 1 used
 * another setting, so a launch deletes its interrupted downloads.
 */
export const DOWNLOAD_DIRECTORIES: Setting<Record<string, string>> = {
  key: 'interruptedDownloads',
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
export const BUDGET_ORIGIN: Setting<BudgetOrigin> = {
  key: 'origin',
  schema: budgetOriginSchema,
  defaultValue: UNKNOWN_SERVER,
};

export function createDirectoryPath(cryptoProvider: CryptoProvider): string {
  return `${BUDGETS_DIRECTORY}/${createRandomId(cryptoProvider)}`;
}

/** Returns whether `localBudget` syncs or is being uploaded. Any other budget makes no request. */
export function usesServer(localBudget: LocalBudget): boolean {
  return !isLocalOnly(localBudget) || localBudget.pendingUpload !== undefined;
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

/** A local-only budget has the id of a server's file while its upload is pending. */
function isCopyOfFile(copy: LocalBudget, serverId: string | undefined, fileId: string): boolean {
  return copy.fileId === fileId && (isLocalOnly(copy) || isFromServer(copy, serverId));
}

/** Returns this phone's copy of the file `fileId` of the server `serverId`. */
export function findLocalCopy(settings: SettingsStore, serverId: string, fileId: string): LocalBudget | undefined {
  return settings.getValue(LOCAL_BUDGETS).find((copy) => isCopyOfFile(copy, serverId, fileId));
}

/** Stores `name` for this phone's copy of the file, if it has one. */
export function renameLocalCopy(
  settings: SettingsStore,
  serverId: string,
  { fileId, name }: Pick<LocalBudget, 'fileId' | 'name'>,
): void {
  const copy = findLocalCopy(settings, serverId, fileId);
  if (copy !== undefined && copy.name !== name) {
    updateLocalBudget(settings, copy.directory, { name });
  }
}

export function markAsDisposable(settings: SettingsStore, directories: string[]): void {
  settings.setValue(DISPOSABLE_DIRECTORIES, [...settings.getValue(DISPOSABLE_DIRECTORIES), ...directories]);
}

export function unmarkAsDisposable(settings: SettingsStore, directory: string): void {
  const otherDirectories = settings.getValue(DISPOSABLE_DIRECTORIES).filter((other) => other !== directory);
  settings.setValue(DISPOSABLE_DIRECTORIES, otherDirectories);
}

/** Returns the remote budgets of which the phone has no copy from the same server. */
export function listDownloadableBudgets({ serverId, remoteBudgets, localBudgets }: BudgetListing): RemoteBudget[] {
  return remoteBudgets.filter(({ fileId }) => !localBudgets.some((copy) => isCopyOfFile(copy, serverId, fileId)));
}

export function findMovedBudget(listing: BudgetListing, fileId: string): MovedBudget | null {
  const remoteBudget = listDownloadableBudgets(listing).find((budget) => budget.fileId === fileId);
  const localBudget = listing.localBudgets.find((budget) => budget.fileId === fileId);
  return remoteBudget && localBudget ? { localBudget, remoteBudget } : null;
}
