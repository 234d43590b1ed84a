export interface EncryptedData {
  iv: Uint8Array;
  authTag: Uint8Array;
  ciphertext: Uint8Array;
}

export const KEY_LENGTH_BYTES = 32;
export const IV_LENGTH_BYTES = 12;

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  /** Returns PBKDF2-HMAC-SHA512 over the UTF-8 bytes of `password` and `salt`. */
  deriveKey(password: string, salt: string, iterationCount: number): Promise<Uint8Array>;
  /** Encrypts `plaintext` with AES-256-GCM and a random IV. */
  encryptBytes(key: Uint8Array, plaintext: Uint8Array): EncryptedData;
  /** Returns the plaintext of `data`. Throws when the authentication tag does not match. */
  decryptBytes(key: Uint8Array, data: EncryptedData): Uint8Array;
}
