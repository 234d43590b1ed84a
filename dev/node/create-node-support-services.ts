import type { SupportServices } from '../../src/core/runtime/support-services';
import { inlineBackgroundReader } from '../fakes/inline-background-reader';

export function createNodeSupportServices(): SupportServices {
  return {
    deviceInfo: { appVersion: 'Development', systemVersion: 'Node.js', getCurrencyCode: () => null },
    backgroundReader: inlineBackgroundReader,
    localNetworkPrompt: null,
    reportUncaughtErrors: () => undefined,
    keepScreenOn: () => () => undefined,
    shareText: async () => undefined,
    setNativeAppearance: () => undefined,
  };
}
