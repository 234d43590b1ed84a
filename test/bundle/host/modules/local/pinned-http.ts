import { AppError } from '../../../../../src/core/foundation/errors/app-error';
import type { HttpRequest } from '../../../../../src/core/server/http-client';
import { assertPlainBytes, SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';
import { sendDeviceRequest } from '../expo/fetch';

type RequestOptions = Pick<HttpRequest, 'url' | 'method' | 'headers' | 'trustedFingerprint'>;

export function installPinnedHttp(host: NativeHost): void {
  class PinnedRequest extends SharedObject {
    private readonly controller = new AbortController();

    async send(options: RequestOptions, body: Uint8Array | null): Promise<object> {
      assertPlainBytes(body);
      try {
        const { signal } = this.controller;
        const response = await sendDeviceRequest(host, { ...options, body: body ?? undefined, signal });
        return { ...response, body: host.runtime.convertValue(response.body) };
      } catch (error) {
        if (error instanceof AppError && error.code === 'untrustedCertificate') {
          return { untrustedFingerprint: error.details.certificateFingerprint };
        }
        throw error;
      }
    }
    async cancel(): Promise<void> {
      this.controller.abort();
    }
  }

  host.defineExpoModule('PinnedHttp', { PinnedRequest: host.createClass(PinnedRequest) });
}
