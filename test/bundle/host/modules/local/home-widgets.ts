import type { NativeHost } from '../../native-host';

export function installHomeWidgets(host: NativeHost): void {
  async function updateWidget(name: string, contentJson: string): Promise<void> {
    host.device.widgetsByName.set(name, { content: JSON.parse(contentJson) });
  }
  host.defineExpoModule('HomeWidgets', { updateWidget }, 'android');
}
