import { revokeToken } from '../../server/account-requests';
import type { SecureStore } from '../../server/secure-store';
import { resetBackups } from '../backups/backup-actions';
import { closeBudgetSession } from '../session/budget-session';
import { clearDiagnostics } from '../logging/last-runs';
import {
  ACTIVE_BUDGET_DIRECTORY,
  BUDGET_ORIGIN,
  BUDGETS_DIRECTORY,
  DISPOSABLE_DIRECTORIES,
  DOWNLOAD_DIRECTORIES,
  findActiveBudget,
  LOCAL_BUDGETS,
  markAsDisposable,
  usesServer,
  type LocalBudget,
} from '../local-budgets/local-budgets';
import { listQueuedCaptures, removeCapture, type QueuedCapture } from '../background/queued-captures';
import type { Runtime } from '../runtime';
import { getAccountConnection, SERVER_PROFILE } from '../auth/server-profile';
import { deleteAllBudgetKeys } from '../auth/stored-budget-keys';
import { deleteCredentials } from '../auth/stored-credentials';
import { deleteBackupPassword } from '../../sync/backups/backup-settings';
import { readBudgetDirectory } from '../../storage/budget-file/open-budget-directory';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import { hasStoredSnapshot } from '../../sync/download/store-snapshot';
import { isLocalOnly } from '../budget-origin';
import { cancelUpload } from '../local-budgets/pending-upload';

/**
 * Erases every secret and every budget of a server from the phone, which needs no network, and then tries to revoke the
 * token. Local-only budgets stay.
 */
export async function signOut(runtime: Runtime): Promise<{ isTokenRevoked: boolean }> {
  const connection = await getAccountConnection(runtime).catch(() => null);
  runtime.settings.setValue(SERVER_PROFILE, null);
  await eraseServerData(runtime);
  if (connection === null) {
    return { isTokenRevoked: false };
  }
  return revokeToken(connection).then(
    () => ({ isTokenRevoked: true }),
    () => ({ isTokenRevoked: false }),
  );
}

/** Erases the budgets that a killed or failed sign-out has left. */
export async function completeInterruptedSignOut(runtime: Runtime): Promise<void> {
  const { keyValueStore } = runtime.services;
  // Only a sign-out stores null. A missing or unreadable profile reads as null too, and must not erase anything.
  const hasSignedOut = keyValueStore.getItem(SERVER_PROFILE.key) === JSON.stringify(null);
  const hasListedBudgets = runtime.settings.getValue(LOCAL_BUDGETS).some(usesServer);
  if (hasSignedOut && (hasListedBudgets || (await listErasedDirectories(runtime)).length > 0)) {
    await eraseServerData(runtime);
  }
}

/** Deletes the secrets of an earlier installation. The iOS Keychain survives an uninstall, and the settings do not. */
export async function deleteStaleSecrets({ services, settings }: Runtime): Promise<void> {
  if (settings.getValue(SERVER_PROFILE) === null && settings.getValue(LOCAL_BUDGETS).length === 0) {
    await deleteSecrets(services.secureStore);
  }
}

async function eraseServerData(runtime: Runtime): Promise<void> {
  const { services, settings, state } = runtime;
  const activeBudget = state.getState().session?.localBudget ?? findActiveBudget(settings);
  const keepsActiveBudget = activeBudget !== undefined && !usesServer(activeBudget);
  if (!keepsActiveBudget) {
    await closeBudgetSession(runtime);
    state.setState({ startupError: null });
  }
  const localOnlyBudgets = settings.getValue(LOCAL_BUDGETS).filter(isLocalOnly);
  try {
    // If the deletion fails and another user signs in, the next launch must not list these budgets again.
    markAsDisposable(
      settings,
      listServerBudgets(runtime).map(({ directory }) => directory),
    );
    settings.setValue(ACTIVE_BUDGET_DIRECTORY, keepsActiveBudget ? activeBudget.directory : null);
    settings.setValue(LOCAL_BUDGETS, localOnlyBudgets);
    settings.setValue(DOWNLOAD_DIRECTORIES, {});
    await Promise.all([
      deleteSecrets(services.secureStore),
      eraseCaptures(runtime),
      // A local-only budget still needs its backups and its payments.
      localOnlyBudgets.length === 0 && resetBackups(runtime),
      localOnlyBudgets.length === 0 && services.notificationCapture?.setAllowedPackageNames([]),
    ]);
    localOnlyBudgets.filter(usesServer).forEach((localBudget) => cancelUpload(runtime, localBudget));
    clearDiagnostics(runtime);
  } finally {
    // A running backup would create its directory again.
    await runtime.enqueueBackupTask(async () => {
      for (const directory of await listErasedDirectories(runtime)) {
        await services.fileSystem.deleteDirectory(directory);
      }
    });
  }
}

/** Returns the budgets that a sign-out erases. */
export function listServerBudgets({ settings }: Runtime): LocalBudget[] {
  return settings.getValue(LOCAL_BUDGETS).filter((localBudget) => !isLocalOnly(localBudget));
}

/** Returns the directories that belong to no local-only budget. */
async function listErasedDirectories(runtime: Runtime): Promise<string[]> {
  const directories: string[] = [];
  for (const name of await runtime.services.fileSystem.listDirectories(BUDGETS_DIRECTORY)) {
    const directory = `${BUDGETS_DIRECTORY}/${name}`;
    if (!(await hasLocalOnlyBudget(runtime, directory))) {
      directories.push(directory);
    }
  }
  return directories;
}

/** The origin of an unlisted `directory` is read from its file, because `LOCAL_BUDGETS` may have been lost. */
async function hasLocalOnlyBudget({ services, settings }: Runtime, directory: string): Promise<boolean> {
  const listedBudget = settings
    .getValue(LOCAL_BUDGETS)
    .find((other) => other.directory === directory || other.replacedDirectory === directory);
  if (listedBudget !== undefined) {
    return isLocalOnly(listedBudget);
  }
  const isDisposable = settings.getValue(DISPOSABLE_DIRECTORIES).includes(directory);
  if (isDisposable || !(await hasStoredSnapshot(services.fileSystem, directory))) {
    return false;
  }
  return readBudgetDirectory(
    services,
    directory,
    (database) => createBudgetSettings(database).getValue(BUDGET_ORIGIN) === 'local',
  ).catch(() => false);
}

/** Returns the queued payments that a sign-out erases. Those of one user must not reach the budget of the next. */
export async function listCapturesErasedBySignOut(runtime: Runtime): Promise<QueuedCapture[]> {
  const keptBudgets = runtime.settings.getValue(LOCAL_BUDGETS).filter((localBudget) => !usesServer(localBudget));
  const captures = await listQueuedCaptures(runtime);
  return captures.filter((capture) => !keptBudgets.some(({ fileId }) => fileId === capture.fileId));
}

async function eraseCaptures(runtime: Runtime): Promise<void> {
  for (const { capture } of await listCapturesErasedBySignOut(runtime)) {
    await removeCapture(runtime, capture);
  }
}

async function deleteSecrets(secureStore: SecureStore): Promise<void> {
  await Promise.all([
    deleteCredentials(secureStore),
    deleteAllBudgetKeys(secureStore),
    deleteBackupPassword(secureStore),
  ]);
}
