import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * A cell that drops a layout event which arrives after the list has shrunk past its `index`. FlashList would throw from
 * the event handler, which ends the app: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index) !== undefined) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
