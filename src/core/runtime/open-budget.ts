import { createRandomId } from '../changes/row-id';
import { AppError } from '../errors/app-error';
import { fetchKeyInfo, type RemoteBudget } from '../server/file-requests';
import type { ServerConnection } from '../server/send-server-request';
import { deriveBudgetKey, type BudgetKey } from '../sync/budget-key';
import { downloadBudget, type DownloadRequest } from '../sync/download-budget';
import { openBudgetDirectory } from '../sync/open-budget-directory';
import { startBudgetSession } from './budget-session';
import { LOCAL_BUDGETS, type LocalBudget } from './local-budgets';
import type { BudgetSession, Runtime } from './runtime';
import { getServerConnection } from './server-profile';
import { loadBudgetKey, saveBudgetKey } from './stored-budget-keys';

export interface OpenBudgetOptions extends Pick<DownloadRequest, 'signal' | 'onProgress'> {
  keyPassword?: string;
}

/** Opens without the network. */
export async function openLocalBudget(runtime: Runtime, localBudget: LocalBudget): Promise<BudgetSession> {
  const { session } = runtime.state.getState();
  if (session?.localBudget.directory === localBudget.directory) {
    return session;
  }
  return startBudgetSession(runtime, localBudget, await openBudgetDirectory(runtime.services, localBudget.directory));
}

/** Opens this phone's copy, or downloads one. Throws `keyRequired` when the download needs a `keyPassword`. */
export async function openRemoteBudget(
  runtime: Runtime,
  remoteBudget: RemoteBudget,
  { keyPassword, ...options }: OpenBudgetOptions = {},
): Promise<BudgetSession> {
  const { services, settings } = runtime;
  const { fileId, name } = remoteBudget;
  const connection = await getServerConnection(runtime);
  const existingCopy = settings
    .getValue(LOCAL_BUDGETS)
    .find((copy) => copy.fileId === fileId && copy.serverUrl === connection.serverUrl);
  if (existingCopy !== undefined) {
    return openLocalBudget(runtime, existingCopy);
  }

  const key = await getBudgetKey(runtime, connection, remoteBudget, keyPassword);
  const directory = `budgets/${createRandomId(services.cryptoProvider)}`;
  const budget = await downloadBudget(services, { ...options, connection, fileId, key, directory });
  if (key !== null) {
    await saveBudgetKey(services.secureStore, key);
  }
  const localBudget = { serverUrl: connection.serverUrl, fileId, name, directory };
  settings.setValue(LOCAL_BUDGETS, [...settings.getValue(LOCAL_BUDGETS), localBudget]);
  return startBudgetSession(runtime, localBudget, budget);
}

async function getBudgetKey(
  { services }: Runtime,
  connection: ServerConnection,
  { fileId, keyId }: RemoteBudget,
  keyPassword: string | undefined,
): Promise<BudgetKey | null> {
  const storedKey = await loadBudgetKey(services.secureStore, keyId);
  if (keyId === null || storedKey !== null) {
    return storedKey;
  }
  if (keyPassword === undefined) {
    throw new AppError('keyRequired', `keyPassword is required for file ${fileId}`);
  }
  return deriveBudgetKey(services.cryptoProvider, await fetchKeyInfo(connection, fileId), keyPassword);
}
