import { nodeHttpClient } from '../../../../../dev/node/node-http-client';
import { readPkcs12Certificate } from '../../../../../dev/node/node-identity-provider';
import type { ClientIdentity } from '../../../../../src/core/server/client-certificate';
import type { HttpRequest } from '../../../../../src/core/server/http-client';
import { assertPlainBytes, SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';
import { checkReachability } from '../expo/fetch';

interface RequestOptions extends Pick<HttpRequest, 'url' | 'method' | 'headers' | 'trustedFingerprint'> {
  clientIdentity: ClientIdentity | null;
}

export function installPinnedHttp(host: NativeHost): void {
  const { device } = host;

  /** Returns the PKCS#12 file of `identity`. Each platform reads only the fields of its own form. */
  function findIdentityFile(identity: ClientIdentity | null): ClientIdentity | undefined {
    if (identity === null) {
      return undefined;
    }
    if ('keyChainAlias' in identity) {
      return device.platform === 'android' ? device.keyChain.get(identity.keyChainAlias) : undefined;
    }
    return device.platform === 'ios' ? identity : undefined;
  }

  async function readCertificate(identity: ClientIdentity): Promise<Uint8Array | null> {
    const file = findIdentityFile(identity);
    if (file === undefined) {
      throw new Error(`identity has no certificate on ${device.platform}`);
    }
    return readPkcs12Certificate(file)?.raw ?? null;
  }

  /** The user chooses the first installed certificate. */
  async function chooseKeyChainAlias(): Promise<string | null> {
    return [...device.keyChain.keys()].at(0) ?? null;
  }

  class PinnedRequest extends SharedObject {
    private readonly controller = new AbortController();

    async send(options: RequestOptions, body: Uint8Array | null): Promise<object> {
      assertPlainBytes(body);
      if (!checkReachability(host, options.url)) {
        return { errorMessage: 'The network is unreachable', isClientCertificateRequested: false };
      }
      const trace = await nodeHttpClient.traceRequest({
        ...options,
        clientIdentity: findIdentityFile(options.clientIdentity),
        body: body ?? undefined,
        signal: this.controller.signal,
      });
      return 'body' in trace ? { ...trace, body: host.runtime.convertValue(trace.body) } : trace;
    }
    async cancel(): Promise<void> {
      this.controller.abort();
    }
  }

  host.defineExpoModule('PinnedHttp', {
    PinnedRequest: host.createClass(PinnedRequest),
    readCertificate,
    ...(device.platform === 'android' && { chooseKeyChainAlias }),
  });
}
