import type { SecureStore } from '../../server/secure-store';

const SECRET_KEY = 'backupPassword';

/** The zip format derives its key with only 1,000 iterations, so a short password is quick to guess. */
export const MIN_BACKUP_PASSWORD_LENGTH = 12;

export function loadBackupPassword(secureStore: SecureStore): Promise<string | null> {
  return secureStore.getSecret(SECRET_KEY);
}

export function saveBackupPassword(secureStore: SecureStore, password: string): Promise<void> {
  return secureStore.setSecret(SECRET_KEY, password);
}

export function deleteBackupPassword(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(SECRET_KEY);
}
