import { toEncryptedData } from '../../storage/crdt/cipher';
import type { CryptoProvider } from '../../storage/crdt/crypto-provider';
import { AppError } from '../../foundation/errors/app-error';
import { downloadFile, fetchFileInfo, type FileInfo } from '../../server/file-requests';
import type { ServerConnection } from '../../server/send-server-request';
import type { BudgetKey } from '../exchange/budget-key';
import { retryOnNetworkError } from '../exchange/retry-on-network-error';

export interface SnapshotRequest {
  connection: ServerConnection;
  fileId: string;
  key: BudgetKey | null;
  signal?: AbortSignal;
}

export type SnapshotInfo = FileInfo & { groupId: string };

/** Twice the server's default upload limit. */
const MAX_ZIP_BYTE_COUNT = 100_000_000;
const MAX_ATTEMPT_COUNT = 3;

/** Throws when the snapshot cannot be opened now, or not with the request's key. */
export async function fetchSnapshotInfo({ connection, fileId, key, signal }: SnapshotRequest): Promise<SnapshotInfo> {
  const { groupId, name, encryptMeta } = await retryOnNetworkError(() => fetchFileInfo(connection, fileId, signal));
  if (groupId === null) {
    throw new AppError('fileNeedsUpload', `File ${fileId} has no groupId`);
  }
  if (encryptMeta !== null && encryptMeta.keyId !== key?.id) {
    throw new AppError('keyRequired', `File ${fileId} needs key ${encryptMeta.keyId}`);
  }
  return { groupId, name, encryptMeta };
}

/**
 * Returns the decrypted archive and the info that belongs to it. Another device can upload between two requests, and a
 * snapshot that is synced with the log of another group has wrong numbers, so the info is read again afterwards.
 */
export async function downloadSnapshot(
  cryptoProvider: CryptoProvider,
  request: SnapshotRequest,
  onProgress: (fraction: number) => void,
): Promise<{ info: SnapshotInfo; zipBytes: Uint8Array }> {
  const { connection, fileId, key, signal } = request;
  const options = {
    signal,
    maxResponseByteCount: MAX_ZIP_BYTE_COUNT,
    onDownloadProgress: (receivedByteCount: number, totalByteCount: number | null) =>
      onProgress(totalByteCount ? receivedByteCount / totalByteCount : 0),
  };
  let previousInfo = await fetchSnapshotInfo(request);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const bytes = await retryOnNetworkError(() => downloadFile(connection, fileId, options));
    if (/^\s*<(!doctype|html)/i.test(String.fromCharCode(...bytes.subarray(0, 100)))) {
      throw new AppError('unexpectedResponse', `The download of file ${fileId} is an HTML page`);
    }
    const info = await fetchSnapshotInfo(request);
    if (info.groupId === previousInfo.groupId && info.encryptMeta?.iv === previousInfo.encryptMeta?.iv) {
      return { info, zipBytes: decryptSnapshot(cryptoProvider, bytes, info, key) };
    }
    previousInfo = info;
  }
  throw new AppError('corruptDownload', `File ${fileId} changed during each of ${MAX_ATTEMPT_COUNT} downloads`);
}

function decryptSnapshot(
  cryptoProvider: CryptoProvider,
  bytes: Uint8Array,
  { encryptMeta }: SnapshotInfo,
  key: BudgetKey | null,
): Uint8Array {
  if (encryptMeta === null || key === null) {
    return bytes;
  }
  try {
    return cryptoProvider.decryptBytes(key.bytes, toEncryptedData(bytes, encryptMeta));
  } catch (cause) {
    // The key has passed the server's test, so the download is corrupt.
    throw new AppError('corruptDownload', `Could not decrypt the ${bytes.length} bytes of the snapshot`, { cause });
  }
}
