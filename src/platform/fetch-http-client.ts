import type { HttpClient, HttpRequest } from '../core/server/http-client';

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
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers.entries()),
      body: await readBody(response, onDownloadProgress),
    };
  },
};

async function readBody(
  response: Response,
  onDownloadProgress: HttpRequest['onDownloadProgress'],
): Promise<Uint8Array> {
  const totalByteCount = Number(response.headers.get('content-length')) || null;
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let receivedByteCount = 0;
  for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
    chunks.push(result.value);
    receivedByteCount += result.value.length;
    onDownloadProgress?.(receivedByteCount, totalByteCount);
  }

  const bytes = new Uint8Array(receivedByteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
