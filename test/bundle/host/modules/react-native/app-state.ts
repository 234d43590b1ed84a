import type { NativeHost } from '../../native-host';

export type AppState = 'active' | 'inactive' | 'background';

export function installAppState(host: NativeHost): void {
  const initialAppState = host.launchOptions.isHeadless ? 'background' : 'active';
  host.defineTurboModule('AppState', {
    getConstants: () => ({ initialAppState }),
    getCurrentAppState: (onSuccess: (state: object) => void) =>
      void host.runtime.scheduleTask(() => onSuccess({ app_state: initialAppState })),
  });
}

export function sendAppState(host: NativeHost, state: AppState): void {
  host.emitDeviceEvent('appStateDidChange', { app_state: state });
}
