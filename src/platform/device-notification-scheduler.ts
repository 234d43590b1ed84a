import { type } from 'arktype';
import * as Notifications from 'expo-notifications';
import type { NotificationScheduler } from '../core/notifications/notification-scheduler';

/** The trigger has a different shape on each platform when it is read back, so the time is also kept in the data. */
const dataSchema = type({ path: 'string', 'deliveryTime?': 'number' });

export const deviceNotificationScheduler: NotificationScheduler = {
  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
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
  async scheduleNotification({ id, title, body, path, deliveryTime }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: deliveryTime === null ? { path } : { path, deliveryTime } },
      trigger:
        deliveryTime === null ? null : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: deliveryTime },
    });
  },
  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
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
