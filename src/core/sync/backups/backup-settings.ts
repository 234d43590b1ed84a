import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';
import { backupDirectorySchema, type BackupDirectory } from './directory-access';
import type { SecureStore } from '../../server/secure-store';

const SECRET_KEY = 'backupPassword';

/** The zip format derives its key with only 1,000 iterations, so a short password is quick to guess. */
export const MIN_BACKUP_PASSWORD_LENGTH = 12;

/** 0 turns automatic backups off. */
export const BACKUP_INTERVAL_HOURS: Setting<number> = {
  key: 'backupIntervalHours',
  schema: type('number.integer >= 0'),
  defaultValue: 24,
};

/** Applies to each budget, on the phone and in the backup directory alike. */
export const BACKUP_KEEP_COUNT: Setting<number> = {
  key: 'backupKeepCount',
  schema: type('number.integer >= 1'),
  defaultValue: 10,
};

export const BACKUP_DIRECTORY: Setting<BackupDirectory | null> = {
  key: 'backupDirectory',
  schema: backupDirectorySchema,
  defaultValue: null,
};

const mirroredFileSchema = type({
  fileId: 'string',
  createdAt: 'number',
  isProtected: 'boolean',
  fileReference: 'string',
});

/** A copy that this phone wrote to the backup directory. `fileId` identifies the budget. */
export type MirroredFile = typeof mirroredFileSchema.infer;

/** Only these files are ever deleted from the backup directory. */
export const MIRRORED_FILES: Setting<MirroredFile[]> = {
  key: 'mirroredFiles',
  schema: mirroredFileSchema.array(),
  defaultValue: [],
};

/** The encrypted budgets that the user chose to copy to the backup directory without a password. */
export const UNPROTECTED_FILE_IDS: Setting<string[]> = {
  key: 'unprotectedFileIds',
  schema: type('string[]'),
  defaultValue: [],
};

const backupResultSchema = type({
  fileId: 'string',
  finishedAt: 'number',
  /** The `BackupFailure`, or null after a success. The property has its name from storage format 1. */
  problem: '"backupFailed" | "diskFull" | "corruptDatabase" | "directoryUnwritable" | "passwordRequired" | null',
});

export type BackupResult = typeof backupResultSchema.infer;
export type BackupFailure = NonNullable<BackupResult['problem']>;

export const LAST_BACKUP_RESULT: Setting<BackupResult | null> = {
  key: 'lastBackupResult',
  schema: backupResultSchema,
  defaultValue: null,
};

export function loadBackupPassword(secureStore: SecureStore): Promise<string | null> {
  return secureStore.getSecret(SECRET_KEY);
}

export function saveBackupPassword(secureStore: SecureStore, password: string): Promise<void> {
  return secureStore.setSecret(SECRET_KEY, password);
}

export function deleteBackupPassword(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(SECRET_KEY);
}
