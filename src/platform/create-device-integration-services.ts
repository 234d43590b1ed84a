import { isAvailable as hasAppIntents, setEntityCatalogAsync } from 'expo-app-intents';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { IntegrationServices, SharedTextSource } from '../core/runtime/integration-services';
import type { ShortcutCatalog } from '../core/integrations/shortcuts/shortcut-entities';
import { createDeviceInvocationQueue } from './integrations/create-device-invocation-queue';
import { createDeviceNotificationCapture } from './integrations/create-device-notification-capture';
import { createDeviceWidgetHost } from './integrations/create-device-widget-host';
import { deviceBackgroundScheduler } from './process/device-background-scheduler';

const deviceShortcutCatalog: ShortcutCatalog = {
  async setEntities({ accounts, categories }) {
    await Promise.all([setEntityCatalogAsync('account', accounts), setEntityCatalogAsync('category', categories)]);
  },
};

const deviceSharedTextSource: SharedTextSource = {
  getSharedText: () => getSharedPayloads().find(({ mimeType }) => mimeType === 'text/plain')?.value ?? null,
  clearSharedText: () => clearSharedPayloads(),
};

export function createDeviceIntegrationServices(): IntegrationServices {
  return {
    widgetHost: createDeviceWidgetHost(),
    invocationQueue: createDeviceInvocationQueue(),
    backgroundScheduler: deviceBackgroundScheduler,
    shortcutCatalog: hasAppIntents() ? deviceShortcutCatalog : null,
    notificationCapture: createDeviceNotificationCapture(),
    sharedTextSource: Platform.OS === 'android' ? deviceSharedTextSource : null,
  };
}
