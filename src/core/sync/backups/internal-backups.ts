import type { FileSystem } from '../../storage/budget-file/file-system';
import { DATABASE_FILE_NAME } from '../../storage/budget-file/open-budget-directory';
import {
  formatBackupFileName,
  getProtectedFileName,
  isPreviousCopyFileName,
  parseBackupTime,
} from './backup-file-name';
import { BUDGET_FILE_NAMES, exportBudgetZip, type ExportServices } from './export-budget-zip';
import { withTemporaryDirectory } from './with-temporary-directory';

/** A zip in the app's private storage. Like the database beside it, it has no password. */
export interface Backup {
  fileName: string;
  path: string;
  createdAt: number;
  byteCount: number;
  /** The budget as it was before a recovery. It is outside the schedule, and stays until the user deletes it. */
  isPreviousCopy: boolean;
}

/** What a backup needs to know about a budget. It holds no connection, so the budget may close meanwhile. */
export interface BackupSource {
  directory: string;
  fileId: string;
  budgetName: string;
  keyId: string | null;
}

const MS_PER_HOUR = 3_600_000;

/** Returns a path inside `budgetDirectory`, so that removing the budget or signing out also erases its backups. */
function getBackupsDirectory(budgetDirectory: string): string {
  return `${budgetDirectory}/backups`;
}

function getTemporaryDirectory(budgetDirectory: string): string {
  return `${getBackupsDirectory(budgetDirectory)}/temporary`;
}

/** Returns the backups of `budgetDirectory`, newest first. */
export async function listBackups(fileSystem: FileSystem, budgetDirectory: string): Promise<Backup[]> {
  const directory = getBackupsDirectory(budgetDirectory);
  const backups = (await fileSystem.listFiles(directory)).flatMap(({ name, byteCount }) => {
    const createdAt = parseBackupTime(name);
    const file = { fileName: name, path: `${directory}/${name}`, byteCount };
    return createdAt === null ? [] : [{ ...file, createdAt, isPreviousCopy: isPreviousCopyFileName(name) }];
  });
  return backups.sort((first, second) => second.createdAt - first.createdAt);
}

/**
 * Returns the distance of `createdAt` from `currentTime`. A backup that a wrong clock dated far ahead counts as old.
 * Otherwise it would stop or displace every later one.
 */
function getAgeMs({ createdAt }: Pick<Backup, 'createdAt'>, currentTime: number): number {
  return Math.abs(currentTime - createdAt);
}

export function sortByAge<File extends Pick<Backup, 'createdAt'>>(files: File[], currentTime: number): File[] {
  return [...files].sort((first, second) => getAgeMs(first, currentTime) - getAgeMs(second, currentTime));
}

export function isBackupDue(backups: Backup[], intervalHours: number, currentTime: number): boolean {
  const isRecent = (backup: Backup): boolean => getAgeMs(backup, currentTime) < intervalHours * MS_PER_HOUR;
  return intervalHours > 0 && !omitPreviousCopies(backups).some(isRecent);
}

function omitPreviousCopies(backups: Backup[]): Backup[] {
  return backups.filter(({ isPreviousCopy }) => !isPreviousCopy);
}

/** Adds a backup, and only then deletes those beyond `keepCount`. */
export async function createBackup(services: ExportServices, source: BackupSource, keepCount: number): Promise<void> {
  const { fileSystem, clock } = services;
  const createdAt = clock.getCurrentTime();
  await writeBackup(services, source, source.directory, { createdAt, isPreviousCopy: false });
  const backups = omitPreviousCopies(await listBackups(fileSystem, source.directory));
  for (const { path } of sortByAge(backups, createdAt).slice(keepCount)) {
    await fileSystem.deleteFile(path);
  }
}

/** Adds the replaced copy `source`, dated `modifiedAt`, to the backups of the budget in `directory`. */
export function createPreviousCopy(
  services: ExportServices,
  source: BackupSource,
  { directory, modifiedAt }: { directory: string; modifiedAt: number },
): Promise<void> {
  return writeBackup(services, source, directory, { createdAt: modifiedAt, isPreviousCopy: true });
}

function writeBackup(
  services: ExportServices,
  { directory, budgetName, keyId }: BackupSource,
  targetDirectory: string,
  { createdAt, isPreviousCopy }: Pick<Backup, 'createdAt' | 'isPreviousCopy'>,
): Promise<void> {
  const { fileSystem } = services;
  const fileName = formatBackupFileName(budgetName, createdAt, { isPreviousCopy });
  return withTemporaryDirectory(fileSystem, getTemporaryDirectory(directory), async (temporaryDirectory) => {
    const databasePath = `${directory}/${DATABASE_FILE_NAME}`;
    const path = await exportBudgetZip(services, {
      databasePath,
      budgetName,
      keyId,
      backupCreatedAt: createdAt,
      temporaryDirectory,
    });
    await moveToBackups(fileSystem, { path, fileName }, targetDirectory);
  });
}

/** Moves the backups of the budget in `oldDirectory` to the budget in `directory`. */
export async function moveBackups(fileSystem: FileSystem, oldDirectory: string, directory: string): Promise<void> {
  for (const backup of await listBackups(fileSystem, oldDirectory)) {
    await moveToBackups(fileSystem, backup, directory);
  }
}

/**
 * Moves the file at `path` to the backups of `budgetDirectory`. The move is atomic, so an interrupted backup is never
 * listed, and a file of the same name is complete.
 */
async function moveToBackups(
  fileSystem: FileSystem,
  { path, fileName }: Pick<Backup, 'path' | 'fileName'>,
  budgetDirectory: string,
): Promise<void> {
  const backupPath = `${getBackupsDirectory(budgetDirectory)}/${fileName}`;
  if (!(await fileSystem.hasFile(backupPath))) {
    await fileSystem.moveFile(path, backupPath);
  }
}

/**
 * Writes an AES-256 copy of `backup` and returns its path. The copy stays until the next backup or protected copy,
 * because an app that it was shared with may read it late. The unpacked files are deleted at once.
 */
export async function createProtectedCopy(
  { fileSystem, zipArchiver }: ExportServices,
  { directory }: BackupSource,
  backup: Backup,
  password: string,
): Promise<string> {
  const outputDirectory = getTemporaryDirectory(directory);
  const zipPath = `${outputDirectory}/${getProtectedFileName(backup.fileName)}`;
  await fileSystem.deleteDirectory(outputDirectory);
  await withTemporaryDirectory(fileSystem, `${outputDirectory}/unpacked`, async (unpackedDirectory) => {
    await zipArchiver.extractFiles(backup.path, BUDGET_FILE_NAMES, unpackedDirectory);
    const filePaths = BUDGET_FILE_NAMES.map((fileName) => `${unpackedDirectory}/${fileName}`);
    await zipArchiver.createZip(filePaths, zipPath, password);
  });
  return zipPath;
}
