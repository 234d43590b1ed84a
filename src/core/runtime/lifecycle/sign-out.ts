import { revokeToken } from '../../server/account-requests';
import type { SecureStore } from '../../server/secure-store';
import { resetBackups } from '../backups/backup-actions';
import { closeBudgetSession } from '../session/budget-session';
import { clearDiagnostics } from '../logging/last-runs';
import {
  ACTIVE_BUDGET_DIRECTORY,
  BUDGETS_DIRECTORY,
  DOWNLOAD_DIRECTORIES,
  LOCAL_BUDGETS,
  markAsDisposable,
} from '../local-budgets/local-budgets';
import { listQueuedCaptures, removeCapture } from '../background/queued-captures';
import type { Runtime } from '../runtime';
import { getAccountConnection, SERVER_PROFILE } from '../auth/server-profile';
import { deleteAllBudgetKeys } from '../auth/stored-budget-keys';
import { deleteCredentials } from '../auth/stored-credentials';
import { deleteBackupPassword } from '../../sync/backups/backup-settings';

/** Erases every budget and secret from the phone, which needs no network, and then tries to revoke the token. */
export async function signOut(runtime: Runtime): Promise<{ isTokenRevoked: boolean }> {
  const connection = await getAccountConnection(runtime).catch(() => null);
  runtime.settings.setValue(SERVER_PROFILE, null);
  await eraseLocalData(runtime);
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
  const { keyValueStore, fileSystem } = runtime.services;
  // Only a sign-out stores null. A missing or unreadable profile reads as null too, and must not erase anything.
  const hasSignedOut = keyValueStore.getItem(SERVER_PROFILE.key) === JSON.stringify(null);
  const hasListedBudgets = runtime.settings.getValue(LOCAL_BUDGETS).length > 0;
  if (hasSignedOut && (hasListedBudgets || (await fileSystem.listDirectories(BUDGETS_DIRECTORY)).length > 0)) {
    await eraseLocalData(runtime);
  }
}

/** Deletes the secrets of an earlier installation. The iOS Keychain survives an uninstall, and the settings do not. */
export async function deleteStaleSecrets({ services, settings }: Runtime): Promise<void> {
  if (settings.getValue(SERVER_PROFILE) === null && settings.getValue(LOCAL_BUDGETS).length === 0) {
    await deleteSecrets(services.secureStore);
  }
}

async function eraseLocalData(runtime: Runtime): Promise<void> {
  const { services, settings, state } = runtime;
  await closeBudgetSession(runtime);
  state.setState({ startupError: null });
  try {
    // If the deletion fails and another user signs in, the next launch must not list these budgets again.
    markAsDisposable(
      settings,
      settings.getValue(LOCAL_BUDGETS).map(({ directory }) => directory),
    );
    settings.setValue(ACTIVE_BUDGET_DIRECTORY, null);
    settings.setValue(LOCAL_BUDGETS, []);
    settings.setValue(DOWNLOAD_DIRECTORIES, {});
    await Promise.all([deleteSecrets(services.secureStore), resetBackups(runtime), eraseCaptures(runtime)]);
    clearDiagnostics(runtime);
  } finally {
    // A running backup would create its directory again.
    await runtime.enqueueBackupTask(() => services.fileSystem.deleteDirectory(BUDGETS_DIRECTORY));
  }
}

/**
 * Stops capturing payments and removes the queued ones. The payments of one user must not reach the budget of the next.
 */
async function eraseCaptures(runtime: Runtime): Promise<void> {
  await runtime.services.notificationCapture?.setAllowedPackageNames([]);
  for (const { capture } of await listQueuedCaptures(runtime)) {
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
