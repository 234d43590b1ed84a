import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/theme';
import { useKeyboardHeight } from '../theme/use-keyboard-height';
import { useReadableWidth } from '../theme/use-readable-width';
import { useRefreshControl } from './use-refresh-control';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Extra space under the last row, for a floating button. */
  bottomClearance?: number;
}

/** By default FlashList fills its first screen two rows at a time, with a commit and a layout for each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 20 };

/** A virtualized list that fills its screen, at a readable width and clear of the home bar and the keyboard. */
export function VirtualList<Item>({ bottomClearance = 0, ...props }: VirtualListProps<Item>): ReactElement {
  const readableWidth = useReadableWidth();
  const keyboardHeight = useKeyboardHeight();
  const refreshControl = useRefreshControl(props);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + SPACING.lg + bottomClearance;
  return (
    <View style={[readableWidth, { flex: 1 }]}>
      <FlashList
        CellRendererComponent={VirtualListCell}
        overrideProps={FIRST_RENDER_OPTIONS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
        refreshControl={refreshControl}
        {...props}
      />
    </View>
  );
}

/**
 * A cell that drops a layout event which arrives after the list has shrunk past its `index`. FlashList would throw from
 * the event handler, which ends the app: https://github.com/Shopify/flash-list/issues/2291
 */
function VirtualListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index) !== undefined) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
