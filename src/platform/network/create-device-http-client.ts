import {
  createCertificateError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../../core/server/http-client';
import { fetchHttpClient } from './fetch-http-client';

type NativeOptions = Pick<HttpRequest, 'url' | 'method' | 'headers'> & { trustedFingerprint: string | null };

type NativeResult = HttpResponse | { untrustedFingerprint: string };

interface NativeProgress {
  receivedByteCount: number;
  /** -1 when the response has no Content-Length. */
  totalByteCount: number;
}

/** The native module in modules/pinned-http. */
interface PinnedHttpModule {
  PinnedRequest: new () => {
    send(options: NativeOptions, body: Uint8Array | null): Promise<NativeResult>;
    cancel(): Promise<void>;
    addListener(eventName: 'progress', listener: (progress: NativeProgress) => void): { remove(): void };
  };
}

/**
 * `fetch` can neither accept a certificate by its fingerprint nor report one that it rejected, so the native module
 * does both. A build without the module accepts only the certificates that the system trusts.
 */
export function createDeviceHttpClient(nativeModule: PinnedHttpModule | null): HttpClient {
  if (nativeModule === null) {
    return { sendRequest: sendUncachedRequest };
  }
  return {
    async sendRequest(request) {
      if (request.trustedFingerprint === undefined) {
        return sendUncachedRequest(request).catch(async (error: unknown) => {
          throw (await findCertificateError(nativeModule, request)) ?? error;
        });
      }
      const result = await sendNativeRequest(nativeModule, request);
      if ('untrustedFingerprint' in result) {
        throw createCertificateError(result.untrustedFingerprint);
      }
      return result;
    },
  };
}

/** Android's `fetch` stores responses in a disk cache, which sign-out does not erase. */
function sendUncachedRequest(request: HttpRequest): Promise<HttpResponse> {
  return fetchHttpClient.sendRequest({ ...request, headers: { ...request.headers, 'Cache-Control': 'no-store' } });
}

/** Connects to the origin of a failed request, without its headers or body, to detect an untrusted certificate. */
async function findCertificateError(
  nativeModule: PinnedHttpModule,
  { url, signal }: HttpRequest,
): Promise<Error | null> {
  if (!url.startsWith('https:')) {
    return null;
  }
  const request: HttpRequest = { url: new URL('/health', url).href, method: 'GET', headers: {}, signal };
  const result = await sendNativeRequest(nativeModule, request).catch(() => null);
  return result !== null && 'untrustedFingerprint' in result
    ? createCertificateError(result.untrustedFingerprint)
    : null;
}

async function sendNativeRequest(
  { PinnedRequest }: PinnedHttpModule,
  { url, method, headers, body, trustedFingerprint, signal, onDownloadProgress }: HttpRequest,
): Promise<NativeResult> {
  signal.throwIfAborted();
  const nativeRequest = new PinnedRequest();
  const cancelRequest = (): void => void nativeRequest.cancel();
  const subscription = nativeRequest.addListener('progress', ({ receivedByteCount, totalByteCount }) =>
    onDownloadProgress?.(receivedByteCount, totalByteCount > 0 ? totalByteCount : null),
  );
  signal.addEventListener('abort', cancelRequest);
  try {
    const options = { url, method, headers, trustedFingerprint: trustedFingerprint ?? null };
    return await nativeRequest.send(
      options,
      typeof body === 'string' ? new TextEncoder().encode(body) : (body ?? null),
    );
  } finally {
    signal.removeEventListener('abort', cancelRequest);
    subscription.remove();
  }
}
