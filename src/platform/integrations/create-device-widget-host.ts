import type { WidgetHost, WidgetName } from '../../core/integrations/widgets/widget-content';
import { updateDeviceWidget } from './update-device-widget';

export function createDeviceWidgetHost(): WidgetHost {
  const contentJsonByName = new Map<WidgetName, string>();
  return {
    async updateWidget(name, content) {
      const contentJson = JSON.stringify(content);
      // iOS limits how often an app in the background may redraw a widget.
      if (contentJsonByName.get(name) === contentJson) {
        return;
      }
      contentJsonByName.set(name, contentJson);
      try {
        await updateDeviceWidget(name, content);
      } catch (error) {
        contentJsonByName.delete(name);
        throw error;
      }
    },
  };
}
