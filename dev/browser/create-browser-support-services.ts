import type { SupportServices } from '../../src/core/runtime/support-services';
import { inlineBackgroundReader } from '../fakes/inline-background-reader';

export function createBrowserSupportServices(): SupportServices {
  return {
    // A browser reports no currency, so the preview has that of the sample budgets.
    deviceInfo: {
      appVersion: 'Development',
      systemVersion: 'Browser preview',
      getCurrencyCode: () => 'USD',
      getLocale: () => ({ languageTag: 'en-US', uses24HourClock: false }),
    },
    backgroundReader: inlineBackgroundReader,
    localNetworkPrompt: null,
    reportUncaughtErrors(listener) {
      window.addEventListener('error', ({ error }) => listener(error));
      window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
    },
    keepScreenOn: () => () => undefined,
    async shareText(text) {
      const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
      Object.assign(document.createElement('a'), { href, download: 'shared.txt' }).click();
    },
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
  };
}
