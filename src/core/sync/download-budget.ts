import type { Budget } from '../changes/budget';
import { createCipher, toEncryptedData } from '../crdt/cipher';
import type { FileSystem } from '../database/file-system';
import { AppError } from '../errors/app-error';
import { downloadFile, fetchFileInfo, type FileInfo } from '../server/file-requests';
import type { ServerConnection } from '../server/send-server-request';
import type { BudgetKey } from './budget-key';
import { DATABASE_FILE_NAME, openBudgetDirectory, type StorageServices } from './open-budget-directory';
import { prepareSnapshot } from './prepare-snapshot';
import { syncBudget } from './sync-budget';

export interface DownloadProgress {
  step: 'download' | 'unpack' | 'sync';
  /** From 0 to 1 within the step. */
  fraction: number;
}

export interface DownloadServices extends StorageServices {
  fileSystem: FileSystem;
}

export interface DownloadRequest {
  connection: ServerConnection;
  fileId: string;
  key: BudgetKey | null;
  /** A new directory. It is deleted when the download fails. */
  directory: string;
  signal?: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
}

/** Downloads the snapshot and syncs it. The snapshot alone can be weeks old, so it is never returned unsynced. */
export async function downloadBudget(services: DownloadServices, request: DownloadRequest): Promise<Budget> {
  const { connection, fileId, key, directory, signal, onProgress } = request;
  let budget: Budget | null = null;
  try {
    const { groupId, name, encryptMeta } = await downloadSnapshot(services, request);
    const identity = { fileId, groupId, keyId: encryptMeta?.keyId ?? null, budgetName: name };
    budget = await openBudgetDirectory(services, directory, (database) =>
      prepareSnapshot(database, identity, services.cryptoProvider),
    );
    onProgress?.({ step: 'sync', fraction: 0 });
    await syncBudget({
      budget,
      connection,
      key,
      signal,
      onProgress: (fraction) => onProgress?.({ step: 'sync', fraction }),
    });
    return budget;
  } catch (error) {
    budget?.database.close();
    await services.fileSystem.deleteDirectory(directory);
    throw error;
  }
}

async function downloadSnapshot(
  { fileSystem, cryptoProvider }: DownloadServices,
  request: DownloadRequest,
): Promise<FileInfo & { groupId: string }> {
  const { connection, fileId, key, directory, signal, onProgress } = request;
  onProgress?.({ step: 'download', fraction: 0 });
  const { groupId, name, encryptMeta } = await fetchFileInfo(connection, fileId, signal);
  if (groupId === null) {
    throw new AppError('fileNeedsUpload', `File ${fileId} has no groupId`);
  }
  if (encryptMeta !== null && encryptMeta.keyId !== key?.id) {
    throw new AppError('keyRequired', `File ${fileId} needs key ${encryptMeta.keyId}`);
  }
  const bytes = await downloadFile(connection, fileId, {
    signal,
    onDownloadProgress: (receivedByteCount, totalByteCount) =>
      onProgress?.({ step: 'download', fraction: totalByteCount ? receivedByteCount / totalByteCount : 0 }),
  });

  onProgress?.({ step: 'unpack', fraction: 0 });
  const zipBytes =
    encryptMeta && key
      ? createCipher(cryptoProvider, key.bytes).decryptBytes(toEncryptedData(bytes, encryptMeta))
      : bytes;
  const zipPath = `${directory}/snapshot.zip`;
  await fileSystem.writeFile(zipPath, zipBytes);
  // The archive's metadata.json is not extracted, because it holds the uploader's login token.
  await fileSystem.extractZipEntry(zipPath, DATABASE_FILE_NAME, directory).catch((cause: unknown) => {
    throw new AppError('corruptDownload', `Could not extract ${DATABASE_FILE_NAME} from ${zipBytes.length} bytes`, {
      cause,
    });
  });
  await fileSystem.deleteFile(zipPath);
  return { groupId, name, encryptMeta };
}
