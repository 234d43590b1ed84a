import { addYears } from 'date-fns/addYears';
import type { ClientIdentityProvider } from '../../src/core/server/client-certificate';

/** Picks a sample file with the password "secret". A page cannot present a client certificate, so it is never sent. */
export const fakeIdentityProvider: ClientIdentityProvider = {
  pickIdentity: async () => ({ pkcs12Base64: '', password: '' }),
  readCertificate: async (identity) =>
    'password' in identity && identity.password === 'secret'
      ? { subject: 'CN=Sample Phone', validToDate: addYears(new Date(), 1) }
      : null,
};
