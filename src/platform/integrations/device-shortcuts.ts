import { isAvailable as hasAppIntents, setEntityCatalogAsync } from 'expo-app-intents';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { ShortcutCatalog } from '../../core/integrations/shortcuts/shortcut-entities';
import type { SharedTextSource } from '../../core/runtime/services';

const deviceShortcutCatalog: ShortcutCatalog = {
  async setEntities({ accounts, categories }) {
    await Promise.all([setEntityCatalogAsync('account', accounts), setEntityCatalogAsync('category', categories)]);
  },
};

export function createDeviceShortcutCatalog(): ShortcutCatalog | null {
  return hasAppIntents() ? deviceShortcutCatalog : null;
}

export const deviceSharedTextSource: SharedTextSource = {
  getSharedText: () => getSharedPayloads().find(({ mimeType }) => mimeType === 'text/plain')?.value ?? null,
  clearSharedText: () => clearSharedPayloads(),
};
