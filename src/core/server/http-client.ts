import { AppError } from '../foundation/errors/app-error';

export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
  /** The SHA-256 of a certificate to accept although the system does not trust it, in the form "AB:CD:…". */
  trustedFingerprint?: string;
  /** `totalByteCount` is null when the response has no Content-Length. */
  onDownloadProgress?: (receivedByteCount: number, totalByteCount: number | null) => void;
}

export interface HttpResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface HttpClient {
  /**
   * Resolves for every HTTP status and never follows a redirect. Rejects on a network failure or an abort, and with
   * `createCertificateError`, before anything is sent, when the certificate is not accepted.
   */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export function createCertificateError(certificateFingerprint: string): AppError {
  return new AppError('untrustedCertificate', `Certificate ${certificateFingerprint} is not trusted`, {
    details: { certificateFingerprint },
  });
}
