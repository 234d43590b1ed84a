import { type } from 'arktype';
import { isPast } from 'date-fns/isPast';
import { AppError } from '../foundation/errors/app-error';

const clientIdentitySchema = type({ pkcs12Base64: 'string', password: 'string' }).or({ keyChainAlias: 'string' });

/** A certificate with its private key: a PKCS#12 file on iOS, or an entry of the system's KeyChain on Android. */
export type ClientIdentity = typeof clientIdentitySchema.infer;

export const clientCertificateSchema = type({ identity: clientIdentitySchema, subject: 'string', expiresAt: 'number' });

export type ClientCertificate = typeof clientCertificateSchema.infer;

/** The fields of Node's `X509Certificate` that the app reads. */
interface CertificateFields {
  /** One attribute on each line, such as `CN=Phone`. A backslash escapes punctuation. */
  subject: string;
  validToDate: Date;
}

export interface ClientIdentityProvider {
  /** Opens the system's picker, and resolves with null when the user cancels. A file has an empty `password`. */
  pickIdentity(): Promise<ClientIdentity | null>;
  /** Resolves with null when the password of `identity` is wrong. Rejects when it is unreadable for another reason. */
  readCertificate(identity: ClientIdentity): Promise<CertificateFields | null>;
}

/** Returns `identity` with its subject and expiry. Throws when it is unreadable or has expired. */
export async function loadClientCertificate(
  provider: ClientIdentityProvider,
  identity: ClientIdentity,
): Promise<ClientCertificate> {
  const fields = await provider.readCertificate(identity).catch((cause: unknown) => {
    throw new AppError('invalidClientCertificate', 'identity has no readable certificate and key', { cause });
  });
  if (fields === null) {
    throw new AppError('invalidCertificatePassword', 'identity.password does not decrypt the PKCS#12 file');
  }
  const certificate = { identity, subject: formatSubject(fields.subject), expiresAt: fields.validToDate.getTime() };
  if (hasExpired(certificate)) {
    throw new AppError('clientCertificateExpired', `The certificate expired at ${certificate.expiresAt}`);
  }
  return certificate;
}

export function hasExpired({ expiresAt }: ClientCertificate): boolean {
  return isPast(expiresAt);
}

/** Returns the common name in `subject`, or all its attributes when it has none. */
function formatSubject(subject: string): string {
  const name = subject.match(/^CN=(.+)$/m)?.[1] ?? subject.replaceAll('\n', ', ');
  return name.replace(/\\(.)/g, '$1');
}
