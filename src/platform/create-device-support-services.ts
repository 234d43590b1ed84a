import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Platform, Share } from 'react-native';
import type { DatabaseFile, SupportServices } from '../core/runtime/support-services';
import { iosLocalNetworkPrompt } from './process/device-app-lifecycle';
import { toNativePath } from './storage/device-file-system';
import { reportUncaughtErrors } from './process/report-uncaught-errors';

export function createDeviceSupportServices(): SupportServices {
  let keepAwakeTagCount = 0;
  return {
    deviceInfo: {
      appVersion: Constants.expoConfig?.version ?? 'Unknown',
      systemVersion: Platform.OS === 'android' ? `Android ${Platform.constants.Release}` : `iOS ${Platform.Version}`,
      getCurrencyCode: () => getLocales()[0].currencyCode,
      getLocale: () => ({
        languageTag: getLocales()[0].languageTag,
        uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
      }),
    },
    backgroundReader: { selectRows: selectRowsOnNewConnection },
    localNetworkPrompt: Platform.OS === 'ios' ? iosLocalNetworkPrompt : null,
    reportUncaughtErrors,
    async shareText(text) {
      await Share.share({ message: text });
    },
    keepScreenOn() {
      // The screen stays on until every tag is deactivated.
      const tag = `screen-${++keepAwakeTagCount}`;
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    setNativeAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  };
}

/** The file is in WAL mode, so a reader on its own connection blocks neither edits nor sync. */
async function selectRowsOnNewConnection<Row>({ path }: DatabaseFile, sql: string): Promise<Row[]> {
  const connection = await openDatabaseAsync(path, { useNewConnection: true }, toNativePath(''));
  try {
    return await connection.getAllAsync<Row>(sql);
  } finally {
    await connection.closeAsync();
  }
}
