import crypto from 'node:crypto';
import { createCryptoProvider } from './create-crypto-provider';

const cryptoProvider = createCryptoProvider(crypto);

describe('createCryptoProvider', () => {
  it.each([
    [10_000, 'OBaMX50beRkeIrRP/mqEgB99WjW9xD4wsQf1hGL2r8I='],
    [220_000, 'tSgvXlumUHXukbT+NCQSaXuurACaf51HSemSH3g82DU='],
  ])("derives Actual's key with %i iterations", async (iterationCount, expectedKey) => {
    const key = await cryptoProvider.deriveKey('password', 'c2FsdA==', iterationCount);

    expect(Buffer.from(key).toString('base64')).toBe(expectedKey);
  });

  it('returns the ciphertext as a plain Uint8Array, which a native module accepts', () => {
    const { ciphertext } = cryptoProvider.encryptBytes(crypto.randomBytes(32), Uint8Array.of(1, 2, 3));

    expect(ciphertext.constructor.name).toBe('Uint8Array');
  });

  it('returns the plaintext as a plain Uint8Array, which a native module accepts', () => {
    const key = crypto.randomBytes(32);
    const data = cryptoProvider.encryptBytes(key, Uint8Array.of(1, 2, 3));

    expect(cryptoProvider.decryptBytes(key, data).constructor.name).toBe('Uint8Array');
  });

  it('rejects data that was encrypted with another key', () => {
    const data = cryptoProvider.encryptBytes(crypto.randomBytes(32), Buffer.from('secret'));

    expect(() => cryptoProvider.decryptBytes(crypto.randomBytes(32), data)).toThrow('unable to authenticate');
  });
});
