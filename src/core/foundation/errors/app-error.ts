export type ErrorCode =
  // Connection
  | 'invalidServerUrl'
  | 'insecureServerUrl'
  | 'serverUnreachable'
  | 'localNetworkUnreachable'
  | 'untrustedCertificate'
  | 'clientCertificateRequired'
  | 'clientCertificateRejected'
  | 'clientCertificateExpired'
  | 'invalidClientCertificate'
  | 'invalidCertificatePassword'
  | 'differentServer'
  | 'crossOriginRedirect'
  | 'requestTimeout'
  | 'cancelled'
  | 'unexpectedResponse'
  | 'serverError'
  | 'serverAlreadyBootstrapped'
  | 'serverTooOld'
  | 'invalidPassword'
  | 'invalidApiKey'
  | 'apiKeyCannotUpload'
  | 'passwordHeaderMissing'
  | 'proxyNotTrusted'
  | 'headerLoginUnavailable'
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
  // Local storage
  | 'diskFull'
  | 'corruptDatabase'
  | 'storageFailed'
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
  /** Of `untrustedCertificate`: the address that presented the certificate. */
  serverUrl?: string;
}

/** The one failure type. `message` is for developers; `describeError` maps `code` to the text on screen. */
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

/** SQLite and the file systems report these failures through the native modules as text, without a code. */
const STORAGE_ERROR_PATTERNS: [ErrorCode, RegExp][] = [
  ['diskFull', /database or disk is full|ENOSPC|no space left on device|out of space|isn.t enough space/i],
  ['corruptDatabase', /database disk image is malformed|file is not a database|malformed database schema/],
  [
    'storageFailed',
    /disk I\/O error|unable to open database file|readonly database|failed to write extracted file|\b(EIO|EROFS)\b/,
  ],
];

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const message = String(error);
  const code = STORAGE_ERROR_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0] ?? 'unknown';
  return new AppError(code, message, { cause: error });
}
