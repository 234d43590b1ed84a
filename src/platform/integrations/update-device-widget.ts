import { createWidget } from 'expo-widgets';
import type { WidgetContent, WidgetName } from '../../core/integrations/widgets/widget-content';
import { WidgetLayout } from './widget-layout';

/** iOS draws this while a widget loads, and on a lock screen that hides widget data. */
const PLACEHOLDER_CONTENT: WidgetContent = { title: 'Budget', url: 'budgetclient://', rows: [] };

export async function updateDeviceWidget(name: WidgetName, content: WidgetContent): Promise<void> {
  createWidget(name, WidgetLayout, PLACEHOLDER_CONTENT).updateSnapshot(content);
}
