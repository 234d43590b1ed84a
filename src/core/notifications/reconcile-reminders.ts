import type { LocalNotification, NotificationScheduler } from './notification-scheduler';
import { REMINDER_ID_PREFIX } from './plan-reminders';

const COMPARED_FIELDS = ['id', 'title', 'body', 'path', 'deliveryTime'] as const;

/** Makes the device's pending reminders equal to `plannedReminders`. Other notifications stay. */
export async function reconcileReminders(
  scheduler: NotificationScheduler,
  plannedReminders: readonly LocalNotification[],
): Promise<void> {
  const pendingNotifications = await scheduler.listScheduledNotifications();
  for (const { id } of pendingNotifications) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !plannedReminders.some((reminder) => reminder.id === id)) {
      await scheduler.cancelNotification(id);
    }
  }
  for (const reminder of plannedReminders) {
    if (!pendingNotifications.some((pending) => COMPARED_FIELDS.every((field) => pending[field] === reminder[field]))) {
      await scheduler.scheduleNotification(reminder);
    }
  }
}
