import type { SupportServices } from '../../src/core/runtime/support-services';
import { inlineBackgroundReader } from '../fakes/inline-background-reader';

export function createNodeSupportServices(): SupportServices {
  return {
    deviceInfo: {
      appVersion: 'Development',
      systemVersion: 'Node.js',
      getCurrencyCode: () => null,
      getLocale: () => ({ languageTag: 'en-US', uses24HourClock: false }),
    },
    backgroundReader: inlineBackgroundReader,
    localNetworkPrompt: null,
    reportUncaughtErrors: () => undefined,
    keepScreenOn: () => () => undefined,
    shareText: async () => undefined,
    setNativeAppearance: () => undefined,
  };
}
