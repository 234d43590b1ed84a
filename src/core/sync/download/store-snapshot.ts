import type { ZipArchiver } from '../../storage/budget-file/zip-archiver';
import type { Budget } from '../../storage/changes/budget';
import { rethrowStorageError, type FileSystem } from '../../storage/budget-file/file-system';
import { AppError } from '../../foundation/errors/app-error';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { SnapshotInfo } from './download-snapshot';
import {
  DATABASE_FILE_NAME,
  openBudgetDirectory,
  type StorageServices,
} from '../../storage/budget-file/open-budget-directory';
import { prepareSnapshotFile } from '../../storage/budget-file/prepare-snapshot';

export interface DownloadServices extends StorageServices {
  fileSystem: FileSystem;
  zipArchiver: ZipArchiver;
}

const ZIP_FILE_NAME = 'snapshot.zip';
const MAX_UNPACKED_BYTE_COUNT = 1_000_000_000;

/** Unpacks the archive into `directory` and opens it for `runFirstSync`. */
export async function storeSnapshot(
  services: DownloadServices,
  directory: string,
  { fileId, info, zipBytes }: { fileId: string; info: SnapshotInfo; zipBytes: Uint8Array },
  signal?: AbortSignal,
): Promise<Budget> {
  const { fileSystem, cryptoProvider } = services;
  const zipPath = `${directory}/${ZIP_FILE_NAME}`;
  await fileSystem.deleteDirectory(directory);
  await fileSystem.writeFile(zipPath, zipBytes);
  await extractDatabase(services, zipPath, directory);

  const identity = { fileId, groupId: info.groupId, keyId: info.encryptMeta?.keyId ?? null, budgetName: info.name };
  const connection = await services.openSqliteConnection(`${directory}/${DATABASE_FILE_NAME}`);
  await prepareSnapshotFile(connection, identity, cryptoProvider);
  await yieldToEventLoop(signal);
  await fileSystem.deleteFile(zipPath);
  return openBudgetDirectory(services, directory);
}

/** Returns whether `storeSnapshot` has completed in `directory`. Its last write deletes the archive. */
export async function hasStoredSnapshot(fileSystem: FileSystem, directory: string): Promise<boolean> {
  return (
    (await fileSystem.hasFile(`${directory}/${DATABASE_FILE_NAME}`)) &&
    !(await fileSystem.hasFile(`${directory}/${ZIP_FILE_NAME}`))
  );
}

async function extractDatabase(
  { fileSystem, zipArchiver }: DownloadServices,
  zipPath: string,
  directory: string,
): Promise<void> {
  function throwCorruptDownload(cause: unknown): never {
    rethrowStorageError(cause);
    throw new AppError('corruptDownload', `Could not extract ${DATABASE_FILE_NAME} from ${zipPath}`, { cause });
  }
  const files = await zipArchiver.listEntries(zipPath).catch(throwCorruptDownload);
  const byteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
  if (byteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new AppError('downloadTooLarge', `The archive holds ${byteCount} bytes, above ${MAX_UNPACKED_BYTE_COUNT}`);
  }
  // The archive's metadata.json is not extracted, because it holds the uploader's login token.
  await zipArchiver.extractFiles(zipPath, [DATABASE_FILE_NAME], directory).catch(throwCorruptDownload);
  if (!(await fileSystem.hasFile(`${directory}/${DATABASE_FILE_NAME}`))) {
    throw new AppError('corruptDownload', `${zipPath} has no file named ${DATABASE_FILE_NAME}`);
  }
}
