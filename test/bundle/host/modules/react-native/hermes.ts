import { createNoOps, type NativeHost } from '../../native-host';

/** The level of `console.warn` in @react-native/js-polyfills/console.js. Only `console.error` is higher. */
const WARNING_LOG_LEVEL = 2;

/** Defines the globals that Hermes and ReactInstance.cpp provide before the bundle is evaluated. */
export function installHermes(host: NativeHost): void {
  const { runtime } = host;
  host.defineGlobals({
    // Node itself reports an unhandled rejection, which fails the test.
    HermesInternal: host.createObject('HermesInternal', {
      hasPromise: () => true,
      ...createNoOps('enablePromiseRejectionTracker'),
    }),
    TextDecoder,
    TextEncoder: class extends TextEncoder {
      override encode(text?: string): Uint8Array<ArrayBuffer> {
        return new runtime.global.Uint8Array(super.encode(text));
      }
    },
    atob,
    btoa,
    RN$Bridgeless: true,
    ...createNoOps('RN$registerCallableModule'),
    nativeModuleProxy: host.createModuleRegistry('turbo'),
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LOG_LEVEL) {
        runtime.reportFailure(message);
      }
    },
  });
  host.defineTurboModule('ExceptionsManager', {
    reportException: ({ message, extraData }: { message: string; extraData?: { rawStack?: string } }) =>
      runtime.reportFailure(extraData?.rawStack ?? message),
  });
}
