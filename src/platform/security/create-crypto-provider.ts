import { IV_LENGTH_BYTES, KEY_LENGTH_BYTES, type CryptoProvider } from '../../core/storage/crdt/crypto-provider';

const ALGORITHM = 'aes-256-gcm';

interface CipherStream {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of Node's crypto API that the app uses. */
interface CryptoModule {
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
  pbkdf2(
    password: string,
    salt: string,
    iterationCount: number,
    keyLength: number,
    digest: string,
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { setAuthTag(authTag: Uint8Array): unknown };
}

/**
 * The crypto module returns `Buffer` objects. Expo's native modules identify a typed array by the name of its
 * constructor, so passing them a `Buffer` throws a C++ exception. The view shares the memory of `buffer`.
 */
function toUint8Array({ buffer, byteOffset, byteLength }: Uint8Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function createCryptoProvider(cryptoModule: CryptoModule): CryptoProvider {
  // GCM is a stream mode: update() returns every byte, and final() only completes or verifies the tag.
  return {
    getRandomBytes: (byteCount) => toUint8Array(cryptoModule.randomBytes(byteCount)),
    createUuid: () => cryptoModule.randomUUID(),
    deriveKey: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        cryptoModule.pbkdf2(password, salt, iterationCount, KEY_LENGTH_BYTES, 'sha512', (error, key) =>
          key ? resolve(toUint8Array(key)) : reject(error),
        );
      }),
    encryptBytes(key, plaintext) {
      const iv = toUint8Array(cryptoModule.randomBytes(IV_LENGTH_BYTES));
      const cipher = cryptoModule.createCipheriv(ALGORITHM, key, iv);
      const ciphertext = toUint8Array(cipher.update(plaintext));
      cipher.final();
      return { iv, ciphertext, authTag: toUint8Array(cipher.getAuthTag()) };
    },
    decryptBytes(key, { iv, authTag, ciphertext }) {
      const decipher = cryptoModule.createDecipheriv(ALGORITHM, key, iv);
      decipher.setAuthTag(authTag);
      const plaintext = toUint8Array(decipher.update(ciphertext));
      decipher.final();
      return plaintext;
    },
  };
}
