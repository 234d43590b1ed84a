import type { NativeHost } from '../../native-host';
import { isVisibleModal } from '../../view-queries';
import type { ViewTree } from './fabric';

/** Sends the events of `Modal`. On iOS, React keeps a closed modal mounted until it receives `Dismiss`. */
export function installModal(_host: NativeHost, viewTree: ViewTree): void {
  viewTree.updateListeners.push((view, previousView) => {
    const wasVisible = previousView !== undefined && isVisibleModal(previousView);
    if (isVisibleModal(view) !== wasVisible) {
      viewTree.sendEvent(view, wasVisible ? 'Dismiss' : 'Show');
    }
  });
}
