import { SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';

/** Defines expo-widgets. See its WidgetsModule.swift. */
export function installWidgets(host: NativeHost): void {
  class Widget extends SharedObject {
    constructor(
      private readonly name: string,
      private readonly layoutSource: string,
    ) {
      super();
    }
    updateTimeline([entry]: { props: unknown }[]): void {
      host.device.widgetsByName.set(this.name, { content: entry?.props, layoutSource: this.layoutSource });
    }
  }

  host.defineExpoModule('ExpoWidgets', { Widget: host.createClass(Widget) }, 'ios');
}
