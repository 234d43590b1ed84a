export type ErrorCode =
  // Connection
  | 'invalidServerUrl'
  | 'insecureServerUrl'
  | 'serverUnreachable'
  | 'untrustedCertificate'
  | 'crossOriginRedirect'
  | 'requestTimeout'
  | 'cancelled'
  | 'unexpectedResponse'
  | 'serverError'
  | 'serverNotBootstrapped'
  | 'invalidPassword'
  | 'invalidApiKey'
  | 'openIdRequired'
  | 'openIdUnavailable'
  | 'openIdIncomplete'
  | 'invalidOpenIdCallback'
  | 'tooManyRequests'
  | 'unauthorized'
  | 'accessDenied'
  // Budget files and encryption
  | 'fileNotFound'
  | 'fileNeedsUpload'
  | 'fileHasReset'
  | 'corruptDownload'
  | 'downloadTooLarge'
  | 'requestTooLarge'
  | 'budgetTooOld'
  | 'storageTooNew'
  | 'keyRequired'
  | 'keyIncorrect'
  | 'unsupportedKey'
  | 'decryptionFailed'
  // Sync
  | 'clockDrift'
  | 'outOfSync'
  // Edits
  | 'invalidAmount'
  | 'invalidDate'
  | 'unbalancedSplit'
  | 'transferToSameAccount'
  | 'transferIsSplitLine'
  | 'textTooLong'
  | 'emptyName'
  | 'duplicateName'
  | 'accountDeleted'
  | 'categoryDeleted'
  | 'payeeDeleted'
  | 'rowDeleted'
  | 'unknown';

/** Values that the user needs in order to act on a failure. */
interface ErrorDetails {
  /** Of `tooManyRequests`. */
  retryAfterSeconds?: number;
  /** Of `crossOriginRedirect`. */
  redirectOrigin?: string;
  /** Of `untrustedCertificate`. */
  certificateFingerprint?: string;
}

/** The one failure type. `message` is for developers; `describeError` maps `code` to the user's words. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions & { details?: ErrorDetails }) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.details = options?.details ?? {};
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unknown', String(error), { cause: error });
}
