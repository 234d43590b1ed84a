import { type } from 'arktype';
import { Database } from '../../storage/database/database';
import { rethrowStorageError } from '../../storage/budget-file/file-system';
import { parseJson } from '../../foundation/text/parse-json';
import { MIN_MIGRATION_ID } from '../../storage/budget-file/actual-migrations';
import { DATABASE_FILE_NAME } from '../../storage/budget-file/open-budget-directory';
import type { ZippedFile } from '../../storage/budget-file/zip-archiver';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import { parseBackupTime } from './backup-file-name';
import { BUDGET_FILE_NAMES, METADATA_FILE_NAME, type ExportServices } from './export-budget-zip';
import { withTemporaryDirectory } from './with-temporary-directory';

/** A zip that is known to hold a budget, with the parameters for unpacking it. */
export interface BackupFile {
  zipPath: string;
  /** The directory of the two files, with its trailing slash. Empty for the root of the zip. */
  pathPrefix: string;
  password: string | undefined;
  budgetName: string;
  /** For an export of Actual, the time of its last change. Null when the zip does not say. */
  createdAt: number | null;
  wasEncrypted: boolean;
}

export type BackupFileRejection = 'notABackup' | 'tooLarge' | 'tooOld' | 'passwordRequired';

export type OpenBackupResult = Result<BackupFile, BackupFileRejection>;

/** Inside the directory that sign-out erases. */
export const RESTORE_DIRECTORY = 'budgets/restore';

const MAX_DATABASE_BYTE_COUNT = 1_000_000_000;
const MAX_METADATA_BYTE_COUNT = 1_000_000;

const metadataSchema = type({
  'budgetName?': 'string',
  'encryptKeyId?': 'string | null',
  'backupCreatedAt?': 'number.epoch',
});

/** Checks a zip of this app or of the official export. A wrong `password` gives `passwordRequired`. */
export async function openBackupFile(
  services: ExportServices,
  zipPath: string,
  password?: string,
): Promise<OpenBackupResult> {
  const files = findBudgetFiles((await services.zipArchiver.listEntries(zipPath).catch(rethrowStorageError)) ?? []);
  if (files === null) {
    return createRejection('notABackup');
  }
  const { pathPrefix, databaseFile, metadataFile } = files;
  if (databaseFile.byteCount > MAX_DATABASE_BYTE_COUNT || metadataFile.byteCount > MAX_METADATA_BYTE_COUNT) {
    return createRejection('tooLarge');
  }
  const archive = { zipPath, pathPrefix, password: databaseFile.isEncrypted ? password : undefined };
  try {
    return await withUnpackedBackup(services, archive, (directory) => readUnpackedBackup(services, archive, directory));
  } catch (error) {
    rethrowStorageError(error);
    // The zip libraries do not reliably distinguish a wrong password from a corrupt file.
    return createRejection(databaseFile.isEncrypted ? 'passwordRequired' : 'notABackup');
  }
}

type Archive = Pick<BackupFile, 'zipPath' | 'pathPrefix' | 'password'>;

/** Runs `task` with a temporary directory that holds the backup's database and metadata. */
export function withUnpackedBackup<Value>(
  { fileSystem, zipArchiver }: ExportServices,
  { zipPath, pathPrefix, password }: Archive,
  task: (directory: string) => Promise<Value>,
): Promise<Value> {
  return withTemporaryDirectory(fileSystem, `${RESTORE_DIRECTORY}/unpacked`, async (directory) => {
    const filePaths = BUDGET_FILE_NAMES.map((fileName) => pathPrefix + fileName);
    await zipArchiver.extractFiles(zipPath, filePaths, directory, password);
    return task(`${directory}/${pathPrefix}`.slice(0, -1));
  });
}

/**
 * Finds the database and the metadata among `files`. A zip that was unpacked and packed again on a computer has both
 * files in one directory.
 */
function findBudgetFiles(
  files: ZippedFile[],
): { pathPrefix: string; databaseFile: ZippedFile; metadataFile: ZippedFile } | null {
  const filesByName = new Map(files.map((file) => [file.name, file]));
  const directoryPrefixes = files.flatMap(({ name }) => /^[^./\\][^/\\]*\//.exec(name)?.[0] ?? []);
  for (const pathPrefix of ['', ...directoryPrefixes]) {
    const databaseFile = filesByName.get(pathPrefix + DATABASE_FILE_NAME);
    const metadataFile = filesByName.get(pathPrefix + METADATA_FILE_NAME);
    if (databaseFile !== undefined && metadataFile !== undefined) {
      return { pathPrefix, databaseFile, metadataFile };
    }
  }
  return null;
}

async function readUnpackedBackup(
  services: ExportServices,
  archive: Archive,
  directory: string,
): Promise<OpenBackupResult> {
  const metadataBytes = await services.fileSystem.readFile(`${directory}/${METADATA_FILE_NAME}`);
  const metadata = parseJson(new TextDecoder().decode(metadataBytes), metadataSchema);
  const contents = await inspectDatabase(services, `${directory}/${DATABASE_FILE_NAME}`).catch(rethrowStorageError);
  if (metadata === null || contents === undefined) {
    return createRejection('notABackup');
  }
  if (!contents.migrationIds.includes(MIN_MIGRATION_ID)) {
    return createRejection('tooOld');
  }
  const { budgetName = 'Budget', encryptKeyId } = metadata;
  const createdAt = metadata.backupCreatedAt ?? parseBackupTime(archive.zipPath) ?? contents.lastChangedAt;
  return createSuccess({ ...archive, budgetName, createdAt, wasEncrypted: Boolean(encryptKeyId) });
}

async function inspectDatabase(
  { openSqliteConnection }: ExportServices,
  databasePath: string,
): Promise<{ migrationIds: number[]; lastChangedAt: number | null }> {
  const database = new Database(await openSqliteConnection(databasePath));
  try {
    const migrations = database.selectRows<{ id: number }>('SELECT id FROM __migrations__');
    const lastMessage = database.selectRow<{ time: number | null }>(
      'SELECT unixepoch(substr(max(timestamp), 1, 24)) * 1000 AS time FROM messages_crdt',
    );
    return { migrationIds: migrations.map(({ id }) => id), lastChangedAt: lastMessage?.time ?? null };
  } finally {
    database.close();
  }
}
