import type {
  BackgroundScheduler,
  BackgroundTask,
  CoreServices,
  SharedTextSource,
} from '../../src/core/runtime/services';
import type { ShortcutCatalog, ShortcutEntities } from '../../src/core/integrations/shortcuts/shortcut-entities';
import type { WidgetContent, WidgetHost, WidgetName } from '../../src/core/integrations/widgets/widget-content';
import { FakeInvocationQueue } from './fake-invocation-queue';
import { FakeNotificationCapture } from './fake-notification-capture';

class FakeWidgetHost implements WidgetHost {
  readonly contents: Partial<Record<WidgetName, WidgetContent>> = {};

  async updateWidget(name: WidgetName, content: WidgetContent): Promise<void> {
    this.contents[name] = content;
    // A browser test reads the content from here.
    globalThis.window?.localStorage?.setItem(`widget:${name}`, JSON.stringify(content));
  }
}

class FakeShortcutCatalog implements ShortcutCatalog {
  entities: ShortcutEntities = { accounts: [], categories: [] };

  async setEntities(entities: ShortcutEntities): Promise<void> {
    this.entities = entities;
  }
}

class FakeBackgroundScheduler implements BackgroundScheduler {
  task: BackgroundTask | null = null;
  isWalletDeliveryEnabled = false;
  backgroundTimeRequestCount = 0;

  async registerTask(task: BackgroundTask): Promise<void> {
    this.task = task;
  }

  requestBackgroundTime(): () => void {
    this.backgroundTimeRequestCount += 1;
    return () => {
      this.backgroundTimeRequestCount -= 1;
    };
  }

  enableWalletDelivery(): void {
    this.isWalletDeliveryEnabled = true;
  }
}

class FakeSharedTextSource implements SharedTextSource {
  text: string | null = 'You spent $18.40 at Harbour Deli with your card ending in 4821.';

  getSharedText(): string | null {
    return this.text;
  }

  clearSharedText(): void {
    this.text = null;
  }
}

type IntegrationServices = Pick<
  CoreServices,
  | 'widgetHost'
  | 'invocationQueue'
  | 'backgroundScheduler'
  | 'shortcutCatalog'
  | 'notificationCapture'
  | 'sharedTextSource'
>;

/** Returns the integrations of both platforms, so that the preview shows every screen. */
export function createFakeIntegrationServices(): IntegrationServices {
  return {
    widgetHost: new FakeWidgetHost(),
    invocationQueue: new FakeInvocationQueue(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    shortcutCatalog: new FakeShortcutCatalog(),
    notificationCapture: new FakeNotificationCapture(),
    sharedTextSource: new FakeSharedTextSource(),
  };
}
