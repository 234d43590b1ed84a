import { createAsyncNoOps, createNoOps, type NativeHost } from '../../native-host';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

/** Defines the modules of expo-notifications that local notifications use. The user grants the permission. */
export function installNotifications(host: NativeHost): void {
  const { notificationsById, platform } = host.device;
  // Android reports "denied" before the first prompt.
  let permission = { status: platform === 'ios' ? 'undetermined' : 'denied', granted: false, canAskAgain: true };

  host.defineExpoModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => (permission = GRANTED_PERMISSION),
  });
  host.defineExpoModule('ExpoNotificationScheduler', {
    getAllScheduledNotificationsAsync: async () =>
      [...notificationsById].map(([identifier, request]) => ({ identifier, ...request })),
    async scheduleNotificationAsync(identifier: string, content: unknown, trigger: unknown) {
      notificationsById.set(identifier, { content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier: string) => void notificationsById.delete(identifier),
  });
  host.defineExpoModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: () => null,
    ...createNoOps('clearLastNotificationResponse'),
  });
  host.defineExpoModule('ExpoNotificationsHandlerModule', createAsyncNoOps('handleNotificationAsync'));
  host.defineExpoModule('ExpoNotificationPresenter', createAsyncNoOps('dismissAllNotificationsAsync'));
  host.defineExpoModule('ExpoNotificationChannelManager', createAsyncNoOps('setNotificationChannelAsync'), 'android');
  // On import, the library subscribes to push tokens and looks for a stored registration with Expo's push service.
  host.defineExpoModule('ExpoPushTokenManager', {});
  host.defineExpoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
}
