import { nodeHttpClient } from '../../../../../dev/node/node-http-client';
import type { HttpRequest, HttpResponse } from '../../../../../src/core/server/http-client';
import { assertPlainBytes, SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

interface NativeRequestInit {
  method: HttpRequest['method'];
  headers: [name: string, value: string][];
}

/** Sends `request` from the device. A request to any host but this machine is a failure, and is not sent. */
export async function sendDeviceRequest({ device, runtime }: NativeHost, request: HttpRequest): Promise<HttpResponse> {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(request.url).hostname);
  if (!isLoopback) {
    runtime.reportFailure(`The app requested ${request.url}, which is not a test server`);
  }
  if (!isLoopback || !device.isOnline) {
    throw new Error('The network is unreachable');
  }
  return nodeHttpClient.sendRequest(request);
}

/** Defines the module behind the global `fetch`. A body arrives whole: NativeResponse.swift's `bodyCompleted` state. */
export function installFetch(host: NativeHost): void {
  class NativeResponse extends SharedObject {
    httpResponse: HttpResponse = { status: -1, headers: {}, body: new Uint8Array() };

    get status(): number {
      return this.httpResponse.status;
    }
    get _rawHeaders(): NativeRequestInit['headers'] {
      return Object.entries(this.httpResponse.headers);
    }
    async startStreaming(): Promise<Uint8Array> {
      return this.httpResponse.body;
    }
    async cancelStreaming(): Promise<void> {}
  }

  class NativeRequest extends SharedObject {
    private readonly controller = new AbortController();

    constructor(private readonly response: NativeResponse) {
      super();
    }
    async start(url: string, { method, headers }: NativeRequestInit, body: Uint8Array | null): Promise<void> {
      assertPlainBytes(body);
      this.response.httpResponse = await sendDeviceRequest(host, {
        url,
        method,
        headers: Object.fromEntries(headers),
        body: body ?? undefined,
        signal: this.controller.signal,
      });
    }
    async cancel(): Promise<void> {
      this.controller.abort();
    }
  }

  host.defineExpoModule('ExpoFetchModule', {
    NativeRequest: host.createClass(NativeRequest),
    NativeResponse: host.createClass(NativeResponse),
  });
}
