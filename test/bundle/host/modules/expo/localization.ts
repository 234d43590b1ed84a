import type { NativeHost } from '../../native-host';

export function installLocalization(host: NativeHost): void {
  host.defineExpoModule('ExpoLocalization', {
    getLocales: () => host.device.languageTags.map((languageTag) => ({ languageTag, currencyCode: 'USD' })),
    getCalendars: () => [{ uses24hourClock: false }],
  });
}
