import { type } from 'arktype';
import { parseJson } from '../foundation/text/parse-json';
import { AppError, type ErrorCode } from '../foundation/errors/app-error';
import type { HttpResponse } from './http-client';
import { isApiKey } from './is-api-key';

const ERROR_CODES_BY_REASON = new Map<string, ErrorCode>([
  ['already-bootstrapped', 'serverAlreadyBootstrapped'],
  ['invalid-password', 'invalidPassword'],
  ['openid-enforced', 'openIdRequired'],
  // A server that disallows the requested login method uses its configured one instead.
  ['return-url-missing', 'openIdRequired'],
  ['invalid-header', 'passwordHeaderMissing'],
  ['proxy-not-trusted', 'proxyNotTrusted'],
  ['openid-not-configured', 'openIdUnavailable'],
  ['openid-setup-failed', 'openIdUnavailable'],
  ['openid-provider-unreachable', 'openIdUnavailable'],
  ['invalid-return-url', 'openIdUnavailable'],
  ['Invalid redirect URL', 'openIdUnavailable'],
  ['Access denied', 'accessDenied'],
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

const errorBodySchema = type({ reason: 'string', 'details?': 'unknown' });

export function createResponseError(path: string, response: HttpResponse, token: string | null): AppError {
  const code = getErrorCode(response, token);
  const retryAfterSeconds = Number(response.headers['retry-after']);
  const details = code === 'tooManyRequests' && retryAfterSeconds > 0 ? { retryAfterSeconds } : {};
  return new AppError(code, `${path} returned status ${response.status} (${code})`, { details });
}

/** Returns the code for the reason in `body`, which is JSON or plain text. A 401 or 403 without one comes from a proxy. */
function getErrorCode({ status, body }: HttpResponse, token: string | null): ErrorCode {
  const text = new TextDecoder().decode(body);
  const errorBody = parseJson(text, errorBodySchema);
  if (errorBody !== null && status === 401) {
    // A route that takes no API keys looks the key up as a session token. A revoked key has no details.
    return isApiKey(token) && errorBody.details === 'token-not-found' ? 'accessDenied' : 'unauthorized';
  }
  if (errorBody !== null && status === 403) {
    return 'accessDenied';
  }
  return ERROR_CODES_BY_REASON.get(errorBody?.reason ?? text) ?? getStatusErrorCode(status);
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
