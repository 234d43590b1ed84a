import type { SecureStore } from '../../server/secure-store';
import type { SettingsStore } from '../../storage/settings/settings-store';
import { getProtectedFileName } from './backup-file-name';
import {
  BACKUP_DIRECTORY,
  BACKUP_KEEP_COUNT,
  MIRRORED_FILES,
  UNPROTECTED_FILE_IDS,
  type BackupFailure,
  type MirroredFile,
  loadBackupPassword,
} from './backup-settings';
import type { BackupDirectory, DirectoryAccess } from './directory-access';
import type { ExportServices } from './export-budget-zip';
import { createProtectedCopy, sortByAge, type Backup, type BackupSource } from './internal-backups';

interface MirrorContext {
  services: ExportServices & { directoryAccess: DirectoryAccess; secureStore: SecureStore };
  settings: SettingsStore;
  source: BackupSource;
  /** Receives the cause of `directoryUnwritable`. */
  onError: (error: unknown) => void;
}

/** Copies the `backups` that the backup directory lacks, and then prunes it. Returns the failure, if any. */
export async function mirrorBackups(context: MirrorContext, backups: Backup[]): Promise<BackupFailure | null> {
  const { services, settings, source } = context;
  const storedDirectory = settings.getValue(BACKUP_DIRECTORY);
  const isProtected = source.keyId !== null && !settings.getValue(UNPROTECTED_FILE_IDS).includes(source.fileId);
  const missingBackups = listMissingBackups(context, backups, isProtected);
  if (storedDirectory === null || missingBackups.length === 0) {
    return null;
  }
  const password = isProtected ? await loadBackupPassword(services.secureStore) : null;
  if (isProtected && password === null) {
    return 'passwordRequired';
  }
  try {
    const directory = await services.directoryAccess.resolveDirectory(storedDirectory);
    settings.setValue(BACKUP_DIRECTORY, directory);
    for (const backup of missingBackups) {
      await copyBackup(context, directory, backup, password);
    }
    const copies = sortByAge(listCopies(context), services.clock.getCurrentTime());
    await deleteCopies(context, directory, copies.slice(settings.getValue(BACKUP_KEEP_COUNT)));
    return null;
  } catch (error) {
    context.onError(error);
    return 'directoryUnwritable';
  }
}

function listCopies({ settings, source }: MirrorContext): MirroredFile[] {
  return settings.getValue(MIRRORED_FILES).filter(({ fileId }) => fileId === source.fileId);
}

function listMissingBackups(context: MirrorContext, backups: Backup[], isProtected: boolean): Backup[] {
  const copies = listCopies(context).filter((copy) => copy.isProtected === isProtected);
  return sortByAge(backups, context.services.clock.getCurrentTime())
    .slice(0, context.settings.getValue(BACKUP_KEEP_COUNT))
    .filter((backup) => !copies.some((copy) => copy.createdAt === backup.createdAt));
}

/** Replaces any earlier copy of `backup`, so that turning the password on leaves no readable one. */
async function copyBackup(
  context: MirrorContext,
  directory: BackupDirectory,
  backup: Backup,
  password: string | null,
): Promise<void> {
  const { services, settings, source } = context;
  const { createdAt } = backup;
  const isProtected = password !== null;
  const earlierCopies = listCopies(context).filter((copy) => copy.createdAt === createdAt);
  const path = isProtected ? await createProtectedCopy(services, source, backup, password) : backup.path;
  const fileName = isProtected ? getProtectedFileName(backup.fileName) : backup.fileName;
  const fileReference = await services.directoryAccess.copyFile(directory, path, fileName);
  const newCopy = { fileId: source.fileId, createdAt, isProtected, fileReference };
  settings.setValue(MIRRORED_FILES, [...settings.getValue(MIRRORED_FILES), newCopy]);
  await deleteCopies(context, directory, earlierCopies);
}

async function deleteCopies(
  { services, settings }: MirrorContext,
  directory: BackupDirectory,
  copies: MirroredFile[],
): Promise<void> {
  for (const copy of copies) {
    await services.directoryAccess.deleteFile(directory, copy.fileReference);
    const otherCopies = settings.getValue(MIRRORED_FILES).filter((other) => other !== copy);
    settings.setValue(MIRRORED_FILES, otherCopies);
  }
}
