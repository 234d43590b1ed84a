import type { HttpClient, HttpRequest } from '../../core/server/http-client';

/** The only use of `fetch` in the app. */
export const fetchHttpClient: HttpClient = {
  async sendRequest({ url, method, headers, body, signal, onDownloadProgress }) {
    const response = await fetch(url, {
      method,
      headers,
      body: body as BodyInit | undefined,
      signal,
      redirect: 'manual',
      credentials: 'omit',
    });
    const responseBody = await readBody(response, signal, onDownloadProgress);
    assertCompleteBody(response, responseBody.length);
    return { status: response.status, headers: Object.fromEntries(response.headers.entries()), body: responseBody };
  },
};

/** When the connection fails before the first read, Expo's `fetch` on Android ends the stream without an error. */
function assertCompleteBody({ ok, headers }: Response, receivedByteCount: number): void {
  const contentLength = Number(headers.get('content-length'));
  // The Content-Length of a compressed response is not the length of its decoded body.
  if (ok && !headers.has('content-encoding') && receivedByteCount < contentLength) {
    throw new Error(`The response ended after ${receivedByteCount} of ${contentLength} bytes`);
  }
}

async function readBody(
  response: Response,
  signal: AbortSignal,
  onDownloadProgress: HttpRequest['onDownloadProgress'],
): Promise<Uint8Array> {
  const totalByteCount = Number(response.headers.get('content-length')) || null;
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let receivedByteCount = 0;
  // When the connection fails before the first read, Expo's `fetch` on iOS never ends the stream and ignores `signal`.
  const cancelReader = (): void => void reader?.cancel().catch(() => undefined);
  signal.throwIfAborted();
  signal.addEventListener('abort', cancelReader);
  try {
    for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
      chunks.push(result.value);
      receivedByteCount += result.value.length;
      onDownloadProgress?.(receivedByteCount, totalByteCount);
    }
  } finally {
    signal.removeEventListener('abort', cancelReader);
  }
  signal.throwIfAborted();

  const bytes = new Uint8Array(receivedByteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
