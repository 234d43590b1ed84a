import { deleteBackupPassword } from '../backups/backup-password';
import { revokeToken } from '../server/account-requests';
import type { SecureStore } from '../server/secure-store';
import { resetBackups } from './backup-actions';
import { closeBudgetSession } from './budget-session';
import { ACTIVE_BUDGET_DIRECTORY, DOWNLOAD_DIRECTORIES, LOCAL_BUDGETS } from './local-budgets';
import type { Runtime } from './runtime';
import { getAccountConnection, SERVER_PROFILE } from './server-profile';
import { deleteAllBudgetKeys } from './stored-budget-keys';
import { deleteCredentials } from './stored-credentials';

/** Erases every budget and secret from the phone, which needs no network, and then tries to revoke the token. */
export async function signOut(runtime: Runtime): Promise<{ isTokenRevoked: boolean }> {
  const { services, settings, state } = runtime;
  const connection = await getAccountConnection(runtime).catch(() => null);

  settings.setValue(SERVER_PROFILE, null);
  await closeBudgetSession(runtime);
  state.setState({ startupError: null });
  settings.setValue(ACTIVE_BUDGET_DIRECTORY, null);
  settings.setValue(LOCAL_BUDGETS, []);
  settings.setValue(DOWNLOAD_DIRECTORIES, {});
  await Promise.all([
    deleteSecrets(services.secureStore),
    resetBackups(runtime).then(() => services.fileSystem.deleteDirectory('budgets')),
  ]);

  if (connection === null) {
    return { isTokenRevoked: false };
  }
  return revokeToken(connection).then(
    () => ({ isTokenRevoked: true }),
    () => ({ isTokenRevoked: false }),
  );
}

/** The iOS Keychain survives an uninstall, and the settings do not. A failure is left to the next launch. */
export async function deleteStaleSecrets({ services, settings }: Runtime): Promise<void> {
  if (settings.getValue(SERVER_PROFILE) === null && settings.getValue(LOCAL_BUDGETS).length === 0) {
    await deleteSecrets(services.secureStore).catch(() => undefined);
  }
}

async function deleteSecrets(secureStore: SecureStore): Promise<void> {
  await Promise.all([
    deleteCredentials(secureStore),
    deleteAllBudgetKeys(secureStore),
    deleteBackupPassword(secureStore),
  ]);
}
