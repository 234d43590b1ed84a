import type { LocalNotification, NotificationScheduler } from './notification-scheduler';
import { REMINDER_ID_PREFIX } from './plan-reminders';

const COMPARED_FIELDS = ['id', 'title', 'body', 'path', 'deliveryTime'] as const;

/**
 * Cancels the pending reminders that are not planned, and schedules the missing ones. A planned reminder whose time has
 * passed stays while it is pending, and is never scheduled again. Other notifications stay.
 */
export async function reconcileReminders(
  scheduler: NotificationScheduler,
  plannedReminders: readonly LocalNotification[],
  currentTime: number,
): Promise<void> {
  const pendingNotifications = await scheduler.listScheduledNotifications();
  for (const notification of pendingNotifications) {
    if (notification.id.startsWith(REMINDER_ID_PREFIX) && !includesNotification(plannedReminders, notification)) {
      await scheduler.cancelNotification(notification.id);
    }
  }
  for (const reminder of plannedReminders) {
    if ((reminder.deliveryTime ?? 0) > currentTime && !includesNotification(pendingNotifications, reminder)) {
      await scheduler.scheduleNotification(reminder);
    }
  }
}

function includesNotification(notifications: readonly LocalNotification[], notification: LocalNotification): boolean {
  return notifications.some((other) => COMPARED_FIELDS.every((field) => other[field] === notification[field]));
}
