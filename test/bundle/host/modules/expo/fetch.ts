import { nodeHttpClient } from '../../../../../dev/node/node-http-client';
import type { HttpRequest, HttpResponse } from '../../../../../src/core/server/http-client';
import { assertPlainBytes, SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

interface NativeRequestInit {
  method: HttpRequest['method'];
  headers: [name: string, value: string][];
}

/** Returns whether the device can reach `url`. A request to any host but this machine is a failure, and is not sent. */
export function checkReachability({ device, runtime }: NativeHost, url: string): boolean {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
  if (!isLoopback) {
    runtime.reportFailure(`The app requested ${url}, which is not a test server`);
  }
  return isLoopback && device.isOnline;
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
      if (!checkReachability(host, url)) {
        throw new Error('The network is unreachable');
      }
      this.response.httpResponse = await nodeHttpClient.sendRequest({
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
