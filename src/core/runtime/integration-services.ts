import type { InvocationQueue } from '../integrations/shortcuts/invocation';
import type { NotificationCapture } from '../integrations/shortcuts/notification-capture';
import type { ShortcutCatalog } from '../integrations/shortcuts/shortcut-entities';
import type { WidgetHost } from '../integrations/widgets/widget-content';

/** Resolves with whether it succeeded. */
export type BackgroundTask = () => Promise<boolean>;

export interface BackgroundScheduler {
  /** Call it while the entry module loads, because the system may have launched the app only to run `task`. */
  registerTask(task: BackgroundTask): Promise<void>;
  /** Delays the app's suspension by up to about 30 seconds. Returns a function that ends the delay. */
  requestBackgroundTime(): () => void;
  /** Also runs the task when wallet data changes, where the system supports that. Requires wallet access. */
  enableWalletDelivery(): void;
}

/** Text that another app has sent through Android's share sheet. */
export interface SharedTextSource {
  getSharedText(): string | null;
  clearSharedText(): void;
}

export interface IntegrationServices {
  widgetHost: WidgetHost;
  invocationQueue: InvocationQueue;
  backgroundScheduler: BackgroundScheduler;
  /** Null on Android. */
  shortcutCatalog: ShortcutCatalog | null;
  /** Null on iOS. */
  notificationCapture: NotificationCapture | null;
  /** Null on iOS. */
  sharedTextSource: SharedTextSource | null;
}
