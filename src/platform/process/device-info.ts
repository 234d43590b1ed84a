import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { findLanguage } from '../../core/foundation/i18n/languages';
import type { DeviceInfo } from '../../core/runtime/services';

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? 'Unknown',
  systemVersion: Platform.OS === 'android' ? `Android ${Platform.constants.Release}` : `iOS ${Platform.Version}`,
  deviceName: Constants.deviceName,
  getCurrencyCode: () => getLocales()[0].currencyCode,
  getLocale: () => ({
    languageTag: getLocales().find(({ languageTag }) => findLanguage(languageTag))?.languageTag ?? 'en',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  }),
};
