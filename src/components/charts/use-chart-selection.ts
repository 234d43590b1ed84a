import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '../../hooks/runtime/use-services';

interface ChartSelectionOptions {
  itemCount: number;
  initialIndex: number;
  /** `x` and `y` are relative to the chart. The result may be out of range. */
  getIndexAt: (x: number, y: number) => number;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Selects an item of a chart by touch, by drag, or by a screen reader's adjust gesture. */
export function useChartSelection({ itemCount, initialIndex, getIndexAt }: ChartSelectionOptions): {
  selectedIndex: number;
  chartProps: ViewProps;
} {
  const { haptics } = useServices();
  const pageOrigin = useRef({ x: 0, y: 0 });
  const [selection, setSelection] = useState({ index: initialIndex, itemCount });
  const selectedIndex = selection.itemCount === itemCount ? selection.index : initialIndex;

  function selectIndex(requestedIndex: number): void {
    const index = Math.max(0, Math.min(itemCount - 1, requestedIndex));
    if (index !== selectedIndex) {
      haptics.playFeedback('selection');
      setSelection({ index, itemCount });
    }
  }

  return {
    selectedIndex,
    chartProps: {
      accessible: true,
      role: 'slider',
      accessibilityActions: ADJUST_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)),
      // locationX and locationY are relative to the touched view, so no child may receive the touch.
      style: { pointerEvents: 'box-only' },
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
        pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
        selectIndex(getIndexAt(locationX, locationY));
      },
      onResponderMove: ({ nativeEvent: { pageX, pageY } }) =>
        selectIndex(getIndexAt(pageX - pageOrigin.current.x, pageY - pageOrigin.current.y)),
    },
  };
}
