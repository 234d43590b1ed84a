import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { ClientIdentity } from '../../../src/core/server/client-certificate';

export type Platform = 'ios' | 'android';

export interface DeviceModel {
  name: string;
  platform: Platform;
  /** The major version of iOS or Android. iOS has Liquid Glass from 26. */
  systemVersion: number;
  /** In points. */
  windowSize: { width: number; height: number };
}

export const IOS_26: DeviceModel = {
  name: 'iOS 26',
  platform: 'ios',
  systemVersion: 26,
  windowSize: { width: 402, height: 874 },
};
export const IOS_18: DeviceModel = { ...IOS_26, name: 'iOS 18', systemVersion: 18 };
export const ANDROID: DeviceModel = {
  name: 'Android',
  platform: 'android',
  systemVersion: 16,
  windowSize: { width: 412, height: 915 },
};

/** The state that outlives a launch of the app. */
export interface Device extends DeviceModel {
  documentDirectory: string;
  cacheDirectory: string;
  /** The system time at the next launch, in milliseconds since the epoch. */
  launchTime: number;
  isOnline: boolean;
  /** The user's languages, in order of preference. */
  languageTags: string[];
  secrets: Map<string, string>;
  /** The PKCS#12 files that the user has installed on Android, by alias. */
  keyChain: Map<string, ClientIdentity>;
  /** The payments that Shortcuts on iOS or the notification listener on Android has queued. */
  invocations: { id: string }[];
  notificationsById: Map<string, { content: unknown; trigger: unknown }>;
  /** `layoutSource` is the function that the widget extension runs on iOS. */
  widgetsByName: Map<string, { content: unknown; layoutSource?: string }>;
}

/** Returns a device with a new installation, whose files are in `rootDirectory`. */
export function createDevice(model: DeviceModel, rootDirectory: string): Device {
  // The space exposes a percent-encoded URI that is used as a path.
  const documentDirectory = path.join(rootDirectory, 'App Documents');
  const cacheDirectory = path.join(rootDirectory, 'Caches');
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    ...model,
    documentDirectory,
    cacheDirectory,
    launchTime: Date.now(),
    isOnline: true,
    languageTags: ['en-US'],
    secrets: new Map(),
    keyChain: new Map(),
    invocations: [],
    notificationsById: new Map(),
    widgetsByName: new Map(),
  };
}

export function removeInvocation(device: Device, invocationId: string): void {
  device.invocations = device.invocations.filter(({ id }) => id !== invocationId);
}
