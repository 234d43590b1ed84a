import { createRandomId } from '../../storage/changes/row-id';
import { mergeAllPendingHashes } from '../../storage/changes/stored-trie';
import { Database } from '../../storage/database/database';
import type { FileSystem } from '../../storage/budget-file/file-system';
import { DATABASE_FILE_NAME, type StorageServices } from '../../storage/budget-file/open-budget-directory';
import { buildExportScript } from './build-export-script';
import type { ZipArchiver } from '../../storage/budget-file/zip-archiver';

export const METADATA_FILE_NAME = 'metadata.json';

/** The files of a budget's zip. */
export const BUDGET_FILE_NAMES = [DATABASE_FILE_NAME, METADATA_FILE_NAME];

export interface ExportServices extends StorageServices {
  fileSystem: FileSystem;
  zipArchiver: ZipArchiver;
}

interface ExportRequest {
  /** The database may be open and in use. */
  databasePath: string;
  budgetName: string;
  /** Records that the budget was encrypted, as the official export does. The id reveals nothing of the key. */
  keyId: string | null;
  /** The time that Restore shows. An upload has none, because Actual would copy it into its later exports. */
  backupCreatedAt?: number;
  /** Keeps the message log, for the first upload of a budget whose log continues. */
  includesLog?: boolean;
  /** The caller deletes it. */
  temporaryDirectory: string;
}

/** Writes a zip in the format of Actual's export to `temporaryDirectory`, and returns its path. */
export async function exportBudgetZip(
  services: ExportServices,
  { databasePath, budgetName, keyId, backupCreatedAt, includesLog, temporaryDirectory }: ExportRequest,
): Promise<string> {
  const getPath = (fileName: string): string => `${temporaryDirectory}/${fileName}`;
  // Actual 26.10 imports into the directory that has this id, and would replace a budget that is already there.
  const metadata = {
    id: createRandomId(services.cryptoProvider),
    budgetName,
    encryptKeyId: keyId,
    resetClock: true,
    backupCreatedAt,
  };
  await services.fileSystem.writeFile(getPath(METADATA_FILE_NAME), new TextEncoder().encode(JSON.stringify(metadata)));
  await copyDatabase(services, databasePath, getPath('copy.sqlite'));
  await convertDatabase(services, getPath('copy.sqlite'), getPath(DATABASE_FILE_NAME), { includesLog });
  await services.zipArchiver.createZip(BUDGET_FILE_NAMES.map(getPath), getPath('budget.zip'));
  return getPath('budget.zip');
}

/**
 * Copies `path` to `copyPath` on its own connection, which in WAL mode reads one consistent state while edits continue.
 */
async function copyDatabase({ openSqliteConnection }: ExportServices, path: string, copyPath: string): Promise<void> {
  const connection = await openSqliteConnection(path);
  try {
    await connection.vacuumInto(copyPath);
  } finally {
    connection.close();
  }
}

/**
 * Converts `copyPath` to the official format in `outputPath`. The result is a second file, because the dropped tables
 * stay readable in the free pages of the first.
 */
async function convertDatabase(
  { openSqliteConnection }: ExportServices,
  copyPath: string,
  outputPath: string,
  { includesLog }: Pick<ExportRequest, 'includesLog'>,
): Promise<void> {
  const connection = await openSqliteConnection(copyPath);
  const database = new Database(connection);
  try {
    await connection.runScriptAsync('PRAGMA synchronous = OFF; PRAGMA foreign_keys = OFF; PRAGMA trusted_schema = OFF');
    if (includesLog) {
      // The trie is completed in the copy, where no edit can add a message that it lacks.
      await mergeAllPendingHashes(database);
    }
    await connection.runScriptAsync(buildExportScript(database, { includesLog }));
    await connection.vacuumInto(outputPath);
  } finally {
    database.close();
  }
}
