import { fromByteArray } from 'base64-js';
import type { CryptoProvider } from '../storage/crdt/crypto-provider';
import { isServerAtLeast } from '../foundation/text/is-server-at-least';

/** A new encryption key, with what other devices need in order to derive it from its password. */
export interface ServerKey {
  id: string;
  bytes: Uint8Array;
  salt: string;
  testContent: string;
}

interface KeyRequest {
  keyId: string;
  password: string;
  iterationCount: number;
}

interface EncryptMeta {
  keyId: string;
  algorithm: string;
  iv: string;
  authTag: string;
}

/** Before 27.1, Actual always derives with this count and writes no `kdf` field. */
export const LEGACY_ITERATION_COUNT = 10_000;
const CURRENT_ITERATION_COUNT = 220_000;
const RANDOM_BYTE_COUNT = 32;

/** Returns the PBKDF2 iteration count that the web app of `serverVersion` uses for its own keys. */
export function getIterationCount(serverVersion: string | undefined): number {
  return isServerAtLeast(serverVersion, '27.1') ? CURRENT_ITERATION_COUNT : LEGACY_ITERATION_COUNT;
}

export async function createServerKey(
  cryptoProvider: CryptoProvider,
  { keyId, password, iterationCount }: KeyRequest,
): Promise<ServerKey> {
  const kdf =
    iterationCount === LEGACY_ITERATION_COUNT ? undefined : { algorithm: 'pbkdf2-sha512', iterations: iterationCount };
  const salt = fromByteArray(cryptoProvider.getRandomBytes(RANDOM_BYTE_COUNT));
  const key = { id: keyId, bytes: await cryptoProvider.deriveKey(password, salt, iterationCount) };
  const { ciphertext, meta } = encryptForServer(cryptoProvider, key, cryptoProvider.getRandomBytes(RANDOM_BYTE_COUNT));
  return { ...key, salt, testContent: JSON.stringify({ value: fromByteArray(ciphertext), meta, kdf }) };
}

export function encryptForServer(
  cryptoProvider: CryptoProvider,
  key: Pick<ServerKey, 'id' | 'bytes'>,
  plaintext: Uint8Array,
): { ciphertext: Uint8Array; meta: EncryptMeta } {
  const { iv, authTag, ciphertext } = cryptoProvider.encryptBytes(key.bytes, plaintext);
  return {
    ciphertext,
    meta: { keyId: key.id, algorithm: 'aes-256-gcm', iv: fromByteArray(iv), authTag: fromByteArray(authTag) },
  };
}
