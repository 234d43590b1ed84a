import { AppError, type ErrorCode } from '../foundation/errors/app-error';
import { hasExpired, type ClientCertificate } from './client-certificate';
import type { HttpClient } from './http-client';
import { getRequestOptions, usesHttps, type ServerEndpoint } from './server-endpoint';

/** For a missing or invalid client certificate, nginx returns 400, 495 or 496, and an access rule returns 401 or 403. */
export const PROXY_REJECTION_STATUSES = [400, 401, 403, 495, 496];

/** The codes that `findTlsError` returns. */
export const TLS_ERROR_CODES: ErrorCode[] = [
  'untrustedCertificate',
  'clientCertificateRequired',
  'clientCertificateRejected',
  'clientCertificateExpired',
];

/**
 * Returns the certificate error that makes requests to `endpoint` fail, or null. It connects again, without the token:
 * a proxy may reject a certificate by closing the connection, and a single closed connection may be a network fault.
 */
export async function findTlsError(
  httpClient: HttpClient,
  endpoint: ServerEndpoint,
  signal: AbortSignal,
): Promise<AppError | null> {
  if (!usesHttps(endpoint) || httpClient.traceRequest === undefined || signal.aborted) {
    return null;
  }
  const { serverUrl, clientCertificate } = endpoint;
  const trace = await httpClient.traceRequest({ ...getRequestOptions(endpoint, '/health'), method: 'GET', signal });
  if (trace.untrustedFingerprint) {
    return new AppError('untrustedCertificate', `Certificate ${trace.untrustedFingerprint} is not trusted`, {
      details: { certificateFingerprint: trace.untrustedFingerprint, serverUrl },
    });
  }
  const isRejected = 'errorMessage' in trace || PROXY_REJECTION_STATUSES.includes(trace.status);
  return trace.isClientCertificateRequested && isRejected
    ? new AppError(getRejectionCode(clientCertificate), 'The server requested a client certificate, then refused')
    : null;
}

function getRejectionCode(clientCertificate: ClientCertificate | undefined): ErrorCode {
  if (clientCertificate === undefined) {
    return 'clientCertificateRequired';
  }
  return hasExpired(clientCertificate) ? 'clientCertificateExpired' : 'clientCertificateRejected';
}
