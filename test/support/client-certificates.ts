import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readPkcs12Certificate } from '../../dev/node/node-identity-provider';

export const CERTIFICATE_PASSWORD = 'file-secret';

const DIRECTORY = path.resolve('test/support/client-certificates');

export const AUTHORITY_PATH = path.join(DIRECTORY, 'authority.crt');

/** `name` is `valid`, `expired`, or `unknown` for a certificate of another authority. */
export function getCertificatePath(name) {
  return path.join(DIRECTORY, `${name}.p12`);
}

/** Returns the `ClientCertificate` that the app stores for the file `name`. */
export function readClientCertificate(name = 'valid') {
  const identity = { pkcs12Base64: readFileSync(getCertificatePath(name), 'base64'), password: CERTIFICATE_PASSWORD };
  return { identity, subject: name, expiresAt: readPkcs12Certificate(identity).validToDate.getTime() };
}
