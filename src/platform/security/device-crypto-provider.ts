import { uuid } from 'expo';
import { createCipheriv, createDecipheriv, pbkdf2, randomBytes } from 'react-native-quick-crypto';
import type { CryptoProvider } from '../../core/storage/crdt/crypto-provider';
import { createCryptoProvider } from './create-crypto-provider';

/** The wrappers keep quick-crypto, about 300 kB of JavaScript, from being evaluated at start-up. */
export const deviceCryptoProvider: CryptoProvider = createCryptoProvider({
  randomBytes: (byteCount) => randomBytes(byteCount),
  // Expo's native generator needs no further JavaScript, so saving a new row does not wait for quick-crypto.
  randomUUID: () => uuid.v4(),
  pbkdf2: (...args) => pbkdf2(...args),
  createCipheriv: (algorithm, key, iv) => createCipheriv(algorithm, key, iv),
  createDecipheriv: (algorithm, key, iv) => createDecipheriv(algorithm, key, iv),
});
