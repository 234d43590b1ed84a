export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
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
  /** Resolves for every HTTP status and never follows a redirect. Rejects on a network failure or an abort. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
