import type { Bundle } from './bundle';
import type { Device } from './device';
import { installModules } from './install-modules';
import { sendNetworkState } from './modules/community/netinfo';
import { startBackgroundTasks } from './modules/expo/background-task';
import type { Alert } from './modules/react-native/alert';
import { sendAppState, type AppState } from './modules/react-native/app-state';
import { ViewTree } from './modules/react-native/fabric';
import { sendLink } from './modules/react-native/linking';
import { NativeHost, type LaunchOptions } from './native-host';
import {
  getAccessibleName,
  getRole,
  isTabsHost,
  isVisibleModal,
  listAccessibleViews,
  listTexts,
  listViews,
  listVisibleViews,
  type View,
} from './view-queries';

/** The virtual time that passes after an action. It exceeds the interval in which a second tap is ignored. */
const ACTION_DURATION_MS = 1000;
/** Covers the work that the app defers until after its first screen. */
const LAUNCH_DURATION_MS = 2000;
const MAX_STACK_DEPTH = 10;

/** The event that each kind of menu item sends. iOS opens a submenu without one. */
const MENU_EVENTS_BY_VIEW_NAME: Record<string, string | null> = {
  ViewManagerAdapter_ExpoUI_Button: 'ButtonPress',
  ViewManagerAdapter_ExpoUI_MenuView: null,
  ViewManagerAdapter_ExpoUI_ToggleView: 'IsOnChange',
  ViewManagerAdapter_ExpoUI_DropdownMenuItemView: 'ItemPressed',
  ViewManagerAdapter_ExpoUI_SelectableDropdownMenuItemView: 'ItemPressed',
};

/** A string must equal the accessible name. */
type NameMatcher = string | RegExp;

/** One launch of a bundle on a device. Each action rejects if the app has thrown, or logged an error or a warning. */
export class App {
  readonly host: NativeHost;
  readonly viewTree: ViewTree;
  readonly openAlerts: Alert[] = [];

  constructor(
    readonly bundle: Bundle,
    readonly device: Device,
    launchOptions: LaunchOptions = {},
  ) {
    this.host = new NativeHost(device, launchOptions);
    this.viewTree = new ViewTree(this.host);
    installModules(this.host, this.viewTree, this.openAlerts);
  }

  async launch(durationMs = LAUNCH_DURATION_MS): Promise<void> {
    const { runtime, launchOptions } = this.host;
    runtime.evaluateBundle(this.bundle);
    if (!launchOptions.isHeadless) {
      runtime.global.RN$AppRegistry.runApplication('main', { rootTag: this.viewTree.root.tag, initialProps: {} });
    }
    await this.advanceTime(durationMs);
  }

  /** Ends the process without notice to the app. Another launch on `device` finds what this one has stored. */
  terminate(): void {
    this.device.launchTime = this.host.runtime.clock.currentTime;
    this.host.exitListeners.splice(0).forEach((listener) => listener());
  }

  advanceTime(durationMs = ACTION_DURATION_MS): Promise<void> {
    return this.host.runtime.advanceTime(durationMs);
  }

  listTexts(): string[] {
    return listTexts(this.viewTree.root);
  }

  /** Returns the last visible view that has `role` and `name`, or throws with the names that exist. */
  getControl(name: NameMatcher, role = 'button'): View {
    const controls = listAccessibleViews(this.viewTree.root).filter((view) => getRole(view) === role);
    const names = controls.map(getAccessibleName);
    const control =
      controls[names.findLastIndex((text) => (typeof name === 'string' ? text === name : name.test(text)))];
    if (control === undefined) {
      throw new Error(
        `No ${role} is named ${name}. Names: ${names.join(' | ')}. Texts: ${this.listTexts().join(' | ')}`,
      );
    }
    return control;
  }

  /** Taps a control, and lets `durationMs` pass. All taps are at one point, so a short duration makes a double tap. */
  async press(name: NameMatcher, { role = 'button', durationMs = ACTION_DURATION_MS } = {}): Promise<void> {
    const view = this.getControl(name, role);
    const timestamp = this.host.runtime.clock.getElapsedMs();
    const touch = { identifier: 0, target: view.tag, timestamp, pageX: 1, pageY: 1, locationX: 1, locationY: 1 };
    this.viewTree.sendEvent(view, 'TouchStart', { ...touch, changedTouches: [touch], touches: [touch] }, 'discrete');
    this.viewTree.sendEvent(view, 'TouchEnd', { ...touch, changedTouches: [touch], touches: [] }, 'discrete');
    await this.advanceTime(durationMs);
  }

