export type ErrorCode =
  // Connection
  | 'invalidServerUrl'
  | 'serverUnreachable'
  | 'requestTimeout'
  | 'cancelled'
  | 'unexpectedResponse'
  | 'serverError'
  | 'serverNotBootstrapped'
  | 'invalidPassword'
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

/** The one failure type. `message` is for developers; `describeError` maps `code` to the user's words. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unknown', String(error), { cause: error });
}
