import type { HttpClient, HttpRequest, HttpResponse, RequestTrace } from '../../core/server/http-client';
import { fetchHttpClient } from './fetch-http-client';
import type { PinnedHttpModule } from './pinned-http-module';

/**
 * `fetch` cannot accept a certificate by its fingerprint, present a client certificate or report on a handshake, so the
 * native module does those. A build without the module accepts only the certificates that the system trusts.
 */
export function createDeviceHttpClient(nativeModule: PinnedHttpModule | null): HttpClient {
  if (nativeModule === null) {
    return { sendRequest: sendUncachedRequest };
  }
  return {
    async sendRequest(request) {
      if (request.trustedFingerprint === undefined && request.clientIdentity === undefined) {
        return sendUncachedRequest(request);
      }
      const trace = await sendNativeRequest(nativeModule, request);
      if ('errorMessage' in trace) {
        throw new Error(trace.errorMessage);
      }
      return trace;
    },
    traceRequest: (request) => sendNativeRequest(nativeModule, request),
  };
}

/** Android's `fetch` stores responses in a disk cache, which sign-out does not erase. */
function sendUncachedRequest(request: HttpRequest): Promise<HttpResponse> {
  return fetchHttpClient.sendRequest({ ...request, headers: { ...request.headers, 'Cache-Control': 'no-store' } });
}

async function sendNativeRequest(
  { PinnedRequest }: PinnedHttpModule,
  { url, method, headers, body, trustedFingerprint, clientIdentity, signal, onDownloadProgress }: HttpRequest,
): Promise<RequestTrace> {
  signal.throwIfAborted();
  const nativeRequest = new PinnedRequest();
  const cancelRequest = (): void => void nativeRequest.cancel();
  const subscription = nativeRequest.addListener('progress', ({ receivedByteCount, totalByteCount }) =>
    onDownloadProgress?.(receivedByteCount, totalByteCount > 0 ? totalByteCount : null),
  );
  signal.addEventListener('abort', cancelRequest);
  try {
    const options = {
      url,
      method,
      headers,
      trustedFingerprint: trustedFingerprint ?? null,
      clientIdentity: clientIdentity ?? null,
    };
    return await nativeRequest.send(
      options,
      typeof body === 'string' ? new TextEncoder().encode(body) : (body ?? null),
    );
  } finally {
    signal.removeEventListener('abort', cancelRequest);
    subscription.remove();
  }
}
