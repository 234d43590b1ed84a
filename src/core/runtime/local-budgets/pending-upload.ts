import { AppError, toAppError } from '../../foundation/errors/app-error';
import { throwIfRejected } from '../../foundation/errors/result';
import { isServerAtLeast } from '../../foundation/text/is-server-at-least';
import { fetchServerVersion } from '../../server/account-requests';
import { registerKey, uploadFile } from '../../server/create-remote-budget';
import { createServerKey, getIterationCount, type ServerKey } from '../../server/create-server-key';
import { fetchFileInfo, listRemoteBudgets, type FileInfo } from '../../server/file-requests';
import { isApiKey } from '../../server/is-api-key';
import type { ServerConnection } from '../../server/send-server-request';
import { MIGRATED_SCHEMA_VERSION } from '../../storage/budget-file/actual-migrations';
import { DATABASE_FILE_NAME } from '../../storage/budget-file/open-budget-directory';
import { reassignFutureTimestamps } from '../../storage/changes/logical-clock';
import { createRandomId } from '../../storage/changes/row-id';
import { getSyncState, NO_GROUP_ID, updateSyncState } from '../../storage/changes/sync-state';
import { EPOCH_TIMESTAMP } from '../../storage/crdt/timestamp';
import { exportBudgetZip } from '../../sync/backups/export-budget-zip';
import { withTemporaryDirectory } from '../../sync/backups/with-temporary-directory';
import { getAccountConnection, getServerConnection } from '../auth/server-profile';
import { loadBudgetKey, saveBudgetKey } from '../auth/stored-budget-keys';
import type { BudgetSession, Runtime } from '../runtime';
import { updateBudgetIdentity } from './budget-identity';
import { validateBudgetName } from './budget-name';
import type { LocalBudget, PendingUpload } from './local-budgets';

export interface UploadOptions {
  name: string;
  /** Turns end-to-end encryption on. */
  keyPassword?: string;
  /** Once it aborts, the upload does not start. */
  signal?: AbortSignal;
}

/** Checks that the server accepts a budget named `name`, and stores its new key. It changes nothing on the server. */
export async function prepareUpload(runtime: Runtime, { name, keyPassword }: UploadOptions): Promise<PendingUpload> {
  const connection = await getAccountConnection(runtime);
  if (isApiKey(connection.token)) {
    throw new AppError('apiKeyCannotUpload', 'The upload route accepts no API key');
  }
  throwIfRejected(validateBudgetName(name, await listRemoteBudgets(connection)));
  const serverVersion = await fetchServerVersion(connection);
  if (!isServerAtLeast(serverVersion, MIGRATED_SCHEMA_VERSION)) {
    throw new AppError(
      'serverTooOld',
      `The web app of ${serverVersion} lacks the schema of ${MIGRATED_SCHEMA_VERSION}`,
    );
  }
  const server = { serverId: connection.serverId, serverUrl: connection.serverUrl };
  if (keyPassword === undefined) {
    return { server, key: null };
  }
  const { bytes, ...key } = await createBudgetKey(runtime, keyPassword, serverVersion);
  await saveBudgetKey(runtime.services.secureStore, { id: key.id, bytes });
  return { server, key };
}

/** Returns a new key that the web app of `serverVersion` can derive from `password`. */
export function createBudgetKey(
  { services: { cryptoProvider } }: Runtime,
  password: string | undefined,
  serverVersion: string | undefined,
): Promise<ServerKey> {
  if (!password) {
    throw new AppError('keyRequired', 'password must not be empty');
  }
  const iterationCount = getIterationCount(serverVersion);
  return createServerKey(cryptoProvider, { keyId: createRandomId(cryptoProvider), password, iterationCount });
}

/**
 * Puts the file and its key on the server, and then makes that server the budget's origin. Every step can be repeated
 * after an interruption, because the file id and the key stay the same. The next sync sends the log and any later edit.
 */
export async function completeUpload(
  runtime: Runtime,
  session: BudgetSession,
  { server, key }: PendingUpload,
  signal: AbortSignal,
): Promise<void> {
  const { localBudget, budget } = session;
  const { fileId, directory } = localBudget;
  const keyId = key?.id ?? null;
  const connection = await getServerConnection(runtime, { ...localBudget, origin: server });
  let info = await findFileInfo(connection, fileId, signal);
  if (info === null) {
    await uploadSnapshot(runtime, session, { connection, keyId, signal });
    info = await fetchFileInfo(connection, fileId, signal);
  }
  // Another device can have reset the file or changed its key since an earlier attempt. Sync then asks for a recovery.
  const groupId = (info.encryptMeta?.keyId ?? null) === keyId ? info.groupId : null;
  if (key !== null && groupId !== null) {
    await registerKey(connection, { fileId, key, signal });
  }
  signal.throwIfAborted();
  updateSyncState(budget.database, { group_id: groupId ?? NO_GROUP_ID, key_id: keyId, cursor: EPOCH_TIMESTAMP });
  updateBudgetIdentity(runtime, directory, { origin: server, fileId, pendingUpload: undefined });
}

/** Keeps the budget on the phone. It gets a new file id, because the server may have a file with the current one. */
export function cancelUpload(runtime: Runtime, { directory }: LocalBudget): void {
  const fileId = createRandomId(runtime.services.cryptoProvider);
  updateBudgetIdentity(runtime, directory, { fileId, pendingUpload: undefined });
}

async function findFileInfo(
  connection: ServerConnection,
  fileId: string,
  signal: AbortSignal,
): Promise<FileInfo | null> {
  try {
    return await fetchFileInfo(connection, fileId, signal);
  } catch (error) {
    if (toAppError(error).code === 'fileNotFound') {
      return null;
    }
    throw error;
  }
}

async function uploadSnapshot(
  { services }: Runtime,
  { localBudget: { fileId, directory }, budget }: BudgetSession,
  { connection, keyId, signal }: { connection: ServerConnection; keyId: string | null; signal: AbortSignal },
): Promise<void> {
  const { cryptoProvider, fileSystem, secureStore, clock } = services;
  const key = await loadBudgetKey(secureStore, keyId);
  if (keyId !== null && key === null) {
    throw new AppError('keyRequired', `Key ${keyId} of the pending upload is not stored`);
  }
  // A future-dated message in the snapshot would stop the sync of every official client.
  reassignFutureTimestamps(budget.database, clock.getCurrentTime());
  const { budgetName } = getSyncState(budget.database);
  const zipBytes = await withTemporaryDirectory(fileSystem, `${directory}/upload`, async (temporaryDirectory) => {
    const databasePath = `${directory}/${DATABASE_FILE_NAME}`;
    const request = { databasePath, budgetName, keyId, temporaryDirectory, includesLog: true };
    return fileSystem.readFile(await exportBudgetZip(services, request));
  });
  await uploadFile(cryptoProvider, connection, { fileId, name: budgetName, zipBytes, key, signal });
}
