import { toByteArray } from 'base64-js';
import { AppError } from '../../foundation/errors/app-error';
import type { CryptoProvider, EncryptedData } from './crypto-provider';

/** Encrypts and decrypts with one budget's key. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array): EncryptedData;
  decryptBytes(data: EncryptedData): Uint8Array;
}

export function createCipher(cryptoProvider: CryptoProvider, key: Uint8Array): Cipher {
  return {
    encryptBytes: (plaintext) => cryptoProvider.encryptBytes(key, plaintext),
    decryptBytes(data) {
      try {
        return cryptoProvider.decryptBytes(key, data);
      } catch (cause) {
        throw new AppError('decryptionFailed', `Could not decrypt ${data.ciphertext.length} bytes`, { cause });
      }
    },
  };
}

/** Combines `ciphertext` with the base64 IV and tag of `meta`, which the server stores beside a snapshot or key test. */
export function toEncryptedData(ciphertext: Uint8Array, meta: { iv: string; authTag: string }): EncryptedData {
  return { ciphertext, iv: toByteArray(meta.iv), authTag: toByteArray(meta.authTag) };
}
