import { fromByteArray } from 'base64-js';
import { strToU8, zipSync } from 'fflate';
import crypto from 'node:crypto';
import type { RemoteBudget } from '../../src/core/server/file-requests';
import { sendServerRequest, type ServerConnection } from '../../src/core/server/send-server-request';
import { createCryptoProvider } from '../../src/platform/create-crypto-provider';

interface SnapshotOptions {
  name: string;
  databaseBytes: Uint8Array;
  keyPassword?: string;
  /** 10,000 creates a key in the format used before Actual 27.1. */
  iterationCount?: number;
}

type EncryptBytes = (plaintext: Uint8Array) => { ciphertext: Uint8Array; meta: { keyId: string } };

/** Creates a budget on the server from the bytes of a `db.sqlite`. */
export async function uploadSnapshot(
  connection: ServerConnection,
  { name, databaseBytes, keyPassword, iterationCount = 10_000 }: SnapshotOptions,
): Promise<RemoteBudget> {
  const fileId = crypto.randomUUID();
  const metadata = JSON.stringify({ id: fileId, budgetName: name, resetClock: true });
  const zipBytes = zipSync({
    'db.sqlite': new Uint8Array(databaseBytes),
    'metadata.json': new Uint8Array(strToU8(metadata)),
  });
  const uploadFile = (body: Uint8Array, headers = {}): Promise<unknown> =>
    sendServerRequest(connection, {
      path: '/sync/upload-user-file',
      headers: {
        'Content-Type': 'application/encrypted-file',
        'X-ACTUAL-FILE-ID': fileId,
        'X-ACTUAL-NAME': encodeURIComponent(name),
        'X-ACTUAL-FORMAT': '2',
        ...headers,
      },
      body,
    });
  await uploadFile(zipBytes);
  if (keyPassword === undefined) {
    return { fileId, name, keyId: null };
  }
  const encryptBytes = await createServerKey(connection, fileId, keyPassword, iterationCount);
  const { ciphertext, meta } = encryptBytes(zipBytes);
  await uploadFile(ciphertext, { 'X-ACTUAL-ENCRYPT-META': JSON.stringify(meta) });
  return { fileId, name, keyId: meta.keyId };
}

/** Resets the file and registers a key, as the official app does. Returns a function that encrypts with the key. */
async function createServerKey(
  connection: ServerConnection,
  fileId: string,
  keyPassword: string,
  iterationCount: number,
): Promise<EncryptBytes> {
  const cryptoProvider = createCryptoProvider(crypto);
  const keyId = crypto.randomUUID();
  const keySalt = fromByteArray(cryptoProvider.getRandomBytes(32));
  const key = await cryptoProvider.deriveKey(keyPassword, keySalt, iterationCount);
  const encryptBytes: EncryptBytes = (plaintext) => {
    const { iv, authTag, ciphertext } = cryptoProvider.encryptBytes(key, plaintext);
    return {
      ciphertext,
      meta: { keyId, algorithm: 'aes-256-gcm', iv: fromByteArray(iv), authTag: fromByteArray(authTag) },
    };
  };
  const { ciphertext, meta } = encryptBytes(cryptoProvider.getRandomBytes(32));
  const kdf = iterationCount === 10_000 ? undefined : { algorithm: 'pbkdf2-sha512', iterations: iterationCount };
  const testContent = JSON.stringify({ value: fromByteArray(ciphertext), meta, kdf });
  await sendServerRequest(connection, { path: '/sync/reset-user-file', json: { fileId } });
  await sendServerRequest(connection, { path: '/sync/user-create-key', json: { fileId, keyId, keySalt, testContent } });
  return encryptBytes;
}
