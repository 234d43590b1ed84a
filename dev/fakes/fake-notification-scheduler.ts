import type { Translator } from '../../src/core/foundation/i18n/translator';
import type {
  LocalNotification,
  NotificationScheduler,
} from '../../src/core/integrations/notifications/notification-scheduler';
import { FakeEventSource } from './fake-event-source';
import { FakePermission } from './fake-permission';

export class FakeNotificationScheduler extends FakePermission implements NotificationScheduler {
  /** Includes the notifications that were shown at once. */
  readonly notifications = new Map<string, LocalNotification>();
  readonly taps = new FakeEventSource<string>();

  async listScheduledNotifications(): Promise<LocalNotification[]> {
    return [...this.notifications.values()].filter((notification) => notification.deliveryTime !== null);
  }

  async scheduleNotification(_t: Translator, notification: LocalNotification): Promise<void> {
    this.notifications.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.notifications.delete(id);
  }

  async dismissDeliveredNotifications(): Promise<void> {
    for (const { id, deliveryTime } of this.notifications.values()) {
      if (deliveryTime === null) {
        this.notifications.delete(id);
      }
    }
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    return this.taps.subscribe(listener);
  }
}