  /** Replaces the text of the field named `name`. */
  fillField(name: NameMatcher, text: string): Promise<void> {
    const view = this.getControl(name, 'textbox');
    return this.sendEvent(view, 'Change', { text, eventCount: Number(view.props.mostRecentEventCount) + 1 });
  }

  /** Sends the user input that `view` handles with the prop `on<eventName>`. */
  sendEvent(view: View, eventName: string, payload = {}): Promise<void> {
    this.viewTree.sendEvent(view, eventName, payload, 'discrete');
    return this.advanceTime();
  }

  /** Selects the item `title` of a native menu. Open the menu with `press` first, and a submenu with this method. */
  selectMenuItem(title: string): Promise<void> {
    const item = listVisibleViews(this.viewTree.root).findLast(
      (view) =>
        view.name in MENU_EVENTS_BY_VIEW_NAME &&
        listViews(view).some(({ props }) => (props.label ?? props.text) === title),
    );
    if (item === undefined) {
      throw new Error(`No open menu has an item named ${title}`);
    }
    const eventName = MENU_EVENTS_BY_VIEW_NAME[item.name];
    return eventName ? this.sendEvent(item, eventName) : this.advanceTime();
  }

  /** Selects the native tab `title`. */
  selectTab(title: string): Promise<void> {
    const tabsHost = listVisibleViews(this.viewTree.root).find(isTabsHost);
    const tab = tabsHost?.children.find(({ props }) => props.title === title);
    if (tabsHost === undefined || tab === undefined) {
      throw new Error(`No tab named ${title} is visible`);
    }
    const { baseProvenance } = tabsHost.props.navStateRequest as { baseProvenance: number };
    const selection = { selectedScreenKey: tab.props.screenKey, provenance: baseProvenance + 1, actionOrigin: 'user' };
    return this.sendEvent(tabsHost, 'TabSelected', selection);
  }

  /** Presses the button `label` of the last native alert. */
  answerAlert(label: string): Promise<void> {
    const button = this.openAlerts.pop()?.buttons.find((candidate) => candidate.label === label);
    if (button === undefined) {
      throw new Error(`No alert with a button ${label} is open`);
    }
    this.host.runtime.scheduleTask(button.onPress);
    return this.advanceTime();
  }

  /** Closes the top `Modal` or screen, as the system's back gesture does. Returns false if there is neither. */
  async goBack(): Promise<boolean> {
    const views = listVisibleViews(this.viewTree.root);
    const modal = views.find(isVisibleModal);
    const stack = views.findLast(({ name, children }) => name === 'RNSScreenStack' && children.length > 1);
    const screen = stack?.children.at(-1);
    if (modal) {
      await this.sendEvent(modal, 'RequestClose');
    } else if (screen && this.device.platform === 'android') {
      this.host.emitDeviceEvent('hardwareBackPress');
      await this.advanceTime();
    } else if (screen) {
      const eventName = screen.props.preventNativeDismiss ? 'NativeDismissCancelled' : 'Dismissed';
      await this.sendEvent(screen, eventName, { dismissCount: 1 });
    }
    return Boolean(modal ?? screen);
  }

  /** Goes back until the first screen of a tab is on top. */
  async goBackToRoot(): Promise<void> {
    for (let screenCount = 0; await this.goBack(); screenCount += 1) {
      if (screenCount === MAX_STACK_DEPTH) {
        throw new Error(`The screen does not close: ${this.listTexts().join(' | ')}`);
      }
    }
  }

  openLink(url: string): Promise<void> {
    sendLink(this.host, url);
    return this.advanceTime();
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.device.isOnline = isOnline;
    sendNetworkState(this.host);
    return this.advanceTime();
  }

  /** Starts each task that the app has registered with expo-background-task. */
  runBackgroundTask(): Promise<void> {
    startBackgroundTasks(this.host);
    return this.advanceTime();
  }

  setAppState(state: AppState, durationMs = ACTION_DURATION_MS): Promise<void> {
    sendAppState(this.host, state);
    return this.advanceTime(durationMs);
  }
}
