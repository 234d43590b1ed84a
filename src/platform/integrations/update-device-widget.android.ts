import { requireOptionalNativeModule } from 'expo';
import type { WidgetContent, WidgetName } from '../../core/integrations/widgets/widget-content';

/** The native module in modules/home-widgets. The Android widgets of expo-widgets cannot open a link. */
interface HomeWidgetsModule {
  updateWidget(widgetName: WidgetName, contentJson: string): Promise<void>;
}

export async function updateDeviceWidget(name: WidgetName, content: WidgetContent): Promise<void> {
  await requireOptionalNativeModule<HomeWidgetsModule>('HomeWidgets')?.updateWidget(name, JSON.stringify(content));
}
