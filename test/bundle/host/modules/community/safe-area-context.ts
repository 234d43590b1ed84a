import type { NativeHost } from '../../native-host';
import type { ViewTree } from '../react-native/fabric';

const INSETS = { top: 62, right: 0, bottom: 34, left: 0 };

export function installSafeAreaContext(host: NativeHost, viewTree: ViewTree): void {
  const metrics = { insets: INSETS, frame: { x: 0, y: 0, ...host.device.windowSize } };
  host.defineTurboModule('RNCSafeAreaContext', { getConstants: () => ({ initialWindowMetrics: metrics }) });
  viewTree.updateListeners.push((view, previousView) => {
    if (view.name === 'RNCSafeAreaProvider' && previousView === undefined) {
      viewTree.sendEvent(view, 'InsetsChange', metrics);
    }
  });
}
