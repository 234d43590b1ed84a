import type { NativeHost } from '../../native-host';

export function installLocalization(host: NativeHost): void {
  host.defineExpoModule('ExpoLocalization', {
    getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD' }],
    getCalendars: () => [{ uses24hourClock: false }],
  });
}
