import { type } from 'arktype';
import { toByteArray } from 'base64-js';
import { toEncryptedData } from '../../storage/crdt/cipher';
import type { CryptoProvider } from '../../storage/crdt/crypto-provider';
import { parseJson } from '../../foundation/text/parse-json';
import { AppError } from '../../foundation/errors/app-error';
import { LEGACY_ITERATION_COUNT } from '../../server/create-server-key';
import type { KeyInfo } from '../../server/file-requests';

export interface BudgetKey {
  id: string;
  bytes: Uint8Array;
}

const keyTestSchema = type({
  value: 'string',
  meta: { iv: 'string', authTag: 'string' },
  'kdf?': { algorithm: '"pbkdf2-sha512"', iterations: '10000 <= number.integer <= 10000000' },
});

/** Derives the key and proves it by decrypting the server's test value. */
export async function deriveBudgetKey(
  cryptoProvider: CryptoProvider,
  { id, salt, test }: KeyInfo,
  password: string,
): Promise<BudgetKey> {
  const keyTest = parseJson(test, keyTestSchema);
  if (id === null || salt === null || keyTest === null) {
    throw new AppError('unsupportedKey', `Key ${id} has no usable salt, test value or kdf`);
  }
  const bytes = await cryptoProvider.deriveKey(password, salt, keyTest.kdf?.iterations ?? LEGACY_ITERATION_COUNT);
  try {
    cryptoProvider.decryptBytes(bytes, toEncryptedData(toByteArray(keyTest.value), keyTest.meta));
  } catch (cause) {
    throw new AppError('keyIncorrect', `The password does not decrypt the test value of key ${id}`, { cause });
  }
  return { id, bytes };
}
