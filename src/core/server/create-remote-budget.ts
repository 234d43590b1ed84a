import type { CryptoProvider } from '../storage/crdt/crypto-provider';
import { encryptForServer, type ServerKey } from './create-server-key';
import type { RemoteBudget } from './file-requests';
import { sendServerRequest, type ServerConnection } from './send-server-request';

interface FileUpload<Key> {
  /** A new random id. */
  fileId: string;
  name: string;
  zipBytes: Uint8Array;
  key: Key | null;
  signal?: AbortSignal;
}

/** Nothing is received while the body is sent. This allows the server's limit of 50 MB at 0.7 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

/** Uploads a budget and its key in one attempt. After a failure, the file `upload.fileId` is deleted. */
export async function createRemoteBudget(
  cryptoProvider: CryptoProvider,
  connection: ServerConnection,
  upload: FileUpload<ServerKey>,
): Promise<RemoteBudget> {
  const { fileId, name, key, signal } = upload;
  try {
    await uploadFile(cryptoProvider, connection, upload);
    if (key !== null) {
      await registerKey(connection, { fileId, key, signal });
    }
  } catch (error) {
    // The upload may have arrived. Without its key nobody could open it, and a retry would add a duplicate.
    await sendServerRequest(connection, { path: '/sync/delete-user-file', json: { fileId } }).catch(() => undefined);
    throw error;
  }
  return { fileId, name, keyId: key?.id ?? null };
}

/** Uploads `zipBytes` as a new file. With a `key`, the server never receives its plaintext. */
export async function uploadFile(
  cryptoProvider: CryptoProvider,
  connection: ServerConnection,
  { fileId, name, zipBytes, key, signal }: FileUpload<Pick<ServerKey, 'id' | 'bytes'>>,
): Promise<void> {
  const encryptedZip = key && encryptForServer(cryptoProvider, key, zipBytes);
  await sendServerRequest(connection, {
    path: '/sync/upload-user-file',
    headers: {
      'Content-Type': 'application/encrypted-file',
      'X-ACTUAL-FILE-ID': fileId,
      'X-ACTUAL-NAME': encodeURIComponent(name),
      'X-ACTUAL-FORMAT': '2',
      ...(encryptedZip && { 'X-ACTUAL-ENCRYPT-META': JSON.stringify(encryptedZip.meta) }),
    },
    body: encryptedZip?.ciphertext ?? zipBytes,
    idleTimeoutMs: UPLOAD_TIMEOUT_MS,
    signal,
  });
}

/** Stores what other devices need in order to derive `key`. The file `fileId` must exist. */
export async function registerKey(
  connection: ServerConnection,
  { fileId, key, signal }: { fileId: string; key: Omit<ServerKey, 'bytes'>; signal?: AbortSignal },
): Promise<void> {
  const json = { fileId, keyId: key.id, keySalt: key.salt, testContent: key.testContent };
  await sendServerRequest(connection, { path: '/sync/user-create-key', json, signal });
}
