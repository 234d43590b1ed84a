import { type } from 'arktype';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { NotificationScheduler } from '../../core/integrations/notifications/notification-scheduler';

/** The trigger has a different shape on each platform when it is read back, so the time is also kept in the data. */
const dataSchema = type({ path: 'string', 'deliveryTime?': 'number' });

/** Android lets the user turn each channel off. */
const REMINDER_CHANNEL_ID = 'reminders';
const ACTIVITY_CHANNEL_ID = 'activity';

// The library's default handler also sets the app icon's badge. Without a sound, Android would show no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates or renames Android's channels, which keeps the user's settings for them. */
async function createChannels(t: Translator): Promise<void> {
  if (Platform.OS === 'android') {
    const channels = [
      { id: REMINDER_CHANNEL_ID, name: t('Payment reminders') },
      { id: ACTIVITY_CHANNEL_ID, name: t('New transactions') },
    ];
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
  }
}

export const deviceNotificationScheduler: NotificationScheduler = {
  async getPermissionStatus() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // From version 13, Android reports "denied" also before the first prompt.
    return status === 'denied' && !granted && canAskAgain ? 'undetermined' : status;
  },
  async requestPermission(t) {
    await createChannels(t);
    return (await Notifications.requestPermissionsAsync()).status === 'granted';
  },
  async listScheduledNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap(({ identifier, content: { title, body, data } }) =>
      dataSchema.allows(data)
        ? [
            {
              id: identifier,
              title: title ?? '',
              body: body ?? '',
              path: data.path,
              deliveryTime: data.deliveryTime ?? null,
            },
          ]
        : [],
    );
  },
  async scheduleNotification(t, { id, title, body, path, deliveryTime }) {
    await createChannels(t);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: deliveryTime === null ? { path } : { path, deliveryTime } },
      trigger:
        deliveryTime === null
          ? { channelId: ACTIVITY_CHANNEL_ID }
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: deliveryTime,
              channelId: REMINDER_CHANNEL_ID,
            },
    });
  },
  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const data = response?.notification.request.content.data;
      if (dataSchema.allows(data)) {
        Notifications.clearLastNotificationResponse();
        listener(data.path);
      }
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
