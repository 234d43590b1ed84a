import type { FlashListRef } from '@shopify/flash-list';
import { SPACING } from '../../ui/theme/theme';

/** Scrolls the shortest distance that shows the whole row. Row 0 is a group header, as tall as the pinned one. */
export function scrollRowIntoView<Row>(list: FlashListRef<Row>, index: number, viewportHeight: number): void {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return;
  }
  const rowTop = list.getFirstItemOffset() + layout.y;
  const minOffset = rowTop + layout.height + SPACING.sm - viewportHeight;
  const maxOffset = rowTop - (list.getLayout(0)?.height ?? 0);
  const offset = Math.min(maxOffset, Math.max(minOffset, list.getAbsoluteLastScrollOffset()));
  list.scrollToOffset({ offset, animated: true });
}
