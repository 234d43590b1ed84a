import { parseJson, type Schema } from '../encoding/parse-json';
import { AppError } from '../errors/app-error';
import { createResponseError } from './create-response-error';
import type { HttpClient, HttpRequest, HttpResponse } from './http-client';

export interface ServerConnection {
  httpClient: HttpClient;
  /** Without a trailing slash. It may have a path. */
  serverUrl: string;
  token: string | null;
}

export interface ServerRequest extends Partial<Omit<HttpRequest, 'url'>> {
  path: string;
  json?: object;
  /** The longest time without receiving data. */
  idleTimeoutMs?: number;
  /** A larger response is aborted as soon as its size is known, with `downloadTooLarge`. */
  maxResponseByteCount?: number;
}

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;

/** Every request to the server goes through this function. It throws an `AppError` unless the status is 2xx. */
export async function sendServerRequest(connection: ServerConnection, request: ServerRequest): Promise<HttpResponse> {
  const response = await sendWithTimeout(connection, request);
  if (response.status < 200 || response.status >= 300) {
    throw createResponseError(request.path, response);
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
    throw createResponseError(request.path, response);
  }
  return value;
}

async function sendWithTimeout(
  { httpClient, serverUrl, token }: ServerConnection,
  request: ServerRequest,
): Promise<HttpResponse> {
  const { path, json, signal, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, maxResponseByteCount = Infinity } = request;
  const body = json === undefined ? request.body : JSON.stringify(json);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, idleTimeoutMs);
  let isTooLarge = false;
  signal?.addEventListener('abort', abortRequest);
  try {
    signal?.throwIfAborted();
    const response = await httpClient.sendRequest({
      url: serverUrl + path,
      method: request.method ?? (body === undefined ? 'GET' : 'POST'),
      headers: {
        ...(token !== null && { 'X-ACTUAL-TOKEN': token }),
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
    throw new AppError('serverUnreachable', `${path} failed without a complete response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
