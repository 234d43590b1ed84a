import type { ClientIdentity } from '../../core/server/client-certificate';
import type { HttpRequest, RequestTrace } from '../../core/server/http-client';

interface NativeOptions extends Pick<HttpRequest, 'url' | 'method' | 'headers'> {
  trustedFingerprint: string | null;
  clientIdentity: ClientIdentity | null;
}

interface NativeProgress {
  receivedByteCount: number;
  /** -1 when the response has no Content-Length. */
  totalByteCount: number;
}

/** The native module in modules/pinned-http. */
export interface PinnedHttpModule {
  PinnedRequest: new () => {
    send(options: NativeOptions, body: Uint8Array | null): Promise<RequestTrace>;
    cancel(): Promise<void>;
    addListener(eventName: 'progress', listener: (progress: NativeProgress) => void): { remove(): void };
  };
  /** Android only. Resolves with null when the user cancels or no certificate is installed. */
  chooseKeyChainAlias(): Promise<string | null>;
  /** Resolves with the certificate of `identity` in DER, or with null when its password is wrong. */
  readCertificate(identity: ClientIdentity): Promise<Uint8Array | null>;
}
