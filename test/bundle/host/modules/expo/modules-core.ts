import { randomUUID } from 'node:crypto';
import { ExpoEventEmitter, SharedObject } from '../../expo-event-emitter';
import type { NativeHost } from '../../native-host';

/**
 * The props and events of the views that tests read, by module and view name. React passes on only those that a view
 * declares, so any other Expo view has only the props of a plain `View`.
 */
const VIEW_DEFINITIONS: Record<string, { props: string[]; events?: string[] }> = {
  SymbolModule: { props: ['name'] },
  // SwiftUI
  'ExpoUI.Button': { props: ['label', 'role', 'systemImage'], events: ['ButtonPress'] },
  'ExpoUI.DatePickerView': { props: ['selection'], events: ['DateChange'] },
  'ExpoUI.MenuView': { props: ['label', 'systemImage'] },
  'ExpoUI.ToggleView': { props: ['label', 'isOn', 'systemImage'], events: ['IsOnChange'] },
  // Jetpack Compose
  'ExpoUI.DatePickerDialogView': { props: ['initialDate'], events: ['DateSelected', 'DismissRequest'] },
  'ExpoUI.DropdownMenuItemView': { props: ['enabled'], events: ['ItemPressed'] },
  'ExpoUI.DropdownMenuPopupView': { props: ['expanded'], events: ['DismissRequest'] },
  'ExpoUI.SelectableDropdownMenuItemView': { props: ['enabled', 'selected'], events: ['ItemPressed'] },
  'ExpoUI.TextView': { props: ['text'] },
};

function getViewConfig(moduleName: string, viewName?: string): object {
  const { props = [], events = [] } = VIEW_DEFINITIONS[viewName ? `${moduleName}.${viewName}` : moduleName] ?? {};
  return {
    validAttributes: Object.fromEntries(props.map((name) => [name, true])),
    directEventTypes: Object.fromEntries(events.map((name) => [`top${name}`, { registrationName: `on${name}` }])),
  };
}

/** Defines the `expo` global, through which JavaScript reaches every Expo module and view. */
export function installModulesCore(host: NativeHost): void {
  host.defineGlobals({
    expo: host.createObject('expo', {
      EventEmitter: ExpoEventEmitter,
      NativeModule: ExpoEventEmitter,
      SharedObject,
      SharedRef: SharedObject,
      modules: host.createModuleRegistry('expo'),
      getViewConfig,
      uuidv4: () => randomUUID(),
    }),
  });
  host.defineAbsentModules('ExpoGo', 'ExpoUpdates', 'EXDevLauncher', 'NativeModulesProxy', 'NativeUnimoduleProxy');
}
