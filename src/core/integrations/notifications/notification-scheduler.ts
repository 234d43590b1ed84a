import type { Translator } from '../../foundation/i18n/translator';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** In milliseconds since the Unix epoch. Null shows the notification at once. */
  deliveryTime: number | null;
}

export interface NotificationScheduler {
  getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Shows the system prompt when the user has not answered it yet. Returns whether access is granted. */
  requestPermission(t: Translator): Promise<boolean>;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  /** `t` translates the name of Android's notification channel. */
  scheduleNotification(t: Translator, notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
