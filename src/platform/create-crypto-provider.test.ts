import crypto from 'node:crypto';
import { createCryptoProvider } from './create-crypto-provider';

const cryptoProvider = createCryptoProvider(crypto);

describe('createCryptoProvider', () => {
  it.each([
    [10_000, 'OBaMX50beRkeIrRP/mqEgB99WjW9xD4wsQf1hGL2r8I='],
    [220_000, 'tSgvXlumUHXukbT+NCQSaXuurACaf51HSemSH3g82DU='],
  ])("derives Actual's key with %i iterations", async (iterationCount, expectedKey) => {
    const key = await cryptoProvider.deriveKey('password', 'c2FsdA==', iterationCount);

    expect(key.toString('base64')).toBe(expectedKey);
  });

  it('rejects data that was encrypted with another key', () => {
    const data = cryptoProvider.encryptBytes(crypto.randomBytes(32), Buffer.from('secret'));

    expect(() => cryptoProvider.decryptBytes(crypto.randomBytes(32), data)).toThrow('unable to authenticate');
  });
});
