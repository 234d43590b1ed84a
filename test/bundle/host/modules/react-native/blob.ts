import { createNoOps, type NativeHost } from '../../native-host';

/** Defines as much of `Blob` as whatwg-fetch needs to detect it. */
export function installBlob(host: NativeHost): void {
  host.defineTurboModule('BlobModule', createNoOps('createFromParts'));
}
