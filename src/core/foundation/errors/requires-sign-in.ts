import { toAppError, type ErrorCode } from './app-error';

const SIGN_IN_CODES: ErrorCode[] = [
  'unauthorized',
  'untrustedCertificate',
  'clientCertificateRequired',
  'clientCertificateRejected',
  'clientCertificateExpired',
  'crossOriginRedirect',
];

/** Returns whether the user must sign in again to recover from `error`. A new sign-in does not fix `accessDenied`. */
export function requiresSignIn(error: unknown): boolean {
  return SIGN_IN_CODES.includes(toAppError(error).code);
}
