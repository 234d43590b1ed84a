import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, randomBytes } from '@noble/ciphers/utils.js';
import { v4 } from 'uuid';
import { IV_LENGTH_BYTES, KEY_LENGTH_BYTES, type CryptoProvider } from '../../src/core/storage/crdt/crypto-provider';

const AUTH_TAG_LENGTH_BYTES = 16;

/** Web Crypto has no synchronous AES, so that part is a JavaScript library. */
export const browserCryptoProvider: CryptoProvider = {
  getRandomBytes: randomBytes,
  createUuid: () => v4(),
  async deriveKey(password, salt, iterationCount) {
    const encoder = new TextEncoder();
    const baseKey = await crypto.subtle.importKey('raw', encoder.encode(password), 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-512', salt: encoder.encode(salt), iterations: iterationCount };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, KEY_LENGTH_BYTES * 8));
  },
  encryptBytes(key, plaintext) {
    const iv = randomBytes(IV_LENGTH_BYTES);
    const output = gcm(key, iv).encrypt(plaintext);
    return {
      iv,
      ciphertext: output.subarray(0, -AUTH_TAG_LENGTH_BYTES),
      authTag: output.subarray(-AUTH_TAG_LENGTH_BYTES),
    };
  },
  decryptBytes: (key, { iv, authTag, ciphertext }) => gcm(key, iv).decrypt(concatBytes(ciphertext, authTag)),
};
