import { toAppError, type ErrorCode } from './app-error';

const SIGN_IN_CODES: ErrorCode[] = ['unauthorized', 'untrustedCertificate', 'crossOriginRedirect'];

/** Whether the remedy for `error` is on the Server Connect screen. A refused action is not such an error. */
export function requiresSignIn(error: unknown): boolean {
  return SIGN_IN_CODES.includes(toAppError(error).code);
}
