import { parseJson, type Schema } from '../foundation/text/parse-json';
import { AppError } from '../foundation/errors/app-error';
import { createResponseError } from './create-response-error';
import { findTlsError, PROXY_REJECTION_STATUSES } from './find-tls-error';
import type { HttpClient, HttpRequest, HttpResponse } from './http-client';
import { getRequestOptions, type ServerEndpoint } from './server-endpoint';

export interface ServerConnection extends ServerEndpoint {
  httpClient: HttpClient;
  token: string | null;
  /** Returns the endpoint for a request, which then replaces the endpoint fields of this connection. */
  resolveEndpoint?: (signal: AbortSignal | undefined) => Promise<ServerEndpoint>;
}

export interface ServerRequest extends Partial<Omit<HttpRequest, 'url' | 'trustedFingerprint' | 'clientIdentity'>> {
  path: string;
  json?: object;
  /** The longest time without receiving data. */
  idleTimeoutMs?: number;
  /** A larger response is aborted as soon as its size is known, with `downloadTooLarge`. */
  maxResponseByteCount?: number;
}

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 5;

/**
 * Sends `request` once, to one endpoint of the server of `connection`. Throws an `AppError` for an HTML page or a
 * non-2xx status.
 */
export async function sendServerRequest(connection: ServerConnection, request: ServerRequest): Promise<HttpResponse> {
  const { httpClient, token, resolveEndpoint } = connection;
  const endpoint = resolveEndpoint === undefined ? connection : await resolveEndpoint(request.signal);
  const response = await sendWithTimeout({ ...endpoint, httpClient, token }, request);
  if (response.status < 200 || response.status >= 300 || isHtmlPage(response)) {
    throw createResponseError(request.path, response, token);
  }
  return response;
}

export async function fetchJson<Value>(
  connection: ServerConnection,
  request: ServerRequest,
  schema: Schema<Value>,
): Promise<Value> {
  const response = await sendServerRequest(connection, request);
  const value = parseJson(new TextDecoder().decode(response.body), schema);
  if (value === null) {
    throw createResponseError(request.path, response, connection.token);
  }
  return value;
}

/**
 * Returns whether the response is a page, such as a proxy's login page or a captive portal, which have status 200. It
 * also checks `body`, because the server labels plain text as HTML.
 */
function isHtmlPage({ headers, body }: HttpResponse): boolean {
  const isLabelledHtml = headers['content-type']?.includes('text/html') ?? false;
  return isLabelledHtml && new TextDecoder().decode(body.subarray(0, 256)).trimStart().startsWith('<');
}

async function sendWithTimeout(connection: ServerConnection, request: ServerRequest): Promise<HttpResponse> {
  const { path, json, signal, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, maxResponseByteCount = Infinity } = request;
  const body = json === undefined ? request.body : JSON.stringify(json);
  const requestOptions = getRequestOptions(connection, path);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, idleTimeoutMs);
  let isTooLarge = false;
  signal?.addEventListener('abort', abortRequest);
  try {
    signal?.throwIfAborted();
    const response = await sendWithTlsDiagnosis(connection, {
      ...requestOptions,
      method: request.method ?? (body === undefined ? 'GET' : 'POST'),
      headers: {
        ...requestOptions.headers,
        ...(connection.token !== null && { 'X-ACTUAL-TOKEN': connection.token }),
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...request.headers,
      },
      body,
      signal: controller.signal,
      onDownloadProgress(receivedByteCount, totalByteCount) {
        if (Math.max(receivedByteCount, totalByteCount ?? 0) > maxResponseByteCount) {
          isTooLarge = true;
          abortRequest();
          return;
        }
        clearTimeout(timer);
        timer = setTimeout(abortRequest, idleTimeoutMs);
        request.onDownloadProgress?.(receivedByteCount, totalByteCount);
      },
    });
    controller.signal.throwIfAborted();
    return response;
  } catch (cause) {
    if (isTooLarge) {
      throw new AppError('downloadTooLarge', `${path} exceeds maxResponseByteCount ${maxResponseByteCount}`);
    }
    if (signal?.aborted) {
      throw new AppError('cancelled', `${path} was cancelled`, { cause });
    }
    if (controller.signal.aborted) {
      throw new AppError('requestTimeout', `${path} received no data for ${idleTimeoutMs} ms`, { cause });
    }
    if (cause instanceof AppError) {
      throw cause;
    }
    throw new AppError('serverUnreachable', `${path} failed without a complete response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Sends `request`. Throws the result of `findTlsError` for a failure or a proxy's error page that a certificate caused. */
async function sendWithTlsDiagnosis(connection: ServerConnection, request: HttpRequest): Promise<HttpResponse> {
  const { httpClient } = connection;
  const response = await followSameOriginRedirects(httpClient, request).catch(async (error: unknown) => {
    throw (await findTlsError(httpClient, connection, request.signal)) ?? error;
  });
  const isProxyRejection = PROXY_REJECTION_STATUSES.includes(response.status) && isHtmlPage(response);
  const tlsError = isProxyRejection ? await findTlsError(httpClient, connection, request.signal) : null;
  if (tlsError !== null) {
    throw tlsError;
  }
  return response;
}

/** Sends `request` and follows redirects. Throws for one to another origin, because `request` contains secrets. */
async function followSameOriginRedirects(
  httpClient: HttpClient,
  request: HttpRequest,
  redirectCount = 0,
): Promise<HttpResponse> {
  const response = await httpClient.sendRequest(request);
  const { location } = response.headers;
  if (!REDIRECT_STATUSES.includes(response.status) || location === undefined) {
    return response;
  }
  if (redirectCount === MAX_REDIRECT_COUNT || !URL.canParse(location, request.url)) {
    throw new AppError('unexpectedResponse', `Received an invalid Location or over ${MAX_REDIRECT_COUNT} redirects`);
  }
  const target = new URL(location, request.url);
  if (target.origin !== new URL(request.url).origin) {
    throw new AppError('crossOriginRedirect', `Status ${response.status} redirects to another origin`, {
      details: { redirectOrigin: `${target.protocol}//${target.host}` },
    });
  }
  // Unlike a browser, keep the method after 301 and 302: the server has no GET form of its POST routes.
  const nextRequest: HttpRequest = response.status === 303 ? { ...request, method: 'GET', body: undefined } : request;
  return followSameOriginRedirects(httpClient, { ...nextRequest, url: target.href }, redirectCount + 1);
}
