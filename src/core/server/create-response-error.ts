import { type } from 'arktype';
import { parseJson } from '../encoding/parse-json';
import { AppError, type ErrorCode } from '../errors/app-error';
import type { HttpResponse } from './http-client';

const ERROR_CODES_BY_REASON = new Map<string, ErrorCode>([
  ['invalid-password', 'invalidPassword'],
  ['unauthorized', 'unauthorized'],
  ['token-expired', 'unauthorized'],
  ['file-access-not-allowed', 'accessDenied'],
  ['file-not-found', 'fileNotFound'],
  ['User or file not found', 'fileNotFound'],
  ['file-old-version', 'budgetTooOld'],
  ['file-needs-upload', 'fileNeedsUpload'],
  ['file-key-mismatch', 'fileNeedsUpload'],
  ['file-has-reset', 'fileHasReset'],
  ['file-has-new-key', 'fileHasReset'],
  ['clock-drift', 'clockDrift'],
]);

const errorBodySchema = type({ reason: 'string' });

/** The server states its reason either in a JSON object or as the whole body. */
export function createResponseError(path: string, { status, body }: HttpResponse): AppError {
  const text = new TextDecoder().decode(body);
  const reason = parseJson(text, errorBodySchema)?.reason ?? text;
  const code = ERROR_CODES_BY_REASON.get(reason) ?? getStatusErrorCode(status);
  return new AppError(code, `${path} returned status ${status} (${code})`);
}

function getStatusErrorCode(status: number): ErrorCode {
  if (status === 413) {
    return 'requestTooLarge';
  }
  if (status === 429) {
    return 'tooManyRequests';
  }
  return status >= 500 ? 'serverError' : 'unexpectedResponse';
}
