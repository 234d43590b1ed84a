import type { ClientIdentity } from './client-certificate';

export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
  /** The SHA-256 of a certificate to accept although the system does not trust it, in the form "AB:CD:…". */
  trustedFingerprint?: string;
  /** Presented when the server requests a client certificate. */
  clientIdentity?: ClientIdentity;
  /** `totalByteCount` is null when the response has no Content-Length. */
  onDownloadProgress?: (receivedByteCount: number, totalByteCount: number | null) => void;
}

export interface HttpResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface TlsHandshake {
  /** Set when the server's certificate was not accepted. */
  untrustedFingerprint?: string | null;
  isClientCertificateRequested: boolean;
}

/** The response or the failure of a request, and what its handshake showed. */
export type RequestTrace = TlsHandshake & (HttpResponse | { errorMessage: string });

export interface HttpClient {
  /**
   * Resolves for every HTTP status and never follows a redirect. Rejects on a network failure or an abort, and before
   * anything is sent when the server's certificate is not accepted.
   */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Sends `request` on a new connection, and also resolves for a failure. Absent when the handshake is not observable. */
  traceRequest?(request: HttpRequest): Promise<RequestTrace>;
}
