import type { Database } from '../storage/database/database';
import type { DeviceLocale } from '../foundation/i18n/translator';
import type { LocalNetworkPrompt } from '../server/local-network-prompt';
import type { Appearance } from '../storage/settings/appearance';

interface DeviceInfo {
  appVersion: string;
  /** Such as "iOS 18.2". */
  systemVersion: string;
  /** The ISO 4217 code of the device's region. Null when the region has none. */
  getCurrencyCode(): string | null;
  getLocale(): DeviceLocale;
}

/** An open database, and its path relative to the root of the `FileSystem`. */
export interface DatabaseFile {
  database: Database;
  path: string;
}

/** Runs a query that is slow and cannot be split into chunks, without blocking the JavaScript thread. */
export interface BackgroundReader {
  selectRows<Row>(file: DatabaseFile, sql: string): Promise<Row[]>;
}

export interface SupportServices {
  deviceInfo: DeviceInfo;
  backgroundReader: BackgroundReader;
  /** Null on Android. */
  localNetworkPrompt: LocalNetworkPrompt | null;
  /** Calls `listener` for each uncaught exception and unhandled rejection until the process ends. */
  reportUncaughtErrors(listener: (error: unknown) => void): void;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  /** Prevents the screen lock. Returns a function that allows it again. */
  keepScreenOn(): () => void;
  /** Applies `appearance` to what the system draws: the tab bar, menus, dialogs, pickers and the keyboard. */
  setNativeAppearance(appearance: Appearance): void;
}
